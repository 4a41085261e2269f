from datetime import UTC, datetime

import pytest

from tests.support.imagery import get_frames
from tests.support.nexrad import FILE_TIME, REFLECTIVITY_LAYER, VELOCITY_LAYER, stub_listing

FRAMES_PATH = f"/imagery/layers/{VELOCITY_LAYER}/frames"


async def test_frames_include_supplemental_scans(client):
    frames = await get_frames(client, REFLECTIVITY_LAYER)

    assert [frame["id"] for frame in frames[-2:]] == ["20270514T183500Z", "20270514T183730Z"]


async def test_twelve_frames_span_midnight_utc(client, clock):
    clock.now = datetime(2027, 5, 15, 0, 7, tzinfo=UTC)

    frame_ids = [frame["id"] for frame in await get_frames(client, REFLECTIVITY_LAYER)]

    assert len(frame_ids) == 12
    assert (frame_ids[0], frame_ids[-1]) == ("20270514T233730Z", "20270515T000500Z")


async def test_tilt_without_super_resolution_uses_standard_product(client, providers):
    stub_listing(providers, "N2G", [])
    stub_listing(providers, "N2U", [FILE_TIME])

    assert len(await get_frames(client, "nexrad-KEAX-velocity-4")) == 1


async def test_empty_listing_is_no_recent_scan(client, providers):
    stub_listing(providers, "N0G", [])

    response = await client.get(FRAMES_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "no_recent_scan")


async def test_outage_after_empty_listing_is_provider_failure(client, providers, clock):
    stub_listing(providers, "N0G", [])
    await client.get(FRAMES_PATH)
    providers.stub_response("prefix=EAX_N0G_", 500)
    clock.advance_time(minutes=5)

    assert (await client.get(FRAMES_PATH)).status_code == 503


@pytest.mark.parametrize(
    "layer_id",
    [
        "nexrad-ZZZZ-velocity-0",
        "nexrad-KEAX-velocity-6",
        "nexrad-KEAX-echoTops-0",
        "nexrad-KEAX-reflectivity-0-colorBlind",
        "nexrad-",
    ],
)
async def test_unknown_layer_is_not_found(client, providers, layer_id):
    assert (await client.get(f"/imagery/layers/{layer_id}/frames")).status_code == 404
    assert providers.requests == []


async def test_site_list_fetches_no_radar_files(client, providers):
    await client.get("/radar/sites")

    assert providers.count_requests("nexrad-level3") == 0
