from datetime import datetime

from echotop.reports.assembly import ReportPart, build_report
from echotop.reports.conditions import CONDITION_RULES, build_conditions
from echotop.reports.header import (
    HEADER_RULES,
    ReportTime,
    create_time_rule,
    get_station_id,
    scan_with_header,
)
from echotop.reports.remarks.forecast import FORECAST_REMARK_RULES
from echotop.reports.remarks.scanner import split_remarks
from echotop.reports.rules import Group, RuleTable, find_value
from echotop.reports.schemas import AviationReport
from echotop.reports.taf.changes import CHANGE_RULES, resolve_change_times
from echotop.reports.taf.elements import FORECAST_RULES
from echotop.reports.taf.periods import build_periods
from echotop.reports.taf.segments import split_segments
from echotop.reports.times import resolve_report_time
from echotop.reports.validation.validator import validate_taf

TAF_TABLE = RuleTable(
    *FORECAST_REMARK_RULES,
    *CHANGE_RULES,
    create_time_rule("Issued"),
    *FORECAST_RULES,
    *HEADER_RULES,
    *CONDITION_RULES,
)


def scan_taf(raw: str) -> list[Group]:
    text, remarks = split_remarks(raw)
    return scan_with_header(text, TAF_TABLE) + remarks


def decode_taf(raw: str, reference_time: datetime) -> AviationReport:
    text, remarks = split_remarks(raw)
    groups = scan_with_header(text, TAF_TABLE)
    header, segments = split_segments(groups)
    base = segments[0] if segments and segments[0].change.indicator == "BASE" else None

    time = find_value(header, ReportTime)
    issued_at = resolve_report_time(time.digits, reference_time) if time else None
    valid_from = valid_to = None
    if base and base.change.start:
        valid_from = resolve_report_time("".join(base.change.start), issued_at or reference_time)
        _, valid_to = resolve_change_times(base.change, valid_from)

    if any(group.text in ("NIL", "CNL") for group in groups):
        header, segments, base = groups, [], None
    periods = build_periods(segments, valid_from or issued_at or reference_time)
    period_indexes = [
        index for index, period in enumerate(periods) if period.continued_period_index is None
    ]
    period_parts = [
        ReportPart("body" if segment is base else "trend", segment.groups, index)
        for index, segment in zip(period_indexes, segments, strict=True)
    ]
    return build_report(
        "TAF",
        raw,
        [ReportPart("body", header), *period_parts, ReportPart("remarks", remarks)],
        issued_at,
        build_conditions(base.groups if base else []),
        validate_taf(get_station_id(header), header, segments, valid_from, valid_to),
        valid_from=valid_from,
        valid_to=valid_to,
        periods=periods,
    )
