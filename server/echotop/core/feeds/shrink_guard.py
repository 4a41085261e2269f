import logging
from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import Data, FeedDefinition

logger = logging.getLogger(__name__)

# Below this item count, a decrease of 50% or more is normal variation.
MIN_GUARDED_ITEM_COUNT = 20
CONFIRMATION_INTERVAL_COUNT = 3


class ShrinkGuard:
    """Detects a well-formed feed body that lacks most of its items."""

    def __init__(self, feed_name: str, poll_interval: timedelta) -> None:
        self._feed_name = feed_name
        self._confirmation_delay = poll_interval * CONFIRMATION_INTERVAL_COUNT
        self._accepted_count = 0
        self._accepted_at = datetime.min.replace(tzinfo=UTC)

    def check_item_count(self, item_count: int, fetched_at: datetime) -> None:
        """Raise ProviderError if `item_count` is 0, or halved within the confirmation delay."""
        if self._accepted_count >= MIN_GUARDED_ITEM_COUNT and item_count < self._accepted_count / 2:
            message = f"Feed {self._feed_name} shrank from {self._accepted_count} to {item_count}"
            if item_count == 0 or fetched_at - self._accepted_at < self._confirmation_delay:
                raise ProviderError(f"{message} items; the previous body is kept")
            logger.warning("%s items; the new body is accepted", message)
        self._accepted_count, self._accepted_at = item_count, fetched_at


def add_shrink_guard(
    definition: FeedDefinition[Data], count_items: Callable[[Data], int]
) -> FeedDefinition[Data]:
    """`definition.parse_body` must keep no state, because it also runs on a rejected body."""
    guard = ShrinkGuard(definition.name, definition.interval)

    def parse_body(body: bytes, fetched_at: datetime) -> Data:
        data = definition.parse_body(body, fetched_at)
        guard.check_item_count(count_items(data), fetched_at)
        return data

    return replace(definition, parse_body=parse_body)
