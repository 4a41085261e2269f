"""Impossible values."""

from echotop.reports.elements.temperature import Temperatures
from echotop.reports.schemas import MeasuredField, ReportAltimeter, ReportVisibility, ReportWind
from echotop.reports.validation.scope import Errors, Scope, create_error

# °C, knots, statute miles and hPa.
VALID_RANGES: dict[MeasuredField, tuple[float, float]] = {
    "temperature": (-80, 60),
    "dew_point": (-80, 35),
    "wind": (0, 250),
    "visibility": (0, 100),
    "altimeter": (850, 1100),
}
MAX_GUST_SPREAD_KT = 50
# Federal Meteorological Handbook 1, chapters 5 and 6.
MAX_US_VARIABLE_WIND_KT = 6
US_FRACTIONAL_VISIBILITIES_SM = {
    *(sixteenths / 16 for sixteenths in range(6)),
    *(eighths / 8 for eighths in range(16)),
    *(quarters / 4 for quarters in range(12)),
    3.5,
}


def check_values(scope: Scope) -> Errors:
    for index, group in scope.groups.items():
        value = group.value
        if type(value) is ReportWind:
            yield from _check_wind_speed(index, value)
            yield from _check_wind_direction(index, value, scope)
        elif type(value) is ReportVisibility:
            yield from _check_visibility(index, value, scope)
        elif type(value) is Temperatures:
            yield from _check_range(index, "temperature", value.temp_c)
            yield from _check_range(index, "dew_point", value.dew_point_c)
            yield from check_dew_point(index, value)
        elif type(value) is ReportAltimeter:
            yield from _check_range(index, "altimeter", value.pressure_hpa)


def is_in_range(field: MeasuredField, value: float) -> bool:
    low, high = VALID_RANGES[field]
    return low <= value <= high


def check_dew_point(index: int, temperatures: Temperatures) -> Errors:
    _, temp_c, dew_point_c = temperatures
    if temp_c is not None and dew_point_c is not None and dew_point_c > temp_c:
        message = "The dew point is above the temperature."
        # The report does not show which of the two is wrong.
        yield create_error(
            "dew_point_above_temperature", [index], message, "temperature", "dew_point"
        )


def _check_range(index: int, field: MeasuredField, value: float | None) -> Errors:
    if value is None or is_in_range(field, value):
        return
    low, high = VALID_RANGES[field]
    limit, adjective = (low, "low") if value < low else (high, "high")
    message = f"The {field.replace('_', ' ')} is too {adjective} to be real."
    yield create_error("out_of_range", [index], message, field, compared_value=limit)


def _check_wind_speed(index: int, wind: ReportWind) -> Errors:
    if wind.speed_kt is None:
        return
    gust_kt = wind.speed_kt if wind.gust_kt is None else wind.gust_kt
    if not is_in_range("wind", highest_kt := max(wind.speed_kt, gust_kt)):
        yield from _check_range(index, "wind", highest_kt)
    elif gust_kt < wind.speed_kt:
        message = "The gust is lower than the steady wind."
        yield create_error("gust_below_wind", [index], message, "wind", compared_value=gust_kt)
    elif gust_kt - wind.speed_kt > MAX_GUST_SPREAD_KT:
        message = f"The gust is more than {MAX_GUST_SPREAD_KT} kt above the steady wind."
        yield create_error("implausible_gust", [index], message, "wind", compared_value=gust_kt)


def _check_wind_direction(index: int, wind: ReportWind, scope: Scope) -> Errors:
    speed_kt = wind.speed_kt or 0
    if wind.direction_deg and wind.direction_deg % 10:
        yield create_error("invalid_wind", [index], "Wind direction is given to the nearest 10°.")
    elif wind.direction_deg == 0 and speed_kt:
        yield create_error("invalid_wind", [index], "000 is for calm wind. A north wind is 360.")
    elif scope.is_us_observation and wind.is_variable and speed_kt > MAX_US_VARIABLE_WIND_KT:
        message = f"VRB is for wind of {MAX_US_VARIABLE_WIND_KT} kt or less. Give a direction."
        yield create_error("invalid_wind", [index], message)


def _check_visibility(index: int, visibility: ReportVisibility, scope: Scope) -> Errors:
    distance_sm = visibility.distance_sm
    yield from _check_range(index, "visibility", distance_sm)
    is_reportable = distance_sm.is_integer() or distance_sm in US_FRACTIONAL_VISIBILITIES_SM
    if scope.is_us_station and visibility.unit == "sm" and not is_reportable:
        message = "US reports don’t use this fraction. Round down to a reportable visibility."
        yield create_error("unreportable_value", [index], message)
