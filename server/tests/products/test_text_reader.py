from datetime import UTC, datetime

import pytest

from echotop.products.text.reader import build_reader_text

ISSUED_AT = datetime(2027, 5, 31, 17, 20, tzinfo=UTC)
ISSUE_TIME_TEXT = "1220 PM CDT Mon May 31 2027"
ZONE_HEADING = "MOZ037-011200-\nJackson-"


def build_text(body):
    return build_reader_text(f"Area Forecast Discussion\n{ISSUE_TIME_TEXT}\n\n{body}", ISSUED_AT)


def list_block_texts(body):
    return [block.text for section in build_text(body).sections for block in section.blocks]


@pytest.mark.parametrize(
    "heading",
    [
        f".MARINE...\nIssued at {ISSUE_TIME_TEXT}",
        f".MARINE... /ISSUED {ISSUE_TIME_TEXT}/",
        f"{ZONE_HEADING}\n{ISSUE_TIME_TEXT} /120 PM EDT Mon May 31 2027/",
    ],
)
def test_repeated_issue_time_is_removed(heading):
    assert list_block_texts(f"{heading}\n\nGales.") == ["Gales."]


def test_text_after_a_repeated_issue_time_is_kept():
    (text,) = list_block_texts(f"{ZONE_HEADING}\n{ISSUE_TIME_TEXT}\n...RED FLAG WARNING...")

    assert "RED FLAG WARNING" in text


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("Issued at 345 AM CDT Mon May 31 2027", "Issued May 31, 3:45 AM CDT"),
        ("/ISSUED 1135 AM CDT Mon May 31 2027/", "Issued May 31, 11:35 AM CDT"),
        ("Updated at 1212 AM CDT Mon May 31 2027", "Updated May 31, 12:12 AM CDT"),
        ("Updated at 1816Z.", "Updated at 18:16 UTC."),
        ("(06Z TAFS)", "06:00 UTC airport forecasts"),
        ("..Name.. 05/31/2027", "Forecaster Name"),
        ("ABOUT 80 MI...125 KM SW OF KEY WEST", "About 80 mi (125 km) SW of Key West"),
        ("MO...None.", "MO: None."),
        ("PANC...Low ceilings.", "PANC: Low ceilings."),
        ("SAT...Low ceilings.", "SAT: Low ceilings."),
        ("MOVEMENT...NW OR 315 DEGREES AT 3 MPH...6 KM/H", "Movement: NW (315°) at 3 mph (6 km/h)"),
        ("MAXIMUM WINDS...100 MPH...155 KM/H", "Maximum winds: 100 mph (155 km/h)"),
    ],
)
def test_provider_notation_is_reworded(line, expected_text):
    assert list_block_texts(line) == [expected_text]


def test_point_forecast_table_has_a_legend():
    texts = list_block_texts(".PRELIMINARY POINT TEMPS/POPS...\nOlathe     85  61 /  90  50")

    assert texts[-1].startswith("Preliminary values. Each column is 12 hours")


def test_omitted_spotter_statement_has_no_subheading():
    body = f"{ZONE_HEADING}\n\n.DAY ONE...\nHail.\n\n.SPOTTER INFORMATION STATEMENT..."

    assert list_block_texts(body) == ["Day 1", "Hail."]


@pytest.mark.parametrize(
    "line", ["Valid 311600Z - 011200Z", "Valid 16Z Mon May 31 2027 - 12Z Tue Jun 1 2027"]
)
def test_validity_is_resolved_across_a_month_boundary(line):
    validity = build_text(line).sections[0].blocks[0].validity

    assert (validity.starts_at, validity.ends_at) == (
        datetime(2027, 5, 31, 16, tzinfo=UTC),
        datetime(2027, 6, 1, 12, tzinfo=UTC),
    )


@pytest.mark.parametrize("line", ["Valid 319900Z - 011200Z", "Valid 311600Z - 311200Z"])
def test_invalid_period_has_no_validity(line):
    assert build_text(line).sections[0].blocks[0].validity is None


@pytest.mark.parametrize(
    ("body", "expected_lead"),
    [
        (".KEY MESSAGES...\n- Dry today.\n- Tornadoes tomorrow.", "Dry today. Tornadoes tomorrow."),
        ("...HAIL LIKELY...\n...FLOODING...\n\n...SUMMARY...\nStorms.", "Hail Likely · Flooding"),
        ("Day 1\n\nDry.\n\nDay 2\n\n...FLOODING LIKELY...", "Day 2: Flooding Likely"),
        (".DISCUSSION...\nDry today.\n\nTornadoes tomorrow.", None),
    ],
)
def test_lead_joins_every_headline_or_key_point(body, expected_lead):
    assert build_text(body).lead == expected_lead
