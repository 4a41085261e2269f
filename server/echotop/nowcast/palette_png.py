"""Encodes a smooth palette image.

`Image.save` takes 2.5 times as long. It applies no row filter, so its file is a quarter larger.
"""

from io import BytesIO
from struct import pack

import numpy as np
from isal import isal_zlib
from numpy.typing import NDArray
from PIL.PngImagePlugin import putchunk

# The constants are those of https://www.w3.org/TR/png/.
SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH = 8
INDEXED_COLOR_TYPE = 3
UP_FILTER_TYPE = 2


def encode_palette_png(indexes: NDArray[np.uint8], colors: NDArray[np.uint8]) -> bytes:
    """`colors` has one RGBA row for each value in `indexes`."""
    height, width = indexes.shape
    # A scanline is its filter type, then each pixel's difference from the one above it.
    scanlines = np.full((height, 1 + width), UP_FILTER_TYPE, np.uint8)
    scanlines[:, 1:] = indexes
    scanlines[1:, 1:] -= indexes[:-1]

    output = BytesIO()
    output.write(SIGNATURE)
    putchunk(output, b"IHDR", pack(">2I5B", width, height, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0))
    putchunk(output, b"PLTE", colors[:, :3].tobytes())
    putchunk(output, b"tRNS", colors[:, 3].tobytes())
    putchunk(output, b"IDAT", isal_zlib.compress(scanlines))
    putchunk(output, b"IEND")
    return output.getvalue()
