import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime

import shapely
from shapely.geometry.base import BaseGeometry

from echotop.alerts import repository
from echotop.alerts.models import AlertZone
from echotop.alerts.zone_downloader import ZONE_MAX_AGE, ZoneDownloader
from echotop.core.errors import DatabaseUnavailableError
from echotop.core.feeds.polled_feed import FeedEnvironment

logger = logging.getLogger(__name__)

BatchFetcher = Callable[[list[str]], Awaitable[list[AlertZone]]]

# The provider's rate limit is unpublished, so an empty database fills over several runs.
MAX_FETCH_COUNT_PER_RUN = 64
FETCH_BATCH_SIZE = 8


# Hashed by identity, so that a tuple of zones is a cheap cache key.
@dataclass(frozen=True, eq=False)
class Zone:
    area: BaseGeometry
    fetched_at: datetime


class ZoneStore:
    """The zones that alerts have named, in memory, filled from PostgreSQL and the provider."""

    def __init__(self, environment: FeedEnvironment, downloader: ZoneDownloader) -> None:
        self.zones: dict[str, Zone] = {}
        self._database = environment.database
        self._clock = environment.clock
        self._downloader = downloader

    async def load_stored_zones(self, zone_ids: list[str]) -> None:
        if due_ids := self._filter_due_ids(zone_ids):
            async with self._database.begin_session() as session:
                rows = await repository.list_zones_by_ids(session, due_ids)
            self._load_rows(rows)

    async def fetch_due_zones(self, zone_ids: list[str]) -> None:
        try:
            await self.load_stored_zones(zone_ids)
            await self._fetch_batches(zone_ids, self._downloader.store_zones)
        except DatabaseUnavailableError as error:
            logger.warning("Fetching zones without the database: %s", error)
            await self._fetch_batches(zone_ids, self._downloader.fetch_zones)

    async def _fetch_batches(self, zone_ids: list[str], fetch_batch: BatchFetcher) -> None:
        due_ids = [
            zone_id
            for zone_id in self._filter_due_ids(zone_ids)
            if not self._downloader.is_retry_delayed(zone_id)
        ]
        # Missing zones precede those that only need a refresh.
        due_ids = sorted(due_ids, key=lambda zone_id: zone_id in self.zones)
        for start_index in range(0, min(len(due_ids), MAX_FETCH_COUNT_PER_RUN), FETCH_BATCH_SIZE):
            batch = due_ids[start_index : start_index + FETCH_BATCH_SIZE]
            self._load_rows(await fetch_batch(batch))
            # A batch without one success indicates an outage or the rate limit.
            if self._downloader.failed_ids.issuperset(batch):
                return

    def _filter_due_ids(self, zone_ids: list[str]) -> list[str]:
        cutoff = self._clock() - ZONE_MAX_AGE
        return [
            zone_id
            for zone_id in zone_ids
            if zone_id not in self.zones or self.zones[zone_id].fetched_at < cutoff
        ]

    def _load_rows(self, rows: list[AlertZone]) -> None:
        for row in rows:
            if row.id not in self.zones or self.zones[row.id].fetched_at < row.fetched_at:
                self.zones[row.id] = Zone(shapely.from_wkb(row.area_wkb), row.fetched_at)
