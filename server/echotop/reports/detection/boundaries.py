"""Separation of a report, which can span lines, from the text that follows it."""

import re
from collections.abc import Callable

from echotop.reports.aircraft.airep import scan_airep
from echotop.reports.aircraft.pirep import FIELD_LABEL, scan_pirep
from echotop.reports.detection.prose import (
    completes_report,
    count_coded_tokens,
    is_stray_token,
    update_rank,
)
from echotop.reports.metar import scan_metar
from echotop.reports.remarks.scanner import REMARK_LABELS
from echotop.reports.rules import Group
from echotop.reports.schemas import ReportType
from echotop.reports.taf.decoder import scan_taf

SCANNERS: dict[ReportType, Callable[[str], list[Group]]] = {
    "METAR": scan_metar,
    "TAF": scan_taf,
    "PIREP": scan_pirep,
    "AIREP": scan_airep,
}

_REMARKS_START = re.compile(r"(?=\bRM(?:KS?)?\b)")
_PUNCTUATION = re.compile(r"[,;!?()]|[.:](?!\d)")
_PUNCTUATION_AFTER_CODE = re.compile(r"(?<=\d{3})[.,;!?)]+\s")


def extract_report(text: str, report_type: ReportType, header_length: int) -> tuple[str, str]:
    """Split `text`, which starts with a header, into the report and the remaining text."""
    text, _, text_after_terminator = text.partition("=")
    header = " ".join(_PUNCTUATION.sub(" ", text[:header_length]).split("\n"))
    # Punctuation is equivalent to a line break, except in the plain language of remarks.
    body, *remarks = _REMARKS_START.split(text[header_length:], maxsplit=1)
    remarks = [_PUNCTUATION_AFTER_CODE.sub("\n", remark) for remark in remarks]
    lines = _scan_lines("".join([header, _PUNCTUATION.sub("\n", body), *remarks]), report_type)
    report_tokens, remaining_tokens = _partition_tokens(lines, report_type in ("PIREP", "AIREP"))
    return (
        _join_tokens(report_tokens).rstrip(".,;:!?)- "),
        f"{_join_tokens(remaining_tokens)} {text_after_terminator}",
    )


def _scan_lines(text: str, report_type: ReportType) -> list[list[Group]]:
    """Return the tokens of each line. A token has the kind and value of the group it ends in."""
    groups = SCANNERS[report_type](" ".join(_strip_token(token) for token in text.split()))
    character_groups = [group for group in groups for _ in group.text.replace(" ", "")]
    lines: list[list[Group]] = []
    offset = 0
    for line in filter(str.strip, text.split("\n")):
        lines.append([])
        for token in line.split():
            offset += len(_strip_token(token))
            lines[-1].append(character_groups[offset - 1]._replace(text=token))
    return lines


def _strip_token(token: str) -> str:
    return token.rstrip(".,;:!?)") or token


def _partition_tokens(
    lines: list[list[Group]], is_free_text: bool
) -> tuple[list[Group], list[Group]]:
    """Return the tokens of the report, and all other tokens."""
    report: list[Group] = []
    remaining: list[Group] = []
    rank = 0
    has_ended = False
    for line in lines:
        if has_ended and not completes_report(line, report, rank):
            token_count = 0
        elif is_free_text:
            token_count = len(line) if not report or _continues_free_text(line) else 0
        else:
            token_count = count_coded_tokens(line, rank, is_first_line=not report)
        for token in line[:token_count]:
            rank = update_rank(rank, token)
            is_free_text = is_free_text or token.text in REMARK_LABELS
        report += line[:token_count]
        remaining += line[token_count:]
        has_ended = token_count < len(line)
    while not is_free_text and len(report) > 1 and is_stray_token(report[-1]):
        remaining.insert(0, report.pop())
    return report, remaining


def _continues_free_text(line: list[Group]) -> bool:
    if line[0].text in ("NOT", "NOR", "OR"):
        # Without this line, a wrapped `LLWS NOT OBSERVED` would mean its opposite.
        return True
    decoded_count = sum(token.kind != "unknown" for token in line)
    return decoded_count > len(line) / 2 or bool(FIELD_LABEL.search(_join_tokens(line)))


def _join_tokens(tokens: list[Group]) -> str:
    return " ".join(token.text for token in tokens)
