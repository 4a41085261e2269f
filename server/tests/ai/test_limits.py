import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from echotop.ai.quotas import Caller, build_quotas
from tests.support.ai_requests import ask_ai, read_usage_rows
from tests.support.jobs import run_jobs

CHICAGO_MIDNIGHT = datetime(2027, 5, 15, 5, tzinfo=UTC)


async def exhaust_device_limit(client, **options):
    for _ in range(20):
        assert (await ask_ai(client, **options)).status_code == 200


async def test_request_21_is_429_until_local_midnight(client, clock):
    await exhaust_device_limit(client)

    response = await ask_ai(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == (CHICAGO_MIDNIGHT - clock.now).total_seconds()


async def test_20_of_40_concurrent_requests_to_two_processes_succeed(create_client, providers):
    clients = [await create_client(), await create_client()]

    responses = await asyncio.gather(*(ask_ai(client) for client in clients * 20))

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 20}
    assert providers.count_requests() == 20


async def test_count_resets_at_local_midnight(client, clock):
    await exhaust_device_limit(client)
    clock.now = CHICAGO_MIDNIGHT

    body = (await ask_ai(client)).json()

    assert (body["remainingCount"], body["resetsAt"]) == (19, "2027-05-16T05:00:00Z")


async def test_reset_follows_dst_change(client, clock):
    clock.now = datetime(2027, 3, 13, 18, tzinfo=UTC)
    await ask_ai(client)
    clock.advance_time(days=1)

    assert (await ask_ai(client)).json()["resetsAt"] == "2027-03-15T05:00:00Z"


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago", "UTC"])
async def test_changing_time_zone_does_not_reset_count(client, clock, time_zone):
    await exhaust_device_limit(client)
    clock.advance_time(hours=10)

    assert (await ask_ai(client, time_zone=time_zone)).status_code == 429


async def test_time_zone_near_midnight_does_not_shorten_next_period(client, clock):
    await ask_ai(client)
    clock.now = CHICAGO_MIDNIGHT
    await exhaust_device_limit(client, time_zone="America/Denver")
    clock.advance_time(hours=1)

    assert (await ask_ai(client, time_zone="America/Los_Angeles")).status_code == 429


@pytest.mark.parametrize("scope", ["address", "global"])
async def test_shared_limit_applies_across_device_ids(create_client, settings, services, scope):
    client = await create_client(ai=settings.ai.model_copy(update={f"{scope}_daily_limit": 2}))

    responses = [await ask_ai(client, device_id=uuid4()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[-1].json()["code"] == "ai_shared_limit"
    assert f"{scope} limit of 2" in responses[-1].json()["message"]
    assert sorted(row.request_count for row in await read_usage_rows(services)) == [1, 1, 2, 2]


def test_each_address_has_its_own_quota(settings, clock):
    callers = [Caller(uuid4(), UTC, address) for address in ["192.0.2.1", "192.0.2.2"]]

    keys = {build_quotas(caller, settings.ai, clock.now)[1].key for caller in callers}

    assert len(keys) == 2


async def test_refund_after_midnight_does_not_change_new_count(client, clock, providers):
    async def fail_after_midnight(_):
        providers.clear_stubs()
        clock.now = CHICAGO_MIDNIGHT
        await ask_ai(client)
        return httpx.Response(500)

    providers.stub_handler("/chat/completions", fail_after_midnight)
    await ask_ai(client)

    assert (await ask_ai(client)).json()["remainingCount"] == 18


@pytest.mark.parametrize(("elapsed_hours", "expected_row_count"), [(1, 3), (48, 0)])
async def test_prune_job_deletes_only_expired_usage_rows(
    client, services, clock, elapsed_hours, expected_row_count
):
    await ask_ai(client)
    clock.advance_time(hours=elapsed_hours)

    await run_jobs(services, "ai")

    assert len(await read_usage_rows(services)) == expected_row_count
