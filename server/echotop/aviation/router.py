from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from echotop.aviation import schemas
from echotop.aviation.aircraft_report_service import AircraftReportService
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.history_service import HistoryService
from echotop.aviation.lookup_service import LookupService
from echotop.aviation.map_service import MAX_MAP_ZOOM, MapService
from echotop.aviation.runway_service import RunwayService
from echotop.aviation.search_service import SearchService
from echotop.aviation.station_ids import (
    StationIdQuery,
    StationIdsQuery,
    parse_station_id,
    parse_station_ids,
)
from echotop.bbox import BboxQuery, parse_bbox
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.errors import InvalidInputError
from echotop.grid import parse_grid_point

SearchTextQuery = Annotated[
    str | None, Query(max_length=100, description="A name, or an ICAO, IATA or FAA code.")
]
NearGridQuery = Annotated[
    str | None, Query(max_length=64, description="`lat,lon`, each with at most one decimal.")
]
RadiusQuery = Annotated[int, Query(alias="radiusNm", ge=50, le=300)]
HoursQuery = Annotated[int, Query(ge=1, le=72)]
ZoomQuery = Annotated[
    int, Query(ge=0, le=MAX_MAP_ZOOM, description="Map zoom at which markers must not overlap.")
]


def create_aviation_router(context: AppContext) -> APIRouter:
    router = APIRouter(prefix="/aviation", tags=["aviation"])
    feeds = AviationFeeds(context)
    history_service = HistoryService(context)
    lookup_service = LookupService(context, feeds, history_service)
    search_service = SearchService(context, feeds)
    aircraft_report_service = AircraftReportService(context, feeds)
    map_service = MapService(context, feeds)
    runway_service = RunwayService(context)

    @router.get("", response_model=schemas.StationLookup)
    async def get_station_reports(request: Request, ids: StationIdsQuery) -> Response:
        """Return the latest METAR and TAF of each station."""
        entry = await lookup_service.get_reports(parse_station_ids(ids))
        return create_cached_response(request, entry, context.clock())

    @router.get("/stations", response_model=schemas.StationSearch)
    async def search_stations(
        request: Request, query: SearchTextQuery = None, grid: NearGridQuery = None
    ) -> Response:
        """Return the stations that match `query`, or the reporting stations nearest to `grid`."""
        if query is not None and grid is None:
            entry = await search_service.search_by_text(query)
        elif grid is not None and query is None:
            entry = await search_service.search_near_point(parse_grid_point(grid))
        else:
            raise InvalidInputError("Exactly one of query and grid is required", parameter="query")
        return create_cached_response(request, entry, context.clock())

    @router.get("/pireps", response_model=schemas.AircraftReportList)
    async def get_aircraft_reports(
        request: Request, station_id: StationIdQuery, radius_nm: RadiusQuery = 100
    ) -> Response:
        """Return the recent PIREPs and AIREPs around a station."""
        entry = await aircraft_report_service.get_reports(parse_station_id(station_id), radius_nm)
        return create_cached_response(request, entry, context.clock())

    @router.get("/history", response_model=schemas.MetarHistory)
    async def get_metar_history(
        request: Request, station_id: StationIdQuery, hours: HoursQuery = 6
    ) -> Response:
        """Return a station's METARs and SPECIs of the last `hours`."""
        entry = await history_service.get_history(parse_station_id(station_id), hours)
        return create_cached_response(request, entry, context.clock())

    @router.get("/runways", response_model=schemas.StationRunways)
    async def get_runways(request: Request, station_id: StationIdQuery) -> Response:
        """Return an airport's runways. The list is empty when the provider knows none."""
        entry = await runway_service.get_runways(parse_station_id(station_id))
        return create_cached_response(request, entry, context.clock())

    @router.get("/map", response_model=schemas.StationMap)
    async def get_station_map(
        request: Request, bbox: BboxQuery, zoom: ZoomQuery = MAX_MAP_ZOOM
    ) -> Response:
        """Return the observations in an area, thinned in favor of major airports."""
        entry = await map_service.get_map(parse_bbox(bbox), zoom)
        return create_cached_response(request, entry, context.clock())

    return router
