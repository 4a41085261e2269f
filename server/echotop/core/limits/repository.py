from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.limits.models import ProviderCallWindow

WINDOWS = ProviderCallWindow.metadata.tables["provider_call_window"]
STORED, NEW = WINDOWS.columns, insert(WINDOWS).excluded
ADD_CALLS = (
    insert(WINDOWS)
    .on_conflict_do_update(
        index_elements=["provider_name"],
        set_={
            # A process whose clock is behind must not reopen the previous window.
            "started_at": func.greatest(STORED.started_at, NEW.started_at),
            "call_count": NEW.call_count
            + case((STORED.started_at < NEW.started_at, 0), else_=STORED.call_count),
        },
    )
    .returning(STORED.call_count)
)


async def add_calls(session: AsyncSession, name: str, started_at: datetime, call_count: int) -> int:
    """Add `call_count` atomically, and return the window's total."""
    params = {"provider_name": name, "started_at": started_at, "call_count": call_count}
    total_count: int = (await session.exec(ADD_CALLS, params=params)).scalar_one()
    return total_count


async def delete_windows_started_before(session: AsyncSession, cutoff: datetime) -> None:
    await session.exec(delete(WINDOWS).where(STORED.started_at < cutoff))
