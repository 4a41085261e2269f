"""One point of a station's series, while it is being checked."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from echotop.observations.schemas import ObservationField, QcReason
from echotop.reports.schemas import AviationReport

MAX_REMARK_DIFFERENCE_C = 1
MAX_TIME_DIFFERENCE = timedelta(minutes=10)

FieldValues = dict[ObservationField, float | None]


@dataclass
class Observation:
    """`report` is None for a missed hourly report."""

    time: datetime
    report: AviationReport | None = None
    values: FieldValues = field(default_factory=dict)
    reasons: defaultdict[ObservationField, list[QcReason]] = field(
        default_factory=lambda: defaultdict(list)
    )


def create_observation(time: datetime, report: AviationReport) -> Observation:
    values: FieldValues = {
        "temperature": _select_temperature(report.temp_c, report.precise_temp_c),
        "dew_point": _select_temperature(report.dew_point_c, report.precise_dew_point_c),
        "wind": report.wind.speed_kt if report.wind else None,
        "visibility": report.vis_sm,
        "altimeter": report.altimeter.pressure_hpa if report.altimeter else None,
    }
    return Observation(time, report, values)


def has_remark_mismatch(body_c: float | None, remark_c: float | None) -> bool:
    if body_c is None or remark_c is None:
        return False
    return abs(body_c - remark_c) > MAX_REMARK_DIFFERENCE_C


def has_time_mismatch(report: AviationReport, provider_time: datetime) -> bool:
    return abs((report.observed_at or provider_time) - provider_time) > MAX_TIME_DIFFERENCE


def _select_temperature(body_c: float | None, remark_c: float | None) -> float | None:
    """Prefer the remark, which has tenths of a degree, unless it contradicts the body."""
    return body_c if remark_c is None or has_remark_mismatch(body_c, remark_c) else remark_c
