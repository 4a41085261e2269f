import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import timedelta

from cachetools import LRUCache

from echotop.cache.entry import CacheEntry
from echotop.cache.failure_backoff import FailureBackoff
from echotop.cache.miss_limiter import MissLimiter
from echotop.cache.repository import CacheRepository
from echotop.cache.single_flight import SingleFlight
from echotop.clock import Clock
from echotop.config import Settings
from echotop.config.miss_limits import MissLimit
from echotop.errors import DatabaseUnavailableError, ProviderError, RateLimitError

logger = logging.getLogger(__name__)

EntryLoader = Callable[[], Awaitable[CacheEntry]]

# How long an expired entry remains available as the fallback for a failing provider.
STALE_RETENTION = timedelta(days=2)
# Approximate size of the key, the entry object and the LRU bookkeeping.
ENTRY_OVERHEAD_BYTES = 600


class ResponseCache:
    """A byte-bounded memory cache in front of a PostgreSQL table."""

    def __init__(
        self,
        repository: CacheRepository,
        miss_limiter: MissLimiter,
        clock: Clock,
        settings: Settings,
    ) -> None:
        self._repository = repository
        self._miss_limiter = miss_limiter
        self._default_miss_limit = settings.miss_limits.other
        self._clock = clock
        self._backoff = FailureBackoff(clock)
        self._load_timeout_seconds = settings.provider_timeout_seconds
        self._single_flight: SingleFlight[CacheEntry] = SingleFlight()
        self._memory: LRUCache[str, CacheEntry] = LRUCache(
            settings.memory_cache_max_bytes,
            getsizeof=lambda entry: len(entry.gzip_body) + ENTRY_OVERHEAD_BYTES,
        )

    def get_fresh_entry(self, key: str) -> CacheEntry | None:
        """Look in memory only."""
        entry = self._memory.get(key)
        return entry if entry is not None and self._is_fresh(entry) else None

    async def get_or_load(
        self, key: str, load_entry: EntryLoader, miss_limit: MissLimit | None = None
    ) -> CacheEntry:
        """Return a fresh entry, or the last good one when `load_entry` raises ProviderError."""
        entry = self._memory.get(key)
        if entry is not None and self._is_fresh(entry):
            return entry
        limit = miss_limit or self._default_miss_limit
        # Charged outside the shared task, so that one client's 429 cannot reach other waiters.
        if not self._single_flight.is_running(key):
            try:
                self._miss_limiter.charge_miss(limit)
            except RateLimitError:
                if entry is None:
                    raise
                return entry
        return await self._single_flight.run_once(
            key, lambda: self._refresh_entry(key, load_entry, limit)
        )

    def get_or_build(self, key: str, build_entry: Callable[[], CacheEntry]) -> CacheEntry:
        """Cache a response in memory only, because it derives from data that is in memory."""
        return self.get_fresh_entry(key) or self._store_in_memory(key, build_entry())

    async def prune_entries(self) -> None:
        cutoff = self._clock() - STALE_RETENTION
        for key in [key for key, entry in self._memory.items() if entry.expires_at < cutoff]:
            del self._memory[key]
        await self._repository.delete_expired_before(cutoff)

    async def _refresh_entry(
        self, key: str, load_entry: EntryLoader, limit: MissLimit
    ) -> CacheEntry:
        entry = self._memory.get(key)
        try:
            entry = await self._read_stored_entry(key, entry)
            if entry is None or not self._is_fresh(entry):
                with self._backoff.guard_load(key):
                    entry = await self._load_with_timeout(load_entry)
                await self._repository.upsert_entry(key, entry)
        except (ProviderError, DatabaseUnavailableError) as error:
            logger.warning("Cache refresh failed: %s", error)
            # Retries during an outage must not leave the client limited after it.
            self._miss_limiter.refund_miss(limit)
            if entry is None:
                raise
        return self._store_in_memory(key, entry)

    async def _read_stored_entry(
        self, key: str, memory_entry: CacheEntry | None
    ) -> CacheEntry | None:
        try:
            return await self._repository.get_by_key(key) or memory_entry
        except DatabaseUnavailableError:
            # Keys in memory, such as the radar's frame lists, keep refreshing during an outage.
            if memory_entry is None:
                raise
            return memory_entry

    def _store_in_memory(self, key: str, entry: CacheEntry) -> CacheEntry:
        # LRUCache raises ValueError for an entry that exceeds its whole capacity.
        with suppress(ValueError):
            self._memory[key] = entry
        return entry

    async def _load_with_timeout(self, load_entry: EntryLoader) -> CacheEntry:
        """Apply one deadline to a loader, which can make several provider calls."""
        try:
            return await asyncio.wait_for(load_entry(), self._load_timeout_seconds)
        except TimeoutError as error:
            message = f"The provider did not answer within {self._load_timeout_seconds} seconds"
            raise ProviderError(message) from error

    def _is_fresh(self, entry: CacheEntry) -> bool:
        return self._clock() < entry.expires_at
