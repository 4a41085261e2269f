import pytest

from echotop.products.text.titles import format_headline, format_times, format_title


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("KEY MESSAGES", "Key points"),
        ("MARINE WEATHER", "Boating weather"),
        ("PREV DISCUSSION", "Earlier discussion"),
        ("PRELIMINARY POINT TEMPS/POPS", "Temperatures and precipitation chances"),
        ("EAX WATCHES/WARNINGS/ADVISORIES", "Alerts when this was issued"),
        ("SHORT TERM /TODAY THROUGH FRIDAY/", "Short term (today through Friday)"),
        ("AVIATION /18Z TAFS/", "Flying weather (18:00 UTC airport forecasts)"),
        ("AVIATION /INLAND AIRPORTS/", "Flying weather (Inland Airports)"),
        ("THU AND THU NIGHT", "Thursday and Thursday night"),
        ("DAY ONE...Today and Tonight", "Day 1: today and tonight"),
        ("SUMMARY OF 800 AM EDT...1200 UTC...INFORMATION", "Summary at 8:00 AM EDT"),
        ("CHANGES WITH THIS ADVISORY:", "Changes with this advisory"),
        ("20Z Update", "20:00 UTC update"),
        ("24 hr Summary", "Past 24 hours"),
    ],
)
def test_known_terms_are_reworded(title, expected_title):
    assert format_title(title) == expected_title


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [("SUN VALLEY", "Sun Valley"), ("FIRE WEATHER WATCH FOR NM", "Fire Weather Watch for NM")],
)
def test_title_with_unknown_word_changes_only_its_case(title, expected_title):
    assert format_title(title) == expected_title


@pytest.mark.parametrize("title", ["Coastal airports including KIAD", "Gary IN to the lake"])
def test_mixed_case_title_keeps_its_identifiers(title):
    assert format_title(title) == title


@pytest.mark.parametrize("title", ["SAT", "KOMA", "ORD/MDW"])
def test_station_ids_are_not_reworded(title):
    assert format_title(title) == title


@pytest.mark.parametrize("text", ["3118Z", "12:15Z"])
def test_digits_other_than_hour_and_minute_are_not_converted(text):
    assert format_times(text) == text


@pytest.mark.parametrize(
    ("headline", "expected_headline"),
    [
        ("A RISK OF HAIL IN KANSAS...AND IOWA", "A Risk of Hail in Kansas, and Iowa"),
        ("HAIL ACROSS IL/IN/OH", "Hail Across IL/IN/OH"),
        ("FIRE RISK FOR EASTERN OR TODAY", "Fire Risk for Eastern OR Today"),
        ("HAIL FROM GARY IN TO OHIO", "Hail from Gary IN to Ohio"),
        ("WATCH UNTIL 9 PM EDT", "Watch Until 9 PM EDT"),
    ],
)
def test_uppercase_headline_is_converted_to_title_case(headline, expected_headline):
    assert format_headline(headline) == expected_headline
