import httpx
import pytest
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from echotop.config.miss_limits import MissLimitSettings
from echotop.main import create_app

CLIENT_ADDRESS = "192.0.2.1"


@pytest.fixture
def get_forecast(create_app_context, monkeypatch):
    """Request a forecast through a trusted proxy, from an API that allows one miss."""
    monkeypatch.setenv("MISS_LIMIT_FORECAST__BURST", "1")
    app = ProxyHeadersMiddleware(create_app(create_app_context(miss_limits=MissLimitSettings())))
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


async def test_hit_is_not_limited(get_forecast):
    await get_forecast(1)

    assert (await get_forecast(1)).status_code == 200


async def test_failed_miss_is_refunded(get_forecast, providers):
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
