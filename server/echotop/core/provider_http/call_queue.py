import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from echotop.core.errors import ProviderBusyError

INITIAL_CALL_SECONDS = 0.1
# The weight of the latest call in the moving average of the call duration.
SMOOTHING_FACTOR = 0.2


class CallQueue:
    """Limits the concurrent calls to one host, and rejects those that would start too late."""

    def __init__(self, provider_name: str, max_concurrency: int, max_wait_seconds: float) -> None:
        self._provider_name = provider_name
        self._max_concurrency = max_concurrency
        self._max_wait_seconds = max_wait_seconds
        self._semaphore = asyncio.Semaphore(max_concurrency)
        self._waiter_count = 0
        self._mean_call_seconds = INITIAL_CALL_SECONDS

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        if not await self._try_acquire_semaphore():
            message = f"The {self._provider_name} queue exceeds {self._max_wait_seconds} seconds"
            raise ProviderBusyError(message, retry_after_seconds=5)
        start_seconds = time.monotonic()
        try:
            yield
        finally:
            self._semaphore.release()
            call_seconds = time.monotonic() - start_seconds
            self._mean_call_seconds += SMOOTHING_FACTOR * (call_seconds - self._mean_call_seconds)

    async def _try_acquire_semaphore(self) -> bool:
        wait_seconds = self._waiter_count / self._max_concurrency * self._mean_call_seconds
        if wait_seconds > self._max_wait_seconds:
            return False
        self._waiter_count += 1
        try:
            # The estimate lags behind a provider that slows down.
            async with asyncio.timeout(1.5 * self._max_wait_seconds):
                return await self._semaphore.acquire()
        except TimeoutError:
            return False
        finally:
            self._waiter_count -= 1
