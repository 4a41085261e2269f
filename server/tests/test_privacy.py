import gzip
import logging

import httpx
import pytest
from sqlmodel import SQLModel

from echotop.main import create_app
from tests.support.ai_requests import DEVICE_ID, QUESTION
from tests.support.all_routes import BBOX, GRID, PATHS, SEARCH_TEXT, STATION_ID, call_every_route
from tests.support.imagery import STORM_TILE

CLIENT_ADDRESS = "203.0.113.77"
IDENTIFIERS = [CLIENT_ADDRESS, DEVICE_ID, DEVICE_ID.replace("-", ""), QUESTION]
LOCATIONS = [GRID.split(",")[1], BBOX, SEARCH_TEXT, STATION_ID, "/".join(map(str, STORM_TILE))]


@pytest.fixture
def app(context, caplog):
    caplog.set_level(logging.INFO)
    return create_app(context)


@pytest.fixture
def client(app):
    transport = httpx.ASGITransport(app, client=(CLIENT_ADDRESS, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://api.test")


def find_values(values, text):
    return [value for value in values if value.lower() in text.lower()]


async def dump_tables(context):
    dumps = {}
    async with context.database.begin_session() as session:
        for table in SQLModel.metadata.sorted_tables:
            rows = (await session.exec(table.select())).mappings().all()
            bodies = [gzip.decompress(row["gzip_body"]) for row in rows if "gzip_body" in row]
            dumps[table.name] = repr([*map(dict, rows), *bodies])
    return dumps


async def test_every_route_is_logged_without_location_or_identifier(app, client, context, caplog):
    await context.scheduler.run_jobs_once()
    await call_every_route(client)

    assert [path for path in app.openapi()["paths"] if f" {path} 200 " not in caplog.text] == []
    assert find_values(IDENTIFIERS + LOCATIONS, caplog.text) == []


@pytest.mark.parametrize("provider_status", [200, 500])
async def test_failures_are_logged_without_location_or_identifier(
    client, providers, caplog, provider_status
):
    providers.stub_handler(
        "", lambda request: httpx.Response(provider_status, text=str(request.url))
    )

    for path in [*PATHS, f"/forecast?grid={GRID}123", f"/unknown/{GRID}"]:
        await client.get(path)

    assert "WARNING" in caplog.text
    assert find_values(IDENTIFIERS + LOCATIONS, caplog.text) == []


async def test_no_row_joins_a_location_to_an_identifier(client, context):
    await call_every_route(client)

    dumps = await dump_tables(context)

    assert GRID in dumps["cached_response"]
    assert find_values(IDENTIFIERS, "".join(dumps.values())) == []
    # The only table with digests of addresses and device IDs.
    assert "device:" in dumps["ai_usage"]
    assert find_values(LOCATIONS, dumps["ai_usage"]) == []
