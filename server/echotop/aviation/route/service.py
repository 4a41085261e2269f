import asyncio
from dataclasses import dataclass
from functools import partial

from echotop.aviation.aircraft_summaries import rank_aircraft_report
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.hazards.service import HazardService
from echotop.aviation.hazards.sources import build_feed_status
from echotop.aviation.latest_reports import ReportsByStation, decode_raw_report
from echotop.aviation.route import corridor
from echotop.aviation.route.nearby_stations import select_nearby_stations
from echotop.aviation.route.path import RouteLocation
from echotop.aviation.route.plan import RoutePlan, build_plan
from echotop.aviation.route.schemas import RouteAircraftReport, RouteStation, RouteWeather
from echotop.aviation.route.wind_service import WindService
from echotop.aviation.runway_service import RunwayService
from echotop.aviation.schemas import Station, StationRunways
from echotop.core.clock import Clock
from echotop.core.errors import LOAD_ERRORS
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.request_queue import RequestQueue
from echotop.geo.point_index import PointIndex
from echotop.providers.aviation_weather.client import AVIATION_SOURCE
from echotop.providers.aviation_weather.payloads import AircraftReportRow
from echotop.providers.open_meteo.client import FORECAST_SOURCE

MAX_AIRCRAFT_REPORT_COUNT = 20


@dataclass
class RouteService:
    """Only the station directory is required. Any other failure is reported in `sources`."""

    feeds: AviationFeeds
    hazards: HazardService
    runways: RunwayService
    winds: WindService
    queue: RequestQueue
    clock: Clock

    async def get_route(
        self, station_ids: list[str], altitude_ft: int, quota: ClientQuota
    ) -> RouteWeather:
        directory = await self.feeds.directory.get_snapshot()
        plan = build_plan(station_ids, altitude_ft, directory.data)
        metars, tafs, report_rows, hazards, (winds, wind_status), runways = await asyncio.gather(
            self.feeds.metars.find_snapshot(),
            self.feeds.tafs.find_snapshot(),
            self.feeds.aircraft_reports.find_snapshot(),
            self.hazards.list_current_advisories(),
            self.winds.get_winds(plan, quota.address),
            asyncio.gather(*(self._find_runways(item, quota) for item in station_ids)),
        )
        builder = StationBuilder(metars.data if metars else {}, tafs.data if tafs else {})
        nearby = select_nearby_stations(
            plan.path, directory.data, builder.metars, builder.tafs, self.clock()
        )
        matches = await self.queue.map_items(
            partial(corridor.match_advisory, plan), hazards.entries
        )
        reports = await self._list_reports(plan, report_rows.data) if report_rows else []
        now = self.clock()
        feed_sources = [
            *hazards.sources,
            build_feed_status("metars", metars, now),
            build_feed_status("tafs", tafs, now),
            build_feed_status("aircraft_reports", report_rows, now),
        ]
        fetch_times = [source.fetched_at for source in feed_sources if source.fetched_at]
        return RouteWeather(
            source=f"{AVIATION_SOURCE} and {FORECAST_SOURCE}",
            fetched_at=max(fetch_times, default=directory.fetched_at),
            altitude_ft=altitude_ft,
            distance_nm=plan.path.airport_distances_nm[-1],
            path=plan.path.list_points(),
            airports=builder.build_airports(plan, runways),
            nearby_stations=[
                builder.build_station(entry.station, location) for entry, location in nearby
            ],
            advisories=list(filter(None, matches)),
            aircraft_reports=reports[:MAX_AIRCRAFT_REPORT_COUNT],
            omitted_aircraft_report_count=len(reports[MAX_AIRCRAFT_REPORT_COUNT:]),
            winds=winds,
            is_in_gairmet_area=plan.is_in_contiguous_states,
            sources=[*feed_sources, wind_status],
        )

    async def _find_runways(self, station_id: str, quota: ClientQuota) -> StationRunways | None:
        try:
            return await self.runways.get_runways(station_id, quota)
        except LOAD_ERRORS:
            return None

    async def _list_reports(
        self, plan: RoutePlan, index: PointIndex[AircraftReportRow]
    ) -> list[RouteAircraftReport]:
        """Return urgent reports first, then other hazards, each newest first."""
        match_report = partial(corridor.match_aircraft_report, plan)
        matches = await self.queue.map_items(match_report, plan.path.list_in_corridor(index))
        return sorted(filter(None, matches), key=rank_aircraft_report, reverse=True)


@dataclass(frozen=True)
class StationBuilder:
    metars: ReportsByStation
    tafs: ReportsByStation

    def build_airports(
        self, plan: RoutePlan, runways: list[StationRunways | None]
    ) -> list[RouteStation]:
        distances_nm = plan.path.airport_distances_nm
        locations = [
            RouteLocation(*pair, 0) for pair in zip(plan.positions, distances_nm, strict=True)
        ]
        return list(map(self.build_station, plan.stations, locations, runways))

    def build_station(
        self, station: Station, location: RouteLocation, runways: StationRunways | None = None
    ) -> RouteStation:
        metar, taf = self.metars.get(station.icao), self.tafs.get(station.icao)
        return RouteStation(
            icao=station.icao,
            name=station.name,
            lat=location.position[0],
            lon=location.position[1],
            elevation_m=station.elevation_m,
            distance_nm=location.distance_nm,
            offset_nm=location.offset_nm,
            metar=decode_raw_report(metar) if metar else None,
            taf=decode_raw_report(taf) if taf else None,
            runways=runways,
        )
