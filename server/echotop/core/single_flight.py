import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Coalesces concurrent calls with the same key into one task."""

    def __init__(self) -> None:
        self._tasks: dict[str, asyncio.Future[Result]] = {}

    def is_running(self, key: str) -> bool:
        return key in self._tasks

    async def run_once(self, key: str, operation: Callable[[], Awaitable[Result]]) -> Result:
        task = self._tasks.get(key)
        if task is None:
            task = self._tasks[key] = asyncio.ensure_future(operation())
            task.add_done_callback(lambda _: self._tasks.pop(key))
        # Cancelling one waiter must not cancel the task that the other waiters share.
        return await asyncio.shield(task)
