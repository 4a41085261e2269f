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
from echotop.reports.header import HEADER_RULES, ReportTime, create_time_rule, scan_with_header
from echotop.reports.national import apply_national_rules
from echotop.reports.remarks.plain_language import CONVECTION_RULES
from echotop.reports.remarks.pressure import SeaLevelPressure, resolve_sea_level_pressures
from echotop.reports.remarks.scanner import split_remarks
from echotop.reports.rules import Rule, create_lookup_rule, find_value
from echotop.reports.schemas import AviationReport, GroupKind, ReportAltimeter
from echotop.reports.times import resolve_report_time
from echotop.reports.token_table import TokenTable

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
METAR_TABLE = TokenTable(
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
    standalone_pattern=(
        r"METAR|SPECI|AUTO|CAVOK|CLR|NSC|NCD|NOSIG|[-+]?(?:RA|SN|BR|HZ)|\d{6}Z|\d{1,2}SM"
        r"|(?:\d{3}|VRB)\d\d(?:G\d\d)?(?:KT|MPS)|\d{3}V\d{3}|M?\d\d/M?\d\d|[AQ]\d{4}"
        r"|(?:FEW|SCT|BKN|OVC)\d{3}(?:CB|TCU|///)?"
    ),
)


def decode_metar(raw: str, reference_time: datetime) -> AviationReport:
    text, remarks = split_remarks(raw)
    groups = scan_with_header(text, METAR_TABLE)
    kinds = [group.kind for group in groups]
    station_icao = groups[kinds.index("station")].text if "station" in kinds else ""
    groups = apply_national_rules(groups, station_icao)
    remarks = apply_national_rules(remarks, station_icao)
    trend_index = _find_trend_index(kinds)
    body, trend = groups[:trend_index], groups[trend_index:]
    altimeter = find_value(body, ReportAltimeter)
    if altimeter and remarks:
        remarks = resolve_sea_level_pressures(remarks, altimeter.pressure_hpa)
    time = find_value(body, ReportTime)
    temperatures = find_value(body, Temperatures)
    precise = find_value(remarks, Temperatures)
    sea_level = find_value(remarks, SeaLevelPressure)
    return build_report(
        "SPECI" if "SPECI" in text and any(group.text == "SPECI" for group in body) else "METAR",
        raw,
        [ReportPart("body", body), ReportPart("trend", trend), ReportPart("remarks", remarks)],
        resolve_report_time(time.digits, reference_time) if time else None,
        build_conditions(body),
        temp_c=temperatures and temperatures.temp_c,
        dew_point_c=temperatures and temperatures.dew_point_c,
        altimeter=altimeter,
        precise_temp_c=precise and precise.temp_c,
        precise_dew_point_c=precise and precise.dew_point_c,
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
