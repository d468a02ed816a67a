import asyncio
import signal

import pytest

from tests.support.proxies import DatabaseProxy
from tests.support.servers import WAIT_TIMEOUT_SECONDS, is_responding, run_server, wait_until
from tests.support.streams import open_event_stream


@pytest.fixture
async def database_proxy(database, database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def proxied_client(database_proxy, create_client, customer):
    async with run_server(database_proxy.url) as server:
        await wait_until(lambda: is_responding(f"{server.url}/ready"))
        yield await create_client(customer, server=server)


async def test_server_is_live_but_not_ready_during_database_outage(database_proxy, proxied_client):
    database_proxy.stop()

    assert (await proxied_client.get("/health")).status_code == 200
    assert (await proxied_client.get("/ready")).status_code == 503


async def test_request_during_database_outage_is_service_unavailable(
    database_proxy, proxied_client
):
    database_proxy.stop()

    response = await proxied_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_stream_ends_when_listener_loses_database(database_proxy, proxied_client):
    async with open_event_stream(proxied_client) as stream:
        database_proxy.stop()

        assert await stream.read_event() is None


async def test_server_recovers_after_database_restart(database_proxy, proxied_client):
    async with open_event_stream(proxied_client) as stream:
        database_proxy.stop()
        await stream.read_event()

    await database_proxy.start()
    await wait_until(lambda: is_responding(proxied_client.base_url.join("/ready")))

    async with open_event_stream(proxied_client):
        assert (await proxied_client.get("/me")).status_code == 200


async def test_shutdown_ends_open_streams_and_exits(live_server, create_client, customer):
    client = await create_client(customer, server=live_server)

    async with open_event_stream(client) as stream:
        live_server.process.send_signal(signal.SIGTERM)

        assert await stream.read_event() is None
    exit_code = await asyncio.to_thread(live_server.process.wait, WAIT_TIMEOUT_SECONDS)
    assert exit_code in (0, -signal.SIGTERM)
