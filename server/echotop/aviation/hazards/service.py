import asyncio
from typing import NamedTuple

from echotop.aviation.hazards.advisory_set import AdvisoryArea
from echotop.aviation.hazards.feeds import create_advisory_feeds
from echotop.aviation.hazards.schemas import AdvisoryList, SourceStatus
from echotop.aviation.hazards.sources import build_advisory_status
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedEnvironment
from echotop.geo.areas import build_bbox_area
from echotop.geo.bbox import Bbox
from echotop.providers.aviation_weather.client import AVIATION_SOURCE, AviationWeatherClient


class CurrentAdvisories(NamedTuple):
    entries: list[AdvisoryArea]
    sources: list[SourceStatus]


class HazardService:
    def __init__(self, environment: FeedEnvironment, client: AviationWeatherClient) -> None:
        self._clock = environment.clock
        self.feeds = create_advisory_feeds(environment, client)

    async def get_advisories(self, bbox: Bbox) -> AdvisoryList:
        entries, sources = await self.list_current_advisories()
        fetch_times = [source.fetched_at for source in sources if source.fetched_at]
        if not fetch_times:
            raise ProviderError("No advisory feed has loaded")
        bbox_area = build_bbox_area(bbox)
        return AdvisoryList(
            source=AVIATION_SOURCE,
            fetched_at=max(fetch_times),
            advisories=[advisory for advisory, area in entries if area.intersects(bbox_area)],
            sources=sources,
        )

    async def list_current_advisories(self) -> CurrentAdvisories:
        """A failed feed is reported in `sources`, and does not hide the others."""
        snapshots = await asyncio.gather(*(feed.find_snapshot() for feed in self.feeds.values()))
        return CurrentAdvisories(
            [entry for snapshot in snapshots if snapshot for entry in snapshot.data.entries],
            [
                build_advisory_status(name, snapshot, self._clock())
                for name, snapshot in zip(self.feeds, snapshots, strict=True)
            ],
        )
