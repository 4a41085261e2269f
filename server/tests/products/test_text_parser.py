import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from echotop.products.text.parser import parse_product_text

HEADER = """
000
FXUS63 KEAX 141720
AFDEAX

Area Forecast Discussion
National Weather Service Kansas City MO
1220 PM CDT Fri May 14 2027

"""
FULL_LINE = "A line of thunderstorms will reach the western counties before"
TABLE = "Kansas City   85  62 /  90  60\nOlathe        85  61 /  90  50"


def list_blocks(body):
    sections = parse_product_text(HEADER + body).sections
    return [(block.kind, block.text) for section in sections for block in section.blocks]


def list_titles(body):
    return [section.title for section in parse_product_text(HEADER + body).sections]


def test_header_is_not_part_of_body():
    assert list_blocks("Dry.") == [("paragraph", "Dry.")]


@pytest.mark.parametrize("line", [".25 inches...so", ".10 TO .25 INCH...WITH", '.5"...or more'])
def test_decimal_at_line_start_is_not_a_title(line):
    assert list_blocks(f"{FULL_LINE}\n{line}") == [("paragraph", f"{FULL_LINE} {line}")]


@pytest.mark.parametrize("title", ["18Z TAFS", "6-10 DAY OUTLOOK"])
def test_title_can_start_with_a_time_or_a_range(title):
    assert list_titles(f".{title}...\nDry.") == [title]


@pytest.mark.parametrize("separator", ["\n", "\n\n"])
def test_numbered_key_message_stays_in_its_section(separator):
    body = f".DISCUSSION...{separator}.KEY MESSAGE 1...\nSnow.\n\n.KEY MESSAGE 2...\nThaw."

    assert list_titles(body) == ["DISCUSSION"]


def test_byline_contains_product_and_office():
    expected_byline = "Area Forecast Discussion · National Weather Service Kansas City MO"

    assert parse_product_text(f"{HEADER}Dry.").byline == expected_byline


def test_text_without_header_is_kept():
    assert parse_product_text("Dry.").sections[0].blocks[0].text == "Dry."


def test_carriage_returns_and_trailing_spaces_do_not_change_sections():
    text = f"{HEADER}.TODAY...\nDry.\n\nWindy."

    actual = parse_product_text(text.replace("\n", " \r\r\n"))

    assert actual.sections == parse_product_text(text).sections


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        (f"{FULL_LINE}\nSunday.", f"{FULL_LINE} Sunday."),
        (f"{FULL_LINE} mid-\nmorning.", f"{FULL_LINE} mid-morning."),
        (f"{FULL_LINE} mid-\nto late day.", f"{FULL_LINE} mid- to late day."),
        (f"MO...{FULL_LINE}.\n     Flood Watch today.", f"MO...{FULL_LINE}.\nFlood Watch today."),
        (f"{FULL_LINE}\nABOUT 5 MI...10 KM N", f"{FULL_LINE}\nABOUT 5 MI...10 KM N"),
        (f"{FULL_LINE} 3\n- 4 PM.", f"{FULL_LINE} 3 - 4 PM."),
        (f"{FULL_LINE} 55 to\n65. Dry.", f"{FULL_LINE} 55 to 65. Dry."),
        ("MO...None.\nKS...None.", "MO...None.\nKS...None."),
        ("Dry.  Warm.  Windy.  Clear.", "Dry. Warm. Windy. Clear."),
        ("<b>Hail</b> & wind", "<b>Hail</b> & wind"),
    ],
)
def test_lines_reflow_into_paragraph(body, expected_text):
    assert list_blocks(body) == [("paragraph", expected_text)]


def test_bullet_includes_its_continuation_line():
    assert list_blocks("- Storms are\n  likely.\n- Then dry.") == [
        ("bullet", "Storms are likely."),
        ("bullet", "Then dry."),
    ]


def test_table_keeps_its_spacing():
    assert list_blocks(TABLE) == [("table", TABLE)]


def test_adjacent_tables_merge():
    assert list_blocks(f"{TABLE}\n\n{TABLE}") == [("table", f"{TABLE}\n\n{TABLE}")]


def test_dot_leader_rows_become_bullets():
    assert list_blocks("Sky.......Cloudy, then\n          clear.\nWind......Calm.") == [
        ("bullet", "Sky: Cloudy, then clear."),
        ("bullet", "Wind: Calm."),
    ]


@pytest.mark.parametrize(
    ("heading", "expected_title"),
    [
        (".SHORT TERM...", "SHORT TERM"),
        (".SHORT TERM (Days\n1 to 3)...", "SHORT TERM (Days 1 to 3)"),
        ("...Eastern Kansas...", "Eastern Kansas"),
        ("HAZARDS\n-------", "HAZARDS"),
        ("B. NOAA Solar Radiation", "B. NOAA Solar Radiation"),
        ("...TROPICAL WAVES...\n", "TROPICAL WAVES"),
        ("CARIBBEAN SEA...", "CARIBBEAN SEA"),
        ("....OFFSHORE WATERS WITHIN\n250 NM..", "OFFSHORE WATERS WITHIN 250 NM"),
        ("6-10 DAY OUTLOOK FOR MAY 20 - 24 2027", "6-10 DAY OUTLOOK FOR MAY 20 - 24 2027"),
        (".DISCUSSION, Issued 1220 PM CDT Fri May 14 2027...", "DISCUSSION"),
        (f"LMZ080-151200-\n{FULL_LINE}\nnoon-\n", f"{FULL_LINE} noon"),
    ],
)
def test_heading_starts_section(heading, expected_title):
    assert list_titles(f"{heading}\nDry.") == [expected_title]


def test_text_on_title_line_reflows():
    first_line = "A short period of dry weather is expected"

    assert list_blocks(f".NEAR TERM /TODAY/...{first_line}\nFriday.") == [
        ("paragraph", f"{first_line} Friday.")
    ]


@pytest.mark.parametrize(
    "timestamp", ["Issued 545 AM CDT Fri May 14 2027", "As of 240 PM CDT Friday...", "14/104 PM."]
)
@pytest.mark.parametrize("separator", ["", "\n"])
def test_section_timestamp_is_note(separator, timestamp):
    assert list_blocks(f".MARINE...{separator}{timestamp}\nCalm.")[0] == ("note", timestamp)


def test_short_line_with_trailing_dots_is_subheading():
    assert list_blocks("Saturday...\nDry.\nSunday...\nWet.") == [
        ("subheading", "Saturday"),
        ("paragraph", "Dry."),
        ("subheading", "Sunday"),
        ("paragraph", "Wet."),
    ]


def test_headlines_are_separate_blocks():
    assert list_blocks("...STORMS ARE\nLIKELY...\n...FLOODING...") == [
        ("headline", "STORMS ARE LIKELY"),
        ("headline", "FLOODING"),
    ]


def test_each_zone_group_is_one_section():
    body = "MOZ037-151200-\nJackson-Clay-\n\n.TODAY...\nDry.\n\n$$\n\nKSZ105-151200-\nJohnson-\n\n"

    assert list_titles(f"{body}.TODAY...\nWet.\n\n$$") == ["Jackson, Clay", "Johnson"]


def test_title_without_text_is_not_a_section_title():
    assert list_titles(".UPDATE...\n&&") == [None]


FRAGMENTS = ["Rain ", "WIND ", "12 ", "Day 1 ", "Valid 1 ", ".", "...", "....", "- ", "* ", ":"]
FRAGMENTS += ["\n", "\n\n", "    ", "\n&&\n", "\n$$\n", "\n-----------\n", "(", ")"]


@settings(deadline=None, max_examples=300, derandomize=True, database=None)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=40).map("".join))
def test_body_words_keep_their_order(body):
    texts = []
    for section in parse_product_text(HEADER + body).sections:
        texts += [section.title or "", *(block.text for block in section.blocks)]

    assert re.findall(r"\w+", " ".join(texts)) == re.findall(r"\w+", body)
