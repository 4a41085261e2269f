"""The groups that start a TAF period."""

from typing import NamedTuple

from echotop.reports.formatting import format_day_time
from echotop.reports.rules import Rule
from echotop.reports.schemas import ChangeIndicator

TEMPORARY_ADVERBS = {"TEMPO": "temporarily", "INTER": "intermittently"}

_RANGE = r"(\d{4}) ?/ ?(\d{4})"


class Change(NamedTuple):
    """`start` and `end` are `ddhh` or `ddhhmm`, or "" when the group does not state them."""

    description: str
    indicator: ChangeIndicator
    start: str = ""
    end: str = ""
    probability_pct: int | None = None


def _format_range(start: str, end: str) -> str:
    return f"between {format_day_time(start)} and {format_day_time(end)}"


def _decode_validity(start: str, end: str) -> Change:
    description = f"Valid from {format_day_time(start)} to {format_day_time(end)}"
    return Change(description, "BASE", start, end)


def _decode_from(start: str) -> Change:
    return Change(f"From {format_day_time(start)}", "FM", start)


def _decode_becoming(start: str, end: str) -> Change:
    return Change(f"Gradual change {_format_range(start, end)}", "BECMG", start, end)


def _decode_temporary(percent: str, code: str, start: str, end: str) -> Change:
    adverb = TEMPORARY_ADVERBS[code]
    prefix = f"{percent}% chance, {adverb}" if percent else adverb.capitalize()
    description = f"{prefix} {_format_range(start, end)}"
    return Change(description, "TEMPO", start, end, int(percent) if percent else None)


def _decode_probability(percent: str, start: str, end: str) -> Change:
    description = f"{percent}% chance {_format_range(start, end)}"
    return Change(description, "PROB", start, end, int(percent))


CHANGE_RULES = [
    Rule("validity", _RANGE, _decode_validity),
    Rule("change", r"FM ?(\d{6})Z?", _decode_from),
    Rule("change", f"BECMG ?{_RANGE}", _decode_becoming),
    Rule("change", rf"(?:PROB ?(\d\d) ?)?(TEMPO|INTER) ?{_RANGE}", _decode_temporary),
    Rule("change", rf"PROB ?(\d\d) {_RANGE}", _decode_probability),
]
