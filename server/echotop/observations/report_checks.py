"""Validity and consistency checks, which need only one report."""

import re
from collections.abc import Iterator

from echotop.observations.observation import Observation, has_remark_mismatch, has_time_mismatch
from echotop.observations.schemas import ObservationField, QcReason
from echotop.reports.schemas import AviationReport, GroupKind

Failures = Iterator[tuple[ObservationField, QcReason]]

# MADIS limits, widened to the WMO range for temperature and dew point.
VALID_RANGES: dict[ObservationField, tuple[float, float]] = {
    "temperature": (-80, 60),
    "dew_point": (-80, 35),
    "wind": (0, 250),
    "visibility": (0, 100),
    "altimeter": (568, 1100),
}
# The kind of each field's group, and the pattern of an undecoded group that resembles it.
GROUP_SHAPES: dict[ObservationField, tuple[GroupKind, str]] = {
    "temperature": ("temperature", r"M?\d+/\w*"),
    "dew_point": ("temperature", r"M?\d+/\w*"),
    "wind": ("wind", r"\S+(?:KT|MPS)\S*|\d{5}[A-Z]\S*"),
    "visibility": ("visibility", r"\S+SM|-?\d{3,5}"),
    "altimeter": ("altimeter", r"[AQ]\d\S*"),
}


def apply_report_checks(observation: Observation) -> None:
    if observation.report is None:
        return
    report = observation.report
    for field, reason in [
        *_check_ranges(observation, report),
        *_check_gust(report),
        *_check_dew_point(report),
        *_check_remark_temperatures(report),
        *_check_group_syntax(report),
        *_check_time(observation, report),
    ]:
        observation.reasons[field].append(reason)


def _check_ranges(observation: Observation, report: AviationReport) -> Failures:
    for field, value in observation.values.items():
        if value is None:
            continue
        low, high = VALID_RANGES[field]
        gust_kt = report.wind.gust_kt if field == "wind" and report.wind else None
        if value < low or max(value, gust_kt or value) > high:
            yield field, QcReason(code="out_of_range", compared_value=low if value < low else high)


def _check_gust(report: AviationReport) -> Failures:
    wind = report.wind
    if wind and wind.speed_kt and wind.gust_kt is not None and wind.gust_kt < wind.speed_kt:
        yield "wind", QcReason(code="gust_below_wind", compared_value=wind.gust_kt)


def _check_dew_point(report: AviationReport) -> Failures:
    # A whole-degree value is never compared with one in tenths, which rounding could put below it.
    body = (report.temp_c, report.dew_point_c)
    remark = (report.precise_temp_c, report.precise_dew_point_c)
    is_remark_consistent = not any(map(has_remark_mismatch, body, remark))
    if _is_supersaturated(*body) or (is_remark_consistent and _is_supersaturated(*remark)):
        # The report does not show which of the two is wrong.
        yield "temperature", QcReason(code="dew_point_above_temperature")
        yield "dew_point", QcReason(code="dew_point_above_temperature")


def _is_supersaturated(temp_c: float | None, dew_point_c: float | None) -> bool:
    return temp_c is not None and dew_point_c is not None and dew_point_c > temp_c


def _check_remark_temperatures(report: AviationReport) -> Failures:
    if has_remark_mismatch(report.temp_c, remark_c := report.precise_temp_c):
        yield "temperature", QcReason(code="remark_mismatch", compared_value=remark_c)
    if has_remark_mismatch(report.dew_point_c, remark_c := report.precise_dew_point_c):
        yield "dew_point", QcReason(code="remark_mismatch", compared_value=remark_c)


def _check_group_syntax(report: AviationReport) -> Failures:
    undecoded_texts = _list_body_texts(report, "unknown")
    for field, (kind, pattern) in GROUP_SHAPES.items():
        text = next((text for text in undecoded_texts if re.fullmatch(pattern, text)), None)
        if text and not _list_body_texts(report, kind):
            yield field, QcReason(code="malformed_group", group_text=text)


def _check_time(observation: Observation, report: AviationReport) -> Failures:
    if not has_time_mismatch(report, observation.time):
        return
    reason = QcReason(code="time_mismatch", group_text=_list_body_texts(report, "time")[0])
    for field, value in observation.values.items():
        if value is not None:
            yield field, reason


def _list_body_texts(report: AviationReport, kind: GroupKind) -> list[str]:
    return [group.text for group in report.groups if (group.section, group.kind) == ("body", kind)]
