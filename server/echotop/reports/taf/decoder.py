import re
from datetime import datetime

from echotop.reports.assembly import ReportPart, build_report
from echotop.reports.conditions import CONDITION_RULES, build_conditions
from echotop.reports.header import HEADER_RULES, ReportTime, create_time_rule, scan_with_header
from echotop.reports.remarks.forecast import FORECAST_REMARK_RULES
from echotop.reports.remarks.scanner import split_remarks
from echotop.reports.rules import RuleTable, find_value
from echotop.reports.schemas import AviationReport
from echotop.reports.taf.changes import CHANGE_RULES
from echotop.reports.taf.elements import FORECAST_RULES
from echotop.reports.taf.periods import build_periods, split_segments
from echotop.reports.times import resolve_nearest_time, resolve_report_time

TAF_START = re.compile(r"(?!METAR|SPECI)(?:\S+ ){0,3}(?:TAF|\d{4}/\d{4})(?!\S)")
TAF_TABLE = RuleTable(
    create_time_rule("Issued"),
    *CHANGE_RULES,
    *FORECAST_RULES,
    *FORECAST_REMARK_RULES,
    *HEADER_RULES,
    *CONDITION_RULES,
)


def decode_taf(raw: str, reference_time: datetime) -> AviationReport:
    text, remarks = split_remarks(raw)
    groups = scan_with_header(text, TAF_TABLE)
    header, segments = split_segments(groups)
    base = segments[0] if segments and segments[0].change.indicator == "BASE" else None

    time = find_value(header, ReportTime)
    issued_at = resolve_report_time(time.digits, reference_time) if time else None
    valid_from = valid_to = None
    if base and base.change.start:
        valid_from = resolve_report_time(base.change.start, issued_at or reference_time)
        valid_to = resolve_nearest_time(base.change.end, valid_from)

    if any(group.text in ("NIL", "CNL") for group in groups):
        header, segments, base = groups, [], None
    period_parts = [
        ReportPart("body" if segment is base else "trend", segment.groups, index)
        for index, segment in enumerate(segments)
    ]
    return build_report(
        "TAF",
        raw,
        [ReportPart("body", header), *period_parts, ReportPart("remarks", remarks)],
        issued_at,
        build_conditions(base.groups if base else []),
        valid_from=valid_from,
        valid_to=valid_to,
        periods=build_periods(segments, valid_from or issued_at or reference_time),
    )
