"""Client of the National Hurricane Center's list of active storms."""

from pydantic import AwareDatetime, BaseModel, Field

from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient
from echotop.providers.media_types import fetch_checked_json

MAX_RESPONSE_BYTES = 512 * 1024


class ActiveStorm(BaseModel):
    id: str
    name: str
    classification: str
    storm_bin: str | None = Field(default=None, alias="binNumber")
    wind_kt: int | None = Field(default=None, alias="intensity")
    pressure_hpa: int | None = Field(default=None, alias="pressure")
    lat: float = Field(alias="latitudeNumeric")
    lon: float = Field(alias="longitudeNumeric")
    movement_dir_deg: int | None = Field(default=None, alias="movementDir")
    movement_mph: float | None = Field(default=None, alias="movementSpeed")
    updated_at: AwareDatetime = Field(alias="lastUpdate")


class ActiveStormsPayload(BaseModel):
    storms: list[ActiveStorm] = Field(alias="activeStorms")


class NhcClient:
    def __init__(self, context: AppContext) -> None:
        endpoint = ProviderEndpoint(
            "NHC", context.settings.products.nhc_url, max_response_bytes=MAX_RESPONSE_BYTES
        )
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_active_storms(self) -> list[ActiveStorm]:
        payload = await fetch_checked_json(self._http, "/CurrentStorms.json", ActiveStormsPayload)
        return payload.storms
