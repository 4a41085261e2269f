import asyncio
from contextlib import suppress
from typing import TypeVar

from echotop.aviation.directory import StationDirectory
from echotop.aviation.feeds import FEED_RESPONSE_TTL, AviationFeeds
from echotop.aviation.history_service import HistoryService
from echotop.aviation.latest_reports import RawReport, decode_raw_report
from echotop.aviation.schemas import Station, StationLookup, StationReports
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.errors import DatabaseUnavailableError, ProviderError, RateLimitError
from echotop.feeds.polled_feed import FeedSnapshot, PolledFeed
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE
from echotop.reports.schemas import AviationReport

Data = TypeVar("Data")


class LookupService:
    """Current reports by station ID. Only the METAR feed is required for an answer."""

    def __init__(self, context: AppContext, feeds: AviationFeeds, history: HistoryService) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._feeds = feeds
        self._history = history

    async def get_reports(self, station_ids: list[str]) -> CacheEntry:
        metars, tafs, directory_snapshot = await asyncio.gather(
            self._feeds.metars.get_snapshot(),
            _get_optional_snapshot(self._feeds.tafs),
            _get_optional_snapshot(self._feeds.directory),
        )
        directory = directory_snapshot.data if directory_snapshot else {}
        absent_ids = [station_id for station_id in station_ids if station_id not in metars.data]
        last_metars, unavailable_ids = await self._find_last_metars(absent_ids, directory)

        def build_station(station_id: str) -> StationReports:
            entry = directory.get(station_id)
            return StationReports(
                **vars(entry.station if entry else Station(icao=station_id)),
                metar=_decode_optional(metars.data.get(station_id)) or last_metars.get(station_id),
                taf=_decode_optional(tafs.data.get(station_id) if tafs else None),
            )

        def build_entry() -> CacheEntry:
            stations = [item for item in map(build_station, station_ids) if item.metar or item.taf]
            known_ids = [*(station.icao for station in stations), *unavailable_ids]
            lookup = StationLookup(
                source=AVIATION_SOURCE,
                fetched_at=metars.fetched_at,
                taf_fetched_at=tafs.fetched_at if tafs else None,
                stations=stations,
                not_found_ids=[item for item in station_ids if item not in known_ids],
                unavailable_ids=unavailable_ids,
            )
            return create_cache_entry(lookup, self._clock() + FEED_RESPONSE_TTL)

        key = f"aviation:{metars.fetched_at}:{station_ids}:{unavailable_ids}"
        return self._cache.get_or_build(key, build_entry)

    async def _find_last_metars(
        self, station_ids: list[str], directory: StationDirectory
    ) -> tuple[dict[str, AviationReport | None], list[str]]:
        """Return reports that predate this process, and the IDs whose lookup failed."""
        # A mistyped ID must not use up the provider's rate limit.
        reporting_ids = [
            station_id
            for station_id in station_ids
            if station_id in directory and directory[station_id].issues_reports
        ]
        last_metars: dict[str, AviationReport | None] = {}

        async def store_last_metar(station_id: str) -> None:
            with suppress(ProviderError, RateLimitError, DatabaseUnavailableError):
                last_metars[station_id] = await self._history.find_last_metar(station_id)

        await asyncio.gather(*map(store_last_metar, reporting_ids))
        return last_metars, [item for item in reporting_ids if item not in last_metars]


async def _get_optional_snapshot(feed: PolledFeed[Data]) -> FeedSnapshot[Data] | None:
    try:
        return await feed.get_snapshot()
    except ProviderError:
        return None


def _decode_optional(raw_report: RawReport | None) -> AviationReport | None:
    return decode_raw_report(raw_report) if raw_report else None
