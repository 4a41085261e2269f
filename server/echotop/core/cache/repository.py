from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.cache.entry import CacheEntry
from echotop.core.cache.models import CachedResponse

# Built once, because constructing a statement takes more CPU time than executing it.
SELECT_ENTRY = select(CachedResponse.gzip_body, CachedResponse.expires_at).where(
    CachedResponse.key == bindparam("key")
)
INSERT_ENTRY = insert(CachedResponse.metadata.tables["cached_response"])
UPSERT_ENTRY = INSERT_ENTRY.on_conflict_do_update(
    index_elements=["key"], set_=INSERT_ENTRY.excluded
)


async def get_entry_by_key(session: AsyncSession, key: str) -> CacheEntry | None:
    row = (await session.exec(SELECT_ENTRY, params={"key": key})).first()
    return CacheEntry(*row) if row else None


async def upsert_entry(session: AsyncSession, key: str, entry: CacheEntry) -> None:
    params = {"key": key, "gzip_body": entry.gzip_body, "expires_at": entry.expires_at}
    await session.exec(UPSERT_ENTRY, params=params)


async def delete_entries_expired_before(session: AsyncSession, cutoff: datetime) -> None:
    await session.exec(delete(CachedResponse).where(col(CachedResponse.expires_at) < cutoff))
