from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.dataclasses import dataclass

# The provider writes an unknown position as -99.99 and an unknown elevation as 9999.
Latitude = Annotated[float, AfterValidator(lambda lat: lat if abs(lat) <= 90 else None)] | None
ElevationM = Annotated[float, AfterValidator(lambda value: value if value < 9000 else None)] | None


class JsonPayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)


class MetarPayload(JsonPayload):
    raw_ob: str
    obs_time: AwareDatetime
    receipt_time: AwareDatetime


class RunwayPayload(JsonPayload):
    id: str
    dimension: str | None = None
    alignment: float | None = None


class AirportPayload(JsonPayload):
    source: str | None = None
    lat: Latitude = None
    lon: float | None = None
    elev: ElevationM = None
    magdec: Annotated[str, Field(coerce_numbers_to_str=True)] | None = None
    runways: list[RunwayPayload] | None = None


class StationPayload(JsonPayload):
    icao_id: str
    iata_id: str | None = None
    faa_id: str | None = None
    site: str | None = None
    lat: Latitude = None
    lon: float | None = None
    elev: ElevationM = None
    state: str | None = None
    country: str | None = None
    priority: int | None = None
    site_type: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class MetarRow:
    raw_text: str
    station_id: str
    observation_time: AwareDatetime


@dataclass(frozen=True, slots=True)
class TafRow:
    raw_text: str
    station_id: str
    issue_time: AwareDatetime


@dataclass(frozen=True, slots=True)
class AircraftReportRow:
    raw_text: str
    observation_time: AwareDatetime
    latitude: Latitude
    longitude: float
