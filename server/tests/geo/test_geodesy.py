import pytest

from echotop.geo.geodesy import compute_destination, compute_distance_m, compute_true_bearing_deg


def test_distance_crosses_antimeridian():
    assert compute_distance_m((0, 179.5), (0, -179.5)) == pytest.approx(111_195, abs=1)


@pytest.mark.parametrize(("target", "expected_deg"), [((1, 0), 0), ((0, 1), 90), ((0, -1), 270)])
def test_bearing_is_clockwise_from_north(target, expected_deg):
    assert compute_true_bearing_deg((0, 0), target) == pytest.approx(expected_deg)


def test_destination_wraps_at_the_antimeridian():
    assert compute_destination((0, 179.5), 90, 60) == pytest.approx((0, -179.5), abs=0.001)
