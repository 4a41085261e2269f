from datetime import UTC, datetime, timedelta

import pytest

from echotop.aviation.directory import build_directory
from echotop.aviation.latest_reports import RawReport
from echotop.aviation.route.nearby_stations import select_nearby_stations
from echotop.aviation.route.path import RoutePath
from echotop.providers.aviation_weather.payloads import StationPayload

OBSERVED_AT = datetime(2027, 5, 14, 18, tzinfo=UTC)
PATH = RoutePath([(39, -95), (39, -91)])
DIRECTORY = build_directory(
    [
        StationPayload.model_validate({"icaoId": "KAAA", "lat": 39.0, "lon": -93.5}),
        StationPayload.model_validate({"icaoId": "KBBB", "lat": 39.2, "lon": -93.4}),
    ]
)


@pytest.mark.parametrize(
    ("weather", "age_minutes", "expected_ids"),
    [
        ("10SM CLR", 10, ["KAAA"]),
        ("1/2SM FG OVC002", 10, ["KAAA", "KBBB"]),
        ("10SM VCTS BKN050", 10, ["KAAA", "KBBB"]),
        ("1/2SM FG OVC002", 120, ["KAAA"]),
    ],
)
def test_farther_station_is_added_if_its_current_metar_is_worse(weather, age_minutes, expected_ids):
    metars = {
        "KAAA": RawReport("KAAA 141800Z 18005KT 10SM CLR 10/09 A2992", OBSERVED_AT),
        "KBBB": RawReport(f"KBBB 141800Z 18005KT {weather} 10/09 A2992", OBSERVED_AT),
    }
    now = OBSERVED_AT + timedelta(minutes=age_minutes)

    selected = select_nearby_stations(PATH, DIRECTORY, metars, {}, now)

    assert [entry.station.icao for entry, _ in selected] == expected_ids
