"""The sample weather as MRMS files."""

import gzip
from datetime import datetime
from functools import cache, lru_cache

import numpy as np
import shapely
from PIL import Image, ImageDraw

from dev.fake_providers.imagery.storm import MIN_ECHO_DBZ, Scene, list_echo_extents
from dev.fake_providers.mrms.grib_writer import NO_COVERAGE, SampleGrid, encode_grib
from echotop.geo.bbox import Bbox
from echotop.imagery.areas import UNITED_STATES
from echotop.nowcast.field import Array
from echotop.providers.mrms.client import PRECIP_FLAG, PRECIP_RATE, SNOW_FLAG

# Smaller and coarser than the real grids, so that the worker fills an hour in a few seconds.
GRIDS_BY_DOMAIN = {
    "CONUS": SampleGrid(Bbox(-128, 24, -66, 50), 0.02),
    "ALASKA": SampleGrid(Bbox(-170, 54, -130, 68), 0.04),
    "HAWAII": SampleGrid(Bbox(-164, 15, -151, 26), 0.04),
    "CARIB": SampleGrid(Bbox(-70, 14, -62, 22), 0.04),
    "GUAM": SampleGrid(Bbox(140, 9, 150, 18), 0.04),
}
# MRMS uses each radar beyond the 230 km of the relayed layers' coverage.
EXTRA_RANGE_DEG = 1
RAIN_FLAG = 1
# Hail accounts for half of the reflectivity above this value.
MIN_HAIL_DBZ = 45


@lru_cache(maxsize=64)
def build_files(grid: SampleGrid, time: datetime, hours: float) -> dict[str, bytes]:
    """Return the gzipped files by product name."""
    lons, lats = grid.list_lons(), grid.list_lats()
    rates, flags = np.zeros((2, len(lats), len(lons)), np.float32)
    for west, south, east, north in list_echo_extents():
        has_row, has_column = (south < lats) & (lats < north), (west < lons) & (lons < east)
        if has_row.any() and has_column.any():
            scene = Scene(lons[has_column], lats[has_row], time, hours)
            cells = np.ix_(has_row, has_column)
            rates[cells] = _convert_to_rates(scene.compute_reflectivity_dbz())
            types = np.where(scene.compute_snow_mask(), SNOW_FLAG, RAIN_FLAG)
            flags[cells] = types * (rates[cells] > 0)
    is_uncovered = ~_build_coverage_mask(grid)
    rates[is_uncovered] = flags[is_uncovered] = NO_COVERAGE
    return {
        product.name: gzip.compress(encode_grib(product, time, grid, values), compresslevel=1)
        for product, values in ((PRECIP_RATE, rates), (PRECIP_FLAG, flags))
    }


def _convert_to_rates(dbz: Array) -> Array:
    """Apply the Marshall-Palmer relation Z = 200 R^1.6."""
    rain_dbz = np.minimum(dbz, (dbz + MIN_HAIL_DBZ) / 2)
    rates = (10 ** (rain_dbz / 10) / 200) ** (1 / 1.6)
    return np.where(dbz >= MIN_ECHO_DBZ, rates, 0)


@cache
def _build_coverage_mask(grid: SampleGrid) -> Array:
    mask = Image.new("1", (len(grid.list_lons()), len(grid.list_lats())))
    corner, steps = (grid.bounds.west, grid.bounds.north), (grid.step_deg, -grid.step_deg)
    for polygon in shapely.get_parts(UNITED_STATES.coverage.buffer(EXTRA_RANGE_DEG)):
        outline = (np.array(polygon.exterior.coords) - corner) / steps
        ImageDraw.Draw(mask).polygon(outline.ravel().tolist(), fill=1)
    return np.array(mask)
