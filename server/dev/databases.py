"""Creation and migration of development and test databases on a running PostgreSQL server."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Literal

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import NullPool, create_engine, inspect, make_url, text
from sqlmodel import SQLModel

from echotop.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url
from echotop.core.errors import DatabaseUnavailableError

DEFAULT_DATABASE_URL = "postgresql://localhost/echotop"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_alembic_config(database_url: str) -> Config:
    config_path = Path(__file__).parents[1] / "alembic.ini"
    return Config(config_path, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, then apply the migrations."""
    # A role without CREATEDB can still use a database that exists.
    with suppress(psycopg.errors.DuplicateDatabase, psycopg.errors.InsufficientPrivilege):
        _execute_database_statement(database_url, sql.SQL("CREATE DATABASE {}"))
    command.upgrade(create_alembic_config(database_url), "head")


def set_data_source(database_url: str, data_source: Literal["live", "sample"]) -> None:
    """Delete every row when `data_source` changes, so that sample data is never served as live."""
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        # A table comment records the source without adding to the production schema.
        if inspect(connection).get_table_comment("alembic_version")["text"] == data_source:
            return
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.execute(text(f"COMMENT ON TABLE alembic_version IS '{data_source}'"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    with create_empty_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url


@contextmanager
def create_empty_database() -> Iterator[str]:
    url = make_url(get_database_url()).set(database=f"echotop_test_{uuid.uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    _execute_database_statement(database_url, sql.SQL("CREATE DATABASE {}"))
    try:
        # The data is temporary, so a commit need not wait for the disk.
        _execute_database_statement(
            database_url, sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        )
        yield database_url
    finally:
        _execute_database_statement(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))


def _execute_database_statement(database_url: str, statement: sql.SQL) -> None:
    url = make_url(database_url).set(drivername="postgresql")
    try:
        connection = psycopg.connect(
            url.render_as_string(hide_password=False),
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"{DatabaseUnavailableError()} ({url}): {reason}") from None
    with connection:
        connection.execute(statement.format(sql.Identifier(url.database or "")))
