from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 2


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})


class Database:
    def __init__(self, database_url: str, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        self._engine = create_async_engine(
            build_driver_url(database_url),
            # The idle timeout releases the feed lock of a process whose host has failed.
            connect_args={"options": "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"},
            pool_pre_ping=True,
            # Overflow connections are closed after each use, which is slow under load.
            pool_size=15,
            max_overflow=0,
            # Statement parameters contain grid points and search text; keep them out of logs.
            hide_parameters=True,
        )

    @asynccontextmanager
    async def begin_session(self, extra_timeout_seconds: float = 0) -> AsyncIterator[AsyncSession]:
        """Yield a session whose transaction commits on exit and rolls back on an exception."""
        session = AsyncSession(self._engine, expire_on_commit=False)
        try:
            # After a cancellation, psycopg waits up to 10 seconds for the server to end the query.
            # Unlike asyncio.timeout, fail_after cancels that wait too.
            with anyio.fail_after(self.timeout_seconds + extra_timeout_seconds):
                async with session, session.begin():
                    yield session
        except (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError) as error:
            raise DatabaseUnavailableError from error

    async def aclose(self) -> None:
        await self._engine.dispose()
