import numpy as np
import pytest
import shapely

from echotop.nowcast.coverage import trace_coverage
from echotop.nowcast.field import Field, decode_field, encode_field
from echotop.nowcast.mosaic import Window, build_mosaic
from tests.support.mosaics import LONS, build_test_mosaic


def build_rain_field(rates):
    rates = np.float32(rates)
    return Field(rates, np.zeros(rates.shape, bool), np.ones(rates.shape, bool))


def read_field(mosaic, *window):
    return decode_field(mosaic.read_codes(Window(*window)))


def test_encoding_keeps_rates_within_four_percent():
    rates = np.array([[0, 0.1, 0.5, 3.3, 47, 175]])

    assert decode_field(encode_field(build_rain_field(rates))).rate == pytest.approx(rates, 0.04)


def test_window_spans_block_boundaries():
    rates = np.random.default_rng(1).uniform(1, 50, LONS.shape)

    field = read_field(build_test_mosaic(rates), 1, 250, 240, 270, 300)

    assert field.rate == pytest.approx(rates[250:270, 240:300], 0.04)


def test_cells_beyond_the_grid_have_no_coverage():
    field = read_field(build_test_mosaic(np.zeros(LONS.shape)), 1, 0, -2, 1, 2)

    assert field.is_covered.tolist() == [[False, False, True, True]]


def test_coarser_scale_averages_only_covered_cells():
    rates = np.tile([[-3, 5], [5, 5]], (160, 160))

    assert read_field(build_test_mosaic(rates), 2, 0, 0, 1, 1).rate.item() == pytest.approx(5)


def test_half_step_grid_is_averaged_to_scale_1():
    field = build_rain_field(np.tile([[0, 1], [0, 1]], (32, 32)))

    mosaic = build_mosaic(field, north=26, west=-164, step_deg=0.005)

    assert mosaic.grid.column_count == 32
    assert read_field(mosaic, 1, 0, 0, 1, 1).rate.item() == pytest.approx(0.5)


def test_coverage_outline_follows_the_mask():
    [[ring]] = trace_coverage(build_test_mosaic(np.where(LONS < -98.4, -3, 0)))

    assert shapely.Polygon(ring).bounds == pytest.approx((-98.4, 36.8, -96.8, 40))
