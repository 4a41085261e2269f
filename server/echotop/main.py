"""Application factory. Production: `uvicorn --factory echotop.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from fastapi import FastAPI

from echotop.access_log import AccessLogMiddleware, configure_logging
from echotop.body_limit import BodyLimitMiddleware
from echotop.cache.http_cache import HttpCacheMiddleware
from echotop.client_address import ClientAddressMiddleware
from echotop.config import Settings
from echotop.context import AppContext, create_context
from echotop.error_handlers import ERROR_RESPONSES, add_error_handlers
from echotop.interpreter import configure_interpreter
from echotop.routers import ROUTER_FACTORIES

CACHE_PRUNE_INTERVAL = timedelta(hours=1)


def create_app(context: AppContext) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        context.scheduler.start_jobs()
        yield
        context.scheduler.stop_jobs()
        await context.close_connections()

    configure_logging()
    app = FastAPI(
        title="Echotop API",
        version="1.0.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ClientAddressMiddleware)
    app.add_middleware(
        HttpCacheMiddleware, clock=context.clock, max_bytes=context.settings.http_cache_max_bytes
    )
    app.add_middleware(AccessLogMiddleware)
    for create_router in ROUTER_FACTORIES:
        app.include_router(create_router(context))
    context.scheduler.add_job(context.cache.prune_entries, CACHE_PRUNE_INTERVAL)
    return app


def create_production_app() -> FastAPI:
    app = create_app(create_context(Settings()))
    configure_interpreter()
    return app
