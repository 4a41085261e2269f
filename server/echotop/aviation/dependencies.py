from typing import Annotated

from fastapi import Depends, Query

from echotop.aviation.aircraft_report_service import AircraftReportService
from echotop.aviation.hazards.service import HazardService
from echotop.aviation.history_service import HistoryService
from echotop.aviation.lookup_service import LookupService
from echotop.aviation.map_service import MAX_MAP_ZOOM, MapService
from echotop.aviation.route.plan import MAX_ALTITUDE_FT, MIN_ALTITUDE_FT
from echotop.aviation.route.service import RouteService
from echotop.aviation.runway_service import RunwayService
from echotop.aviation.search_service import SearchService
from echotop.aviation.text_decoder import TextDecoder
from echotop.core.dependencies import provide_quota, provide_service
from echotop.core.limits.miss_limiter import ClientQuota

AircraftReportsDep = Annotated[AircraftReportService, Depends(provide_service("aircraft_reports"))]
HazardServiceDep = Annotated[HazardService, Depends(provide_service("aviation_hazards"))]
HistoryServiceDep = Annotated[HistoryService, Depends(provide_service("metar_history"))]
LookupServiceDep = Annotated[LookupService, Depends(provide_service("station_lookup"))]
MapServiceDep = Annotated[MapService, Depends(provide_service("station_map"))]
RouteServiceDep = Annotated[RouteService, Depends(provide_service("route_weather"))]
RunwayServiceDep = Annotated[RunwayService, Depends(provide_service("runways"))]
SearchServiceDep = Annotated[SearchService, Depends(provide_service("station_search"))]
TextDecoderDep = Annotated[TextDecoder, Depends(provide_service("text_decoder"))]
AviationQuotaDep = Annotated[ClientQuota, Depends(provide_quota("aviation"))]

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
ThinningQuery = Annotated[
    bool, Query(alias="isThinned", description="False ignores `zoom` and lists every station.")
]
RouteIdsQuery = Annotated[
    str,
    Query(
        max_length=100,
        description="2 to 6 distinct station IDs in the order flown, within 1,500 nm in total.",
        examples=["KMKC,KSTL"],
    ),
]
AltitudeQuery = Annotated[
    int,
    Query(
        alias="altitudeFt", ge=MIN_ALTITUDE_FT, le=MAX_ALTITUDE_FT, description="Above sea level."
    ),
]
