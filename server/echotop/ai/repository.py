from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.ai.models import AiReport, AiUsage
from echotop.ai.quotas import Quota

# The length of the day on which DST starts. Prevents early resets through X-Time-Zone changes.
MIN_RESET_INTERVAL = timedelta(hours=23)


async def increment_usage(session: AsyncSession, quota: Quota, now: datetime) -> AiUsage:
    """Increment `request_count` atomically. The row stays locked until the transaction ends."""
    has_expired = col(AiUsage.resets_at) <= now
    next_reset = func.greatest(quota.next_midnight, col(AiUsage.resets_at) + MIN_RESET_INTERVAL)
    statement = (
        insert(AiUsage)
        .values(quota_key=quota.key, request_count=1, resets_at=quota.next_midnight)
        .on_conflict_do_update(
            index_elements=["quota_key"],
            set_={
                "request_count": case((has_expired, 1), else_=AiUsage.request_count + 1),
                "resets_at": case((has_expired, next_reset), else_=AiUsage.resets_at),
            },
        )
        .returning(AiUsage)
    )
    usage: AiUsage = (await session.exec(statement)).scalar_one()
    return usage


async def decrement_usage(session: AsyncSession, usage: AiUsage) -> None:
    """Revert the increment that returned `usage`, unless the count has been reset since."""
    await session.exec(
        update(AiUsage)
        .where(col(AiUsage.quota_key) == usage.quota_key, col(AiUsage.resets_at) == usage.resets_at)
        .values(request_count=AiUsage.request_count - 1)
    )


async def delete_expired_usage(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(AiUsage).where(col(AiUsage.resets_at) < now - MIN_RESET_INTERVAL))


async def list_reports(session: AsyncSession) -> Sequence[AiReport]:
    return (await session.exec(select(AiReport).order_by(col(AiReport.id)))).all()


async def delete_reports_until(session: AsyncSession, last_date: date) -> None:
    await session.exec(delete(AiReport).where(col(AiReport.reported_on) <= last_date))
