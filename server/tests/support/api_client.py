import httpx

from echotop.main import create_app


def create_api_client(context):
    transport = httpx.ASGITransport(create_app(context))
    return httpx.AsyncClient(transport=transport, base_url="http://api.test")
