import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime

from shapely.geometry.base import BaseGeometry

from echotop.alerts.catalog import AlertCatalog, CatalogSnapshot
from echotop.alerts.cell_zones import CellZoneLookup
from echotop.alerts.coverage import get_known_coverage
from echotop.alerts.gaps import Gap, GapKind
from echotop.alerts.map_result import MapResult
from echotop.alerts.national_warnings import build_national_warnings
from echotop.alerts.schemas import (
    AlertsResponse,
    CellAlert,
    CellAlerts,
    LocalArea,
    NationalWarnings,
)
from echotop.alerts.spatial_index import IndexedAlert
from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.geo.areas import build_bbox_area, build_cell_box, clip_area, convert_to_geojson
from echotop.geo.bbox import Bbox
from echotop.geo.grid import GridPoint
from echotop.providers.nws.client import NWS_SOURCE

logger = logging.getLogger(__name__)

# How long an alert that has already matched waits for the zones of its cell.
ZONE_LOOKUP_TIMEOUT_SECONDS = 2
# Absorbs the floating-point error of a position on the edge of its cell.
MATCH_MARGIN_DEG = 1e-6
# Keeps the clipped edges of a local area farther away than the error of a device position.
LOCAL_AREA_MARGIN_DEG = 0.1
# The alert of such a gap can match only by the zone IDs of the cell.
ZONE_LOOKUP_GAP_KINDS = (GapKind.PENDING_ZONE, GapKind.ZONE_WITHOUT_GEOMETRY)


@dataclass
class AlertsService:
    catalog: AlertCatalog
    zone_lookup: CellZoneLookup
    clock: Clock

    async def get_cell_alerts(self, point: GridPoint) -> CellAlerts:
        """Raise ProviderError instead of returning an empty list after an incomplete check."""
        is_covered = get_known_coverage(point)
        if is_covered is False:
            return self._build_outside_coverage()
        snapshot, now = await self.catalog.get_snapshot(), self.clock()
        cell = build_cell_box(point, MATCH_MARGIN_DEG)
        matches = snapshot.alerts.find_cell_alerts(cell, now)
        gaps = snapshot.gaps.find_gaps(cell, now)

        lookup_failure = None
        if not (is_covered or matches) or any(gap.kind in ZONE_LOOKUP_GAP_KINDS for gap in gaps):
            timeout_seconds = ZONE_LOOKUP_TIMEOUT_SECONDS if matches else None
            zones = await self.zone_lookup.get_zones(point, timeout_seconds)
            matches = snapshot.alerts.find_cell_alerts(cell, now, zones.zone_ids)
            if zones.error_message:
                lookup_failure = f"the point lookup failed with {zones.error_message}"
            elif not (is_covered or matches or zones.has_covered_sample):
                return self._build_outside_coverage()

        cause = snapshot.find_list_defect(now) or _find_gap_cause(gaps, matches) or lookup_failure
        if cause:
            logger.warning("An alert check is incomplete: %s", cause)
            if not matches:
                raise ProviderError(f"The alert check is incomplete: {cause}")
        return CellAlerts(
            source=NWS_SOURCE,
            fetched_at=snapshot.fetched_at,
            is_complete=cause is None,
            is_in_coverage_area=True,
            alerts=_build_cell_alerts(matches, point),
        )

    async def get_alert_map(self, bbox: Bbox) -> MapResult:
        snapshot = await self.catalog.get_snapshot()
        # A national area intersects thousands of zones.
        return await asyncio.to_thread(_build_map_result, snapshot, bbox, self.clock())

    async def get_national_warnings(self) -> NationalWarnings:
        return build_national_warnings(await self.catalog.get_snapshot(), self.clock())

    def _build_outside_coverage(self) -> CellAlerts:
        return CellAlerts(
            source=NWS_SOURCE,
            fetched_at=self.clock(),
            is_complete=True,
            is_in_coverage_area=False,
            alerts=[],
        )


def _find_gap_cause(gaps: list[Gap], matches: list[IndexedAlert]) -> str | None:
    """Return the cause of the first gap that makes the response for a cell incomplete."""
    matched_ids = {match.alert.id for match in matches}
    for gap in gaps:
        # A pending zone can lie between the cell's samples. So can a zone without geometry,
        # but its region would stay incomplete for days.
        is_unresolved = gap.kind is GapKind.PENDING_ZONE and gap.message.alert.id not in matched_ids
        if is_unresolved or gap.kind in (GapKind.UNREADABLE_ALERT, GapKind.OMITTED_ALERT):
            return gap.format_cause()
    return None


def _build_map_result(snapshot: CatalogSnapshot, bbox: Bbox, now: datetime) -> MapResult:
    area = build_bbox_area(bbox)
    is_complete = not (snapshot.find_list_defect(now) or snapshot.gaps.find_gaps(area, now))
    return MapResult(
        AlertsResponse(source=NWS_SOURCE, fetched_at=snapshot.fetched_at, is_complete=is_complete),
        snapshot.alerts.find_map_alerts(area, now),
    )


def _build_cell_alerts(matches: list[IndexedAlert], point: GridPoint) -> list[CellAlert]:
    clip_box = build_cell_box(point, LOCAL_AREA_MARGIN_DEG)
    return [
        CellAlert(**vars(match.alert), local_area=_build_local_area(match, clip_box))
        for match in matches
    ]


def _build_local_area(match: IndexedAlert, clip_box: BaseGeometry) -> LocalArea | None:
    area = clip_area(match.area, clip_box)
    if area.is_empty:
        return None
    return LocalArea(
        polygon=convert_to_geojson(area),
        tolerance_m=match.tolerance_m,
        is_partial=bool(match.missing_zone_ids),
    )
