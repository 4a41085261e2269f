from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 2


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})


class Database:
    def __init__(self, database_url: str) -> None:
        self._engine = create_async_engine(
            build_driver_url(database_url),
            connect_args={"options": "-c timezone=UTC"},
            pool_pre_ping=True,
            pool_timeout=CONNECT_TIMEOUT_SECONDS,
            # Statement parameters contain grid points and search text; keep them out of logs.
            hide_parameters=True,
        )

    @asynccontextmanager
    async def begin_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session whose transaction commits on exit and rolls back on an exception."""
        session = AsyncSession(self._engine, expire_on_commit=False)
        try:
            async with session, session.begin():
                yield session
        except (exc.OperationalError, exc.InterfaceError, exc.TimeoutError) as error:
            raise DatabaseUnavailableError from error

    async def close_connections(self) -> None:
        await self._engine.dispose()
