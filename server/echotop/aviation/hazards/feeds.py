from datetime import timedelta
from functools import partial

from echotop.aviation.hazards.advisory_set import AdvisorySet
from echotop.aviation.hazards.gairmets import parse_gairmets
from echotop.aviation.hazards.schemas import SourceName
from echotop.aviation.hazards.text_products import parse_cwas, parse_sigmets
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.core.feeds.shrink_guard import add_shrink_guard
from echotop.providers.aviation_weather.client import AviationWeatherClient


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


def create_advisory_feeds(
    environment: FeedEnvironment, client: AviationWeatherClient
) -> dict[SourceName, PolledFeed[AdvisorySet]]:
    return {
        name: PolledFeed(environment, add_shrink_guard(definition, lambda data: len(data.entries)))
        for name, definition in define_advisory_feeds(client).items()
    }
