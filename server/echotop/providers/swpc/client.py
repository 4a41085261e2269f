"""Client of the Space Weather Prediction Center. Its times are UTC without a zone suffix."""

import re
from datetime import UTC, date, datetime, time

from pydantic import BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_pascal

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import HttpClientFactory, Provider

MAX_TEXT_BYTES = 256 * 1024
ISSUED_LINE = re.compile(r"^:Issued: (\d{4} \w{3} \d\d \d{4}) UTC", re.MULTILINE)


class KpRow(BaseModel):
    time_tag: datetime
    kp: float | None = Field(alias="Kp")


class ScaleValues(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)

    scale: int | None = Field(default=None, ge=0, le=5)
    prob: int | None = None
    minor_prob: int | None = None
    major_prob: int | None = None


class ScalesRow(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)

    date_stamp: date
    time_stamp: time
    r: ScaleValues
    s: ScaleValues
    g: ScaleValues


class ScalesPayload(BaseModel):
    current: ScalesRow = Field(alias="0")
    day_1: ScalesRow | None = Field(default=None, alias="1")
    day_2: ScalesRow | None = Field(default=None, alias="2")
    day_3: ScalesRow | None = Field(default=None, alias="3")


class SwpcClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self.http = create_http(Provider("SWPC"))
        self._base_url = base_url

    async def fetch_text(self, path: str) -> tuple[str, datetime]:
        """Return a text product and its issue time."""
        response = await self.http.fetch_response(self._base_url, path, max_bytes=MAX_TEXT_BYTES)
        text = response.require_media_type(["text/plain"]).body.decode(errors="replace")
        issue_time = match[1] if (match := ISSUED_LINE.search(text)) else ""
        try:
            return text, datetime.strptime(issue_time, "%Y %b %d %H%M").replace(tzinfo=UTC)
        except ValueError as error:
            raise ProviderError(f"SWPC sent {path} without a valid :Issued: line") from error

    async def fetch_kp_rows(self) -> list[KpRow]:
        path = "/products/noaa-planetary-k-index.json"
        response = await self.http.fetch_response(self._base_url, path)
        return response.require_media_type().parse_json(RootModel[list[KpRow]]).root

    async def fetch_scales(self) -> ScalesPayload:
        response = await self.http.fetch_response(self._base_url, "/products/noaa-scales.json")
        return response.require_media_type().parse_json(ScalesPayload)
