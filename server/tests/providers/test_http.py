import pytest

from echotop.errors import ProviderError
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient


@pytest.fixture
def http(context):
    endpoint = ProviderEndpoint("Example", "https://provider.test", max_response_bytes=10)
    return ProviderHttpClient(context, endpoint)


@pytest.fixture
async def rate_limited_http(http, providers):
    providers.stub_response("provider.test", 429, headers={"Retry-After": "60"})
    with pytest.raises(ProviderError):
        await http.fetch_response("/")
    providers.stub_response("provider.test", text="ok")
    return http


async def test_calls_are_suspended_during_retry_after(rate_limited_http, clock):
    clock.advance_time(seconds=59)

    with pytest.raises(ProviderError, match="rate limited"):
        await rate_limited_http.fetch_response("/")


async def test_calls_resume_after_retry_after(rate_limited_http, clock):
    clock.advance_time(seconds=60)

    assert (await rate_limited_http.fetch_response("/")).body == b"ok"


async def test_oversized_body_is_provider_error(http, providers):
    providers.stub_response("provider.test", content=b"x" * 11)

    with pytest.raises(ProviderError, match="more than 10 bytes"):
        await http.fetch_response("/")
