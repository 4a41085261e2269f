import asyncio

import pytest

from echotop.core.settings.aviation_weather import AviationWeatherSettings

MAX_CALL_COUNT = 5


@pytest.fixture
def create_limited_client(create_client):
    settings = AviationWeatherSettings(max_api_calls_per_minute=MAX_CALL_COUNT)
    return lambda: create_client(aviation_weather=settings)


async def get_status_codes(client, route, station_count):
    responses = await asyncio.gather(
        *(client.get(f"/aviation/{route}?stationId=K{index:03}") for index in range(station_count))
    )
    return [response.status_code for response in responses]


async def test_processes_and_routes_share_one_limit(create_limited_client, providers):
    runway_codes, history_codes = await asyncio.gather(
        get_status_codes(await create_limited_client(), "runways", 6),
        get_status_codes(await create_limited_client(), "history", 6),
    )

    assert providers.count_requests("/api/data/") == MAX_CALL_COUNT
    assert sorted(runway_codes + history_codes) == [200] * 5 + [503] * 7


async def test_limit_resets_in_the_next_minute(create_limited_client, clock):
    client = await create_limited_client()
    await get_status_codes(client, "runways", MAX_CALL_COUNT + 1)
    clock.advance_time(minutes=1)

    assert await get_status_codes(client, "history", 1) == [200]


async def test_current_reports_are_served_at_the_limit(create_limited_client):
    client = await create_limited_client()
    await get_status_codes(client, "runways", MAX_CALL_COUNT + 1)

    assert (await client.get("/aviation?ids=KMCI")).status_code == 200


async def test_provider_429_stops_calls_for_the_minute(client, providers):
    providers.stub_response("/api/data/", 429)

    await get_status_codes(client, "runways", 1)
    await get_status_codes(client, "history", 3)

    assert providers.count_requests("/api/data/") == 1
