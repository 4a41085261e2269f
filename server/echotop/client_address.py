"""The address that per-client limits count against."""

from contextvars import ContextVar
from ipaddress import IPv6Address, IPv6Network

from starlette.types import ASGIApp, Receive, Scope, Send

_client_host: ContextVar[str | None] = ContextVar("client_host", default=None)


def get_client_address() -> str | None:
    """Return None outside a request. An IPv6 client is identified by its /64 network."""
    host = _client_host.get()
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


class ClientAddressMiddleware:
    """Uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        token = _client_host.set(client[0] if client else "unknown")
        try:
            await self._app(scope, receive, send)
        finally:
            _client_host.reset(token)
