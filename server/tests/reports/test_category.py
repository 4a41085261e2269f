import pytest

from tests.support.reports import decode_metar_body


@pytest.mark.parametrize(
    ("sky", "expected"),
    [
        ("OVC000", "LIFR"),
        ("OVC004", "LIFR"),
        ("OVC005", "IFR"),
        ("OVC009", "IFR"),
        ("OVC010", "MVFR"),
        ("OVC030", "MVFR"),
        ("OVC031", "VFR"),
    ],
)
def test_ceiling_boundaries(sky, expected):
    assert decode_metar_body(f"10SM {sky}").category == expected


@pytest.mark.parametrize(
    ("visibility", "expected"),
    [
        ("0SM", "LIFR"),
        ("15/16SM", "LIFR"),
        ("1SM", "IFR"),
        ("2 3/4SM", "IFR"),
        ("3SM", "MVFR"),
        ("5SM", "MVFR"),
        ("6SM", "VFR"),
    ],
)
def test_visibility_boundaries(visibility, expected):
    assert decode_metar_body(f"{visibility} CLR").category == expected


@pytest.mark.parametrize(
    ("visibility", "expected"),
    [
        ("1600", "LIFR"),
        ("1700", "IFR"),
        ("4800", "IFR"),
        ("4900", "MVFR"),
        ("8000", "MVFR"),
        ("9000", "VFR"),
    ],
)
def test_metric_visibility_is_compared_before_rounding(visibility, expected):
    assert decode_metar_body(f"{visibility} NSC").category == expected


@pytest.mark.parametrize(
    ("visibility", "expected"), [("M1SM", "LIFR"), ("M3SM", "IFR"), ("P5SM", "VFR")]
)
def test_visibility_bound_applies_at_a_boundary(visibility, expected):
    assert decode_metar_body(f"{visibility} CLR").category == expected


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("4SM OVC008", ("IFR", "ceiling")),
        ("1/2SM BKN020", ("LIFR", "visibility")),
        ("2SM OVC007", ("IFR", "ceiling_and_visibility")),
    ],
)
def test_worse_element_decides(body, expected):
    report = decode_metar_body(body)

    assert (report.category, report.category_reason) == expected


def test_each_element_has_its_own_category():
    report = decode_metar_body("4SM OVC008")

    assert (report.ceiling_category, report.visibility_category) == ("IFR", "MVFR")


@pytest.mark.parametrize(
    ("body", "expected_reason"),
    [
        ("10SM", "ceiling_unknown"),
        ("9999 BKN///", "ceiling_unknown"),
        ("9999 VV///", "ceiling_unknown"),
        ("9999 ///003/// OVC080", "ceiling_unknown"),
        ("10SM FEW010 OVC08", "ceiling_unknown"),
        ("10SM FEW010 BKNO15 OVC090", "ceiling_unknown"),
        ("10SM FEW003 0VC008", "ceiling_unknown"),
        ("//// CLR", "visibility_unknown"),
        ("18005KT", "ceiling_and_visibility_unknown"),
    ],
)
def test_unknown_element_prevents_vfr(body, expected_reason):
    report = decode_metar_body(body)

    assert (report.category, report.category_reason) == ("Unknown", expected_reason)


@pytest.mark.parametrize(("body", "expected"), [("2SM VV///", "IFR"), ("//// OVC020", "MVFR")])
def test_known_element_decides_when_worse_than_vfr(body, expected):
    assert decode_metar_body(body).category == expected


@pytest.mark.parametrize(
    ("sky", "expected_ft"),
    [
        ("FEW002 SCT004 BKN025 OVC040", 2500),
        ("OVC040 BKN012CB", 1200),
        ("VV003", 300),
        ("VV007///", 700),
        ("FEW002 SCT004", None),
    ],
)
def test_ceiling_is_lowest_broken_overcast_or_obscured_layer(sky, expected_ft):
    report = decode_metar_body(f"10SM {sky}")

    assert (report.ceiling_ft, report.is_ceiling_known) == (expected_ft, True)


@pytest.mark.parametrize(
    "body",
    [
        "10SM FEW004 BRK008",
        "10SM FEW004 BROKEN",
        "10SM FEW004 BKN 008",
        "10SM B8N008 SCT100",
        "10SM BRK008 OVC020",
        "4SM BR FEW004 BRK008",
        "1/2SN OVC020",
        "1/ 4SM FG OVC040",
    ],
)
def test_undecoded_group_in_ceiling_or_visibility_position_gives_unknown(body):
    assert decode_metar_body(f"18005KT {body} 05/03 A3001").category == "Unknown"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("1805KT 10SM FEW040", "VFR"),
        ("10SM TSSHRA FEW040CB", "VFR"),
        ("10SM BKN040 BRK080", "VFR"),
        ("10SM FEW040 05/03 A3001 XYZZY", "VFR"),
        ("10SM BRK002 OVC008", "IFR"),
    ],
)
def test_undecoded_group_that_cannot_hide_ifr_keeps_the_category(body, expected):
    assert decode_metar_body(body).category == expected
