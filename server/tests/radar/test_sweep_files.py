import zlib

import numpy as np
import pytest

from echotop.providers.nexrad.sweep import NO_RADIAL, build_radial_indexes, read_sweep
from tests.support.nexrad import build_velocity_file

FEED_HEADER = b"\x01\r\r\n055 \r\r\n"
TEXT_HEADER_LENGTH = 30


def read_velocity(data):
    return read_sweep(data, [154])


def compress_for_feed(data):
    chunks = [data[start : start + 4000] for start in range(0, len(data), 4000)]
    streams = b"".join(map(zlib.compress, chunks))
    return FEED_HEADER + data[:TEXT_HEADER_LENGTH] + streams + b"\r\r\n\x03"


@pytest.mark.parametrize(("step_mps", "expected_mps"), [(0.5, 5), (1, 10)])
def test_scale_comes_from_file(step_mps, expected_mps):
    assert read_velocity(build_velocity_file(step_mps=step_mps)).values[139] == expected_mps


def test_satellite_feed_file_has_same_levels():
    levels = np.random.default_rng(1).integers(0, 256, (720, 20), np.uint8)

    sweep = read_velocity(compress_for_feed(build_velocity_file(levels)))

    assert np.array_equal(sweep.decompress_levels(), levels)


def test_last_gates_that_resemble_trailer_are_kept():
    levels = np.tile(np.array([13, 13, 10, 3], np.uint8), (720, 1))

    assert np.array_equal(read_velocity(build_velocity_file(levels)).decompress_levels(), levels)


def test_bzip2_output_is_bounded():
    with pytest.raises(ValueError, match="exceeds"):
        read_velocity(build_velocity_file(np.zeros((720, 6000), np.uint8)))


def test_zlib_output_is_bounded():
    with pytest.raises(ValueError, match="exceeds"):
        read_velocity(compress_for_feed(build_velocity_file() + bytes(5_000_000)))


def test_radial_spans_north():
    indexes = build_radial_indexes([359.8, 0.3], [360.3, 0.8])

    assert indexes[[3598, 0, 2, 3]].tolist() == [0, 0, 0, 1]


def test_rounding_gap_gets_preceding_radial():
    assert build_radial_indexes([10, 10.6], [10.5, 11.1])[105] == 0


def test_missing_sector_has_no_radial():
    assert build_radial_indexes([10, 20], [10.5, 20.5])[150] == NO_RADIAL
