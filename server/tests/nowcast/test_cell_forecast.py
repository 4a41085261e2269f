import gzip

import numpy as np

from echotop.geo.grid import GridPoint
from echotop.nowcast.service import build_nowcast
from tests.support.mosaics import LATS, LONS, build_analysis

POINT = GridPoint(38.5, -98.0)


def find_onset_minutes(nowcast, part_index):
    rates = nowcast.parts[part_index].rates_mm_per_hour
    return nowcast.step_minutes * next(index for index, rate in enumerate(rates) if rate >= 5)


def test_parts_are_in_rows_from_the_northwest():
    is_northeast = (LATS > 38.54) & (LONS > -97.97)

    parts = build_nowcast(build_analysis(5 * is_northeast), POINT).parts

    assert [index for index, part in enumerate(parts) if part.rates_mm_per_hour[0]] == [8, 9]


def test_each_part_has_its_own_onset():
    nowcast = build_nowcast(build_analysis(10 * (LONS < -98.16)), POINT)

    assert (find_onset_minutes(nowcast, 0), find_onset_minutes(nowcast, 8)) == (12, 20)


def test_forecast_lasts_an_hour_beyond_the_maximum_analysis_age():
    nowcast = build_nowcast(build_analysis(np.zeros(LONS.shape)), POINT)

    assert (len(nowcast.parts[0].rates_mm_per_hour) - 1) * nowcast.step_minutes >= 75


def test_unobserved_air_has_null_rate():
    [part, *_] = build_nowcast(build_analysis(np.where(LONS < -98.3, -3, 0)), POINT).parts

    assert (part.rates_mm_per_hour[0], part.rates_mm_per_hour[-1]) == (0, None)


def test_masked_cell_is_outside_coverage():
    nowcast = build_nowcast(build_analysis(np.where(LONS > -98.3, -3, 0)), POINT)

    assert (nowcast.is_in_coverage_area, nowcast.parts) == (False, [])


def test_type_changes_when_snow_arrives():
    analysis = build_analysis(np.ones(LONS.shape), is_snow=LONS < -98.3)

    precip_types = build_nowcast(analysis, POINT).parts[0].precip_types

    assert (precip_types[0], precip_types[-1]) == ("rain", "snow")


def test_type_is_null_without_a_type_file():
    analysis = build_analysis(np.ones(LONS.shape), has_precip_type=False)

    assert build_nowcast(analysis, POINT).parts[0].precip_types is None


def test_response_for_random_rates_compresses_to_5_kb():
    rates = np.random.default_rng(1).lognormal(0, 2.5, LONS.shape)

    body = build_nowcast(build_analysis(rates), POINT).model_dump_json().encode()

    assert len(gzip.compress(body, compresslevel=4)) <= 5000
