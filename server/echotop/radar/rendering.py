from base64 import b64encode
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

from echotop.geo.tiles import TILE_SIZE, TileIndex
from echotop.imagery.tile_images import HATCH_BACKGROUND, HATCH_LINE, encode_png, get_hatch_mask
from echotop.providers.nexrad.sweep import LEVEL_COUNT, NO_RADIAL, Sweep
from echotop.radar.geometry import locate_gates
from echotop.radar.palettes import RANGE_FOLDED_COLOR, Palette
from echotop.radar.schemas import RadarPosition, ValueTile

OUTSIDE_LEVEL = LEVEL_COUNT
HATCH_LINE_LEVEL = LEVEL_COUNT + 1

# Two loops of 12 frames, at 1.3 MB each.
_get_levels = lru_cache(maxsize=24)(Sweep.decompress_levels)


def sample_levels(sweep: Sweep, tile: TileIndex, size: int) -> NDArray[np.uint16]:
    """Return the level of the gate under each pixel, or OUTSIDE_LEVEL."""
    radials, gates = locate_gates(sweep, tile, size)
    flat_indexes = radials.astype(np.int32) * sweep.gate_count + gates
    levels = _get_levels(sweep).take(flat_indexes, mode="clip").astype(np.uint16)
    levels[(gates >= sweep.gate_count) | (radials == NO_RADIAL)] = OUTSIDE_LEVEL
    return levels


def render_tile(sweep: Sweep, palette: Palette, tile: TileIndex, size: int) -> bytes:
    """Return a palette PNG that is hatched outside the sweep."""
    levels = sample_levels(sweep, tile, size)
    levels[(levels == OUTSIDE_LEVEL) & get_hatch_mask(size)] = HATCH_LINE_LEVEL
    colors, color_indexes = _get_color_table(sweep, palette)
    image = Image.fromarray(color_indexes.take(levels))
    image.putpalette(colors.tobytes(), "RGBA")
    return encode_png(image)


def build_value_tile(sweep: Sweep, tile: TileIndex) -> ValueTile:
    levels = sample_levels(sweep, tile, TILE_SIZE)
    return ValueTile(
        size=TILE_SIZE,
        levels=b64encode(levels.astype("<u2").tobytes()).decode(),
        values=[None if np.isnan(value) else round(value, 3) for value in sweep.values.tolist()],
        range_folded_level=sweep.format.range_folded_level,
        first_lower_bound_level=sweep.format.first_lower_bound_level,
        antenna=RadarPosition(lat=sweep.lat, lon=sweep.lon),
        elevation_deg=sweep.elevation_deg,
    )


@lru_cache(maxsize=24)
def _get_color_table(sweep: Sweep, palette: Palette) -> tuple[NDArray[np.uint8], NDArray[np.uint8]]:
    """Return the distinct RGBA colors, and the index of each level's color."""
    level_colors = np.vstack([palette.compute_colors(sweep.values), HATCH_BACKGROUND, HATCH_LINE])
    if (folded_level := sweep.format.range_folded_level) is not None:
        level_colors[folded_level] = ImageColor.getcolor(RANGE_FOLDED_COLOR, "RGBA")
    colors, color_indexes = np.unique(level_colors, axis=0, return_inverse=True)
    return colors.astype(np.uint8), color_indexes.astype(np.uint8)
