"""The labelled fields of a PIREP, some of which an AIREP also uses."""

from typing import NamedTuple

from echotop.reports.aircraft.facilities import FACILITY_RULES
from echotop.reports.aircraft.hazards import ICING_RULE, TURBULENCE_RULE
from echotop.reports.aircraft.location import LOCATION_RULE
from echotop.reports.aircraft.remarks import LOW_LEVEL_REMARK_RULE, PILOT_REMARK_RULE
from echotop.reports.aircraft.sky import LAYER_BOUNDARY, SKY_REMARK_RULES, SKY_RULES
from echotop.reports.aircraft.values import (
    Aircraft,
    decode_air_temperature,
    decode_altitude,
    decode_time,
)
from echotop.reports.elements.visibility import MILES, decode_miles, format_miles
from echotop.reports.elements.weather import WEATHER_RULES
from echotop.reports.elements.wind import decode_wind
from echotop.reports.free_text import merge_undecoded_groups
from echotop.reports.remarks.plain_language import PLAIN_LANGUAGE_RULES
from echotop.reports.rules import Group, Rule, RuleTable
from echotop.reports.schemas import GroupKind, ReportVisibility, ReportWind


class FieldDefinition(NamedTuple):
    kind: GroupKind
    name: str
    table: RuleTable


def _decode_flight_visibility(bound: str, miles: str) -> ReportVisibility:
    visibility = decode_miles(bound, miles)
    distance = "unrestricted" if miles == "99" else format_miles(bound, miles)
    return visibility.model_copy(update={"description": f"Flight visibility {distance}"})


def _decode_magnetic_wind(direction: str, speed: str, gust: str) -> ReportWind:
    return decode_wind(direction, speed, gust, north="magnetic")


_TIME_TABLE = RuleTable(Rule("time", r"(\d{4})Z?", decode_time))
_ALTITUDE_TABLE = RuleTable(
    Rule("altitude", r"(\d{2,3})(?:-(\d{3}))?", decode_altitude),
    Rule("altitude", "SFC", "Reported on the ground"),
    Rule("altitude", "UNKN?", "Altitude unknown"),
    Rule("altitude", "DURG?C", "Reported during climb"),
    Rule("altitude", "DURG?D", "Reported during descent"),
)
_AIRCRAFT_TABLE = RuleTable(
    Rule("aircraft", "UNKN?", "Aircraft type unknown"),
    Rule(
        "aircraft",
        # A word without a digit is a type only when it is the entire field.
        r"^(?=\S*\d|\S+$)([-A-Z0-9]{2,6})(?:/[A-Z])?",
        lambda name: Aircraft(f"Aircraft type {name}", name),
    ),
)
_WEATHER_TABLE = RuleTable(
    Rule("visibility", f"FV ?([MP]?)({MILES})(?: ?SM)?", _decode_flight_visibility),
    Rule("visibility", f"([MP]?)({MILES}) ?SM", _decode_flight_visibility),
    *WEATHER_RULES,
    PILOT_REMARK_RULE._replace(kind="weather"),
)
_TEMPERATURE_TABLE = RuleTable(
    Rule("temperature", r"([-+MP]?\d\d?)C?", decode_air_temperature),
    Rule("temperature", "UNKN?", "Air temperature unknown"),
)
_WIND_TABLE = RuleTable(
    Rule("wind", r"(\d{3})/?(\d{2,3})(?:G(\d{2,3}))?(?: ?KTS?)?", _decode_magnetic_wind),
    LOW_LEVEL_REMARK_RULE._replace(kind="wind"),
    PILOT_REMARK_RULE._replace(kind="wind"),
)
_SKY_TABLE = RuleTable(*SKY_RULES, PILOT_REMARK_RULE._replace(kind="cloud"), *FACILITY_RULES)
_TURBULENCE_TABLE = RuleTable(TURBULENCE_RULE, *FACILITY_RULES)
_ICING_TABLE = RuleTable(ICING_RULE, *FACILITY_RULES)
_REMARK_TABLE = RuleTable(
    *SKY_REMARK_RULES,
    LOW_LEVEL_REMARK_RULE,
    PILOT_REMARK_RULE,
    *FACILITY_RULES,
    Rule("visibility", f"(?:FV|VIS) ?([MP]?)({MILES}) ?SM", _decode_flight_visibility),
    Rule("remark", r"(?:AT )?FL ?([0-5]\d\d)(?:-(?:FL)?([0-5]\d\d))?", decode_altitude),
    *PLAIN_LANGUAGE_RULES,
)

FIELDS = {
    "OV": FieldDefinition("location", "Location", RuleTable(LOCATION_RULE)),
    "TM": FieldDefinition("time", "Time", _TIME_TABLE),
    "FL": FieldDefinition("altitude", "Altitude", _ALTITUDE_TABLE),
    "TP": FieldDefinition("aircraft", "Aircraft type", _AIRCRAFT_TABLE),
    "SK": FieldDefinition("cloud", "Sky", _SKY_TABLE),
    "WX": FieldDefinition("weather", "Weather", _WEATHER_TABLE),
    "TA": FieldDefinition("temperature", "Air temperature", _TEMPERATURE_TABLE),
    "WV": FieldDefinition("wind", "Wind", _WIND_TABLE),
    "TB": FieldDefinition("turbulence", "Turbulence", _TURBULENCE_TABLE),
    "IC": FieldDefinition("icing", "Icing", _ICING_TABLE),
    "RM": FieldDefinition("remark", "Remarks", _REMARK_TABLE),
}


def scan_fields(parts: list[str]) -> list[Group]:
    """Decode `parts`, in which labels (such as `/TB `) and their values alternate."""
    fields = zip(parts[::2], parts[1::2], strict=True)
    return [group for label, value in fields for group in _scan_field(label, value)]


def _scan_field(label: str, value: str) -> list[Group]:
    kind, name, table = FIELDS[label.strip("/ ")]
    if not value.strip():
        return [Group(label.strip(), kind, f"{name} not reported")]
    if kind == "cloud":
        value = LAYER_BOUNDARY.sub(" ", value)
    first, *rest = _discard_values_after_prose(merge_undecoded_groups(table.scan_groups(value)))
    return [first._replace(text=label + first.text), *rest]


def _discard_values_after_prose(groups: list[Group]) -> list[Group]:
    """In `/WX HZ EXPECT RA LATER`, the rain is not an observed value."""
    for index, group in enumerate(groups):
        if group.kind == "unknown" and any(word.isalpha() for word in group.text.split()):
            return [*groups[:index], *(item._replace(value=None) for item in groups[index:])]
    return groups
