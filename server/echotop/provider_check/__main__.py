"""Calls every provider client and catalog entry once. Exits with status 1 if any call fails."""

import asyncio
import sys

from echotop.core.settings import Settings
from echotop.provider_check.command import check_providers

if __name__ == "__main__":
    sys.exit(asyncio.run(check_providers(Settings())))
