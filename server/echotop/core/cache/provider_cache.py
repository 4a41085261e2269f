import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import nullcontext, suppress
from datetime import datetime, timedelta
from functools import partial

from cachetools import LRUCache

from echotop.core.cache import repository
from echotop.core.cache.entry import CacheEntry, EntryCodec, Model
from echotop.core.cache.failure_backoff import FailureBackoff
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import LOAD_ERRORS, DatabaseUnavailableError, ProviderError, RateLimitError
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.single_flight import SingleFlight

logger = logging.getLogger(__name__)

# Calls the provider, and returns the model and its expiry time.
ModelLoader = Callable[[], Awaitable[tuple[Model, datetime]]]

# How long an expired entry remains available as the fallback for a failing provider.
STALE_RETENTION = timedelta(days=2)
# Approximate size of the key, the entry object and the LRU bookkeeping.
ENTRY_OVERHEAD_BYTES = 600
PRUNE_EXTRA_TIMEOUT_SECONDS = 60


class ProviderCache:
    """A byte-bounded memory cache of provider data, in front of a PostgreSQL table."""

    def __init__(
        self, database: Database, clock: Clock, max_bytes: int, load_timeout_seconds: float
    ) -> None:
        self._database = database
        self._clock = clock
        self._load_timeout_seconds = load_timeout_seconds
        self._codec = EntryCodec()
        self._backoff = FailureBackoff(clock)
        self._single_flight: SingleFlight[CacheEntry] = SingleFlight()
        self._memory: LRUCache[str, CacheEntry] = LRUCache(
            max_bytes, getsizeof=lambda entry: len(entry.gzip_body) + ENTRY_OVERHEAD_BYTES
        )

    async def get_or_load(
        self, key: str, model_type: type[Model], load: ModelLoader[Model], quota: ClientQuota | None
    ) -> Model:
        """Return the unexpired model for `key`, or the expired one if `load` fails or is limited.

        `quota` is consumed only when `load` is called. None exempts the caller from limits.
        """
        entry = self._memory.get(key)
        if entry is None or not self._is_fresh(entry):
            is_joining = self._single_flight.is_running(key)
            try:
                entry = await self._single_flight.run_once(
                    key, lambda: self._refresh_entry(key, load, quota)
                )
            except RateLimitError:
                if not is_joining:
                    raise
                # The exhausted quota belongs to the client that started the shared task.
                return await self.get_or_load(key, model_type, load, quota)
        return self._codec.decode_entry(entry, model_type)

    async def is_cached(self, key: str) -> bool:
        """Return whether `get_or_load` has an unexpired entry for `key`."""
        entry = self._memory.get(key)
        if entry is None or not self._is_fresh(entry):
            with suppress(DatabaseUnavailableError):
                entry = await self._read_stored_entry(key, entry)
        return entry is not None and self._is_fresh(entry)

    async def prune_entries(self) -> None:
        cutoff = self._clock() - STALE_RETENTION
        for key in [key for key, entry in self._memory.items() if entry.expires_at < cutoff]:
            del self._memory[key]
        async with self._database.begin_session(PRUNE_EXTRA_TIMEOUT_SECONDS) as session:
            await repository.delete_entries_expired_before(session, cutoff)

    async def _refresh_entry(
        self, key: str, load: ModelLoader[Model], quota: ClientQuota | None
    ) -> CacheEntry:
        entry = self._memory.get(key)
        try:
            entry = await self._read_stored_entry(key, entry)
            if entry is None or not self._is_fresh(entry):
                with (
                    self._backoff.guard_load(key),
                    quota.reserve_call() if quota else nullcontext(),
                ):
                    entry = await self._load_entry(load)
                await self._database.run_statement(
                    partial(repository.upsert_entry, key=key, entry=entry)
                )
        except LOAD_ERRORS as error:
            logger.warning("Cache refresh failed: %s", error)
            if entry is None:
                raise
        # LRUCache raises ValueError for an entry that exceeds its `maxsize`.
        with suppress(ValueError):
            self._memory[key] = entry
        return entry

    async def _read_stored_entry(self, key: str, fallback: CacheEntry | None) -> CacheEntry | None:
        read_entry = partial(repository.get_entry_by_key, key=key)
        try:
            return await self._database.run_statement(read_entry) or fallback
        except DatabaseUnavailableError:
            # Keys in the memory cache are still refreshed during a database outage.
            if fallback is None:
                raise
            return fallback

    async def _load_entry(self, load: ModelLoader[Model]) -> CacheEntry:
        """Apply one deadline to `load`, which can make several provider calls."""
        try:
            async with asyncio.timeout(self._load_timeout_seconds):
                return self._codec.encode_model(*await load())
        except TimeoutError as error:
            message = f"The provider did not respond within {self._load_timeout_seconds} seconds"
            raise ProviderError(message) from error

    def _is_fresh(self, entry: CacheEntry) -> bool:
        return self._clock() < entry.expires_at
