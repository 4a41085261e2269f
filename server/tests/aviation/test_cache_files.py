import gzip
import json
from datetime import timedelta

import pytest

from echotop.aviation.directory import build_directory
from echotop.aviation.latest_reports import LatestReports, RawReport
from echotop.core.errors import ProviderError
from echotop.providers.aviation_weather import cache_files
from tests.support.fake_clock import START_TIME

METAR_FILE = (
    "raw_text,station_id,observation_time,sky_cover,sky_cover\n"
    '"METAR KAAA 141753Z 10SM CLR RMK VIS N,NE 2",KAAA,2027-05-14T17:53:00.000Z,CLR,\n'
)
PARSERS = [
    cache_files.parse_metar_file,
    cache_files.parse_taf_file,
    cache_files.parse_aircraft_report_file,
    cache_files.parse_station_file,
]
INVALID_BODIES = {
    "empty": b"",
    "not_gzip": b"<html>Maintenance</html>",
    "other_document": gzip.compress(b"<html>Maintenance</html>"),
    "truncated": gzip.compress(METAR_FILE.encode())[:-12],
}


@pytest.mark.parametrize("preamble", ["", "No errors\nNo warnings\n1 results\n"])
def test_metar_file_is_read_with_or_without_status_lines(preamble):
    [row] = cache_files.parse_metar_file(gzip.compress((preamble + METAR_FILE).encode()))

    assert row.raw_text == "METAR KAAA 141753Z 10SM CLR RMK VIS N,NE 2"


def test_invalid_row_does_not_discard_the_file():
    text = METAR_FILE + "METAR KBBB,KBBB,yesterday,,\nMETAR KCCC\n"

    rows = cache_files.parse_metar_file(gzip.compress(text.encode()))

    assert [row.station_id for row in rows] == ["KAAA"]


def test_aircraft_report_can_end_with_an_unnamed_column():
    text = "observation_time,latitude,longitude,raw_text\n2027-05-14T18:00:00Z,0,0,ARP ABC1,\n"

    [row] = cache_files.parse_aircraft_report_file(gzip.compress(text.encode()))

    assert (row.latitude, row.raw_text) == (0, "ARP ABC1")


@pytest.mark.parametrize("parse_file", PARSERS)
@pytest.mark.parametrize("body", INVALID_BODIES.values(), ids=list(INVALID_BODIES))
def test_invalid_file_is_a_provider_error(parse_file, body):
    with pytest.raises(ProviderError):
        parse_file(body)


def test_placeholder_station_values_become_null():
    rows = [
        {"icaoId": "KAAA", "site": "UNK", "lat": -99.99, "lon": -99.99, "elev": 9999},
        {"icaoId": None, "site": "Buoy"},
        {"icaoId": "ABCDE"},
    ]

    payloads = cache_files.parse_station_file(gzip.compress(json.dumps(rows).encode()))

    [entry] = build_directory(payloads).entries.values()
    assert entry.station.model_dump(exclude_none=True) == {"icao": "KAAA"}


@pytest.mark.parametrize("step", [1, -1])
def test_newest_report_of_a_station_is_kept_in_any_file_order(step):
    newest = RawReport("newest", START_TIME)
    rows = [("KAAA", newest), ("KAAA", RawReport("older", START_TIME - timedelta(hours=6)))]

    assert LatestReports().merge_reports(rows[::step], START_TIME) == {"KAAA": newest}


def test_absent_station_is_removed_after_72_hours():
    latest_reports = LatestReports()
    latest_reports.merge_reports([("KAAA", RawReport("text", START_TIME))], START_TIME)

    assert latest_reports.merge_reports([], START_TIME + timedelta(hours=73)) == {}
