from datetime import datetime

import pytest

from echotop.reports.decoder import decode_report
from tests.support.reports import decode_text, list_undecoded_texts


@pytest.mark.parametrize(
    ("raw", "reference_time", "expected"),
    [
        ("KMCI 312353Z", "2027-01-01T00:10Z", "2026-12-31T23:53Z"),
        ("KMCI 010002Z", "2026-12-31T23:58Z", "2027-01-01T00:02Z"),
        ("KMCI 292353Z", "2028-03-01T00:10Z", "2028-02-29T23:53Z"),
        ("KMCI 301200Z", "2027-03-02T00:00Z", "2027-01-30T12:00Z"),
        ("KMCI 201200Z", "2027-05-14T00:00Z", "2027-04-20T12:00Z"),
        ("KMCI 010153Z", "2027-04-30T21:00-05:00", "2027-05-01T01:53Z"),
        ("MCI UA /TM 2355", "2027-01-01T00:10Z", "2026-12-31T23:55Z"),
        ("MCI UA /TM 0002", "2026-12-31T23:58Z", "2027-01-01T00:02Z"),
    ],
)
def test_resolves_time_against_reference_time(raw, reference_time, expected):
    report = decode_report(raw, datetime.fromisoformat(reference_time))

    assert report.observed_at == datetime.fromisoformat(expected)


def test_taf_hour_24_is_the_end_of_the_day():
    reference_time = datetime.fromisoformat("2026-12-31T06:00Z")

    report = decode_report("TAF KMCI 310520Z 3106/3124 18005KT P6SM SKC", reference_time)

    assert report.valid_to == datetime.fromisoformat("2027-01-01T00:00Z")


@pytest.mark.parametrize("time", ["321200Z", "001200Z", "142500Z", "141275Z"])
def test_impossible_time_is_undecoded(time):
    report = decode_text(f"KMCI {time} 10SM CLR")

    assert (report.observed_at, list_undecoded_texts(report)) == (None, [time])
