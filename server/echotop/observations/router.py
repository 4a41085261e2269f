from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from echotop.aviation.station_ids import StationIdQuery, parse_station_id
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.observations.schemas import ObservationSeries
from echotop.observations.service import MAX_HOURS, MIN_HOURS, ObservationService

HoursQuery = Annotated[int, Query(ge=MIN_HOURS, le=MAX_HOURS)]


def create_observations_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["observations"])
    service = ObservationService(context)

    @router.get("/observations", response_model=ObservationSeries)
    async def get_observations(
        request: Request, station_id: StationIdQuery, hours: HoursQuery = 24
    ) -> Response:
        """Return a station's recent values, each with the result of the quality checks."""
        entry = await service.get_series(parse_station_id(station_id), hours)
        return create_cached_response(request, entry, context.clock())

    return router
