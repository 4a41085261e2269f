"""Prose among the coded groups of remarks."""

import re
from itertools import groupby

from echotop.reports.rules import Group

# Next to undecoded text, these are ordinary words (`BEGAN AS`) or other abbreviations (`CAT II`).
AMBIGUOUS_WORDS = {"AS", "BASE", "CAT", "GS", "MON", "ST", "TEMP", "TOP", "UP", "VAL"}
# These explain nothing while the value next to them is undecoded.
LABEL_WORDS = {"CIG", "COND", "CONDS", "VIS", "VSBY", "WIND", "WINDS", "WND", "WX"}
# Groups of these kinds are never part of a sentence.
CODED_KINDS = {"altimeter", "precipitation", "pressure", "station_status", "temperature"}

_FRAGMENT_WORDS = AMBIGUOUS_WORDS | LABEL_WORDS
_NEGATION = re.compile(
    r"\b(?:NO|NOT|NOR|NONE|NEITHER|NEVER|NEG|NEGATIVE|NIL|WITHOUT|W/O|ZERO|FREE|ABSENT"
    r"|(?:CLEAR|CLR|LACK) OF)\b|N'T\b"
)


def merge_undecoded_groups(groups: list[Group]) -> list[Group]:
    """Join consecutive undecoded groups, which in remarks are usually one free-text sentence."""
    merged: list[Group] = []
    for is_fragment, run in groupby(_discard_partial_negations(groups), _is_fragment):
        run_groups = list(run)
        if is_fragment and any(group.decoded_text is None for group in run_groups):
            merged.append(Group(" ".join(group.text for group in run_groups)))
        else:
            merged.extend(run_groups)
    return merged


def _is_fragment(group: Group) -> bool:
    return group.decoded_text is None or group.text in _FRAGMENT_WORDS


def _discard_partial_negations(groups: list[Group]) -> list[Group]:
    """Leave a sentence such as `NO TURB OR LLWS` undecoded, since `LLWS` alone is its opposite."""
    if not _NEGATION.search(" ".join(group.text for group in groups)):
        return groups
    result: list[Group] = []
    for sentence in _split_sentences(groups):
        is_partial = _has_partial_negation(sentence)
        result += [Group(group.text) for group in sentence] if is_partial else sentence
    return result


def _split_sentences(groups: list[Group]) -> list[list[Group]]:
    sentences: list[list[Group]] = [[]]
    for group in groups:
        if group.kind in CODED_KINDS or group.text.startswith("RMK"):
            sentences += [[group], []]
            continue
        sentences[-1].append(group)
        if group.text.endswith("."):
            sentences.append([])
    return sentences


def _has_partial_negation(sentence: list[Group]) -> bool:
    """A negation is partial when it or the next group is undecoded, or when it starts a list."""
    return any(
        group.text.endswith(",")
        or any(item.kind == "unknown" for item in sentence[index : index + 2])
        for index, group in enumerate(sentence)
        if _NEGATION.search(_get_phrase(sentence, index))
    )


def _get_phrase(sentence: list[Group], index: int) -> str:
    """Return the text of the group at `index`, with the previous group if that text is `OF`."""
    text = sentence[index].text
    return f"{sentence[index - 1].text} OF" if index and text == "OF" else text
