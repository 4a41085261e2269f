"""A domain's field at several resolutions, as a ZIP archive of square blocks.

A reader decompresses only the blocks of its window, so an API process never holds a whole field.
"""

import json
from io import BytesIO
from itertools import product
from math import ceil
from threading import Lock
from typing import NamedTuple
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import numpy as np
from cachetools import LRUCache, cached

from echotop.nowcast.field import (
    NO_COVERAGE_CODE,
    Array,
    Field,
    encode_field,
    halve_field,
    pad_array,
)

# A scale is a cell size, in multiples of UNIT_DEG. Each one is twice the previous one.
UNIT_DEG = 0.01
MAX_SCALE = 16
BLOCK_SIZE = 256
GRID_ENTRY_NAME = "grid.json"


class Window(NamedTuple):
    """A rectangle of cells at one scale. It can extend beyond the grid."""

    scale: int
    top: int
    left: int
    bottom: int
    right: int

    @classmethod
    def enclose_positions(cls, scale: int, rows: Array, columns: Array, margin: int) -> "Window":
        top, bottom = int(np.floor(rows.min())), int(np.floor(rows.max())) + 1
        left, right = int(np.floor(columns.min())), int(np.floor(columns.max())) + 1
        return cls(scale, top - margin, left - margin, bottom + margin, right + margin)


class MosaicGrid(NamedTuple):
    north: float
    west: float
    min_scale: int
    # At scale 1. Both are multiples of MAX_SCALE.
    row_count: int
    column_count: int

    def get_full_window(self, scale: int) -> Window:
        return Window(scale, 0, 0, self.row_count // scale, self.column_count // scale)

    def convert_to_positions(self, scale: int, lats: Array, lons: Array) -> tuple[Array, Array]:
        """Return fractional rows and columns. Cell `n` extends from `n` to `n + 1`."""
        step_deg = scale * UNIT_DEG
        return (self.north - lats) / step_deg, (lons - self.west) / step_deg


class Mosaic:
    def __init__(self, archive: bytes) -> None:
        self.archive = archive
        # As a cache key, `self` would keep every old archive in memory.
        self._cache_key = uuid4().int
        self._zip_file = ZipFile(BytesIO(archive))
        self.grid = MosaicGrid(**json.loads(self._zip_file.read(GRID_ENTRY_NAME)))

    def read_codes(self, window: Window) -> Array:
        scale, top, left, bottom, right = window
        codes = np.full((bottom - top, right - left), NO_COVERAGE_CODE, np.uint8)
        for rows, columns in product(_split_range(top, bottom), _split_range(left, right)):
            block = self._read_block(f"{scale}/{rows.block_index}/{columns.block_index}")
            if block is not None:
                codes[rows.in_window, columns.in_window] = block[rows.in_block, columns.in_block]
        return codes

    # Adjacent tiles and the frames of a forecast read the same blocks. All mosaics share 16 MiB.
    @cached(LRUCache(256), key=lambda self, name: (self._cache_key, name), lock=Lock())
    def _read_block(self, name: str) -> Array | None:
        try:
            return np.frombuffer(self._zip_file.read(name), np.uint8).reshape(-1, BLOCK_SIZE)
        except KeyError:
            return None


def build_mosaic(field: Field, north: float, west: float, step_deg: float) -> Mosaic:
    if step_deg < UNIT_DEG:
        field = halve_field(field)
    scale = max(1, round(step_deg / UNIT_DEG))
    counts = (ceil(size * scale / MAX_SCALE) * MAX_SCALE for size in field.rate.shape)
    grid = MosaicGrid(north, west, scale, *counts)
    archive = BytesIO()
    with ZipFile(archive, "w", ZIP_DEFLATED, compresslevel=3) as zip_file:
        zip_file.writestr(GRID_ENTRY_NAME, json.dumps(grid._asdict()))
        _write_blocks(zip_file, scale, encode_field(field))
        while scale < MAX_SCALE:
            field, scale = halve_field(field), 2 * scale
            _write_blocks(zip_file, scale, encode_field(field))
    return Mosaic(archive.getvalue())


class _BlockRange(NamedTuple):
    block_index: int
    in_block: slice
    in_window: slice


def _split_range(start: int, stop: int) -> list[_BlockRange]:
    ranges = []
    for offset in range(start - start % BLOCK_SIZE, stop, BLOCK_SIZE):
        first, last = max(start, offset), min(stop, offset + BLOCK_SIZE)
        in_block = slice(first - offset, last - offset)
        in_window = slice(first - start, last - start)
        ranges.append(_BlockRange(offset // BLOCK_SIZE, in_block, in_window))
    return ranges


def _write_blocks(zip_file: ZipFile, scale: int, codes: Array) -> None:
    """Omit the blocks that have no coverage."""
    codes = pad_array(codes, BLOCK_SIZE, NO_COVERAGE_CODE)
    for top, left in product(*(range(0, size, BLOCK_SIZE) for size in codes.shape)):
        block = codes[top : top + BLOCK_SIZE, left : left + BLOCK_SIZE]
        if block.min() != NO_COVERAGE_CODE:
            zip_file.writestr(f"{scale}/{top // BLOCK_SIZE}/{left // BLOCK_SIZE}", block.tobytes())
