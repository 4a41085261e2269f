from datetime import UTC, date, datetime, timedelta

import pytest

NEW_YORK_URL = "/forecast?grid=40.7,-74.0"
UTQIAGVIK_URL = "/forecast?grid=71.3,-156.8"


async def test_forecast_has_ten_days_of_hours(client):
    forecast = (await client.get(NEW_YORK_URL)).json()

    assert (len(forecast["daily"]), len(forecast["hourly"])) == (10, 240)


async def test_forecast_has_source_fetch_time_and_time_zone(client):
    forecast = (await client.get(NEW_YORK_URL)).json()

    assert forecast["source"] == "Open-Meteo"
    assert forecast["fetchedAt"] == "2027-05-14T18:41:00Z"
    assert forecast["timeZone"] == "America/New_York"


async def test_forecast_is_at_most_12_kb_compressed(client):
    response = await client.get("/forecast?grid=39.1,-94.6")

    assert response.headers["Content-Encoding"] == "gzip"
    assert int(response.headers["Content-Length"]) <= 12_000


@pytest.mark.parametrize(
    "grid",
    ["", "40.7", "a,b", "nan,0", "1e1,0", "40.71,-74.0", "40.7,-74.00", "90.1,0", "0,180.1", "٤,٤"],
)
async def test_forecast_rejects_invalid_grid(client, providers, grid):
    response = await client.get("/forecast", params={"grid": grid})

    assert (response.status_code, response.json()["parameter"]) == (422, "grid")
    assert providers.requests == []


async def test_forecast_rejects_missing_grid(client):
    response = await client.get("/forecast")

    assert (response.status_code, response.json()["parameter"]) == (422, "grid")


async def test_forecast_rejects_elevation_finer_than_100_m(client):
    response = await client.get(f"{NEW_YORK_URL}&elevationM=150")

    assert (response.status_code, response.json()["parameter"]) == (422, "elevationM")


async def test_elevation_is_part_of_cache_key(client):
    await client.get(NEW_YORK_URL)

    assert (await client.get(f"{NEW_YORK_URL}&elevationM=0")).json()["elevationM"] == 0


async def test_equivalent_grid_strings_share_cache_entry(client, providers):
    await client.get("/forecast?grid=51.5,-0.0")
    await client.get("/forecast?grid=51.5,0")

    assert providers.count_requests() == 1


@pytest.mark.parametrize("first_date", [date(2027, 11, 4), date(2028, 3, 9)])
async def test_dates_are_consecutive_across_dst_change(client, clock, first_date):
    clock.now = datetime(first_date.year, first_date.month, first_date.day, 17, tzinfo=UTC)

    daily = (await client.get(NEW_YORK_URL)).json()["daily"]

    expected_dates = [str(first_date + timedelta(days=index)) for index in range(10)]
    assert [day["date"] for day in daily] == expected_dates


async def test_hours_start_at_local_midnight_in_half_hour_zone(client):
    forecast = (await client.get("/forecast?grid=19.1,72.9")).json()

    assert forecast["daily"][0]["date"] == "2027-05-15"
    assert forecast["hourly"][0]["time"] == "2027-05-14T18:30:00Z"


@pytest.mark.parametrize(("month", "expected_daylight"), [(12, "polar_night"), (6, "polar_day")])
async def test_polar_days_have_no_sun_times(client, clock, month, expected_daylight):
    clock.now = datetime(2027, month, 20, tzinfo=UTC)

    day = (await client.get(UTQIAGVIK_URL)).json()["daily"][0]

    assert (day["daylight"], day["sunrise"], day["sunset"]) == (expected_daylight, None, None)


async def test_forecast_expires_at_local_midnight(client, clock):
    clock.now = datetime(2027, 5, 15, 3, 58, tzinfo=UTC)
    await client.get(NEW_YORK_URL)
    clock.advance_time(minutes=3)

    assert (await client.get(NEW_YORK_URL)).json()["daily"][0]["date"] == "2027-05-15"


async def test_yesterday_needs_no_second_provider_call(client, providers):
    forecast = (await client.get(NEW_YORK_URL)).json()

    assert forecast["current"]["yesterdayTempC"] is not None
    assert providers.count_requests() == 1
