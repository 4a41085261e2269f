from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse

SiteProductId = Literal[
    "reflectivity",
    "velocity",
    "correlation",
    "hydrometeorClass",
    "differentialReflectivity",
    "echoTops",
    "integratedLiquid",
]
SiteProductUnit = Literal["dbz", "mps", "ratio", "class", "db", "kft", "kgPerM2"]
SiteStatus = Literal["operating", "down", "unknown"]
RotationStrength = Literal["none", "weak", "moderate", "strong"]


class RadarPosition(ApiModel):
    lat: float
    lon: float


class RadarSite(RadarPosition):
    id: str = Field(examples=["KTLX"])
    name: str
    status: SiteStatus = Field(description="`down` when the site has sent no data for 30 minutes.")
    last_data_at: datetime | None


class ColorStop(ApiModel):
    value: float
    color: str = Field(examples=["#30D65B"])
    category: str | None = Field(default=None, description="Set when the colors are classes.")


class SiteProduct(ApiModel):
    id: SiteProductId
    unit: SiteProductUnit = Field(description="`mps` is positive away from the radar.")
    range_km: int = Field(description="At the lowest tilt.")
    tilts_deg: list[float] = Field(description="Nominal. Empty if the product combines all tilts.")
    layer_id_template: str = Field(
        description="A `layerId` of the `/imagery` routes, with `{siteId}` and `{tiltIndex}`."
    )
    stops: list[ColorStop]
    color_blind_layer_id_template: str | None
    color_blind_stops: list[ColorStop] | None
    range_folded_color: str | None


class RadarSites(SourcedResponse):
    sites: list[RadarSite]
    products: list[SiteProduct]


class ValueTile(ApiModel):
    size: int = Field(description="Pixels per side.")
    levels: str = Field(
        description="Base64 of one little-endian 16-bit level per pixel, in rows from the north. "
        "Level 0 is no echo, and 256 is outside the sweep."
    )
    values: list[float | None] = Field(description="By level, in the product's `unit`.")
    range_folded_level: int | None
    first_lower_bound_level: int | None = Field(
        description="From this level on, the true value is at least the listed one."
    )
    antenna: RadarPosition
    elevation_deg: float | None = Field(description="Null if the product combines all tilts.")


class StormTrackPoint(RadarPosition):
    time: datetime


class StormCellMotion(ApiModel):
    toward_deg: int
    speed_kt: int


class StormCellHail(ApiModel):
    probability_pct: int
    size_in: float = Field(description="The largest expected diameter.")
    size_bound: Literal["below", "above"] | None = Field(
        description="Set if the diameter is known only to be below or above `sizeIn`."
    )


class StormCellRotation(ApiModel):
    strength: RotationStrength
    rank: int = Field(description="The mesocyclone strength rank, from 1 to 25, or 0 for none.")
    position: RadarPosition | None


class StormCell(RadarPosition):
    """A null attribute is unknown."""

    id: str
    is_significant: bool
    motion: StormCellMotion | None
    track: list[StormTrackPoint] = Field(
        description="Forecast positions for up to an hour. An uncertain track ends earlier."
    )
    hail: StormCellHail | None
    rotation: StormCellRotation | None
    has_tornado_signature: bool | None
    max_dbz: int | None
    top_ft: int | None
    is_top_lower_bound: bool = Field(
        default=False, description="The cell extends above the highest beam."
    )


class StormCells(SourcedResponse):
    volume_time: datetime = Field(description="The time of the cell positions.")
    is_complete: bool = Field(description="False if the hail or rotation file is unavailable.")
    cells: list[StormCell] = Field(description="The most dangerous first.")
