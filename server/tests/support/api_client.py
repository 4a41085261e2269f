import httpx
from fastapi import FastAPI

from echotop.error_handlers import add_error_handlers
from echotop.main import create_app


def create_api_client(context):
    return _create_client(create_app(context))


def create_feature_client(context, create_router):
    """Serve one feature, so that `run_jobs_once` polls no other feature's feed."""
    app = FastAPI()
    add_error_handlers(app)
    app.include_router(create_router(context))
    return _create_client(app)


def _create_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")
