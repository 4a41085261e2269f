import pytest
from shapely import Point

from tests.support.alert_features import format_time
from tests.support.outlook_features import build_collection, build_feature


def build_report(typetext="HAIL", lon=-94.5, lat=39.1, **properties):
    defaults = {"typetext": typetext, "valid": format_time(hours=-1)}
    return build_feature(Point(lon, lat), **defaults | properties)


@pytest.fixture
def fetch_reports(client, providers):
    async def fetch_body(*features):
        providers.stub_response("lsr.geojson", json=build_collection(*features))
        return (await client.get("/outlooks/storm-reports?bbox=-100,35,-90,45")).json()

    return fetch_body


@pytest.mark.parametrize(
    ("type_text", "magnitude", "unit", "expected"),
    [
        ("TSTM WND GST", 60, "MPH", ("wind", "Thunderstorm wind gust", None, 52.1)),
        ("HAIL", 1.75, "Inch", ("hail", "Hail", 1.75, None)),
        ("FREEZING RAIN", 0.2, "INCH", ("winter", "Freezing rain", 0.2, None)),
        ("WILDFIRE", 300, "ACRE", ("other", "Wildfire", None, None)),
    ],
)
async def test_report_is_normalized(fetch_reports, type_text, magnitude, unit, expected):
    (report,) = (await fetch_reports(build_report(type_text, magf=magnitude, unit=unit)))["reports"]

    assert (report["kind"], report["title"], report["sizeIn"], report["windKt"]) == expected


@pytest.mark.parametrize(
    "overrides",
    [{}, {"lon": -80}, {"valid": format_time(hours=-25)}, {"valid": "unknown"}],
    ids=["duplicate", "outside bbox", "too old", "invalid"],
)
async def test_second_report_is_excluded(fetch_reports, overrides):
    assert (await fetch_reports(build_report(), build_report(**overrides)))["totalCount"] == 1


async def test_thinning_keeps_the_tornado_among_1000_reports(fetch_reports):
    funnels = [build_report("FUNNEL CLOUD", lat=39.1 + index / 10_000) for index in range(999)]

    body = await fetch_reports(*funnels, build_report("TORNADO"))

    assert (body["totalCount"], [row["title"] for row in body["reports"]]) == (1000, ["Tornado"])


@pytest.mark.parametrize(
    ("bbox", "expected"),
    [("-100,35,-90,45", True), ("-68,17,-65,19", True), ("-2,50,2,53", False)],
    ids=["Kansas City", "Puerto Rico", "London"],
)
async def test_coverage_is_limited_to_the_united_states(client, bbox, expected):
    response = await client.get("/outlooks/storm-reports", params={"bbox": bbox})

    assert response.json()["isInCoverageArea"] is expected
