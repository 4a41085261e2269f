"""Assembly of the fields that every report type has."""

from collections.abc import Iterable
from datetime import datetime
from hashlib import blake2s
from typing import NamedTuple

from echotop.reports.conditions import ConditionFields
from echotop.reports.rules import Group
from echotop.reports.schemas import (
    AviationReport,
    ReportGroup,
    ReportType,
    ReportValidationError,
    Section,
)

# Keyed by the first two letters, so that CC covers CCA, CCB and so on.
MODIFIER_FLAGS = {
    "CO": "is_correction",
    "CC": "is_correction",
    "AM": "is_amendment",
    "AA": "is_amendment",
    "AU": "is_automated",
    "NI": "is_nil",
    "CN": "is_cancelled",
}


class ReportPart(NamedTuple):
    section: Section
    groups: list[Group]
    period_index: int | None = None


def build_report(
    report_type: ReportType,
    raw: str,
    parts: list[ReportPart],
    observed_at: datetime | None,
    conditions: ConditionFields,
    errors: Iterable[ReportValidationError],
    **type_specific_fields: object,
) -> AviationReport:
    groups = [
        ReportGroup(group.text, section, group.kind, group.decoded_text, period_index)
        for section, part_groups, period_index in parts
        for group in part_groups
    ]
    fields = {
        "id": _compute_id(raw, observed_at),
        "type": report_type,
        "raw": raw,
        "groups": groups,
        "observed_at": observed_at,
        "validation_errors": sorted(errors, key=lambda error: error.group_indexes),
        **_collect_header_fields(parts),
        **conditions,
        **type_specific_fields,
    }
    return AviationReport.model_validate(fields, by_alias=False, by_name=True)


def _collect_header_fields(parts: list[ReportPart]) -> dict[str, object]:
    fields: dict[str, object] = {"station_icao": None}
    for part in parts:
        for group in part.groups:
            if group.kind == "station":
                fields["station_icao"] = group.text
            elif group.kind == "modifier" and (flag := MODIFIER_FLAGS.get(group.text[:2])):
                fields[flag] = True
    return fields


def _compute_id(raw: str, observed_at: datetime | None) -> str:
    day_number = observed_at.toordinal() if observed_at else 0
    return blake2s(f"{day_number} {raw}".encode(), digest_size=8).hexdigest()
