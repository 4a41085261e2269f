import pytest
from shapely import box

from echotop.alerts.schemas import AlertMap
from tests.support.alert_features import build_feature, build_zone_feature
from tests.support.jobs import run_jobs


async def fetch_map(client, bbox="-97,37,-92,41"):
    return (await client.get("/alerts/map", params={"bbox": bbox})).json()


async def test_map_has_polygon_and_zone_alerts_of_its_area(client, services):
    await run_jobs(services, "alerts")

    body = await fetch_map(client)

    assert body["isComplete"] is True
    assert [(alert["event"], alert["polygon"]["type"]) for alert in body["alerts"]] == [
        ("Tornado Warning", "Polygon"),
        ("Severe Thunderstorm Watch", "Polygon"),
        ("Severe Thunderstorm Warning", "Polygon"),
        ("Flood Advisory", "Polygon"),
    ]


@pytest.mark.parametrize(
    ("zone_id", "is_complete"),
    [("forecast/MOZ049", False), ("forecast/AKZ701", True), ("forecast/XXZ001", False)],
)
async def test_map_is_incomplete_where_a_missing_zone_can_be(
    client, stub_alert_list, zone_id, is_complete
):
    stub_alert_list(build_zone_feature(zone_id))

    assert (await fetch_map(client))["isComplete"] is is_complete


async def test_map_area_crosses_the_antimeridian(client, stub_alert_list):
    stub_alert_list(
        build_feature("west", box(178, 51, 179, 52)),
        build_feature("east", box(-179, 51, -178, 52)),
        build_feature("outside", box(-160, 51, -159, 52)),
    )

    body = await fetch_map(client, "175,50,-175,55")

    assert [alert["id"] for alert in body["alerts"]] == ["west", "east"]


async def test_map_area_without_width_is_accepted(client):
    assert (await fetch_map(client, "10,50,10,55"))["alerts"] == []


async def test_fractional_bbox_is_rejected(client):
    assert (await fetch_map(client, "-94.6,39,-94,40"))["parameter"] == "bbox"


async def test_body_equals_the_serialized_response_model(client):
    response = await client.get("/alerts/map?bbox=-97,37,-92,41")

    assert AlertMap.model_validate_json(response.text).model_dump_json() == response.text


async def test_map_is_cacheable(client):
    response = await client.get("/alerts/map?bbox=-97,37,-92,41")

    assert response.headers["Cache-Control"] == "public, max-age=5"
