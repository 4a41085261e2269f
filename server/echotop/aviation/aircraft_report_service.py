from dataclasses import dataclass
from functools import partial

from echotop.aviation.aircraft_summaries import rank_aircraft_report, summarize_aircraft_report
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.latest_reports import RawReport, decode_raw_report
from echotop.aviation.schemas import AircraftReportList, AircraftReportMap, NearbyAircraftReport
from echotop.core.errors import NotFoundError
from echotop.core.request_queue import RequestQueue
from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import LatLon, compute_true_bearing_deg
from echotop.geo.point_index import Neighbor
from echotop.providers.aviation_weather.client import AVIATION_SOURCE
from echotop.providers.aviation_weather.payloads import AircraftReportRow

MAX_MAP_REPORT_COUNT = 100


@dataclass
class AircraftReportService:
    feeds: AviationFeeds
    queue: RequestQueue

    async def get_reports(self, station_id: str, radius_nm: int) -> AircraftReportList:
        origin = await self._get_position(station_id)
        snapshot = await self.feeds.aircraft_reports.get_snapshot()
        neighbors = snapshot.data.list_within_radius(origin, radius_nm)
        reports = await self.queue.map_items(partial(_build_report, origin=origin), neighbors)
        return AircraftReportList(
            source=AVIATION_SOURCE,
            fetched_at=snapshot.fetched_at,
            station_id=station_id,
            radius_nm=radius_nm,
            reports=sorted(reports, key=lambda report: not report.is_urgent),
        )

    async def get_map(self, bbox: Bbox) -> AircraftReportMap:
        snapshot = await self.feeds.aircraft_reports.get_snapshot()
        reports = await self.queue.map_items(
            lambda entry: summarize_aircraft_report(*entry), snapshot.data.list_in_bbox(bbox)
        )
        return AircraftReportMap(
            source=AVIATION_SOURCE,
            fetched_at=snapshot.fetched_at,
            reports=sorted(reports, key=rank_aircraft_report, reverse=True)[:MAX_MAP_REPORT_COUNT],
            total_count=len(reports),
        )

    async def _get_position(self, station_id: str) -> LatLon:
        entry = (await self.feeds.directory.get_snapshot()).data.entries.get(station_id)
        if entry is None or entry.position is None:
            raise NotFoundError(
                f"stationId {station_id!r} has no known position", parameter="stationId"
            )
        return entry.position


def _build_report(neighbor: Neighbor[AircraftReportRow], origin: LatLon) -> NearbyAircraftReport:
    report = decode_raw_report(RawReport(neighbor.item.raw_text, neighbor.item.observation_time))
    return NearbyAircraftReport(
        **vars(report),
        lat=neighbor.position[0],
        lon=neighbor.position[1],
        distance_nm=round(neighbor.distance_nm, 1),
        bearing_deg=round(compute_true_bearing_deg(origin, neighbor.position)) % 360,
    )
