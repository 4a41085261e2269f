import numpy as np

from dev.fake_providers.mrms.grib_writer import SampleGrid
from echotop.geo.bbox import Bbox
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.decoding import convert_to_mosaic
from echotop.nowcast.motion import MOTION_SCALE
from echotop.providers.mrms.grib import MrmsGrid
from tests.support.fake_clock import START_TIME

PRECIPITATION_LAYER = "mrms-precipitation-conus"
SMALL_GRIDS_BY_DOMAIN = {
    "CONUS": SampleGrid(Bbox(-98, 37, -93, 41), 0.02),
    "ALASKA": SampleGrid(Bbox(-152, 60, -148, 63), 0.04),
    "HAWAII": SampleGrid(Bbox(-159, 20, -156, 23), 0.04),
    "CARIB": SampleGrid(Bbox(-68, 17, -65, 20), 0.04),
    "GUAM": SampleGrid(Bbox(143, 12, 146, 15), 0.04),
}

# The synthetic grid spans 40°N to 36.8°N and 100°W to 96.8°W.
NORTH, WEST, SIZE = 40, -100, 320
LATS = NORTH - (np.arange(SIZE)[:, None] + 0.5) / 100 + np.zeros(SIZE)
LONS = WEST + (np.arange(SIZE) + 0.5) / 100 + np.zeros((SIZE, 1))


def build_shower(lon, lat, peak_rate=20):
    return peak_rate * np.exp(-((LONS - lon) ** 2 + (LATS - lat) ** 2) / 0.1**2)


def build_test_mosaic(rates, is_snow=None):
    return convert_to_mosaic(MrmsGrid(START_TIME, NORTH, WEST, 0.01, np.float32(rates)), is_snow)


def build_analysis(rates, is_snow=None, has_precip_type=True):
    """The field moves east by 0.01° per minute."""
    motion = np.zeros((SIZE // MOTION_SCALE, SIZE // MOTION_SCALE, 2), np.float32)
    motion[..., 0] = 1
    mosaic = build_test_mosaic(rates, is_snow)
    return Analysis(START_TIME, START_TIME, has_precip_type, mosaic, motion)
