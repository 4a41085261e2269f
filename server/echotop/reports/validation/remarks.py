"""The remarks of a METAR against its body."""

from echotop.reports.elements.temperature import Temperatures
from echotop.reports.remarks.pressure import SeaLevelPressure
from echotop.reports.remarks.temperature import SixHourExtreme
from echotop.reports.remarks.wind import PeakWind
from echotop.reports.schemas import MeasuredField, ReportAltimeter, ReportWind
from echotop.reports.validation.scope import (
    Errors,
    IndexedGroups,
    Scope,
    create_error,
    select_values,
)
from echotop.reports.validation.values import check_dew_point, is_in_range

MAX_TEMPERATURE_DIFFERENCE_C = 1
# The two reductions to sea level diverge at high and cold stations.
MAX_PRESSURE_DIFFERENCE_HPA = 25


def check_remarks(body: Scope, remarks: IndexedGroups) -> Errors:
    for index, temperatures in select_values(body.groups, Temperatures)[:1]:
        yield from _check_precise_temperatures(index, temperatures, remarks)
        if body.is_us_station and temperatures.temp_c is not None:
            yield from _check_extremes(index, temperatures.temp_c, remarks)
    if body.is_us_station:
        yield from _check_peak_wind(body, remarks)
        yield from _check_sea_level_pressure(body, remarks)


def select_precise_value(body_c: float | None, remark_c: float | None) -> float | None:
    """Return `remark_c`, or None when it is out of range or contradicts an in-range `body_c`."""
    if remark_c is None or not is_in_range("temperature", remark_c):
        return None
    is_body_valid = body_c is not None and is_in_range("temperature", body_c)
    return None if is_body_valid and _is_mismatch(body_c, remark_c) else remark_c


def _is_mismatch(body_c: float | None, remark_c: float | None) -> bool:
    if body_c is None or remark_c is None:
        return False
    return abs(body_c - remark_c) > MAX_TEMPERATURE_DIFFERENCE_C


def _check_precise_temperatures(index: int, body: Temperatures, remarks: IndexedGroups) -> Errors:
    for remark_index, remark in select_values(remarks, Temperatures)[:1]:
        pairs: dict[MeasuredField, tuple[float | None, float | None]] = {
            "temperature": (body.temp_c, remark.temp_c),
            "dew_point": (body.dew_point_c, remark.dew_point_c),
        }
        mismatches = {field: pair for field, pair in pairs.items() if _is_mismatch(*pair)}
        for field, (body_c, remark_c) in mismatches.items():
            name = field.replace("_", " ")
            message = f"The {name} is {body_c} °C, but the remarks give {remark_c} °C."
            indexes = [index, remark_index]
            yield create_error("remark_mismatch", indexes, message, field, compared_value=remark_c)
        if not mismatches and not any(check_dew_point(index, body)):
            yield from check_dew_point(remark_index, remark)


def _check_extremes(index: int, temp_c: float, remarks: IndexedGroups) -> Errors:
    for remark_index, extreme in select_values(remarks, SixHourExtreme):
        excess_c = temp_c - extreme.temp_c if extreme.is_maximum else extreme.temp_c - temp_c
        if excess_c > MAX_TEMPERATURE_DIFFERENCE_C:
            relation = "above the 6-hour high" if extreme.is_maximum else "below the 6-hour low"
            message = f"The temperature is {relation} in the remarks."
            yield create_error("remark_mismatch", [index, remark_index], message)


def _check_peak_wind(body: Scope, remarks: IndexedGroups) -> Errors:
    for remark_index, peak in select_values(remarks, PeakWind)[:1]:
        for index, wind in select_values(body.groups, ReportWind)[:1]:
            if peak.speed_kt < (wind.gust_kt or wind.speed_kt or 0):
                message = "The peak wind is lower than the current wind or gust."
                yield create_error("remark_mismatch", [index, remark_index], message)


def _check_sea_level_pressure(body: Scope, remarks: IndexedGroups) -> Errors:
    for remark_index, sea_level in select_values(remarks, SeaLevelPressure)[:1]:
        for index, altimeter in select_values(body.groups, ReportAltimeter)[:1]:
            if abs(sea_level.pressure_hpa - altimeter.pressure_hpa) > MAX_PRESSURE_DIFFERENCE_HPA:
                message = "The sea-level pressure is far from the altimeter setting."
                yield create_error("remark_mismatch", [index, remark_index], message)
