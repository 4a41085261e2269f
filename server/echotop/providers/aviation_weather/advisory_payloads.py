from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, FiniteFloat, JsonValue

from echotop.providers.aviation_weather.payloads import JsonPayload

# (lon, lat) vertices. A ring can be unclosed, and its longitudes can continue past ±180°.
Ring = Annotated[list[tuple[FiniteFloat, FiniteFloat]], Field(min_length=3)]
Rings = Annotated[list[Ring], Field(min_length=1)]


class PolygonPayload(BaseModel):
    type: Literal["Polygon"]
    coordinates: Rings

    def list_outer_rings(self) -> list[Ring]:
        return [self.coordinates[0]]


class MultiPolygonPayload(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings]

    def list_outer_rings(self) -> list[Ring]:
        return [rings[0] for rings in self.coordinates]


class AdvisoryProperties(JsonPayload):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    series_id: str | None = None
    hazard: str | None = None
    qualifier: str | None = None
    valid_time_from: AwareDatetime
    valid_time_to: AwareDatetime
    base: int | None = None
    top: int | None = None


class SigmetProperties(AdvisoryProperties):
    fir_name: str | None = None
    # The direction of travel: degrees, a compass point or "-".
    dir: str | None = None
    spd: str | None = None
    chng: str | None = None
    raw_sigmet: str


class CwaProperties(AdvisoryProperties):
    name: str | None = None
    cwa_text: str


class SigmetFeature(BaseModel):
    properties: SigmetProperties
    geometry: PolygonPayload | MultiPolygonPayload


class CwaFeature(BaseModel):
    properties: CwaProperties
    geometry: PolygonPayload | MultiPolygonPayload


class FeatureCollection(BaseModel):
    features: list[JsonValue]


class GairmetRow(BaseModel):
    product: str
    tag: str
    valid_time: AwareDatetime
    # Hour 6 of the forecast cycle, also in the snapshots of hours 9 and 12.
    expire_time: AwareDatetime
    hazard: str
    severity: str = ""
    due_to: str | None = None
    min_ft_msl: str = ""
    max_ft_msl: str = ""
    min_freezing_level: str | None = None
    points: list[tuple[FiniteFloat, FiniteFloat]]
