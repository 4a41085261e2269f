from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from functools import partial
from typing import TypeVar

import anyio
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.errors import DatabaseUnavailableError

Result = TypeVar("Result")

CONNECT_TIMEOUT_SECONDS = 2


def build_driver_url(database_url: str) -> URL:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})


class Database:
    def __init__(self, database_url: str, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        create_engine = partial(
            create_async_engine,
            build_driver_url(database_url),
            # The idle timeout releases the feed lock of a process whose host has failed.
            connect_args={"options": "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"},
            pool_size=5,
            # Statement parameters contain grid points and search text; keep them out of logs.
            hide_parameters=True,
        )
        # Separate pools, because each feed holds a transaction while it waits for its provider.
        self._transaction_engine = create_engine(max_overflow=10, pool_pre_ping=True)
        self._autocommit_engine = create_engine(max_overflow=0, isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def begin_session(self, extra_timeout_seconds: float = 0) -> AsyncIterator[AsyncSession]:
        """Yield a session whose transaction commits on exit and rolls back on an exception."""
        session = AsyncSession(self._transaction_engine, expire_on_commit=False)
        with _convert_outage_errors(self.timeout_seconds + extra_timeout_seconds):
            async with session, session.begin():
                yield session

    async def run_statement(self, execute: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
        """Run one statement in one round trip; `begin_session` adds a ping, BEGIN and COMMIT."""
        with _convert_outage_errors(self.timeout_seconds):
            async with AsyncSession(self._autocommit_engine) as session:
                try:
                    return await execute(session)
                except exc.DBAPIError as error:
                    if not error.connection_invalidated:
                        raise
                # The pooled connection was closed, for example by a database restart.
                await session.rollback()
                return await execute(session)

    async def aclose(self) -> None:
        await self._transaction_engine.dispose()
        await self._autocommit_engine.dispose()


@contextmanager
def _convert_outage_errors(timeout_seconds: float) -> Iterator[None]:
    try:
        # After a cancellation, psycopg waits up to 10 seconds for the server to end the query.
        # Unlike asyncio.timeout, fail_after cancels that wait too.
        with anyio.fail_after(timeout_seconds):
            yield
    except (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError) as error:
        raise DatabaseUnavailableError from error
