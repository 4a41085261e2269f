from fastapi import APIRouter, Response

from echotop.air_quality.dependencies import AirQualityQuotaDep, AirQualityServiceDep
from echotop.air_quality.schemas import AirQuality
from echotop.air_quality.service import AIR_QUALITY_TTL
from echotop.core.dependencies import set_max_age
from echotop.geo.grid import GridQuery, parse_grid_point

router = APIRouter(tags=["air quality"])


@router.get("/air-quality")
async def get_air_quality(
    service: AirQualityServiceDep, quota: AirQualityQuotaDep, response: Response, grid: GridQuery
) -> AirQuality:
    """Return the modeled air quality index of a grid point, hourly for up to 5 days."""
    air_quality = await service.get_air_quality(parse_grid_point(grid), quota)
    set_max_age(response, air_quality.fetched_at + AIR_QUALITY_TTL - service.clock())
    return air_quality
