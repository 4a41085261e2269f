import math
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import ApiError, DatabaseUnavailableError, ProviderBusyError
from echotop.core.limits import repository

MAX_WINDOW = timedelta(days=1)
EPOCH = datetime.fromtimestamp(0, UTC)


class CallLimit(NamedTuple):
    key: str
    window: timedelta
    max_count: int
    # The environment variable that the error message names.
    setting_name: str
    error_type: type[ApiError] = ProviderBusyError

    def compute_window_start(self, now: datetime) -> datetime:
        return now - (now - EPOCH) % self.window


class CallBudget:
    """Fixed-window counters in PostgreSQL, because a provider's quota covers all processes."""

    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock

    async def add_calls(self, limits: list[CallLimit], call_count: int) -> None:
        """Add `call_count` to every counter, or raise a limit's `error_type` and add to none."""
        now = self._clock()
        # During a database outage, ProviderCache refreshes only the keys that are in memory.
        with suppress(DatabaseUnavailableError):
            for index, limit in enumerate(limits):
                total_count = await self._add_to_counter(limit, call_count, now)
                if call_count > 0 and total_count > limit.max_count:
                    await self.add_calls(limits[: index + 1], -call_count)
                    window_end = limit.compute_window_start(now) + limit.window
                    raise limit.error_type(
                        f"Provider calls have reached {limit.setting_name}",
                        retry_after_seconds=math.ceil((window_end - now).total_seconds()),
                    )

    async def prune_windows(self) -> None:
        async with self._database.begin_session() as session:
            await repository.delete_windows_started_before(session, self._clock() - MAX_WINDOW)

    async def _add_to_counter(self, limit: CallLimit, call_count: int, now: datetime) -> int:
        started_at = limit.compute_window_start(now)
        return await self._database.run_statement(
            lambda session: repository.add_calls(session, limit.key, started_at, call_count)
        )
