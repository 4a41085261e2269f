from typing import NamedTuple

from echotop.reports.formatting import BOUND_PREFIXES, RUNWAY, format_height
from echotop.reports.rules import InvalidGroupError, Rule
from echotop.reports.schemas import ReportWind

KNOTS_PER_UNIT = {"KT": 1, "MPS": 3600 / 1852, "KMH": 1000 / 1852}
UNIT_LABELS = {"KT": "kt", "MPS": "m/s", "KMH": "km/h"}

# Captures direction, speed, gust and unit.
WIND = r"(\d{3}|VRB|///)(P?\d{2,3}|//)(?:G(P?\d{2,3})|G//)? ?(KT|MPS|KMH)S?"


class WindVariation(NamedTuple):
    description: str
    from_deg: int
    to_deg: int


def parse_direction_deg(digits: str) -> int:
    if int(digits) > 360:
        raise InvalidGroupError(f"direction must be at most 360, got {digits}")
    return int(digits)


def describe_wind(direction: str, speed: str, gust: str, unit: str, north: str = "true") -> str:
    if direction == "///" and speed == "//":
        return "not reported"
    if direction == "000" and not speed.strip("0") and not gust:
        return "calm"
    origin = {"VRB": "variable", "///": "of unknown direction"}.get(direction)
    origin = origin or f"from {parse_direction_deg(direction):03}° {north}"
    strength = ", speed not reported" if speed == "//" else f" at {_format_speed(speed, unit)}"
    return origin + strength + (f", gusting to {_format_speed(gust, unit)}" if gust else "")


def decode_wind(
    direction: str, speed: str, gust: str = "", unit: str = "KT", north: str = "true"
) -> ReportWind:
    return ReportWind(
        description=f"Wind {describe_wind(direction, speed, gust, unit, north)}",
        direction_deg=int(direction) if direction.isdigit() else None,
        speed_kt=_parse_speed_kt(speed, unit),
        gust_kt=_parse_speed_kt(gust, unit),
        is_variable=direction == "VRB",
        is_magnetic=north == "magnetic",
    )


def _parse_speed_kt(speed: str, unit: str) -> float | None:
    digits = speed.strip("P/")
    return round(int(digits) * KNOTS_PER_UNIT[unit], 1) if digits else None


def _format_speed(speed: str, unit: str) -> str:
    prefix = BOUND_PREFIXES.get(speed[0], "")
    text = f"{prefix}{int(speed.lstrip('P'))} {UNIT_LABELS[unit]}"
    return text if unit == "KT" else f"{text} ({_parse_speed_kt(speed, unit):.0f} kt)"


def _decode_estimated_wind(*parts: str) -> ReportWind:
    wind = decode_wind(*parts)
    return wind.model_copy(update={"description": f"{wind.description} (estimated)"})


def _describe_grid_wind(direction: str, speed: str, gust: str, unit: str) -> str:
    return f"Wind {describe_wind(direction, speed, gust, unit, north='grid')}"


def _decode_variation(start: str, end: str) -> WindVariation:
    description = f"Wind direction varies between {start}° and {end}°"
    return WindVariation(description, parse_direction_deg(start), parse_direction_deg(end))


def _describe_shear(height: str, *wind: str) -> str:
    return f"Wind shear up to {format_height(height)}, where the wind is {describe_wind(*wind)}"


WIND_RULES = [
    Rule("wind", WIND, decode_wind),
    Rule("wind", r"(\d{3})V(\d{3})", _decode_variation),
    Rule("wind", "///V///", "Variation of the wind direction not reported"),
    Rule("wind", f"E{WIND}", _decode_estimated_wind),
    Rule("wind", f"GRID{WIND}", _describe_grid_wind),
    Rule("wind_shear", rf"WS(\d{{3}})/{WIND}", _describe_shear),
    Rule("wind_shear", r"WS ALL RWYS?", "Wind shear on all runways"),
    Rule("wind_shear", rf"WS R(?:WY)? ?({RUNWAY})", "Wind shear on runway {}"),
    Rule("wind_shear", rf"WS TKOF R(?:WY)? ?({RUNWAY})", "Wind shear on takeoff from runway {}"),
    Rule("wind_shear", rf"WS LDG R(?:WY)? ?({RUNWAY})", "Wind shear on approach to runway {}"),
    Rule("wind_shear", "WSCONDS", "Conditions favor low-level wind shear"),
]
# Five digits are a wind only in the wind's position, directly after the time or a modifier.
UNITLESS_WIND_RULE = Rule(
    "wind",
    r"(?:(?<=\dZ )|(?<=AUTO )|(?<=COR ))([0-3]\d0|VRB)(\d\d)(?:G(\d{2,3}))?",
    decode_wind,
)
