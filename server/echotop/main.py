"""Application factory. Production: `uvicorn --factory echotop.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from echotop.ai.router import router as ai_router
from echotop.air_quality.router import router as air_quality_router
from echotop.alerts.router import router as alerts_router
from echotop.aviation.router import router as aviation_router
from echotop.core.clock import Clock, get_system_time
from echotop.core.error_handlers import ERROR_RESPONSES, add_error_handlers
from echotop.core.middleware.access_log import AccessLogMiddleware, configure_logging
from echotop.core.middleware.body_limit import BodyLimitMiddleware
from echotop.core.middleware.etag import ETagMiddleware
from echotop.core.request_queue import admit_request
from echotop.core.scheduler import schedule_jobs
from echotop.core.settings import Settings
from echotop.forecast.router import router as forecast_router
from echotop.health.router import router as health_router
from echotop.imagery.router import router as imagery_router
from echotop.jobs import list_jobs
from echotop.nowcast.router import router as nowcast_router
from echotop.observations.router import router as observations_router
from echotop.outlooks.router import router as outlooks_router
from echotop.places.router import router as places_router
from echotop.privacy.router import router as privacy_router
from echotop.products.router import router as products_router
from echotop.radar.router import router as radar_router
from echotop.resources.router import router as resources_router
from echotop.services import Services, open_services

ROUTERS = [
    health_router,
    forecast_router,
    air_quality_router,
    places_router,
    alerts_router,
    outlooks_router,
    imagery_router,
    radar_router,
    nowcast_router,
    aviation_router,
    observations_router,
    products_router,
    resources_router,
    ai_router,
    privacy_router,
]


def create_app(
    settings: Settings,
    provider_transport: httpx.AsyncBaseTransport | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[dict[str, Services]]:
        async with open_services(settings, provider_transport, clock) as services:
            with schedule_jobs(list_jobs(services)):
                yield {"services": services}

    configure_logging()
    app = FastAPI(
        title="Echotop API",
        version="1.0.0",
        lifespan=lifespan,
        dependencies=[Depends(admit_request)],
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ETagMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    return create_app(Settings())
