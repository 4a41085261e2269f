from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.reports.schemas import Bound, CloudLayer, MeasuredField

QcStatus = Literal["pass", "suspect", "missing"]
QcReasonCode = Literal[
    "out_of_range",
    "spike",
    "step",
    "dew_point_above_temperature",
    "gust_below_wind",
    "implausible_gust",
    "weather_visibility_mismatch",
    "remark_mismatch",
    "malformed_group",
    "time_mismatch",
]


class QcReason(ApiModel):
    code: QcReasonCode
    compared_value: float | None = Field(
        default=None, description="The limit, previous value, gust or remark value."
    )
    compared_time: datetime | None = Field(default=None, description="Time of the previous value.")
    group_text: str | None = Field(default=None, description="The report group at fault.")


class ObservationRow(ApiModel):
    time: datetime
    field: MeasuredField
    value: float | None = Field(description="°C, knots, statute miles or hPa.")
    qc: QcStatus
    reasons: list[QcReason]
    report_index: int = Field(description="Index into `reports`. Two reports can share a time.")


class ObservationReport(ApiModel):
    time: datetime
    raw: str | None = Field(default=None, description="Null for a missed hourly report.")
    is_special: bool = False
    is_correction: bool = False
    wind_dir_deg: int | None = None
    is_wind_variable: bool = False
    wind_from_deg: int | None = Field(default=None, description="Start of a range of directions.")
    wind_to_deg: int | None = None
    gust_kt: float | None = None
    visibility_bound: Bound | None = None
    ceiling_ft: int | None = None
    is_ceiling_known: bool = False
    cloud_layers: list[CloudLayer] = Field(default_factory=list)


class QcSummary(ApiModel):
    field: MeasuredField
    pass_count: int
    suspect_count: int
    missing_count: int


class ObservationSeries(SourcedResponse):
    """`reports` and `rows` are oldest first, and empty when the station has no recent report."""

    station_id: str
    start_time: datetime = Field(serialization_alias="from")
    end_time: datetime = Field(serialization_alias="to")
    reports: list[ObservationReport]
    rows: list[ObservationRow]
    summary: list[QcSummary]
