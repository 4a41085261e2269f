import pytest

from echotop.aviation.runways import (
    build_runways,
    find_magnetic_variation_deg,
    parse_magnetic_variation_deg,
)
from echotop.providers.aviation_weather.payloads import AirportPayload


@pytest.mark.parametrize(
    ("source", "runway_id", "alignment", "expected_ends"),
    [
        ("FAA", "12/30", 130, [("12", 130, "true"), ("30", 310, "true")]),
        ("FAA", "18L/36R", 180, [("18L", 180, "true"), ("36R", 360, "true")]),
        ("FAA", "01/19", 0, [("01", 360, "true"), ("19", 180, "true")]),
        ("FAA", "08W/26W", None, [("08W", 80, "magnetic"), ("26W", 260, "magnetic")]),
        ("Intl", "09L/27R", 87, [("09L", 90, "magnetic"), ("27R", 270, "magnetic")]),
        ("Intl", "17T/35T", None, [("17T", 170, "true"), ("35T", 350, "true")]),
    ],
)
def test_each_heading_states_its_reference(source, runway_id, alignment, expected_ends):
    airport = AirportPayload(source=source, runways=[{"id": runway_id, "alignment": alignment}])

    [runway] = build_runways(airport)

    ends = [(end.designator, end.heading_deg, end.heading_reference) for end in runway.ends]
    assert ends == expected_ends


@pytest.mark.parametrize(
    ("text", "expected_deg"), [("14E", 14), ("01W", -1), (" 2.5 w", -2.5), ("E003", 3)]
)
def test_magnetic_variation_is_positive_to_the_east(text, expected_deg):
    assert parse_magnetic_variation_deg(text) == expected_deg


@pytest.mark.parametrize("text", ["-", "", None, "14", "-14", "E14W"])
def test_variation_without_one_direction_is_unknown(text):
    assert parse_magnetic_variation_deg(text) is None


@pytest.mark.parametrize("magdec", ["0", "00", "0.0", "00E", "00W", 0])
def test_zero_variation_needs_no_direction(magdec):
    airport = AirportPayload(magdec=magdec, runways=[{"id": "09L/27R", "alignment": 89}])

    assert find_magnetic_variation_deg(airport) == 0


def test_zero_variation_that_the_alignment_contradicts_is_unknown():
    airport = AirportPayload(magdec="0", runways=[{"id": "08/26", "alignment": 100}])

    assert find_magnetic_variation_deg(airport) is None


async def test_runways_omit_helipads(client):
    airport = (await client.get("/aviation/runways?stationId=klax")).json()

    assert [runway["id"] for runway in airport["runways"]] == ["06R/24L", "07L/25R"]
    assert (airport["runways"][0]["lengthFt"], airport["magneticVariationDeg"]) == (10885, 12)


async def test_unknown_airport_has_no_runways_or_variation(client):
    airport = (await client.get("/aviation/runways?stationId=ZZZZ")).json()

    assert (airport["runways"], airport["magneticVariationDeg"]) == ([], None)
