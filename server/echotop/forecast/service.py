from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock, compute_next_midnight
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.forecast.builder import build_forecast
from echotop.forecast.schemas import Forecast
from echotop.geo.grid import GridPoint
from echotop.providers.open_meteo.client import OpenMeteoClient

FORECAST_TTL = timedelta(minutes=15)


@dataclass
class ForecastService:
    cache: ProviderCache
    client: OpenMeteoClient
    clock: Clock

    async def get_forecast(
        self, point: GridPoint, elevation_m: int | None, quota: ClientQuota
    ) -> Forecast:
        async def load_forecast() -> tuple[Forecast, datetime]:
            rows = await self.client.fetch_forecast(point, elevation_m, quota.address)
            forecast = build_forecast(rows, self.clock())
            return forecast, compute_expiry(forecast)

        key = f"forecast:v1:{point.key}:{elevation_m}"
        return await self.cache.get_or_load(key, Forecast, load_forecast, quota)


def compute_expiry(forecast: Forecast) -> datetime:
    midnight = compute_next_midnight(forecast.fetched_at, ZoneInfo(forecast.time_zone))
    return min(forecast.fetched_at + FORECAST_TTL, midnight)
