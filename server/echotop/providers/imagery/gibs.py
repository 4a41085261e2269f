"""NASA's Global Imagery Browse Services."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from xml.etree import ElementTree

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import ProviderHttpClient
from echotop.core.provider_http.response import ProviderStatusError
from echotop.geo.tiles import TileIndex
from echotop.providers.imagery.client import convert_time_list_errors, validate_png

HISTORY = timedelta(hours=6)
MAX_PROBE_COUNT = 5
PERIOD_PATTERN = re.compile(r"PT([1-9]\d*)M")


@dataclass
class GibsClient:
    """A `layer_name` has the form `<layer>/<matrix set>`."""

    http: ProviderHttpClient
    base_url: str
    clock: Clock

    async def fetch_times(self, layer_name: str) -> list[datetime]:
        times = await self._fetch_listed_times(layer_name)
        # GIBS lists a time before its imagery exists.
        for _ in range(MAX_PROBE_COUNT):
            if not times or await self._has_imagery(layer_name, times[-1]):
                return times
            times.pop()
        raise ProviderError(
            f"{self.http.provider.name} has no imagery for its {MAX_PROBE_COUNT} newest times"
        )

    async def fetch_tile(self, layer_name: str, time: datetime, tile: TileIndex) -> bytes:
        layer, matrix_set = layer_name.split("/")
        path = f"/{layer}/default/{_format_time(time)}/{matrix_set}/{tile.z}/{tile.y}/{tile.x}.png"
        return validate_png(await self.http.fetch_response(self.base_url, path))

    async def _fetch_listed_times(self, layer_name: str) -> list[datetime]:
        layer, matrix_set = layer_name.split("/")
        end = self.clock().replace(second=0)
        # A start on the hour is also on the layer's 10-minute period.
        start = (end - HISTORY).replace(minute=0)
        time_range = f"{_format_time(start)}--{_format_time(end)}"
        path = f"/1.0.0/{layer}/default/{matrix_set}/all/{time_range}.xml"
        response = await self.http.fetch_response(self.base_url, path)
        with convert_time_list_errors(self.http.provider.name):
            domain = ElementTree.fromstring(response.body).findtext("DimensionDomain/Domain", "")
            return sorted(time for part in domain.split(",") for time in _expand_interval(part))

    async def _has_imagery(self, layer_name: str, time: datetime) -> bool:
        try:
            await self.fetch_tile(layer_name, time, TileIndex(0, 0, 0))
        except ProviderStatusError as error:
            if error.response.status_code == HTTPStatus.NOT_FOUND:
                return False
            raise
        return True


def _format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%SZ}"


def _parse_time(text: str) -> datetime:
    return datetime.fromisoformat(text.strip()).replace(tzinfo=UTC)


def _expand_interval(interval: str) -> list[datetime]:
    """Accept one instant, or `start/end/period` with an inclusive end."""
    if "/" not in interval:
        return [_parse_time(interval)]
    start_text, end_text, period_text = interval.split("/")
    period_match = PERIOD_PATTERN.fullmatch(period_text.strip())
    if period_match is None:
        raise ValueError(f"period must be in minutes, got {period_text!r}")
    start, period = _parse_time(start_text), timedelta(minutes=int(period_match[1]))
    step_count = (_parse_time(end_text) - start) // period
    return [start + index * period for index in range(step_count + 1)]
