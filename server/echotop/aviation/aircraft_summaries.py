import re
from datetime import datetime
from functools import lru_cache

from echotop.aviation.hazards.descriptions import THUNDERSTORM_PATTERN
from echotop.aviation.schemas import AircraftReportSummary
from echotop.geo.geodesy import LatLon
from echotop.providers.aviation_weather.payloads import AircraftReportRow
from echotop.reports.decoder import decode_report
from echotop.reports.schemas import GroupKind, ReportGroup

SUMMARY_KINDS: tuple[GroupKind, ...] = ("turbulence", "icing", "weather", "cloud", "remark")
# Station, aircraft and flight identifiers can look like weather codes.
IDENTIFIER_KINDS: tuple[GroupKind, ...] = ("station", "location", "aircraft")
HAZARD_PATTERN = re.compile(
    r"\b(MOD|MDT|SEV|SVR|EXTR|XTRM|HVY|FZRA|FZDZ|RIME|LTG|LLWS|WS\b|GAIN|LOSS|MTW|WAVE)|SHEAR"
    r"|\b(HAIL|TORNADO|FUNNEL|WATERSPOUT|VOLCAN)|\b(FC|VA|ASH|SQ|SS|DS)\b"
    r"|\b(SH|RA|SN|DZ)*(GR|PL)(RA|SN|DZ)*\b"
)
NO_ICING_PATTERN = re.compile(r"/?IC\s*(NEG|NIL|NONE)[A-Z]*")


# A national map ranks every report of the feed, which has a few thousand.
@lru_cache(maxsize=8192)
def summarize_aircraft_report(row: AircraftReportRow, position: LatLon) -> AircraftReportSummary:
    report = decode_report(row.raw_text, row.observation_time)
    groups = [group for group in report.groups if group.kind not in IDENTIFIER_KINDS]
    hazard_groups = list(filter(_is_hazard, groups))
    other_groups = [group for group in groups if group.kind in SUMMARY_KINDS]
    return AircraftReportSummary(
        raw=report.raw,
        lat=position[0],
        lon=position[1],
        observed_at=report.observed_at or row.observation_time,
        altitude_ft=report.altitude_ft,
        is_urgent=report.is_urgent,
        has_hazard=report.is_urgent or bool(hazard_groups),
        has_thunderstorms=any(THUNDERSTORM_PATTERN.search(group.text) for group in groups),
        conditions=[group.decoded_text or group.text for group in hazard_groups or other_groups],
    )


def rank_aircraft_report(report: AircraftReportSummary) -> tuple[bool, bool, datetime]:
    """A sort key that is highest for the report to keep when a list is truncated."""
    return report.is_urgent, report.has_hazard, report.observed_at


def _is_hazard(group: ReportGroup) -> bool:
    if group.kind == "icing":
        return not NO_ICING_PATTERN.fullmatch(group.text)
    if group.kind == "turbulence" and group.decoded_text is None:
        return True
    return bool(HAZARD_PATTERN.search(group.text) or THUNDERSTORM_PATTERN.search(group.text))
