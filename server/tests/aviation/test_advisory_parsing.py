import pytest
import shapely

from echotop.core.errors import ProviderError
from echotop.geo.rings import build_area
from tests.support.advisories import (
    build_box,
    build_feature,
    build_gairmet,
    parse_cwa_features,
    parse_gairmet_records,
    parse_sigmet_features,
)


def parse_sigmet(**properties):
    return parse_sigmet_features(build_feature(**properties)).entries[0].advisory


@pytest.mark.parametrize(
    ("properties", "expected_description"),
    [
        ({"hazard": "CONV", "qualifier": "DMSHG EMBD"}, "Diminishing embedded thunderstorms"),
        ({"hazard": "ICE", "qualifier": "SEV", "chng": "WKN"}, "Severe icing, weakening"),
        ({"hazard": "TURB", "qualifier": "MOD TO SVR"}, "Turbulence"),
        ({"hazard": "VA", "qualifier": "ERUPTION MT TEST"}, "Volcanic ash"),
        ({"hazard": "XYZ"}, "Hazard XYZ"),
    ],
)
def test_sigmet_description(properties, expected_description):
    assert parse_sigmet(**properties).description == expected_description


@pytest.mark.parametrize(
    ("direction", "expected_deg"), [("70", 70), ("SW", 225), ("-", None), (None, None)]
)
def test_sigmet_direction_of_travel(direction, expected_deg):
    assert parse_sigmet(dir=direction).toward_deg == expected_deg


def test_top_above_a_level_is_a_lower_bound():
    assert parse_sigmet(top=45000, rawSigmet="EMBD TS TOP ABV\nFL450").is_top_lower_bound


def test_convective_sigmet_is_removed_only_by_a_successor_in_its_region():
    expired = {"hazard": "CONV", "validTimeFrom": "2027-05-14T16:55:00Z"}
    expired["validTimeTo"] = "2027-05-14T17:55:00Z"

    result = parse_sigmet_features(
        build_feature(**expired, firName="US EAST", rawSigmet="1E"),
        build_feature(**expired, firName="US WEST", rawSigmet="1W"),
        build_feature(hazard="CONV", firName="US WEST", rawSigmet="2W"),
    )

    assert [entry.advisory.raw for entry in result.entries] == ["1E", "2W"]


@pytest.mark.parametrize("hazard", [None, "TURB"])
def test_cwa_text_reveals_thunderstorms(hazard):
    feature = build_feature(hazard=hazard, cwaText="AREA SCT SHRA/ISOL TS")

    assert parse_cwa_features(feature).entries[0].advisory.has_thunderstorms


@pytest.mark.parametrize("ring", [[[0, 0], [1, 1]], [[0, 0], [1, 1], [2, 2]], [[0, None]] * 4])
def test_record_without_an_area_is_counted(ring):
    result = parse_sigmet_features(build_feature(), build_feature(ring))

    assert (len(result.entries), result.invalid_count) == (1, 1)


def test_list_at_the_row_limit_is_rejected():
    with pytest.raises(ProviderError, match="truncated"):
        parse_sigmet_features(*[build_feature()] * 400)


def test_unclosed_ring_is_closed():
    assert build_area([build_box(0, 0, 2, 2)[:-1]]).area == 4


def test_self_intersecting_ring_keeps_both_lobes():
    assert build_area([[(0, 0), (2, 2), (2, 0), (0, 2)]]).area == 2


@pytest.mark.parametrize(("west", "east"), [(178, 183), (-182, -177), (178, -177)])
def test_area_is_split_at_the_antimeridian(west, east):
    parts = shapely.get_parts(build_area([build_box(west, 50, east, 52)]))

    assert sorted(part.bounds for part in parts) == [(-180, 50, -177, 52), (178, 50, 180, 52)]


def test_area_around_a_pole_keeps_every_longitude():
    assert build_area([build_box(-180, 80, 180, 90)]).area == 3600


@pytest.mark.parametrize(
    ("base", "top", "expected_altitudes"),
    [
        ("null00", "-1", (None, None)),
        ("SFC", "08000", (0, 8000)),
        ("FZL", "20000", (6000, 20000)),
    ],
)
def test_gairmet_altitudes(base, top, expected_altitudes):
    advisory = parse_gairmet_records(build_gairmet(base=base, top=top)).entries[0].advisory

    assert (advisory.base_ft, advisory.top_ft) == expected_altitudes


def test_gairmet_is_valid_until_both_adjacent_snapshots():
    advisory = parse_gairmet_records(build_gairmet()).entries[0].advisory

    assert (advisory.valid_from.hour, advisory.valid_to.hour) == (21, 3)


def test_oldest_gairmet_cycle_is_kept_and_limits_the_coverage():
    result = parse_gairmet_records(build_gairmet(), build_gairmet("SIERRA", "IFR", expire_hour=15))

    assert (len(result.entries), result.covered_until.hour) == (2, 21)


def test_freezing_level_contour_is_not_a_hazard():
    assert parse_gairmet_records(build_gairmet(hazard="FZLVL")).entries == []


def test_gairmet_file_without_records_is_rejected():
    with pytest.raises(ProviderError):
        parse_gairmet_records()
