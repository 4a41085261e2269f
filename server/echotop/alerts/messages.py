"""The normalized national alert list."""

from dataclasses import dataclass
from datetime import datetime

from shapely.geometry.base import BaseGeometry

from echotop.alerts.schemas import Alert


@dataclass(frozen=True)
class AlertMessage:
    alert: Alert
    area: BaseGeometry | None
    # Empty when the message has its own `area`, which is smaller than the counties that it names.
    zone_ids: tuple[str, ...]


@dataclass(frozen=True)
class AlertList:
    # Sorted by severity and then by onset.
    messages: list[AlertMessage]
    # The provider's own time of the list.
    updated_at: datetime

    def list_zone_ids(self) -> list[str]:
        """Return each zone once, those of the most severe alerts first."""
        zone_ids = (zone_id for message in self.messages for zone_id in message.zone_ids)
        return list(dict.fromkeys(zone_ids))
