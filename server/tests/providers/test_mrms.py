import gzip
from datetime import UTC, datetime, timedelta

import numpy as np
import pytest

from dev.fake_providers.mrms.grib_writer import SampleGrid, encode_grib
from echotop.geo.bbox import Bbox
from echotop.providers.mrms.client import MAX_FILE_BYTES, PRECIP_FLAG, PRECIP_RATE
from echotop.providers.mrms.grib import InvalidFileError, decode_grid

TIME = datetime(2027, 5, 14, 0, 2, tzinfo=UTC)
GRID = SampleGrid(Bbox(-96, 38, -94, 39), 0.04)
RATES = np.tile([-3, 0, 0.1, 12.7, 150], (25, 10))
MESSAGE = encode_grib(PRECIP_RATE, TIME, GRID, RATES)

INVALID_BODIES = {
    "empty": b"",
    "HTML": b"<html></html>",
    "truncated message": MESSAGE[:-40],
    "truncated gzip stream": gzip.compress(MESSAGE)[:-40],
    "corrupt PNG": MESSAGE[:-60] + bytes(40) + MESSAGE[-20:],
    "other product": encode_grib(PRECIP_FLAG, TIME, GRID, np.zeros((25, 50))),
    "unsupported step": encode_grib(PRECIP_RATE, TIME, GRID._replace(step_deg=1), np.zeros((1, 2))),
    "oversized": gzip.compress(MESSAGE + bytes(MAX_FILE_BYTES), compresslevel=1),
}


@pytest.mark.parametrize("body", [MESSAGE, gzip.compress(MESSAGE)], ids=["plain", "gzip"])
def test_decode_grid_returns_values(body):
    assert decode_grid(body, PRECIP_RATE).values == pytest.approx(RATES)


def test_decode_grid_returns_time_and_outer_edges():
    grid = decode_grid(MESSAGE, PRECIP_RATE)

    assert (grid.time, grid.north, grid.west, grid.step_deg) == (TIME, 39, -96, 0.04)


@pytest.mark.parametrize("name", INVALID_BODIES)
def test_decode_grid_rejects_invalid_body(name):
    with pytest.raises(InvalidFileError):
        decode_grid(INVALID_BODIES[name], PRECIP_RATE)


async def test_listing_continues_across_midnight(services, clock):
    clock.now = TIME + timedelta(minutes=2)

    after = TIME - timedelta(minutes=6)
    times = await services.providers.mrms.list_times("conus", PRECIP_RATE, after)

    assert [f"{time:%H:%M}" for time in times] == ["23:58", "00:00", "00:02"]
