import gzip

import pytest
from shapely import box
from shapely.geometry import shape

from tests.support.outlook_features import build_collection, build_severe_feature

PATH = "/outlooks?grid=39.1,-94.6"


async def fetch_days(client, hazard="severe"):
    outlooks = (await client.get(PATH)).raise_for_status().json()["outlooks"]
    return next(outlook["days"] for outlook in outlooks if outlook["hazard"] == hazard)


def list_values(day):
    return {layer["kind"]: [area["value"] for area in layer["areas"]] for layer in day["layers"]}


async def test_sample_outlook_has_an_enhanced_risk_for_the_sample_storm(client):
    days = await fetch_days(client)

    assert [day["date"] for day in days] == ["2027-05-14", "2027-05-15", "2027-05-16"]
    assert list_values(days[0])["category"] == [0, 1, 2, 3]
    assert list_values(days[2]) == {"category": [], "anySevere": []}


async def test_sample_outlook_polled_before_12z_is_current_after_12z(client, clock):
    clock.now = clock.now.replace(hour=11, minute=58)
    await fetch_days(client)
    clock.advance_time(minutes=4)

    assert list_values((await fetch_days(client))[0])["category"] == [0, 1, 2, 3]


async def test_intensity_is_distinguished_from_a_probability_with_the_same_code(client, providers):
    features = [build_severe_feature("0.02"), build_severe_feature("CIG1")]
    providers.stub_response("day1otlk_torn", json=build_collection(*features))

    areas = (await fetch_days(client))[0]["layers"][-1]["areas"]

    assert [(area["measure"], area["value"]) for area in areas] == [
        ("probabilityPct", 2),
        ("intensity", 1),
    ]


async def test_area_is_clipped_around_the_cell(client, providers):
    feature = build_severe_feature(area=box(-100, 37, -94.62, 41))
    providers.stub_response("day1otlk_cat", json=build_collection(feature))

    (area,) = (await fetch_days(client))[0]["layers"][0]["areas"]

    assert shape(area["polygon"]).bounds == (-94.7, 39.0, -94.62, 39.2)


@pytest.mark.parametrize(
    "body",
    [
        build_collection(build_severe_feature(EXPIRE="202705141200")),
        build_collection(build_severe_feature(), build_severe_feature("XTRM")),
        build_collection(build_severe_feature(), build_severe_feature("HIGH", area=None)),
        build_collection(build_severe_feature("0.15")),
        build_collection(),
    ],
    ids=["expired", "unknown label", "no geometry", "wrong product", "no placeholder"],
)
async def test_defective_file_makes_only_its_day_unavailable(client, providers, body):
    providers.stub_response("day1otlk_cat", json=body)

    assert [bool(day["layers"]) for day in await fetch_days(client)] == [False, True, True]


async def test_failed_probability_file_omits_its_layer(client, providers):
    providers.stub_response("day1otlk_torn", 500)

    assert list(list_values((await fetch_days(client))[0])) == ["category", "wind", "hail"]


async def test_day_1_file_of_the_next_period_replaces_day_2(client, providers):
    feature = build_severe_feature(VALID="202705151200", EXPIRE="202705161200")
    providers.stub_response("day1otlk_cat", json=build_collection(feature))

    days = await fetch_days(client)

    assert [(day["date"], day["dayNumber"]) for day in days if day["layers"]] == [
        ("2027-05-15", 1),
        ("2027-05-16", 3),
    ]


async def test_empty_rainfall_layer_has_no_area_and_no_issue_time(client):
    day = (await fetch_days(client, "rainfall"))[4]

    assert (day["date"], day["issuedAt"], list_values(day)) == (
        "2027-05-18",
        None,
        {"category": []},
    )


@pytest.mark.parametrize(
    "body", [{"error": {"code": 500}}, {"features": [], "exceededTransferLimit": True}]
)
async def test_map_service_failure_with_status_200_is_unavailable(client, providers, body):
    providers.stub_response("wpc_precip_hazards/MapServer/0/", json=body)

    assert (await fetch_days(client, "rainfall"))[0]["layers"] == []


@pytest.mark.parametrize("grid", ["61.2,-149.9", "21.3,-157.9", "43.7,-79.4", "51.5,-0.1"])
async def test_cell_outside_the_contiguous_states_is_not_covered(client, grid):
    body = (await client.get("/outlooks", params={"grid": grid})).json()

    assert (body["isInCoverageArea"], body["outlooks"]) == (False, [])


async def test_provider_calls_do_not_grow_with_cells(client, providers):
    for lon in range(-100, -90):
        await client.get(f"/outlooks?grid=39.0,{lon}.0")

    assert providers.count_requests() == 15


async def test_compressed_response_is_at_most_5_kb(client):
    assert len(gzip.compress((await client.get(PATH)).content)) <= 5000


async def test_map_has_whole_areas(client, providers):
    providers.stub_response("day1otlk_cat", json=build_collection(build_severe_feature()))

    body = (await client.get("/outlooks/map?hazard=severe")).json()

    assert shape(body["days"][0]["layers"][0]["areas"][0]["polygon"]).bounds == (-100, 37, -90, 41)


async def test_empty_rainfall_layer_is_unavailable_an_hour_after_its_poll(client, clock):
    await fetch_days(client)
    clock.advance_time(hours=1)

    assert (await fetch_days(client, "rainfall"))[4]["layers"] == []
