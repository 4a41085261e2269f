"""Runs the provider check against the fake providers."""

import asyncio
import sys

import httpx

from dev.databases import create_temporary_database
from dev.fake_providers.app import create_fake_provider_app
from dev.fake_providers.transport import FakeProviderTransport
from dev.settings import create_fake_provider_settings
from echotop.core.clock import get_system_time
from echotop.provider_check.command import check_providers


def main() -> int:
    transport = httpx.ASGITransport(create_fake_provider_app(get_system_time))
    with create_temporary_database() as database_url:
        settings = create_fake_provider_settings(database_url)
        return asyncio.run(check_providers(settings, FakeProviderTransport(transport)))


if __name__ == "__main__":
    sys.exit(main())
