import gzip
from datetime import timedelta

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.observations.builder import StationHistory, build_series
from echotop.observations.timeline import ReceivedReport
from echotop.providers.aviation_weather.api_client import AviationWeatherApiClient
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE

MIN_HOURS = 6
MAX_HOURS = 72
# The oldest value in a series needs an earlier one for its step check.
EXTRA_HISTORY_HOURS = 3
HISTORY_TTL = timedelta(minutes=5)


class ObservationService:
    """One provider call per station serves every value of `hours`."""

    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._miss_limit = context.settings.miss_limits.aviation
        self._client = AviationWeatherApiClient(context)

    async def get_series(self, station_id: str, hours: int) -> CacheEntry:
        history_entry = await self._cache.get_or_load(
            f"observation-history:v1:{station_id}",
            lambda: self._load_history(station_id),
            self._miss_limit,
        )

        def build_entry() -> CacheEntry:
            history = StationHistory.model_validate_json(gzip.decompress(history_entry.gzip_body))
            return create_cache_entry(build_series(history, hours), history_entry.expires_at)

        return self._cache.get_or_build(f"observations:v1:{station_id}:{hours}", build_entry)

    async def _load_history(self, station_id: str) -> CacheEntry:
        rows = await self._client.fetch_metar_history(station_id, MAX_HOURS + EXTRA_HISTORY_HOURS)
        now = self._clock()
        reports = [
            ReceivedReport(raw=row.raw_ob, time=row.obs_time, received_at=row.receipt_time)
            for row in rows
        ]
        history = StationHistory(
            source=AVIATION_SOURCE, fetched_at=now, station_id=station_id, reports=reports
        )
        return create_cache_entry(history, now + HISTORY_TTL)
