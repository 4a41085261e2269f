"""Writes a GRIB2 message as MRMS does: a latitude-longitude grid with PNG packing."""

import struct
from datetime import datetime
from io import BytesIO
from typing import NamedTuple

import numpy as np
from PIL import Image

from echotop.geo.bbox import Bbox
from echotop.nowcast.field import Array
from echotop.providers.mrms.client import PRECIP_RATE, MrmsProduct

NO_COVERAGE = -3
NOAA_RESEARCH_CENTER_ID = 161
MICRODEGREES_PER_DEGREE = 1_000_000


class SampleGrid(NamedTuple):
    bounds: Bbox
    step_deg: float

    def list_lons(self) -> Array:
        return np.arange(self.bounds.west + self.step_deg / 2, self.bounds.east, self.step_deg)

    def list_lats(self) -> Array:
        return np.arange(self.bounds.north - self.step_deg / 2, self.bounds.south, -self.step_deg)


def encode_grib(product: MrmsProduct, time: datetime, grid: SampleGrid, values: Array) -> bytes:
    discipline, category, number = product.parameter
    decimal_count, bit_count = (1, 16) if product == PRECIP_RATE else (0, 8)
    factor = 10**decimal_count
    pixels = np.rint((values - NO_COVERAGE) * factor).astype(f"uint{bit_count}")
    png = BytesIO()
    Image.fromarray(pixels).save(png, "PNG", compress_level=1)
    time_fields = time.timetuple()[:6]
    sections = {
        1: struct.pack(">HHBBBH5BBB", NOAA_RESEARCH_CENTER_ID, 0, 255, 1, 3, *time_fields, 2, 7),
        3: _pack_grid_definition(grid),
        # Template 4.0, for a surface at 0 m above sea level.
        4: struct.pack(
            ">HH5BHBBIBBIBBI", 0, 0, category, number, 8, *[0] * 6, 102, 0, 0, 255, 0, 0
        ),
        # Template 5.41.
        5: struct.pack(
            ">IHfHHBB", values.size, 41, NO_COVERAGE * factor, 0, decimal_count, bit_count, 0
        ),
        # No bitmap.
        6: b"\xff",
        7: png.getvalue(),
    }
    body = b"".join(
        struct.pack(">IB", len(content) + 5, section_number) + content
        for section_number, content in sections.items()
    )
    return struct.pack(">4sHBBQ", b"GRIB", 0, discipline, 2, len(body) + 20) + body + b"7777"


def _pack_grid_definition(grid: SampleGrid) -> bytes:
    """Return template 3.0. Its coordinates are cell centers, with longitudes from 0° to 360°."""
    lats, lons = grid.list_lats(), grid.list_lons() % 360
    north, west, south, east, step = (
        round(degrees * MICRODEGREES_PER_DEGREE)
        for degrees in (lats[0], lons[0], lats[-1], lons[-1], grid.step_deg)
    )
    header = struct.pack(">BIBBHB15x", 0, len(lats) * len(lons), 0, 0, 0, 2)
    dimensions = struct.pack(">4I", len(lons), len(lats), 1, MICRODEGREES_PER_DEGREE)
    return header + dimensions + struct.pack(">IIB4IB", north, west, 48, south, east, step, step, 0)
