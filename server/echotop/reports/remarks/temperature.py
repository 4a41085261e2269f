from typing import NamedTuple

from echotop.reports.elements.temperature import Temperatures
from echotop.reports.rules import Rule

# A sign digit and tenths of a degree.
_TENTHS = r"([01]\d{3})"


class SixHourExtreme(NamedTuple):
    description: str
    temp_c: float
    is_maximum: bool


def _parse_tenths(digits: str) -> float:
    tenths = int(digits[1:])
    return (-tenths if digits[0] == "1" else tenths) / 10


def _decode_precise(temp: str, dew_point: str) -> Temperatures:
    temp_c = _parse_tenths(temp)
    description = f"Precise temperature {temp_c} °C"
    if not dew_point:
        return Temperatures(description, temp_c)
    dew_point_c = _parse_tenths(dew_point)
    return Temperatures(f"{description}, dew point {dew_point_c} °C", temp_c, dew_point_c)


def _decode_six_hour_extreme(code: str, digits: str) -> SixHourExtreme:
    temp_c, is_maximum = _parse_tenths(digits), code == "1"
    label = "Highest" if is_maximum else "Lowest"
    description = f"{label} temperature in the last 6 hours {temp_c} °C"
    return SixHourExtreme(description, temp_c, is_maximum)


def _describe_daily_extremes(high: str, low: str) -> str:
    return f"24-hour high {_parse_tenths(high)} °C, low {_parse_tenths(low)} °C"


TEMPERATURE_REMARK_RULES = [
    Rule("temperature", f"T{_TENTHS}(?:{_TENTHS}|////)?", _decode_precise),
    Rule("temperature", f"([12]){_TENTHS}", _decode_six_hour_extreme),
    Rule("temperature", f"4{_TENTHS}{_TENTHS}", _describe_daily_extremes),
    Rule("temperature", "1////", "Highest temperature in the last 6 hours not available"),
    Rule("temperature", "2////", "Lowest temperature in the last 6 hours not available"),
]
