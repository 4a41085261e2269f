"""The PNG palette of the precipitation layer. A pixel's index is a field code."""

import numpy as np
from PIL import ImageColor

from echotop.imagery.legends import PRECIPITATION
from echotop.imagery.schemas import LegendStop
from echotop.imagery.tile_images import HATCH_BACKGROUND, HATCH_LINE
from echotop.nowcast.field import MAX_LEVEL, NO_COVERAGE_CODE, SNOW_BIT, Array, convert_to_levels

HATCH_LINE_INDEX = MAX_LEVEL + 1
HATCH_BACKGROUND_INDEX = NO_COVERAGE_CODE
# The lightest rates fade in, which smooths the edge of an echo.
ALPHAS_BY_RATE = {0.05: 0, 0.1: 150, 0.5: 255}


def _interpolate_colors(stops: list[LegendStop]) -> Array:
    levels = np.arange(SNOW_BIT)
    stop_levels = convert_to_levels(np.array([stop.value for stop in stops]))
    stop_colors = np.array([ImageColor.getrgb(stop.color) for stop in stops])
    channels = [np.interp(levels, stop_levels, channel) for channel in stop_colors.T]
    alpha_levels = convert_to_levels(np.array(list(ALPHAS_BY_RATE)))
    alphas = np.interp(levels, alpha_levels, list(ALPHAS_BY_RATE.values()))
    return np.column_stack([*channels, alphas]).round().astype(np.uint8)


def _build_palette() -> Array:
    colors = np.vstack(
        [_interpolate_colors(PRECIPITATION.stops), _interpolate_colors(PRECIPITATION.snow_stops)]
    )
    colors[HATCH_LINE_INDEX] = HATCH_LINE
    colors[HATCH_BACKGROUND_INDEX] = HATCH_BACKGROUND
    return colors


RGBA_PALETTE = _build_palette()
