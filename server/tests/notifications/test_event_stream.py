import asyncio
from contextlib import AsyncExitStack, ExitStack

import httpx

from auvolant.notifications.streams import MAX_STREAMS_PER_USER
from tests.support.orders import create_order, post_action
from tests.support.servers import run_server
from tests.support.streams import open_event_stream

IDLE_STREAM_COUNT = 2000


async def test_order_change_on_one_worker_reaches_stream_on_another(
    live_server, database_url, create_client, customer, merchant, order
):
    async with run_server(database_url) as other_server:
        customer_client = await create_client(customer, server=live_server)
        merchant_client = await create_client(merchant, server=other_server)

        async with open_event_stream(customer_client) as stream:
            await post_action(merchant_client, order, "accept")

            assert await stream.read_event() == {"type": "order_changed", "id": order["id"]}


async def test_stream_announces_sent_notification(
    live_server, create_client, merchant, customer_client, item
):
    merchant_client = await create_client(merchant, server=live_server)

    async with open_event_stream(merchant_client) as stream:
        await create_order(customer_client, item)
        await stream.read_event()
        event = await stream.read_event()

    [notification] = (await merchant_client.get("/notifications")).json()["items"]
    assert event == {"type": "notification_sent", "id": notification["id"]}


async def test_stream_omits_orders_of_other_customers(
    live_server, create_client, factory, customer_client, item
):
    other_client = await create_client(await factory.create_user(), server=live_server)

    async with open_event_stream(other_client) as stream:
        await create_order(customer_client, item)
        own_order = await create_order(other_client, item)

        assert (await stream.read_event())["id"] == own_order["id"]


async def test_sign_out_ends_stream(live_server, create_client, merchant):
    merchant_client = await create_client(merchant, server=live_server)

    async with open_event_stream(merchant_client) as stream:
        await merchant_client.post("/auth/signout")

        assert await stream.read_event() is None


async def test_stream_over_user_limit_is_refused(live_server, create_client, customer):
    client = await create_client(customer, server=live_server)

    async with AsyncExitStack() as streams:
        for _ in range(MAX_STREAMS_PER_USER):
            await streams.enter_async_context(open_event_stream(client))
        response = await client.get("/events")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_streams")


async def test_idle_streams_hold_no_pooled_connection(
    database_url, factory, create_client, customer
):
    # With pools of one connection, a stream that kept its own would block every later request.
    async with run_server(database_url, environment={"DATABASE_POOL_SIZE": "1"}) as server:
        with ExitStack() as sockets:
            for _ in range(IDLE_STREAM_COUNT // MAX_STREAMS_PER_USER):
                token = await factory.create_token(await factory.create_user())
                for _ in range(MAX_STREAMS_PER_USER):
                    writer = await open_raw_stream(server, token)
                    sockets.callback(writer.close)
            client = await create_client(customer, server=server)

            assert (await client.get("/me")).status_code == 200
            assert (await client.delete("/me/push-token")).status_code == 204


async def open_raw_stream(server, token):
    """Open GET /events on a bare socket, since the pool of httpx is slow with many connections."""
    url = httpx.URL(server.url)
    reader, writer = await asyncio.open_connection(url.host, url.port)
    request = f"GET /events HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {token}\r\n\r\n"
    writer.write(request.encode())
    await reader.readuntil(b'"connected"')
    return writer


async def test_idle_stream_receives_ping(live_server, create_client, customer):
    client = await create_client(customer, server=live_server)

    async with client.stream("GET", "/events") as response:
        first_comment = await anext(
            line async for line in response.aiter_lines() if line.startswith(":")
        )

    assert first_comment == ": ping"
