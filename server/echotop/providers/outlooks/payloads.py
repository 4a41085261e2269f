from datetime import UTC, datetime
from typing import Annotated, Generic, Literal, TypeVar

from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
)

Row = TypeVar("Row")
Properties = TypeVar("Properties")
Geometry = TypeVar("Geometry")


def _parse_compact_time(value: object) -> datetime:
    return datetime.strptime(str(value), "%Y%m%d%H%M").replace(tzinfo=UTC)


CompactTime = Annotated[datetime, BeforeValidator(_parse_compact_time)]
ImplicitUtcTime = Annotated[
    datetime, AfterValidator(lambda time: time.replace(tzinfo=time.tzinfo or UTC))
]


class FeatureCollection(BaseModel, Generic[Row]):
    features: list[Row]
    # A map service sets this when it omits rows.
    is_truncated: Literal[False] = Field(default=False, alias="exceededTransferLimit")


class Feature(BaseModel, Generic[Properties, Geometry]):
    properties: Properties
    geometry: Geometry


class PointGeometry(BaseModel):
    coordinates: tuple[
        Annotated[float, Field(ge=-360, le=360)], Annotated[float, Field(ge=-90, le=90)]
    ]


class LineGeometry(BaseModel):
    coordinates: list[tuple[float, float]]


class MultiLineGeometry(BaseModel):
    coordinates: list[list[tuple[float, float]]]


class SevereProperties(BaseModel):
    label: str = Field(alias="LABEL")
    # 0 marks the placeholder of a file without areas.
    code: int = Field(alias="DN")
    issued_at: CompactTime = Field(alias="ISSUE")
    valid_from: CompactTime = Field(alias="VALID")
    valid_to: CompactTime = Field(alias="EXPIRE")


class RainfallProperties(BaseModel):
    # The center's own files have upper-case keys, and the map service lower-case ones.
    model_config = ConfigDict(
        alias_generator=AliasGenerator(
            validation_alias=lambda name: AliasChoices(name, name.upper())
        )
    )

    dn: int = Field(ge=0, le=4)
    issue_time: ImplicitUtcTime
    start_time: ImplicitUtcTime
    end_time: ImplicitUtcTime


class AdvisoryProperties(BaseModel):
    storm_bin: str = Field(alias="binnumber")
    advisory_number: str = Field(alias="advisnum")


class CoastalProperties(AdvisoryProperties):
    code: str = Field(alias="tcww")


class TrackPointProperties(AdvisoryProperties):
    storm_id: str = Field(alias="idp_subset")
    storm_name: str = Field(alias="stormname")
    published_at: AwareDatetime = Field(alias="idp_filedate")
    # DD/HHMM in UTC.
    valid_time: str = Field(alias="validtime", pattern=r"^\d\d/([01]\d|2[0-3])[0-5]\d$")
    wind_kt: float | None = Field(alias="maxwind")
    stage: str | None = Field(alias="tcdvlp")


class StormReportProperties(BaseModel):
    time: AwareDatetime = Field(alias="valid")
    type_text: str = Field(alias="typetext")
    magnitude: float | None = Field(default=None, alias="magf")
    unit: str | None = None
    city: str | None = None
    state: str | None = None
    source: str | None = None
    remark: str | None = None


SevereFeature = Feature[SevereProperties, object]
RainfallFeature = Feature[RainfallProperties, object]
ConeFeature = Feature[AdvisoryProperties, object]
CoastalFeature = Feature[CoastalProperties, LineGeometry | MultiLineGeometry]
TrackPointFeature = Feature[TrackPointProperties, PointGeometry]
StormReportFeature = Feature[StormReportProperties, PointGeometry]
