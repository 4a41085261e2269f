import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from echotop.core.errors import ProviderBusyError

INITIAL_CALL_SECONDS = 0.1
# The weight of the latest call in the moving average of the call duration.
SMOOTHING_FACTOR = 0.2
# The fraction of the spare time, the timeout minus the call duration, that a call can be queued.
MAX_WAIT_FRACTION = 0.4
RETRY_AFTER_SECONDS = 5


class CallQueue:
    """Limits the concurrent calls to one host, and rejects those that would start too late."""

    def __init__(self, provider_name: str, max_concurrency: int, timeout_seconds: float) -> None:
        self._provider_name = provider_name
        self._max_concurrency = max_concurrency
        self._timeout_seconds = timeout_seconds
        self._semaphore = asyncio.Semaphore(max_concurrency)
        self._waiter_count = 0
        self._mean_call_seconds = INITIAL_CALL_SECONDS

    def raise_if_full(self) -> None:
        wait_seconds = self._waiter_count / self._max_concurrency * self._mean_call_seconds
        if wait_seconds > self._max_wait_seconds:
            raise self._create_busy_error()

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        self.raise_if_full()
        await self._acquire_semaphore()
        loop = asyncio.get_running_loop()
        start_seconds = loop.time()
        try:
            yield
        finally:
            self._semaphore.release()
            call_seconds = loop.time() - start_seconds
            self._mean_call_seconds += SMOOTHING_FACTOR * (call_seconds - self._mean_call_seconds)

    @property
    def _max_wait_seconds(self) -> float:
        return MAX_WAIT_FRACTION * max(0, self._timeout_seconds - self._mean_call_seconds)

    async def _acquire_semaphore(self) -> None:
        self._waiter_count += 1
        try:
            # The estimate of `raise_if_full` lags behind a provider that slows down.
            async with asyncio.timeout(1.5 * self._max_wait_seconds):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise self._create_busy_error() from error
        finally:
            self._waiter_count -= 1

    def _create_busy_error(self) -> ProviderBusyError:
        return ProviderBusyError(
            f"The {self._provider_name} queue is full: {self._waiter_count} calls are waiting"
            f" and a call takes {self._mean_call_seconds:.1f} seconds",
            retry_after_seconds=RETRY_AFTER_SECONDS,
        )
