from tests.support.all_routes import call_every_route
from tests.support.api_client import create_api_client


async def start_and_use_process(context):
    client = create_api_client(context)
    await context.scheduler.run_jobs_once()
    await call_every_route(client)


async def test_new_process_calls_providers_only_for_tiles_and_ai(create_app_context, providers):
    await start_and_use_process(create_app_context())
    providers.requests.clear()

    await start_and_use_process(create_app_context())

    assert providers.count_requests("GetMap") == providers.count_requests("/chat/completions") == 1
    assert providers.count_requests() == 2
