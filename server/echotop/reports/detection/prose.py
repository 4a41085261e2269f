"""The point in a line at which the groups of a METAR or TAF end and prose starts."""

import re
from collections.abc import Callable
from itertools import accumulate, takewhile

from echotop.reports.group_order import ELEMENT_RANKS, get_rank, infer_kind
from echotop.reports.remarks.scanner import REMARK_LABELS
from echotop.reports.rules import Group
from echotop.reports.taf.changes import Change

MAX_LOOKAHEAD_TOKEN_COUNT = 12

# Prose also has plain numbers and words that decode, such as `1400` and `UP`.
_UNAMBIGUOUS_TOKEN = re.compile(r"[A-Z]\d|\d{4}/|\d[A-Z]|^0\d\d$|CAVOK|SKC|NSC")


def count_coded_tokens(line: list[Group], start_rank: int, is_first_line: bool) -> int:
    """Return how many leading tokens of `line` continue a report that has reached `start_rank`."""
    ranks = list(accumulate(line, update_rank, initial=start_rank))
    token_count = _find_prose_index(line, ranks)
    if token_count < len(line):
        # The prose can start before its first word: `12 MINUTES AGO`, `GS OTS`.
        while token_count and not _can_end_report(line[token_count - 1], ranks[token_count - 1]):
            token_count -= 1
    if is_first_line or _is_continuation(line[:token_count], len(line), start_rank):
        return token_count
    return 0


def update_rank(rank: int, token: Group) -> int:
    """Return the highest element rank of the current period after `token`."""
    if infer_kind(token) in ("change", "validity", "color_state"):
        return 0
    return max(rank, get_rank(token) or 0)


def completes_report(line: list[Group], report: list[Group], rank: int) -> bool:
    """Return whether `line` belongs to `report`, although prose came between them.

    Web pages put a translation between the periods of a TAF, and pilots insert comments.
    """
    if sum(map(_is_word, line)) >= len(line) / 2 or line[-1].kind == "change":
        return False
    # A label, such as the flight category, can precede the change group.
    if change := next(filter(_is_timed_change, line[:2]), None):
        return all(token.value != change.value for token in report)
    has_altimeter = any(token.kind == "altimeter" for token in line[1:])
    return has_altimeter and rank < ELEMENT_RANKS["altimeter"] and _is_in_order(line, rank)


def is_stray_token(token: Group) -> bool:
    """Return whether `token` is a symbol or number, such as `-` or `15:30`, and not a group."""
    return infer_kind(token) == "unknown" and not _UNAMBIGUOUS_TOKEN.search(token.text)


def _find_prose_index(line: list[Group], ranks: list[int]) -> int:
    """Return the index of the first word that is not a mistyped group, or the length of `line`."""
    body = list(takewhile(lambda token: token.text not in REMARK_LABELS, line))
    anchor_index = _find_last_index(line[: len(body) + 1], _is_anchor)
    last_word_index = _find_last_index(body, _is_word)
    # A line that starts with code is code up to its last period.
    starts_with_word = bool(body) and _is_word(body[0])
    start_index = 0 if starts_with_word else _find_last_index(body, _is_timed_change)
    for index in range(start_index, len(body)):
        if not _is_word(body[index]):
            continue
        following = body[index + 1 : index + 1 + MAX_LOOKAHEAD_TOKEN_COUNT]
        is_before_anchor = 0 < index < anchor_index
        min_code_count = 1 if index else 2
        is_only_code_after = (
            index == last_word_index and _count_unambiguous_tokens(following) >= min_code_count
        )
        if not (is_before_anchor or is_only_code_after) or not _is_in_order(
            following, ranks[index]
        ):
            return index
    return len(line)


def _find_last_index(tokens: list[Group], predicate: Callable[[Group], bool]) -> int:
    return max((index for index, token in enumerate(tokens) if predicate(token)), default=0)


def _is_continuation(tokens: list[Group], line_length: int, rank: int) -> bool:
    known_count = sum(infer_kind(token) != "unknown" for token in tokens)
    is_code = known_count > line_length / 2 or any(map(_is_anchor, tokens))
    is_number = all(token.kind == "unknown" and token.text.isdigit() for token in tokens)
    return is_code and not is_number and _is_in_order(tokens, rank)


def _can_end_report(token: Group, rank: int) -> bool:
    if token.kind == "unknown":
        return infer_kind(token) != "unknown" and bool(_UNAMBIGUOUS_TOKEN.search(token.text))
    return _is_in_order([token], rank)


def _is_in_order(tokens: list[Group], rank: int) -> bool:
    """Return whether the first element of `tokens` can follow an element of `rank`."""
    for token in tokens:
        if token_rank := get_rank(token):
            return token_rank >= rank
        if token.text in REMARK_LABELS:
            break
        rank = update_rank(rank, token)
    return True


def _is_word(token: Group) -> bool:
    """A single letter is not a word, but a fragment of a split group such as `B R`."""
    return infer_kind(token) == "unknown" and not re.search(r"[\d/]|^[A-Z]$", token.text)


def _is_timed_change(token: Group) -> bool:
    return isinstance(token.value, Change) and token.kind == "change"


def _is_anchor(token: Group) -> bool:
    """Return whether `token` shows that the text before it is still inside a report."""
    return token.kind in ("altimeter", "change", "validity") or token.text in REMARK_LABELS


def _count_unambiguous_tokens(tokens: list[Group]) -> int:
    known_tokens = (token for token in tokens if infer_kind(token) != "unknown")
    return sum(bool(_UNAMBIGUOUS_TOKEN.search(token.text)) for token in known_tokens)
