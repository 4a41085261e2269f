"""The national alert list joined with the zone geometry that has arrived."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from shapely.geometry.base import BaseGeometry

from echotop.alerts.list_parser import LIST_POLL_INTERVAL, AlertListParser
from echotop.alerts.messages import AlertList, AlertMessage
from echotop.alerts.spatial_index import AlertIndex, IndexedAlert
from echotop.alerts.zone_regions import can_zones_intersect
from echotop.alerts.zone_store import ZoneStore
from echotop.core.errors import ApiError, DatabaseUnavailableError
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, FeedSnapshot, PolledFeed
from echotop.core.single_flight import SingleFlight
from echotop.providers.nws.client import NwsClient

MAX_FETCH_AGE = timedelta(minutes=5)
# The provider's own timestamp lags by minutes even when its list is current.
MAX_UPDATE_AGE = timedelta(hours=1)


@dataclass(frozen=True)
class CatalogSnapshot:
    index: AlertIndex
    fetched_at: datetime
    updated_at: datetime
    zone_version: int
    zone_ids_without_geometry: frozenset[str]
    dropped_messages: list[AlertMessage]

    def is_current(self, now: datetime) -> bool:
        return now - self.fetched_at < MAX_FETCH_AGE and now - self.updated_at < MAX_UPDATE_AGE

    def has_dropped_alert_near(self, area: BaseGeometry, now: datetime) -> bool:
        return any(
            message.alert.expires > now and message.can_affect_area(area)
            for message in self.dropped_messages
        )

    def has_pending_zone_near(self, alert: IndexedAlert, area: BaseGeometry) -> bool:
        """A zone without geometry is not pending: its state would stay incomplete for days."""
        pending_ids = set(alert.missing_zone_ids) - self.zone_ids_without_geometry
        return can_zones_intersect(pending_ids, area)


class AlertCatalog:
    def __init__(self, environment: FeedEnvironment, client: NwsClient) -> None:
        definition = FeedDefinition(
            "nws_alerts", LIST_POLL_INTERVAL, client.fetch_alert_list, AlertListParser().parse_body
        )
        self.feed = PolledFeed(environment, definition)
        self._zone_store = ZoneStore(environment.database, client, environment.clock)
        self._snapshot: CatalogSnapshot | None = None
        self._single_flight: SingleFlight[CatalogSnapshot] = SingleFlight()

    async def get_snapshot(self) -> CatalogSnapshot:
        feed = await self.feed.get_snapshot()
        if (
            self._snapshot is not None
            and self._snapshot.fetched_at == feed.fetched_at
            and self._snapshot.zone_version == self._zone_store.version
        ):
            return self._snapshot
        return await self._single_flight.run_once("index", lambda: self._rebuild_snapshot(feed))

    async def _rebuild_snapshot(self, feed: FeedSnapshot[AlertList]) -> CatalogSnapshot:
        # Without the database, the zones that are not in memory still match by ID.
        with suppress(DatabaseUnavailableError):
            await self._zone_store.load_stored_zones(feed.data.list_zone_ids())
        zones, zone_version = dict(self._zone_store.zones), self._zone_store.version
        ids_without_geometry = frozenset(self._zone_store.ids_without_geometry)
        zone_unions = self._snapshot.index.zone_unions if self._snapshot else {}
        index = await asyncio.to_thread(AlertIndex, feed.data.messages, zones, zone_unions)
        self._snapshot = CatalogSnapshot(
            index,
            feed.fetched_at,
            feed.data.updated_at,
            zone_version,
            ids_without_geometry,
            feed.data.dropped_messages,
        )
        return self._snapshot

    async def fetch_zones(self) -> None:
        # Joins a due poll, because responses are incomplete until its new zones have arrived.
        # The feed's own job logs a failure.
        with suppress(ApiError):
            await self.feed.refresh_snapshot()
        feed = await self.feed.get_snapshot()
        await self._zone_store.fetch_due_zones(feed.data.list_zone_ids())
        # Rebuilds the index now, so that the next request does not wait for it.
        await self.get_snapshot()
