from dataclasses import asdict
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.cache.entry import CacheEntry
from echotop.core.cache.models import CachedResponse


async def get_entry_by_key(session: AsyncSession, key: str) -> CacheEntry | None:
    row = await session.get(CachedResponse, key)
    return CacheEntry(row.gzip_body, row.expires_at) if row else None


async def upsert_entry(session: AsyncSession, key: str, entry: CacheEntry) -> None:
    values = asdict(entry)
    statement = insert(CachedResponse).values(key=key, **values)
    await session.exec(statement.on_conflict_do_update(index_elements=["key"], set_=values))


async def delete_entries_expired_before(session: AsyncSession, cutoff: datetime) -> None:
    await session.exec(delete(CachedResponse).where(col(CachedResponse.expires_at) < cutoff))
