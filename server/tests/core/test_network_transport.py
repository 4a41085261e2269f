"""ProviderHttpClient with the production transport, against servers on loopback."""

import asyncio
import gzip
from contextlib import AsyncExitStack

import pytest

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import Provider, ProviderHttpClient, create_connection_pool

OK_RESPONSE = b"HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok"
GZIP_HEAD = b"HTTP/1.1 200 OK\r\nContent-Encoding: gzip\r\n\r\n"
INCOMPLETE_RESPONSE = b"HTTP/1.1 200 OK\r\nContent-Length: 10\r\n\r\nshort"


class RawServer:
    def __init__(self, raw_response, is_kept_open):
        self.url = None
        self.requests = asyncio.Queue()
        self.close_event = asyncio.Event()
        self._raw_response = raw_response
        self._is_kept_open = is_kept_open

    async def handle_connection(self, reader, writer):
        self.requests.put_nowait(await reader.readuntil(b"\r\n\r\n"))
        writer.write(self._raw_response)
        try:
            if self._is_kept_open:
                await reader.read()
        finally:
            writer.close()
            self.close_event.set()


@pytest.fixture
async def start_server():
    async def start_listener(raw_response, is_kept_open=False):
        server = RawServer(raw_response, is_kept_open)
        listener = await asyncio.start_server(server.handle_connection, "127.0.0.1", 0)
        await stack.enter_async_context(listener)
        server.url = f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}"
        return server

    async with AsyncExitStack() as stack:
        yield start_listener


@pytest.fixture
async def fetch_url(default_settings, clock):
    """The connection pool is created on each call, and stays open until the test ends."""

    async def fetch_response(url, **options):
        pool = await stack.enter_async_context(create_connection_pool(default_settings, None))
        http = ProviderHttpClient(Provider("Example"), pool, clock, timeout_seconds=60)
        return await http.fetch_response(url, "/", **options)

    async with AsyncExitStack() as stack:
        yield fetch_response


async def test_compressed_body_is_decoded(start_server, fetch_url):
    server = await start_server(GZIP_HEAD + gzip.compress(b"ok"))

    assert (await fetch_url(server.url)).body == b"ok"


async def test_empty_body_with_gzip_header_is_accepted(start_server, fetch_url):
    server = await start_server(b"HTTP/1.1 204 No Content\r\nContent-Encoding: gzip\r\n\r\n")

    assert (await fetch_url(server.url)).body == b""


async def test_max_bytes_applies_to_the_decoded_body(start_server, fetch_url):
    server = await start_server(GZIP_HEAD + gzip.compress(bytes(1001)))

    with pytest.raises(ProviderError, match="more than 1000 bytes"):
        await fetch_url(server.url, max_bytes=1000)


@pytest.mark.parametrize(
    "raw_response",
    [
        b"",
        b"not HTTP\r\n\r\n",
        INCOMPLETE_RESPONSE,
        b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nnot a chunk\r\n",
        GZIP_HEAD + b"not gzip",
        GZIP_HEAD + gzip.compress(b"truncated", mtime=0)[:-10],
        b"HTTP/1.1 503 Service non disponible \xe0 pr\xe9sent\r\n\r\n",
        b"HTTP/1.1 302 Found\r\nLocation: http://127.0.0.1:port/\r\n\r\n",
        b"HTTP/1.1 302 Found\r\nLocation: http:path\r\n\r\n",
        b"HTTP/1.1 429 Busy\r\nRetry-After: Mon, 01 Jan 99999999999 00:00:00 GMT\r\n\r\n",
    ],
)
async def test_malformed_response_is_provider_error(start_server, fetch_url, raw_response):
    server = await start_server(raw_response)

    with pytest.raises(ProviderError):
        await fetch_url(server.url)


async def test_transport_does_not_follow_a_rejected_redirect(start_server, fetch_url):
    target = await start_server(OK_RESPONSE)
    server = await start_server(f"HTTP/1.1 302 Found\r\nLocation: {target.url}\r\n\r\n".encode())

    with pytest.raises(ProviderError, match="status 302"):
        await fetch_url(server.url)

    assert target.requests.empty()


async def test_oversized_body_closes_the_connection(start_server, fetch_url):
    server = await start_server(INCOMPLETE_RESPONSE, is_kept_open=True)

    with pytest.raises(ProviderError):
        await fetch_url(server.url, max_bytes=1)

    assert await asyncio.wait_for(server.close_event.wait(), timeout=10)


async def test_cancellation_closes_the_connection(start_server, fetch_url):
    server = await start_server(INCOMPLETE_RESPONSE, is_kept_open=True)
    task = asyncio.create_task(fetch_url(server.url))
    await server.requests.get()

    task.cancel()

    assert await asyncio.wait_for(server.close_event.wait(), timeout=10)


async def test_https_proxy_receives_the_call(start_server, fetch_url, monkeypatch):
    server = await start_server(OK_RESPONSE)
    proxy = await start_server(b"HTTP/1.1 403 Forbidden\r\n\r\n")
    monkeypatch.setenv("HTTPS_PROXY", proxy.url)

    with pytest.raises(ProviderError):
        await fetch_url(server.url.replace("http:", "https:"))

    assert proxy.requests.get_nowait().startswith(b"CONNECT 127.0.0.1:")


async def test_no_proxy_exempts_a_host(start_server, fetch_url, monkeypatch):
    server, proxy = await start_server(OK_RESPONSE), await start_server(b"")
    monkeypatch.setenv("HTTP_PROXY", proxy.url)
    monkeypatch.setenv("NO_PROXY", "127.0.0.1")

    assert (await fetch_url(server.url)).body == b"ok"
