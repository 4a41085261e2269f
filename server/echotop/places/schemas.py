from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse


class PlaceResult(ApiModel):
    id: str
    name: str
    lat: float
    lon: float
    elevation_m: float | None
    time_zone: str | None
    district: str | None = Field(description="County or equivalent.")
    region: str | None = Field(description="State or equivalent.")
    country: str | None


class PlaceSearch(SourcedResponse):
    places: list[PlaceResult]
