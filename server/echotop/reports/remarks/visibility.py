from echotop.reports.elements.visibility import MILES, format_meters, format_miles
from echotop.reports.formatting import RUNWAY
from echotop.reports.remarks.directions import DIRECTIONS, format_directions
from echotop.reports.rules import Rule

OBSERVER_LABELS = {"": "Visibility", "TWR": "Tower visibility", "SFC": "Surface visibility"}

# Three digits, or a number before a metric unit, are not miles.
_DISTANCE = rf"([MP]?)(?!\d{{3}})({MILES})(?! K?M\b)"
_SITE = f"(?: (?:RWY|RY|RNW) ?({RUNWAY}))?"


def _describe_variable(low_bound: str, low: str, high_bound: str, high: str, runway: str) -> str:
    limits = f"{format_miles(low_bound, low)} and {format_miles(high_bound, high)}"
    return f"Visibility varies between {limits}{f' at runway {runway}' if runway else ''}"


def _describe_sector(directions: str, bound: str, miles: str) -> str:
    return f"Visibility to the {format_directions(directions)} {format_miles(bound, miles)}"


def _describe_site(observer: str, bound: str, miles: str, runway: str, directions: str) -> str:
    text = f"{OBSERVER_LABELS[observer]} {format_miles(bound, miles)}"
    if runway:
        text += f" at runway {runway}"
    return text + (f" to the {format_directions(directions)}" if directions else "")


def _describe_metric_sector(directions: str, meters: str) -> str:
    return f"Visibility to the {format_directions(directions)} {format_meters('', meters)}"


def _describe_metric_variable(low: str, high: str) -> str:
    return f"Visibility varies between {format_meters('', low)} and {format_meters('', high)}"


def _describe_minimum(meters: str, directions: str) -> str:
    text = f"Minimum visibility {format_meters('', meters)}"
    return text + (f" to the {format_directions(directions)}" if directions else "")


VISIBILITY_REMARK_RULES = [
    Rule(
        "visibility", f"VIS (?:VRB )?{_DISTANCE}[-V]{_DISTANCE}(?:SM)?{_SITE}", _describe_variable
    ),
    Rule("visibility", f"VIS ({DIRECTIONS}) {_DISTANCE}(?: ?SM)?", _describe_sector),
    Rule("visibility", rf"VIS ({DIRECTIONS}) (\d{{4}})M?", _describe_metric_sector),
    Rule("visibility", r"VIS (\d{4})V(\d{4})", _describe_metric_variable),
    Rule("visibility", r"VIS ?(\d\d?) ?KM", "Visibility {} km"),
    Rule(
        "visibility",
        f"(?:(TWR|SFC) )?VIS {_DISTANCE}(?: ?SM)?{_SITE}(?: ({DIRECTIONS}))?",
        _describe_site,
    ),
    Rule("visibility", rf"VIS MIN (\d{{4}})(?: ?({DIRECTIONS}))?", _describe_minimum),
    Rule("visibility", r"VIS MAR (\d\d?) ?KM", "Visibility toward the sea {} km"),
]
