"""One FastAPI app that implements every provider's wire format, under `/<provider host>/`."""

from fastapi import FastAPI

from dev.fake_providers.ai.router import create_ai_router
from dev.fake_providers.alerts.router import create_alerts_router
from dev.fake_providers.aviation.router import create_aviation_router
from dev.fake_providers.imagery.router import create_imagery_router
from dev.fake_providers.mrms.router import create_mrms_router
from dev.fake_providers.nexrad.router import create_nexrad_router
from dev.fake_providers.open_meteo_air_quality import create_air_quality_router
from dev.fake_providers.open_meteo_forecast import create_forecast_router
from dev.fake_providers.open_meteo_geocoding import create_geocoding_router
from dev.fake_providers.outlooks.router import create_outlooks_router
from dev.fake_providers.products.router import create_products_router
from dev.fake_providers.resources.router import create_resources_router
from dev.faults import add_fault_injection
from echotop.core.clock import Clock


def create_fake_provider_app(clock: Clock) -> FastAPI:
    app = FastAPI(title="Echotop fake providers")
    add_fault_injection(app)
    app.include_router(create_forecast_router(clock))
    app.include_router(create_air_quality_router(clock))
    app.include_router(create_geocoding_router())
    app.include_router(create_alerts_router(clock))
    app.include_router(create_outlooks_router(clock))
    app.include_router(create_imagery_router(clock))
    app.include_router(create_mrms_router(clock))
    app.include_router(create_nexrad_router(clock))
    app.include_router(create_aviation_router(clock))
    app.include_router(create_products_router(clock))
    app.include_router(create_resources_router(clock))
    app.include_router(create_ai_router(clock))
    return app
