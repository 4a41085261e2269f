from contextlib import AsyncExitStack

import pytest
from sqlalchemy import create_engine
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.fake_providers.app import create_fake_provider_app
from dev.settings import create_fake_provider_settings
from echotop.context import create_context
from echotop.database import build_driver_url
from tests.support.api_client import create_api_client
from tests.support.fake_clock import START_TIME, FakeClock
from tests.support.provider_spy import ProviderSpy


@pytest.fixture(scope="session")
def migrated_database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def database_engine(migrated_database_url):
    engine = create_engine(build_driver_url(migrated_database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def session_clock():
    return FakeClock()


@pytest.fixture(scope="session")
def fake_provider_app(session_clock):
    """Built once, because that takes longer than most tests."""
    return create_fake_provider_app(session_clock)


@pytest.fixture
def database_url(migrated_database_url, database_engine):
    with database_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def clock(session_clock):
    session_clock.now = START_TIME
    return session_clock


@pytest.fixture
def providers(fake_provider_app, clock):
    return ProviderSpy(fake_provider_app)


@pytest.fixture
def settings(database_url):
    # The HTTP cache would hide the behavior of the caches behind it.
    return create_fake_provider_settings(database_url).model_copy(
        update={"http_cache_max_bytes": 0}
    )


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
