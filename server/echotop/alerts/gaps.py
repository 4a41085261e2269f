"""The areas in which a response can lack an active alert."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from shapely.geometry.base import BaseGeometry

from echotop.alerts.messages import AlertList, AlertMessage
from echotop.alerts.spatial_index import AreaGroupTree, list_county_bounds
from echotop.alerts.zone_bounds import get_zone_region
from echotop.geo.areas import WORLD_BOX


class GapKind(StrEnum):
    """Each value completes the sentence of `Gap.format_cause`."""

    UNREADABLE_ALERT = "has no readable event or area"
    OMITTED_ALERT = "is omitted from the latest list"
    COUNTY_BOUNDED_ZONE = "has missing zones and matches by county bounds"
    PENDING_ZONE = "has zones that have not loaded"
    ZONE_WITHOUT_GEOMETRY = "has zones without geometry"


@dataclass(frozen=True)
class Gap:
    kind: GapKind
    message: AlertMessage
    zone_ids: Sequence[str]

    def format_cause(self) -> str:
        return f"alert {self.message.alert.id} {self.kind}"

    def list_areas(self) -> list[BaseGeometry]:
        message = self.message
        if message.area:
            return [message.area]
        if self.zone_ids:
            county_bounds = list_county_bounds(message, self.zone_ids)
            return county_bounds or list(set(map(get_zone_region, self.zone_ids)))
        # The alert can be anywhere. A lesser one does not justify failing every check.
        return [WORLD_BOX] if message.is_severe else []


class GapIndex:
    def __init__(
        self,
        alert_list: AlertList,
        loaded_zone_ids: Collection[str],
        zone_ids_without_geometry: frozenset[str],
    ) -> None:
        self._gaps = list(_generate_gaps(alert_list, loaded_zone_ids, zone_ids_without_geometry))
        self._tree = AreaGroupTree([gap.list_areas() for gap in self._gaps])

    def find_gaps(self, area: BaseGeometry, now: datetime) -> list[Gap]:
        gaps = (self._gaps[index] for index in sorted(self._tree.find_group_indexes(area)))
        return [gap for gap in gaps if gap.message.alert.expires > now]


def _generate_gaps(
    alert_list: AlertList,
    loaded_zone_ids: Collection[str],
    zone_ids_without_geometry: frozenset[str],
) -> Iterator[Gap]:
    for message in alert_list.dropped_messages:
        yield Gap(GapKind.UNREADABLE_ALERT, message, message.zone_ids)
    for message in alert_list.messages:
        if message.alert.id in alert_list.omitted_ids:
            yield Gap(GapKind.OMITTED_ALERT, message, message.zone_ids)
        missing_ids = [zone_id for zone_id in message.zone_ids if zone_id not in loaded_zone_ids]
        if not missing_ids:
            continue
        if message.county_ids:
            yield Gap(GapKind.COUNTY_BOUNDED_ZONE, message, missing_ids)
        elif zone_ids_without_geometry.issuperset(missing_ids):
            yield Gap(GapKind.ZONE_WITHOUT_GEOMETRY, message, missing_ids)
        else:
            yield Gap(GapKind.PENDING_ZONE, message, missing_ids)
