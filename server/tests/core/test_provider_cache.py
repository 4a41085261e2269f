import asyncio

import pytest

from echotop.core.cache import repository
from echotop.core.cache.entry import CacheEntry

FORECAST_URL = "/forecast?grid=40.7,-74.0"

PROVIDER_FAILURES = {
    "timeout": lambda providers: providers.stub_hang("/v1/forecast"),
    "429": lambda providers: providers.inject_fault("rate_limit"),
    "503": lambda providers: providers.inject_fault("error"),
    "truncated 200": lambda providers: providers.stub_response("/v1/forecast", text='{"timez'),
}


@pytest.fixture(params=PROVIDER_FAILURES)
def fail_provider(request, providers):
    return lambda: PROVIDER_FAILURES[request.param](providers)


async def test_200_concurrent_misses_make_one_provider_call(client, providers):
    responses = await asyncio.gather(*(client.get(FORECAST_URL) for _ in range(200)))

    assert {response.status_code for response in responses} == {200}
    assert providers.count_requests() == 1


@pytest.mark.parametrize(("age_seconds", "expected_request_count"), [(899, 1), (900, 2)])
async def test_forecast_is_fresh_for_15_minutes(
    client, clock, providers, age_seconds, expected_request_count
):
    await client.get(FORECAST_URL)
    clock.advance_time(seconds=age_seconds)
    await client.get(FORECAST_URL)

    assert providers.count_requests() == expected_request_count


async def test_second_instance_reads_entry_from_database(create_client, providers):
    await (await create_client()).get(FORECAST_URL)

    assert (await (await create_client()).get(FORECAST_URL)).status_code == 200
    assert providers.count_requests() == 1


async def test_provider_failure_returns_stale_entry(create_client, clock, fail_provider):
    expected_body = (await (await create_client()).get(FORECAST_URL)).json()
    clock.advance_time(hours=2)
    fail_provider()

    response = await (await create_client()).get(FORECAST_URL)

    assert response.json() == expected_body
    assert response.headers["Cache-Control"] == "public, max-age=0"


async def test_provider_failure_without_entry_returns_503(create_client, fail_provider):
    fail_provider()

    response = await (await create_client()).get(FORECAST_URL)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


async def test_provider_failure_is_not_cached(client, providers):
    providers.stub_response("/v1/forecast", text='{"timez')
    await client.get(FORECAST_URL)
    providers.clear_stubs()

    assert (await client.get(FORECAST_URL)).status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected_request_count"), [(9, 5), (10, 6)])
async def test_key_is_not_loaded_for_10_seconds_after_5_failures(
    client, providers, clock, elapsed_seconds, expected_request_count
):
    providers.inject_fault("error")
    for _ in range(5):
        await client.get(FORECAST_URL)
    clock.advance_time(seconds=elapsed_seconds)

    await client.get(FORECAST_URL)

    assert providers.count_requests() == expected_request_count


async def test_matching_etag_returns_304(client):
    etag = (await client.get(FORECAST_URL)).headers["ETag"]

    assert (await client.get(FORECAST_URL, headers={"If-None-Match": etag})).status_code == 304


async def test_client_without_gzip_receives_identity_encoding(client):
    response = await client.get(FORECAST_URL, headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.json()["source"] == "Open-Meteo"


@pytest.mark.parametrize(("hours_past_expiry", "is_retained"), [(47, True), (49, False)])
async def test_pruning_deletes_entries_two_days_past_expiry(
    services, clock, hours_past_expiry, is_retained
):
    async with services.database.begin_session() as session:
        await repository.upsert_entry(session, "key", CacheEntry(b"body", clock()))
    clock.advance_time(hours=hours_past_expiry)

    await services.cache.prune_entries()

    async with services.database.begin_session() as session:
        assert (await repository.get_entry_by_key(session, "key") is not None) == is_retained
