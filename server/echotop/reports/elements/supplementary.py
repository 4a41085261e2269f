"""National and military groups that can follow the altimeter or appear in remarks."""

from echotop.reports.elements.temperature import parse_degrees
from echotop.reports.rules import Rule, build_alternation

SEA_STATES = [
    "calm and glassy",
    "calm and rippled",
    "smooth",
    "slight",
    "moderate",
    "rough",
    "very rough",
    "high",
    "very high",
    "phenomenal",
]
COLOR_STATES = {
    "BLU+": "blue plus (visibility at least 8 km, cloud base at least 20,000 ft)",
    "BLU": "blue (visibility at least 8 km, cloud base at least 2,500 ft)",
    "WHT": "white (visibility at least 5 km, cloud base at least 1,500 ft)",
    "GRN": "green (visibility at least 3.7 km, cloud base at least 700 ft)",
    "YLO": "yellow (visibility at least 1.6 km, cloud base at least 300 ft)",
    "YLO1": "yellow 1 (visibility at least 2.5 km, cloud base at least 500 ft)",
    "YLO2": "yellow 2 (visibility at least 1.6 km, cloud base at least 300 ft)",
    "AMB": "amber (visibility at least 800 m, cloud base at least 200 ft)",
    "RED": "red (visibility below 800 m or cloud base below 200 ft)",
}
# Stations that report QFE in mmHg stay below this value, and high stations in hPa can too.
MAX_QFE_MM_HG = 800
QFE_LABEL = "Pressure at field elevation (QFE)"

_COLOR = build_alternation(COLOR_STATES)


def _describe_sea(temperature: str, state: str, wave_height_dm: str) -> str:
    degrees = f"{parse_degrees(temperature)} °C" if temperature else "not reported"
    if state:
        surface = f"sea {SEA_STATES[int(state)]}"
    elif wave_height_dm:
        surface = f"significant wave height {int(wave_height_dm) / 10} m"
    else:
        surface = "sea state not reported"
    return f"Sea temperature {degrees}, {surface}"


def _describe_color(black: str, color: str, forecast_color: str) -> str:
    text = f"Military color state {COLOR_STATES[color]}"
    if forecast_color:
        text += f", forecast {COLOR_STATES[forecast_color]}"
    return text + ("; airfield unusable for a reason other than weather" if black else "")


def _describe_field_pressure(value: str, value_hpa: str) -> str:
    label = f"{QFE_LABEL} {float(value):g}"
    if value_hpa:
        return f"{label} mmHg ({int(value_hpa)} hPa)"
    if float(value) > MAX_QFE_MM_HG:
        return f"{label} hPa"
    return f"{label} mmHg (hPa at some high-altitude airports)"


def _describe_rainfall(recent_mm: str, daily_mm: str) -> str:
    return (
        f"Rainfall {float(recent_mm)} mm in the last 10 minutes "
        f"and {float(daily_mm)} mm since 09:00 local time"
    )


SUPPLEMENTARY_RULES = [
    Rule("sea_state", r"W(?:(M?\d\d)|//)/(?:S(\d)|H(\d{1,3})|[SH]?/{1,3})", _describe_sea),
    Rule("color_state", f"(BLACK)?({_COLOR})({_COLOR})?", _describe_color),
    Rule("pressure", r"QFE ?(\d{3,4}(?:\.\d)?)(?:/(\d{3,4}))?", _describe_field_pressure),
    Rule("precipitation", r"RF(\d\d\.\d)/(\d{3}\.\d)", _describe_rainfall),
    Rule("temperature", r"RH[/ ]?0?(\d\d|100)", "Relative humidity {}%"),
]
