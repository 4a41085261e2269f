from collections import Counter

from echotop.context import AppContext
from echotop.provider_check.client_checks import list_client_checks
from echotop.provider_check.product_checks import list_product_checks, list_resource_checks
from echotop.provider_check.runner import run_checks


async def check_providers(context: AppContext) -> int:
    """Print one line per check, failures last, and return the exit status."""
    checks = {
        **list_client_checks(context),
        **list_product_checks(context),
        **list_resource_checks(context),
    }
    results = await run_checks(checks)
    await context.close_connections()

    for outcome in ("ok", "warning", "FAILED"):
        for result in results:
            if result.outcome == outcome:
                print(f"{outcome:<8}{result.name}  {result.detail}".rstrip())
    counts = Counter(result.outcome for result in results)
    print(f"{counts['ok']} ok, {counts['warning']} with a warning, {counts['FAILED']} failed")
    return 1 if counts["FAILED"] else 0
