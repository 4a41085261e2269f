"""Runs the provider check against the fake providers."""

import asyncio
import sys

import httpx

from dev.databases import create_temporary_database
from dev.fake_providers.app import create_fake_provider_app
from dev.fake_providers.transport import FakeProviderTransport
from dev.settings import create_fake_provider_settings
from echotop.clock import get_system_time
from echotop.context import AppContext, create_context
from echotop.provider_check.command import check_providers


def create_fake_provider_context(database_url: str) -> AppContext:
    transport = httpx.ASGITransport(create_fake_provider_app(get_system_time))
    settings = create_fake_provider_settings(database_url)
    return create_context(settings, FakeProviderTransport(transport))


def main() -> int:
    with create_temporary_database() as database_url:
        return asyncio.run(check_providers(create_fake_provider_context(database_url)))


if __name__ == "__main__":
    sys.exit(main())
