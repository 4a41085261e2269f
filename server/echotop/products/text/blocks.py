"""Converts a run of hard-wrapped lines to paragraphs, bullets or a table."""

import re

from echotop.products.schemas import ProductTextBlock

# Products wrap at 65 to 80 columns. A shorter line ends with an explicit line break.
MIN_WRAP_WIDTH = 58

BULLET = re.compile(r" *[-*] +(?=\S)")
# Starts a new item, as in "MO...None.", "LOCATION...20.3N" and "2) Cooler air". Two digits end a
# wrapped sentence, as in "65. Highs".
ITEM_LABEL = re.compile(r"[A-Z][A-Z /]+\.{3}\S|\d[.)] [A-Z]|ABOUT \d+ MI\.{3}")
# A state's second and later hazards are indented under its label.
HAZARD_ITEM = re.compile(r" {5,}([A-Z]\w+ )+(Warning|Watch|Advisory|Statement|Risk) ")
DOTTED_SUBHEADING = re.compile(r"(?P<text>[A-Z\d][^.]{2,46})\.{3}")
# The words that follow a suspended hyphen, as in "low- and mid-level".
CONJUNCTIONS = ("and", "or", "to")
WIDE_GAP = re.compile(r"[^\s.*-] {3,}\S")
NARROW_GAP = re.compile(r"[^\s.]  (?=\S)")
DOT_LEADER = re.compile(r"(?<=[^.])\.{4,}(?=[^.])")
FIELD_SEPARATOR = re.compile(r"\.{2,} *")
RULE_LINE = re.compile(r" *([-+=*._])\1{9,}")


def parse_blocks(chunk: str) -> list[ProductTextBlock]:
    lines = [line for line in chunk.split("\n") if line.strip()]
    if _is_table(lines):
        return [ProductTextBlock(kind="table", text="\n".join(lines))]
    lines = [line for line in lines if not RULE_LINE.fullmatch(line)]
    if sum(bool(DOT_LEADER.search(line)) for line in lines) >= 2:
        return _parse_fields(lines)
    if lines and lines[0].endswith(":") and not BULLET.match(lines[0]):
        subheading = ProductTextBlock(kind="subheading", text=lines[0].strip())
        return [subheading, *_parse_prose(lines[1:])]
    return _parse_prose(lines)


def _is_table(lines: list[str]) -> bool:
    row_count = sum(
        bool(WIDE_GAP.search(line)) or len(NARROW_GAP.findall(line)) >= 3 for line in lines
    )
    # A paragraph can contain a single wide gap.
    return row_count > 0 and row_count * 3 > len(lines)


def _parse_fields(lines: list[str]) -> list[ProductTextBlock]:
    """Convert rows such as "Max Humidity......76 pct." to bullets, which fit a narrow screen."""
    fields: list[str] = []
    for line in lines:
        text, separator_count = FIELD_SEPARATOR.subn(": ", _remove_bullet(line), count=1)
        if separator_count or not fields:
            fields.append(text)
        else:
            fields[-1] += f" {text}"
    return [ProductTextBlock(kind="bullet", text=field) for field in fields]


def _parse_prose(lines: list[str]) -> list[ProductTextBlock]:
    blocks: list[ProductTextBlock] = []
    previous_line = ""
    for line in lines:
        is_in_paragraph = bool(blocks) and blocks[-1].kind == "paragraph"
        # A range such as "10 - 20 mph" can wrap just before its dash.
        is_mid_sentence = len(previous_line) >= MIN_WRAP_WIDTH and previous_line[-1].isalnum()
        subheading = DOTTED_SUBHEADING.fullmatch(line)
        if BULLET.match(line) and not (is_in_paragraph and is_mid_sentence):
            blocks.append(ProductTextBlock(kind="bullet", text=_remove_bullet(line)))
        elif subheading and (not blocks or previous_line.endswith(".")):
            blocks.append(ProductTextBlock(kind="subheading", text=subheading["text"]))
        elif blocks and blocks[-1].kind != "subheading":
            blocks[-1].text += _select_separator(previous_line, line) + " ".join(line.split())
        else:
            blocks.append(ProductTextBlock(kind="paragraph", text=" ".join(line.split())))
        previous_line = line
    return blocks


def _remove_bullet(line: str) -> str:
    bullet = BULLET.match(line)
    return " ".join(line[bullet.end() if bullet else 0 :].split())


def _select_separator(previous_line: str, line: str) -> str:
    first_word = line.split()[0]
    if previous_line.endswith("-") and previous_line[-2:-1].isalnum():
        return " " if first_word in CONJUNCTIONS else ""
    if previous_line.endswith(".") and HAZARD_ITEM.match(line):
        return "\n"
    has_room = len(previous_line) + 1 + len(first_word) < MIN_WRAP_WIDTH
    is_new_line = ITEM_LABEL.match(line) or (has_room and not first_word[0].islower())
    return "\n" if is_new_line else " "
