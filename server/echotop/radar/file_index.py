from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import BaseModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import MAX_CLOCK_SKEW, Clock
from echotop.core.errors import NotFoundError, ProviderError
from echotop.providers.nexrad.client import NEXRAD_SOURCE, FileSeries, NexradClient

LISTING_TTL = timedelta(seconds=30)
# 12 of the slowest volumes take 2 hours.
LISTED_DURATION = timedelta(hours=3)


class NoRecentScanError(NotFoundError):
    code = "no_recent_scan"


class Listing(BaseModel):
    fetched_at: datetime
    times: list[datetime]


@dataclass
class FileIndex:
    """Lists a series only on request, so a site without viewers causes no provider call."""

    cache: ProviderCache
    client: NexradClient
    clock: Clock

    async def get_listing(self, series: FileSeries) -> Listing:
        async def load_listing() -> tuple[Listing, datetime]:
            now = self.clock()
            times = await self.client.fetch_times(series, now - LISTED_DURATION, now)
            past_times = [time for time in times if time <= now + MAX_CLOCK_SKEW]
            return Listing(fetched_at=now, times=past_times), now + LISTING_TTL

        # The number of series bounds these provider calls, so they need no quota.
        key = f"nexrad-listing:v1:{series.key_prefix}"
        return await self.cache.get_or_load(key, Listing, load_listing, quota=None)

    def raise_if_outdated(self, listing: Listing) -> None:
        """The absence of a file from a stale fallback does not indicate a radar outage."""
        if self.clock() - listing.fetched_at > 2 * LISTING_TTL:
            raise ProviderError(f"{NEXRAD_SOURCE} has sent no listing since {listing.fetched_at}")
