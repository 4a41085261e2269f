import asyncio

import pytest
from sqlmodel import literal, select

from echotop.core.errors import DatabaseUnavailableError
from echotop.services import open_services
from tests.support.ai_requests import ask_ai
from tests.support.alert_features import build_feature
from tests.support.all_routes import build_route_requests
from tests.support.api_client import create_api_client
from tests.support.database_proxy import DatabaseProxy
from tests.support.imagery import get_tile_url
from tests.support.jobs import run_jobs

FORECAST_URL = "/forecast?grid=39.1,-94.6"
ALERTS_URL = "/alerts?grid=39.1,-94.6"
# Exceeds the pool size, so that a leaked connection would prevent the recovery.
CONCURRENT_REQUEST_COUNT = 20
# Below the 5 seconds for which psycopg alone would try to cancel a query.
MAX_FAILURE_SECONDS = 4


@pytest.fixture
async def proxy(database_url):
    async with DatabaseProxy(database_url) as running_proxy:
        yield running_proxy


@pytest.fixture
async def services(proxy, settings, providers, clock):
    settings.database_url = proxy.url
    async with open_services(settings, providers, clock) as proxied_services:
        yield proxied_services


@pytest.fixture(params=[DatabaseProxy.refuse_connections, DatabaseProxy.stop_forwarding])
def start_outage(request, proxy, services, monkeypatch):
    def fail_database():
        monkeypatch.setattr(services.database, "timeout_seconds", 0.02)
        request.param(proxy)

    return fail_database


@pytest.fixture
def end_outage(proxy, monkeypatch):
    def restore_database():
        monkeypatch.undo()
        proxy.restore_service()

    return restore_database


async def get_health_statuses(client):
    requests = (client.get("/health") for _ in range(CONCURRENT_REQUEST_COUNT))
    return {response.status_code for response in await asyncio.gather(*requests)}


async def test_responses_in_memory_are_served(client, start_outage):
    urls = [FORECAST_URL, ALERTS_URL, "/aviation?ids=KMCI", await get_tile_url(client)]
    expected_bodies = [(await client.get(url)).raise_for_status().content for url in urls]

    start_outage()

    assert [(await client.get(url)).content for url in urls] == expected_bodies


async def test_expired_entry_in_memory_is_refreshed(client, clock, start_outage):
    await client.get(FORECAST_URL)
    start_outage()
    clock.advance_time(hours=1)

    assert (await client.get(FORECAST_URL)).json()["fetchedAt"] == "2027-05-14T19:41:00Z"


async def test_uncached_requests_return_503_within_the_timeout(client, providers, start_outage):
    await client.get("/health")
    start_outage()

    async with asyncio.timeout(MAX_FAILURE_SECONDS):
        responses = [await client.get(FORECAST_URL), await ask_ai(client)]

    results = {(response.status_code, response.json()["code"]) for response in responses}
    assert results == {(503, "database_unavailable")}
    assert providers.requests == []


async def test_every_route_returns_200_or_503(services, client, proxy):
    requests = await build_route_requests(services)
    proxy.refuse_connections()

    assert {(await client.send(request)).status_code for request in requests} == {200, 503}


async def test_api_recovers_without_a_restart(client, start_outage, end_outage):
    await get_health_statuses(client)
    start_outage()
    assert await get_health_statuses(client) == {503}

    end_outage()

    assert await get_health_statuses(client) == {200}
    assert (await client.get(FORECAST_URL)).status_code == 200


async def test_commit_during_an_outage_times_out(services, start_outage):
    async def commit_during_outage():
        async with services.database.begin_session() as session:
            await session.exec(select(literal(1)))
            start_outage()

    services.database.timeout_seconds = 0.5

    with pytest.raises(DatabaseUnavailableError):
        await asyncio.wait_for(commit_during_outage(), MAX_FAILURE_SECONDS)


async def test_alert_feed_is_still_polled(services, providers, clock, start_outage):
    client = create_api_client(services)
    await client.get(ALERTS_URL)
    start_outage()
    providers.stub_response("/alerts/active", json={"features": [build_feature("new")]})
    clock.advance_time(minutes=1)

    await run_jobs(services, "alerts")

    assert "new" in [alert["id"] for alert in (await client.get(ALERTS_URL)).json()["alerts"]]


async def test_first_request_after_a_database_restart_succeeds(client, proxy):
    await client.get("/places?query=harbor")
    proxy.refuse_connections()
    proxy.restore_service()

    assert (await client.get("/places?query=austin")).status_code == 200
