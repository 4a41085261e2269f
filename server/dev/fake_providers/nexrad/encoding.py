"""Writes Level III files as NOAA's interface control document 2620001 specifies them."""

import bz2
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from struct import pack

import numpy as np
from numpy.typing import NDArray

from echotop.providers.nexrad.message import BLOCKS_OFFSET
from echotop.radar.schemas import RadarSite

DIVIDER = -1
SECONDS_PER_DAY = 86_400
ANTENNA_HEIGHT_FT = 1092
PRECIPITATION_MODE = 2
COVERAGE_PATTERN = 212


@dataclass(frozen=True)
class FileHeader:
    site: RadarSite
    file_id: str
    product_code: int
    time: datetime
    elevation_deg: float = 0
    thresholds: bytes = b""


def encode_sweep(header: FileHeader, levels: NDArray[np.uint8], start_deg: float = 0) -> bytes:
    radial_count, gate_count = levels.shape
    width = 3600 // radial_count
    packet = pack(">7h", 16, 0, gate_count, 0, 0, 999, radial_count) + b"".join(
        pack(">3h", gate_count, (round(start_deg * 10) + index * width) % 3600, width) + bytes(row)
        for index, row in enumerate(levels)
    )
    block = _encode_symbology_block(packet)
    return _encode_file(header, bz2.compress(block, 1), (BLOCKS_OFFSET // 2, 0, 0), len(block))


def encode_features(
    header: FileHeader,
    symbols: bytes = b"",
    graphic_lines: Sequence[str] = (),
    table_lines: Sequence[str] = (),
) -> bytes:
    blocks = [
        _encode_symbology_block(symbols) if symbols else b"",
        _encode_graphic_block(graphic_lines) if graphic_lines else b"",
        _encode_tabular_block(table_lines) if table_lines else b"",
    ]
    offsets = [
        (BLOCKS_OFFSET + sum(map(len, blocks[:index]))) // 2 if block else 0
        for index, block in enumerate(blocks)
    ]
    return _encode_file(header, b"".join(blocks), offsets)


def encode_packet(code: int, body: bytes) -> bytes:
    return pack(">2H", code, len(body)) + body


def encode_offset(east_km: float, north_km: float) -> bytes:
    return pack(">2h", round(east_km * 4), round(north_km * 4))


def encode_text(text: str, offset: bytes = bytes(4)) -> bytes:
    return encode_packet(8, pack(">H", 1) + offset + text.encode())


def _encode_block(block_id: int, body: bytes) -> bytes:
    return pack(">hHI", DIVIDER, block_id, 8 + len(body)) + body


def _encode_symbology_block(packets: bytes) -> bytes:
    return _encode_block(1, pack(">HhI", 1, DIVIDER, len(packets)) + packets)


def _encode_graphic_block(lines: Sequence[str]) -> bytes:
    page = b"".join(encode_text(line.ljust(72)) for line in lines)
    return _encode_block(2, pack(">3H", 1, 1, len(page)) + page)


def _encode_tabular_block(lines: Sequence[str]) -> bytes:
    page = b"".join(pack(">h80s", 80, line.ljust(80).encode()) for line in lines)
    pages = pack(">hH", DIVIDER, 1) + page + pack(">h", DIVIDER)
    return _encode_block(3, bytes(BLOCKS_OFFSET) + pages)


def _encode_file(
    header: FileHeader, blocks: bytes, offsets: Sequence[int], decompressed_size: int = 0
) -> bytes:
    site, code = header.site, header.product_code
    day_index, seconds = divmod(int(header.time.timestamp()), SECONDS_PER_DAY)
    time = pack(">HI", day_index + 1, seconds)
    fields = [
        f"SDUS53 {site.id} {header.time:%d%H%M}\r\r\n{header.file_id}{site.id[1:]}\r\r\n".encode(),
        pack(">H6sI3h", code, time, BLOCKS_OFFSET + len(blocks), 1, 0, 3),
        pack(">h2ih", DIVIDER, round(site.lat * 1000), round(site.lon * 1000), ANTENNA_HEIGHT_FT),
        pack(">5h6s6s", code, PRECIPITATION_MODE, COVERAGE_PATTERN, 1, 1, time, time),
        pack(">4x2h32s8x", 1, round(header.elevation_deg * 10), header.thresholds),
        pack(">HI2x3I", decompressed_size > 0, decompressed_size, *offsets),
    ]
    return b"".join(fields) + blocks
