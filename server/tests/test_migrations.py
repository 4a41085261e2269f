import psycopg
import pytest
from alembic import command

from dev.databases import create_alembic_config, create_temporary_database

FIRST_RELEASE_REVISION = "c57b1e94d2a6"
FIRST_RELEASE_ROWS = {
    "ai_usage": "(quota_key, request_count, resets_at) VALUES ('a', 1, now())",
    "alert_zone": "(id, area_wkb, fetched_at) VALUES ('a', 'b', now())",
    "cached_response": "(key, gzip_body, etag, expires_at) VALUES ('a', 'b', 'c', now())",
    "feed_body": "(name, body, fetched_at) VALUES ('a', 'b', now())",
    "provider_call_window": "(provider_name, started_at, call_count) VALUES ('a', now(), 1)",
}


@pytest.fixture(scope="module")
def upgraded_connection():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        command.downgrade(create_alembic_config(url), FIRST_RELEASE_REVISION)
        for table_name, row in FIRST_RELEASE_ROWS.items():
            connection.execute(f"INSERT INTO {table_name} {row}")
        command.upgrade(create_alembic_config(url), "head")
        yield connection


@pytest.mark.parametrize("table_name", FIRST_RELEASE_ROWS)
def test_upgrade_keeps_the_rows_of_the_first_release(upgraded_connection, table_name):
    assert upgraded_connection.execute(f"SELECT count(*) FROM {table_name}").fetchone() == (1,)
