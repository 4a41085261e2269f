import asyncio
from collections.abc import Awaitable, Callable, Sized
from typing import Literal, NamedTuple

from echotop.core.errors import ProviderError

Check = Callable[[], Awaitable[object]]
Checks = dict[str, Check]

# Below every client's own limit, so that no check spends its timeout waiting in a queue.
MAX_CONCURRENCY = 4


class CheckWarning(Warning):
    """The response is valid, but needs manual review."""


class CheckResult(NamedTuple):
    name: str
    outcome: Literal["ok", "warning", "FAILED"]
    detail: str = ""


def require_items(items: Sized, description: str) -> None:
    if len(items) == 0:
        raise ProviderError(f"The provider sent no {description}")


async def run_checks(checks: Checks) -> list[CheckResult]:
    semaphore = asyncio.Semaphore(MAX_CONCURRENCY)

    async def run_check(name: str, check: Check) -> CheckResult:
        try:
            async with semaphore:
                await check()
        except CheckWarning as warning:
            return CheckResult(name, "warning", str(warning))
        # A changed format can raise any exception, and must not stop the other checks.
        except Exception as error:
            return CheckResult(name, "FAILED", f"{type(error).__name__}: {error}")
        return CheckResult(name, "ok")

    return await asyncio.gather(*(run_check(name, check) for name, check in checks.items()))
