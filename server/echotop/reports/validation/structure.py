"""Malformed, missing, repeated and misplaced groups."""

from collections.abc import Iterable
from itertools import pairwise

from echotop.reports.elements.temperature import Temperatures
from echotop.reports.group_order import get_rank, infer_kind
from echotop.reports.rules import Group
from echotop.reports.schemas import (
    GroupKind,
    MeasuredField,
    ReportAltimeter,
    ReportVisibility,
    ReportWind,
)
from echotop.reports.validation.scope import Errors, IndexedGroups, Scope, create_error

KIND_NAMES: dict[GroupKind, str] = {
    "station": "station",
    "time": "time",
    "validity": "valid period",
    "change": "change",
    "wind": "wind",
    "visibility": "visibility",
    "runway_visual_range": "runway visual range",
    "weather": "weather",
    "cloud": "sky condition",
    "temperature": "temperature",
    "altimeter": "altimeter",
}
FIELDS_BY_KIND: dict[GroupKind, list[MeasuredField]] = {
    "wind": ["wind"],
    "visibility": ["visibility"],
    "temperature": ["temperature", "dew_point"],
    "altimeter": ["altimeter"],
}


def check_syntax(scope: Scope) -> Errors:
    """National groups follow the last element, so only those that resemble one count there."""
    kinds = {group.kind for group in scope.groups.values()}
    if "unknown" not in kinds:
        return
    last_index = max((index for index, item in scope.groups.items() if get_rank(item)), default=0)
    for index, group in scope.groups.items():
        if group.kind != "unknown":
            continue
        kind = infer_kind(group)
        if kind != "unknown":
            fields = [] if kind in kinds else FIELDS_BY_KIND.get(kind, [])
            message = f"This isn’t a valid {KIND_NAMES[kind]} group."
            yield create_error("malformed_group", [index], message, *fields)
        elif index < last_index:
            yield create_error("malformed_group", [index], "This isn’t a valid group.")


def check_mandatory_groups(groups: IndexedGroups, mandatory_kinds: Iterable[GroupKind]) -> Errors:
    """The error refers to the change group of a TAF period, and otherwise to no group."""
    kinds = {infer_kind(group) for group in groups.values()}
    if any(group.text == "CAVOK" for group in groups.values()):
        kinds.add("cloud")
    for kind in mandatory_kinds:
        if kind not in kinds:
            indexes = [index for index, group in groups.items() if group.kind == "change"]
            yield create_error("missing_group", indexes, f"The {KIND_NAMES[kind]} is missing.")


def check_order(scope: Scope) -> Errors:
    ranks = {index: rank for index, group in scope.groups.items() if (rank := get_rank(group))}
    for index, next_index in pairwise(ranks):
        group, next_group = scope.groups[index], scope.groups[next_index]
        if ranks[next_index] < ranks[index]:
            message = f"The {KIND_NAMES[next_group.kind]} goes before the {KIND_NAMES[group.kind]}."
            yield create_error("group_order", [index, next_index], message)
        elif group.kind == next_group.kind and _is_duplicate(group, next_group):
            message = f"The {KIND_NAMES[group.kind]} is given twice."
            yield create_error("duplicate_group", [index, next_index], message)


def _is_duplicate(first: Group, second: Group) -> bool:
    if isinstance(first.value, ReportAltimeter) and isinstance(second.value, ReportAltimeter):
        # Some countries give the altimeter in both units.
        return first.value.unit == second.value.unit
    if isinstance(first.value, ReportWind | ReportVisibility | Temperatures):
        return type(first.value) is type(second.value)
    return first.text == second.text and "//" not in first.text
