import math
from datetime import datetime
from functools import lru_cache

from shapely.geometry.base import BaseGeometry

from echotop.alerts.catalog import CatalogSnapshot
from echotop.alerts.gaps import GapKind
from echotop.alerts.schemas import Alert, NationalWarning, NationalWarnings
from echotop.alerts.spatial_index import AlertIndex
from echotop.geo.areas import WORLD_BOX
from echotop.providers.nws.alert_payloads import AlertSeverity
from echotop.providers.nws.client import NWS_SOURCE

LOW_SEVERITIES = (AlertSeverity.MODERATE, AlertSeverity.MINOR)
# A missing zone removes only geometry, which the list does not need.
MISSING_ALERT_GAP_KINDS = (GapKind.UNREADABLE_ALERT, GapKind.OMITTED_ALERT)


def build_national_warnings(snapshot: CatalogSnapshot, now: datetime) -> NationalWarnings:
    gaps = snapshot.gaps.find_gaps(WORLD_BOX, now)
    has_missing_alert = any(gap.kind in MISSING_ALERT_GAP_KINDS for gap in gaps)
    return NationalWarnings(
        source=NWS_SOURCE,
        fetched_at=snapshot.fetched_at,
        is_complete=not (snapshot.find_list_defect(now) or has_missing_alert),
        warnings=[item for item in _list_warnings(snapshot.alerts) if item.expires > now],
    )


@lru_cache(maxsize=1)
def _list_warnings(index: AlertIndex) -> list[NationalWarning]:
    return [
        NationalWarning(**vars(entry.alert), bbox=_format_bbox(entry.area))
        for entry in index.entries
        if _is_warning(entry.alert)
    ]


def _is_warning(alert: Alert) -> bool:
    """Include orders such as "Evacuation Immediate", which can lack a severity."""
    is_immediate_danger = alert.is_immediate and alert.severity not in LOW_SEVERITIES
    return alert.event.endswith("Warning") or (
        is_immediate_danger and not alert.event.endswith("Watch")
    )


def _format_bbox(area: BaseGeometry) -> str | None:
    if area.is_empty:
        return None
    west, south, east, north = area.bounds
    west, east = max(west, -180), min(east, 180)
    return f"{math.floor(west)},{math.floor(south)},{math.ceil(east)},{math.ceil(north)}"
