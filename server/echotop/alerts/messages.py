"""The normalized national alert list."""

from dataclasses import dataclass
from datetime import datetime

from shapely.geometry.base import BaseGeometry

from echotop.alerts.schemas import Alert
from echotop.providers.nws.alert_payloads import AlertSeverity

SEVERITY_RANKS = {severity: rank for rank, severity in enumerate(AlertSeverity)}


@dataclass(frozen=True)
class AlertMessage:
    alert: Alert
    area: BaseGeometry | None
    # Empty when the message has its own `area`, which is smaller than the counties that it names.
    zone_ids: tuple[str, ...]
    # The counties that contain the zones. Empty when they are unknown, as for marine zones.
    county_ids: frozenset[str]

    @property
    def is_readable(self) -> bool:
        return bool(self.alert.event and (self.area or self.zone_ids))

    @property
    def is_severe(self) -> bool:
        """A civil authority's order, such as an evacuation, can have the severity Unknown."""
        if self.alert.severity is AlertSeverity.UNKNOWN:
            return self.alert.is_immediate
        return self.alert.severity in (AlertSeverity.EXTREME, AlertSeverity.SEVERE)


@dataclass(frozen=True)
class ParsedList:
    """One response of the provider."""

    messages: list[AlertMessage]
    # Without a readable event or area.
    dropped_messages: list[AlertMessage]
    # The messages that this list updates or cancels.
    superseded_ids: frozenset[str]
    # The provider's own time of the list.
    updated_at: datetime | None


@dataclass(frozen=True)
class AlertList:
    """The latest response, reconciled with the previous ones."""

    # Sorted by `sort_messages`.
    messages: list[AlertMessage]
    dropped_messages: list[AlertMessage]
    # The IDs of those `messages` that a suspect list has omitted.
    omitted_ids: set[str]
    updated_at: datetime
    # Why the list can lack an alert anywhere.
    defect: str | None

    def list_zone_ids(self) -> list[str]:
        """Return each zone once, in fetch order: zones without county bounds, then by severity."""
        messages = sorted(self.messages, key=lambda message: bool(message.county_ids))
        zone_ids = (zone_id for message in messages for zone_id in message.zone_ids)
        return list(dict.fromkeys(zone_ids))


def sort_messages(messages: list[AlertMessage]) -> list[AlertMessage]:
    """Sort by descending severity and then by onset."""
    return sorted(
        messages, key=lambda message: (SEVERITY_RANKS[message.alert.severity], message.alert.onset)
    )
