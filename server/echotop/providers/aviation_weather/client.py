from datetime import timedelta
from typing import TypeVar

from pydantic import RootModel

from echotop.core.clock import Clock
from echotop.core.limits.call_budget import CallBudget, CallLimit
from echotop.core.provider_http.client import HttpClientFactory, Provider, QueryParams
from echotop.core.settings.aviation_weather import AviationWeatherSettings
from echotop.providers.aviation_weather.payloads import AirportPayload, MetarPayload

Row = TypeVar("Row")

AVIATION_SOURCE = "NOAA Aviation Weather Center"

# The provider truncates a result at this size, without a marker.
MAX_ROW_COUNT = 400
# Enough for 72 hours of a station that reports every 5 minutes.
MAX_PAGE_COUNT = 3


class AviationWeatherClient:
    def __init__(
        self,
        create_http: HttpClientFactory,
        settings: AviationWeatherSettings,
        budget: CallBudget,
        clock: Clock,
    ) -> None:
        # The provider sends no Retry-After, and blocks a client that continues after a 429.
        self.http = create_http(Provider(AVIATION_SOURCE, default_pause_seconds=60))
        self._base_url = settings.url
        self._budget = budget
        self._clock = clock
        self._api_limit = CallLimit(
            AVIATION_SOURCE,
            timedelta(minutes=1),
            settings.max_api_calls_per_minute,
            "AVIATION_WEATHER_MAX_API_CALLS_PER_MINUTE",
        )

    async def fetch_cache_file(self, file_name: str) -> bytes:
        path = f"/data/cache/{file_name}"
        return (await self.http.fetch_response(self._base_url, path, is_poll=True)).body

    async def fetch_geojson(self, product: str) -> bytes:
        """Poll a worldwide product. It bypasses the budget, which clients can exhaust."""
        path, params = f"/api/data/{product}", {"format": "geojson"}
        return (await self.http.fetch_response(self._base_url, path, params, is_poll=True)).body

    async def fetch_metar_history(self, station_id: str, hours: int) -> list[MetarPayload]:
        """Return the reports of the last `hours`. An original and its correction can both occur."""
        start_time = self._clock() - timedelta(hours=hours)
        params: dict[str, str | int] = {"ids": station_id, "hours": hours}
        rows: list[MetarPayload] = []
        for _ in range(MAX_PAGE_COUNT):
            page = await self._fetch_rows("metar", RootModel[list[MetarPayload]], params)
            rows += page
            if len(page) < MAX_ROW_COUNT:
                break
            oldest_time = min(row.obs_time for row in page)
            if oldest_time <= start_time:
                break
            params["date"] = f"{oldest_time:%Y-%m-%dT%H:%M:%SZ}"
        return [row for row in dict.fromkeys(rows) if row.obs_time >= start_time]

    async def fetch_airport(self, station_id: str) -> AirportPayload | None:
        params = {"ids": station_id}
        rows = await self._fetch_rows("airport", RootModel[list[AirportPayload]], params)
        return rows[0] if rows else None

    async def _fetch_rows(
        self, product: str, payload_type: type[RootModel[list[Row]]], params: QueryParams
    ) -> list[Row]:
        self.http.raise_if_busy(self._base_url)
        await self._budget.add_calls([self._api_limit], 1)
        response = await self.http.fetch_response(
            self._base_url, f"/api/data/{product}", {**params, "format": "json"}
        )
        # An empty result is status 204 without a body.
        return response.parse_json(payload_type).root if response.body else []
