import asyncio

import pytest

from tests.support.imagery import get_tile_url


async def get_forecast_url(_client):
    return "/forecast?grid=39.1,-94.6"


async def get_alerts_url(_client):
    return "/alerts?grid=39.1,-94.6"


@pytest.mark.parametrize(
    ("get_url", "provider_url_part"),
    [
        (get_forecast_url, "/v1/forecast"),
        (get_alerts_url, "/alerts/active"),
        (get_tile_url, "GetMap"),
    ],
)
async def test_cancelled_request_does_not_fail_other_waiters(
    client, providers, get_url, provider_url_part
):
    url = await get_url(client)
    call_event, release_event = asyncio.Event(), asyncio.Event()

    async def respond_after_release(request):
        call_event.set()
        await release_event.wait()
        return await providers.send_to_fake(request)

    providers.stub_handler(provider_url_part, respond_after_release)
    first_request, second_request = (asyncio.create_task(client.get(url)) for _ in range(2))
    await call_event.wait()

    first_request.cancel()
    await asyncio.wait([first_request])
    release_event.set()

    assert (await second_request).status_code == 200
    assert providers.count_requests(provider_url_part) == 1
