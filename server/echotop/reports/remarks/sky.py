"""Ceiling, cloud amount and cloud type remarks."""

import re

from echotop.reports.elements.clouds import CLOUD_TYPES, COVER, COVER_NAMES
from echotop.reports.elements.weather import WEATHER, describe_weather
from echotop.reports.formatting import COMPASS_POINT, COMPASS_POINTS, RUNWAY, format_height
from echotop.reports.rules import Rule, build_alternation

# WMO code tables 0513, 0515 and 0509.
CLOUD_CODES_BY_LEVEL = {
    "low": [
        "none",
        "fair-weather cumulus",
        "moderate or towering cumulus",
        "cumulonimbus without an anvil",
        "stratocumulus spreading from cumulus",
        "stratocumulus",
        "stratus",
        "ragged bad-weather cloud",
        "cumulus and stratocumulus",
        "cumulonimbus with an anvil",
    ],
    "middle": [
        "none",
        "thin altostratus",
        "thick altostratus or nimbostratus",
        "thin altocumulus",
        "patches of altocumulus",
        "thickening altocumulus",
        "altocumulus spreading from cumulus",
        "layered or thick altocumulus",
        "turreted altocumulus",
        "altocumulus in a chaotic sky",
    ],
    "high": [
        "none",
        "cirrus filaments",
        "dense cirrus",
        "cirrus from an anvil",
        "thickening cirrus",
        "cirrostratus low in the sky",
        "cirrostratus high in the sky",
        "cirrostratus over the whole sky",
        "partial cirrostratus",
        "cirrocumulus",
    ],
}
COVER_AMOUNTS = {"FEW": "1–2", "SCT": "3–4", "BKN": "5–7", "OVC": "8"}

_LAYER_TYPE = f"(?:{build_alternation(CLOUD_TYPES)}|{WEATHER})"
_LAYER_PATTERN = re.compile(r"(\D+)(\d)")


def _describe_type(code: str) -> str:
    return CLOUD_TYPES.get(code) or describe_weather(code)


def _describe_ceiling(low: str, high: str, runway: str, point: str) -> str:
    text = f"Ceiling {format_height(low)}"
    if high:
        text = f"Ceiling varies between {format_height(low)} and {format_height(high)}"
    if runway:
        return f"{text} at runway {runway}"
    return text + (f" to the {COMPASS_POINTS[point]}" if point else "")


def _describe_layer_amounts(text: str) -> str:
    layers = [f"{_describe_type(code)} {oktas}/8" for code, oktas in _LAYER_PATTERN.findall(text)]
    return f"Sky covered by {', '.join(layers)}"


def _describe_typed_layer(oktas: str, code: str, height: str) -> str:
    base = format_height(height) if height else "an unknown height"
    return f"{oktas}/8 of the sky covered by {_describe_type(code)} at {base}"


def _describe_obscuration(code: str, cover: str, height: str) -> str:
    layer = f"A layer of {describe_weather(code)} at {format_height(height)}"
    return f"{layer} hides {_format_cover(cover)}"


def _format_cover(cover: str) -> str:
    return f"{COVER_AMOUNTS[cover]} eighths of the sky"


def _describe_variable_cover(cover: str, height: str, other_cover: str) -> str:
    layer = COVER_NAMES[cover] + (f" at {format_height(height)}" if height else "")
    return f"{layer}, varying to {COVER_NAMES[other_cover].lower()}"


def _describe_cloud_codes(*codes: str) -> str:
    levels = [
        f"{level} cloud: {'not visible' if code == '/' else names[int(code)]}"
        for (level, names), code in zip(CLOUD_CODES_BY_LEVEL.items(), codes, strict=True)
    ]
    return "; ".join(levels).capitalize()


SKY_REMARK_RULES = [
    Rule(
        "cloud",
        rf"CIG (?:VRB )?(\d{{1,3}})(?:[-V](\d{{1,3}}))?"
        f"(?: (?:RWY|RY|RNW) ?({RUNWAY})| ({COMPASS_POINT}))?",
        _describe_ceiling,
    ),
    Rule("cloud", f"((?:{_LAYER_TYPE}[0-8])+)", _describe_layer_amounts),
    Rule("cloud", rf"([1-8])({_LAYER_TYPE})(?:(\d{{3}})|///)", _describe_typed_layer),
    Rule("cloud", rf"({WEATHER}) ({COVER})(\d{{3}})", _describe_obscuration),
    Rule("cloud", rf"({COVER})(\d{{3}})? V ({COVER})", _describe_variable_cover),
    Rule("cloud", r"8/([\d/])([\d/])([\d/])", _describe_cloud_codes),
    Rule("cloud", f"({COVER})", lambda cover: f"Cloud covers {_format_cover(cover)}"),
    Rule("cloud", r"QBB0?(\d{2,3})", "Cloud base {} m"),
    Rule("cloud", r"98(\d{3})", lambda minutes: f"{int(minutes)} minutes of sunshine yesterday"),
]
