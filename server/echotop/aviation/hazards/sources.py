from datetime import datetime, timedelta
from typing import Any

from echotop.aviation.hazards.advisory_set import AdvisorySet
from echotop.aviation.hazards.schemas import SourceName, SourceStatus
from echotop.core.feeds.polled_feed import FeedSnapshot

# Three missed polls of the slowest feed.
MAX_FEED_AGE = timedelta(minutes=15)


def build_source_status(
    name: SourceName, fetched_at: datetime | None, cutoff: datetime
) -> SourceStatus:
    if fetched_at is None:
        return SourceStatus(name=name, state="unavailable", fetched_at=None)
    is_outdated = fetched_at < cutoff
    return SourceStatus(
        name=name, state="outdated" if is_outdated else "current", fetched_at=fetched_at
    )


def build_feed_status(
    name: SourceName, snapshot: FeedSnapshot[Any] | None, now: datetime
) -> SourceStatus:
    return build_source_status(name, snapshot.fetched_at if snapshot else None, now - MAX_FEED_AGE)


def build_advisory_status(
    name: SourceName, snapshot: FeedSnapshot[AdvisorySet] | None, now: datetime
) -> SourceStatus:
    status = build_feed_status(name, snapshot, now)
    if snapshot:
        status.covered_until = snapshot.data.covered_until
        if status.state == "current" and snapshot.data.invalid_count > 0:
            status.state = "incomplete"
    return status
