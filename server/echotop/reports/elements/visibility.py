from typing import NamedTuple

from echotop.reports.formatting import BOUND_PREFIXES, COMPASS_POINT, COMPASS_POINTS
from echotop.reports.rules import InvalidGroupError, Rule
from echotop.reports.schemas import Bound, ReportVisibility

METERS_PER_STATUTE_MILE = 1609.344
BOUNDS: dict[str, Bound] = {"M": "below", "P": "above"}
SPECIAL_DISTANCES = {"9999": "10 km or more", "0000": "less than 50 m"}

MILES = r"(?:(?:\d )?\d{1,2}/\d{1,2}|\d{1,3})"


class DirectionalVisibility(NamedTuple):
    description: str
    visibility: ReportVisibility


def format_miles(bound: str, miles: str) -> str:
    unit = "statute mile" if 0 < _parse_miles(miles) <= 1 else "statute miles"
    return f"{BOUND_PREFIXES[bound]}{miles.lstrip('0') or 0} {unit}"


def decode_miles(bound: str, miles: str) -> ReportVisibility:
    distance_sm = _parse_miles(miles)
    return ReportVisibility(
        description=f"Visibility {format_miles(bound, miles)}",
        distance_sm=distance_sm,
        distance_m=round(distance_sm * METERS_PER_STATUTE_MILE),
        unit="sm",
        bound=BOUNDS.get(bound),
    )


def format_meters(bound: str, meters: str) -> str:
    return SPECIAL_DISTANCES.get(meters) or f"{BOUND_PREFIXES[bound]}{int(meters):,} m"


def decode_meters(bound: str, meters: str) -> ReportVisibility:
    distance_m, bound = (10_000, "P") if meters == "9999" else (int(meters), bound)
    return ReportVisibility(
        description=f"Visibility {format_meters(bound, meters)}",
        distance_sm=distance_m / METERS_PER_STATUTE_MILE,
        distance_m=distance_m,
        unit="m",
        bound=BOUNDS.get(bound),
    )


def _parse_miles(miles: str) -> float:
    if "/" not in miles:
        return float(miles)
    whole, _, fraction = miles.rpartition(" ")
    numerator, denominator = map(int, fraction.split("/"))
    if not 0 < numerator < denominator:
        raise InvalidGroupError(f"fraction must be between 0 and 1, got {fraction}")
    return int(whole or 0) + numerator / denominator


def _describe_minimum(meters: str) -> str:
    return f"Minimum visibility {format_meters('', meters)}"


def _decode_directional(meters: str, point: str) -> DirectionalVisibility:
    visibility = decode_meters("", meters)
    description = f"{visibility.description} to the {COMPASS_POINTS[point]}"
    return DirectionalVisibility(description, visibility)


VISIBILITY_RULES = [
    # "11/2SM" is "1 1/2SM" without its space.
    Rule("visibility", r"([12])([1357]/[248])SM", lambda *parts: decode_miles("", " ".join(parts))),
    Rule("visibility", rf"([MP]?)({MILES}) ?SM", decode_miles),
    Rule("visibility", r"(?<= \d{4} )(\d{4})", _describe_minimum),
    # Four digits after the temperature are an altimeter without its letter.
    Rule("visibility", r"(?<!\d/\d\d )(?<!/M\d\d )([MP]?)(\d{4})(?:NDV|M)?", decode_meters),
    Rule("visibility", r"([MP]?)(\d\d?)KM", lambda bound, km: decode_meters(bound, f"{km}000")),
    Rule("visibility", rf"(\d{{4}})({COMPASS_POINT})", _decode_directional),
    Rule("visibility", r"////(?:SM|NDV)?|//SM", "Visibility not reported"),
    Rule(
        "visibility",
        "CAVOK",
        "Ceiling and visibility OK: visibility 10 km or more, no cloud below 5,000 ft, "
        "no cumulonimbus or towering cumulus, and no significant weather",
    ),
]
