from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache

from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from echotop.alerts.geometry import build_outline
from echotop.alerts.messages import AlertMessage
from echotop.alerts.schemas import Alert, AreaGeometry
from echotop.alerts.zone_store import ZONE_TOLERANCE_M, Zone


@dataclass(frozen=True)
class IndexedAlert:
    alert: Alert
    # The alert's own polygon, or the areas of those of its zones that have arrived.
    areas: list[BaseGeometry]
    tolerance_m: int
    missing_zone_ids: list[str]


class AlertIndex:
    """Finds alerts by area, and by zone ID for the zones whose geometry is missing."""

    def __init__(self, messages: list[AlertMessage], zones: Mapping[str, Zone]) -> None:
        self._entries = [_resolve_areas(message, zones) for message in messages]
        self._tree = STRtree([area for entry in self._entries for area in entry.areas])
        self._entry_indexes_by_area = [
            index for index, entry in enumerate(self._entries) for _ in entry.areas
        ]
        self._entry_indexes_by_missing_zone: dict[str, list[int]] = {}
        for index, entry in enumerate(self._entries):
            for zone_id in entry.missing_zone_ids:
                self._entry_indexes_by_missing_zone.setdefault(zone_id, []).append(index)

    @property
    def has_missing_zones(self) -> bool:
        return bool(self._entry_indexes_by_missing_zone)

    def find_active_alerts(
        self, area: BaseGeometry, now: datetime, zone_ids: Iterable[str] = ()
    ) -> list[IndexedAlert]:
        """Return the matches in the order of `messages`."""
        area_indexes = self._tree.query(area, predicate="intersects").tolist()
        indexes = {self._entry_indexes_by_area[area_index] for area_index in area_indexes}
        for zone_id in zone_ids:
            indexes.update(self._entry_indexes_by_missing_zone.get(zone_id, []))
        entries = (self._entries[index] for index in sorted(indexes))
        return [entry for entry in entries if entry.alert.expires > now]


def _resolve_areas(message: AlertMessage, zones: Mapping[str, Zone]) -> IndexedAlert:
    if message.area is not None:
        return IndexedAlert(message.alert, [message.area], tolerance_m=0, missing_zone_ids=[])
    known_zones = tuple(zones[zone_id] for zone_id in message.zone_ids if zone_id in zones)
    polygon = _build_zone_outline(known_zones) if known_zones else None
    return IndexedAlert(
        alert=message.alert.model_copy(update={"polygon": polygon}),
        areas=[zone.area for zone in known_zones],
        tolerance_m=ZONE_TOLERANCE_M,
        missing_zone_ids=[zone_id for zone_id in message.zone_ids if zone_id not in zones],
    )


# The union is the slow part of a rebuild, and most alerts keep their zones for hours.
@lru_cache(maxsize=2048)
def _build_zone_outline(zones: tuple[Zone, ...]) -> AreaGeometry:
    return build_outline([zone.area for zone in zones])
