"""Runway visual range and runway state."""

from echotop.reports.formatting import BOUND_PREFIXES, RUNWAY
from echotop.reports.rules import InvalidGroupError, Rule

RANGE_TENDENCIES = {"": "", "U": ", improving", "D": ", worsening", "N": ", steady"}
SPECIAL_RUNWAYS = {"88": "All runways", "99": "Runway state repeated from the last report"}
DEPOSITS = {
    "0": "clear and dry",
    "1": "damp",
    "2": "wet or water patches",
    "3": "rime or frost",
    "4": "dry snow",
    "5": "wet snow",
    "6": "slush",
    "7": "ice",
    "8": "compacted snow",
    "9": "frozen ruts or ridges",
}
EXTENTS = {"1": "up to 10%", "2": "11–25%", "5": "26–50%", "9": "51–100%"}
BRAKING_ACTIONS = {
    "91": "poor",
    "92": "medium to poor",
    "93": "medium",
    "94": "medium to good",
    "95": "good",
    "99": "not reliably measured",
}

_STATE = r"([\d/])([01259/])(\d\d|//)(\d\d|//)"


def _describe_visual_range(runway: str, low: str, high: str, feet: str, tendency: str) -> str:
    limits = [
        f"{BOUND_PREFIXES.get(limit[0], '')}{int(limit.lstrip('MP')):,} {'ft' if feet else 'm'}"
        for limit in (low, high)
        if limit
    ]
    return f"Runway {runway} visual range {' to '.join(limits)}{RANGE_TENDENCIES[tendency]}"


def _describe_state(runway: str, deposit: str, extent: str, depth: str, friction: str) -> str:
    coverage = f"{EXTENTS[extent]} covered" if extent in EXTENTS else ""
    return _join_state(
        runway,
        DEPOSITS.get(deposit, ""),
        coverage,
        _format_depth(depth),
        _format_friction(friction),
    )


def _describe_cleared(runway: str, friction: str) -> str:
    return _join_state(runway, "contamination cleared", _format_friction(friction))


def _join_state(runway: str, *parts: str) -> str:
    # The eight-digit form adds 50 to the number of a right-hand runway.
    name = f"{int(runway) - 50:02}R" if runway.isdigit() and int(runway) > 50 else runway
    state = ", ".join(filter(None, parts)) or "state not reported"
    return f"{SPECIAL_RUNWAYS.get(runway, f'Runway {name}')}: {state}"


def _format_depth(code: str) -> str:
    if code == "//":
        return ""
    if code == "99":
        return "not operational"
    if code == "98":
        return "40 cm deep or more"
    if code == "91":
        raise InvalidGroupError("depth code 91 is reserved")
    if int(code) > 90:
        return f"{(int(code) - 90) * 5} cm deep"
    return f"{int(code) or 'less than 1'} mm deep"


def _format_friction(code: str) -> str:
    if code == "//":
        return ""
    if code in BRAKING_ACTIONS:
        return f"braking action {BRAKING_ACTIONS[code]}"
    if int(code) > 90:
        raise InvalidGroupError(f"friction code {code} is reserved")
    return f"friction coefficient 0.{code}"


RUNWAY_RULES = [
    Rule(
        "runway_visual_range",
        rf"R({RUNWAY})/([MP]?\d{{4}})(?:V([MP]?\d{{4}}))?(FT)?/?([UDN]?)",
        _describe_visual_range,
    ),
    Rule("runway_state", f"R({RUNWAY})/{_STATE}", _describe_state),
    Rule("runway_state", rf"R?({RUNWAY})/?CLRD(\d\d|//)", _describe_cleared),
    Rule("runway_state", r"(?:R(?:88)?/)?SNOCLO", "The airport is closed by snow"),
    Rule(
        "runway_visual_range",
        f"R({RUNWAY})/{{4,6}}(?:FT/?)?",
        "Runway {} visual range not reported",
    ),
    Rule("runway_visual_range", "R/{5,8}", "Runway visual range not reported"),
]
# Eight digits have other meanings in remarks, so only the body uses this rule.
EIGHT_DIGIT_STATE_RULE = Rule("runway_state", rf"([0-35-9]\d){_STATE}", _describe_state)
