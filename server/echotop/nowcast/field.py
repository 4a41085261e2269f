"""Precipitation on a grid, and its encoding as one byte per cell."""

from typing import Any, NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's type stubs do not preserve an array's dtype.
Array = NDArray[Any]

# Bits 0 to 6 of a code are a logarithmic level of the rate, in which 0 is dry.
MIN_RATE_MM_PER_HOUR = 0.05
LEVELS_PER_DECADE = 35
MAX_LEVEL = 126
SNOW_BIT = 128
NO_COVERAGE_CODE = 255

RATES_BY_LEVEL = np.zeros(SNOW_BIT, np.float32)
RATES_BY_LEVEL[1 : MAX_LEVEL + 1] = MIN_RATE_MM_PER_HOUR * 10 ** (
    np.arange(MAX_LEVEL) / LEVELS_PER_DECADE
)
RATES_BY_CODE = np.tile(RATES_BY_LEVEL, 2)

# A deployment runs one process per core, where OpenCV's thread pool only adds CPU time.
cv2.setNumThreads(1)


class Field(NamedTuple):
    # Liquid equivalent in mm/h, as float32. It is 0 where `is_covered` is false.
    rate: Array
    is_snow: Array
    is_covered: Array


def convert_to_levels(rate: Array) -> Array:
    levels = np.zeros(rate.shape, np.uint8)
    is_wet = rate >= MIN_RATE_MM_PER_HOUR
    decades = np.log10(rate[is_wet] / MIN_RATE_MM_PER_HOUR)
    levels[is_wet] = np.minimum(np.rint(decades * LEVELS_PER_DECADE) + 1, MAX_LEVEL)
    return levels


def encode_field(field: Field) -> Array:
    codes = convert_to_levels(field.rate)
    codes[field.is_snow] |= SNOW_BIT
    codes[~field.is_covered] = NO_COVERAGE_CODE
    return codes


def decode_field(codes: Array) -> Field:
    is_covered = codes != NO_COVERAGE_CODE
    return Field(cv2.LUT(codes, RATES_BY_CODE), (codes >= SNOW_BIT) & is_covered, is_covered)


def halve_field(field: Field) -> Field:
    """Return the mean of the covered cells of each 2 × 2 group."""
    if any(size % 2 for size in field.rate.shape):
        field = Field(*(pad_array(values, multiple=2, fill_value=0) for values in field))
    covered_counts = _sum_groups(field.is_covered.view(np.uint8))
    rate = _sum_groups(field.rate) / np.maximum(covered_counts, 1)
    snow_counts = _sum_groups(field.is_snow.view(np.uint8))
    wet_counts = _sum_groups((field.rate > 0).view(np.uint8))
    return Field(rate, 2 * snow_counts >= np.maximum(wet_counts, 1), covered_counts >= 2)


def blur_field(field: Field, sigma_cells: float) -> Field:
    """A blurred cell is snow if most of its rate comes from snow."""
    rate = cv2.GaussianBlur(field.rate, (0, 0), sigma_cells)
    if not field.is_snow.any():
        return field._replace(rate=rate)
    snow_rate = cv2.GaussianBlur(field.rate * field.is_snow, (0, 0), sigma_cells)
    return Field(rate, 2 * snow_rate > rate, field.is_covered)


def pad_array(values: Array, multiple: int, fill_value: int) -> Array:
    widths = [(0, -size % multiple) for size in values.shape]
    return np.pad(values, widths, constant_values=fill_value)


def _sum_groups(values: Array) -> Array:
    row_sums = values[::2] + values[1::2]
    return np.asarray(row_sums[:, ::2] + row_sums[:, 1::2])
