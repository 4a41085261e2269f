from collections.abc import Callable
from datetime import UTC, datetime, time, timedelta, tzinfo

Clock = Callable[[], datetime]

# How far a provider's timestamp can be ahead of the server's clock.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_system_time() -> datetime:
    return datetime.now(UTC).replace(microsecond=0)


def compute_next_midnight(now: datetime, time_zone: tzinfo) -> datetime:
    next_date = now.astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(next_date, time.min, time_zone).astimezone(UTC)
