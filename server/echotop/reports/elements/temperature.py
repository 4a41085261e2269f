from typing import NamedTuple

from echotop.reports.rules import Rule


class Temperatures(NamedTuple):
    description: str
    temp_c: float | None
    dew_point_c: float | None = None


def parse_degrees(text: str) -> int:
    """Parse whole degrees with an optional sign: M, MS or - is negative; P, PS or + is positive."""
    magnitude = int(text.lstrip("MPS+- "))
    return -magnitude if text[0] in "M-" else magnitude


def _decode_temperatures(temp: str, dew_point: str) -> Temperatures | str:
    temp_c = parse_degrees(temp) if temp else None
    dew_point_c = parse_degrees(dew_point) if dew_point else None
    description = f"Temperature {_format_degrees(temp_c)}, dew point {_format_degrees(dew_point_c)}"
    if temp_c is None and dew_point_c is None:
        # Stations also send these slashes for other elements, before the real temperature.
        return description
    return Temperatures(description, temp_c, dew_point_c)


def _format_degrees(degrees_c: int | None) -> str:
    return "not reported" if degrees_c is None else f"{degrees_c} °C"


TEMPERATURE_RULE = Rule(
    "temperature", r"(?:([M-]?\d\d)|//|XX|MM?)/(?:([M-]?\d\d)|//|XX|MM?)?", _decode_temperatures
)
