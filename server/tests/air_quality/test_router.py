import pytest

URL = "/air-quality?grid=39.1,-94.6"


async def test_air_quality_has_five_days_of_hours(client):
    assert len((await client.get(URL)).json()["hourly"]) == 120


async def test_air_quality_rejects_grid_with_two_decimals(client):
    response = await client.get("/air-quality?grid=39.11,-94.6")

    assert (response.status_code, response.json()["parameter"]) == (422, "grid")


@pytest.mark.parametrize(("minutes", "expected_request_count"), [(59, 1), (61, 2)])
async def test_air_quality_is_cached_for_an_hour(
    client, providers, clock, minutes, expected_request_count
):
    await client.get(URL)
    clock.advance_time(minutes=minutes)

    await client.get(URL)

    assert providers.count_requests() == expected_request_count


async def test_air_quality_rate_limit_does_not_pause_forecasts(client, providers):
    providers.stub_response("/v1/air-quality", 429)
    assert (await client.get(URL)).status_code == 503

    assert (await client.get("/forecast?grid=39.1,-94.6")).status_code == 200
