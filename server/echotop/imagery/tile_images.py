from functools import cache, lru_cache
from io import BytesIO

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from echotop.geo.tiles import TILE_SIZE, TileIndex
from echotop.imagery.areas import Area

TILE_DIMENSIONS = (TILE_SIZE, TILE_SIZE)
# A divisor of TILE_SIZE, so that the lines continue across tiles.
HATCH_SPACING = 16
# Medium gray is visible on both the dark and the light base map.
HATCH_BACKGROUND = (128, 132, 136, 40)
HATCH_LINE = (128, 132, 136, 170)
TRANSPARENT = (0, 0, 0, 0)
PLACEHOLDER_LABEL = "No image"
PLACEHOLDER_FONT_SIZE = 18


def enlarge_ancestor(ancestor_png: bytes, ancestor_zoom: int, tile: TileIndex) -> bytes:
    """Return the part of an ancestor tile that `tile` covers. A transparent one is reused."""
    ancestor = _decode_png(ancestor_png)
    if ancestor.getbbox() is None:
        return ancestor_png
    tiles_per_side = 1 << (tile.z - ancestor_zoom)
    size = ancestor.width / tiles_per_side
    left, top = tile.x % tiles_per_side * size, tile.y % tiles_per_side * size
    crop_box = (left, top, left + size, top + size)
    return encode_png(ancestor.resize(ancestor.size, Image.Resampling.BILINEAR, crop_box))


# In dry weather, every frame of a tile has the same bytes.
@lru_cache(maxsize=32)
def hatch_outside_coverage(png: bytes, area: Area, tile: TileIndex) -> bytes:
    """Draw the hatch beneath the image, so that distant echoes stay visible."""
    coverage_mask = Image.new("1", TILE_DIMENSIONS)
    draw = ImageDraw.Draw(coverage_mask)
    for polygon in shapely.get_parts(area.coverage):
        for ring_index, ring in enumerate(shapely.get_rings(polygon)):
            outline = [tile.convert_to_pixel(lon, lat) for lon, lat in ring.coords]
            # Every ring after the first is a gap between radars.
            draw.polygon(outline, fill=1 if ring_index == 0 else 0)
    image = _draw_hatch()
    image.paste(TRANSPARENT, mask=coverage_mask)
    image.alpha_composite(_decode_png(png).resize(TILE_DIMENSIONS))
    return encode_png(image)


@cache
def get_hatched_tile() -> bytes:
    return encode_png(_draw_hatch())


@cache
def get_placeholder_tile() -> bytes:
    image = _draw_hatch()
    ImageDraw.Draw(image).text(
        (TILE_SIZE / 2, TILE_SIZE / 2),
        PLACEHOLDER_LABEL,
        anchor="mm",
        font_size=PLACEHOLDER_FONT_SIZE,
        fill="white",
        stroke_width=2,
        stroke_fill="dimgray",
    )
    return encode_png(image)


def _draw_hatch() -> Image.Image:
    image = Image.new("RGBA", TILE_DIMENSIONS, HATCH_BACKGROUND)
    draw = ImageDraw.Draw(image)
    for offset in range(0, 2 * TILE_SIZE, HATCH_SPACING):
        draw.line([(offset, 0), (0, offset)], fill=HATCH_LINE)
    return image


def _decode_png(png: bytes) -> Image.Image:
    return Image.open(BytesIO(png)).convert("RGBA")


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=3)
    return output.getvalue()


@cache
def get_hatch_mask(size: int) -> NDArray[np.bool_]:
    """Return True for each pixel on a hatch line, in a tile of `size` pixels per side."""
    scale = size // TILE_SIZE
    diagonals = np.add.outer(np.arange(size), np.arange(size))
    return np.asarray(diagonals % (HATCH_SPACING * scale) < scale)
