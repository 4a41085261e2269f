"""Tables that map the patterns of report groups to their meanings."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import NamedTuple, Protocol, TypeVar

from echotop.reports.schemas import GroupKind

ValueT = TypeVar("ValueT")

MAX_CACHED_GROUP_COUNT = 8192


class InvalidGroupError(ValueError):
    """A group matches a pattern but holds an impossible value, such as minute 75."""


class DescribedValue(Protocol):
    @property
    def description(self) -> str: ...


Meaning = str | Callable[..., str | DescribedValue]


class Rule(NamedTuple):
    """`pattern` matches one or more complete tokens.

    `meaning` is a format string or a function. Both receive the capture groups of `pattern` as
    positional arguments, with "" for a capture group that did not participate.
    """

    kind: GroupKind
    pattern: str
    meaning: Meaning


# Slots are read faster than the fields of a NamedTuple.
@dataclass(slots=True)
class Group:
    """Reports share memoized instances, so a Group must not be modified."""

    text: str
    kind: GroupKind = "unknown"
    decoded_text: str | None = None
    value: DescribedValue | None = None


# Most groups (`9999`, `LTG DSNT W`) recur in many reports. Keyed by table, rule and text.
GROUP_CACHE: dict[tuple["RuleTable", int | None, str], Group] = {}


class RuleTable:
    """Rules compiled into one alternation. The first rule that matches wins."""

    def __init__(self, *rules: Rule, end_pattern: str = r"(?!\S)") -> None:
        self._rules: dict[int | None, tuple[Rule, re.Pattern[str]]] = {
            number: (rule, re.compile(f"(?:{rule.pattern}){end_pattern}", re.ASCII))
            for number, rule in enumerate(rules, start=1)
        }
        # The only capture group of an alternative is at its end, so `lastindex` selects the rule.
        alternatives = (f"(?:{remove_captures(rule.pattern)}){end_pattern}()" for rule in rules)
        self._selector = re.compile("|".join(alternatives), re.ASCII)

    def match_group(self, text: str, offset: int = 0) -> Group:
        """Decode the group at `offset`. A token that no rule matches is an undecoded group."""
        selection = self._selector.match(text, offset)
        if selection is None:
            end = text.find(" ", offset)
            return Group(text[offset:] if end < 0 else text[offset:end])
        key = (self, selection.lastindex, selection[0])
        if group := GROUP_CACHE.get(key):
            return group
        if len(GROUP_CACHE) >= MAX_CACHED_GROUP_COUNT:
            GROUP_CACHE.clear()
        group = GROUP_CACHE[key] = self._decode_selection(selection)
        return group

    def scan_groups(self, text: str) -> list[Group]:
        """Decode all of `text`, whose groups are separated by one character."""
        text = text.strip()
        groups = []
        offset = 0
        while offset < len(text):
            group = self.match_group(text, offset)
            groups.append(group)
            offset += len(group.text) + 1
        return groups

    def _decode_selection(self, selection: re.Match[str]) -> Group:
        rule, pattern = self._rules[selection.lastindex]
        match = pattern.match(selection.string, selection.pos)
        return _apply_rule(rule, match) if match else Group(selection[0])


def _apply_rule(rule: Rule, match: re.Match[str]) -> Group:
    text, captures = match[0], match.groups("")
    if isinstance(rule.meaning, str):
        return Group(text, rule.kind, rule.meaning.format(*captures))
    try:
        result = rule.meaning(*captures)
    except InvalidGroupError:
        return Group(text)
    if isinstance(result, str):
        return Group(text, rule.kind, result)
    return Group(text, rule.kind, result.description, result)


def remove_captures(pattern: str) -> str:
    return re.sub(r"\((?!\?)", "(?:", pattern)


def build_alternation(codes: Iterable[str]) -> str:
    """Return a non-capturing pattern that matches any of `codes`, longest first."""
    return f"(?:{'|'.join(map(re.escape, sorted(codes, key=len, reverse=True)))})"


def create_lookup_rule(kind: GroupKind, meanings: dict[str, str]) -> Rule:
    return Rule(kind, f"({build_alternation(meanings)})", meanings.__getitem__)


def filter_values(groups: Iterable[Group], value_type: type[ValueT]) -> list[ValueT]:
    return [group.value for group in groups if type(group.value) is value_type]


def find_value(groups: Iterable[Group], value_type: type[ValueT]) -> ValueT | None:
    for group in groups:
        if type(group.value) is value_type:
            return group.value
    return None
