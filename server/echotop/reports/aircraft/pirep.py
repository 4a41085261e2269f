import re
from datetime import datetime

from echotop.reports.aircraft.facilities import CENTER
from echotop.reports.aircraft.fields import FIELDS, scan_fields
from echotop.reports.aircraft.values import build_aircraft_report
from echotop.reports.header import MODIFIERS
from echotop.reports.rules import Group, Rule, RuleTable, build_alternation
from echotop.reports.schemas import AviationReport

PIREP_START = re.compile(r"(?:\S+ ){0,2}?(?:UU?A(?: ?/| COR|$)|/ ?OV\b)")

_LABEL = re.compile(f"(/ ?(?:FL(?=DUR|UNK|SFC)|{build_alternation(FIELDS)}(?![A-Z])) ?)")
_ATTACHED_SIGNATURE = re.compile(f"(?<! )[-/]{CENTER}$")
_HEADER_TABLE = RuleTable(
    Rule("report_type", "UA", "Routine pilot report"),
    Rule("report_type", "UUA", "Urgent pilot report"),
    Rule("station", "^([A-Z0-9]{3,4})", "Nearest station {}"),
    Rule("modifier", "COR", MODIFIERS["COR"]),
)


def decode_pirep(raw: str, reference_time: datetime) -> AviationReport:
    header, *field_parts = _LABEL.split(_ATTACHED_SIGNATURE.sub(r" \g<0>", raw))
    groups = _HEADER_TABLE.scan_groups(header) + scan_fields(field_parts)
    return build_aircraft_report("PIREP", raw, _resolve_station_mentions(groups), reference_time)


def _resolve_station_mentions(groups: list[Group]) -> list[Group]:
    """Any short word resembles a station, so only the report's own station is recognized."""
    station_id = next((group.text for group in groups if group.kind == "station"), None)
    mentions = (station_id, f"K{station_id}") if station_id else ()
    return [
        Group(group.text, "remark", f"Station {group.text}")
        if group.kind == "unknown" and group.text in mentions
        else group
        for group in groups
    ]
