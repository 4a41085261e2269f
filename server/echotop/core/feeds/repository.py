from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.feeds.models import FeedBody


async def lock_feed(session: AsyncSession, name: str) -> None:
    """Wait for the feed's advisory lock, which is released when the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"feed:{name}"))))


async def get_body_fetched_after(
    session: AsyncSession, name: str, fetched_at: datetime | None
) -> FeedBody | None:
    statement = select(FeedBody).where(FeedBody.name == name)
    if fetched_at is not None:
        statement = statement.where(FeedBody.fetched_at > fetched_at)
    return (await session.exec(statement)).first()


async def upsert_body(session: AsyncSession, row: FeedBody) -> None:
    values = row.model_dump()
    statement = insert(FeedBody).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["name"], set_=values))
