from contextlib import AsyncExitStack

import pytest
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.settings import create_fake_provider_settings
from echotop.context import create_context
from echotop.database import build_driver_url
from tests.support.api_client import create_api_client
from tests.support.fake_clock import FakeClock
from tests.support.provider_spy import ProviderSpy


@pytest.fixture(scope="session")
def migrated_database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def database_url(migrated_database_url):
    engine = create_engine(build_driver_url(migrated_database_url), poolclass=NullPool)
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def providers(clock):
    return ProviderSpy(clock)


@pytest.fixture
def settings(database_url):
    return create_fake_provider_settings(database_url)


@pytest.fixture
async def create_app_context(settings, providers, clock):
    """Each call stands for a separate API process on the same database."""
    async with AsyncExitStack() as stack:

        def create_closing_context(**setting_overrides):
            context = create_context(
                settings.model_copy(update=setting_overrides), providers, clock
            )
            stack.push_async_callback(context.close_connections)
            return context

        yield create_closing_context


@pytest.fixture
def create_client(create_app_context):
    return lambda **setting_overrides: create_api_client(create_app_context(**setting_overrides))


@pytest.fixture
def context(create_app_context):
    return create_app_context()


@pytest.fixture
def client(context):
    """Scheduled jobs run only through `context.scheduler.run_jobs_once`."""
    return create_api_client(context)
