import asyncio
import logging
from datetime import datetime, timedelta

from echotop.alerts import repository
from echotop.alerts.models import AlertZone
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedEnvironment
from echotop.geo.areas import parse_area, simplify_outward
from echotop.providers.nws.client import NwsClient

logger = logging.getLogger(__name__)

ZONE_TOLERANCE_DEG = 0.001
# The error bound of `simplify_outward` at ZONE_TOLERANCE_DEG.
ZONE_TOLERANCE_M = 350
ZONE_MAX_AGE = timedelta(days=28)
RETRY_DELAY = timedelta(minutes=2)


class ZoneDownloader:
    """Fetches and simplifies zones."""

    def __init__(self, environment: FeedEnvironment, client: NwsClient) -> None:
        # The provider has responded that it has no polygon for these zones.
        self.ids_without_geometry: set[str] = set()
        # The latest request for these zones failed.
        self.failed_ids: set[str] = set()
        self._database = environment.database
        self._clock = environment.clock
        # Covers the batch of the process that holds the lock, and then this process's batch.
        self._lock_timeout_seconds = 2 * environment.provider_timeout_seconds
        self._client = client
        self._retry_times: dict[str, datetime] = {}

    def is_retry_delayed(self, zone_id: str) -> bool:
        now = self._clock()
        return self._retry_times.get(zone_id, now) > now

    async def store_zones(self, zone_ids: list[str]) -> list[AlertZone]:
        """Return the rows of `zone_ids`, fetching only those that no process has stored."""
        async with self._database.begin_session(self._lock_timeout_seconds) as session:
            await repository.lock_zones(session)
            cutoff = self._clock() - ZONE_MAX_AGE
            stored_rows = await repository.list_zones_by_ids(session, zone_ids)
            fresh_rows = {row.id: row for row in stored_rows if row.fetched_at >= cutoff}
            due_ids = [zone_id for zone_id in zone_ids if zone_id not in fresh_rows]
            fetched_rows = await self.fetch_zones(due_ids)
            for row in fetched_rows:
                await repository.upsert_zone(session, row)
            return [*fresh_rows.values(), *fetched_rows]

    async def fetch_zones(self, zone_ids: list[str]) -> list[AlertZone]:
        """Fetch `zone_ids` concurrently, and omit those that fail or have no polygon."""
        rows = await asyncio.gather(*map(self._fetch_zone, zone_ids))
        return [row for row in rows if row is not None]

    async def _fetch_zone(self, zone_id: str) -> AlertZone | None:
        try:
            geometry = await self._client.fetch_zone_geometry(zone_id)
        except ProviderError as error:
            logger.warning("Fetching zone %s failed: %s", zone_id, error)
            self.failed_ids.add(zone_id)
            self._retry_times[zone_id] = self._clock() + RETRY_DELAY
            return None
        self.failed_ids.discard(zone_id)
        if (exact_area := await asyncio.to_thread(parse_area, geometry)) is None:
            logger.warning("Zone %s has no polygon", zone_id)
            self.ids_without_geometry.add(zone_id)
            self._retry_times[zone_id] = self._clock() + RETRY_DELAY
            return None
        area = await asyncio.to_thread(simplify_outward, exact_area, ZONE_TOLERANCE_DEG)
        return AlertZone(id=zone_id, area_wkb=area.wkb, fetched_at=self._clock())
