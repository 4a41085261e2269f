from fastapi import APIRouter, Response

from echotop.core.dependencies import set_max_age
from echotop.forecast.dependencies import ElevationQuery, ForecastQuotaDep, ForecastServiceDep
from echotop.forecast.schemas import Forecast
from echotop.forecast.service import compute_expiry
from echotop.geo.grid import GridQuery, parse_grid_point

router = APIRouter(tags=["forecast"])


@router.get("/forecast")
async def get_forecast(
    service: ForecastServiceDep,
    quota: ForecastQuotaDep,
    response: Response,
    grid: GridQuery,
    elevation_m: ElevationQuery = None,
) -> Forecast:
    """Return current conditions and the 10-day forecast for a grid point."""
    forecast = await service.get_forecast(parse_grid_point(grid), elevation_m, quota)
    set_max_age(response, compute_expiry(forecast) - service.clock())
    return forecast
