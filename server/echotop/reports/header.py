"""Report type, station, time and modifiers of a METAR or TAF."""

import re
from typing import NamedTuple

from echotop.reports.formatting import format_day_time
from echotop.reports.rules import Group, Rule, RuleTable, create_lookup_rule

REPORT_TYPES = {
    "METAR": "Routine weather observation",
    "SPECI": "Special weather observation, issued between routine reports",
    "TAF": "Terminal aerodrome forecast",
}
MODIFIERS = {
    "AUTO": "Fully automated report",
    "COR": "Correction of an earlier report",
    "AMD": "Amendment of an earlier forecast",
    "RTD": "Delayed report",
    "NIL": "The report is missing",
    "CNL": "The forecast is cancelled",
}

_HEADER_PATTERN = re.compile(
    r"(?P<prefix>(?:(?:METAR|SPECI|TAF|COR|AMD|RTD)(?: |$)){0,4})"
    r"(?P<station>(?!AUTO)[A-Z][A-Z0-9]{3}(?= [\d/]| (?:VRB|AUTO|COR|AMD|NIL|CNL|TAF|METAR|SPECI))"
    r"|[A-Z0-9]{3,4}(?= \d{6}Z| \d{4}/\d{4}))?"
)


class ReportTime(NamedTuple):
    description: str
    digits: str


def scan_with_header(text: str, table: RuleTable) -> list[Group]:
    """Decode `text`. A station is recognized by position, since it can resemble any group."""
    match = _HEADER_PATTERN.match(text)
    if match is None or not match["station"]:
        return table.scan_groups(text)
    station = Group(match["station"], "station", f"Station {match['station']}")
    return [*table.scan_groups(match["prefix"]), station, *table.scan_groups(text[match.end() :])]


def get_station_id(groups: list[Group]) -> str:
    return next((group.text for group in groups if group.kind == "station"), "")


def create_time_rule(verb: str) -> Rule:
    def decode_time(digits: str) -> ReportTime:
        return ReportTime(f"{verb} at {format_day_time(digits)}", digits)

    # Directly after the station, the Z can be absent.
    return Rule("time", r"(\d{6}(?=Z)|^\d{6})Z?", decode_time)


def _describe_sequence(code: str, letter: str) -> str:
    name = {"CC": "Correction", "AA": "Amendment", "RR": "Delayed report"}[code]
    return f"{name} number {ord(letter) - ord('A') + 1}"


HEADER_RULES = [
    create_lookup_rule("report_type", REPORT_TYPES),
    create_lookup_rule("modifier", MODIFIERS),
    Rule("modifier", "(CC|AA|RR)([A-Z])", _describe_sequence),
]
