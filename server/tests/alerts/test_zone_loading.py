import asyncio

import pytest

from tests.support.alert_features import KANSAS_CITY_ZONE, build_zone_feature
from tests.support.api_client import create_api_client
from tests.support.database_proxy import DatabaseProxy
from tests.support.jobs import run_jobs

PREFETCH_JOB = "zones.prefetch"


def list_zone_paths(providers):
    return [request.url.path for request in providers.requests if "/zones/" in request.url.path]


async def test_zone_loads_without_the_database(create_services, database_url, stub_alert_list):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE))
    async with DatabaseProxy(database_url) as proxy:
        services = await create_services(database_url=proxy.url)
        proxy.refuse_connections()

        await run_jobs(services, "alerts")
        body = (await create_api_client(services).get("/alerts?grid=39.1,-94.6")).json()

    assert (body["alerts"][0]["localArea"]["isPartial"], body["isComplete"]) == (False, True)


@pytest.mark.parametrize("job_name", ["alerts.zones", PREFETCH_JOB])
async def test_concurrent_processes_fetch_each_zone_once(create_services, providers, job_name):
    processes = [await create_services(), await create_services()]

    await asyncio.gather(*(run_jobs(services, job_name) for services in processes))

    paths = list_zone_paths(providers)
    assert len(paths) == len(set(paths)) > 0


async def test_new_alert_uses_a_prefetched_zone(services, providers, stub_alert_list, fetch_alerts):
    await run_jobs(services, PREFETCH_JOB)
    zone_id = min(list_zone_paths(providers)).removeprefix("/zones/")
    stub_alert_list(build_zone_feature(zone_id))
    providers.stub_response("/zones/", 500)

    # The first zone in ID order is the southwest corner of the block around Anchorage.
    [alert] = (await fetch_alerts("60.0,-151.5"))["alerts"]

    assert alert["localArea"]["isPartial"] is False


async def test_prefetch_continues_after_the_stored_zones(create_services, providers):
    for _ in range(2):
        await run_jobs(await create_services(), PREFETCH_JOB)

    assert len(set(list_zone_paths(providers))) == 8


@pytest.mark.parametrize("failing_path", ["/zones", "/zones/"])
@pytest.mark.parametrize(("delay_minutes", "is_resumed"), [(9, False), (10, True)])
async def test_prefetch_pauses_after_a_failure(
    services, providers, clock, failing_path, delay_minutes, is_resumed
):
    providers.stub_response(failing_path, 429)
    await run_jobs(services, PREFETCH_JOB)
    providers.requests.clear()

    clock.advance_time(minutes=delay_minutes)
    await run_jobs(services, PREFETCH_JOB)

    assert bool(providers.requests) is is_resumed
