"""Undecoded groups that could be the ceiling or the visibility."""

import re
from itertools import pairwise

from echotop.reports.category import CEILING_COVERS, CLEAR_COVERS
from echotop.reports.group_order import infer_kind
from echotop.reports.rules import Group
from echotop.reports.schemas import CloudLayer, GroupKind

_KINDS_BEFORE_VISIBILITY: set[GroupKind] = {"station", "time", "validity", "change", "wind"}
_KINDS_BEFORE_SKY: set[GroupKind] = {
    *_KINDS_BEFORE_VISIBILITY,
    "visibility",
    "runway_visual_range",
    "weather",
}
_KINDS_AFTER_SKY: set[GroupKind] = {"temperature", "altimeter", "icing", "turbulence", "remark"}
_KINDS_AFTER_VISIBILITY: set[GroupKind] = {"weather", "cloud", *_KINDS_AFTER_SKY}
_HEIGHT = re.compile(r"(?<=[A-Z])\d{3}(?!\d)")


def has_undecoded_ceiling(groups: list[Group]) -> bool:
    """Layers ascend, so a group after the first decoded ceiling matters only if it is lower."""
    end_index = next((index for index, group in enumerate(groups) if _is_ceiling(group)), None)
    if end_index is not None and _has_lower_undecoded_layer(groups, groups[end_index]):
        return True
    groups = groups[:end_index]
    if any(group.kind == "unknown" and infer_kind(group) == "cloud" for group in groups):
        return True
    if any(group.text in (*CLEAR_COVERS, "CAVOK") for group in groups):
        return False
    kinds = _list_undecoded_kinds(groups, _KINDS_BEFORE_SKY, _KINDS_AFTER_SKY)
    has_visibility = any(group.kind == "visibility" for group in groups)
    return "unknown" in kinds or (has_visibility and "visibility" in kinds)


def has_undecoded_visibility(groups: list[Group]) -> bool:
    if any(group.kind == "visibility" for group in groups):
        # In `1/ 4SM`, the decoded `4SM` is only a part of the visibility.
        return any(
            (first.kind, second.kind) == ("unknown", "visibility")
            and re.fullmatch(r"M?[\d/]{1,2}", first.text)
            for first, second in pairwise(groups)
        )
    kinds = _list_undecoded_kinds(groups, _KINDS_BEFORE_VISIBILITY, _KINDS_AFTER_VISIBILITY)
    return "unknown" in kinds or "visibility" in kinds


def _is_ceiling(group: Group) -> bool:
    return type(group.value) is CloudLayer and group.value.cover in CEILING_COVERS


def _has_lower_undecoded_layer(groups: list[Group], ceiling: Group) -> bool:
    layers = [group for group in groups if group.kind == "unknown" and infer_kind(group) == "cloud"]
    heights = [int(height) for layer in layers for height in _HEIGHT.findall(layer.text)]
    ceiling_height = _HEIGHT.search(ceiling.text)
    return bool(heights and ceiling_height and min(heights) < int(ceiling_height[0]))


def _list_undecoded_kinds(
    groups: list[Group], earlier_kinds: set[GroupKind], later_kinds: set[GroupKind]
) -> list[GroupKind]:
    """Infer the kind of each undecoded group between `earlier_kinds` and `later_kinds`."""
    kinds: list[GroupKind] = []
    for group in groups:
        if group.kind in later_kinds:
            break
        if group.kind in earlier_kinds:
            kinds.clear()
        elif group.kind == "unknown":
            kinds.append(infer_kind(group))
    return kinds
