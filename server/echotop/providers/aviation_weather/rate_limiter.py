from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, func

from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE
from echotop.providers.aviation_weather.models import ProviderCallWindow


class ApiRateLimiter:
    """A fixed-window counter in PostgreSQL, because the provider's limit covers all processes."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._max_call_count = context.settings.aviation_weather.max_api_calls_per_minute

    async def reserve_call(self) -> None:
        """Raise ProviderError when the current minute has no calls left."""
        if await self._add_calls(1) > self._max_call_count:
            raise ProviderError(
                f"The limit of {self._max_call_count} calls a minute to {AVIATION_SOURCE} "
                "is reached"
            )

    async def exhaust_window(self) -> None:
        await self._add_calls(self._max_call_count)

    async def _add_calls(self, call_count: int) -> int:
        minute = self._context.clock().replace(second=0, microsecond=0)
        stored_start = col(ProviderCallWindow.started_at)
        stored_count = col(ProviderCallWindow.call_count)
        statement = (
            insert(ProviderCallWindow)
            .values(provider_name=AVIATION_SOURCE, started_at=minute, call_count=call_count)
            .on_conflict_do_update(
                index_elements=["provider_name"],
                set_={
                    # A process whose clock is behind must not reopen the previous window.
                    "started_at": func.greatest(stored_start, minute),
                    "call_count": case((stored_start < minute, 0), else_=stored_count) + call_count,
                },
            )
            .returning(stored_count)
        )
        async with self._context.database.begin_session() as session:
            total_count: int = (await session.exec(statement)).scalar_one()
        return total_count
