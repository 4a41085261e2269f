"""The normalized national alert list."""

from dataclasses import dataclass
from datetime import datetime

from shapely.geometry.base import BaseGeometry

from echotop.alerts.schemas import Alert
from echotop.alerts.zone_regions import can_zones_intersect
from echotop.providers.nws.alert_payloads import AlertSeverity


@dataclass(frozen=True)
class AlertMessage:
    alert: Alert
    area: BaseGeometry | None
    # Empty when the message has its own `area`, which is smaller than the counties that it names.
    zone_ids: tuple[str, ...]

    @property
    def is_readable(self) -> bool:
        return bool(self.alert.event and (self.area or self.zone_ids))

    def can_affect_area(self, area: BaseGeometry) -> bool:
        if self.area:
            return self.area.intersects(area)
        if self.zone_ids:
            return can_zones_intersect(self.zone_ids, area)
        # The alert can be anywhere. A lesser one does not justify failing every check.
        return self.alert.severity in (AlertSeverity.EXTREME, AlertSeverity.SEVERE)


@dataclass(frozen=True)
class AlertList:
    # Sorted by severity and then by onset.
    messages: list[AlertMessage]
    # Without a readable event or area.
    dropped_messages: list[AlertMessage]
    # The provider's own time of the list.
    updated_at: datetime

    def list_zone_ids(self) -> list[str]:
        """Return each zone once, those of the most severe alerts first."""
        zone_ids = (zone_id for message in self.messages for zone_id in message.zone_ids)
        return list(dict.fromkeys(zone_ids))
