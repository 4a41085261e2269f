"""Prose among the coded groups of remarks."""

from itertools import groupby

from echotop.reports.rules import Group

# Next to undecoded text, these are ordinary words (`BEGAN AS`) or other abbreviations (`CAT II`).
AMBIGUOUS_WORDS = {"AS", "BASE", "CAT", "GS", "MON", "ST", "TEMP", "TOP", "UP", "VAL"}
# These explain nothing while the value next to them is undecoded.
LABEL_WORDS = {"CIG", "COND", "CONDS", "VIS", "VSBY", "WIND", "WINDS", "WND", "WX"}

_FRAGMENT_WORDS = AMBIGUOUS_WORDS | LABEL_WORDS


def merge_undecoded_groups(groups: list[Group]) -> list[Group]:
    """Join consecutive undecoded groups, which in remarks are usually one free-text sentence."""
    if None not in [group.decoded_text for group in groups]:
        return groups
    merged: list[Group] = []
    for is_fragment, run in groupby(groups, _is_fragment):
        run_groups = list(run)
        if is_fragment and any(group.decoded_text is None for group in run_groups):
            merged.append(Group(" ".join(group.text for group in run_groups)))
        else:
            merged.extend(run_groups)
    return merged


def _is_fragment(group: Group) -> bool:
    return group.decoded_text is None or group.text in _FRAGMENT_WORDS
