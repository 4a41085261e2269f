import asyncio
import gzip

import pytest

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import Provider, ProviderHttpClient, create_connection_pool


@pytest.fixture
def fetch_from_socket(default_settings, clock):
    """Return a function that fetches from a loopback server that sends `raw_response`."""

    async def fetch_response(raw_response):
        async def handle_connection(reader, writer):
            await reader.readuntil(b"\r\n\r\n")
            writer.write(raw_response)
            writer.close()

        async with (
            await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server,
            create_connection_pool(default_settings, transport=None) as pool,
        ):
            http = ProviderHttpClient(Provider("Example"), pool, clock, timeout_seconds=60)
            port = server.sockets[0].getsockname()[1]
            return await http.fetch_response(f"http://127.0.0.1:{port}", "/")

    return fetch_response


async def test_compressed_body_is_decoded(fetch_from_socket):
    raw_response = b"HTTP/1.1 200 OK\r\nContent-Encoding: gzip\r\n\r\n" + gzip.compress(b"ok")

    assert (await fetch_from_socket(raw_response)).body == b"ok"


@pytest.mark.parametrize(
    "raw_response",
    [
        b"",
        b"not HTTP\r\n\r\n",
        b"HTTP/1.1 200 OK\r\nContent-Length: 10\r\n\r\nshort",
        b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nnot a chunk\r\n",
        b"HTTP/1.1 200 OK\r\nContent-Encoding: gzip\r\n\r\nnot gzip",
    ],
)
async def test_protocol_error_is_provider_error(fetch_from_socket, raw_response):
    with pytest.raises(ProviderError):
        await fetch_from_socket(raw_response)
