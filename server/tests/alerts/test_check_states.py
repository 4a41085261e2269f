"""No alerts, no coverage and a failed check are three different responses."""

import asyncio

import httpx
import pytest

from tests.support.alert_features import (
    KANSAS_CITY_ZONE,
    PROBLEM_HEADERS,
    build_feature,
    build_zone_feature,
)
from tests.support.jobs import run_jobs

DENVER = "39.7,-105.0"
# The grid point is in Canada.
DETROIT_RIVER = "42.3,-83.0"


async def test_covered_cell_without_alerts_is_complete(fetch_alerts):
    body = await fetch_alerts(DENVER)

    assert (body["isInCoverageArea"], body["isComplete"], body["alerts"]) == (True, True, [])


async def test_distant_cell_is_outside_coverage_without_a_provider_call(fetch_alerts, providers):
    assert (await fetch_alerts("51.5,-0.1"))["isInCoverageArea"] is False
    assert providers.requests == []


async def test_cell_across_the_border_is_outside_coverage(fetch_alerts, providers):
    providers.stub_response("/points/", 404, headers=PROBLEM_HEADERS)

    assert (await fetch_alerts("45.5,-73.6"))["isInCoverageArea"] is False


async def test_cell_is_covered_when_only_its_corners_are(fetch_alerts, providers):
    providers.stub_response("/points/42.3,-83", 404, headers=PROBLEM_HEADERS)

    assert (await fetch_alerts(DETROIT_RIVER))["isInCoverageArea"] is True


async def test_html_404_is_not_cached_as_outside_coverage(client, fetch_alerts, providers, clock):
    providers.stub_response("/points/", 404, html="<h1>Not Found</h1>")
    assert (await client.get(f"/alerts?grid={DETROIT_RIVER}")).status_code == 503

    providers.clear_stubs()
    clock.advance_time(minutes=1)

    assert (await fetch_alerts(DETROIT_RIVER))["isInCoverageArea"] is True


@pytest.mark.parametrize(
    "grid", [DENVER, "39.1,-94.6", "38.6,-90.2", "40.7,-74.0", "25.8,-80.1", "21.3,-157.9"]
)
async def test_interior_cell_needs_no_provider_or_database_before_zones_load(
    fetch_alerts, services, providers, monkeypatch, grid
):
    await run_jobs(services, "alerts.list")
    providers.requests.clear()
    monkeypatch.setattr(services.database, "begin_session", pytest.fail)
    monkeypatch.setattr(services.database, "run_statement", pytest.fail)

    assert (await fetch_alerts(grid))["isComplete"] is True
    assert providers.requests == []


async def test_log_names_the_cause_of_an_incomplete_check(client, providers, caplog):
    providers.stub_response("/points/", 502)

    await client.get(f"/alerts?grid={DETROIT_RIVER}")

    [message] = [message for message in caplog.messages if "incomplete" in message]
    assert "status 502" in message


@pytest.mark.parametrize("failing_path", ["/alerts/active", "/points/"])
async def test_provider_failure_is_not_an_empty_list(client, providers, failing_path):
    providers.stub_response(failing_path, 500)

    response = await client.get(f"/alerts?grid={DETROIT_RIVER}")

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


@pytest.fixture
async def stalled_feed(client, services, providers, clock):
    await run_jobs(services, "alerts")
    providers.stub_response("/alerts/active", 500)
    clock.advance_time(minutes=5)
    await run_jobs(services, "alerts")


@pytest.mark.usefixtures("stalled_feed")
async def test_stalled_feed_is_not_an_empty_list(client):
    assert (await client.get(f"/alerts?grid={DENVER}")).status_code == 503


@pytest.mark.usefixtures("stalled_feed")
async def test_stalled_feed_keeps_its_alerts_and_fetch_time(fetch_alerts):
    body = await fetch_alerts()

    assert len(body["alerts"]) == 3
    assert (body["isComplete"], body["fetchedAt"]) == (False, "2027-05-14T18:41:00Z")


async def test_slow_zone_lookup_does_not_withhold_a_polygon_alert(
    stub_alert_list, fetch_alerts, providers, monkeypatch
):
    monkeypatch.setattr("echotop.alerts.service.ZONE_LOOKUP_TIMEOUT_SECONDS", 0.01)
    stub_alert_list(build_feature("polygon"), build_zone_feature(KANSAS_CITY_ZONE))
    release_event = asyncio.Event()

    async def answer_after_release(_):
        await release_event.wait()
        return httpx.Response(404)

    providers.stub_handler("/points/", answer_after_release)

    body = await fetch_alerts()
    release_event.set()

    assert ([alert["id"] for alert in body["alerts"]], body["isComplete"]) == (["polygon"], False)
