import pytest

from echotop.core.units import KMH_PER_KNOT
from echotop.forecast.meteorology import (
    compute_feels_like_c,
    compute_relative_humidity_pct,
)


@pytest.mark.parametrize(
    ("temp_c", "dew_point_c", "expected_pct"),
    [(20, 10, 52.5), (30, 20, 55.1), (0, 0, 100), (-10, -15, 66.8), (10, 10.2, 100)],
)
def test_relative_humidity_follows_magnus_formula(temp_c, dew_point_c, expected_pct):
    humidity_pct = compute_relative_humidity_pct(temp_c, dew_point_c)

    assert humidity_pct == pytest.approx(expected_pct, abs=0.1)


@pytest.mark.parametrize(
    ("temp_c", "humidity_pct", "expected_c"),
    [(26.9, 80, 26.9), (27, 80, 29.7), (35, 39.9, 35), (35, 40, 37.2), (28, 95, 35.2)],
)
def test_heat_index_applies_from_27_c_and_40_pct(temp_c, humidity_pct, expected_c):
    assert compute_feels_like_c(temp_c, humidity_pct, 0) == pytest.approx(expected_c, abs=0.1)


@pytest.mark.parametrize(
    ("temp_c", "wind_kmh", "expected_c"),
    [(10.1, 30, 10.1), (10, 30, 6.6), (0, 4.8, 0), (0, 4.9, -1.5), (-20, 30, -32.6)],
)
def test_wind_chill_applies_up_to_10_c_and_above_4_8_kmh(temp_c, wind_kmh, expected_c):
    feels_like_c = compute_feels_like_c(temp_c, 50, wind_kmh / KMH_PER_KNOT)

    assert feels_like_c == pytest.approx(expected_c, abs=0.1)


@pytest.mark.parametrize(("temp_c", "expected_c"), [(30, None), (0, None), (18, 18)])
def test_feels_like_is_null_only_when_required_input_is_missing(temp_c, expected_c):
    assert compute_feels_like_c(temp_c, None, None) == expected_c
