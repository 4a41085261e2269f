from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.geo.geojson import AreaGeometry

AdvisoryProduct = Literal["convective_sigmet", "sigmet", "cwa", "gairmet"]
HazardKind = Literal[
    "thunderstorm", "turbulence", "icing", "low_visibility", "wind", "volcanic_ash", "other"
]
SourceName = Literal["sigmets", "gairmets", "cwas", "metars", "tafs", "aircraft_reports", "winds"]


class Advisory(ApiModel):
    id: str
    product: AdvisoryProduct
    series_id: str | None = Field(description="Such as `41C`, or `ZULU` for a G-AIRMET.")
    region: str | None = Field(default=None, description="The issuer's airspace.")
    kind: HazardKind
    description: str = Field(description="The hazard in plain English.")
    has_thunderstorms: bool = Field(description="If true, it applies at every altitude.")
    valid_from: datetime
    valid_to: datetime
    snapshot_time: datetime | None = Field(
        default=None, description="A G-AIRMET's instant. It is valid for 3 hours on each side."
    )
    base_ft: int | None = Field(description="Above sea level. Null is unbounded.")
    top_ft: int | None = Field(description="Above sea level. Null is unbounded.")
    is_base_freezing_level: bool = Field(
        default=False, description="`baseFt` is then the lowest forecast freezing level."
    )
    is_top_lower_bound: bool = False
    toward_deg: int | None = None
    speed_kt: int | None = None
    raw: str = Field(description="A G-AIRMET has no text, so this is its coded fields.")
    geometry: AreaGeometry = Field(description="Split at the antimeridian.")


class SourceStatus(ApiModel):
    name: SourceName
    state: Literal["current", "incomplete", "outdated", "unavailable"] = Field(
        description="`incomplete` means that a record could not be parsed."
    )
    fetched_at: datetime | None
    covered_until: datetime | None = Field(
        default=None, description="Advisories for a later time may not be issued yet."
    )


class AdvisoryList(SourcedResponse):
    advisories: list[Advisory]
    sources: list[SourceStatus] = Field(
        description="An empty `advisories` is conclusive only if every source is `current`."
    )
