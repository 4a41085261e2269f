from pydantic import AwareDatetime, BaseModel, Field

from echotop.core.provider_http.client import HttpClientFactory, Provider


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
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self.http = create_http(Provider("NHC"))
        self._base_url = base_url

    async def fetch_active_storms(self) -> list[ActiveStorm]:
        response = await self.http.fetch_response(self._base_url, "/CurrentStorms.json")
        return response.require_media_type().parse_json(ActiveStormsPayload).storms
