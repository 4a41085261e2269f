from http import HTTPStatus

from pydantic import AliasPath, BaseModel, Field

from echotop.context import AppContext
from echotop.providers.http import ProviderHttpClient, ProviderStatusError
from echotop.providers.nws_endpoint import create_nws_endpoint, parse_zone_id


class NwsPoint(BaseModel):
    # The forecast office, such as EAX.
    cwa: str | None
    # Forecast, county and fire zones, such as forecast/MOZ037.
    zone_ids: list[str]
    # Such as MOC095.
    county_code: str | None
    time_zone: str | None
    state: str | None
    radio_call_sign: str | None
    same_code: str | None


class PointProperties(BaseModel):
    """The provider requires none of these fields."""

    cwa: str | None = None
    forecast_zone_url: str | None = Field(None, alias="forecastZone")
    county_url: str | None = Field(None, alias="county")
    fire_zone_url: str | None = Field(None, alias="fireWeatherZone")
    time_zone: str | None = Field(None, alias="timeZone")
    state: str | None = Field(
        None, validation_alias=AliasPath("relativeLocation", "properties", "state")
    )
    transmitter: str | None = Field(None, validation_alias=AliasPath("nwr", "transmitter"))
    same_code: str | None = Field(None, validation_alias=AliasPath("nwr", "sameCode"))


class PointPayload(BaseModel):
    properties: PointProperties


class NwsPointsClient:
    def __init__(self, context: AppContext) -> None:
        self._http = ProviderHttpClient(context, create_nws_endpoint(context))

    async def fetch_point(self, lat: float, lon: float) -> NwsPoint | None:
        """Return None for a point outside the provider's coverage."""
        # The provider redirects more than 4 decimals to the form without trailing zeros.
        path = f"/points/{round(lat, 4):z.7g},{round(lon, 4):z.7g}"
        try:
            payload = await self._http.fetch_json(path, PointPayload)
        except ProviderStatusError as error:
            if error.provider_status_code == HTTPStatus.NOT_FOUND:
                return None
            raise
        return _convert_point(payload.properties)


def _convert_point(properties: PointProperties) -> NwsPoint:
    zone_urls = (properties.forecast_zone_url, properties.county_url, properties.fire_zone_url)
    county_id = parse_zone_id(properties.county_url)
    return NwsPoint(
        cwa=properties.cwa,
        zone_ids=[zone_id for url in zone_urls if (zone_id := parse_zone_id(url))],
        county_code=county_id.partition("/")[2] if county_id else None,
        time_zone=properties.time_zone,
        state=properties.state,
        radio_call_sign=properties.transmitter,
        same_code=properties.same_code,
    )
