import zlib
from collections.abc import AsyncIterable, AsyncIterator
from typing import cast

import httpx

from echotop.core.errors import ProviderError

GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16


async def read_body(response: httpx.Response, provider_name: str, max_bytes: int) -> bytes:
    """Return the decoded body. httpx's decoder has no size limit and accepts truncated gzip."""
    chunks = cast(AsyncIterable[bytes], response.stream)
    if response.headers.get("Content-Encoding", "").lower() == "gzip":
        chunks = _decompress_chunks(chunks, max_chunk_bytes=max_bytes + 1)
    body = bytearray()
    try:
        async for chunk in chunks:
            body += chunk
            if len(body) > max_bytes:
                raise ProviderError(f"{provider_name} sent more than {max_bytes} bytes")
    except zlib.error as error:
        raise ProviderError(f"{provider_name} sent invalid gzip data: {error}") from error
    return bytes(body)


async def _decompress_chunks(
    chunks: AsyncIterable[bytes], max_chunk_bytes: int
) -> AsyncIterator[bytes]:
    decompressor, is_empty = zlib.decompressobj(GZIP_WINDOW_BITS), True
    async for chunk in chunks:
        is_empty = is_empty and not chunk
        yield decompressor.decompress(chunk, max_chunk_bytes)
    if not (is_empty or decompressor.eof):
        raise zlib.error("The stream is truncated")
