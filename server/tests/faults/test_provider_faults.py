import gzip
from functools import partial
from itertools import product

import httpx
import pytest

from tests.support.api_client import create_api_client
from tests.support.jobs import run_jobs
from tests.support.provider_probes import PROBES

MEBIBYTE_CHUNK = b" " * 1024 * 1024


async def refuse_connection(providers, request):
    raise httpx.ConnectError("Connection refused")


async def send_oversized_body(providers, request):
    async def generate_chunks():
        for _ in range(100):
            yield MEBIBYTE_CHUNK
        raise AssertionError("The API read 100 MiB from a provider")

    return httpx.Response(200, content=generate_chunks())


async def send_html_page(providers, request):
    return httpx.Response(200, html="<html><body><p>Down for maintenance</p></body></html>")


async def send_truncated_body(providers, request):
    response = await providers.send_to_fake(request)
    body = await response.aread()
    return replace_body(response, body[: len(body) // 2])


async def send_json_number(providers, request):
    body = gzip.compress(b"42") if request.url.path.endswith(".gz") else b"42"
    return replace_body(await providers.send_to_fake(request), body)


def replace_body(response, body):
    headers = {"Content-Type": response.headers["Content-Type"]}
    return httpx.Response(200, headers=headers, content=body)


FAULTS = [
    refuse_connection,
    send_oversized_body,
    send_html_page,
    send_truncated_body,
    send_json_number,
]
CASES = list(product(PROBES, FAULTS))
# Plain text has no end marker, so only HTTP framing reveals its truncation.
CASES.remove(("space weather text", send_truncated_body))


@pytest.fixture
def probe(probe_name):
    return PROBES[probe_name]


@pytest.fixture
def check_availability(services, probe):
    client = create_api_client(services)

    async def poll_and_request():
        await run_jobs(services, probe.job_name_prefix)
        return await probe.check_availability(client)

    return poll_and_request


@pytest.mark.parametrize(("probe_name", "fault"), CASES)
async def test_failed_call_is_reported(probe, fault, providers, check_availability):
    providers.stub_handler(probe.provider_url_part, partial(fault, providers))

    assert not await check_availability()
    assert providers.count_requests(probe.provider_url_part) > 0


@pytest.mark.parametrize("fault", FAULTS)
async def test_failed_zone_list_is_logged(fault, services, providers, caplog):
    providers.stub_handler("/zones", partial(fault, providers))

    await run_jobs(services, "zones.prefetch")

    assert "Job zones.prefetch failed" in caplog.text


@pytest.mark.parametrize("probe_name", ["space weather text"])
async def test_interrupted_body_is_reported(probe, providers, check_availability):
    async def generate_chunks(request):
        yield (await send_truncated_body(providers, request)).content
        raise httpx.RemoteProtocolError("peer closed connection")

    providers.stub_handler(
        probe.provider_url_part,
        lambda request: httpx.Response(200, content=generate_chunks(request)),
    )

    assert not await check_availability()


@pytest.mark.parametrize("probe_name", PROBES)
async def test_hanging_call_times_out(probe, providers, check_availability):
    providers.stub_hang(probe.provider_url_part)

    assert not await check_availability()
    assert providers.count_requests(probe.provider_url_part) > 0


@pytest.mark.parametrize("probe_name", PROBES)
async def test_calls_pause_until_retry_after(probe, providers, check_availability, clock):
    providers.stub_response(probe.provider_url_part, 429, headers={"Retry-After": "3600"})
    await check_availability()
    providers.clear_stubs()
    providers.requests.clear()

    clock.advance_time(minutes=30)
    assert not await check_availability()
    assert providers.count_requests(probe.provider_url_part) == 0

    clock.advance_time(minutes=30)
    assert await check_availability()
