import datetime as dt
from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.geo.geojson import AreaGeometry

OutlookHazard = Literal["severe", "rainfall"]
OutlookLayerKind = Literal["category", "tornado", "wind", "hail", "anySevere"]
RiskMeasure = Literal["level", "probabilityPct", "intensity"]
CoastalAlertKind = Literal[
    "hurricaneWarning", "hurricaneWatch", "tropicalStormWarning", "tropicalStormWatch", "other"
]
# In descending order of significance.
StormReportKind = Literal["tornado", "hail", "wind", "flood", "winter", "rain", "other"]


class RiskArea(ApiModel):
    measure: RiskMeasure
    value: int = Field(description="Level 0 is an area of thunderstorms that are not severe.")
    polygon: AreaGeometry


class OutlookLayer(ApiModel):
    kind: OutlookLayerKind
    areas: list[RiskArea] = Field(description="Where areas overlap, the highest value applies.")


class OutlookDay(ApiModel):
    date: dt.date = Field(description="The period ends at 12:00 UTC on the next day.")
    day_number: int = Field(description="The provider's number of the outlook, from 1.")
    issued_at: datetime | None = Field(description="Null for an unavailable or an empty file.")
    valid_from: datetime
    valid_to: datetime
    layers: list[OutlookLayer] = Field(description="An absent layer is unavailable.")


class HazardOutlook(SourcedResponse):
    hazard: OutlookHazard
    days: list[OutlookDay]


class CellOutlooks(SourcedResponse):
    is_in_coverage_area: bool
    outlooks: list[HazardOutlook] = Field(description="An absent hazard is unavailable.")


class CyclonePoint(ApiModel):
    time: datetime
    lat: float
    lon: float
    wind_kt: int | None
    stage: str | None = Field(description="The provider's wording, such as `Major Hurricane`.")


class CoastalAlert(ApiModel):
    kind: CoastalAlertKind
    line: list[list[float]] = Field(description="Longitude and latitude pairs along the coast.")


class Cyclone(ApiModel):
    id: str = Field(description="Equals the ID in the `active-storms` product.")
    name: str
    advisory_number: str
    issued_at: datetime
    expires_at: datetime = Field(description="When the next advisory is overdue.")
    track: list[CyclonePoint] = Field(description="The analyzed position, then the forecast.")
    cone: AreaGeometry | None = Field(description="Null when unavailable.")
    coastal_alerts: list[CoastalAlert] | None = Field(description="Null when unavailable.")


class Cyclones(SourcedResponse):
    cyclones: list[Cyclone]


class StormReport(ApiModel):
    id: str
    kind: StormReportKind
    title: str
    time: datetime
    lat: float
    lon: float
    size_in: float | None = Field(description="Hail diameter, or depth of rain, snow or ice.")
    wind_kt: float | None
    location: str | None
    reporter: str | None
    remark: str | None


class StormReports(SourcedResponse):
    is_in_coverage_area: bool = Field(default=False, description="The area includes US land.")
    total_count: int = Field(description="The number of reports in the area before thinning.")
    reports: list[StormReport] = Field(description="In descending order of significance.")
