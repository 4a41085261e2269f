"""Converts MRMS files to a mosaic. Only the worker imports this module."""

from datetime import datetime

import numpy as np

from echotop.nowcast.field import Array, Field
from echotop.nowcast.mosaic import Mosaic, build_mosaic
from echotop.providers.mrms.client import PRECIP_FLAG, PRECIP_RATE, SNOW_FLAG
from echotop.providers.mrms.grib import InvalidFileError, MrmsGrid, decode_grid


def decode_snow_mask(flag_file: bytes) -> Array:
    return np.asarray(decode_grid(flag_file, PRECIP_FLAG).values == SNOW_FLAG)


def decode_mosaic(rate_file: bytes, expected_time: datetime, is_snow: Array | None) -> Mosaic:
    grid = decode_grid(rate_file, PRECIP_RATE)
    if grid.time != expected_time:
        raise InvalidFileError(f"The file's time must be {expected_time}, got {grid.time}")
    if is_snow is not None and is_snow.shape != grid.values.shape:
        raise InvalidFileError(f"The shape must be {is_snow.shape}, got {grid.values.shape}")
    return convert_to_mosaic(grid, is_snow)


def convert_to_mosaic(grid: MrmsGrid, is_snow: Array | None = None) -> Mosaic:
    """Overwrites the negative `grid.values`, because a copy would take 100 MB."""
    is_covered = grid.values >= 0
    rate = np.maximum(grid.values, 0, out=grid.values)
    field = Field(rate, np.zeros(rate.shape, bool) if is_snow is None else is_snow, is_covered)
    return build_mosaic(field, grid.north, grid.west, grid.step_deg)
