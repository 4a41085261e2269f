from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.reports.schemas import (
    AviationReport,
    CloudLayer,
    FlightCategory,
    ReportVisibility,
    ReportWind,
)

MAX_REPORT_LENGTH = 4000

WeatherCodes = Annotated[
    list[str], Field(description="Present weather, such as `VCTS`, plus `WS` and `CB`.")
]


class DecodeRequest(ApiModel):
    raw: str = Field(max_length=MAX_REPORT_LENGTH, pattern=r"\S")
    reference_time: AwareDatetime | None = Field(
        default=None,
        ge=datetime(1900, 1, 1, tzinfo=UTC),
        lt=datetime(3000, 1, 1, tzinfo=UTC),
        description="Supplies the month and year. The default is the current time.",
    )


class Station(ApiModel):
    icao: str
    name: str | None = None
    region: str | None = Field(default=None, description="Such as `MO, US` or `GB`.")
    lat: float | None = None
    lon: float | None = None
    elevation_m: float | None = None


class StationReports(Station):
    metar: AviationReport | None = Field(description="The latest of the last 72 hours.")
    taf: AviationReport | None = Field(description="The latest known; it can have expired.")


class StationLookup(SourcedResponse):
    stations: list[StationReports]
    not_found_ids: list[str] = Field(description="IDs with neither a METAR nor a TAF.")
    unavailable_ids: list[str] = Field(
        description="IDs without a current METAR, whose last one could not be loaded."
    )
    taf_fetched_at: datetime | None = Field(
        description="Null when TAFs are unavailable, so that a null `taf` means unknown."
    )


class StationSummary(Station):
    iata: str | None = Field(description="Null for a small airfield or a non-airport station.")
    category: FlightCategory | None = Field(description="Null without a METAR.")
    observed_at: datetime | None
    weather_codes: WeatherCodes


class StationSearch(SourcedResponse):
    stations: list[StationSummary]
    station_ids_by_code: dict[str, str] = Field(
        default_factory=dict,
        description="The known codes of a `query` that lists codes, such as `JFK KLAX`.",
    )


class MapStation(ApiModel):
    icao: str
    name: str | None = None
    lat: float
    lon: float
    raw: str
    observed_at: datetime
    category: FlightCategory
    ceiling_ft: int | None
    is_ceiling_known: bool = False
    cloud_layers: list[CloudLayer] = Field(default_factory=list)
    visibility: ReportVisibility | None
    wind: ReportWind | None
    weather_codes: WeatherCodes
    overlapped_stations: list["MapStation"] = Field(
        default_factory=list,
        description="The stations that this station's marker hides. Below the highest zoom, at "
        "most one: a station with hazardous weather, if this station has none.",
    )


class StationMap(SourcedResponse):
    stations: list[MapStation]
    total_count: int = Field(description="Stations in `bbox` before thinning.")


class NearbyAircraftReport(AviationReport):
    lat: float
    lon: float
    distance_nm: float
    bearing_deg: int = Field(description="From the station, relative to true north.")


class AircraftReportList(SourcedResponse):
    station_id: str
    radius_nm: int
    reports: list[NearbyAircraftReport] = Field(description="Urgent first, then nearest first.")


class AircraftReportSummary(ApiModel):
    raw: str
    lat: float
    lon: float
    observed_at: datetime
    altitude_ft: int | None
    is_urgent: bool
    has_hazard: bool = Field(
        description="Urgent, or with a hazard such as icing, hail or moderate turbulence."
    )
    has_thunderstorms: bool = Field(description="If true, it applies at every altitude.")
    conditions: list[str] = Field(description="The hazards, or else the weather, in plain English.")


class AircraftReportMap(SourcedResponse):
    reports: list[AircraftReportSummary] = Field(description="Hazards first, then newest first.")
    total_count: int = Field(description="Reports in `bbox` before truncation.")


class MetarHistory(SourcedResponse):
    station_id: str
    reports: list[AviationReport] = Field(description="Newest first.")


class RunwayEnd(ApiModel):
    designator: str = Field(description="Such as `19R`.")
    heading_deg: int = Field(description="1 to 360.")
    heading_reference: Literal["true", "magnetic"] = Field(
        description="A magnetic heading is the designator times 10, so it is approximate."
    )


class Runway(ApiModel):
    id: str = Field(description="Such as `01L/19R`.")
    length_ft: int | None
    width_ft: int | None
    ends: list[RunwayEnd]


class StationRunways(SourcedResponse):
    station_id: str
    lat: float | None = None
    lon: float | None = None
    elevation_m: float | None
    magnetic_variation_deg: float | None = Field(
        description="East is positive: true heading = magnetic heading + variation."
    )
    runways: list[Runway]
