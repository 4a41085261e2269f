"""Division of the groups of a TAF at its change groups."""

from typing import NamedTuple

from echotop.reports.group_order import infer_kind
from echotop.reports.rules import Group
from echotop.reports.schemas import ChangeIndicator
from echotop.reports.taf.changes import Change

INDICATORS_BY_INITIAL: dict[str, ChangeIndicator] = {"F": "FM", "B": "BECMG", "P": "PROB"}


class Segment(NamedTuple):
    change: Change
    groups: list[Group]


def split_segments(groups: list[Group]) -> tuple[list[Group], list[Segment]]:
    """Return the header groups, and the groups of each change."""
    header: list[Group] = []
    segments: list[Segment] = []
    for group in groups:
        if change := _detect_change(group, segments[-1].groups[-1] if segments else None):
            segments.append(Segment(change, []))
        (segments[-1].groups if segments else header).append(group)
    return header, segments


def _detect_change(group: Group, previous: Group | None) -> Change | None:
    """A malformed change group also starts a segment, so that it cannot alter the previous one.

    `previous` is None before the first segment.
    """
    if isinstance(group.value, Change):
        is_indicator_missing = group.value.indicator == "BASE" and previous is not None
        return group.value._replace(indicator="TEMPO") if is_indicator_missing else group.value
    if previous is None:
        is_element = infer_kind(group) in ("wind", "visibility", "weather", "cloud")
        return Change("", "BASE") if is_element else None
    if _is_malformed_change(group) and not _is_malformed_change(previous):
        return Change("", INDICATORS_BY_INITIAL.get(group.text[0], "TEMPO"))
    return None


def _is_malformed_change(group: Group) -> bool:
    return group.kind == "unknown" and infer_kind(group) in ("change", "validity")
