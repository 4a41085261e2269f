import asyncio
import time
from datetime import UTC, datetime, timedelta

# Friday, 1:41 PM in Kansas City.
START_TIME = datetime(2027, 5, 14, 18, 41, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


def advance_loop_time(seconds):
    """Expire the event loop's timers of the next `seconds` without waiting for them."""
    loop = asyncio.get_running_loop()
    offset_seconds = loop.time() - time.monotonic() + seconds
    loop.time = lambda: time.monotonic() + offset_seconds
