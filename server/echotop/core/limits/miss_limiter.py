import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from cachetools import LRUCache

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError, RateLimitError
from echotop.core.settings.miss_limits import MissLimit, MissLimitName, MissLimitSettings

MAX_BUCKET_COUNT = 50_000
HOUR = timedelta(hours=1)


class MissLimiter:
    """Token buckets by limit name and client address, in the memory of one process."""

    def __init__(self, settings: MissLimitSettings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        self._buckets: LRUCache[tuple[str, str], tuple[float, datetime]] = LRUCache(
            MAX_BUCKET_COUNT
        )

    def add_tokens(self, name: MissLimitName, address: str, added_count: int) -> None:
        """Raise RateLimitError if a negative `added_count` exceeds the bucket's token count."""
        limit: MissLimit | None = getattr(self._settings, name)
        if limit is None:
            return
        now = self._clock()
        token_count, updated_at = self._buckets.get((name, address), (limit.burst, now))
        refill_count = max(0, (now - updated_at) / HOUR) * limit.per_hour
        token_count = min(limit.burst, token_count + refill_count) + added_count
        if token_count < 0:
            raise RateLimitError(
                f"The client address exceeded MISS_LIMIT_{name.upper()} ({limit})",
                retry_after_seconds=math.ceil(-token_count * HOUR.seconds / limit.per_hour),
            )
        self._buckets[name, address] = (token_count, now)


@dataclass(frozen=True)
class ClientQuota:
    """The bucket that the provider calls of one request count against."""

    limiter: MissLimiter
    limit_name: MissLimitName
    address: str

    @contextmanager
    def reserve_call(self) -> Iterator[None]:
        """Consume a token. A ProviderError releases it, so that an outage exhausts no bucket."""
        self.limiter.add_tokens(self.limit_name, self.address, -1)
        try:
            yield
        except ProviderError:
            self.limiter.add_tokens(self.limit_name, self.address, 1)
            raise
