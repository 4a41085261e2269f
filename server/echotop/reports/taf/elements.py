"""Groups that only a TAF has."""

from echotop.reports.elements.temperature import parse_degrees
from echotop.reports.elements.wind import WIND, describe_wind
from echotop.reports.formatting import format_day_time, format_height, format_time, join_phrases
from echotop.reports.rules import Rule

TEMPERATURE_LABELS = {"X": "Maximum temperature", "N": "Minimum temperature", "": "Temperature"}
ICING_TYPES = [
    "No icing or a trace of icing",
    "Light icing",
    "Light icing in cloud",
    "Light icing in precipitation",
    "Moderate icing",
    "Moderate icing in cloud",
    "Moderate icing in precipitation",
    "Severe icing",
    "Severe icing in cloud",
    "Severe icing in precipitation",
]
TURBULENCE_TYPES = [
    "No turbulence",
    "Light turbulence",
    "Occasional moderate turbulence in clear air",
    "Frequent moderate turbulence in clear air",
    "Occasional moderate turbulence in cloud",
    "Frequent moderate turbulence in cloud",
    "Occasional severe turbulence in clear air",
    "Frequent severe turbulence in clear air",
    "Occasional severe turbulence in cloud",
    "Frequent severe turbulence in cloud",
]


def _describe_temperature(extreme: str, degrees: str, time: str) -> str:
    time_text = format_day_time(time) if len(time) == 4 else format_time(f"{time}00")
    return f"{TEMPERATURE_LABELS[extreme]} {parse_degrees(degrees)} °C at {time_text}"


def _describe_layer(hazard: str, base: str, thickness_thousands_ft: str) -> str:
    top = int(base) + int(thickness_thousands_ft) * 10
    top_text = "the cloud tops" if top == int(base) else format_height(str(top))
    return f"{hazard} from {format_height(base)} to {top_text}"


def _describe_icing(code: str, *layer: str) -> str:
    return _describe_layer(ICING_TYPES[int(code)], *layer)


def _describe_turbulence(code: str, *layer: str) -> str:
    hazard = "Extreme turbulence" if code == "X" else TURBULENCE_TYPES[int(code)]
    return _describe_layer(hazard, *layer)


def _describe_later_wind(*parts: str) -> str:
    return f"Wind {describe_wind(*parts[:-1])} after {format_day_time(parts[-1])}"


def _describe_temperature_series(values: str) -> str:
    degrees = [str(parse_degrees(value)) for value in values.split()]
    return f"Temperature at 3-hour intervals: {join_phrases(degrees)} °C"


def _describe_pressure_series(values: str) -> str:
    return f"Altimeter QNH at 3-hour intervals: {join_phrases(values.split())} hPa"


FORECAST_RULES = [
    Rule("temperature", r"T([XN]?) ?(M?\d\d?)/(\d{4}|\d\d)Z?", _describe_temperature),
    Rule("altimeter", r"QNH ?(\d\d)(\d\d)INS", "Lowest altimeter setting {}.{} inHg"),
    Rule("icing", r"6(\d)(\d{3})(\d)", _describe_icing),
    Rule("turbulence", r"5([\dX])(\d{3})(\d)", _describe_turbulence),
    Rule("wind", rf"WND {WIND} AFT (\d{{4}})", _describe_later_wind),
    Rule("wind", r"WND (\d{3})V(\d{3})", "Wind direction varies between {}° and {}°"),
    Rule("temperature", r"T((?: M?\d\d){2,4})", _describe_temperature_series),
    Rule("altimeter", r"Q((?: \d{4}){2,4})", _describe_pressure_series),
]
