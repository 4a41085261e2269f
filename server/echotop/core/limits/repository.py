from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.limits.models import ProviderCallWindow


async def add_calls(session: AsyncSession, name: str, started_at: datetime, call_count: int) -> int:
    """Return the window's total. The row stays locked until the transaction ends."""
    stored_start = col(ProviderCallWindow.started_at)
    stored_count = col(ProviderCallWindow.call_count)
    statement = (
        insert(ProviderCallWindow)
        .values(provider_name=name, started_at=started_at, call_count=call_count)
        .on_conflict_do_update(
            index_elements=["provider_name"],
            set_={
                # A process whose clock is behind must not reopen the previous window.
                "started_at": func.greatest(stored_start, started_at),
                "call_count": case((stored_start < started_at, 0), else_=stored_count) + call_count,
            },
        )
        .returning(stored_count)
    )
    total_count: int = (await session.exec(statement)).scalar_one()
    return total_count


async def delete_windows_started_before(session: AsyncSession, cutoff: datetime) -> None:
    await session.exec(
        delete(ProviderCallWindow).where(col(ProviderCallWindow.started_at) < cutoff)
    )
