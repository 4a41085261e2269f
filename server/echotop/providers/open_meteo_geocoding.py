from pydantic import BaseModel

from echotop.context import AppContext
from echotop.places.schemas import PlaceResult
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient

GEOCODING_SOURCE = "Open-Meteo and GeoNames"
RESULT_COUNT = 15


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
    # Required, because a search without matches has no other key and `{}` is not an answer.
    generationtime_ms: float
    results: list[GeocodingResult] = []


class OpenMeteoGeocodingClient:
    def __init__(self, context: AppContext) -> None:
        settings = context.settings.open_meteo
        endpoint = ProviderEndpoint(
            name="Open-Meteo geocoding",
            base_url=settings.geocoding_url,
            max_concurrency=settings.max_concurrency,
        )
        self._http = ProviderHttpClient(context, endpoint)
        self._api_key = settings.api_key

    async def search_places(self, name: str, country_code: str | None) -> list[PlaceResult]:
        params: dict[str, str | int] = {"name": name, "count": RESULT_COUNT}
        if country_code:
            params["countryCode"] = country_code
        if self._api_key:
            params["apikey"] = self._api_key.get_secret_value()
        payload = await self._http.fetch_json("/v1/search", GeocodingPayload, params)
        return [_convert_result(result) for result in payload.results if result.name]


def _convert_result(result: GeocodingResult) -> PlaceResult:
    # GeoNames marks an unknown elevation with ±9999.
    has_elevation = result.elevation is not None and -500 <= result.elevation <= 9000
    return PlaceResult(
        id=str(result.id),
        name=result.name,
        lat=result.latitude,
        lon=result.longitude,
        elevation_m=result.elevation if has_elevation else None,
        time_zone=result.timezone,
        district=result.admin2,
        region=result.admin1,
        country=result.country,
    )
