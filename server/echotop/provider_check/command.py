from collections import Counter

import httpx

from echotop.core.clock import Clock, get_system_time
from echotop.core.settings import Settings
from echotop.provider_check.client_checks import list_client_checks
from echotop.provider_check.mosaic_checks import list_mosaic_checks
from echotop.provider_check.outlook_checks import list_outlook_checks
from echotop.provider_check.product_checks import list_product_checks, list_resource_checks
from echotop.provider_check.radar_checks import list_radar_checks
from echotop.provider_check.runner import run_checks
from echotop.services import open_services


async def check_providers(
    settings: Settings,
    transport: httpx.AsyncBaseTransport | None = None,
    clock: Clock = get_system_time,
) -> int:
    """Print one line per check, failures last, and return the exit status."""
    async with open_services(settings, transport, clock) as services:
        results = await run_checks(
            list_client_checks(services.providers, settings.ai, clock)
            | list_mosaic_checks(services.providers.mrms, clock)
            | list_outlook_checks(services.providers, clock)
            | list_product_checks(services.product_fetcher, clock)
            | list_resource_checks(services.providers)
            | list_radar_checks(services)
        )

    for outcome in ("ok", "warning", "FAILED"):
        for result in results:
            if result.outcome == outcome:
                print(f"{outcome:<8}{result.name}  {result.detail}".rstrip())
    counts = Counter(result.outcome for result in results)
    print(f"{counts['ok']} ok, {counts['warning']} with a warning, {counts['FAILED']} failed")
    return 1 if counts["FAILED"] else 0
