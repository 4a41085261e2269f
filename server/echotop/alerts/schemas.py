from datetime import datetime
from enum import StrEnum

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.geo.geojson import AreaGeometry
from echotop.providers.nws.alert_payloads import AlertSeverity, UtcDatetime


class DamageThreat(StrEnum):
    """In descending order. A catastrophic threat is a tornado or flash flood emergency."""

    CATASTROPHIC = "catastrophic"
    DESTRUCTIVE = "destructive"
    CONSIDERABLE = "considerable"


class TornadoDetection(StrEnum):
    POSSIBLE = "possible"
    RADAR_INDICATED = "radarIndicated"
    OBSERVED = "observed"


class AlertMotionPosition(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class AlertMotion(ApiModel):
    time: UtcDatetime = Field(description="Time at which the storm was at `positions`.")
    toward_deg: int = Field(description="True direction of travel.")
    speed_kt: int
    positions: list[AlertMotionPosition] = Field(description="Several for a line of storms.")


class AlertSummary(ApiModel):
    id: str
    event: str
    severity: AlertSeverity
    is_immediate: bool = Field(description="The issuer asks for immediate action.")
    subject: str | None = Field(
        default=None, description="The forecaster's own headline, usually in upper case."
    )
    area_description: str | None
    onset: datetime
    expires: datetime = Field(description="End of the hazard, or else expiry of the message.")
    is_until_further_notice: bool = Field(
        default=False, description="The hazard has no end time, so `expires` is not its end."
    )
    damage_threat: DamageThreat | None = None
    tornado_detection: TornadoDetection | None = None
    hail_size_in: float | None = None
    wind_gust_kt: float | None = None


class Alert(AlertSummary):
    replaced_ids: list[str] = Field(description="IDs of the earlier messages that this replaces.")
    headline: str
    description: str = Field(description="Hard-wrapped text; blank lines separate paragraphs.")
    instruction: str | None
    issuer: str | None
    effective: datetime
    motion: AlertMotion | None = None
    polygon: AreaGeometry | None = Field(description="The area, simplified for display.")


class NationalWarning(AlertSummary):
    bbox: str | None = Field(
        description="An area for which `/alerts/map` has the warning. Null without geometry."
    )


class LocalArea(ApiModel):
    polygon: AreaGeometry = Field(description="The alert's area in and around the grid cell.")
    tolerance_m: int = Field(description="Maximum error of the polygon's boundary.")
    is_partial: bool = Field(description="The geometry of some of the alert's zones is missing.")


class CellAlert(Alert):
    local_area: LocalArea | None = Field(description="Null when only a missing zone matched.")


class AlertsResponse(SourcedResponse):
    is_complete: bool = Field(description="False when an active alert can be missing.")


class CellAlerts(AlertsResponse):
    is_in_coverage_area: bool
    alerts: list[CellAlert]


class AlertMap(AlertsResponse):
    alerts: list[Alert]


class NationalWarnings(AlertsResponse):
    warnings: list[NationalWarning]
