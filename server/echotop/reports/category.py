"""Ceiling and flight category."""

from functools import cache
from math import inf, nextafter
from typing import NamedTuple

from echotop.reports.schemas import CategoryReason, CloudLayer, FlightCategory, ReportVisibility

CATEGORIES_WORST_FIRST: list[FlightCategory] = ["LIFR", "IFR", "MVFR", "Unknown", "VFR"]
CEILING_COVERS = {"BKN", "OVC", "VV"}
CLEAR_COVERS = {"SKC", "CLR", "NSC", "NCD"}
MAX_MVFR_CEILING_FT = 3000


class Ceiling(NamedTuple):
    height_ft: int | None
    is_known: bool


def compute_ceiling(layers: list[CloudLayer]) -> Ceiling:
    heights_ft = [
        layer.base_ft
        for layer in layers
        if layer.cover in CEILING_COVERS and layer.base_ft is not None
    ]
    return Ceiling(min(heights_ft) if heights_ft else None, _is_ceiling_known(layers))


@cache
def combine_categories(
    by_ceiling: FlightCategory, by_visibility: FlightCategory
) -> tuple[FlightCategory, CategoryReason]:
    """Return the worse category of the two elements. Unknown ranks between MVFR and VFR."""
    category = min(by_ceiling, by_visibility, key=CATEGORIES_WORST_FIRST.index)
    is_known = category != "Unknown"
    if by_ceiling == by_visibility:
        return category, "ceiling_and_visibility" if is_known else "ceiling_and_visibility_unknown"
    if category == by_ceiling:
        return category, "ceiling" if is_known else "ceiling_unknown"
    return category, "visibility" if is_known else "visibility_unknown"


def categorize_ceiling(ceiling: Ceiling) -> FlightCategory:
    if ceiling.height_ft is None or ceiling.height_ft > MAX_MVFR_CEILING_FT:
        return "VFR" if ceiling.is_known else "Unknown"
    if ceiling.height_ft < 500:
        return "LIFR"
    return "IFR" if ceiling.height_ft < 1000 else "MVFR"


def categorize_visibility(visibility: ReportVisibility | None) -> FlightCategory:
    if visibility is None:
        return "Unknown"
    distance_sm = visibility.distance_sm
    if visibility.bound:
        distance_sm = nextafter(distance_sm, inf if visibility.bound == "above" else -inf)
    if distance_sm < 1:
        return "LIFR"
    if distance_sm < 3:
        return "IFR"
    return "MVFR" if distance_sm <= 5 else "VFR"


def _is_ceiling_known(layers: list[CloudLayer]) -> bool:
    # Layers ascend, so the first layer that can be a ceiling decides.
    for layer in layers:
        if layer.cover in CEILING_COVERS:
            return layer.base_ft is not None
        if layer.cover is None:
            return False
    return bool(layers)
