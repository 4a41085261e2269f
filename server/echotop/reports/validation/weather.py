"""Present weather against visibility, sky and temperature."""

import re

from echotop.reports.elements.temperature import Temperatures
from echotop.reports.schemas import CloudLayer, ReportVisibility, ReportWeather
from echotop.reports.validation.scope import Errors, Scope, create_error, select_values

US_FOG_LIMIT_SM = 5 / 8
US_OBSCURATION_LIMIT_SM = 7
ICAO_FOG_LIMIT_M = 1000
MAX_UNEXPLAINED_VISIBILITY_SM = 3
# Both limits leave a margin for sensor error and for precipitation that falls through dry air.
MAX_FREEZING_TEMP_C = 3
MAX_SNOW_TEMP_C = 10

INVALID_CODE_MESSAGES = {
    r"[-+](?:MI|PR|BC|FZ)?(?:BR|FG|HZ|FU|VA|SQ)": "This kind of weather takes no + or − sign.",
    r"[-+]?FZ(?!.*(?:RA|DZ|FG|UP)).+": "FZ goes only with rain, drizzle or fog.",
    r"[-+]?(?:MI|PR|BC)(?!FG|BR).+": "MI, PR and BC go only with fog.",
    r"[-+]?(?:BL|DR)(?!SN|SA|DU|PY).+": "BL and DR go only with snow, sand, dust or spray.",
    r"[-+]?SH(?!RA|SN|PL|GR|GS|UP).+": "SH goes only with rain, snow, ice pellets or hail.",
}


def check_weather(scope: Scope) -> Errors:
    weather = select_values(scope.groups, ReportWeather)
    visibilities = select_values(scope.groups, ReportVisibility)[:1]
    layers = select_values(scope.groups, CloudLayer)[:1]
    temperatures = select_values(scope.groups, Temperatures)[:1]
    for index, item in weather:
        for pattern, code_message in INVALID_CODE_MESSAGES.items():
            if re.fullmatch(pattern, item.code):
                yield create_error("invalid_weather", [index], code_message)
        for other_index, visibility in visibilities:
            if message := _describe_visibility_conflict(item.code, visibility, scope):
                indexes = [index, other_index]
                yield create_error("weather_visibility_mismatch", indexes, message, "visibility")
        for other_index, layer in layers:
            if message := _describe_sky_conflict(item.code, layer, scope):
                yield create_error("weather_sky_mismatch", [index, other_index], message)
        for other_index, (_, temp_c, _) in temperatures:
            if message := _describe_temperature_conflict(item.code, temp_c):
                yield create_error("weather_temperature_mismatch", [index, other_index], message)


def check_obscuration(scope: Scope) -> Errors:
    """A forecast period can inherit its weather, and an automated station can lack the sensor."""
    if scope.is_forecast or scope.is_automated or scope.has_tower_visibility:
        return
    kinds = {group.kind for group in scope.groups.values()}
    for index, visibility in select_values(scope.groups, ReportVisibility)[:1]:
        is_low = visibility.distance_sm < MAX_UNEXPLAINED_VISIBILITY_SM
        if is_low and kinds.isdisjoint({"weather", "unknown"}):
            message = "Visibility this low needs a weather group that explains it."
            yield create_error("weather_visibility_mismatch", [index], message)
        for layer_index, layer in select_values(scope.groups, CloudLayer):
            if layer.cover == "VV" and visibility.distance_sm >= US_OBSCURATION_LIMIT_SM:
                message = "An obscured sky doesn’t fit visibility this good."
                yield create_error("weather_sky_mismatch", [index, layer_index], message)


def _describe_visibility_conflict(
    code: str, visibility: ReportVisibility, scope: Scope
) -> str | None:
    if scope.has_tower_visibility:
        return None
    if not scope.is_us_station:
        if code == "FG" and visibility.distance_m > ICAO_FOG_LIMIT_M:
            return "Fog needs visibility below 1,000 m. For fog in patches, use BCFG."
        return None
    distance_sm = visibility.distance_sm
    is_unrestricted = distance_sm >= US_OBSCURATION_LIMIT_SM or visibility.bound == "above"
    if (code == "FG" and distance_sm >= US_FOG_LIMIT_SM) or (code == "FZFG" and is_unrestricted):
        return "Fog needs visibility below 5/8 mile. For fog in patches, use BCFG."
    if code == "BR" and visibility.distance_m < ICAO_FOG_LIMIT_M:
        return "Mist needs visibility of at least 5/8 mile. Below that, use FG."
    if code in ("BR", "HZ") and is_unrestricted:
        return "Mist and haze are reported only when visibility is below 7 miles."
    if code in ("+SN", "+DZ") and distance_sm >= US_FOG_LIMIT_SM:
        return "Heavy snow or drizzle doesn’t fit visibility this good."
    return None


def _describe_sky_conflict(code: str, layer: CloudLayer, scope: Scope) -> str | None:
    # CLR allows cloud above 12,000 ft, from which light precipitation can fall.
    is_clear = layer.cover == "SKC" or (layer.cover == "CLR" and not code.startswith("-"))
    if (
        is_clear
        and not scope.is_automated
        and re.match(r"[-+]?(?:SH|TS|FZ)?(?:RA|DZ|SN|PL|GR)", code)
    ):
        return "Precipitation doesn’t fit a clear sky."
    return None


def _describe_temperature_conflict(code: str, temp_c: float | None) -> str | None:
    if temp_c is not None and "FZ" in code and temp_c > MAX_FREEZING_TEMP_C:
        return "It is too warm for freezing rain, drizzle or fog."
    if temp_c is not None and "SN" in code and temp_c > MAX_SNOW_TEMP_C:
        return "It is too warm for snow."
    return None
