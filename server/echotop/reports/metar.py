"""METAR and SPECI."""

from datetime import datetime

from echotop.reports.assembly import ReportPart, build_report
from echotop.reports.conditions import CONDITION_RULES, build_conditions
from echotop.reports.elements.altimeter import ALTIMETER_RULES
from echotop.reports.elements.runway import EIGHT_DIGIT_STATE_RULE, RUNWAY_RULES
from echotop.reports.elements.supplementary import SUPPLEMENTARY_RULES
from echotop.reports.elements.temperature import TEMPERATURE_RULE, Temperatures
from echotop.reports.elements.wind import UNITLESS_WIND_RULE
from echotop.reports.formatting import format_time
from echotop.reports.header import (
    HEADER_RULES,
    ReportTime,
    create_time_rule,
    get_station_id,
    scan_with_header,
)
from echotop.reports.national import apply_national_rules
from echotop.reports.remarks.plain_language import CONVECTION_RULES
from echotop.reports.remarks.pressure import SeaLevelPressure, resolve_sea_level_pressures
from echotop.reports.remarks.scanner import split_remarks
from echotop.reports.rules import Group, Rule, RuleTable, create_lookup_rule, find_value
from echotop.reports.schemas import AviationReport, GroupKind, ReportAltimeter
from echotop.reports.times import resolve_report_time
from echotop.reports.validation.remarks import select_precise_value
from echotop.reports.validation.validator import validate_metar

TREND_INDICATORS = {
    "NOSIG": "No significant change expected in the next 2 hours",
    "BECMG": "Expected to become",
    "TEMPO": "Expected temporarily",
    "INTER": "Expected intermittently, for under 30 minutes at a time",
}
TREND_RULES = [
    create_lookup_rule("change", TREND_INDICATORS),
    Rule("change", r"FM(\d{4})Z?", lambda time: f"From {format_time(time)}"),
    Rule("validity", r"TL ?(\d{4})Z?", lambda time: f"Until {format_time(time)}"),
    Rule("validity", r"AT(\d{4})Z?", lambda time: f"At {format_time(time)}"),
]
METAR_TABLE = RuleTable(
    create_time_rule("Observed"),
    *HEADER_RULES,
    *CONDITION_RULES,
    Rule("color_state", r"(?<=Q\d{4} )///", "Military color state not reported"),
    TEMPERATURE_RULE,
    *ALTIMETER_RULES,
    *TREND_RULES,
    *RUNWAY_RULES,
    EIGHT_DIGIT_STATE_RULE,
    *SUPPLEMENTARY_RULES,
    UNITLESS_WIND_RULE,
    *CONVECTION_RULES,
    Rule("station_status", "M", "A value is missing"),
)
MISSING_TEMPERATURES = Temperatures("", None, None)


def scan_metar(raw: str) -> list[Group]:
    text, remarks = split_remarks(raw)
    return scan_with_header(text, METAR_TABLE) + remarks


def decode_metar(raw: str, reference_time: datetime) -> AviationReport:
    text, remarks = split_remarks(raw)
    groups = scan_with_header(text, METAR_TABLE)
    station_icao = get_station_id(groups)
    groups = apply_national_rules(groups, station_icao)
    remarks = apply_national_rules(remarks, station_icao)
    trend_index = _find_trend_index([group.kind for group in groups])
    body, trend = groups[:trend_index], groups[trend_index:]
    altimeter = find_value(body, ReportAltimeter)
    if altimeter and remarks:
        remarks = resolve_sea_level_pressures(remarks, altimeter.pressure_hpa)
    time = find_value(body, ReportTime)
    temperatures = find_value(body, Temperatures) or MISSING_TEMPERATURES
    precise = find_value(remarks, Temperatures) or MISSING_TEMPERATURES
    sea_level = find_value(remarks, SeaLevelPressure)
    return build_report(
        "SPECI" if "SPECI" in text and any(group.text == "SPECI" for group in body) else "METAR",
        raw,
        [ReportPart("body", body), ReportPart("trend", trend), ReportPart("remarks", remarks)],
        resolve_report_time(time.digits, reference_time) if time else None,
        build_conditions(body),
        validate_metar(station_icao, body, dict(enumerate(remarks, start=len(groups)))),
        temp_c=temperatures.temp_c,
        dew_point_c=temperatures.dew_point_c,
        altimeter=altimeter,
        precise_temp_c=select_precise_value(temperatures.temp_c, precise.temp_c),
        precise_dew_point_c=select_precise_value(temperatures.dew_point_c, precise.dew_point_c),
        sea_level_pressure_hpa=sea_level and sea_level.pressure_hpa,
    )


def _find_trend_index(kinds: list[GroupKind]) -> int:
    previous_kind = None
    for index, kind in enumerate(kinds):
        # A military trend follows the color state without an indicator.
        if kind == "change" or (previous_kind == "color_state" and kind in ("color_state", "wind")):
            return index
        previous_kind = kind
    return len(kinds)
