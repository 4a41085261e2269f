import asyncio
from datetime import datetime, timedelta

from echotop.aviation.directory import StationDirectory
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.latest_reports import (
    ReportsByStation,
    decode_raw_report,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.map_layout import MapLayout
from echotop.aviation.schemas import MapStation, StationMap
from echotop.aviation.severity import compute_severity
from echotop.core.feeds.polled_feed import FeedSnapshot
from echotop.core.request_queue import RequestQueue
from echotop.geo.bbox import Bbox
from echotop.providers.aviation_weather.client import AVIATION_SOURCE

MAX_MAP_ZOOM = 10
MAX_MAP_STATION_COUNT = 300
MAX_REPORT_AGE = timedelta(hours=3)


class MapService:
    def __init__(self, feeds: AviationFeeds, queue: RequestQueue) -> None:
        self._feeds = feeds
        self._queue = queue
        self._layout = MapLayout({}, {})
        self._layout_key: tuple[datetime, datetime] | None = None
        self._layout_lock = asyncio.Lock()

    async def prepare_layout(self) -> None:
        """Rank the new METARs before a request does. Ranking all of them takes about 2 seconds."""
        metars = await self._feeds.metars.get_snapshot()
        directory = await self._feeds.directory.get_snapshot()
        async with self._layout_lock:
            await self._get_layout(metars, directory)

    async def get_map(self, bbox: Bbox, zoom: int, *, is_thinned: bool = True) -> StationMap:
        metars = await self._feeds.metars.get_snapshot()
        directory = await self._feeds.directory.get_snapshot()
        async with self._layout_lock:
            layout = await self._get_layout(metars, directory)

        def build_station(station_id: str, *overlapped_ids: str) -> MapStation:
            raw_report = metars.data[station_id]
            report = decode_raw_report(raw_report)
            lat, lon = layout.positions[station_id]
            return MapStation(
                icao=station_id,
                name=directory.data.entries[station_id].station.name,
                lat=lat,
                lon=lon,
                raw=report.raw,
                observed_at=report.observed_at or raw_report.time,
                category=report.category,
                ceiling_ft=report.ceiling_ft,
                is_ceiling_known=report.is_ceiling_known,
                cloud_layers=report.cloud_layers,
                visibility=report.visibility,
                wind=report.wind,
                weather_codes=list_weather_codes(report),
                overlapped_stations=[build_station(other_id) for other_id in overlapped_ids],
            )

        station_ids = layout.list_station_ids(bbox)
        if is_thinned:
            groups = _select_marker_groups(layout, station_ids, zoom)
        else:
            groups = [[station_id] for station_id in station_ids]
        stations = await self._queue.map_items(
            lambda group: build_station(*group), groups[:MAX_MAP_STATION_COUNT]
        )
        return StationMap(
            source=AVIATION_SOURCE,
            fetched_at=metars.fetched_at,
            total_count=len(station_ids),
            stations=stations,
        )

    async def _get_layout(
        self, metars: FeedSnapshot[ReportsByStation], directory: FeedSnapshot[StationDirectory]
    ) -> MapLayout:
        """Build the layout once per pair of snapshots."""
        layout_key = (metars.fetched_at, directory.fetched_at)
        if layout_key != self._layout_key:
            cutoff = metars.fetched_at - MAX_REPORT_AGE
            positions = {
                station_id: entry.position
                for station_id, entry in directory.data.entries.items()
                if entry.position and has_report_since(metars.data, station_id, cutoff)
            }
            severities = await self._queue.map_items(
                lambda key: (key, compute_severity(metars.data, key, metars.fetched_at)), positions
            )
            self._layout, self._layout_key = MapLayout(positions, dict(severities)), layout_key
        return self._layout


def _select_marker_groups(layout: MapLayout, station_ids: list[str], zoom: int) -> list[list[str]]:
    groups = layout.get_groups(zoom)
    if zoom < MAX_MAP_ZOOM:
        return [_thin_group(layout, groups[key]) for key in station_ids if groups[key][0] == key]
    # No higher zoom can reveal an overlapped station, so its marker includes it.
    marker_ids = dict.fromkeys(groups[station_id][0] for station_id in station_ids)
    return [groups[marker_id] for marker_id in marker_ids]


def _thin_group(layout: MapLayout, group: list[str]) -> list[str]:
    """Keep the marker's station and, if that has no hazardous weather, the first that has."""
    marker_id = group[0]
    hazard_id = next((key for key in group if layout.severities[key].has_hazard), marker_id)
    return [marker_id] if hazard_id == marker_id else [marker_id, hazard_id]
