"""Builds the reader view: the parsed text with plain titles, readable times and a lead."""

import re
from datetime import datetime

from echotop.products.schemas import ProductText, ProductTextBlock, ProductTextSection
from echotop.products.text.header import split_header
from echotop.products.text.parser import parse_product_text
from echotop.products.text.titles import (
    capitalize_text,
    find_plain_wording,
    format_headline,
    format_times,
    format_title,
)
from echotop.products.text.validity import find_validity

LEAD_TITLES = (format_title("KEY MESSAGES"), format_title("SUMMARY"))
SPOTTER_TITLE = format_title("SPOTTER INFORMATION STATEMENT")
POINT_TABLE_TITLE = format_title("PRELIMINARY POINT TEMPS/POPS")
POINT_TABLE_LEGEND = (
    "Preliminary values. Each column is 12 hours: highs and lows in °F, then chances in percent."
)
# "MO...None." and "SHORT TERM....Smith".
LINE_LABEL = re.compile(r"^([A-Z][A-Z /]+)\.{3,}(?=\S)", re.MULTILINE)
UNIT_PAIR = re.compile(r"(\d (?:MI|MPH|MB))\.{3}([\d.]+ (?:KM/H|KM|INCHES))")
STORM_POSITION = re.compile(r"^ABOUT (\d+ mi \(\d+ km\) [NESW]+) OF (.+)", re.MULTILINE)
STORM_HEADING = re.compile(r"\b([NESW]{1,3}) OR (\d+) DEGREES AT\b")
ISSUE_TIME = re.compile(
    r"/?(?P<verb>Issued|Updated) (at )?(?P<time>\d+ [AP]M \w+) \w+ (?P<date>\w+ +\d+) \d{4}[/.]*",
    re.IGNORECASE,
)
SIGNATURE = re.compile(r"\.\.(?P<names>\w.*)\.\. [\d/]+")


def build_reader_text(original: str, issued_at: datetime | None) -> ProductText:
    text = parse_product_text(original)
    issue_time_text = split_header(original).issue_time_text
    for section in text.sections:
        _format_section(section, issued_at, issue_time_text)
    text.sections = [section for section in text.sections if section.title or section.blocks]
    text.lead = _find_lead(text.sections)
    return text


def _format_section(
    section: ProductTextSection, issued_at: datetime | None, issue_time_text: str | None
) -> None:
    section.title = section.title and format_title(section.title)
    for block in section.blocks:
        # The app shows `validity` instead of `text`, so the note must have no other line.
        if block.kind == "note" and "\n" not in block.text and issued_at:
            block.validity = find_validity(block.text, issued_at)
        block.text = _format_block(block, issue_time_text)
    section.blocks = [block for block in section.blocks if block.text]
    # A hazard outlook can end with the title of a statement that it omits.
    if section.blocks and section.blocks[-1].text == SPOTTER_TITLE:
        section.blocks.pop()
    if section.title == POINT_TABLE_TITLE:
        section.blocks.append(ProductTextBlock(kind="note", text=POINT_TABLE_LEGEND))


def _format_block(block: ProductTextBlock, issue_time_text: str | None) -> str:
    match block.kind:
        case "table":
            return block.text
        case "headline":
            return format_headline(block.text)
        case "subheading":
            return format_title(block.text)
        case "note":
            lines = _remove_issue_time(block.text, issue_time_text).splitlines()
            return "\n".join(_format_note_line(line.strip()) for line in lines if line.strip())
        case "paragraph" | "bullet":
            return _format_labels(_format_storm_summary(block.text))


def _format_storm_summary(text: str) -> str:
    text = UNIT_PAIR.sub(lambda match: f"{match[1]} ({match[2]})".lower(), text)
    text = STORM_HEADING.sub(r"\1 (\2°) at", text)
    return STORM_POSITION.sub(
        lambda match: f"About {match[1]} of {format_headline(match[2])}", text
    )


def _remove_issue_time(note: str, issue_time_text: str | None) -> str:
    """Sections and zones repeat the product's issue time, which the app shows once."""
    if issue_time_text is None:
        return note
    # The same time in a second time zone can follow between slashes.
    pattern = rf"(/?(Issued|Updated) (at )?|, )?\b{re.escape(issue_time_text)}( /[\w ]+)?[/.]*$"
    return re.sub(pattern, "", note, flags=re.IGNORECASE | re.MULTILINE)


def _format_note_line(line: str) -> str:
    if signature := SIGNATURE.fullmatch(line):
        return f"Forecaster {signature['names']}"
    # "(06Z TAFS)" and "New SHORT TERM, AVIATION" use the terms of titles.
    if line.startswith(("(", "New ")):
        return format_title(line.strip("()"))
    if issue := ISSUE_TIME.fullmatch(line):
        return format_times(f"{issue['verb'].capitalize()} {issue['date']}, {issue['time']}")
    return format_times(_format_labels(line))


def _format_labels(text: str) -> str:
    return LINE_LABEL.sub(
        lambda match: f"{capitalize_text(find_plain_wording(match[1]) or match[1])}: ", text
    )


def _find_lead(sections: list[ProductTextSection]) -> str | None:
    """Join every headline or key point, because the first one can be the least significant."""
    headlines = [
        f"{section.title}: {block.text}" if section.title else block.text
        for section in sections
        for block in section.blocks
        if block.kind == "headline"
    ]
    key_points = [
        block.text
        for section in sections
        if section.title in LEAD_TITLES
        for block in section.blocks
        if block.kind in ("bullet", "paragraph")
    ]
    return " · ".join(headlines) or " ".join(" ".join(key_points).split()) or None
