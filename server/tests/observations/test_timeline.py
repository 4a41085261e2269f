from datetime import timedelta

import pytest

from tests.support.observation_series import LAST_ROUTINE_TIME, build_received_report, check_reports


def build_routine_reports(*ages_hours):
    return [build_received_report(age) for age in ages_hours]


def list_missed_times(series):
    return [f"{report.time:%H%M}" for report in series.reports if report.raw is None]


def test_missed_hourly_report_counts_as_missing_in_every_field():
    series = check_reports(build_routine_reports(0, 1, 3, 4, 5))

    assert list_missed_times(series) == ["1553"]
    assert {(item.pass_count, item.missing_count) for item in series.summary} == {(5, 1)}


def test_outage_longer_than_the_span_is_all_missing():
    assert len(list_missed_times(check_reports(build_routine_reports(20, 21)))) == 6


@pytest.mark.parametrize(("minutes_overdue", "expected"), [(14, []), (15, ["1753"])])
def test_report_is_not_missed_during_the_delivery_delay(minutes_overdue, expected):
    fetched_at = LAST_ROUTINE_TIME + timedelta(minutes=minutes_overdue)

    series = check_reports(build_routine_reports(1, 2, 3, 4, 5), fetched_at=fetched_at)

    assert list_missed_times(series) == expected


@pytest.mark.parametrize(
    ("hours_ago", "report_type", "expected"),
    [(1.8, "METAR", []), (2, "SPECI", []), (1.8, "SPECI", ["1553"])],
)
def test_substitute_for_routine_report(hours_ago, report_type, expected):
    reports = [*build_routine_reports(0, 1, 3, 4, 5), build_received_report(hours_ago, report_type)]

    assert list_missed_times(check_reports(reports)) == expected


@pytest.mark.parametrize("original_delay_minutes", [3, 30])
def test_correction_replaces_its_original(original_delay_minutes):
    correction = build_received_report(0, modifier="COR", delay_minutes=10)
    original = build_received_report(0, temperatures="92/M05", delay_minutes=original_delay_minutes)

    series = check_reports([correction, original], hours=1)

    assert [report.is_correction for report in series.reports] == [True]


def test_version_received_last_wins():
    later = build_received_report(0, temperatures="21/M05", delay_minutes=10)

    assert check_reports([later, build_received_report(0)], hours=1).rows[0].value == 21
