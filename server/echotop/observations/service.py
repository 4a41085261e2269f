from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.request_queue import RequestQueue
from echotop.observations.builder import StationHistory, build_series
from echotop.observations.schemas import ObservationSeries
from echotop.observations.timeline import ReceivedReport
from echotop.providers.aviation_weather.client import AVIATION_SOURCE, AviationWeatherClient

MIN_HOURS = 6
MAX_HOURS = 72
# The oldest value in a series needs an earlier one for its step check.
EXTRA_HISTORY_HOURS = 3
HISTORY_TTL = timedelta(minutes=5)


@dataclass
class ObservationService:
    """One provider call per station serves every value of `hours`."""

    cache: ProviderCache
    client: AviationWeatherClient
    clock: Clock
    queue: RequestQueue

    async def get_series(
        self, station_id: str, hours: int, quota: ClientQuota
    ) -> ObservationSeries:
        key, load = f"observation-history:v1:{station_id}", partial(self._load_history, station_id)
        history = await self.cache.get_or_load(key, StationHistory, load, quota)
        return await build_series(history, hours, self.queue)

    async def _load_history(self, station_id: str) -> tuple[StationHistory, datetime]:
        rows = await self.client.fetch_metar_history(station_id, MAX_HOURS + EXTRA_HISTORY_HOURS)
        now = self.clock()
        reports = [
            ReceivedReport(raw=row.raw_ob, time=row.obs_time, received_at=row.receipt_time)
            for row in rows
        ]
        history = StationHistory(
            source=AVIATION_SOURCE, fetched_at=now, station_id=station_id, reports=reports
        )
        return history, now + HISTORY_TTL
