"""Tables that map the patterns of report groups to their decoders."""

import re
from collections.abc import Callable, Iterable
from functools import lru_cache
from typing import NamedTuple, Protocol, TypeVar

from echotop.reports.schemas import GroupKind

ValueT = TypeVar("ValueT")


class InvalidGroupError(ValueError):
    """A group matches a pattern but holds an impossible value, such as minute 75."""


class DescribedValue(Protocol):
    @property
    def description(self) -> str: ...


GroupDecoder = str | Callable[..., str | DescribedValue]


class Rule(NamedTuple):
    """`pattern` matches one or more complete tokens.

    `decoder` is a format string or a function. Both receive the capture groups of `pattern` as
    positional arguments, with "" for a capture group that did not participate.
    """

    kind: GroupKind
    pattern: str
    decoder: GroupDecoder


class Group(NamedTuple):
    text: str
    kind: GroupKind = "unknown"
    decoded_text: str | None = None
    value: DescribedValue | None = None


class RuleTable:
    """The first rule that matches wins."""

    def __init__(self, *rules: Rule, end_pattern: str = r"(?!\S)") -> None:
        self._rules = [
            (rule, re.compile(f"(?:{rule.pattern}){end_pattern}", re.ASCII)) for rule in rules
        ]

    def scan_groups(self, text: str) -> list[Group]:
        """Decode all of `text`, whose groups are separated by one character."""
        text = text.strip()
        groups = []
        offset = 0
        while offset < len(text):
            group = self._match_group(text, offset)
            groups.append(group)
            offset += len(group.text) + 1
        return groups

    def _match_group(self, text: str, offset: int) -> Group:
        """Decode the group at `offset`. A token that no rule matches is an undecoded group."""
        for rule, pattern in self._rules:
            if match := pattern.match(text, offset):
                return apply_rule(rule, match[0], match.groups(""))
        end = text.find(" ", offset)
        return Group(text[offset:] if end < 0 else text[offset:end])


# Most groups, such as `9999` and `AO2`, recur in many reports.
@lru_cache(maxsize=8192)
def apply_rule(rule: Rule, text: str, captures: tuple[str, ...]) -> Group:
    if isinstance(rule.decoder, str):
        return Group(text, rule.kind, rule.decoder.format(*captures))
    try:
        result = rule.decoder(*captures)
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


def create_lookup_rule(kind: GroupKind, descriptions: dict[str, str]) -> Rule:
    return Rule(kind, f"({build_alternation(descriptions)})", descriptions.__getitem__)


def filter_values(groups: Iterable[Group], value_type: type[ValueT]) -> list[ValueT]:
    return [group.value for group in groups if type(group.value) is value_type]


def find_value(groups: Iterable[Group], value_type: type[ValueT]) -> ValueT | None:
    for group in groups:
        if type(group.value) is value_type:
            return group.value
    return None
