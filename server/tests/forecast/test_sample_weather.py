from datetime import UTC, datetime

import pytest

KANSAS_CITY = "39.1,-94.6"
AUSTIN_MINNESOTA = "43.7,-93.0"
PORTLAND_MAINE = "43.7,-70.3"


@pytest.fixture
def fetch_forecast(client, clock):
    async def fetch_forecast_in_month(grid, month):
        clock.now = datetime(2028, month, 10, 18, tzinfo=UTC)
        return (await client.get("/forecast", params={"grid": grid})).json()

    return fetch_forecast_in_month


@pytest.mark.parametrize("month", [1, 7])
async def test_kansas_city_has_thunderstorm_in_warm_air(fetch_forecast, month):
    forecast = await fetch_forecast(KANSAS_CITY, month)

    assert forecast["daily"][0]["weatherCode"] == 95
    assert forecast["current"]["dewPointC"] > 10


@pytest.mark.parametrize(
    ("month", "expected_max_c", "expected_uv_index"), [(1, 4, 2), (4, 19, 8), (7, 32, 10)]
)
async def test_temperature_and_uv_index_follow_season(
    fetch_forecast, month, expected_max_c, expected_uv_index
):
    day = (await fetch_forecast(KANSAS_CITY, month))["daily"][8]

    assert day["maxC"] == pytest.approx(expected_max_c, abs=3)
    assert day["uvIndexMax"] == pytest.approx(expected_uv_index, abs=2)


@pytest.mark.parametrize(
    ("grid", "month", "expected_type"),
    [
        (AUSTIN_MINNESOTA, 1, "snow"),
        (AUSTIN_MINNESOTA, 7, "rain"),
        (PORTLAND_MAINE, 1, "freezing"),
        (PORTLAND_MAINE, 7, "rain"),
    ],
)
async def test_precipitation_type_follows_season(fetch_forecast, grid, month, expected_type):
    hours = (await fetch_forecast(grid, month))["hourly"]

    assert next(hour["precipType"] for hour in hours if hour["precipMm"]) == expected_type
