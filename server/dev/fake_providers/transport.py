import httpx


class FakeProviderTransport(httpx.AsyncBaseTransport):
    """Sends `https://<host>/<path>` to `http://127.0.0.1:<port>/<host>/<path>`."""

    def __init__(self, transport: httpx.AsyncBaseTransport, port: int | None = None) -> None:
        self._transport = transport
        self._port = port

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        url = request.url.copy_with(
            scheme="http",
            host="127.0.0.1",
            port=self._port,
            raw_path=b"/" + request.url.raw_host + request.url.raw_path,
        )
        fake_request = httpx.Request(
            request.method,
            url,
            headers=request.headers,
            stream=request.stream,
            extensions=request.extensions,
        )
        return await self._transport.handle_async_request(fake_request)

    async def aclose(self) -> None:
        await self._transport.aclose()
