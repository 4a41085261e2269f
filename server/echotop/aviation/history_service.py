from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from echotop.aviation.latest_reports import RETENTION_HOURS, RawReport, decode_raw_report
from echotop.aviation.schemas import MetarHistory
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.providers.aviation_weather.client import AVIATION_SOURCE, AviationWeatherClient
from echotop.reports.schemas import AviationReport

HISTORY_TTL = timedelta(minutes=5)
# A newer report arrives through the cache file, which takes precedence over this entry.
LAST_METAR_TTL = timedelta(hours=1)


@dataclass
class HistoryService:
    cache: ProviderCache
    client: AviationWeatherClient
    clock: Clock

    async def get_history(self, station_id: str, hours: int, quota: ClientQuota) -> MetarHistory:
        key = f"metar-history:v1:{station_id}:{hours}"
        load = partial(self._load_history, station_id, hours, HISTORY_TTL)
        return await self.cache.get_or_load(key, MetarHistory, load, quota)

    async def find_last_metar(self, station_id: str, quota: ClientQuota) -> AviationReport | None:
        """Return the last report of a station that is absent from the cache file."""
        key = f"last-metar:v1:{station_id}"
        load = partial(self._load_history, station_id, RETENTION_HOURS, LAST_METAR_TTL, max_count=1)
        history = await self.cache.get_or_load(key, MetarHistory, load, quota)
        return next(iter(history.reports), None)

    async def _load_history(
        self, station_id: str, hours: int, ttl: timedelta, max_count: int | None = None
    ) -> tuple[MetarHistory, datetime]:
        reports = (await self._fetch_reports(station_id, hours))[:max_count]
        history = MetarHistory(
            source=AVIATION_SOURCE, fetched_at=self.clock(), station_id=station_id, reports=reports
        )
        return history, history.fetched_at + ttl

    async def _fetch_reports(self, station_id: str, hours: int) -> list[AviationReport]:
        """Return reports newest first. For equal times, the latest `receipt_time` is kept."""
        rows = await self.client.fetch_metar_history(station_id, hours)
        reports_by_times: dict[tuple[datetime, datetime], AviationReport] = {}
        for row in sorted(rows, key=lambda row: row.receipt_time):
            report = decode_raw_report(RawReport(row.raw_ob, row.obs_time))
            # The provider can give a report from another day the `obs_time` of a current one.
            reports_by_times[row.obs_time, report.observed_at or row.obs_time] = report
        return [reports_by_times[times] for times in sorted(reports_by_times, reverse=True)]
