import pytest

from echotop.aviation.latest_reports import list_weather_codes
from tests.support.reports import decode_metar_body


@pytest.mark.parametrize(
    ("body", "expected_codes"),
    [("9999 -RA Q1003 WS ALL RWY", ["-RA", "WS"]), ("9999 Q1003 TEMPO TSRA WS R27", [])],
)
def test_codes_include_wind_shear_and_exclude_the_trend(body, expected_codes):
    assert list_weather_codes(decode_metar_body(body)) == expected_codes


def test_codes_include_cumulonimbus():
    assert list_weather_codes(decode_metar_body("9999 SHRA BKN030CB Q1003")) == ["SHRA", "CB"]
