import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from cachetools import LRUCache

from echotop.client_address import get_client_address
from echotop.clock import Clock
from echotop.config.miss_limits import MissLimit
from echotop.errors import RateLimitError

MAX_BUCKET_COUNT = 50_000
HOUR = timedelta(hours=1)


@dataclass(slots=True)
class TokenBucket:
    token_count: float
    updated_at: datetime


class MissLimiter:
    """Keeps one client from exhausting a provider's quota. Counts are per process, in memory."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._buckets: LRUCache[tuple[str, str], TokenBucket] = LRUCache(MAX_BUCKET_COUNT)

    def charge_miss(self, limit: MissLimit) -> None:
        bucket = self._refill_bucket(limit)
        if bucket.token_count < 1:
            wait_time = HOUR * (1 - bucket.token_count) / limit.per_hour
            raise RateLimitError(
                f"This address exceeded {limit.per_hour} {limit.name} cache misses an hour",
                retry_after_seconds=math.ceil(wait_time.total_seconds()),
            )
        bucket.token_count -= 1

    def refund_miss(self, limit: MissLimit) -> None:
        self._refill_bucket(limit).token_count += 1

    def _refill_bucket(self, limit: MissLimit) -> TokenBucket:
        now = self._clock()
        bucket = TokenBucket(limit.burst, now)
        # A scheduled job has no address, and always gets a full bucket.
        if (address := get_client_address()) is not None:
            bucket = self._buckets.setdefault((limit.name, address), bucket)
        refill_count = max(0, (now - bucket.updated_at) / HOUR) * limit.per_hour
        bucket.token_count = min(limit.burst, bucket.token_count + refill_count)
        bucket.updated_at = now
        return bucket
