from base64 import b64decode
from datetime import timedelta
from struct import pack

import numpy as np

from dev.fake_providers.nexrad.encoding import FileHeader, encode_sweep
from dev.fake_providers.nexrad.router import format_listing
from echotop.providers.nexrad.client import FileSeries
from echotop.providers.nexrad.storm_files import WGS84
from echotop.radar.site_service import SITES
from tests.support.fake_clock import START_TIME
from tests.support.imagery import STORM_TILE, find_tile, get_frames

SITE = SITES["KEAX"]
REFLECTIVITY_LAYER = "nexrad-KEAX-reflectivity-0"
VELOCITY_LAYER = "nexrad-KEAX-velocity-0"
STORMS_PATH = "/radar/sites/KEAX/storms"
FILE_TIME = START_TIME - timedelta(minutes=6)


def build_velocity_file(levels=None, start_deg=0, step_mps=0.5):
    """By default, every gate up to 100 km has 10 steps of outbound velocity."""
    levels = np.full((720, 400), 139, np.uint8) if levels is None else levels
    thresholds = pack(">3h", round(-1270 * step_mps), round(10 * step_mps), 254)
    return encode_sweep(FileHeader(SITE, "N0G", 154, FILE_TIME, 0.5, thresholds), levels, start_deg)


def stub_listing(providers, file_id, times):
    series = FileSeries(SITE.id, file_id)
    listing = format_listing([series.format_key(time) for time in times])
    providers.stub_response(f"prefix={series.key_prefix}", text=listing)


def stub_file(providers, file_id, data):
    stub_listing(providers, file_id, [FILE_TIME])
    providers.stub_response(f"/EAX_{file_id}_", content=data)


def compute_lon_lat(azimuth_deg, distance_km):
    return WGS84.fwd(SITE.lon, SITE.lat, azimuth_deg, distance_km * 1000)[:2]


def find_pixel(lon_lat, zoom=10):
    tile = find_tile(*lon_lat, zoom)
    return tile, tile.convert_to_pixel(*lon_lat)


async def get_value_tile_url(client, layer_id=REFLECTIVITY_LAYER, tile=STORM_TILE, frame_index=-1):
    frame_id = (await get_frames(client, layer_id))[frame_index]["id"]
    return f"/radar/values/{layer_id}/{frame_id}/{tile.z}/{tile.x}/{tile.y}"


async def read_value(client, layer_id, lon_lat, frame_index=-1):
    tile, (x, y) = find_pixel(lon_lat)
    url = await get_value_tile_url(client, layer_id, tile, frame_index)
    body = (await client.get(url)).json()
    levels = np.frombuffer(b64decode(body["levels"]), "<u2").reshape(body["size"], -1)
    return body["values"][levels[int(y), int(x)]]
