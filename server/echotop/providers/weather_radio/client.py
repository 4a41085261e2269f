"""Client of the NOAA Weather Radio transmitter list. The NWS API's own list has no coordinates."""

from typing import Literal
from urllib.parse import urlencode

from pydantic import BaseModel, Field

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import HttpClientFactory, Provider
from echotop.providers.rows import RowList, parse_document, parse_valid_rows

RadioStatus = Literal["normal", "degraded", "out_of_service", "unknown"]

RADIO_SOURCE = "NOAA Weather Radio"
SCRIPT_MEDIA_TYPES = ("text/javascript", "application/javascript", "application/x-javascript")
STATUSES: dict[str, RadioStatus] = {
    "NORMAL": "normal",
    "DEGRADED": "degraded",
    "OUT OF SERVICE": "out_of_service",
}


class Transmitter(BaseModel):
    call_sign: str = Field(alias="callsign", min_length=1)
    site_name: str = Field(alias="sitename")
    state: str = Field(alias="sitestate")
    frequency_mhz: float = Field(alias="freq", allow_inf_nan=False)
    status_text: str = Field(default="", alias="status")
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)

    @property
    def status(self) -> RadioStatus:
        return STATUSES.get(self.status_text.strip().upper(), "unknown")

    @property
    def page_url(self) -> str:
        return f"https://www.weather.gov/nwr/sites?{urlencode({'site': self.call_sign})}"


class WeatherRadioClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self._http = create_http(Provider(RADIO_SOURCE))
        self._base_url = base_url

    async def fetch_list(self) -> bytes:
        path = "/source/nwr/JS/ccl-data.js"
        response = await self._http.fetch_response(self._base_url, path, is_poll=True)
        return response.require_media_type(SCRIPT_MEDIA_TYPES).body


def parse_transmitters(script: bytes) -> list[Transmitter]:
    """Parse the array literal of `var cclData = [...];` as JSON."""
    array = script[script.find(b"[") : script.rfind(b"]") + 1]
    transmitters = parse_valid_rows(parse_document(array, RowList).root, Transmitter)
    if not transmitters:
        raise ProviderError(f"{RADIO_SOURCE} sent an empty transmitter list")
    return list({transmitter.call_sign: transmitter for transmitter in transmitters}.values())
