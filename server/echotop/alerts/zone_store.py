import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

import shapely
from shapely.geometry.base import BaseGeometry

from echotop.alerts import repository
from echotop.alerts.models import AlertZone
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import ProviderError
from echotop.geo.areas import parse_area, simplify_outward
from echotop.providers.nws.client import NwsClient

logger = logging.getLogger(__name__)

ZONE_TOLERANCE_DEG = 0.001
# The error bound of `simplify_outward` at ZONE_TOLERANCE_DEG.
ZONE_TOLERANCE_M = 350
ZONE_MAX_AGE = timedelta(days=28)
RETRY_DELAY = timedelta(minutes=2)
# The provider's rate limit is unpublished, so an empty database fills over several runs.
MAX_FETCH_COUNT_PER_RUN = 64
FETCH_BATCH_SIZE = 8


# Hashed by identity, so that a tuple of zones is a cheap cache key.
@dataclass(frozen=True, eq=False)
class Zone:
    area: BaseGeometry
    fetched_at: datetime


class ZoneStore:
    """Simplified zone areas in memory, backed by PostgreSQL and filled from the provider."""

    def __init__(self, database: Database, client: NwsClient, clock: Clock) -> None:
        self.zones: dict[str, Zone] = {}
        # The provider has answered that it has no polygon for these zones.
        self.ids_without_geometry: set[str] = set()
        # Incremented on each change of `zones` or `ids_without_geometry`.
        self.version = 0
        self._database = database
        self._client = client
        self._clock = clock
        self._retry_times: dict[str, datetime] = {}

    async def load_stored_zones(self, zone_ids: list[str]) -> None:
        if due_ids := self._filter_due_ids(zone_ids):
            async with self._database.begin_session() as session:
                rows = await repository.list_zones_by_ids(session, due_ids)
            for row in rows:
                self._load_row(row)

    async def fetch_due_zones(self, zone_ids: list[str]) -> None:
        await self.load_stored_zones(zone_ids)
        now = self._clock()
        due_ids = [
            zone_id
            for zone_id in self._filter_due_ids(zone_ids)
            if self._retry_times.get(zone_id, now) <= now
        ][:MAX_FETCH_COUNT_PER_RUN]
        for start_index in range(0, len(due_ids), FETCH_BATCH_SIZE):
            batch = due_ids[start_index : start_index + FETCH_BATCH_SIZE]
            # A batch without one success indicates an outage or the rate limit.
            if not any(await asyncio.gather(*map(self._try_fetch_zone, batch))):
                return

    async def _try_fetch_zone(self, zone_id: str) -> bool:
        try:
            geometry = await self._client.fetch_zone_geometry(zone_id)
        except ProviderError as error:
            logger.warning("Fetching zone %s failed: %s", zone_id, error)
            self._retry_times[zone_id] = self._clock() + RETRY_DELAY
            return False
        if (exact_area := await asyncio.to_thread(parse_area, geometry)) is None:
            self._record_zone_without_geometry(zone_id)
            return True
        area = await asyncio.to_thread(simplify_outward, exact_area, ZONE_TOLERANCE_DEG)
        row = AlertZone(id=zone_id, area_wkb=area.wkb, fetched_at=self._clock())
        self._load_row(row)
        async with self._database.begin_session() as session:
            await repository.upsert_zone(session, row)
        return True

    def _record_zone_without_geometry(self, zone_id: str) -> None:
        self._retry_times[zone_id] = self._clock() + RETRY_DELAY
        if zone_id not in self.ids_without_geometry:
            logger.warning("Zone %s has no polygon", zone_id)
            self.ids_without_geometry.add(zone_id)
            self.version += 1

    def _filter_due_ids(self, zone_ids: list[str]) -> list[str]:
        cutoff = self._clock() - ZONE_MAX_AGE
        return [
            zone_id
            for zone_id in zone_ids
            if zone_id not in self.zones or self.zones[zone_id].fetched_at < cutoff
        ]

    def _load_row(self, row: AlertZone) -> None:
        if row.id not in self.zones or self.zones[row.id].fetched_at < row.fetched_at:
            self.zones[row.id] = Zone(shapely.from_wkb(row.area_wkb), row.fetched_at)
            self.version += 1
