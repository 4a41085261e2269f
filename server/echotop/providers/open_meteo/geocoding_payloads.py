from pydantic import BaseModel


class GeocodingResult(BaseModel):
    """The provider omits empty and zero values, including a coordinate of 0."""

    id: int
    name: str = ""
    latitude: float = 0
    longitude: float = 0
    elevation: float | None = None
    timezone: str | None = None
    country: str | None = None
    admin1: str | None = None
    admin2: str | None = None


class GeocodingPayload(BaseModel):
    # The only key of an empty result; requiring it rejects the body `{}`.
    generationtime_ms: float
    results: list[GeocodingResult] = []
