"""Assembly of the fields that every report type has."""

from datetime import datetime
from hashlib import blake2s

from echotop.reports.rules import Group
from echotop.reports.schemas import AviationReport, Conditions, ReportGroup, ReportType, Section


def build_report_groups(
    groups: list[Group], section: Section, period_index: int | None = None
) -> list[ReportGroup]:
    return [
        ReportGroup(
            text=text,
            section=section,
            kind=kind,
            decoded_text=decoded_text,
            period_index=period_index,
        )
        for text, kind, decoded_text, _ in groups
    ]


def build_report(
    report_type: ReportType,
    raw: str,
    groups: list[ReportGroup],
    observed_at: datetime | None,
    conditions: Conditions,
    **type_specific_fields: object,
) -> AviationReport:
    modifiers = {group.text for group in groups if group.kind == "modifier"}
    return AviationReport(
        id=blake2s(f"{observed_at} {raw}".encode(), digest_size=8).hexdigest(),
        type=report_type,
        raw=raw,
        groups=groups,
        station_icao=next((group.text for group in groups if group.kind == "station"), None),
        observed_at=observed_at,
        is_correction=any(text.startswith(("COR", "CC")) for text in modifiers),
        is_amendment=any(text.startswith(("AMD", "AA")) for text in modifiers),
        is_automated="AUTO" in modifiers,
        is_nil="NIL" in modifiers,
        is_cancelled="CNL" in modifiers,
        **(vars(conditions) | type_specific_fields),
    )
