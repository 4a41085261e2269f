from functools import cache

import httpx

from dev.databases import get_database_url
from echotop.core.settings import Settings
from echotop.main import create_app

CLIENT_ADDRESS = "203.0.113.77"


@cache
def get_app():
    """Routes get every service from the request state, so all tests can share one app."""
    return create_app(Settings(database_url=get_database_url()))


def bind_services(services):
    """Return an ASGI app whose requests get `services` instead of those of the lifespan."""

    async def handle_request(scope, receive, send):
        if scope["type"] == "http":
            await get_app()({**scope, "state": {"services": services}}, receive, send)

    return handle_request


def create_api_client(services, address=CLIENT_ADDRESS):
    transport = httpx.ASGITransport(bind_services(services), client=(address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://api.test")
