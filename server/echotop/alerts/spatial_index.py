from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime

from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from echotop.alerts.geometry import build_outline
from echotop.alerts.messages import AlertMessage
from echotop.alerts.schemas import Alert, AreaGeometry
from echotop.alerts.zone_regions import can_zones_intersect, get_statewide_zone_id
from echotop.alerts.zone_store import ZONE_TOLERANCE_M, Zone

Outlines = Mapping[tuple[Zone, ...], AreaGeometry]


@dataclass(frozen=True)
class IndexedAlert:
    alert: Alert
    # The alert's own polygon, or the areas of those of its zones that have arrived.
    areas: list[BaseGeometry]
    tolerance_m: int
    missing_zone_ids: list[str]


class AlertIndex:
    """Finds alerts by area, and by zone ID for the zones whose geometry is missing."""

    def __init__(
        self, messages: list[AlertMessage], zones: Mapping[str, Zone], earlier_outlines: Outlines
    ) -> None:
        """Reuse `earlier_outlines`, because merging zones is the slow part of a rebuild."""
        self.outlines: Outlines = {
            group: earlier_outlines.get(group) or build_outline([zone.area for zone in group])
            for message in messages
            if (group := _get_known_zones(message, zones))
        }
        self._entries = [self._create_entry(message, zones) for message in messages]
        self._tree = STRtree([area for entry in self._entries for area in entry.areas])
        self._entry_indexes_by_area = [
            index for index, entry in enumerate(self._entries) for _ in entry.areas
        ]
        self._entry_indexes_by_missing_zone: dict[str, list[int]] = {}
        for index, entry in enumerate(self._entries):
            for zone_id in entry.missing_zone_ids:
                self._entry_indexes_by_missing_zone.setdefault(zone_id, []).append(index)

    def has_missing_zones_near(self, area: BaseGeometry) -> bool:
        return can_zones_intersect(self._entry_indexes_by_missing_zone, area)

    def list_unmatched_alerts(
        self, matches: list[IndexedAlert], now: datetime
    ) -> list[IndexedAlert]:
        """Return the active alerts that have a missing zone and are not in `matches`."""
        matched_ids = {match.alert.id for match in matches}
        return [
            entry
            for entry in self._entries
            if entry.missing_zone_ids
            and entry.alert.expires > now
            and entry.alert.id not in matched_ids
        ]

    def find_active_alerts(
        self, area: BaseGeometry, now: datetime, zone_ids: Iterable[str] = ()
    ) -> list[IndexedAlert]:
        """Return the matches in the order of `messages`."""
        area_indexes = self._tree.query(area, predicate="intersects").tolist()
        indexes = {self._entry_indexes_by_area[area_index] for area_index in area_indexes}
        for zone_id in zone_ids:
            for matching_id in (zone_id, get_statewide_zone_id(zone_id)):
                indexes.update(self._entry_indexes_by_missing_zone.get(matching_id, []))
        entries = [self._entries[index] for index in sorted(indexes)]
        return [entry for entry in entries if entry.alert.expires > now]

    def _create_entry(self, message: AlertMessage, zones: Mapping[str, Zone]) -> IndexedAlert:
        if message.area is not None:
            return IndexedAlert(message.alert, [message.area], tolerance_m=0, missing_zone_ids=[])
        known_zones = _get_known_zones(message, zones)
        return IndexedAlert(
            alert=message.alert.model_copy(update={"polygon": self.outlines.get(known_zones)}),
            areas=[zone.area for zone in known_zones],
            tolerance_m=ZONE_TOLERANCE_M,
            missing_zone_ids=[zone_id for zone_id in message.zone_ids if zone_id not in zones],
        )


def _get_known_zones(message: AlertMessage, zones: Mapping[str, Zone]) -> tuple[Zone, ...]:
    return tuple(zones[zone_id] for zone_id in message.zone_ids if zone_id in zones)
