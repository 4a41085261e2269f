import pytest

from echotop.core.settings.open_meteo import OpenMeteoSettings
from echotop.providers.open_meteo.client import (
    FIXED_PARAMS,
    VARIABLES_PER_CALL,
    count_billed_variables,
)
from tests.support.api_client import create_api_client

FORECAST_VARIABLE_COUNT = count_billed_variables({**FIXED_PARAMS, "latitude": 0})
# Enough for two forecasts in total, and one per address.
SMALL_QUOTA = OpenMeteoSettings(
    daily_quota=2 * FORECAST_VARIABLE_COUNT // VARIABLES_PER_CALL + 1, address_share=0.5
)


@pytest.fixture
def get_status(create_services):
    """Request a forecast from a new process."""

    async def request_forecast(lat, address):
        client = create_api_client(await create_services(open_meteo=SMALL_QUOTA), address)
        return (await client.get(f"/forecast?grid={lat},0")).status_code

    return request_forecast


async def test_address_share_applies_across_processes(get_status):
    assert [await get_status(lat, "192.0.2.1") for lat in (1, 2)] == [200, 429]


async def test_daily_quota_applies_across_addresses(get_status):
    assert [await get_status(lat, f"192.0.2.{lat}") for lat in (1, 2, 3)] == [200, 200, 503]


async def test_rejected_call_consumes_no_daily_quota(get_status):
    for lat in range(3):
        await get_status(lat, "192.0.2.1")

    assert await get_status(4, "192.0.2.2") == 200


async def test_quota_resets_on_the_next_day(get_status, clock):
    await get_status(1, "192.0.2.1")
    clock.advance_time(days=1)

    assert await get_status(2, "192.0.2.1") == 200


async def test_failed_call_is_not_counted(get_status, providers):
    providers.inject_fault("error")
    await get_status(1, "192.0.2.1")
    providers.inject_fault("none")

    assert await get_status(1, "192.0.2.1") == 200


async def test_log_contains_the_exceeded_setting(get_status, caplog):
    await get_status(1, "192.0.2.1")
    await get_status(2, "192.0.2.1")

    assert "OPEN_METEO_ADDRESS_SHARE" in caplog.text


async def test_429_without_retry_after_pauses_every_key(client, providers):
    providers.stub_response("/v1/forecast", 429)

    for lat in range(5):
        await client.get(f"/forecast?grid={lat},0")

    assert providers.count_requests() == 1


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"latitude": 1, "current": "a,b,c,d,e,f", "hourly": "a,b,c,d,e,f"}, 12),
        ({"latitude": 1, "hourly": "a"}, 10),
        ({"latitude": "1,2,3", "hourly": "a"}, 30),
    ],
)
def test_billed_variables_are_at_least_one_call_per_location(params, expected_count):
    assert count_billed_variables(params) == expected_count


def test_api_key_selects_the_customer_hosts():
    settings = OpenMeteoSettings(api_key="key")

    assert settings.forecast_url == "https://customer-api.open-meteo.com"
    assert settings.geocoding_url == "https://customer-geocoding-api.open-meteo.com"
    assert settings.air_quality_url == "https://customer-air-quality-api.open-meteo.com"


@pytest.mark.parametrize("values", [{"api_key": "key"}, {"forecast_url": "https://own.test"}])
def test_only_the_free_host_has_a_default_quota(values):
    assert OpenMeteoSettings(**values).daily_quota is None
