import pytest

from tests.support.reports import decode_metar_body, decode_taf_body, decode_text

VALID_GROUPS = {
    "wind": "18010KT",
    "visibility": "10SM",
    "sky": "BKN020",
    "temperatures": "15/10",
    "altimeter": "A2992",
    "remarks": "",
}
BASE = "18010KT P6SM BKN020"


def list_errors(report):
    return [
        (error.code, " ".join(report.groups[index].text for index in error.group_indexes))
        for error in report.validation_errors
    ]


def list_metar_errors(station="KMCI", **groups):
    body = " ".join((VALID_GROUPS | groups).values())
    return list_errors(decode_text(f"METAR {station} 141753Z {body}"))


def test_errors_are_in_group_order():
    report = decode_metar_body("21015G12KT 10SM FG OVC020 BKN010 14/18 A3979")

    assert list_errors(report) == [
        ("gust_below_wind", "21015G12KT"),
        ("weather_visibility_mismatch", "10SM FG"),
        ("cloud_order", "OVC020 BKN010"),
        ("dew_point_above_temperature", "14/18"),
        ("out_of_range", "A3979"),
    ]


@pytest.mark.parametrize(
    "groups",
    [
        {},
        {"wind": "AUTO"},
        {"wind": "18010G25KT 150V220"},
        {"visibility": "10SM BCFG"},
        {"visibility": "1/2SM BR", "remarks": "RMK SFC VIS 2"},
        {"remarks": "RMK PK WND 20030/1720 SLP132 T01540096 10180 20110"},
        {"station": "MGGT", "visibility": "CAVOK", "sky": "", "altimeter": "Q1013 A2992 RERA"},
        {"station": "EDDF", "visibility": "4000 1200SW BR", "remarks": "TEMPO 0500 FG"},
    ],
)
def test_valid_metar_has_no_errors(groups):
    assert list_metar_errors(**groups) == []


@pytest.mark.parametrize(
    ("name", "text", "expected_code"),
    [
        ("wind", "27010G150KT", "implausible_gust"),
        ("wind", "18310KT", "invalid_wind"),
        ("wind", "00010KT", "invalid_wind"),
        ("wind", "48010KT", "malformed_group"),
        ("wind", "18010KT 20012KT", "duplicate_group"),
        ("visibility", "1/4SM BR", "weather_visibility_mismatch"),
        ("visibility", "5SM +DZ", "weather_visibility_mismatch"),
        ("visibility", "1SM", "weather_visibility_mismatch"),
        ("visibility", "-RA 5SM", "group_order"),
        ("sky", "CLR BKN020", "sky_conflict"),
        ("sky", "BRK008", "malformed_group"),
        ("temperatures", "71/10", "out_of_range"),
        ("altimeter", "A1992", "out_of_range"),
    ],
)
def test_invalid_groups_are_marked(name, text, expected_code):
    assert list_metar_errors(**{name: text}) == [(expected_code, text)]


@pytest.mark.parametrize(
    ("groups", "expected"),
    [
        ({"visibility": "5SM +BR"}, ("invalid_weather", "+BR")),
        ({"sky": "XYZZY CLR"}, ("malformed_group", "XYZZY")),
        ({"sky": "RA SKC"}, ("weather_sky_mismatch", "RA SKC")),
        ({"sky": "VV002"}, ("weather_sky_mismatch", "10SM VV002")),
        ({"visibility": "5SM FZRA"}, ("weather_temperature_mismatch", "FZRA 15/10")),
        ({"visibility": "CAVOK"}, ("sky_conflict", "CAVOK BKN020")),
        ({"remarks": "NOSIG RMK T11500100"}, ("remark_mismatch", "15/10 T11500100")),
        ({"remarks": "RMK 10120"}, ("remark_mismatch", "15/10 10120")),
        ({"remarks": "RMK SLP732"}, ("remark_mismatch", "A2992 SLP732")),
        ({"remarks": "RMK PK WND 18008/20"}, ("remark_mismatch", "18010KT PK WND 18008/20")),
    ],
)
def test_contradictory_groups_are_marked(groups, expected):
    assert list_metar_errors(**groups) == [expected]


@pytest.mark.parametrize("name", ["wind", "visibility", "sky", "temperatures", "altimeter"])
def test_missing_mandatory_group(name):
    assert list_metar_errors(**{name: ""}) == [("missing_group", "")]


@pytest.mark.parametrize(
    ("name", "text", "expected_code"),
    [
        ("wind", "VRB12KT", "invalid_wind"),
        ("visibility", "4 1/2SM", "unreportable_value"),
        ("visibility", "8SM HZ", "weather_visibility_mismatch"),
        ("sky", "BKN020 SCT040", "sky_conflict"),
        ("sky", "OVC020 OVC040", "sky_conflict"),
    ],
)
def test_us_rule_applies_only_to_us_stations(name, text, expected_code):
    assert list_metar_errors("PANC", **{name: text}) == [(expected_code, text)]
    assert list_metar_errors("MMMX", **{name: text}) == []


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ("TEMPO 1412/1420 2SM", ("period_outside_validity", "1418/1524 TEMPO 1412/1420")),
        (f"FM160600 {BASE}", ("period_outside_validity", "1418/1524 FM160600")),
        ("TEMPO 1422/1420 2SM", ("invalid_period", "TEMPO 1422/1420")),
        ("PROB50 1420/1422 2SM", ("invalid_period", "PROB50 1420/1422")),
        ("1420/1422 2SM", ("invalid_period", "1420/1422")),
        (f"FM150600 {BASE} FM150200 {BASE}", ("group_order", "FM150200")),
        ("FM150600 P6SM SKC", ("missing_group", "FM150600")),
        ("TEMPO 1420/1422 3SM FG", ("weather_visibility_mismatch", "3SM FG")),
    ],
)
def test_invalid_taf_period(change, expected):
    assert list_errors(decode_taf_body(f"{BASE} {change}")) == [expected]


def test_taf_validity_above_30_hours_is_invalid():
    report = decode_text(f"TAF KMCI 141720Z 1418/1618 {BASE}")

    assert list_errors(report) == [("invalid_period", "1418/1618")]


def test_pirep_without_a_mandatory_field_names_it():
    [error] = decode_text("MCI UA /OV MCI/TM 1815/TP C172/TB LGT").validation_errors

    assert error.message == "The altitude (/FL) is missing."
