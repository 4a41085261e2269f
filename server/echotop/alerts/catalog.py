"""The national alert list joined with the zone geometry that has arrived."""

import asyncio
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.alerts.gaps import GapIndex
from echotop.alerts.list_history import AlertListHistory
from echotop.alerts.messages import AlertList
from echotop.alerts.spatial_index import AlertIndex, ZoneUnions
from echotop.alerts.zone_downloader import ZoneDownloader
from echotop.alerts.zone_store import Zone, ZoneStore
from echotop.core.errors import ApiError, DatabaseUnavailableError
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, FeedSnapshot, PolledFeed
from echotop.providers.nws.client import NwsClient

LIST_POLL_INTERVAL = timedelta(minutes=1)
MAX_FETCH_AGE = timedelta(minutes=5)
# The provider's own timestamp lags by minutes even when its list is current.
MAX_UPDATE_AGE = timedelta(minutes=10)


@dataclass(frozen=True)
class CatalogInputs:
    feed: FeedSnapshot[AlertList]
    zones: Mapping[str, Zone]
    zone_ids_without_geometry: frozenset[str]


class CatalogSnapshot:
    def __init__(self, inputs: CatalogInputs, earlier_unions: ZoneUnions) -> None:
        self.inputs = inputs
        self.fetched_at = inputs.feed.fetched_at
        self.alerts = AlertIndex(inputs.feed.data.messages, inputs.zones, earlier_unions)
        self.gaps = GapIndex(inputs.feed.data, inputs.zones, inputs.zone_ids_without_geometry)

    def find_list_defect(self, now: datetime) -> str | None:
        """Return why every response is incomplete, or None."""
        alert_list = self.inputs.feed.data
        if now - self.fetched_at >= MAX_FETCH_AGE:
            return f"no poll has succeeded since {self.fetched_at.isoformat()}"
        if now - alert_list.updated_at >= MAX_UPDATE_AGE:
            return f"the list has not been updated since {alert_list.updated_at.isoformat()}"
        return alert_list.defect


class AlertCatalog:
    """Jobs replace the snapshot, so that a request reads only memory."""

    def __init__(self, environment: FeedEnvironment, client: NwsClient) -> None:
        definition = FeedDefinition(
            "nws_alerts", LIST_POLL_INTERVAL, client.fetch_alert_list, AlertListHistory().add_body
        )
        self._feed = PolledFeed(environment, definition)
        self._downloader = ZoneDownloader(environment, client)
        self._zone_store = ZoneStore(environment, self._downloader)
        self._snapshot: CatalogSnapshot | None = None
        self._rebuild_lock = asyncio.Lock()

    async def get_snapshot(self) -> CatalogSnapshot:
        return self._snapshot or await self._update_snapshot()

    async def refresh_list(self) -> None:
        try:
            await self._feed.refresh_snapshot()
        finally:
            # A failed poll can still have loaded another process's list.
            if await self._feed.find_snapshot():
                await self._update_snapshot()

    async def fetch_zones(self) -> None:
        # Joins a due poll, so that its new zones load in this run. The list job logs a failure.
        with suppress(ApiError):
            await self.refresh_list()
        feed = await self._feed.get_snapshot()
        await self._zone_store.fetch_due_zones(feed.data.list_zone_ids())
        await self._update_snapshot()

    async def _update_snapshot(self) -> CatalogSnapshot:
        async with self._rebuild_lock:
            feed, snapshot = await self._feed.get_snapshot(), self._snapshot
            if snapshot is None or snapshot.inputs.feed is not feed:
                # Without the database, `fetch_zones` loads the new zones from the provider.
                with suppress(DatabaseUnavailableError):
                    await self._zone_store.load_stored_zones(feed.data.list_zone_ids())
            inputs = CatalogInputs(
                feed, dict(self._zone_store.zones), frozenset(self._downloader.ids_without_geometry)
            )
            if snapshot is None or snapshot.inputs != inputs:
                earlier_unions = snapshot.alerts.zone_unions if snapshot else {}
                snapshot = await asyncio.to_thread(CatalogSnapshot, inputs, earlier_unions)
                self._snapshot = snapshot
            return snapshot
