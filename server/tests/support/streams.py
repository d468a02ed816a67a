import asyncio
import json
from contextlib import asynccontextmanager

from tests.support.servers import WAIT_TIMEOUT_SECONDS


class EventStream:
    def __init__(self, response):
        self._lines = response.aiter_lines()

    async def read_event(self):
        """Return the next event, or None once the server has ended the stream."""
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            async for line in self._lines:
                if line.startswith("data:"):
                    return json.loads(line.removeprefix("data:"))
        return None


@asynccontextmanager
async def open_event_stream(client):
    """Yield the stream of GET /events once it is subscribed. `client` needs a running server."""
    async with client.stream("GET", "/events") as response:
        stream = EventStream(response.raise_for_status())
        assert (await stream.read_event())["type"] == "connected"
        yield stream
