from functools import cache
from math import ceil

import cv2
import numpy as np

from echotop.geo.tiles import TILE_SIZE, TileIndex
from echotop.imagery.tile_images import get_hatch_mask
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.extrapolation import BLUR_SIGMA_DEG_PER_MINUTE, extrapolate_window
from echotop.nowcast.field import MAX_LEVEL, NO_COVERAGE_CODE, SNOW_BIT, Array, encode_field
from echotop.nowcast.mosaic import MAX_SCALE, UNIT_DEG, Window
from echotop.nowcast.palette import HATCH_BACKGROUND_INDEX, HATCH_LINE_INDEX, RGBA_PALETTE
from echotop.nowcast.palette_png import encode_palette_png

# Maps draw a tile at TILE_SIZE points, whatever its pixel count.
PIXEL_RATIO = 2
IMAGE_SIZE = PIXEL_RATIO * TILE_SIZE
MAX_PIXELS_PER_CELL = 2
# Bilinear enlargement is five times as fast as bicubic, and looks the same up to this factor.
MAX_LINEAR_FACTOR = 4
# Bicubic interpolation reads two cells on each side.
MARGIN_CELLS = 2
# Bicubic interpolation can overshoot this range. `clip` is vectorized only with uint8 bounds.
LEVEL_RANGE = np.array([0, MAX_LEVEL], np.uint8)
# Using only even levels makes a PNG a quarter smaller.
EVEN_LEVEL_MASK = 0b1111_1110

HATCH_INDEXES = np.where(
    get_hatch_mask(IMAGE_SIZE), np.uint8(HATCH_LINE_INDEX), np.uint8(HATCH_BACKGROUND_INDEX)
)


def render_tile(analysis: Analysis, lead_minutes: int, tile: TileIndex) -> bytes:
    """A positive `lead_minutes` requires `analysis.motion`."""
    mosaic = analysis.mosaic
    lats, lons = tile.compute_pixel_centers_deg(IMAGE_SIZE)
    scale = _select_scale(mosaic.grid.min_scale, lons[1] - lons[0], lead_minutes)
    rows, columns = mosaic.grid.convert_to_positions(scale, lats, lons)
    window = Window.enclose_positions(scale, rows, columns, MARGIN_CELLS)
    if lead_minutes == 0:
        codes = mosaic.read_codes(window)
    else:
        assert analysis.motion is not None
        [field] = extrapolate_window(mosaic, analysis.motion, window, [lead_minutes])
        codes = encode_field(field)
    return _draw_codes(codes, rows - window.top, columns - window.left)


@cache
def get_uncovered_tile() -> bytes:
    return encode_palette_png(HATCH_INDEXES, RGBA_PALETTE)


@cache
def _get_dry_tile() -> bytes:
    return encode_palette_png(np.zeros_like(HATCH_INDEXES), RGBA_PALETTE)


def _select_scale(min_scale: int, pixel_deg: float, lead_minutes: int) -> int:
    """Return the coarsest scale that loses no detail at this pixel size and blur."""
    detail_deg = max(MAX_PIXELS_PER_CELL * pixel_deg, BLUR_SIGMA_DEG_PER_MINUTE * lead_minutes)
    scale = min_scale
    while scale < MAX_SCALE and 2 * scale * UNIT_DEG <= detail_deg:
        scale *= 2
    return scale


def _draw_codes(codes: Array, rows: Array, columns: Array) -> bytes:
    if codes.max() == 0:
        return _get_dry_tile()
    is_uncovered = codes == NO_COVERAGE_CODE
    if is_uncovered.all():
        return get_uncovered_tile()
    codes[is_uncovered] = 0
    levels = codes & (SNOW_BIT - 1)
    indexes: Array = _sample_pixels(levels, rows, columns).clip(*LEVEL_RANGE) & EVEN_LEVEL_MASK
    if (is_snow := codes >= SNOW_BIT).any():
        snow_levels = _sample_pixels(levels * is_snow, rows, columns)
        indexes += (snow_levels > indexes // 2) * np.uint8(SNOW_BIT)
    if is_uncovered.any():
        is_hatched = _sample_pixels(is_uncovered * np.uint8(255), rows, columns) >= 128
        np.copyto(indexes, HATCH_INDEXES, where=is_hatched)
    return encode_palette_png(indexes, RGBA_PALETTE)


def _sample_pixels(values: Array, rows: Array, columns: Array) -> Array:
    """Resize to the pixel density, then select the Mercator rows, which is faster than `remap`."""
    x_factor, y_factor = 1 / (columns[1] - columns[0]), 1 / np.diff(rows).min()
    cubic_factor = ceil(x_factor / MAX_LINEAR_FACTOR)
    smoothed = cv2.resize(values, None, None, cubic_factor, cubic_factor, cv2.INTER_CUBIC)
    resized = cv2.resize(smoothed, None, None, x_factor / cubic_factor, y_factor / cubic_factor)
    left = int(columns[0] * x_factor)
    return np.asarray(resized[(rows * y_factor).astype(int), left : left + IMAGE_SIZE])
