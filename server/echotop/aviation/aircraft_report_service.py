from echotop.aviation.distances import Neighbor, list_within_radius
from echotop.aviation.feeds import FEED_RESPONSE_TTL, AviationFeeds
from echotop.aviation.latest_reports import RawReport, decode_raw_report
from echotop.aviation.schemas import AircraftReportList, NearbyAircraftReport
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.errors import NotFoundError
from echotop.geodesy import LatLon, compute_true_bearing_deg
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE
from echotop.providers.aviation_weather.payloads import AircraftReportRow


class AircraftReportService:
    def __init__(self, context: AppContext, feeds: AviationFeeds) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._feeds = feeds

    async def get_reports(self, station_id: str, radius_nm: int) -> CacheEntry:
        origin = await self._get_position(station_id)
        snapshot = await self._feeds.aircraft_reports.get_snapshot()

        def build_entry() -> CacheEntry:
            candidates = (
                ((row.latitude, row.longitude), row)
                for row in snapshot.data
                if row.latitude is not None
            )
            neighbors = list_within_radius(candidates, origin, radius_nm)
            reports = [_build_report(neighbor, origin) for neighbor in neighbors]
            report_list = AircraftReportList(
                source=AVIATION_SOURCE,
                fetched_at=snapshot.fetched_at,
                station_id=station_id,
                radius_nm=radius_nm,
                reports=sorted(reports, key=lambda report: not report.is_urgent),
            )
            return create_cache_entry(report_list, self._clock() + FEED_RESPONSE_TTL)

        key = f"aircraft-reports:{snapshot.fetched_at}:{station_id}:{radius_nm}"
        return self._cache.get_or_build(key, build_entry)

    async def _get_position(self, station_id: str) -> LatLon:
        entry = (await self._feeds.directory.get_snapshot()).data.get(station_id)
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
