import asyncio

import numpy as np
import pytest
from PIL import ImageColor

from dev.fake_providers.imagery.storm import HAIL_CORE_LON_LATS
from dev.fake_providers.nexrad.encoding import FileHeader, encode_features, encode_sweep
from echotop.geo.tiles import TileIndex
from echotop.imagery.tile_images import HATCH_BACKGROUND, HATCH_LINE
from echotop.radar.palettes import RANGE_FOLDED_COLOR
from tests.support.imagery import build_readiness_url, decode_png, get_frames, get_tile_url
from tests.support.nexrad import (
    FILE_TIME,
    SITE,
    STORMS_PATH,
    VELOCITY_LAYER,
    build_velocity_file,
    compute_lon_lat,
    find_pixel,
    get_value_tile_url,
    read_value,
    stub_file,
)

COLOR_BLIND_LAYER = f"{VELOCITY_LAYER}-colorBlind"
SMALL_SWEEP = np.full((720, 4), 139, np.uint8)
INVALID_FILE_BUILDERS = {
    "empty": lambda: b"",
    "header only": lambda: build_velocity_file()[:150],
    "truncated": lambda: build_velocity_file()[:-1],
    "corrupt": lambda: build_velocity_file()[:-40] + bytes(40),
    "oversized": lambda: build_velocity_file(np.zeros((720, 6000), np.uint8)),
    "wrong product": lambda: encode_sweep(FileHeader(SITE, "N0H", 165, FILE_TIME), SMALL_SWEEP),
    "no radials": lambda: encode_features(FileHeader(SITE, "N0G", 154, FILE_TIME)),
    "no scale": lambda: build_velocity_file(step_mps=0),
}


def stub_level(providers, level):
    stub_file(providers, "N0G", build_velocity_file(np.full((720, 400), level, np.uint8)))


async def read_color(client, distance_km=50, layer_id=VELOCITY_LAYER):
    tile, (x, y) = find_pixel(compute_lon_lat(90, distance_km), zoom=7)
    image = decode_png(await client.get(await get_tile_url(client, layer_id, tile)))
    return image.getpixel((int(x), int(y)))


async def test_value_tile_resolves_single_gate(client, providers):
    levels = np.zeros((720, 400), np.uint8)
    levels[90, 200] = 189
    stub_file(providers, "N0G", build_velocity_file(levels))

    values = [
        await read_value(client, VELOCITY_LAYER, compute_lon_lat(45.25, distance_km))
        for distance_km in (49.87, 50.12, 50.37)
    ]

    assert values == [None, 30, None]


@pytest.mark.parametrize(("zoom", "expected_size"), [(7, 256), (10, 512)])
async def test_tile_size_depends_on_zoom(client, providers, zoom, expected_size):
    stub_level(providers, 139)
    url = await get_tile_url(client, VELOCITY_LAYER, TileIndex(zoom, 0, 0))

    assert decode_png(await client.get(url)).width == expected_size


async def test_gate_without_echo_is_transparent(client, providers):
    stub_level(providers, 0)

    assert await read_color(client) == (0, 0, 0, 0)


async def test_area_beyond_range_is_hatched(client, providers):
    stub_level(providers, 0)

    assert await read_color(client, distance_km=110) in (HATCH_BACKGROUND, HATCH_LINE)


async def test_range_folding_has_own_color(client, providers):
    stub_level(providers, 1)

    assert await read_color(client) == ImageColor.getcolor(RANGE_FOLDED_COLOR, "RGBA")


async def test_color_blind_palette_draws_inbound_velocity_blue(client, providers):
    stub_level(providers, 69)

    red, green, blue, _ = await read_color(client, layer_id=COLOR_BLIND_LAYER)

    assert blue > green > red


async def test_sweep_is_fetched_once_for_all_tiles(client, providers):
    stub_level(providers, 139)
    urls = [
        await get_tile_url(client, layer_id, TileIndex(7, x, 48))
        for layer_id in (VELOCITY_LAYER, COLOR_BLIND_LAYER)
        for x in (29, 30)
    ]

    responses = await asyncio.gather(*map(client.get, urls))
    responses.append(await client.get(await get_value_tile_url(client, VELOCITY_LAYER)))

    assert {response.status_code for response in responses} == {200}
    assert providers.count_requests("/EAX_N0G_") == 1


@pytest.mark.parametrize("fault_name", INVALID_FILE_BUILDERS)
async def test_invalid_file_is_provider_failure(client, providers, fault_name):
    stub_file(providers, "N0G", INVALID_FILE_BUILDERS[fault_name]())

    assert (await client.get(await get_tile_url(client, VELOCITY_LAYER))).status_code == 503


async def test_invalid_file_fails_readiness(client, providers):
    stub_file(providers, "N0G", b"")
    frame_id = (await get_frames(client, VELOCITY_LAYER))[-1]["id"]

    response = await client.get(build_readiness_url([frame_id], VELOCITY_LAYER))

    assert response.json()["frames"] == [{"id": frame_id, "state": "failed"}]


async def test_unlisted_frame_is_not_fetched(client, providers):
    response = await client.get(f"/imagery/tiles/{VELOCITY_LAYER}/20200101T000000Z/7/30/48.png")

    assert response.status_code == 404
    assert providers.count_requests("/EAX_N0G_") == 0


async def test_value_tile_rejects_zoom_11(client):
    url = await get_value_tile_url(client, tile=TileIndex(11, 0, 0))

    assert (await client.get(url)).status_code == 422


@pytest.mark.parametrize(
    ("layer_suffix", "min_value", "max_value"),
    [
        ("reflectivity-0", 45, 75),
        ("reflectivity-3", 40, 75),
        ("correlation-0", 0.8, 1),
        ("differentialReflectivity-0", -1, 4),
        ("hydrometeorClass-0", 7, 11),
        ("echoTops", 35, 60),
        ("integratedLiquid", 8, 80),
    ],
)
async def test_sample_hail_core_has_plausible_value(client, layer_suffix, min_value, max_value):
    value = await read_value(client, f"nexrad-KEAX-{layer_suffix}", HAIL_CORE_LON_LATS[0])

    assert min_value <= value <= max_value


async def test_sample_rotation_is_velocity_couplet(client):
    volume_frame_index = -2
    center = (await client.get(STORMS_PATH)).json()["cells"][0]["rotation"]["position"]

    south_mps, north_mps = [
        await read_value(
            client, VELOCITY_LAYER, (center["lon"], center["lat"] + offset_deg), volume_frame_index
        )
        for offset_deg in (-0.02, 0.02)
    ]

    assert south_mps < -30
    assert north_mps > 10
