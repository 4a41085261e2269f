from datetime import UTC, datetime, timedelta

from echotop.alerts import repository
from echotop.alerts.zone_downloader import ZONE_MAX_AGE, ZoneDownloader
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.providers.nws.client import NwsClient

DIRECTORY_POLL_INTERVAL = timedelta(days=1)
# A 429 pauses every call to the provider, including the poll of the alert list.
PREFETCH_COUNT_PER_RUN = 4
FAILURE_PAUSE = timedelta(minutes=10)


class ZonePrefetcher:
    """Stores every zone of the provider in PostgreSQL, before an alert names it."""

    def __init__(self, environment: FeedEnvironment, client: NwsClient) -> None:
        async def fetch_directory() -> bytes:
            return " ".join(await client.fetch_zone_ids()).encode()

        definition = FeedDefinition(
            "nws_zone_ids",
            DIRECTORY_POLL_INTERVAL,
            fetch_directory,
            lambda body, _: body.decode().split(),
        )
        self._directory = PolledFeed(environment, definition)
        self._downloader = ZoneDownloader(environment, client)
        self._database = environment.database
        self._clock = environment.clock
        # Every process has the same order, so more processes do not raise the request rate.
        self._queued_ids: list[str] = []
        self._paused_until = datetime.min.replace(tzinfo=UTC)

    async def prefetch_zones(self) -> None:
        if self._clock() < self._paused_until:
            return
        try:
            await self._store_next_batch()
        except ProviderError:
            self._paused_until = self._clock() + FAILURE_PAUSE
            raise

    async def _store_next_batch(self) -> None:
        queued_ids = self._queued_ids or await self._list_due_ids()
        batch = queued_ids[:PREFETCH_COUNT_PER_RUN]
        await self._downloader.store_zones(batch)
        self._queued_ids = queued_ids[PREFETCH_COUNT_PER_RUN:]
        if not self._queued_ids:
            self._paused_until = self._clock() + DIRECTORY_POLL_INTERVAL
        elif self._downloader.failed_ids.intersection(batch):
            self._paused_until = self._clock() + FAILURE_PAUSE

    async def _list_due_ids(self) -> list[str]:
        directory = await self._directory.refresh_snapshot()
        async with self._database.begin_session() as session:
            cutoff = self._clock() - ZONE_MAX_AGE
            fresh_ids = await repository.list_zone_ids_fetched_since(session, cutoff)
        return sorted(set(directory.data) - set(fresh_ids))
