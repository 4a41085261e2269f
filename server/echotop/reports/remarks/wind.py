from typing import NamedTuple

from echotop.reports.elements.wind import WIND, describe_wind
from echotop.reports.formatting import RUNWAY, format_time
from echotop.reports.rules import Rule


class PeakWind(NamedTuple):
    description: str
    speed_kt: int


def _decode_peak(direction: str, speed: str, time: str) -> PeakWind:
    wind = describe_wind(direction, speed, "", "KT")
    return PeakWind(f"Peak wind {wind}, at {format_time(time)}", int(speed))


def _describe_shift(time: str, front: str) -> str:
    return f"Wind shift at {format_time(time)}{', as a front passed' if front else ''}"


def _describe_wind_aloft(height_ft: str, *wind: str) -> str:
    return f"Wind at {int(height_ft):,} ft {describe_wind(*wind)}"


def _describe_runway_wind(runway: str, *wind: str) -> str:
    return f"Wind at runway {runway or 'threshold'} {describe_wind(*wind)}"


WIND_REMARK_RULES = [
    Rule("wind", r"PK WND (\d{3})(\d{2,3})/(\d{4}|\d\d)", _decode_peak),
    Rule("wind", r"WSHFT (\d{4}|\d\d)Z?( FROPA)?", _describe_shift),
    Rule("wind", rf"WIND (\d{{3,4}}) ?FT {WIND}", _describe_wind_aloft),
    Rule("wind", f"(?:WI?ND )?(?:THR|RWY|R) ?({RUNWAY})?[ /]??{WIND}", _describe_runway_wind),
]
