import asyncio

import httpx
import pytest

from echotop.core.errors import ProviderBusyError, ProviderError
from echotop.core.provider_http.client import MAX_REDIRECT_COUNT, Provider, ProviderHttpClient

BASE_URL = "https://provider.test"


@pytest.fixture
def http(providers, clock):
    provider = Provider("Example", max_concurrency=1, redirect_hosts=("mirror.test",))
    return ProviderHttpClient(provider, httpx.AsyncClient(transport=providers), clock, 8)


@pytest.fixture
async def rate_limited_http(http, providers):
    providers.stub_response("provider.test", 429, headers={"Retry-After": "60"})
    with pytest.raises(ProviderError):
        await http.fetch_response(BASE_URL, "/")
    providers.stub_response("provider.test", text="ok")
    return http


@pytest.fixture
async def saturated_http(http, providers):
    providers.stub_handler("/slow", lambda _: asyncio.Event().wait())
    providers.stub_response("/fast", text="ok")
    tasks = [asyncio.create_task(http.fetch_response(BASE_URL, "/slow")) for _ in range(100)]
    await asyncio.sleep(0)
    yield http
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)


async def test_calls_are_paused_during_retry_after(rate_limited_http, clock):
    clock.advance_time(seconds=59)

    with pytest.raises(ProviderBusyError, match="rate limited"):
        await rate_limited_http.fetch_response(BASE_URL, "/")


async def test_calls_resume_after_retry_after(rate_limited_http, clock):
    clock.advance_time(seconds=60)

    assert (await rate_limited_http.fetch_response(BASE_URL, "/")).body == b"ok"


async def test_oversized_body_is_provider_error(http, providers):
    providers.stub_response("provider.test", content=b"x" * 11)

    with pytest.raises(ProviderError, match="more than 10 bytes"):
        await http.fetch_response(BASE_URL, "/", max_bytes=10)


async def test_full_queue_rejects_a_call_immediately(saturated_http):
    with pytest.raises(ProviderBusyError, match="queue"):
        async with asyncio.timeout(0):
            await saturated_http.fetch_response(BASE_URL, "/fast")


async def test_poll_bypasses_a_full_queue(saturated_http):
    assert (await saturated_http.fetch_response(BASE_URL, "/fast", is_poll=True)).body == b"ok"


@pytest.mark.parametrize("location", ["/new", "https://mirror.test/new"])
async def test_redirect_to_own_https_host_is_followed(http, providers, location):
    providers.stub_response("/old", 301, headers={"Location": location})
    providers.stub_response("/new", text="ok")

    assert (await http.fetch_response(BASE_URL, "/old")).body == b"ok"


@pytest.mark.parametrize("location", ["https://other.test/new", "http://mirror.test/new"])
async def test_other_redirect_is_not_followed(http, providers, location):
    providers.stub_response("/old", 301, headers={"Location": location})

    with pytest.raises(ProviderError, match="status 301"):
        await http.fetch_response(BASE_URL, "/old")

    assert providers.count_requests("/new") == 0


async def test_redirect_loop_is_bounded(http, providers):
    providers.stub_response("/loop", 302, headers={"Location": "/loop"})

    with pytest.raises(ProviderError, match="status 302"):
        await http.fetch_response(BASE_URL, "/loop")

    assert providers.count_requests() == MAX_REDIRECT_COUNT + 1
