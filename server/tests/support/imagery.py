from io import BytesIO
from urllib.parse import urlencode

from PIL import Image

from echotop.geo.tiles import TILE_SIZE, TileIndex
from echotop.imagery.tile_images import encode_png

NCEP_LAYER = "ncep-reflectivity-conus"
IEM_LAYER = "iem-reflectivity-us"
GIBS_LAYER = "gibs-infrared-east"
STORM_TILE = TileIndex(7, 30, 48)


def build_png(color=(0, 0, 0, 0)):
    return encode_png(Image.new("RGBA", (TILE_SIZE, TILE_SIZE), color))


def decode_png(response):
    return Image.open(BytesIO(response.content)).convert("RGBA")


def find_tile(lon, lat, zoom):
    column, row = TileIndex(zoom, 0, 0).convert_to_pixel(lon, lat)
    return TileIndex(zoom, int(column // TILE_SIZE), int(row // TILE_SIZE))


async def get_frames(client, layer_id=NCEP_LAYER):
    return (await client.get(f"/imagery/layers/{layer_id}/frames")).json()["frames"]


def build_readiness_url(frame_ids, layer_id=NCEP_LAYER, **view_overrides):
    view = {**STORM_TILE._asdict(), "columnCount": 1, "rowCount": 1, **view_overrides}
    query = urlencode({**view, "frameId": frame_ids}, doseq=True)
    return f"/imagery/layers/{layer_id}/readiness?{query}"


async def get_tile_url(client, layer_id=NCEP_LAYER, tile=STORM_TILE):
    """Return the URL of `tile` in the newest frame."""
    return (await get_frames(client, layer_id))[-1]["tileUrlTemplate"].format(**tile._asdict())
