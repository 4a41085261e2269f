"""The Aviation Weather Center's data API, for what its cache files lack."""

from datetime import timedelta
from http import HTTPStatus
from typing import TypeVar

from pydantic import RootModel

from echotop.context import AppContext
from echotop.providers.aviation_weather.endpoint import create_http_client
from echotop.providers.aviation_weather.payloads import AirportPayload, MetarPayload
from echotop.providers.aviation_weather.rate_limiter import ApiRateLimiter
from echotop.providers.http import ProviderStatusError, QueryParams

Row = TypeVar("Row")

# The provider truncates a result at this size, without a marker.
MAX_ROW_COUNT = 400
# Enough for 72 hours of a station that reports every 5 minutes.
MAX_PAGE_COUNT = 3


class AviationWeatherApiClient:
    """All instances, in all processes, share one rate limit."""

    def __init__(self, context: AppContext) -> None:
        self._clock = context.clock
        self._http = create_http_client(context)
        self._rate_limiter = ApiRateLimiter(context)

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
        await self._rate_limiter.reserve_call()
        try:
            response = await self._http.fetch_response(
                f"/api/data/{product}", {**params, "format": "json"}
            )
        except ProviderStatusError as error:
            # The provider sends no Retry-After, and blocks a client that continues.
            if error.provider_status_code == HTTPStatus.TOO_MANY_REQUESTS:
                await self._rate_limiter.exhaust_window()
            raise
        # An empty result is status 204 without a body.
        return self._http.parse_json(response, payload_type).root if response.body else []
