"""Positions of aircraft reports."""

import re

from echotop.reports.elements.wind import parse_direction_deg
from echotop.reports.formatting import COMPASS_POINTS
from echotop.reports.phrases import Vocabulary
from echotop.reports.rules import InvalidGroupError, Rule, build_alternation

DIRECTION_NAMES = COMPASS_POINTS | {name.upper(): name for name in COMPASS_POINTS.values()}

COORDINATES = r"\d\d(?:\d\d)?[NS]\s?\d{2,5}[EW]"
_COORDINATE_PATTERN = re.compile(r"(\d{2,3}?)(\d\d)?([NSEW])")
_FIX = "(?:[A-Z]{3,5}|(?=\\d{0,2}[A-Z])[A-Z0-9]{3})"
_DIRECTION = build_alternation(DIRECTION_NAMES)
_RUNWAY = r"(?:FOR )?(?:RW?Y ?)?(\d\d?[LCR]?)"
_DISTANCE = r"(\d{1,3}) ?(?:(?:NM|MILES?|MI) ?)?"


def format_point(text: str) -> str:
    """Format a `text` that matches COORDINATES. A waypoint name is returned unchanged."""
    if text.isalpha():
        return text
    return " ".join(_format_coordinate(*parts) for parts in _COORDINATE_PATTERN.findall(text))


def _format_coordinate(degrees: str, minutes: str, hemisphere: str) -> str:
    if int(degrees) > (90 if hemisphere in "NS" else 180) or int(minutes or 0) > 60:
        raise InvalidGroupError(f"coordinate {degrees}{minutes}{hemisphere} is out of range")
    return f"{int(degrees)}°{minutes or '00'}'{hemisphere}"


def _describe_radial(fix: str, radial: str, distance_nm: str) -> str:
    bearing = f"{parse_direction_deg(radial):03}° magnetic"
    return f"{int(distance_nm)} nm from {fix or 'the station'} on a bearing of {bearing}"


def _describe_offset(distance_nm: str, direction: str, fix: str) -> str:
    return f"{int(distance_nm)} nm {DIRECTION_NAMES[direction]} of {fix or 'the station'}"


_POINTS = Vocabulary(
    (rf"(\d\d?) ?(?:NM|MILE|MI) FINAL {_RUNWAY}", "{} nm final for runway {}"),
    (f"(?:SHORT )?FINAL {_RUNWAY}", "final approach to runway {}"),
    (f"{_RUNWAY} FINAL", "final approach to runway {}"),
    (f"({COORDINATES})", format_point),
    (f"{_DISTANCE}({_DIRECTION})(?: (?:OF )?({_FIX}))?", _describe_offset),
    (
        f"({_FIX}) ?{_DISTANCE}({_DIRECTION})",
        lambda fix, distance_nm, direction: _describe_offset(distance_nm, direction, fix),
    ),
    (rf"(?:({_FIX})[- ]?)?(\d{{3}})(\d{{2,3}})", _describe_radial),
    (f"({_FIX})", "over {}"),
)

# Any short word resembles a fix, so the rule applies only when it explains the entire field.
LOCATION_RULE = Rule(
    "location",
    f"^({_POINTS.pattern}(?:-{_POINTS.pattern}){{0,5}})$",
    lambda route: f"Location: {' to '.join(_POINTS.expand_terms(route))}",
)
