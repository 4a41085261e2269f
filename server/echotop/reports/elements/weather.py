import re

from echotop.reports.formatting import capitalize_first, join_phrases
from echotop.reports.rules import Rule, build_alternation
from echotop.reports.schemas import ReportWeather

PHENOMENA = {
    "DZ": "drizzle",
    "RA": "rain",
    "SN": "snow",
    "SG": "snow grains",
    "IC": "ice crystals",
    "PL": "ice pellets",
    "GR": "hail",
    "GS": "small hail or snow pellets",
    "UP": "precipitation of unknown type",
    "BR": "mist",
    "FG": "fog",
    "FU": "smoke",
    "VA": "volcanic ash",
    "DU": "dust",
    "SA": "sand",
    "HZ": "haze",
    "PY": "spray",
    "PO": "dust or sand whirls",
    "SQ": "squalls",
    "FC": "funnel cloud",
    "SS": "sandstorm",
    "DS": "dust storm",
}
DESCRIPTOR_TEMPLATES = {
    "": "{intensity}{phenomena}",
    "MI": "{intensity}shallow {phenomena}",
    "PR": "{intensity}partial {phenomena}",
    "BC": "patches of {intensity}{phenomena}",
    "DR": "{intensity}low drifting {phenomena}",
    "BL": "{intensity}blowing {phenomena}",
    "FZ": "{intensity}freezing {phenomena}",
    "SH": "{intensity}showers of {phenomena}",
    "TS": "thunderstorm with {intensity}{phenomena}",
}
STANDALONE_DESCRIPTORS = {"TS": "thunderstorm", "SH": "showers"}
INTENSITIES = {"-": "light ", "+": "heavy "}

_DESCRIPTOR = build_alternation(filter(None, DESCRIPTOR_TEMPLATES))
WEATHER = rf"[-+]?(?:VC)?(?:{_DESCRIPTOR}?{build_alternation(PHENOMENA)}{{1,3}}|TS|SH)"


def describe_weather(code: str) -> str:
    """Describe a `code` that matches WEATHER."""
    if "VCTS" in code and not code.endswith("VCTS"):
        # Automated stations join a nearby thunderstorm to the precipitation at the station.
        return f"{describe_weather(code.replace('VCTS', ''))} and a {describe_weather('VCTS')}"
    if "VC" in code:
        return f"{describe_weather(code.replace('VC', ''))} in the vicinity"
    if code == "+FC":
        return "tornado or waterspout"
    intensity = INTENSITIES.get(code[0], "")
    parts = re.findall("[A-Z]{2}", code)
    descriptor = parts.pop(0) if parts[0] in DESCRIPTOR_TEMPLATES else ""
    if not parts:
        return intensity + STANDALONE_DESCRIPTORS[descriptor]
    phenomena = join_phrases([PHENOMENA[part] for part in parts])
    return DESCRIPTOR_TEMPLATES[descriptor].format(intensity=intensity, phenomena=phenomena)


def decode_weather(code: str) -> ReportWeather:
    description = " or ".join(map(describe_weather, code.split("/")))
    return ReportWeather(description=capitalize_first(description), code=code)


RECENT_WEATHER_RULE = Rule(
    "weather", f"RE({WEATHER})", lambda code: f"Recent {describe_weather(code)}"
)
WEATHER_RULES = [
    Rule("weather", f"({WEATHER}(?:/{WEATHER})?)", decode_weather),
    # Mexican forecasts have a space after VC.
    Rule("weather", f"VC (?![-+V])({WEATHER})", lambda code: decode_weather(f"VC{code}")),
    RECENT_WEATHER_RULE,
    Rule("weather", "NSW", "No significant weather"),
    Rule("weather", "//", "Present weather not reported"),
    Rule("weather", "RE//", "Recent weather not reported"),
]
