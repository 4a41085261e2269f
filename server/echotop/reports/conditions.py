"""Wind, visibility, weather and sky: the elements that METAR and TAF share."""

from typing import TypedDict

from echotop.reports.category import (
    Ceiling,
    categorize_ceiling,
    categorize_visibility,
    combine_categories,
    compute_ceiling,
)
from echotop.reports.elements.clouds import CLOUD_RULES, decode_clear_sky
from echotop.reports.elements.visibility import (
    VISIBILITY_RULES,
    DirectionalVisibility,
    decode_meters,
)
from echotop.reports.elements.weather import WEATHER_RULES
from echotop.reports.elements.wind import WIND_RULES, WindVariation
from echotop.reports.rules import Group, filter_values, find_value
from echotop.reports.schemas import (
    CategoryReason,
    CloudLayer,
    Conditions,
    FlightCategory,
    ReportVisibility,
    ReportWeather,
    ReportWind,
)
from echotop.reports.undecoded import has_undecoded_ceiling, has_undecoded_visibility

CONDITION_RULES = [*WIND_RULES, *CLOUD_RULES, *VISIBILITY_RULES, *WEATHER_RULES]
UNKNOWN_CONDITIONS = Conditions()
INSTRUMENT_CATEGORIES = {"IFR", "LIFR"}


class ConditionFields(TypedDict, total=False):
    """The fields of Conditions. The report or period that receives them validates them."""

    wind: ReportWind | None
    visibility: ReportVisibility | None
    weather: list[ReportWeather]
    cloud_layers: list[CloudLayer]
    ceiling_ft: int | None
    is_ceiling_known: bool
    vis_sm: float | None
    ceiling_category: FlightCategory
    visibility_category: FlightCategory
    category: FlightCategory
    category_reason: CategoryReason


def build_conditions(
    groups: list[Group], inherited: Conditions = UNKNOWN_CONDITIONS
) -> ConditionFields:
    """Take each element from `groups`, or from `inherited` when `groups` do not state it."""
    texts = [group.text for group in groups]
    has_unknown_group = "unknown" in [group.kind for group in groups]
    is_ceiling_undecoded = has_unknown_group and has_undecoded_ceiling(groups)
    is_visibility_undecoded = has_unknown_group and has_undecoded_visibility(groups)
    visibility = _find_visibility(groups) or inherited.visibility
    layers = filter_values(groups, CloudLayer)
    weather = filter_values(groups, ReportWeather)
    if "CAVOK" in texts:
        visibility = decode_meters("", "9999")
        layers = [layer for layer in layers if layer.cover] or [decode_clear_sky("NSC")]
    elif "NSW" not in texts:
        weather = weather or inherited.weather
    if is_visibility_undecoded:
        visibility = None
    if layers:
        ceiling = compute_ceiling(layers)
    else:
        ceiling = Ceiling(inherited.ceiling_ft, inherited.is_ceiling_known)
    if is_ceiling_undecoded:
        is_low = categorize_ceiling(ceiling) in INSTRUMENT_CATEGORIES
        ceiling = Ceiling(ceiling.height_ft if is_low else None, is_known=False)
    ceiling_category = categorize_ceiling(ceiling)
    visibility_category = categorize_visibility(visibility)
    category, category_reason = combine_categories(ceiling_category, visibility_category)
    if category == "MVFR" and (is_ceiling_undecoded or is_visibility_undecoded):
        # The undecoded group could state IFR conditions.
        category = "Unknown"
        category_reason = "ceiling_unknown" if is_ceiling_undecoded else "visibility_unknown"
    return {
        "wind": _find_wind(groups) or inherited.wind,
        "visibility": visibility,
        "weather": weather,
        "cloud_layers": layers if layers or is_ceiling_undecoded else inherited.cloud_layers,
        "ceiling_ft": ceiling.height_ft,
        "is_ceiling_known": ceiling.is_known,
        "vis_sm": visibility.distance_sm if visibility else None,
        "ceiling_category": ceiling_category,
        "visibility_category": visibility_category,
        "category": category,
        "category_reason": category_reason,
    }


def _find_wind(groups: list[Group]) -> ReportWind | None:
    wind = find_value(groups, ReportWind)
    if wind and (variation := find_value(groups, WindVariation)):
        limits = {"variable_from_deg": variation.from_deg, "variable_to_deg": variation.to_deg}
        return wind.model_copy(update=limits)
    return wind


def _find_visibility(groups: list[Group]) -> ReportVisibility | None:
    """A directional visibility applies only when there is no prevailing visibility."""
    if prevailing := filter_values(groups, ReportVisibility):
        # Beside a visibility in miles, four digits are more likely a time than meters.
        in_miles = [item for item in prevailing if item.unit == "sm"]
        return min(in_miles, key=lambda item: item.distance_sm, default=prevailing[0])
    directional = find_value(groups, DirectionalVisibility)
    return directional.visibility if directional else None
