"""A zone whose geometry has not arrived can lie between the samples of a grid cell."""

import pytest

from tests.support.alert_features import (
    KANSAS_CITY_ZONE,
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
    providers.stub_response("/zones/", status_code, json={"geometry": None})

    await run_jobs(services, "alerts")

    assert (await fetch_alerts())["isComplete"] is is_complete
