"""Remarks of a TAF. US forecasts append them without RMK."""

from echotop.reports.formatting import format_day_time, format_time, join_phrases
from echotop.reports.rules import Rule, build_alternation

AMENDED_ELEMENTS = {"CLD": "cloud", "VIS": "visibility", "WIND": "wind", "WX": "weather"}
ADVISORY_REASONS = {"OFFSITE": "made away from the airport", "OBS INCOMPLETE": "incomplete"}

_AFTER_AMENDMENT_REMARK = "(?:(?<=NOT SKED )|(?<=AND WIND ))"


def _describe_amended_elements(words: str) -> str:
    elements = [AMENDED_ELEMENTS[word] for word in words.split() if word != "AND"]
    return f"Amendments are limited to {join_phrases(elements)}"


def _describe_amendment_period(start: str, end: str) -> str:
    return f"This applies from {format_day_time(start)} to {format_day_time(end)}"


def _describe_amendment_limit(preposition: str, time: str) -> str:
    return f"This applies {'until' if preposition == 'TIL' else 'after'} {format_day_time(time)}"


def _describe_last_forecast(end: str, next_time: str) -> str:
    return (
        f"No amendments after {format_day_time(end)}; next forecast at {format_day_time(next_time)}"
    )


def _describe_watch(method: str, start: str, end: str) -> str:
    period = f"from {format_day_time(start)} to {format_day_time(end)}"
    return f"{method.capitalize()} weather watch {period}"


def _describe_next_forecast(time: str) -> str:
    return f"Next forecast by {format_day_time(time)}"


def _describe_advisory(reason: str) -> str:
    return f"Advisory only: the observations are {ADVISORY_REASONS[reason]}"


FORECAST_REMARK_RULES = [
    Rule("remark", r"NXT FCST (?:BY|WILL BE ISSUED AT) (\d{6})Z\.?", _describe_next_forecast),
    Rule("remark", r"FCST BASED ON AUTO OBS\.?", "Forecast based on automated observations"),
    Rule("remark", rf"ADVISORY ({build_alternation(ADVISORY_REASONS)})\.?", _describe_advisory),
    Rule("remark", r"AMD NOT SKED\.?", "No amendments are scheduled"),
    Rule(
        "remark",
        rf"AMD LTD TO((?: (?:AND )?{build_alternation(AMENDED_ELEMENTS)}){{1,4}})\.?",
        _describe_amended_elements,
    ),
    Rule("remark", rf"{_AFTER_AMENDMENT_REMARK}(\d{{4}})/(\d{{4}})", _describe_amendment_period),
    Rule("remark", rf"{_AFTER_AMENDMENT_REMARK}(TIL|AFT) (\d{{6}})Z?", _describe_amendment_limit),
    Rule("remark", r"LAST NO AMDS? AFT (\d{4}) NEXT (\d{4})", _describe_last_forecast),
    Rule("remark", r"(AUTOMATED SENSOR|LIMITED) METWATCH (\d{4}) TIL (\d{4})", _describe_watch),
    Rule("modifier", r"AMD ?(\d{4})Z?", lambda time: f"Amended at {format_time(time)}"),
    Rule("modifier", r"COR ?(\d{4})Z?", lambda time: f"Corrected at {format_time(time)}"),
]
