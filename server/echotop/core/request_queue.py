import asyncio

from fastapi import Request

PRIORITY_PATHS = ("/alerts",)
# Enough event loop iterations to accept a connection, read its request and send the response.
YIELD_COUNT = 8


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


async def admit_request(request: Request) -> None:
    if request.scope["route"].path not in PRIORITY_PATHS:
        await request.state.services.request_queue.wait_for_turn()
