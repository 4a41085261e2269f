from datetime import datetime, timedelta

from cachetools import LRUCache

from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.latest_reports import (
    RawReport,
    decode_raw_report,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.map_thinning import thin_stations
from echotop.aviation.schemas import MapStation, StationMap
from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import LatLon
from echotop.providers.aviation_weather.client import AVIATION_SOURCE

MAX_MAP_ZOOM = 10
MAX_MAP_STATION_COUNT = 300
MAX_REPORT_AGE = timedelta(hours=3)


class MapService:
    def __init__(self, feeds: AviationFeeds) -> None:
        self._feeds = feeds
        self._thinned_ids: LRUCache[tuple[datetime, int], set[str]] = LRUCache(MAX_MAP_ZOOM + 1)

    async def get_map(self, bbox: Bbox, zoom: int) -> StationMap:
        metars = await self._feeds.metars.get_snapshot()
        directory = (await self._feeds.directory.get_snapshot()).data
        cutoff = metars.fetched_at - MAX_REPORT_AGE
        positions = {
            station_id: entry.position
            for station_id, entry in directory.entries.items()
            if entry.position and has_report_since(metars.data, station_id, cutoff)
        }
        # Thinning covers the world, so that panning does not change which stations are shown.
        thinning_key = (metars.fetched_at, zoom)
        if thinning_key not in self._thinned_ids:
            self._thinned_ids[thinning_key] = thin_stations(positions, zoom)
        thinned_ids = self._thinned_ids[thinning_key]
        ids_in_bbox = [key for key, position in positions.items() if bbox.contains_point(*position)]
        shown_ids = [station_id for station_id in ids_in_bbox if station_id in thinned_ids]
        return StationMap(
            source=AVIATION_SOURCE,
            fetched_at=metars.fetched_at,
            total_count=len(ids_in_bbox),
            stations=[
                _build_map_station(key, positions[key], metars.data[key])
                for key in shown_ids[:MAX_MAP_STATION_COUNT]
            ],
        )


def _build_map_station(station_id: str, position: LatLon, raw_report: RawReport) -> MapStation:
    report = decode_raw_report(raw_report)
    return MapStation(
        icao=station_id,
        lat=position[0],
        lon=position[1],
        raw=report.raw,
        observed_at=report.observed_at or raw_report.time,
        category=report.category,
        wind=report.wind,
        weather_codes=list_weather_codes(report),
    )
