"""Resolution of report times, which omit the month and year, against a reference time."""

from calendar import monthrange
from datetime import UTC, datetime, timedelta
from functools import lru_cache

# A station's clock or day number can run ahead, and a TAF is issued before it becomes valid.
MAX_REPORT_LEAD = timedelta(days=2)
MAX_AIRCRAFT_REPORT_LEAD = timedelta(hours=1)


# Thousands of stations report in the same few minutes.
@lru_cache(maxsize=512)
def resolve_report_time(digits: str, reference_time: datetime) -> datetime:
    """Return the latest `ddhh[mm]` that is at most MAX_REPORT_LEAD after `reference_time`."""
    limit = reference_time + MAX_REPORT_LEAD
    candidates = (_build_time(digits, limit, month_offset) for month_offset in (0, -1, -2))
    return next(time for time in candidates if time and time <= limit)


def resolve_nearest_time(digits: str, reference_time: datetime) -> datetime:
    """Return the `ddhh[mm]` that is nearest to `reference_time`."""
    candidates = (_build_time(digits, reference_time, month_offset) for month_offset in (-1, 0, 1))
    return min(filter(None, candidates), key=lambda time: abs(time - reference_time))


def resolve_time_of_day(digits: str, reference_time: datetime) -> datetime:
    """Return the latest `hhmm` that is at most MAX_AIRCRAFT_REPORT_LEAD after `reference_time`."""
    limit = reference_time + MAX_AIRCRAFT_REPORT_LEAD
    time = limit.replace(hour=int(digits[:2]) % 24, minute=int(digits[2:]), second=0, microsecond=0)
    return time if time <= limit else time - timedelta(days=1)


def resolve_next_time(digits: str, earliest_time: datetime) -> datetime:
    """Return the first `hh[mm]` that is not before `earliest_time`."""
    time = earliest_time.replace(hour=int(digits[:2]) % 24, minute=int(digits[2:] or 0))
    return time if time >= earliest_time else time + timedelta(days=1)


def _build_time(digits: str, reference_time: datetime, month_offset: int) -> datetime | None:
    month_count = reference_time.year * 12 + reference_time.month - 1 + month_offset
    year, month, day = month_count // 12, month_count % 12 + 1, int(digits[:2])
    if day > monthrange(year, month)[1]:
        return None
    # Adding a timedelta accepts hour 24, which a TAF uses for the end of a day.
    time_of_day = timedelta(hours=int(digits[2:4]), minutes=int(digits[4:] or 0))
    return datetime(year, month, day, tzinfo=UTC) + time_of_day
