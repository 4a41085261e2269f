import asyncio
import time
from collections.abc import Callable, Iterable
from typing import TypeVar

from fastapi import Request

Item = TypeVar("Item")
Result = TypeVar("Result")

PRIORITY_PATHS = ("/alerts",)
# Enough event loop iterations to accept a connection, read its request and send the response.
YIELD_COUNT = 8
MAX_TURN_SECONDS = 0.005


class RequestQueue:
    """Starts CPU-bound work one unit at a time, so that /alerts waits for at most one unit.

    Without it, the event loop runs every ready request before it reads from a socket again.
    """

    def __init__(self) -> None:
        self._lock = asyncio.Lock()

    async def wait_for_turn(self) -> None:
        """The caller's turn lasts until its next suspension, so waiting for I/O blocks no one."""
        async with self._lock:
            for _ in range(YIELD_COUNT):
                await asyncio.sleep(0)

    async def map_items(
        self, convert: Callable[[Item], Result], items: Iterable[Item]
    ) -> list[Result]:
        """Apply `convert` to each item, and wait for a new turn after every MAX_TURN_SECONDS."""
        results, turn_start = [], time.perf_counter()
        for item in items:
            results.append(convert(item))
            if time.perf_counter() - turn_start >= MAX_TURN_SECONDS:
                await self.wait_for_turn()
                turn_start = time.perf_counter()
        return results


async def admit_request(request: Request) -> None:
    if request.scope["route"].path not in PRIORITY_PATHS:
        await request.state.services.request_queue.wait_for_turn()
