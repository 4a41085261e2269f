import asyncio
from contextlib import suppress
from dataclasses import dataclass

from echotop.aviation.directory import DirectoryEntry
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.history_service import HistoryService
from echotop.aviation.latest_reports import RawReport, decode_raw_report
from echotop.aviation.schemas import Station, StationLookup, StationReports
from echotop.core.errors import LOAD_ERRORS
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.request_queue import RequestQueue
from echotop.providers.aviation_weather.client import AVIATION_SOURCE
from echotop.reports.schemas import AviationReport


@dataclass
class LookupService:
    """Current reports by station ID. Only the METAR feed is required for a response."""

    feeds: AviationFeeds
    history: HistoryService
    queue: RequestQueue

    async def get_reports(self, station_ids: list[str], quota: ClientQuota) -> StationLookup:
        metars, tafs, directory_snapshot = await asyncio.gather(
            self.feeds.metars.get_snapshot(),
            self.feeds.tafs.find_snapshot(),
            self.feeds.directory.find_snapshot(),
        )
        directory = directory_snapshot.data.entries if directory_snapshot else {}
        absent_ids = [station_id for station_id in station_ids if station_id not in metars.data]
        last_metars, unavailable_ids = await self._find_last_metars(absent_ids, directory, quota)

        def build_station(station_id: str) -> StationReports:
            entry = directory.get(station_id)
            return StationReports(
                **vars(entry.station if entry else Station(icao=station_id)),
                metar=_decode_optional(metars.data.get(station_id)) or last_metars.get(station_id),
                taf=_decode_optional(tafs.data.get(station_id) if tafs else None),
            )

        candidates = await self.queue.map_items(build_station, station_ids)
        stations = [item for item in candidates if item.metar or item.taf]
        known_ids = [*(station.icao for station in stations), *unavailable_ids]
        return StationLookup(
            source=AVIATION_SOURCE,
            fetched_at=metars.fetched_at,
            taf_fetched_at=tafs.fetched_at if tafs else None,
            stations=stations,
            not_found_ids=[item for item in station_ids if item not in known_ids],
            unavailable_ids=unavailable_ids,
        )

    async def _find_last_metars(
        self, station_ids: list[str], directory: dict[str, DirectoryEntry], quota: ClientQuota
    ) -> tuple[dict[str, AviationReport | None], list[str]]:
        """Return reports that predate this process, and the IDs whose lookup failed."""
        # An unknown station ID must not consume the provider's rate limit.
        reporting_ids = [
            station_id
            for station_id in station_ids
            if station_id in directory and directory[station_id].issues_reports
        ]
        last_metars: dict[str, AviationReport | None] = {}

        async def store_last_metar(station_id: str) -> None:
            with suppress(*LOAD_ERRORS):
                last_metars[station_id] = await self.history.find_last_metar(station_id, quota)

        await asyncio.gather(*map(store_last_metar, reporting_ids))
        return last_metars, [item for item in reporting_ids if item not in last_metars]


def _decode_optional(raw_report: RawReport | None) -> AviationReport | None:
    return decode_raw_report(raw_report) if raw_report else None
