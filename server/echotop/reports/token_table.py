"""A rule table that decodes the most frequent tokens without a pattern search."""

import re

from echotop.reports.rules import MAX_CACHED_GROUP_COUNT, Group, Rule, RuleTable


class TokenTable(RuleTable):
    """For text whose tokens are separated by one space.

    A token that matches `standalone_pattern` must be one complete group, with the same meaning
    beside any other token. It is decoded without its context, and memoized by its text alone.
    """

    def __init__(self, *rules: Rule, standalone_pattern: str) -> None:
        super().__init__(*rules)
        self._standalone_pattern = re.compile(standalone_pattern, re.ASCII)
        self.token_cache: dict[str, Group] = {}

    def scan_groups(self, text: str) -> list[Group]:
        text = text.strip()
        groups = []
        offset = 0
        tokens = iter(text.split())
        for token in tokens:
            group = self.token_cache.get(token) or self._decode_standalone(token)
            if group is None:
                group = self.match_group(text, offset)
                for _ in range(group.text.count(" ")):
                    next(tokens)
            groups.append(group)
            offset += len(group.text) + 1
        return groups

    def _decode_standalone(self, token: str) -> Group | None:
        selection = self._standalone_pattern.fullmatch(token) and self._selector.match(token)
        if not selection:
            return None
        if len(self.token_cache) >= MAX_CACHED_GROUP_COUNT:
            self.token_cache.clear()
        group = self.token_cache[token] = self._decode_selection(selection)
        return group
