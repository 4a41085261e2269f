from tests.support.all_routes import call_every_route
from tests.support.jobs import run_jobs


async def start_and_use_process(services):
    await run_jobs(services)
    await call_every_route(services)


async def test_new_process_repeats_provider_calls_only_for_tiles_and_ai(create_services, providers):
    await start_and_use_process(await create_services())
    # The worker lists the bucket on every run.
    earlier_urls = {
        request.url
        for request in providers.requests
        if "/Precip" not in request.url.params.get("prefix", "")
    }
    providers.requests.clear()

    await start_and_use_process(await create_services())

    assert providers.count_requests("GetMap") == providers.count_requests("/chat/completions") == 1
    assert providers.count_requests("/EAX_N0B_") == 1
    assert sum(request.url in earlier_urls for request in providers.requests) == 3
