import gzip
from datetime import datetime, timedelta

from echotop.aviation.latest_reports import RETENTION_HOURS, RawReport, decode_raw_report
from echotop.aviation.schemas import MetarHistory
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.providers.aviation_weather.api_client import AviationWeatherApiClient
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE
from echotop.reports.schemas import AviationReport

HISTORY_TTL = timedelta(minutes=5)
# A newer report arrives through the cache file, which takes precedence over this entry.
LAST_METAR_TTL = timedelta(hours=1)


class HistoryService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._miss_limit = context.settings.miss_limits.aviation
        self._client = AviationWeatherApiClient(context)

    async def get_history(self, station_id: str, hours: int) -> CacheEntry:
        async def load_entry() -> CacheEntry:
            reports = await self._fetch_reports(station_id, hours)
            return self._create_entry(station_id, reports, HISTORY_TTL)

        key = f"metar-history:v1:{station_id}:{hours}"
        return await self._cache.get_or_load(key, load_entry, self._miss_limit)

    async def find_last_metar(self, station_id: str) -> AviationReport | None:
        """Return the last report of a station that is absent from the cache file."""

        async def load_entry() -> CacheEntry:
            reports = await self._fetch_reports(station_id, RETENTION_HOURS)
            return self._create_entry(station_id, reports[:1], LAST_METAR_TTL)

        key = f"last-metar:v1:{station_id}"
        entry = await self._cache.get_or_load(key, load_entry, self._miss_limit)
        history = MetarHistory.model_validate_json(gzip.decompress(entry.gzip_body))
        return next(iter(history.reports), None)

    async def _fetch_reports(self, station_id: str, hours: int) -> list[AviationReport]:
        """Return the newest first. The version received last replaces others of the same time."""
        rows = await self._client.fetch_metar_history(station_id, hours)
        reports_by_times: dict[tuple[datetime, datetime], AviationReport] = {}
        for row in sorted(rows, key=lambda row: row.receipt_time):
            report = decode_raw_report(RawReport(row.raw_ob, row.obs_time))
            # The provider can give a report from another day the `obs_time` of a current one.
            reports_by_times[row.obs_time, report.observed_at or row.obs_time] = report
        return [reports_by_times[times] for times in sorted(reports_by_times, reverse=True)]

    def _create_entry(
        self, station_id: str, reports: list[AviationReport], ttl: timedelta
    ) -> CacheEntry:
        now = self._clock()
        history = MetarHistory(
            source=AVIATION_SOURCE,
            fetched_at=now,
            station_id=station_id,
            reports=reports,
        )
        return create_cache_entry(history, now + ttl)
