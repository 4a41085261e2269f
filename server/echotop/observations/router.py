from fastapi import APIRouter

from echotop.aviation.dependencies import AviationQuotaDep
from echotop.aviation.station_ids import StationIdQuery, parse_station_id
from echotop.core.dependencies import allow_caching
from echotop.observations.dependencies import HoursQuery, ObservationServiceDep
from echotop.observations.schemas import ObservationSeries

router = APIRouter(tags=["observations"], dependencies=[allow_caching(seconds=60)])


@router.get("/observations")
async def get_observations(
    service: ObservationServiceDep,
    quota: AviationQuotaDep,
    station_id: StationIdQuery,
    hours: HoursQuery = 24,
) -> ObservationSeries:
    """Return a station's recent values, each with the result of the quality checks."""
    return await service.get_series(parse_station_id(station_id), hours, quota)
