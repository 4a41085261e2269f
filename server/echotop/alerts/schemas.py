from datetime import datetime

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.geo.geojson import AreaGeometry
from echotop.providers.nws.alert_payloads import AlertSeverity


class Alert(ApiModel):
    id: str
    replaced_ids: list[str] = Field(description="IDs of the earlier messages that this replaces.")
    event: str
    severity: AlertSeverity
    is_immediate: bool = Field(description="The issuer asks for immediate action.")
    headline: str
    description: str = Field(description="Hard-wrapped text; blank lines separate paragraphs.")
    instruction: str | None
    area_description: str | None
    issuer: str | None
    effective: datetime
    onset: datetime
    expires: datetime = Field(description="End of the hazard, or else expiry of the message.")
    polygon: AreaGeometry | None = Field(description="The area, simplified for display.")


class LocalArea(ApiModel):
    polygon: AreaGeometry = Field(description="The alert's area in and around the grid cell.")
    tolerance_m: int = Field(description="Maximum error of the polygon's boundary.")
    is_partial: bool = Field(description="The geometry of some of the alert's zones is missing.")


class CellAlert(Alert):
    local_area: LocalArea | None = Field(description="Null when only a zone ID matched.")


class AlertsResponse(SourcedResponse):
    is_complete: bool = Field(description="False when an active alert can be missing.")


class CellAlerts(AlertsResponse):
    is_in_coverage_area: bool
    alerts: list[CellAlert]


class AlertMap(AlertsResponse):
    alerts: list[Alert]
