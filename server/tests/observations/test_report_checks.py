from datetime import timedelta

import pytest

from tests.support.observation_series import build_received_report, check_reports, list_failures


def check_report(**groups):
    return check_reports([build_received_report(0, **groups)], hours=1)


@pytest.mark.parametrize(
    "groups",
    [
        {},
        {"wind": "VRB03KT"},
        {"wind": "00000KT", "visibility": "0SM", "temperatures": "00/00"},
        {"wind": "18020G20KT"},
        {"temperatures": "60/35"},
        {"temperatures": "M80/M80"},
        {"remarks": "RMK T02101040"},
        {"sky": "CLR 123"},
        {"temperatures": "09/09", "remarks": "RMK T0086"},
    ],
)
def test_plausible_report_passes(groups):
    assert [row.qc for row in check_report(**groups).rows] == ["pass"] * 5


@pytest.mark.parametrize(
    ("groups", "field", "value"),
    [
        ({"temperatures": "61/10"}, "temperature", 61),
        ({"temperatures": "40/36"}, "dew_point", 36),
        ({"temperatures": "M70/M81"}, "dew_point", -81),
        ({"wind": "180251KT"}, "wind", 251),
        ({"wind": "18010G290KT"}, "wind", 10),
        ({"visibility": "110SM"}, "visibility", 110),
        ({"altimeter": "Q1101"}, "altimeter", 1101),
        ({"altimeter": "Q0567"}, "altimeter", 567),
    ],
)
def test_value_outside_valid_range_is_suspect(groups, field, value):
    assert list_failures(check_report(**groups)) == [(field, value, "out_of_range")]


def test_dew_point_above_temperature_in_tenths_is_suspect():
    series = check_report(temperatures="06/06", remarks="RMK T00560064")

    assert list_failures(series) == [
        ("temperature", 5.6, "dew_point_above_temperature"),
        ("dew_point", 6.4, "dew_point_above_temperature"),
    ]


def test_gust_below_wind_is_suspect():
    assert list_failures(check_report(wind="180120G25KT")) == [("wind", 120, "gust_below_wind")]


def test_dew_point_above_temperature_flags_both():
    assert list_failures(check_report(temperatures="M08/M06")) == [
        ("temperature", -8, "dew_point_above_temperature"),
        ("dew_point", -6, "dew_point_above_temperature"),
    ]


@pytest.mark.parametrize(
    ("remarks", "field", "value"),
    [("RMK T12001050", "temperature", 20), ("RMK T02000250", "dew_point", -5)],
)
def test_body_that_contradicts_remark_is_suspect(remarks, field, value):
    assert list_failures(check_report(remarks=remarks)) == [(field, value, "remark_mismatch")]


def test_consistent_remark_supplies_tenths():
    temperature, dew_point, *_ = check_report(remarks="RMK T02031047").rows

    assert (temperature.value, dew_point.value) == (20.3, -4.7)


@pytest.mark.parametrize(
    ("groups", "fields"),
    [
        ({"temperatures": "201/M05"}, ["temperature", "dew_point"]),
        ({"wind": "18010GG20KT"}, ["wind"]),
        ({"wind": "48010KT"}, ["wind"]),
        ({"visibility": "10SMSM"}, ["visibility"]),
        ({"altimeter": "A299"}, ["altimeter"]),
    ],
)
def test_malformed_group_is_suspect(groups, fields):
    expected = [(field, None, "malformed_group") for field in fields]

    assert list_failures(check_report(**groups)) == expected


def test_absent_value_is_missing():
    rows = check_report(temperatures="20/", wind="/////KT", altimeter="").rows

    assert [row.field for row in rows if row.qc == "missing"] == ["dew_point", "wind", "altimeter"]


def test_misdated_report_is_suspect_and_replaces_nothing():
    misdated = build_received_report(24, delay_minutes=24 * 60 + 30)
    misdated.time += timedelta(days=1)

    series = check_reports([build_received_report(0), misdated], hours=1)

    assert [row.qc for row in series.rows] == ["pass"] * 5 + ["suspect"] * 5
    assert series.rows[-1].reasons[0].group_text == "131753Z"


def test_gust_far_above_the_wind_is_suspect():
    assert list_failures(check_report(wind="27010G150KT")) == [("wind", 10, "implausible_gust")]


def test_visibility_that_contradicts_the_weather_is_suspect():
    series = check_report(visibility="10SM FG")

    assert list_failures(series) == [("visibility", 10, "weather_visibility_mismatch")]
