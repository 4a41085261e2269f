"""One point of a station's series, while it is being checked."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from echotop.observations.schemas import QcReason
from echotop.reports.schemas import AviationReport, MeasuredField
from echotop.reports.validation.values import is_in_range

MAX_TIME_DIFFERENCE = timedelta(minutes=10)

FieldValues = dict[MeasuredField, float | None]


@dataclass
class Observation:
    """`report` is None for a missed hourly report."""

    time: datetime
    report: AviationReport | None = None
    values: FieldValues = field(default_factory=dict)
    reasons: defaultdict[MeasuredField, list[QcReason]] = field(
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


def has_time_mismatch(report: AviationReport, provider_time: datetime) -> bool:
    return abs((report.observed_at or provider_time) - provider_time) > MAX_TIME_DIFFERENCE


def _select_temperature(body_c: float | None, precise_c: float | None) -> float | None:
    """Prefer `precise_c`, but keep an out-of-range `body_c`, which the checks refer to."""
    is_body_invalid = body_c is not None and not is_in_range("temperature", body_c)
    return body_c if precise_c is None or is_body_invalid else precise_c
