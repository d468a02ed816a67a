import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from dev.ports import find_free_port


async def copy_bytes(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
            await writer.drain()
    writer.close()


class DatabaseProxy:
    """Forwards a loopback port to the test database. Stopping it simulates an outage."""

    def __init__(self, database_url):
        self._target_url = make_url(database_url)
        self._port = find_free_port()
        self._writers = []
        self.url = self._target_url.set(host="127.0.0.1", port=self._port).render_as_string(
            hide_password=False
        )

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.close()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or 5432
        )
        await asyncio.gather(
            copy_bytes(client_reader, target_writer), copy_bytes(target_reader, client_writer)
        )
