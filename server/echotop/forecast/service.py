from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.forecast.builder import build_forecast
from echotop.grid import GridPoint
from echotop.providers.open_meteo_forecast import OpenMeteoForecastClient

FORECAST_TTL = timedelta(minutes=15)


class ForecastService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._miss_limit = context.settings.miss_limits.forecast
        self._client = OpenMeteoForecastClient(context)

    async def get_forecast(self, point: GridPoint, elevation_m: int | None) -> CacheEntry:
        key = f"forecast:v1:{point.key}:{elevation_m}"
        return await self._cache.get_or_load(
            key, lambda: self._load_forecast(point, elevation_m), self._miss_limit
        )

    async def _load_forecast(self, point: GridPoint, elevation_m: int | None) -> CacheEntry:
        rows = await self._client.fetch_forecast(point, elevation_m)
        now = self._clock()
        expires_at = min(now + FORECAST_TTL, _get_next_midnight(now, rows.time_zone))
        return create_cache_entry(build_forecast(rows, now), expires_at)


def _get_next_midnight(now: datetime, time_zone: ZoneInfo) -> datetime:
    tomorrow = now.astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, time_zone)
