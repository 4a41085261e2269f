import gzip
import logging

import httpx
import pytest
from sqlmodel import SQLModel

from tests.support.ai_requests import DEVICE_ID, QUESTION
from tests.support.all_routes import BBOX, GRID, PATHS, SEARCH_TEXT, STATION_ID, call_every_route
from tests.support.api_client import CLIENT_ADDRESS, get_app
from tests.support.imagery import STORM_TILE
from tests.support.jobs import run_jobs

IDENTIFIERS = [CLIENT_ADDRESS, DEVICE_ID, DEVICE_ID.replace("-", ""), QUESTION]
LOCATIONS = [GRID.split(",")[1], BBOX, SEARCH_TEXT, STATION_ID, "/".join(map(str, STORM_TILE))]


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
    await call_every_route(services)

    assert [
        path for path in get_app().openapi()["paths"] if f" {path} 200 " not in caplog.text
    ] == []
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


async def test_no_row_joins_a_location_to_an_identifier(services):
    await call_every_route(services)

    dumps = await dump_tables(services)

    assert GRID in dumps["cached_response"]
    assert find_values(IDENTIFIERS, "".join(dumps.values())) == []
    # Only these tables hold digests of addresses and device IDs.
    assert "device:" in dumps["ai_usage"]
    assert find_values(LOCATIONS, dumps["ai_usage"] + dumps["provider_call_window"]) == []
