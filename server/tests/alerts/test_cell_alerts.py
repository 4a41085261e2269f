import asyncio

import pytest
from shapely import box

from tests.support.alert_features import KANSAS_CITY_ZONE, build_feature, format_time
from tests.support.jobs import run_jobs


async def test_sample_place_has_sorted_alerts(fetch_alerts):
    body = await fetch_alerts()

    assert (body["isInCoverageArea"], body["isComplete"]) == (True, True)
    assert [(alert["event"], alert["expires"]) for alert in body["alerts"]] == [
        ("Severe Thunderstorm Watch", "2027-05-15T00:00:00Z"),
        ("Severe Thunderstorm Warning", "2027-05-14T20:00:00Z"),
        ("Flood Advisory", "2027-05-14T21:30:00Z"),
    ]


async def test_polygon_in_a_corner_of_the_cell_matches(stub_alert_list, fetch_alert_ids):
    stub_alert_list(build_feature(area=box(-94.551, 39.149, -94.5, 39.2)))

    assert await fetch_alert_ids() == ["a"]


async def test_polygon_outside_the_cell_does_not_match_by_zone(stub_alert_list, fetch_alert_ids):
    stub_alert_list(build_feature(area=box(-94.549, 39, -94.5, 39.2), zone_ids=[KANSAS_CITY_ZONE]))

    assert await fetch_alert_ids() == []


async def test_local_area_is_clipped_around_the_cell(stub_alert_list, fetch_alerts):
    stub_alert_list(build_feature())

    [ring] = (await fetch_alerts())["alerts"][0]["localArea"]["polygon"]["coordinates"]

    assert (min(ring), max(ring)) == ([-94.75, 38.95], [-94.45, 39.25])


async def test_alert_expires_between_polls(stub_alert_list, fetch_alert_ids, clock):
    stub_alert_list(build_feature(ends=format_time(seconds=30)))
    assert await fetch_alert_ids() == ["a"]

    clock.advance_time(seconds=30)

    assert await fetch_alert_ids() == []


async def test_poll_replaces_the_list(stub_alert_list, fetch_alert_ids, services, clock):
    stub_alert_list(build_feature("a"))
    await fetch_alert_ids()
    stub_alert_list(build_feature("b"))

    clock.advance_time(minutes=1)
    await run_jobs(services, "alerts")

    assert await fetch_alert_ids() == ["b"]


async def test_older_copy_of_the_list_is_ignored(stub_alert_list, fetch_alert_ids, services, clock):
    stub_alert_list(build_feature(), updated=format_time())
    await fetch_alert_ids()
    stub_alert_list(updated=format_time(minutes=-2))

    clock.advance_time(minutes=1)
    await run_jobs(services, "alerts")

    assert await fetch_alert_ids() == ["a"]


async def test_list_requests_do_not_grow_with_users(fetch_alerts, providers):
    await asyncio.gather(*(fetch_alerts(f"39.{digit},-94.6") for digit in range(10)))

    assert providers.count_requests("/alerts/active") == 1


@pytest.mark.parametrize("query", ["", "grid=39.12,-94.6", "grid=91,0"])
async def test_invalid_grid_is_rejected(client, query):
    response = await client.get(f"/alerts?{query}")

    assert (response.status_code, response.json()["parameter"]) == (422, "grid")
