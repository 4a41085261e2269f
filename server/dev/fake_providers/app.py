"""One FastAPI app that speaks every provider's wire format, under `/<provider host>/`."""

from fastapi import FastAPI

from dev.fake_providers.open_meteo_forecast import create_forecast_router
from dev.fake_providers.open_meteo_geocoding import create_geocoding_router
from dev.faults import add_fault_injection
from echotop.clock import Clock


def create_fake_provider_app(clock: Clock) -> FastAPI:
    app = FastAPI(title="Echotop fake providers")
    add_fault_injection(app)
    app.include_router(create_forecast_router(clock))
    app.include_router(create_geocoding_router())
    return app
