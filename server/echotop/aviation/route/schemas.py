from datetime import datetime

from pydantic import Field

from echotop.aviation.hazards.schemas import Advisory, SourceStatus
from echotop.aviation.schemas import AircraftReportSummary, StationRunways
from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.reports.schemas import AviationReport


class RoutePoint(ApiModel):
    lat: float
    lon: float
    distance_nm: float = Field(description="Along the route, like every `distanceNm`.")
    course_deg: int = Field(description="The true course to the next point.")


class RouteStation(ApiModel):
    icao: str
    name: str | None
    lat: float
    lon: float
    elevation_m: float | None = None
    distance_nm: float
    offset_nm: float = Field(description="Distance from the route.")
    metar: AviationReport | None
    taf: AviationReport | None
    runways: StationRunways | None = Field(description="Null for a nearby station, or on failure.")


class RouteRange(ApiModel):
    start_nm: float
    end_nm: float


class RouteAdvisory(ApiModel):
    advisory: Advisory
    crossings: list[RouteRange] = Field(description="Where the route is inside the area.")
    corridor_ranges: list[RouteRange] = Field(description="Where it is inside or near the area.")


class RouteAircraftReport(AircraftReportSummary):
    distance_nm: float
    offset_nm: float


class WindHour(ApiModel):
    time: datetime
    direction_deg: int = Field(description="From, relative to true north.")
    speed_kt: int
    temp_c: int
    freezing_level_ft: int | None = Field(description="Above sea level.")


class WindSeries(ApiModel):
    distance_nm: float
    hours: list[WindHour] = Field(description="Omits the hours that have no model value.")


class RouteWeather(SourcedResponse):
    altitude_ft: int
    distance_nm: float
    path: list[RoutePoint] = Field(description="Great circles, with a point at each airport.")
    airports: list[RouteStation]
    nearby_stations: list[RouteStation]
    advisories: list[RouteAdvisory] = Field(
        description="At any time, and at the flight's altitude."
    )
    aircraft_reports: list[RouteAircraftReport]
    omitted_aircraft_report_count: int
    winds: list[WindSeries] = Field(description="Model output at `altitudeFt`.")
    is_in_gairmet_area: bool
    sources: list[SourceStatus]
