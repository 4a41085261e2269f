import asyncio

import httpx
import pytest

from tests.support.jobs import run_jobs

RATE_FILE = "/MRMS_PrecipRate"
NEWEST_RATE_FILE = f"{RATE_FILE}_00.00_20270514-183800"


async def run_worker(services):
    await run_jobs(services, "mosaic.conus")


async def list_stored_times(services):
    return " ".join(f"{time:%H:%M}" for time in await services.analyses.list_times("conus"))


async def test_first_run_fills_the_past_hour(services):
    await run_worker(services)

    assert await list_stored_times(services) == "17:50 18:00 18:10 18:20 18:30 18:38"


async def test_later_run_fetches_only_the_new_file(services, providers, clock):
    await run_worker(services)
    providers.requests.clear()
    clock.advance_time(minutes=2)

    await run_worker(services)

    assert providers.count_requests(RATE_FILE) == 1


async def test_two_workers_fetch_each_file_once(create_services, providers):
    workers = [await create_services(), await create_services()]

    await asyncio.gather(*map(run_worker, workers))

    assert providers.count_requests(RATE_FILE) == 6


@pytest.mark.parametrize("status_code", [200, 404])
async def test_bad_file_is_replaced_by_the_previous_one(services, providers, status_code):
    providers.stub_response(NEWEST_RATE_FILE, status_code, content=b"GRIB")

    await run_worker(services)

    assert (await list_stored_times(services)).endswith("18:30 18:36")


async def test_bad_old_file_does_not_block_newer_files(services, providers):
    providers.stub_response(f"{RATE_FILE}_00.00_20270514-175000", 500)

    await run_worker(services)

    assert await list_stored_times(services) == "17:48 18:00 18:10 18:20 18:30 18:38"


async def test_file_with_an_earlier_time_than_its_key_is_skipped(services, providers):
    def send_earlier_file(request):
        url = str(request.url).replace("183800", "170000")
        return providers.send_to_fake(httpx.Request("GET", url))

    providers.stub_handler(NEWEST_RATE_FILE, send_earlier_file)

    await run_worker(services)

    assert (await list_stored_times(services)).endswith("18:36")


async def test_rate_is_published_without_a_type_file(services, providers):
    providers.stub_response("/MRMS_PrecipFlag", 404)

    await run_worker(services)

    assert not (await services.analyses.get_current_analysis("conus")).has_precip_type


async def test_old_analyses_are_pruned(services, clock):
    await run_worker(services)
    clock.advance_time(hours=1)

    await run_jobs(services, "mosaic.prune")

    assert await list_stored_times(services) == "18:30 18:38"
