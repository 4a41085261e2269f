import pytest

from tests.support.reports import decode_metar_body, decode_text, get_group, list_undecoded_texts


@pytest.mark.parametrize(
    ("body", "expected_hpa"),
    [("A2802 RMK SLP490", 949.0), ("A3097 RMK SLP490", 1049.0), ("A3105 RMK SLP562", 1056.2)],
)
def test_sea_level_pressure_is_the_value_nearest_to_the_altimeter(body, expected_hpa):
    report = decode_metar_body(body)

    assert report.sea_level_pressure_hpa == expected_hpa
    assert report.groups[-1].decoded_text == f"Sea-level pressure {expected_hpa} hPa"


@pytest.mark.parametrize(("station", "unit"), [("UUEE", "mmHg"), ("ZMUB", "mmHg"), ("MGQZ", "hPa")])
def test_country_decides_the_unit_of_a_low_qfe(station, unit):
    group = get_group(decode_text(f"{station} 141800Z RMK QFE771"), "QFE771")

    assert group.decoded_text == f"Pressure at field elevation (QFE) 771 {unit}"


def test_mexican_precipitation_group_is_not_in_inches():
    assert list_undecoded_texts(decode_text("MMMX 141745Z RMK 60025 8/300")) == ["60025"]


def test_kilometers_in_a_sector_visibility_are_not_miles():
    assert list_undecoded_texts(decode_metar_body("RMK VIS S 5 KM")) == ["5 KM"]


def test_three_slashes_after_qnh_are_a_missing_color_state():
    assert get_group(decode_metar_body("15/14 Q1005 ///"), "///").kind == "color_state"
