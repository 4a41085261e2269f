import gzip
import logging

import httpx
import pytest
from sqlmodel import SQLModel

from tests.support.ai_requests import DEVICE_ID, QUESTION
from tests.support.all_routes import (
    BBOX,
    GRID,
    SEARCH_TEXT,
    STATION_ID,
    build_route_requests,
    call_every_route,
)
from tests.support.api_client import CLIENT_ADDRESS
from tests.support.imagery import STORM_TILE
from tests.support.jobs import run_jobs
from tests.support.nexrad import SITE

IDENTIFIERS = [CLIENT_ADDRESS, DEVICE_ID, DEVICE_ID.replace("-", ""), QUESTION]
TILE_PATH = "/".join(map(str, STORM_TILE))
LOCATIONS = [GRID.split(",")[1], BBOX, SEARCH_TEXT, STATION_ID, SITE.id, TILE_PATH]


@pytest.fixture(autouse=True)
def capture_info_logs(caplog):
    caplog.set_level(logging.INFO)


def find_values(values, text):
    return [value for value in values if value.lower() in text.lower()]


async def dump_tables(services):
    dumps = {}
    async with services.database.begin_session() as session:
        for table in SQLModel.metadata.sorted_tables:
            rows = (await session.exec(table.select())).mappings().all()
            bodies = [gzip.decompress(row["gzip_body"]) for row in rows if "gzip_body" in row]
            dumps[table.name] = repr([*map(dict, rows), *bodies])
    return dumps


async def test_every_route_is_logged_without_location_or_identifier(services, caplog):
    await run_jobs(services)
    responses = await call_every_route(services)

    assert caplog.text.count(" 200 ") >= len(responses)
    assert find_values(IDENTIFIERS + LOCATIONS, caplog.text) == []


@pytest.mark.parametrize("provider_status", [200, 500])
async def test_failures_are_logged_without_location_or_identifier(
    services, client, providers, clock, caplog, provider_status
):
    requests = await build_route_requests(services)
    providers.stub_handler(
        "", lambda request: httpx.Response(provider_status, text=f"{request.url} {request.content}")
    )
    clock.advance_time(minutes=2)

    for request in requests:
        await client.send(request)

    assert "WARNING" in caplog.text
    assert find_values(IDENTIFIERS + LOCATIONS, caplog.text) == []


@pytest.mark.parametrize("path", [f"/forecast?grid={GRID}123", f"/unknown/{GRID}"])
async def test_rejected_request_is_logged_without_its_location(client, caplog, path):
    response = await client.get(path)

    assert f" {response.status_code} " in caplog.text
    assert find_values(LOCATIONS, caplog.text) == []


async def test_providers_receive_the_ai_question_but_no_address_or_device_id(services, providers):
    await call_every_route(services)

    sent_values = {
        (request.url.path, value)
        for request in providers.requests
        for value in find_values(
            IDENTIFIERS, f"{request.url} {request.headers.raw} {request.content}"
        )
    }
    assert sent_values == {("/v1/chat/completions", QUESTION)}


async def test_no_row_joins_a_location_to_an_identifier(services):
    await call_every_route(services)

    dumps = await dump_tables(services)

    assert GRID in dumps["cached_response"]
    assert find_values(IDENTIFIERS, "".join(dumps.values())) == []
    # Only these tables hold digests of addresses and device IDs.
    assert "device:" in dumps["ai_usage"]
    assert find_values(LOCATIONS, dumps["ai_usage"] + dumps["provider_call_window"]) == []
