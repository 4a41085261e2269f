from datetime import datetime

from echotop.context import AppContext
from echotop.feeds.polled_feed import FeedDefinition, PolledFeed
from echotop.feeds.shrink_guard import ShrinkGuard
from echotop.providers.weather_radio import Transmitter, WeatherRadioClient, parse_transmitters
from echotop.resources.camera_feed import LIST_INTERVAL

FEED_NAME = "weather-radio"


def create_radio_feed(context: AppContext) -> PolledFeed[list[Transmitter]]:
    shrink_guard = ShrinkGuard(FEED_NAME, LIST_INTERVAL)

    def parse_list(body: bytes, fetched_at: datetime) -> list[Transmitter]:
        transmitters = parse_transmitters(body)
        shrink_guard.check_item_count(len(transmitters), fetched_at)
        return transmitters

    fetch_list = WeatherRadioClient(context).fetch_list
    return PolledFeed(context, FeedDefinition(FEED_NAME, LIST_INTERVAL, fetch_list, parse_list))
