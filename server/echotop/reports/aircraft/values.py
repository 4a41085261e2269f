"""The decoded values that PIREP and AIREP share."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from echotop.reports.assembly import ReportPart, build_report
from echotop.reports.conditions import ConditionFields, build_conditions
from echotop.reports.elements.temperature import Temperatures, parse_degrees
from echotop.reports.formatting import format_height, format_time
from echotop.reports.header import ReportTime
from echotop.reports.rules import Group, find_value
from echotop.reports.schemas import AviationReport, ReportType, ReportValidationError
from echotop.reports.times import resolve_time_of_day

URGENT_TYPE_CODES = {"UUA", "ARS"}


class Altitude(NamedTuple):
    description: str
    altitude_ft: int


class Aircraft(NamedTuple):
    description: str
    name: str


def decode_time(digits: str) -> ReportTime:
    return ReportTime(f"Observed at {format_time(digits)}", digits)


def decode_altitude(level: str, other_level: str = "") -> Altitude:
    heights = " to ".join(format_height(height) for height in (level, other_level) if height)
    return Altitude(f"Altitude {heights}", int(level) * 100)


def decode_air_temperature(degrees: str) -> Temperatures:
    temp_c = parse_degrees(degrees)
    return Temperatures(f"Air temperature {temp_c} °C", temp_c)


def build_aircraft_report(
    report_type: ReportType,
    raw: str,
    groups: list[Group],
    reference_time: datetime,
    errors: Iterable[ReportValidationError] = (),
) -> AviationReport:
    remarks_index = next(
        (index for index, group in enumerate(groups) if _starts_remarks(group)), len(groups)
    )
    body, remarks = groups[:remarks_index], groups[remarks_index:]
    time = find_value(body, ReportTime)
    altitude = find_value(body, Altitude)
    aircraft = find_value(body, Aircraft)
    temperatures = find_value(body, Temperatures)
    return build_report(
        report_type,
        raw,
        [ReportPart("body", body), ReportPart("remarks", remarks)],
        resolve_time_of_day(time.digits, reference_time) if time else None,
        _build_conditions_aloft(body),
        errors,
        is_urgent=any(
            group.kind == "report_type" and group.text in URGENT_TYPE_CODES for group in body
        ),
        altitude_ft=altitude and altitude.altitude_ft,
        aircraft=aircraft and aircraft.name,
        temp_c=temperatures and temperatures.temp_c,
    )


def _starts_remarks(group: Group) -> bool:
    return group.text.lstrip("/ ").partition(" ")[0] == "RM"


def _build_conditions_aloft(groups: list[Group]) -> ConditionFields:
    """Heights above sea level give no ceiling, and therefore no flight category."""
    conditions = build_conditions(groups)
    return {
        "wind": conditions["wind"],
        "visibility": conditions["visibility"],
        "vis_sm": conditions["vis_sm"],
        "weather": conditions["weather"],
        "cloud_layers": conditions["cloud_layers"],
    }
