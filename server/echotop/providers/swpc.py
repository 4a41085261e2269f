"""Client of the Space Weather Prediction Center. Its times are UTC without a zone suffix."""

import re
from datetime import UTC, date, datetime, time

from pydantic import BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_pascal

from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.products.schemas import KpReading, SpaceWeatherDay, SpaceWeatherScales
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient
from echotop.providers.media_types import fetch_checked_json, fetch_checked_response

MAX_RESPONSE_BYTES = 256 * 1024
ISSUED_LINE = re.compile(r"^:Issued: (\d{4} \w{3} \d\d \d{4}) UTC", re.MULTILINE)


class KpRow(BaseModel):
    time_tag: datetime
    kp: float | None = Field(alias="Kp")


class KpPayload(RootModel[list[KpRow]]):
    pass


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
    def __init__(self, context: AppContext) -> None:
        endpoint = ProviderEndpoint(
            "SWPC", context.settings.products.swpc_url, max_response_bytes=MAX_RESPONSE_BYTES
        )
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_text(self, path: str) -> tuple[str, datetime]:
        """Return a text product and its issue time."""
        response = await fetch_checked_response(self._http, path, ["text/plain"])
        text = response.body.decode(errors="replace")
        issue_time = match[1] if (match := ISSUED_LINE.search(text)) else ""
        try:
            return text, datetime.strptime(issue_time, "%Y %b %d %H%M").replace(tzinfo=UTC)
        except ValueError as error:
            raise ProviderError(f"SWPC sent {path} without a valid :Issued: line") from error

    async def fetch_kp_readings(self) -> list[KpReading]:
        """Return at least one reading, oldest first."""
        path = "/products/noaa-planetary-k-index.json"
        payload = await fetch_checked_json(self._http, path, KpPayload)
        readings = [
            KpReading(
                time=row.time_tag.replace(tzinfo=UTC),
                kp=row.kp,
                storm_level=_compute_storm_level(row.kp),
            )
            for row in payload.root
            if row.kp is not None and 0 <= row.kp <= 9
        ]
        if not readings:
            raise ProviderError("SWPC sent no Kp value between 0 and 9")
        return sorted(readings, key=lambda reading: reading.time)

    async def fetch_scales(self) -> tuple[SpaceWeatherScales, datetime]:
        """Return the R, S and G scales and the time of the current levels."""
        payload = await fetch_checked_json(self._http, "/products/noaa-scales.json", ScalesPayload)
        current = payload.current
        scales = SpaceWeatherScales(
            radio_blackout_level=current.r.scale,
            radiation_level=current.s.scale,
            geomagnetic_level=current.g.scale,
            forecast=[
                _convert_day(row) for row in (payload.day_1, payload.day_2, payload.day_3) if row
            ],
        )
        return scales, datetime.combine(current.date_stamp, current.time_stamp, UTC)


def _compute_storm_level(kp: float) -> int:
    """Kp has steps of one third. G1 starts at 5− (4.67), and 9− (8.67) is still G4."""
    return 5 if kp == 9 else min(4, max(0, round(kp) - 4))


def _convert_day(row: ScalesRow) -> SpaceWeatherDay:
    return SpaceWeatherDay(
        date=row.date_stamp,
        minor_blackout_pct=row.r.minor_prob,
        major_blackout_pct=row.r.major_prob,
        radiation_storm_pct=row.s.prob,
        geomagnetic_level=row.g.scale,
    )
