import re
from datetime import datetime

from echotop.reports.aircraft.fields import scan_fields
from echotop.reports.aircraft.location import COORDINATES, format_point
from echotop.reports.aircraft.remarks import PILOT_REMARK_RULE
from echotop.reports.aircraft.values import (
    Aircraft,
    build_aircraft_report,
    decode_air_temperature,
    decode_altitude,
    decode_time,
)
from echotop.reports.elements.wind import decode_wind
from echotop.reports.formatting import format_day_time, format_time
from echotop.reports.rules import Group, Rule, RuleTable
from echotop.reports.schemas import AviationReport

POINT = f"(?:{COORDINATES}|[A-Z]{{3,5}})"


def _describe_route(point: str, time: str, later_point: str) -> str:
    text = f"Next position {format_point(point)}, estimated at {format_time(time)}"
    return text + (f", then {format_point(later_point)}" if later_point else "")


def _describe_data_link(station: str, time: str, message_id: str) -> str:
    return f"Data link message {message_id}, received by {station} at {format_day_time(time)}"


_LABEL = re.compile(r"(?<= )((?:TB|SK|IC|WX|RM)(?: |$))")
_BODY_TABLE = RuleTable(
    Rule("report_type", "ARP|AIREP", "Routine aircraft report"),
    Rule("report_type", "ARS", "Special aircraft report"),
    Rule(
        "aircraft",
        "(?:^|(?<=AR[PS] )|(?<=AIREP ))([A-Z][A-Z0-9]{2,7})",
        lambda name: Aircraft(f"Flight {name}", name),
    ),
    Rule(
        "location",
        rf"({POINT})(?= \d{{4}} FL?\d)",
        lambda point: f"Position {format_point(point)}",
    ),
    Rule("time", r"(\d{4})(?= FL?\d)", decode_time),
    Rule("altitude", r"FL?(\d{3})(?:-F?(\d{3}))?", decode_altitude),
    Rule("temperature", r"([MP]S?\d\d)", decode_air_temperature),
    Rule("wind", r"(\d{3})/(\d{1,3})(?: ?KTS?)?", decode_wind),
    Rule("wind", "KT", "Wind speed is in knots"),
    Rule("location", rf"({POINT}) (\d{{4}})(?: ({POINT}))?", _describe_route),
    Rule("aircraft", "([A-Z0-9]{4,7})(?= (?:DDL|QX[ST]) )", "Aircraft registration {}"),
    Rule("remark", r"(?:DDL|QX[ST]) (\w{3,4}) (\d{6}) ([A-Z]\d\d[A-Z])", _describe_data_link),
    PILOT_REMARK_RULE,
)


def decode_airep(raw: str, reference_time: datetime) -> AviationReport:
    return build_aircraft_report("AIREP", raw, scan_airep(raw), reference_time)


def scan_airep(raw: str) -> list[Group]:
    # Labels have no slash here, so the same letters inside the remarks are ordinary words.
    text, remarks_label, remarks = raw.partition(" RM ")
    body, *field_parts = _LABEL.split(text)
    if remarks_label:
        field_parts += [remarks_label.lstrip(), remarks]
    return _BODY_TABLE.scan_groups(body) + scan_fields(field_parts)
