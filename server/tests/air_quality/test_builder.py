from datetime import UTC, datetime, timedelta

import pytest
from pydantic import ValidationError

from echotop.air_quality.builder import build_air_quality
from echotop.core.errors import ProviderError
from echotop.providers.open_meteo.air_quality_payloads import AirQualityPayload

MIDNIGHT = datetime(2027, 1, 8, tzinfo=UTC)
COLUMNS = {
    "time": [int(MIDNIGHT.timestamp()), int(MIDNIGHT.timestamp()) + 3600],
    "us_aqi": [65, 112],
    "us_aqi_pm2_5": [65, 60],
    "us_aqi_ozone": [12, 112],
    "european_aqi": [44, 70],
}


def build_from_columns(timezone="America/Chicago", fetched_at=MIDNIGHT, **columns):
    payload = AirQualityPayload(timezone=timezone, hourly={**COLUMNS, **columns})
    return build_air_quality(payload, fetched_at)


@pytest.mark.parametrize(
    ("timezone", "expected_scale", "expected_index"),
    [
        ("America/Chicago", "us", 65),
        ("Africa/Algiers", "us", 65),
        ("Europe/London", "european", 44),
        ("Atlantic/Canary", "european", 44),
    ],
)
def test_scale_follows_the_time_zone(timezone, expected_scale, expected_index):
    air_quality = build_from_columns(timezone)

    assert (air_quality.scale, air_quality.current.index) == (expected_scale, expected_index)


def test_leading_pollutant_is_the_component_that_equals_the_index():
    assert [hour.leading_pollutant for hour in build_from_columns().hourly] == ["pm2_5", "ozone"]


def test_missing_component_does_not_promote_a_smaller_one():
    assert build_from_columns(us_aqi_pm2_5=[None, None]).current.leading_pollutant is None


def test_missing_index_stays_null():
    current = build_from_columns(us_aqi=[None, None]).current

    assert (current.index, current.leading_pollutant) == (None, None)


def test_current_is_the_hour_that_contains_the_fetch_time():
    assert build_from_columns(fetched_at=MIDNIGHT + timedelta(minutes=119)).current.index == 112


def test_payload_without_the_current_hour_is_rejected():
    with pytest.raises(ProviderError):
        build_from_columns(fetched_at=MIDNIGHT + timedelta(hours=2))


@pytest.mark.parametrize("column", [[65], [-1, 65], [float("inf"), 65]])
def test_malformed_column_is_rejected(column):
    with pytest.raises(ValidationError):
        build_from_columns(us_aqi=column)
