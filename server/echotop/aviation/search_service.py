from collections.abc import Callable
from datetime import timedelta

from echotop.aviation.directory import DirectoryEntry, StationDirectory
from echotop.aviation.feeds import FEED_RESPONSE_TTL, AviationFeeds
from echotop.aviation.latest_reports import (
    ReportsByStation,
    decode_raw_report,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.schemas import StationSearch, StationSummary
from echotop.aviation.station_search import find_matching_stations, find_nearest_stations
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.feeds.polled_feed import FeedSnapshot
from echotop.grid import GridPoint
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE

MetarSnapshot = FeedSnapshot[ReportsByStation]
EntrySelector = Callable[[StationDirectory, MetarSnapshot], list[DirectoryEntry]]

STALE_METAR_AGE = timedelta(minutes=90)


class SearchService:
    def __init__(self, context: AppContext, feeds: AviationFeeds) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._feeds = feeds

    async def search_by_text(self, query: str) -> CacheEntry:
        def select_entries(
            directory: StationDirectory, metars: MetarSnapshot
        ) -> list[DirectoryEntry]:
            # Some stations report although the directory says that they do not.
            entries = (
                entry
                for station_id, entry in directory.items()
                if entry.issues_reports or station_id in metars.data
            )
            return find_matching_stations(entries, query)

        return await self._get_stations(f"query:{query}", select_entries)

    async def search_near_point(self, point: GridPoint) -> CacheEntry:
        """Return the nearest stations whose METAR is not stale."""

        def select_entries(
            directory: StationDirectory, metars: MetarSnapshot
        ) -> list[DirectoryEntry]:
            cutoff = metars.fetched_at - STALE_METAR_AGE
            entries = (
                entry
                for station_id, entry in directory.items()
                if has_report_since(metars.data, station_id, cutoff)
            )
            return find_nearest_stations(entries, (point.lat, point.lon))

        return await self._get_stations(f"grid:{point.key}", select_entries)

    async def _get_stations(self, key: str, select_entries: EntrySelector) -> CacheEntry:
        metars = await self._feeds.metars.get_snapshot()
        directory = await self._feeds.directory.get_snapshot()

        def build_entry() -> CacheEntry:
            entries = select_entries(directory.data, metars)
            search = StationSearch(
                source=AVIATION_SOURCE,
                fetched_at=metars.fetched_at,
                stations=[_summarize_station(entry, metars.data) for entry in entries],
            )
            return create_cache_entry(search, self._clock() + FEED_RESPONSE_TTL)

        return self._cache.get_or_build(f"aviation-search:{metars.fetched_at}:{key}", build_entry)


def _summarize_station(entry: DirectoryEntry, metars: ReportsByStation) -> StationSummary:
    station = entry.station
    if station.icao not in metars:
        return StationSummary(
            **vars(station), iata=entry.iata_id, category=None, observed_at=None, weather_codes=[]
        )
    metar = decode_raw_report(metars[station.icao])
    return StationSummary(
        **vars(station),
        iata=entry.iata_id,
        category=metar.category,
        observed_at=metar.observed_at,
        weather_codes=list_weather_codes(metar),
    )
