from dataclasses import dataclass

from echotop.alerts.schemas import AlertsResponse
from echotop.alerts.spatial_index import IndexedAlert


@dataclass(frozen=True)
class MapResult:
    """The content of an `AlertMap`, whose alerts are already serialized."""

    metadata: AlertsResponse
    matches: list[IndexedAlert]

    def encode_json(self) -> bytes:
        open_object = self.metadata.model_dump_json().encode().removesuffix(b"}")
        alerts_json = b",".join(match.alert_json for match in self.matches)
        return b'%b,"alerts":[%b]}' % (open_object, alerts_json)
