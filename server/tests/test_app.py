import asyncio
import io
import logging
from datetime import timedelta

import pytest
from alembic import command

from dev.databases import create_alembic_config, prepare_database
from echotop.core.scheduler import Job, schedule_jobs


@pytest.fixture
def unreachable_database_url(tmp_path):
    return f"postgresql:///echotop?host={tmp_path}"


async def test_health_returns_200_when_database_is_reachable(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_returns_503_naming_database_url(create_client, unreachable_database_url):
    response = await (await create_client(database_url=unreachable_database_url)).get("/health")

    assert response.status_code == 503
    assert "DATABASE_URL" in response.json()["message"]


def test_dev_start_exits_naming_database_url(unreachable_database_url):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        prepare_database(unreachable_database_url)


async def test_unknown_route_returns_common_error_body(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "parameter": None}


async def test_production_app_has_no_fault_control(client):
    assert (await client.put("/dev/faults", json={"mode": "error"})).status_code == 404


async def test_log_contains_the_route_template(client, caplog):
    with caplog.at_level(logging.INFO):
        await client.get("/products/kp-index")

    assert "GET /products/{productId} 200" in caplog.text


def test_migrations_match_models(migrated_database_url):
    config = create_alembic_config(migrated_database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


async def test_scheduler_runs_job_at_start():
    job_event = asyncio.Event()

    async def set_event():
        job_event.set()

    with schedule_jobs([Job("example", set_event, timedelta(hours=1))]):
        assert await asyncio.wait_for(job_event.wait(), timeout=60)
