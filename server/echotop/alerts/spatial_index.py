from array import array
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime

from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from echotop.alerts.messages import AlertMessage
from echotop.alerts.schemas import Alert
from echotop.alerts.zone_regions import can_zones_intersect, get_statewide_zone_id
from echotop.alerts.zone_store import ZONE_TOLERANCE_M, Zone
from echotop.geo.areas import build_outline, merge_areas
from echotop.geo.geojson import AreaGeometry


@dataclass(frozen=True)
class ZoneUnion:
    area: BaseGeometry
    outline: AreaGeometry | None


ZoneUnions = Mapping[tuple[Zone, ...], ZoneUnion]


@dataclass(frozen=True)
class IndexedAlert:
    alert: Alert
    # The alert's own polygon, or the union of those of its zones that have arrived.
    area: BaseGeometry
    tolerance_m: int
    missing_zone_ids: list[str]


class AlertIndex:
    """Finds alerts by area, and by zone ID for the zones whose geometry is missing."""

    def __init__(
        self, messages: list[AlertMessage], zones: Mapping[str, Zone], earlier_unions: ZoneUnions
    ) -> None:
        """Reuse `earlier_unions`, because merging zones is the slow part of a rebuild."""
        zone_groups = [_get_known_zones(message, zones) for message in messages]
        self.zone_unions: ZoneUnions = {
            group: earlier_unions.get(group) or _merge_zones(group) for group in set(zone_groups)
        }
        self._entries = [self._create_entry(message, zones) for message in messages]
        # The tree holds single zones, whose intersection test is faster than that of a union.
        areas_by_entry = [
            [message.area] if message.area else [zone.area for zone in group]
            for message, group in zip(messages, zone_groups, strict=True)
        ]
        self._tree = STRtree([area for areas in areas_by_entry for area in areas])
        # Contiguous arrays, because CPU cache misses dominate a match in a long list.
        self._entry_indexes_by_area = array(
            "i", (index for index, areas in enumerate(areas_by_entry) for _ in areas)
        )
        self._expiry_timestamps = array(
            "d", (message.alert.expires.timestamp() for message in messages)
        )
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
        now_timestamp = now.timestamp()
        return [
            self._entries[index]
            for index in sorted(indexes)
            if self._expiry_timestamps[index] > now_timestamp
        ]

    def _create_entry(self, message: AlertMessage, zones: Mapping[str, Zone]) -> IndexedAlert:
        if message.area is not None:
            return IndexedAlert(message.alert, message.area, tolerance_m=0, missing_zone_ids=[])
        union = self.zone_unions[_get_known_zones(message, zones)]
        return IndexedAlert(
            alert=message.alert.model_copy(update={"polygon": union.outline}),
            area=union.area,
            tolerance_m=ZONE_TOLERANCE_M,
            missing_zone_ids=[zone_id for zone_id in message.zone_ids if zone_id not in zones],
        )


def _get_known_zones(message: AlertMessage, zones: Mapping[str, Zone]) -> tuple[Zone, ...]:
    return tuple(zones[zone_id] for zone_id in message.zone_ids if zone_id in zones)


def _merge_zones(zones: tuple[Zone, ...]) -> ZoneUnion:
    area = merge_areas([zone.area for zone in zones])
    return ZoneUnion(area, outline=build_outline(area) if zones else None)
