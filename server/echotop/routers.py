"""One router factory per feature. A factory also builds its service and schedules its jobs."""

from echotop.forecast.router import create_forecast_router
from echotop.health import create_health_router
from echotop.places.router import create_places_router

ROUTER_FACTORIES = [
    create_health_router,
    create_forecast_router,
    create_places_router,
]
