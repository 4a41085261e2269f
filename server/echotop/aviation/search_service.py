from dataclasses import dataclass
from datetime import timedelta

from echotop.aviation.directory import DirectoryEntry
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.latest_reports import (
    ReportsByStation,
    decode_raw_report,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.schemas import StationSearch, StationSummary
from echotop.aviation.station_search import SearchResult, StationSearcher
from echotop.core.feeds.polled_feed import FeedSnapshot
from echotop.geo.grid import GridPoint
from echotop.providers.aviation_weather.client import AVIATION_SOURCE

STALE_METAR_AGE = timedelta(minutes=90)
MAX_NEAREST_COUNT = 6
# In a dense area, the last radius contains hundreds of stations.
NEAREST_RADII_NM = (50, 150)


@dataclass
class SearchService:
    feeds: AviationFeeds

    async def search_by_text(self, query: str) -> StationSearch:
        metars = await self.feeds.metars.get_snapshot()
        directory = (await self.feeds.directory.get_snapshot()).data
        return _build_search(StationSearcher(directory, metars.data).search_text(query), metars)

    async def search_near_point(self, point: GridPoint) -> StationSearch:
        """Return the nearest stations whose METAR is not stale."""
        metars = await self.feeds.metars.get_snapshot()
        index = (await self.feeds.directory.get_snapshot()).data.index
        cutoff = metars.fetched_at - STALE_METAR_AGE
        for radius_nm in NEAREST_RADII_NM:
            entries = [
                neighbor.item
                for neighbor in index.list_within_radius((point.lat, point.lon), radius_nm)
                if has_report_since(metars.data, neighbor.item.station.icao, cutoff)
            ]
            if len(entries) >= MAX_NEAREST_COUNT:
                break
        return _build_search(SearchResult(entries[:MAX_NEAREST_COUNT], {}), metars)


def _build_search(result: SearchResult, metars: FeedSnapshot[ReportsByStation]) -> StationSearch:
    return StationSearch(
        source=AVIATION_SOURCE,
        fetched_at=metars.fetched_at,
        stations=[_summarize_station(entry, metars.data) for entry in result.entries],
        station_ids_by_code=result.station_ids_by_code,
    )


def _summarize_station(entry: DirectoryEntry, metars: ReportsByStation) -> StationSummary:
    raw_report = metars.get(entry.station.icao)
    metar = decode_raw_report(raw_report) if raw_report else None
    return StationSummary(
        **vars(entry.station),
        iata=entry.iata_id,
        category=metar.category if metar else None,
        observed_at=metar.observed_at if metar else None,
        weather_codes=list_weather_codes(metar) if metar else [],
    )
