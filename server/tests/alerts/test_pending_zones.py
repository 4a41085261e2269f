"""Alerts with a zone whose geometry has not arrived."""

import pytest

from tests.support.alert_features import (
    JACKSON_COUNTY,
    KANSAS_CITY_ZONE,
    PROBLEM_HEADERS,
    build_feature,
    build_zone_feature,
    format_time,
)
from tests.support.jobs import run_jobs

UNSAMPLED_ZONE = "forecast/KSZ104"


async def test_pending_zone_is_not_an_empty_list(client, stub_alert_list):
    stub_alert_list(build_zone_feature(UNSAMPLED_ZONE))

    assert (await client.get("/alerts?grid=39.1,-94.6")).status_code == 503


@pytest.mark.parametrize(
    ("feature", "is_complete"),
    [
        (build_zone_feature(UNSAMPLED_ZONE), False),
        (build_zone_feature(UNSAMPLED_ZONE, KANSAS_CITY_ZONE), True),
        (build_zone_feature("forecast/AKZ701"), True),
        (build_feature(area=None, zone_ids=[UNSAMPLED_ZONE], ends=format_time(minutes=-1)), True),
    ],
    ids=["unmatched alert", "matched alert", "distant alert", "expired alert"],
)
async def test_list_is_incomplete_only_if_the_pending_zone_can_add_an_alert(
    stub_alert_list, fetch_alerts, feature, is_complete
):
    stub_alert_list(build_feature("polygon"), feature)

    assert (await fetch_alerts())["isComplete"] is is_complete


@pytest.mark.parametrize(("status_code", "is_complete"), [(500, False), (404, True), (200, True)])
async def test_zone_is_pending_until_the_provider_answers_that_it_has_no_polygon(
    stub_alert_list, fetch_alerts, services, providers, status_code, is_complete
):
    stub_alert_list(build_feature("polygon"), build_zone_feature(UNSAMPLED_ZONE))
    providers.stub_response(
        "/zones/", status_code, json={"geometry": None}, headers=PROBLEM_HEADERS
    )

    await run_jobs(services, "alerts")

    assert (await fetch_alerts())["isComplete"] is is_complete


async def test_alert_matches_by_county_bounds_without_a_point_lookup(
    stub_alert_list, fetch_alerts, providers
):
    stub_alert_list(build_zone_feature("forecast/MOZ037", geocode=JACKSON_COUNTY))

    body = await fetch_alerts()

    assert ([alert["localArea"] for alert in body["alerts"]], body["isComplete"]) == ([None], True)
    assert providers.count_requests("/points/") == 0


async def test_failing_zone_does_not_affect_other_counties_of_its_state(
    stub_alert_list, fetch_alert_ids, services, providers
):
    stub_alert_list(build_zone_feature("forecast/MOZ037", geocode=JACKSON_COUNTY))
    providers.stub_response("/zones/", 500)

    await run_jobs(services, "alerts")

    assert await fetch_alert_ids("39.1,-93.8") == []


async def test_unknown_county_widens_the_bounds_to_the_state(client, stub_alert_list):
    geocode = {"SAME": ["029095", "029998"]}
    stub_alert_list(build_zone_feature("forecast/MOZ999", geocode=geocode))

    assert (await client.get("/alerts?grid=39.1,-93.8")).status_code == 503


@pytest.mark.parametrize(
    ("zone_id", "grid", "expected_status"),
    [
        ("forecast/FMZ001", "39.1,-94.6", 200),
        ("forecast/PWZ001", "39.1,-94.6", 200),
        ("forecast/MHZ001", "39.1,-94.6", 200),
        ("forecast/TXZ999", "35.5,-97.5", 200),
        ("forecast/TXZ999", "32.8,-96.8", 503),
        ("forecast/ANZ999", "39.6,-80.0", 200),
        ("forecast/ANZ999", "40.7,-74.0", 503),
    ],
)
async def test_zone_without_counties_affects_only_the_region_of_its_prefix(
    client, stub_alert_list, zone_id, grid, expected_status
):
    stub_alert_list(build_zone_feature(zone_id))

    assert (await client.get(f"/alerts?grid={grid}")).status_code == expected_status
