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
            async with self._database.begin_session() as session:
                for limit in limits:
                    elapsed = (now - EPOCH) % limit.window
                    total = await repository.add_calls(
                        session, limit.key, now - elapsed, call_count
                    )
                    if call_count > 0 and total > limit.max_count:
                        raise limit.error_type(
                            f"Provider calls have reached {limit.setting_name}",
                            retry_after_seconds=math.ceil((limit.window - elapsed).total_seconds()),
                        )

    async def prune_windows(self) -> None:
        async with self._database.begin_session() as session:
            await repository.delete_windows_started_before(session, self._clock() - MAX_WINDOW)
