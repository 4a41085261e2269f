from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from echotop.alerts.messages import AlertMessage
from echotop.alerts.schemas import Alert
from echotop.alerts.zone_bounds import build_county_boxes
from echotop.alerts.zone_downloader import ZONE_TOLERANCE_M
from echotop.alerts.zone_store import Zone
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
    # `alert` serialized once per index, because a national map contains every alert.
    alert_json: bytes
    # The alert's own polygon, or the union of those of its zones that have arrived.
    area: BaseGeometry
    tolerance_m: int
    missing_zone_ids: list[str]


class AreaGroupTree:
    """Finds the groups in which at least one area intersects a given area."""

    def __init__(self, groups: Sequence[Sequence[BaseGeometry]]) -> None:
        self._tree = STRtree([area for group in groups for area in group])
        self._group_indexes = np.array(
            [index for index, group in enumerate(groups) for _ in group], dtype=int
        )

    def find_group_indexes(self, area: BaseGeometry) -> set[int]:
        area_indexes = self._tree.query(area, predicate="intersects")
        return set(self._group_indexes[area_indexes].tolist())


class AlertIndex:
    def __init__(
        self, messages: list[AlertMessage], zones: Mapping[str, Zone], earlier_unions: ZoneUnions
    ) -> None:
        """Reuse `earlier_unions`, because merging zones is the slow part of a rebuild."""
        zone_groups = [_get_known_zones(message, zones) for message in messages]
        self.zone_unions: ZoneUnions = {
            group: earlier_unions.get(group) or _merge_zones(group) for group in set(zone_groups)
        }
        self.entries = [self._create_entry(message, zones) for message in messages]
        # The tree holds single zones, whose intersection test is faster than that of a union.
        self._area_tree = AreaGroupTree(
            [
                [message.area] if message.area else [zone.area for zone in group]
                for message, group in zip(messages, zone_groups, strict=True)
            ]
        )
        self._missing_zone_tree = AreaGroupTree(
            [
                list_county_bounds(message, entry.missing_zone_ids)
                for message, entry in zip(messages, self.entries, strict=True)
            ]
        )
        self._entry_indexes_by_missing_zone: dict[str, list[int]] = defaultdict(list)
        for index, entry in enumerate(self.entries):
            for zone_id in entry.missing_zone_ids:
                self._entry_indexes_by_missing_zone[zone_id].append(index)

    def find_map_alerts(self, area: BaseGeometry, now: datetime) -> list[IndexedAlert]:
        """Return the active alerts whose known geometry intersects `area`."""
        return self._list_active_entries(self._area_tree.find_group_indexes(area), now)

    def find_cell_alerts(
        self, cell: BaseGeometry, now: datetime, cell_zone_ids: Iterable[str] = ()
    ) -> list[IndexedAlert]:
        """Also match a missing zone, by the bounds of its counties or by `cell_zone_ids`."""
        indexes = self._area_tree.find_group_indexes(cell)
        indexes |= self._missing_zone_tree.find_group_indexes(cell)
        for zone_id in cell_zone_ids:
            indexes.update(self._entry_indexes_by_missing_zone.get(zone_id, []))
        return self._list_active_entries(indexes, now)

    def _list_active_entries(self, indexes: set[int], now: datetime) -> list[IndexedAlert]:
        entries = (self.entries[index] for index in sorted(indexes))
        return [entry for entry in entries if entry.alert.expires > now]

    def _create_entry(self, message: AlertMessage, zones: Mapping[str, Zone]) -> IndexedAlert:
        alert, area, tolerance_m = message.alert, message.area, 0
        if area is None:
            union = self.zone_unions[_get_known_zones(message, zones)]
            alert = alert.model_copy(update={"polygon": union.outline})
            area, tolerance_m = union.area, ZONE_TOLERANCE_M
        missing_ids = [zone_id for zone_id in message.zone_ids if zone_id not in zones]
        return IndexedAlert(alert, alert.model_dump_json().encode(), area, tolerance_m, missing_ids)


def list_county_bounds(message: AlertMessage, zone_ids: Sequence[str]) -> list[BaseGeometry]:
    """Return boxes that contain the message's `zone_ids`, or none if its counties are unknown."""
    are_counties = message.county_ids.issuperset(zone_ids)
    return build_county_boxes(zone_ids if are_counties else message.county_ids)


def _get_known_zones(message: AlertMessage, zones: Mapping[str, Zone]) -> tuple[Zone, ...]:
    return tuple(zones[zone_id] for zone_id in message.zone_ids if zone_id in zones)


def _merge_zones(zones: tuple[Zone, ...]) -> ZoneUnion:
    area = merge_areas([zone.area for zone in zones])
    return ZoneUnion(area, outline=build_outline(area) if zones else None)
