import re

from pydantic import AliasPath, BaseModel, Field

ZONE_URL_PATTERN = re.compile(r"/zones/([a-z]+/[A-Z]{2}[CZ]\d{3})$", re.ASCII)


class NwsPoint(BaseModel):
    # The forecast office, such as EAX.
    cwa: str | None
    # Forecast, county and fire zones, such as forecast/MOZ037.
    zone_ids: list[str]
    radio_call_sign: str | None


class PointProperties(BaseModel):
    """The provider requires none of these fields."""

    cwa: str | None = None
    forecast_zone_url: str | None = Field(None, alias="forecastZone")
    county_url: str | None = Field(None, alias="county")
    fire_zone_url: str | None = Field(None, alias="fireWeatherZone")
    transmitter: str | None = Field(None, validation_alias=AliasPath("nwr", "transmitter"))

    def convert_to_point(self) -> NwsPoint:
        zone_urls = (self.forecast_zone_url, self.county_url, self.fire_zone_url)
        zone_ids = [zone_id for url in zone_urls if (zone_id := parse_zone_id(url))]
        return NwsPoint(cwa=self.cwa, zone_ids=zone_ids, radio_call_sign=self.transmitter)


class PointPayload(BaseModel):
    properties: PointProperties


def parse_zone_id(zone_url: str | None) -> str | None:
    """Return `<type>/<code>`, because forecast and fire zones reuse the same codes."""
    match = ZONE_URL_PATTERN.search(zone_url or "")
    return match[1] if match else None
