from dataclasses import asdict
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from echotop.cache.entry import CacheEntry
from echotop.cache.models import CachedResponse
from echotop.database import Database

DELETE_EXTRA_TIMEOUT_SECONDS = 60


class CacheRepository:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def get_by_key(self, key: str) -> CacheEntry | None:
        async with self._database.begin_session() as session:
            row = await session.get(CachedResponse, key)
        return CacheEntry(row.gzip_body, row.etag, row.expires_at) if row else None

    async def upsert_entry(self, key: str, entry: CacheEntry) -> None:
        values = asdict(entry)
        statement = insert(CachedResponse).values(key=key, **values)
        async with self._database.begin_session() as session:
            await session.exec(statement.on_conflict_do_update(index_elements=["key"], set_=values))

    async def delete_expired_before(self, cutoff: datetime) -> None:
        statement = delete(CachedResponse).where(col(CachedResponse.expires_at) < cutoff)
        async with self._database.begin_session(DELETE_EXTRA_TIMEOUT_SECONDS) as session:
            await session.exec(statement)
