import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import DatabaseUnavailableError, ProviderError
from echotop.core.feeds import repository
from echotop.core.feeds.models import FeedBody
from echotop.core.scheduler import Job
from echotop.core.single_flight import SingleFlight

logger = logging.getLogger(__name__)

Data = TypeVar("Data")

# Each check loads another process's newer body, or retries a failed poll.
CHECKS_PER_INTERVAL = 4
# Bounds the provider calls that requests cause while the feed has never loaded.
FAILURE_BACKOFF = timedelta(seconds=5)


@dataclass(frozen=True)
class FeedEnvironment:
    database: Database
    clock: Clock
    provider_timeout_seconds: float


@dataclass(frozen=True)
class FeedDefinition(Generic[Data]):
    name: str
    interval: timedelta
    fetch_body: Callable[[], Awaitable[bytes]]
    # Takes the body and its fetch time, in a worker thread. Raises ProviderError to reject it.
    parse_body: Callable[[bytes, datetime], Data]


@dataclass(frozen=True)
class FeedSnapshot(Generic[Data]):
    data: Data
    fetched_at: datetime


class PolledFeed(Generic[Data]):
    """A provider document that one of the processes on a database fetches per `interval`."""

    def __init__(self, environment: FeedEnvironment, definition: FeedDefinition[Data]) -> None:
        self._database = environment.database
        self._clock = environment.clock
        # Covers the poll of the process that holds the lock, and then this process's poll.
        self._lock_timeout_seconds = 2 * environment.provider_timeout_seconds
        self._definition = definition
        self._snapshot: FeedSnapshot[Data] | None = None
        self._backoff_until = datetime.min.replace(tzinfo=UTC)
        self._single_flight: SingleFlight[FeedSnapshot[Data]] = SingleFlight()

    def create_job(self, name: str) -> Job:
        return Job(name, self.refresh_snapshot, self._definition.interval / CHECKS_PER_INTERVAL)

    async def find_snapshot(self) -> FeedSnapshot[Data] | None:
        """Return the latest snapshot, of any age. The caller must check `fetched_at`."""
        if self._snapshot is None and self._clock() >= self._backoff_until:
            # A failed poll can still have loaded the stored body.
            with suppress(ProviderError):
                await self.refresh_snapshot()
        return self._snapshot

    async def get_snapshot(self) -> FeedSnapshot[Data]:
        if snapshot := await self.find_snapshot():
            return snapshot
        raise ProviderError(f"Feed {self._definition.name} has not loaded")

    async def refresh_snapshot(self) -> FeedSnapshot[Data]:
        try:
            return await self._single_flight.run_once(self._definition.name, self._poll_if_due)
        except ProviderError:
            self._backoff_until = self._clock() + FAILURE_BACKOFF
            raise

    async def _poll_if_due(self) -> FeedSnapshot[Data]:
        try:
            # Read before locking, so that a new process need not wait for another one's poll.
            async with self._database.begin_session() as session:
                row = await self._read_newer_body(session)
            await self._load_stored_body(row)
            return self._get_fresh_snapshot() or await self._poll_with_lock()
        except DatabaseUnavailableError as error:
            # Without the database, each process polls the provider itself.
            logger.warning("Polling feed %s without the database: %s", self._definition.name, error)
            return self._get_fresh_snapshot() or await self._load_body(await self._fetch_body())

    async def _poll_with_lock(self) -> FeedSnapshot[Data]:
        async with self._database.begin_session(self._lock_timeout_seconds) as session:
            await repository.lock_feed(session, self._definition.name)
            await self._load_stored_body(await self._read_newer_body(session))
            if snapshot := self._get_fresh_snapshot():
                return snapshot
            row = await self._fetch_body()
            snapshot = await self._load_body(row)
            await repository.upsert_body(session, row)
            return snapshot

    async def _fetch_body(self) -> FeedBody:
        body = await self._definition.fetch_body()
        return FeedBody(name=self._definition.name, body=body, fetched_at=self._clock())

    async def _read_newer_body(self, session: AsyncSession) -> FeedBody | None:
        fetched_at = self._snapshot.fetched_at if self._snapshot else None
        return await repository.get_body_fetched_after(session, self._definition.name, fetched_at)

    async def _load_stored_body(self, row: FeedBody | None) -> None:
        if row is None:
            return
        try:
            await self._load_body(row)
        except ProviderError as error:
            # Raising would prevent the poll that replaces the row.
            logger.warning("Ignored the stored body of feed %s: %s", row.name, error)

    async def _load_body(self, row: FeedBody) -> FeedSnapshot[Data]:
        data = await asyncio.to_thread(self._definition.parse_body, row.body, row.fetched_at)
        self._snapshot = FeedSnapshot(data, row.fetched_at)
        return self._snapshot

    def _get_fresh_snapshot(self) -> FeedSnapshot[Data] | None:
        """Return None when a poll is due."""
        snapshot, interval = self._snapshot, self._definition.interval
        # Without this tolerance, the duration of a poll would delay the next one by a check.
        tolerance = interval / CHECKS_PER_INTERVAL / 2
        is_fresh = snapshot and self._clock() - snapshot.fetched_at < interval - tolerance
        return snapshot if is_fresh else None
