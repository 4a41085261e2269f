import numpy as np
import pytest

from echotop.nowcast.extrapolation import extrapolate_window
from echotop.nowcast.mosaic import Window
from echotop.nowcast.motion import estimate_motion
from tests.support.mosaics import LATS, LONS, SIZE, build_analysis, build_shower, build_test_mosaic

FULL_WINDOW = Window(1, 0, 0, SIZE, SIZE)


def extrapolate_analysis(analysis, lead_minutes, window=FULL_WINDOW):
    return next(extrapolate_window(analysis.mosaic, analysis.motion, window, [lead_minutes]))


def test_shower_continues_along_its_track():
    earlier = build_test_mosaic(build_shower(-99.1, 38.0))
    later = build_test_mosaic(build_shower(-99.0, 38.05))

    [field] = extrapolate_window(later, estimate_motion(earlier, later, 10), FULL_WINDOW, [60])

    peak_index = field.rate.argmax()
    assert (LONS.flat[peak_index], LATS.flat[peak_index]) == pytest.approx((-98.4, 38.35), abs=0.04)


def test_dry_mosaics_have_no_motion():
    mosaic = build_test_mosaic(np.zeros(LONS.shape))

    assert not estimate_motion(mosaic, mosaic, 10).any()


def test_radar_outage_is_not_motion():
    rates = build_shower(-99, 38)
    later = build_test_mosaic(np.where(LONS < -99, -3, rates))

    assert np.abs(estimate_motion(build_test_mosaic(rates), later, 10)).max() < 0.01


def test_missing_coverage_moves_with_the_field():
    field = extrapolate_analysis(build_analysis(np.where(LONS < -99, -3, 0)), 30)

    assert np.array_equal(field.is_covered, LONS > -98.7)


def test_blurred_edge_of_snow_is_snow():
    rates = build_shower(-99, 38).round(1)

    field = extrapolate_analysis(build_analysis(rates, is_snow=rates > 0), 60)

    assert field.is_snow[field.rate > 0.01].all()


def test_small_window_equals_its_part_of_the_full_window():
    analysis = build_analysis(build_shower(-99, 38))

    part = extrapolate_analysis(analysis, 40, Window(1, 195, 131, 205, 141))

    expected_rates = extrapolate_analysis(analysis, 40).rate[195:205, 131:141]
    assert part.rate == pytest.approx(expected_rates, 1e-3)
