import asyncio

import httpx
import pytest
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from echotop.core.settings.miss_limits import MissLimit, MissLimitSettings
from tests.support.api_client import bind_services

CLIENT_ADDRESS = "192.0.2.1"


@pytest.fixture
async def get_forecast(create_services, monkeypatch):
    """Request a forecast through a trusted proxy, from an API that allows one miss."""
    monkeypatch.setenv("MISS_LIMIT_FORECAST__BURST", "1")
    app = ProxyHeadersMiddleware(
        bind_services(await create_services(miss_limits=MissLimitSettings()))
    )
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")
    return lambda lat, address=CLIENT_ADDRESS: client.get(
        f"/forecast?grid={lat},0", headers={"X-Forwarded-For": address}
    )


async def test_miss_over_limit_returns_429_with_retry_after(get_forecast):
    await get_forecast(1)

    response = await get_forecast(2)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


async def test_miss_succeeds_after_retry_after(get_forecast, clock):
    await get_forecast(1)
    clock.advance_time(seconds=60)

    assert (await get_forecast(2)).status_code == 200


async def test_alert_checks_are_not_limited(create_client):
    limit = MissLimit(burst=1)
    limits = MissLimitSettings(forecast=limit, aviation=limit, tiles=limit, other=limit)
    client = await create_client(miss_limits=limits)

    responses = [await client.get(f"/alerts?grid=39.{digit},-105.0") for digit in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_hit_is_not_limited(get_forecast):
    await get_forecast(1)

    assert (await get_forecast(1)).status_code == 200


async def test_entry_from_the_database_consumes_no_token(get_forecast, client):
    await client.get("/forecast?grid=1,0")
    await get_forecast(1)

    assert (await get_forecast(2)).status_code == 200


async def test_429_does_not_reach_another_address_that_waits_for_the_same_key(get_forecast):
    await get_forecast(1)

    responses = await asyncio.gather(get_forecast(2), get_forecast(2, "192.0.2.2"))

    assert [response.status_code for response in responses] == [429, 200]


async def test_failed_provider_call_releases_its_token(get_forecast, providers):
    providers.inject_fault("error")
    await get_forecast(1)
    providers.inject_fault("none")

    assert (await get_forecast(1)).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        (CLIENT_ADDRESS, "192.0.2.2", 200),
        (CLIENT_ADDRESS, f"192.0.2.2, {CLIENT_ADDRESS}", 429),
        (CLIENT_ADDRESS, f"::ffff:{CLIENT_ADDRESS}", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
async def test_limit_applies_per_forwarded_address(
    get_forecast, first_address, second_address, expected_status
):
    await get_forecast(1, first_address)

    assert (await get_forecast(2, second_address)).status_code == expected_status
