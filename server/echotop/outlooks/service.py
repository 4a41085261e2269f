import asyncio
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedSnapshot
from echotop.geo.areas import build_bbox_area, build_cell_box, clip_area, convert_to_geojson
from echotop.geo.bbox import Bbox
from echotop.geo.grid import GridPoint
from echotop.geo.united_states import CONTIGUOUS_BOUNDS, UNITED_STATES_AREA
from echotop.outlooks.days import AreaSelector, build_days
from echotop.outlooks.feeds import RISK_SOURCES, OutlookFeeds
from echotop.outlooks.risk_files import Contour, RiskFile
from echotop.outlooks.schemas import (
    CellOutlooks,
    Cyclones,
    HazardOutlook,
    OutlookHazard,
    RiskArea,
    StormReports,
)
from echotop.outlooks.storm_reports import thin_reports

# Covers the margin within which the device counts a place as inside an area.
CLIP_MARGIN_DEG = 0.05
# An empty file has no expiry of its own.
MAX_EMPTY_FILE_AGE = timedelta(hours=1)
MAX_REPORT_AGE = timedelta(hours=24)


@dataclass
class OutlookService:
    feeds: OutlookFeeds
    clock: Clock

    async def get_cell_outlooks(self, point: GridPoint) -> CellOutlooks:
        if not _is_covered(point):
            return CellOutlooks(
                source="NOAA", fetched_at=self.clock(), is_in_coverage_area=False, outlooks=[]
            )
        feeds = self.feeds.risks
        snapshots = await asyncio.gather(*(feed.find_snapshot() for feed in feeds.values()))
        outlooks = [
            self._build_outlook(hazard, snapshot, partial(_clip_areas, point))
            for hazard, snapshot in zip(feeds, snapshots, strict=True)
            if snapshot
        ]
        if not outlooks:
            raise ProviderError("No outlook feed has loaded")
        fetched_at = min(outlook.fetched_at for outlook in outlooks)
        return CellOutlooks(
            source="NOAA", fetched_at=fetched_at, is_in_coverage_area=True, outlooks=outlooks
        )

    async def get_outlook_map(self, hazard: OutlookHazard) -> HazardOutlook:
        snapshot = await self.feeds.risks[hazard].get_snapshot()
        return self._build_outlook(hazard, snapshot, _list_areas)

    async def get_cyclones(self) -> Cyclones:
        snapshot = await self.feeds.cyclones.get_snapshot()
        return Cyclones(
            source="National Hurricane Center",
            fetched_at=snapshot.fetched_at,
            cyclones=snapshot.data,
        )

    async def get_storm_reports(self, bbox: Bbox) -> StormReports:
        snapshot = await self.feeds.storm_reports.get_snapshot()
        start = self.clock() - MAX_REPORT_AGE
        reports = [
            report
            for report in snapshot.data
            if report.time >= start and bbox.contains_point(report.lat, report.lon)
        ]
        return StormReports(
            source="NWS via Iowa Mesonet",
            fetched_at=snapshot.fetched_at,
            is_in_coverage_area=UNITED_STATES_AREA.intersects(build_bbox_area(bbox)),
            total_count=len(reports),
            reports=thin_reports(reports, bbox),
        )

    def _build_outlook(
        self,
        hazard: OutlookHazard,
        snapshot: FeedSnapshot[list[RiskFile]],
        select_areas: AreaSelector,
    ) -> HazardOutlook:
        source, now = RISK_SOURCES[hazard], self.clock()
        is_recent = now - snapshot.fetched_at < MAX_EMPTY_FILE_AGE
        files = [file for file in snapshot.data if file.period or is_recent]
        days = build_days(files, source.day_count, now, select_areas)
        return HazardOutlook(
            source=source.name, fetched_at=snapshot.fetched_at, hazard=hazard, days=days
        )


def _is_covered(point: GridPoint) -> bool:
    is_contiguous = CONTIGUOUS_BOUNDS.contains_point(point.lat, point.lon)
    return is_contiguous and UNITED_STATES_AREA.intersects(build_cell_box(point, 0))


def _list_areas(contours: list[Contour]) -> list[RiskArea]:
    return [contour.area for contour in contours]


def _clip_areas(point: GridPoint, contours: list[Contour]) -> list[RiskArea]:
    clip_box = build_cell_box(point, CLIP_MARGIN_DEG)
    return [
        contour.area.model_copy(update={"polygon": convert_to_geojson(clipped_area)})
        for contour in contours
        if (clipped_area := clip_area(contour.geometry, clip_box))
    ]
