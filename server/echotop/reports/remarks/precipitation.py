"""Precipitation amounts, snow, ice accretion, and the times at which weather began and ended."""

import re
from functools import partial

from echotop.reports.elements.weather import WEATHER, describe_weather
from echotop.reports.formatting import capitalize_first, format_time, join_phrases
from echotop.reports.rules import Rule

EVENT_VERBS = {"B": "began", "E": "ended"}

EVENTS = r"(?:[BE](?:\d{4}|\d\d|MM))+"
_HISTORY_PATTERN = re.compile(f"({WEATHER})({EVENTS})")
_EVENT_PATTERN = re.compile(r"([BE])(\d+|MM)")


def _describe_history(text: str) -> str:
    histories = [
        f"{describe_weather(code)} {describe_events(events)}"
        for code, events in _HISTORY_PATTERN.findall(text)
    ]
    return capitalize_first("; ".join(histories))


def describe_events(text: str) -> str:
    events = [
        f"{EVENT_VERBS[event]} at {'an unknown time' if time == 'MM' else format_time(time)}"
        for event, time in _EVENT_PATTERN.findall(text)
    ]
    return join_phrases(events)


def _format_amount(hundredths_in: str) -> str:
    if "/" in hundredths_in:
        return "could not be measured"
    return f"{int(hundredths_in) / 100:.2f} in" if int(hundredths_in) else "a trace"


def _describe_total(period: str, hundredths_in: str) -> str:
    return f"Precipitation in the last {period}: {_format_amount(hundredths_in)}"


def _describe_ice(hours: str, hundredths_in: str) -> str:
    period = "hour" if hours == "1" else f"{hours} hours"
    return f"Ice accretion in the last {period}: {_format_amount(hundredths_in)}"


PRECIPITATION_REMARK_RULES = [
    Rule("precipitation", r"P(\d{4}|////)", partial(_describe_total, "hour")),
    Rule("precipitation", r"6(\d{4}|////)", partial(_describe_total, "3 or 6 hours")),
    Rule("precipitation", r"7(\d{4}|////)", partial(_describe_total, "24 hours")),
    Rule("weather", f"((?:{WEATHER}{EVENTS})+)", _describe_history),
    Rule("precipitation", r"GR ((?:\d )?[13]/[24]|\d)", "Largest hailstones {} in across"),
    Rule("precipitation", "GR (?:LESS THAN |M|<)1/4", "Largest hailstones less than 1/4 in across"),
    Rule("icing", r"I([136])(\d{3}|///)", _describe_ice),
    Rule("precipitation", r"4/(?=\d{3})0{0,2}(\d{1,3})", "Snow depth {} in"),
    Rule("precipitation", r"931(?=\d{3})0?(\d\d?)(\d)", "Snowfall in the last 6 hours: {}.{} in"),
    Rule("precipitation", r"933(?=\d{3})0?(\d\d?)(\d)", "Water in the snow cover: {}.{} in"),
    Rule(
        "precipitation",
        r"SNINCR (\d\d?)/(\d{1,3})",
        "Snow increasing rapidly: {} in during the last hour, {} in on the ground",
    ),
    Rule("precipitation", r"SOG 0?(\d{1,3})", "Snow on the ground {} cm"),
    Rule("precipitation", "SOG TR", "A trace of snow on the ground"),
    Rule("precipitation", r"/S0?(\d\d?)/", "New snow since the last 6-hourly report: {} cm"),
    Rule("precipitation", r"/R0?(\d\d?)/", "Rain since the last 6-hourly report: {} mm"),
    Rule("precipitation", r"PCPN (\d{1,3}\.\d)MM PAST HR", "Precipitation in the last hour: {} mm"),
    # The unit of a nonzero PP amount differs between countries.
    Rule("precipitation", "PP000", "No measurable precipitation"),
    Rule("precipitation", "PPTRZ", "A trace of precipitation"),
    Rule("precipitation", r"RI(?=\d{3})0{0,2}(\d{1,3})", "Rainfall intensity {} mm an hour"),
]
