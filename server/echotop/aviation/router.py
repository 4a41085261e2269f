from fastapi import APIRouter

from echotop.aviation import dependencies as deps
from echotop.aviation import schemas
from echotop.aviation.hazards.schemas import AdvisoryList
from echotop.aviation.map_service import MAX_MAP_ZOOM
from echotop.aviation.route.plan import parse_route_ids
from echotop.aviation.route.schemas import RouteWeather
from echotop.aviation.station_ids import (
    StationIdQuery,
    StationIdsQuery,
    parse_station_id,
    parse_station_ids,
)
from echotop.core.dependencies import ClockDep, allow_caching
from echotop.core.errors import InvalidInputError
from echotop.geo.bbox import BboxQuery, parse_bbox
from echotop.geo.grid import parse_grid_point
from echotop.reports.schemas import DecodeResponse

FEED_CACHING = [allow_caching(seconds=30)]

router = APIRouter(prefix="/aviation", tags=["aviation"])


@router.get("", dependencies=FEED_CACHING)
async def get_station_reports(
    service: deps.LookupServiceDep, quota: deps.AviationQuotaDep, ids: StationIdsQuery
) -> schemas.StationLookup:
    """Return the latest METAR and TAF of each station."""
    return await service.get_reports(parse_station_ids(ids), quota)


@router.get("/stations", dependencies=FEED_CACHING)
async def search_stations(
    service: deps.SearchServiceDep,
    query: deps.SearchTextQuery = None,
    grid: deps.NearGridQuery = None,
) -> schemas.StationSearch:
    """Return the stations that match `query`, or the reporting stations nearest to `grid`."""
    if query is not None and grid is None:
        return await service.search_by_text(query)
    if grid is not None and query is None:
        return await service.search_near_point(parse_grid_point(grid))
    raise InvalidInputError("Exactly one of query and grid is required", parameter="query")


@router.get("/pireps", dependencies=FEED_CACHING)
async def get_aircraft_reports(
    service: deps.AircraftReportsDep, station_id: StationIdQuery, radius_nm: deps.RadiusQuery = 100
) -> schemas.AircraftReportList:
    """Return the recent PIREPs and AIREPs around a station."""
    return await service.get_reports(parse_station_id(station_id), radius_nm)


@router.get("/pireps/map", dependencies=FEED_CACHING)
async def get_aircraft_report_map(
    service: deps.AircraftReportsDep, bbox: BboxQuery
) -> schemas.AircraftReportMap:
    """Return the recent PIREPs and AIREPs in an area."""
    return await service.get_map(parse_bbox(bbox))


@router.get("/hazards", dependencies=FEED_CACHING)
async def get_advisories(service: deps.HazardServiceDep, bbox: BboxQuery) -> AdvisoryList:
    """Return the SIGMETs, G-AIRMETs and Center Weather Advisories that intersect an area."""
    return await service.get_advisories(parse_bbox(bbox))


@router.get("/route", dependencies=FEED_CACHING)
async def get_route_weather(
    service: deps.RouteServiceDep,
    quota: deps.AviationQuotaDep,
    ids: deps.RouteIdsQuery,
    altitude_ft: deps.AltitudeQuery,
) -> RouteWeather:
    """Return the reports, advisories and hourly winds along a route, for any departure time."""
    return await service.get_route(parse_route_ids(ids), altitude_ft, quota)


@router.get("/history", dependencies=[allow_caching(seconds=60)])
async def get_metar_history(
    service: deps.HistoryServiceDep,
    quota: deps.AviationQuotaDep,
    station_id: StationIdQuery,
    hours: deps.HoursQuery = 6,
) -> schemas.MetarHistory:
    """Return a station's METARs and SPECIs of the last `hours`."""
    return await service.get_history(parse_station_id(station_id), hours, quota)


@router.get("/runways", dependencies=[allow_caching(seconds=3600)])
async def get_runways(
    service: deps.RunwayServiceDep, quota: deps.AviationQuotaDep, station_id: StationIdQuery
) -> schemas.StationRunways:
    """Return an airport's runways. The list is empty when the provider has none."""
    return await service.get_runways(parse_station_id(station_id), quota)


@router.get("/map", dependencies=FEED_CACHING)
async def get_station_map(
    service: deps.MapServiceDep,
    bbox: BboxQuery,
    zoom: deps.ZoomQuery = MAX_MAP_ZOOM,
    is_thinned: deps.ThinningQuery = True,
) -> schemas.StationMap:
    """Return the observations in an area, thinned in favor of major airports."""
    return await service.get_map(parse_bbox(bbox), zoom, is_thinned=is_thinned)


@router.post("/decode")
async def decode_aviation_report(
    decoder: deps.TextDecoderDep, clock: ClockDep, body: schemas.DecodeRequest
) -> DecodeResponse:
    """Decode and validate each METAR, SPECI, TAF, PIREP and AIREP in a text."""
    return await decoder.decode_text(body.raw, body.reference_time or clock())
