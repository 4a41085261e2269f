import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import AsyncExitStack, aclosing
from unittest.mock import patch

import pytest
from PIL import Image
from sqlalchemy import create_engine
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.fake_providers.app import create_fake_provider_app
from dev.fake_providers.mrms.sample_mosaics import GRIDS_BY_DOMAIN
from dev.fake_providers.products.sample_images import CHARTS
from dev.settings import create_fake_provider_settings
from echotop.core.database import Database, build_driver_url
from echotop.services import open_services
from tests.support.api_client import create_api_client
from tests.support.fake_clock import START_TIME, FakeClock
from tests.support.mosaics import SMALL_GRIDS_BY_DOMAIN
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


@pytest.fixture(scope="session", autouse=True)
def small_mosaic_grids():
    with patch.dict(GRIDS_BY_DOMAIN, SMALL_GRIDS_BY_DOMAIN):
        yield


@pytest.fixture(scope="session")
def session_clock():
    return FakeClock()


@pytest.fixture(scope="session")
def fake_provider_app(session_clock):
    """Session-scoped, because route registration takes longer than most tests."""
    # Drawing the sample charts takes seconds, and no test reads their pixels.
    with patch.dict(
        CHARTS, dict.fromkeys(CHARTS, lambda: Image.radial_gradient("L").convert("RGB"))
    ):
        yield create_fake_provider_app(session_clock)


@pytest.fixture(scope="session", autouse=True)
def replace_child_processes_with_threads():
    """A new decoder process would import MetPy for each test."""
    with patch("echotop.core.child_process.create_executor", lambda: ThreadPoolExecutor(1)):
        yield


@pytest.fixture
def database_url(migrated_database_url, database_engine):
    with database_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def clock(session_clock):
    yield session_clock
    # A later test can be the first to create `fake_provider_app`, which records its start time.
    session_clock.now = START_TIME


@pytest.fixture
def providers(fake_provider_app, clock):
    return ProviderSpy(fake_provider_app)


@pytest.fixture(scope="session")
def default_settings(migrated_database_url):
    settings = create_fake_provider_settings(migrated_database_url)
    # Neither a loaded machine nor `advance_loop_time` must expire a transaction.
    settings.database_timeout_seconds = 3600
    return settings


@pytest.fixture
def settings(database_url, default_settings):
    return default_settings.model_copy(deep=True)


@pytest.fixture(scope="session")
async def shared_database(default_settings):
    """Session-scoped, because connecting takes longer than most tests."""
    timeout_seconds = default_settings.database_timeout_seconds
    async with aclosing(Database(default_settings.database_url, timeout_seconds)) as database:
        yield database


@pytest.fixture
async def create_services(settings, providers, clock, shared_database):
    """Each call represents a separate API process on the same database."""
    earlier_tasks = asyncio.all_tasks()
    async with AsyncExitStack() as stack:

        async def open_process_services(**setting_overrides):
            process_settings = settings.model_copy(update=setting_overrides)
            database = None if "database_url" in setting_overrides else shared_database
            return await stack.enter_async_context(
                open_services(process_settings, providers, clock, database)
            )

        yield open_process_services

        # All tests share one event loop, so an unfinished load could write rows in the next test.
        pending_tasks = asyncio.all_tasks() - earlier_tasks - {asyncio.current_task()}
        for task in pending_tasks:
            task.cancel()
        await asyncio.gather(*pending_tasks, return_exceptions=True)


@pytest.fixture
def create_client(create_services):
    async def create_process_client(**setting_overrides):
        return create_api_client(await create_services(**setting_overrides))

    return create_process_client


@pytest.fixture
async def services(create_services):
    return await create_services()


@pytest.fixture
def client(services):
    """Scheduled jobs run only through `run_jobs`."""
    return create_api_client(services)
