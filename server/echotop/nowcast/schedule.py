"""Which analysis times the worker stores and the loop shows."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta

FRAME_INTERVAL = timedelta(minutes=10)
PAST_FRAME_COUNT = 6
FORECAST_FRAME_COUNT = 6
# An older analysis is not served as the current one.
MAX_ANALYSIS_AGE = timedelta(minutes=15)
# Covers the oldest frame of a list that a client still holds.
RETENTION = timedelta(minutes=80)
# Half of the wet cells repeat their value in the next file, which hides the motion.
MIN_MOTION_INTERVAL = timedelta(minutes=10)
MAX_MOTION_INTERVAL = timedelta(minutes=30)


def round_to_frame_interval(time: datetime) -> datetime:
    shifted_time = time + FRAME_INTERVAL / 2
    return shifted_time - (shifted_time - datetime.fromtimestamp(0, UTC)) % FRAME_INTERVAL


def select_past_times(times: Collection[datetime]) -> list[datetime]:
    """Return the time nearest to each earlier multiple of FRAME_INTERVAL, then the newest time."""
    if not times:
        return []
    selected_times = []
    for step_count in range(PAST_FRAME_COUNT - 1, 0, -1):
        target = round_to_frame_interval(max(times)) - step_count * FRAME_INTERVAL
        distance, time = min((abs(time - target), time) for time in times)
        if distance < FRAME_INTERVAL / 2:
            selected_times.append(time)
    return [*selected_times, max(times)]


def list_forecast_times(analysis_time: datetime) -> list[datetime]:
    start_time = round_to_frame_interval(analysis_time)
    return [start_time + (index + 1) * FRAME_INTERVAL for index in range(FORECAST_FRAME_COUNT)]


def find_motion_reference(times: Collection[datetime], time: datetime) -> datetime | None:
    return max(
        (other for other in times if MIN_MOTION_INTERVAL <= time - other <= MAX_MOTION_INTERVAL),
        default=None,
    )
