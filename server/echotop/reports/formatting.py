"""Phrases and number formats that several groups share."""

from collections.abc import Sequence

from echotop.reports.rules import InvalidGroupError, build_alternation

# In clockwise order from north.
COMPASS_POINTS = {
    "N": "north",
    "NNE": "north-northeast",
    "NE": "northeast",
    "ENE": "east-northeast",
    "E": "east",
    "ESE": "east-southeast",
    "SE": "southeast",
    "SSE": "south-southeast",
    "S": "south",
    "SSW": "south-southwest",
    "SW": "southwest",
    "WSW": "west-southwest",
    "W": "west",
    "WNW": "west-northwest",
    "NW": "northwest",
    "NNW": "north-northwest",
}
BOUND_PREFIXES = {"": "", "M": "less than ", "P": "more than "}

COMPASS_POINT = build_alternation(COMPASS_POINTS)
RUNWAY = r"\d\d[LCR]?"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_phrases(phrases: Sequence[str]) -> str:
    if len(phrases) < 2:
        return "".join(phrases)
    return f"{', '.join(phrases[:-1])} and {phrases[-1]}"


def format_height(hundreds_ft: str) -> str:
    return f"{int(hundreds_ft) * 100:,} ft"


def format_time(digits: str) -> str:
    """Format `hhmm`, or `mm` within the hour before the report."""
    if int(digits[-2:]) > 59 or int(digits) > 2400:
        raise InvalidGroupError(f"digits must be hhmm or mm, got {digits}")
    if len(digits) == 2:
        return f"{int(digits)} min past the hour"
    return f"{digits[:2]}:{digits[2:]} UTC"


def format_day_time(digits: str) -> str:
    """Format `ddhh` or `ddhhmm`."""
    day = int(digits[:2])
    if not 1 <= day <= 31:
        raise InvalidGroupError(f"day must be between 1 and 31, got {day}")
    suffix = "th" if 11 <= day <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(day % 10, "th")
    return f"{format_time(digits[2:].ljust(4, '0'))} on the {day}{suffix}"
