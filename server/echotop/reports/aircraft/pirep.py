import re
from datetime import datetime

from echotop.reports.aircraft.facilities import CENTER
from echotop.reports.aircraft.fields import FIELDS, scan_fields
from echotop.reports.aircraft.values import build_aircraft_report
from echotop.reports.header import MODIFIERS, get_station_id
from echotop.reports.rules import Group, Rule, RuleTable, build_alternation
from echotop.reports.schemas import AviationReport
from echotop.reports.validation.scope import Errors, create_error

MANDATORY_LABELS = ["OV", "TM", "FL", "TP"]

FIELD_LABEL = re.compile(f"(/ ?(?:FL(?=DUR|UNK|SFC)|{build_alternation(FIELDS)}(?![A-Z])) ?)")
_ATTACHED_SIGNATURE = re.compile(f"(?<! )[-/]{CENTER}$")
_HEADER_TABLE = RuleTable(
    Rule("report_type", "UA", "Routine pilot report"),
    Rule("report_type", "UUA", "Urgent pilot report"),
    Rule("station", "^([A-Z0-9]{3,4})", "Nearest station {}"),
    Rule("modifier", "COR", MODIFIERS["COR"]),
)


def decode_pirep(raw: str, reference_time: datetime) -> AviationReport:
    errors = _check_mandatory_fields(raw)
    return build_aircraft_report("PIREP", raw, scan_pirep(raw), reference_time, errors)


def scan_pirep(raw: str) -> list[Group]:
    header, *field_parts = FIELD_LABEL.split(_ATTACHED_SIGNATURE.sub(r" \g<0>", raw))
    return _resolve_station_mentions(_HEADER_TABLE.scan_groups(header) + scan_fields(field_parts))


def _check_mandatory_fields(raw: str) -> Errors:
    labels = {label.strip("/ ") for label in FIELD_LABEL.findall(raw)}
    for label in MANDATORY_LABELS:
        if label not in labels:
            message = f"The {FIELDS[label].name.lower()} (/{label}) is missing."
            yield create_error("missing_group", [], message)


def _resolve_station_mentions(groups: list[Group]) -> list[Group]:
    """Any short word resembles a station, so only the report's own station is recognized."""
    station_id = get_station_id(groups)
    mentions = (station_id, f"K{station_id}") if station_id else ()
    return [
        Group(group.text, "remark", f"Station {group.text}")
        if group.kind == "unknown" and group.text in mentions
        else group
        for group in groups
    ]
