import asyncio

import httpx
import pytest

from echotop.core.settings.imagery import ImagerySettings
from echotop.core.settings.miss_limits import MissLimit, MissLimitSettings
from echotop.imagery import readiness_service
from tests.support.imagery import build_png, build_readiness_url, get_frames, get_tile_url


@pytest.fixture
async def frame_ids(client, providers):
    """The newest first."""
    providers.stub_response("GetMap", content=build_png())
    return [frame["id"] for frame in reversed(await get_frames(client))]


@pytest.fixture
async def tile_release(providers, frame_ids, monkeypatch):
    """Tile calls block until this event is set."""
    monkeypatch.setattr(readiness_service, "MAX_WAIT_SECONDS", 0.2)
    event = asyncio.Event()

    async def respond_after_release(_):
        await event.wait()
        return httpx.Response(200, content=build_png())

    providers.stub_handler("GetMap", respond_after_release)
    yield event
    event.set()


async def get_states(client, frame_ids, **view):
    response = await client.get(build_readiness_url(frame_ids, **view))
    return [frame["state"] for frame in response.json()["frames"]]


async def test_tile_of_a_ready_frame_needs_no_provider_call(client, providers, frame_ids):
    assert await get_states(client, frame_ids[:2], columnCount=2, rowCount=2) == ["ready"] * 2

    await client.get(await get_tile_url(client))

    assert providers.count_requests("GetMap") == 8


async def test_response_is_not_cacheable(client, frame_ids):
    response = await client.get(build_readiness_url(frame_ids))

    assert response.headers["Cache-Control"] == "no-store"


async def test_slow_load_continues_after_the_response(client, providers, frame_ids, tile_release):
    assert await get_states(client, frame_ids[:1]) == ["loading"]

    tile_release.set()

    assert await get_states(client, frame_ids[:1]) == ["ready"]
    assert providers.count_requests("GetMap") == 1


async def test_first_frame_loads_first(client, providers, frame_ids, tile_release):
    await get_states(client, frame_ids, columnCount=3, rowCount=4)

    requested_times = [request.url.params["time"] for request in providers.requests[1:]]
    assert requested_times == ["2027-05-14T18:38:04.000Z"] * 12


async def test_largest_views_do_not_overflow_the_provider_queue(client, frame_ids, tile_release):
    views = [{"x": x, "columnCount": 10, "rowCount": 10} for x in (20, 25, 30)]

    results = await asyncio.gather(*(get_states(client, frame_ids, **view) for view in views))

    assert results == [["loading"] * 12] * 3


async def test_abandoned_view_starts_no_further_load(client, providers, frame_ids, tile_release):
    await get_states(client, frame_ids, columnCount=3, rowCount=4)

    tile_release.set()
    await get_states(client, frame_ids[:1], columnCount=3, rowCount=4)

    assert providers.count_requests("GetMap") == 12


async def test_one_failed_tile_fails_only_its_frame(client, providers, frame_ids):
    await get_states(client, frame_ids[:1], columnCount=2)
    await get_states(client, frame_ids[1:2])
    providers.stub_response("GetMap", 500)

    assert await get_states(client, frame_ids[:2], columnCount=2) == ["ready", "failed"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_state"), [(1, "failed"), (3, "ready")])
async def test_failed_tile_is_retried_after_the_retry_delay(
    client, providers, clock, frame_ids, elapsed_seconds, expected_state
):
    providers.stub_response("GetMap", 500)
    await get_states(client, frame_ids[:1])
    providers.clear_stubs()
    clock.advance_time(seconds=elapsed_seconds)

    assert await get_states(client, frame_ids[:1]) == [expected_state]


async def test_provider_timeout_fails_the_frame(create_client, frame_ids, tile_release):
    client = await create_client(provider_timeout_seconds=0.02)
    await get_frames(client)

    assert await get_states(client, frame_ids[:1]) == ["failed"]


async def test_unknown_frame_is_failed(client):
    assert await get_states(client, ["20000101T000000Z"]) == ["failed"]


async def test_frame_is_ready_without_a_tile_cache(create_client, frame_ids):
    client = await create_client(imagery=ImagerySettings(tile_cache_max_bytes=0))

    assert await get_states(client, frame_ids[:1]) == ["ready"]


async def test_view_beyond_native_zoom_loads_its_ancestors(client, providers, frame_ids):
    await get_states(client, frame_ids[:1], z=10, x=240, y=388, columnCount=4, rowCount=4)

    assert providers.count_requests("GetMap") == 1


async def test_columns_wrap_around_at_the_antimeridian(client, providers, frame_ids):
    await get_states(client, frame_ids[:1], z=1, x=1, y=0, columnCount=2)

    assert providers.requests[-1].url.params["bbox"].startswith("-20037508.34,")


async def test_preloads_count_against_the_miss_limit(create_client, frame_ids):
    tile_limit = MissLimit(burst=1, per_hour=1)
    client = await create_client(miss_limits=MissLimitSettings(tiles=tile_limit))

    assert (await client.get(build_readiness_url(frame_ids))).status_code == 429


@pytest.mark.parametrize(
    ("parameter", "value"), [("z", 11), ("z", -1), ("x", 128), ("columnCount", 11), ("rowCount", 0)]
)
async def test_invalid_view_is_rejected(client, parameter, value):
    response = await client.get(build_readiness_url(["id"], **{parameter: value}))

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


async def test_more_than_12_frames_are_rejected(client):
    assert (await client.get(build_readiness_url(["id"] * 13))).status_code == 422
