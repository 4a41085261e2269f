from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.forecast.schemas import Forecast
from echotop.forecast.service import ForecastService
from echotop.grid import GridQuery, parse_grid_point

ElevationQuery = Annotated[
    int | None,
    Query(
        alias="elevationM",
        ge=-500,
        le=9000,
        multiple_of=100,
        description="Elevation of the place. The default is the grid point's own elevation.",
    ),
]


def create_forecast_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["forecast"])
    service = ForecastService(context)

    @router.get("/forecast", response_model=Forecast)
    async def get_forecast(
        request: Request, grid: GridQuery, elevation_m: ElevationQuery = None
    ) -> Response:
        """Return current conditions and the 10-day forecast for a grid point."""
        entry = await service.get_forecast(parse_grid_point(grid), elevation_m)
        return create_cached_response(request, entry, context.clock())

    return router
