"""Decodes an MRMS file. API processes do not import this module, which loads ecCodes."""

import gzip
import zlib
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from io import BytesIO

import eccodes
import numpy as np
from numpy.typing import NDArray

from echotop.core.errors import ProviderError
from echotop.providers.mrms.client import MAX_FILE_BYTES, SOURCE_NAME, MrmsProduct

GZIP_SIGNATURE = b"\x1f\x8b"
# The largest domain has 24.5 million cells.
MAX_CELL_COUNT = 30_000_000
STEPS_DEG = (0.005, 0.01, 0.02, 0.04)
PARAMETER_KEYS = ("discipline", "parameterCategory", "parameterNumber")
# Rows run from north to south, and columns from west to east.
SCANNING_MODE = 0


class InvalidFileError(ProviderError):
    pass


@dataclass(frozen=True)
class MrmsGrid:
    time: datetime
    # The outer edges of the first cell.
    north: float
    west: float
    step_deg: float
    # Negative where there is no coverage or the value is missing.
    values: NDArray[np.float32]


def decode_grid(body: bytes, product: MrmsProduct) -> MrmsGrid:
    """`body` is one GRIB2 message, gzipped or not."""
    try:
        handle = eccodes.codes_new_from_message(_extract_message(body))
        try:
            return _read_grid(handle, product)
        finally:
            eccodes.codes_release(handle)
    except (eccodes.CodesInternalError, EOFError, OSError, ValueError, zlib.error) as error:
        raise InvalidFileError(f"{SOURCE_NAME} sent an invalid {product.name}: {error}") from error


def _extract_message(body: bytes) -> bytes:
    if body.startswith(GZIP_SIGNATURE):
        body = gzip.GzipFile(fileobj=BytesIO(body)).read(MAX_FILE_BYTES)
    if not body.startswith(b"GRIB") or int.from_bytes(body[8:16]) != len(body):
        raise ValueError(f"expected one complete GRIB2 message of at most {MAX_FILE_BYTES} bytes")
    return body


def _read_grid(handle: int, product: MrmsProduct) -> MrmsGrid:
    get_key = partial(eccodes.codes_get, handle)
    parameter = tuple(get_key(key, int) for key in PARAMETER_KEYS)
    if parameter != product.parameter:
        raise ValueError(f"the parameter must be {product.parameter}, got {parameter}")
    step_deg = round(get_key("iDirectionIncrementInDegrees"), 4)
    if step_deg not in STEPS_DEG:
        raise ValueError(f"the step must be one of {STEPS_DEG}, got {step_deg}")
    if (scanning_mode := get_key("scanningMode")) != SCANNING_MODE:
        raise ValueError(f"scanningMode must be {SCANNING_MODE}, got {scanning_mode}")
    if (cell_count := eccodes.codes_get_size(handle, "values")) > MAX_CELL_COUNT:
        raise ValueError(f"the cell count must be at most {MAX_CELL_COUNT}, got {cell_count}")
    time_text = f"{get_key('dataDate')}{get_key('dataTime'):04}"
    first_lon = (get_key("longitudeOfFirstGridPointInDegrees") + 180) % 360 - 180
    return MrmsGrid(
        time=datetime.strptime(time_text, "%Y%m%d%H%M").replace(tzinfo=UTC),
        north=round(get_key("latitudeOfFirstGridPointInDegrees") + step_deg / 2, 3),
        west=round(first_lon - step_deg / 2, 3),
        step_deg=step_deg,
        values=_read_values(handle).reshape(-1, get_key("Ni")),
    )


def _read_values(handle: int) -> NDArray[np.float32]:
    """Convert through 16-bit tenths, the precision of MRMS, which lowers the peak by 50 MB."""
    values = eccodes.codes_get_values(handle)
    values *= 10
    values = np.rint(values, out=values).astype(np.int16)
    return np.asarray(values / np.float32(10))
