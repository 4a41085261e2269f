"""The groups that start a TAF period."""

from datetime import datetime, timedelta
from typing import NamedTuple

from echotop.reports.formatting import format_day_time, format_time
from echotop.reports.rules import Rule
from echotop.reports.schemas import ChangeIndicator
from echotop.reports.times import resolve_nearest_time, resolve_next_time

TEMPORARY_ADVERBS = {"TEMPO": "temporarily", "INTER": "intermittently"}

_NON_VISIBILITY_DIGITS = r"\d\d(?!00|50|99)\d\d"
# `ddhh/ddhh`, also with a space for the slash, or the `hhhh` that was used until 2008.
_RANGE = rf"(\d{{4}} ?/ ?\d{{4}}|(?:\d{{4}} )?{_NON_VISIBILITY_DIGITS})"


class ChangeTime(NamedTuple):
    """`day` is `dd`, or "" when the group has none. `time_of_day` is `hh` or `hhmm`."""

    day: str
    time_of_day: str


class Change(NamedTuple):
    description: str
    indicator: ChangeIndicator
    start: ChangeTime | None = None
    end: ChangeTime | None = None
    probability_pct: int | None = None


def resolve_change_times(
    change: Change, valid_from: datetime
) -> tuple[datetime | None, datetime | None]:
    if change.start is None:
        return None, None
    start = _resolve_time(change.start, valid_from)
    return start, _resolve_time(change.end, start + timedelta(hours=1)) if change.end else None


def _resolve_time(time: ChangeTime, reference_time: datetime) -> datetime:
    if time.day:
        return resolve_nearest_time(time.day + time.time_of_day, reference_time)
    return resolve_next_time(time.time_of_day, reference_time)


def _parse_range(text: str) -> tuple[ChangeTime, ChangeTime]:
    if len(text) > len("hhhh"):
        return ChangeTime(text[:2], text[2:4]), ChangeTime(text[-4:-2], text[-2:])
    return ChangeTime("", text[:2]), ChangeTime("", text[2:])


def _format_time(time: ChangeTime) -> str:
    digits = time.time_of_day.ljust(4, "0")
    return format_day_time(time.day + digits) if time.day else format_time(digits)


def _create_change(
    label: str, indicator: ChangeIndicator, range_text: str, percent: str = ""
) -> Change:
    start, end = _parse_range(range_text)
    description = f"{label} between {_format_time(start)} and {_format_time(end)}"
    return Change(description, indicator, start, end, int(percent) if percent else None)


def _decode_validity(start_day: str, start_hour: str, end_day: str, end_hour: str) -> Change:
    start, end = ChangeTime(start_day, start_hour), ChangeTime(end_day, end_hour)
    return Change(f"Valid from {_format_time(start)} to {_format_time(end)}", "BASE", start, end)


def _decode_from(day: str, time_of_day: str) -> Change:
    start = ChangeTime(day, time_of_day)
    return Change(f"From {_format_time(start)}", "FM", start)


def _decode_becoming(range_text: str) -> Change:
    return _create_change("Gradual change", "BECMG", range_text)


def _decode_temporary(percent: str, code: str, range_text: str) -> Change:
    adverb = TEMPORARY_ADVERBS[code]
    label = f"{percent}% chance, {adverb}" if percent else adverb.capitalize()
    return _create_change(label, "TEMPO", range_text, percent)


def _decode_probability(percent: str, range_text: str) -> Change:
    return _create_change(f"{percent}% chance", "PROB", range_text, percent)


# Six digits are a validity after the issue time, or in its position when a wind follows.
SIX_DIGIT_VALIDITY_RULE = Rule(
    "validity",
    r"(?:(?<=\dZ )|^(?=\d{6} \w+KT))(\d\d)(\d\d)(\d\d)",
    lambda day, start_hour, end_hour: _decode_validity(day, start_hour, "", end_hour),
)
CHANGE_RULES = [
    Rule("validity", r"(\d\d)(\d\d)Z? ?/ ?(\d\d)(\d\d)", _decode_validity),
    SIX_DIGIT_VALIDITY_RULE,
    Rule("change", r"FM(?: ?(\d\d))?(\d{4})Z?", _decode_from),
    Rule("change", r"FROM (\d\d)(\d{4})Z?(?= \w+KT)", _decode_from),
    Rule("change", f"BECMG ?{_RANGE}", _decode_becoming),
    Rule("change", rf"(?:PROB ?(\d\d) ?)?(TEMPO|INTER) ?{_RANGE}", _decode_temporary),
    Rule("change", rf"PROB ?(\d\d) {_RANGE}", _decode_probability),
]
