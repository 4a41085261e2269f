from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse

LayerKind = Literal["radar", "satellite", "lightning"]
ImageryProduct = Literal[
    "precipitation",
    "reflectivity",
    "compositeReflectivity",
    "precipitationType",
    "echoTops",
    "infrared",
    "visible",
    "lightningDensity",
]
LegendUnit = Literal["mmPerHour", "dbz", "kft", "celsius", "strikeDensity"]
FrameState = Literal["ready", "loading", "failed"]
MultiPolygonCoordinates = list[list[list[list[float]]]]


class LegendStop(ApiModel):
    color: str = Field(examples=["#30D65B"])
    value: float | None = Field(default=None, description="In the legend's `unit`.")
    category: str | None = Field(default=None, description="Set when the colors are classes.")


class ImageryLegend(ApiModel):
    unit: LegendUnit | None = Field(
        description="`strikeDensity` is strikes per 1,000 km² per minute."
    )
    stops: list[LegendStop] = Field(description="From the weakest weather to the strongest.")
    snow_stops: list[LegendStop] = Field(
        default_factory=list, description="Set when snow has its own colors."
    )


class ImageryBounds(ApiModel):
    west: int = Field(description="Greater than `east` when the layer crosses 180°.")
    south: int
    east: int
    north: int


class ImageryLayer(ApiModel):
    id: str
    kind: LayerKind
    product: ImageryProduct
    source_id: str
    source: str
    attribution: str
    bounds: ImageryBounds = Field(description="The extent of the provider's image.")
    coverage: MultiPolygonCoordinates = Field(
        description="The observed area, as GeoJSON MultiPolygon coordinates. "
        "Outside it, empty parts of a tile are hatched."
    )
    legend: ImageryLegend
    max_delay_minutes: int = Field(description="A newest frame older than this is overdue.")


class ImageryLayers(ApiModel):
    layers: list[ImageryLayer] = Field(description="In order of preference.")


class ImageryFrame(ApiModel):
    id: str
    time: datetime
    tile_url_template: str = Field(description="A path with `{z}`, `{x}` and `{y}`.")
    is_forecast: bool = False


class ImageryFrames(SourcedResponse):
    frames: list[ImageryFrame] = Field(description="From 1 to 12 frames, the oldest first.")
    coverage: MultiPolygonCoordinates | None = Field(
        default=None, description="Replaces the layer's `coverage` if the data has its own mask."
    )


class FrameReadiness(ApiModel):
    id: str
    state: FrameState = Field(
        description="`ready` when every tile of the view has loaded, `failed` when one has failed."
    )


class ImageryReadiness(ApiModel):
    frames: list[FrameReadiness]
