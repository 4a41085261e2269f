from dataclasses import dataclass

from shapely.geometry.base import BaseGeometry

from echotop.alerts.catalog import AlertCatalog
from echotop.alerts.cell_zones import CellZoneLookup
from echotop.alerts.coverage import is_within_coverage_bounds
from echotop.alerts.schemas import AlertMap, CellAlert, CellAlerts, LocalArea
from echotop.alerts.spatial_index import IndexedAlert
from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.geo.areas import build_bbox_area, build_cell_box, convert_to_geojson, merge_areas
from echotop.geo.bbox import Bbox
from echotop.geo.grid import GridPoint
from echotop.providers.nws.client import NWS_SOURCE

# How long an alert that has already matched waits for the zones of its cell.
ZONE_LOOKUP_TIMEOUT_SECONDS = 2
# Absorbs the floating-point error of a position on the edge of its cell.
MATCH_MARGIN_DEG = 1e-6
# Keeps the clipped edges of a local area farther away than the error of a device position.
LOCAL_AREA_MARGIN_DEG = 0.1


@dataclass
class AlertsService:
    catalog: AlertCatalog
    zone_lookup: CellZoneLookup
    clock: Clock

    async def get_cell_alerts(self, point: GridPoint) -> CellAlerts:
        """Raise ProviderError instead of returning an empty list after an incomplete check."""
        if not is_within_coverage_bounds(point):
            return self._build_outside_coverage()
        snapshot = await self.catalog.get_snapshot()
        index, now = snapshot.index, self.clock()
        cell = build_cell_box(point, MATCH_MARGIN_DEG)
        matches = index.find_active_alerts(cell, now)
        is_complete = snapshot.is_current(now) and not snapshot.has_dropped_alert_near(cell, now)

        has_missing_zones = index.has_missing_zones_near(cell)
        if has_missing_zones or not matches:
            timeout_seconds = ZONE_LOOKUP_TIMEOUT_SECONDS if matches else None
            zones = await self.zone_lookup.get_zones(point, timeout_seconds)
            if has_missing_zones:
                matches = index.find_active_alerts(cell, now, zones.zone_ids)
                # A zone that lies between the cell's samples matches only by its geometry.
                has_pending_zone = any(
                    snapshot.has_pending_zone_near(alert, cell)
                    for alert in index.list_unmatched_alerts(matches, now)
                )
                is_complete = is_complete and zones.is_complete and not has_pending_zone
            if not matches and not zones.has_covered_sample:
                if zones.is_complete:
                    return self._build_outside_coverage()
                is_complete = False

        if not matches and not is_complete:
            raise ProviderError("The alert list is outdated or incomplete for the grid cell")
        return CellAlerts(
            source=NWS_SOURCE,
            fetched_at=snapshot.fetched_at,
            is_complete=is_complete,
            is_in_coverage_area=True,
            alerts=_build_cell_alerts(matches, point),
        )

    async def get_alert_map(self, bbox: Bbox) -> AlertMap:
        snapshot = await self.catalog.get_snapshot()
        index, now, area = snapshot.index, self.clock(), build_bbox_area(bbox)
        return AlertMap(
            source=NWS_SOURCE,
            fetched_at=snapshot.fetched_at,
            is_complete=snapshot.is_current(now)
            and not index.has_missing_zones_near(area)
            and not snapshot.has_dropped_alert_near(area, now),
            alerts=[match.alert for match in index.find_active_alerts(area, now)],
        )

    def _build_outside_coverage(self) -> CellAlerts:
        return CellAlerts(
            source=NWS_SOURCE,
            fetched_at=self.clock(),
            is_complete=True,
            is_in_coverage_area=False,
            alerts=[],
        )


def _build_cell_alerts(matches: list[IndexedAlert], point: GridPoint) -> list[CellAlert]:
    clip_box = build_cell_box(point, LOCAL_AREA_MARGIN_DEG)
    return [
        CellAlert(**vars(match.alert), local_area=_build_local_area(match, clip_box))
        for match in matches
    ]


def _build_local_area(match: IndexedAlert, clip_box: BaseGeometry) -> LocalArea | None:
    area = merge_areas([match.area.intersection(clip_box)])
    if area.is_empty:
        return None
    return LocalArea(
        polygon=convert_to_geojson(area),
        tolerance_m=match.tolerance_m,
        is_partial=bool(match.missing_zone_ids),
    )
