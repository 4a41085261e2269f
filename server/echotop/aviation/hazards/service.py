import asyncio
from dataclasses import replace
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple

from echotop.aviation.hazards.advisory_set import AdvisoryArea, AdvisorySet
from echotop.aviation.hazards.gairmets import parse_gairmets
from echotop.aviation.hazards.schemas import AdvisoryList, SourceName, SourceStatus
from echotop.aviation.hazards.sources import build_advisory_status
from echotop.aviation.hazards.text_products import parse_cwas, parse_sigmets
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.core.feeds.shrink_guard import ShrinkGuard
from echotop.geo.areas import build_bbox_area
from echotop.geo.bbox import Bbox
from echotop.providers.aviation_weather.client import AVIATION_SOURCE, AviationWeatherClient


class CurrentAdvisories(NamedTuple):
    entries: list[AdvisoryArea]
    sources: list[SourceStatus]


def define_advisory_feeds(
    client: AviationWeatherClient,
) -> dict[SourceName, FeedDefinition[AdvisorySet]]:
    fetch_sigmets = partial(client.fetch_geojson, "sigmet")
    fetch_cwas = partial(client.fetch_geojson, "cwa")
    fetch_gairmets = partial(client.fetch_cache_file, "gairmets.cache.xml.gz")
    minute = timedelta(minutes=1)
    return {
        "sigmets": FeedDefinition("aviation:sigmets", 3 * minute, fetch_sigmets, parse_sigmets),
        "cwas": FeedDefinition("aviation:cwas", 2 * minute, fetch_cwas, parse_cwas),
        "gairmets": FeedDefinition("aviation:gairmets", 5 * minute, fetch_gairmets, parse_gairmets),
    }


def _add_shrink_guard(definition: FeedDefinition[AdvisorySet]) -> FeedDefinition[AdvisorySet]:
    shrink_guard = ShrinkGuard(definition.name, definition.interval)

    def parse_body(body: bytes, fetched_at: datetime) -> AdvisorySet:
        advisory_set = definition.parse_body(body, fetched_at)
        shrink_guard.check_item_count(len(advisory_set.entries), fetched_at)
        return advisory_set

    return replace(definition, parse_body=parse_body)


class HazardService:
    def __init__(self, environment: FeedEnvironment, client: AviationWeatherClient) -> None:
        self._clock = environment.clock
        self.feeds = {
            name: PolledFeed(environment, _add_shrink_guard(definition))
            for name, definition in define_advisory_feeds(client).items()
        }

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
