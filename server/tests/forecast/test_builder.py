from datetime import UTC, datetime

import pytest

from echotop.core.errors import ProviderError
from echotop.forecast.builder import build_forecast
from echotop.providers.open_meteo.forecast_payloads import ForecastPayload

MIDNIGHT = datetime(2027, 1, 8, tzinfo=UTC)
TIMES = [int(MIDNIGHT.timestamp()) + 3600 * index for index in range(3)]


def build_from_payload(**sections):
    payload = {
        "timezone": "GMT",
        "utc_offset_seconds": 0,
        "current": {"time": TIMES[0]},
        "hourly": {"time": TIMES},
        "daily": {"time": TIMES[:1]},
        **sections,
    }
    return build_forecast(ForecastPayload.model_validate(payload).convert_to_rows(), MIDNIGHT)


def test_zero_celsius_is_not_missing():
    current = {"time": TIMES[0], "temperature_2m": 0, "dew_point_2m": 0, "wind_speed_10m": 0}

    result = build_from_payload(current=current).current

    assert (result.temp_c, result.feels_like_c, result.humidity_pct) == (0, 0, 100)


def test_null_values_stay_null():
    hour = build_from_payload(hourly={"time": TIMES, "precipitation": [None] * 3}).hourly[0]

    assert (hour.temp_c, hour.precip_mm, hour.precip_type) == (None, None, None)


def test_precipitation_is_assigned_to_start_of_its_hour():
    hourly = {"time": TIMES, "precipitation": [0, 2.5, 0], "weather_code": [2, 63, 3]}

    hours = build_from_payload(hourly=hourly).hourly

    assert [(hour.precip_mm, hour.weather_code) for hour in hours] == [(2.5, 63), (0, 3)]


@pytest.mark.parametrize(
    ("variable", "field", "expected_values"),
    [
        ("precipitation", "precip_mm", [20, 0]),
        ("snowfall", "snowfall_cm", [2, 0]),
        ("precipitation_probability", "precip_prob_pct", [20, 0]),
    ],
)
def test_last_hour_of_a_day_counts_toward_that_day(variable, field, expected_values):
    times = [TIMES[0] + 3600 * index for index in range(49)]
    hourly = {"time": times, variable: [20 if index == 24 else 0 for index in range(49)]}

    days = build_from_payload(hourly=hourly, daily={"time": [times[0], times[24]]}).daily

    assert [getattr(day, field) for day in days] == expected_values


def test_daily_total_is_null_when_an_hour_is_missing():
    hourly = {"time": TIMES, "precipitation": [0, 0, None]}

    assert build_from_payload(hourly=hourly).daily[0].precip_mm is None


def test_daily_range_includes_every_hour():
    day = build_from_payload(
        hourly={"time": TIMES, "temperature_2m": [4, 10, 7]},
        daily={"time": TIMES[:1], "temperature_2m_min": [5], "temperature_2m_max": [9]},
    ).daily[0]

    assert (day.min_c, day.max_c) == (4, 10)


def test_current_precipitation_code_overrides_hourly_code():
    forecast = build_from_payload(
        current={"time": TIMES[0] + 900, "weather_code": 51},
        hourly={"time": TIMES, "precipitation": [0] * 3, "weather_code": [0] * 3},
    )

    assert [hour.precip_type for hour in forecast.hourly] == ["rain", "none"]


@pytest.mark.parametrize(("temp_c", "expected_range"), [(4, (4, 9)), (7, (5, 9)), (10, (5, 10))])
def test_range_of_today_includes_current_temperature(temp_c, expected_range):
    today = build_from_payload(
        current={"time": TIMES[0], "temperature_2m": temp_c},
        daily={"time": TIMES[:1], "temperature_2m_min": [5], "temperature_2m_max": [9]},
    ).daily[0]

    assert (today.min_c, today.max_c) == expected_range


def test_uv_maximum_of_today_includes_current_index():
    today = build_from_payload(
        current={"time": TIMES[0], "uv_index": 1.6},
        daily={"time": TIMES[:1], "uv_index_max": [1.4]},
    ).daily[0]

    assert today.uv_index_max == 1.6


def test_snowfall_is_reported_in_centimeters():
    forecast = build_from_payload(
        hourly={"time": TIMES, "snowfall": [0, 0.07, 0]}, hourly_units={"snowfall": "cm"}
    )

    assert forecast.hourly[0].snowfall_cm == 0.07


def test_values_are_converted_by_declared_unit():
    current = build_from_payload(
        current={"time": TIMES[0], "temperature_2m": 50, "wind_speed_10m": 18.52},
        current_units={"temperature_2m": "°F", "wind_speed_10m": "km/h"},
    ).current

    assert (current.temp_c, current.wind_kt) == (10, 10)


def test_local_iso_time_is_converted_with_response_offset():
    forecast = build_from_payload(utc_offset_seconds=-18000, current={"time": "2027-01-08T01:00"})

    assert forecast.current.time == datetime(2027, 1, 8, 6, tzinfo=UTC)


def test_missing_section_is_provider_error():
    with pytest.raises(ProviderError, match="omitted"):
        build_from_payload(hourly={})


def test_hour_has_wind_chill_and_humidity():
    values = {"temperature_2m": -10, "dew_point_2m": -10, "wind_speed_10m": 16.2}
    hourly = {"time": TIMES, **{name: [value] * 3 for name, value in values.items()}}

    hour = build_from_payload(hourly=hourly).hourly[0]

    assert (hour.feels_like_c, hour.humidity_pct) == (-19.5, 100)


def test_cold_hour_without_wind_has_no_feels_like():
    hourly = {"time": TIMES, "temperature_2m": [-10] * 3}

    assert build_from_payload(hourly=hourly).hourly[0].feels_like_c is None


def test_yesterday_last_rain_time_precedes_the_hourly_rows():
    times = [TIMES[0] + 3600 * offset for offset in range(-3, 2)]

    forecast = build_from_payload(hourly={"time": times, "precipitation": [0, 1, 1, 0, 1]})

    assert forecast.yesterday_last_rain_time == datetime(2027, 1, 7, 22, tzinfo=UTC)
