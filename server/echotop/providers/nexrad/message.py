"""Opens a Level III file. MetPy only logs a truncation, and decompresses without a limit."""

import bz2
import re
import struct
import zlib
from collections.abc import Collection
from io import BytesIO
from typing import Any

MAX_DECOMPRESSED_BYTES = 4 * 1024 * 1024
# The AWIPS ID, which is the last line of the text header.
TEXT_HEADER_END = re.compile(rb"\r\r\n[A-Z0-9]{6} *\r\r\n")
MAX_TEXT_HEADER_BYTES = 100
TRAILER = b"\r\r\n\x03"
ZLIB_MAGIC = b"\x78"
BZIP2_MAGIC = b"BZh"
# Byte offsets from NOAA's interface control document 2620001.
LENGTH_OFFSET = 8
COMPRESSION_OFFSET = 100
BLOCKS_OFFSET = 120

# `metpy.io.Level3File`, which has no type annotations.
Level3File = Any


def open_level3_file(data: bytes, product_codes: Collection[int]) -> Level3File:
    # The import takes seconds and 140 MB, so only the decoder process runs it.
    import metpy.io

    # Without a trailer, MetPy removes the last gates if their levels resemble one.
    return metpy.io.Level3File(BytesIO(extract_message(data, product_codes) + TRAILER))


def extract_message(data: bytes, product_codes: Collection[int]) -> bytes:
    """Return the complete, uncompressed message of a file."""
    message = _remove_text_header(data)
    if message.startswith(ZLIB_MAGIC):
        message = _remove_text_header(_decompress_zlib_streams(message))
    code, _, _, length = struct.unpack_from(">HHII", message)
    if code not in product_codes:
        raise ValueError(f"The product code must be in {sorted(product_codes)}, got {code}")
    if not BLOCKS_OFFSET <= length <= len(message):
        raise ValueError(f"The message declares {length} bytes and has {len(message)}")
    header, blocks = bytearray(message[:BLOCKS_OFFSET]), message[BLOCKS_OFFSET:length]
    if blocks.startswith(BZIP2_MAGIC):
        blocks = _decompress_bzip2(blocks)
        struct.pack_into(">I", header, LENGTH_OFFSET, len(header) + len(blocks))
        struct.pack_into(">H", header, COMPRESSION_OFFSET, 0)
    return bytes(header) + blocks


def _remove_text_header(data: bytes) -> bytes:
    match = TEXT_HEADER_END.search(data, endpos=MAX_TEXT_HEADER_BYTES)
    return data[match.end() :] if match else data


def _decompress_zlib_streams(data: bytes) -> bytes:
    """A file from the satellite feed consists of concatenated streams."""
    output = bytearray()
    while data.startswith(ZLIB_MAGIC):
        decompressor = zlib.decompressobj()
        output += decompressor.decompress(data, MAX_DECOMPRESSED_BYTES)
        _require_stream_end(decompressor.eof and len(output) <= MAX_DECOMPRESSED_BYTES)
        data = decompressor.unused_data
    return bytes(output)


def _decompress_bzip2(data: bytes) -> bytes:
    decompressor = bz2.BZ2Decompressor()
    output = decompressor.decompress(data, MAX_DECOMPRESSED_BYTES)
    _require_stream_end(decompressor.eof)
    return output


def _require_stream_end(has_ended: bool) -> None:
    if not has_ended:
        raise ValueError(f"The stream is truncated or exceeds {MAX_DECOMPRESSED_BYTES} bytes")
