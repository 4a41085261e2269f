"""One router factory per feature. A factory also builds its service and schedules its jobs."""

from echotop.ai.router import create_ai_router
from echotop.alerts.router import create_alerts_router
from echotop.aviation.router import create_aviation_router
from echotop.forecast.router import create_forecast_router
from echotop.health import create_health_router
from echotop.imagery.router import create_imagery_router
from echotop.observations.router import create_observations_router
from echotop.places.router import create_places_router
from echotop.products.router import create_products_router
from echotop.reports.router import create_reports_router
from echotop.resources.router import create_resources_router

ROUTER_FACTORIES = [
    create_health_router,
    create_forecast_router,
    create_places_router,
    create_alerts_router,
    create_imagery_router,
    create_aviation_router,
    create_reports_router,
    create_observations_router,
    create_products_router,
    create_resources_router,
    create_ai_router,
]
