from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from cachetools import LRUCache

from echotop.core.clock import Clock
from echotop.core.errors import ProviderBusyError, ProviderError

MAX_CONSECUTIVE_FAILURE_COUNT = 5
BACKOFF_DURATION = timedelta(seconds=10)
MAX_KEY_COUNT = 10_000


class FailureBackoff:
    """A circuit breaker per key, which opens after MAX_CONSECUTIVE_FAILURE_COUNT failures."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._failures: LRUCache[str, tuple[int, datetime]] = LRUCache(MAX_KEY_COUNT)

    @contextmanager
    def guard_load(self, key: str) -> Iterator[None]:
        now = self._clock()
        failure_count, retry_at = self._failures.get(key, (0, now))
        if failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT and now < retry_at:
            raise ProviderError(f"The provider failed {failure_count} consecutive times")
        try:
            yield
        except ProviderError as error:
            if not isinstance(error, ProviderBusyError):
                self._failures[key] = (failure_count + 1, self._clock() + BACKOFF_DURATION)
            raise
        self._failures.pop(key, None)
