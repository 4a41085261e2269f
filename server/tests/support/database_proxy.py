import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import make_url


class DatabaseProxy:
    """A loopback proxy to the test database that can reset connections or stop forwarding."""

    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._host, self._port = connection.info.host, connection.info.port
        self._database_url = make_url(database_url).difference_update_query(["host", "port"])
        self._is_refusing = False
        self._forwarding_event = asyncio.Event()
        self._forwarding_event.set()
        self._writers = []
        self._tasks = []

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        url = self._database_url.set(
            host="127.0.0.1", port=self._server.sockets[0].getsockname()[1]
        )
        self.url = url.render_as_string(hide_password=False)
        return self

    async def __aexit__(self, *_):
        self._server.close()
        self.refuse_connections()
        self._forwarding_event.set()
        await asyncio.gather(*self._tasks)

    def refuse_connections(self):
        self._is_refusing = True
        for writer in self._writers:
            writer.transport.abort()

    def stop_forwarding(self):
        self._forwarding_event.clear()

    def restore_service(self):
        self._is_refusing = False
        self._forwarding_event.set()

    async def _handle_connection(self, client_reader, client_writer):
        self._tasks.append(asyncio.current_task())
        self._writers.append(client_writer)
        if self._is_refusing:
            client_writer.transport.abort()
            return
        database_reader, database_writer = await self._connect_to_database()
        await asyncio.gather(
            self._forward_bytes(client_reader, database_writer),
            self._forward_bytes(database_reader, client_writer),
        )

    async def _connect_to_database(self):
        if self._host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self._host}/.s.PGSQL.{self._port}")
        return await asyncio.open_connection(self._host, self._port)

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self._forwarding_event.wait()
                writer.write(chunk)
        writer.close()
