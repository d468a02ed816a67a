"""Simultaneous requests against a running worker, with real commits."""

import asyncio

import pytest
from sqlalchemy import text

from tests.support.consistency import find_payment_violations
from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    create_order,
    list_event_kinds,
    list_ledger,
    list_orders,
    post_action,
    post_order,
)
from tests.support.servers import wait_until

PAYMENTS = [pytest.param({}, id="pay_at_car"), pytest.param(CARD_PAYMENT, id="card_in_app")]
BLOCKED_CONNECTION_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def customer_client(create_client, customer, live_server):
    return await create_client(customer, server=live_server)


@pytest.fixture
async def merchant_client(create_client, merchant, live_server):
    return await create_client(merchant, server=live_server)


@pytest.fixture
def send_together(database, session):
    """Holds back the first commit until two of `requests` wait, so that they always overlap."""

    async def has_two_blocked_connections():
        return await session.scalar(BLOCKED_CONNECTION_COUNT_QUERY) >= 2

    async def send(requests):
        async with database.engine.begin() as connection:
            await connection.execute(
                text("LOCK TABLE order_events, payment_attempts IN SHARE MODE")
            )
            responses = asyncio.gather(*requests)
            await wait_until(has_two_blocked_connections)
        return await responses

    return send


@pytest.mark.parametrize("payment", PAYMENTS)
async def test_20_placements_with_one_key_make_one_order(
    customer_client, item, send_together, session, gateway, payment
):
    body = build_order_body((item, 2), **payment)

    responses = await send_together(post_order(customer_client, body, "key-1") for _ in range(20))

    assert {response.status_code for response in responses} == {201}
    [order] = await list_orders(customer_client)
    assert {response.json()["id"] for response in responses} == {order["id"]}
    assert await find_payment_violations(session, gateway) == []


@pytest.mark.parametrize("payment", PAYMENTS)
async def test_accept_against_cancel_has_exactly_one_winner(
    customer_client, merchant_client, item, send_together, session, gateway, payment
):
    order = await create_order(customer_client, item, **payment)

    responses = await send_together(
        [
            post_action(merchant_client, order, "accept"),
            post_action(customer_client, order, "cancel"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await find_payment_violations(session, gateway) == []


async def test_two_devices_accept_one_order_once(
    customer_client, merchant_client, item, send_together, session, gateway
):
    order = await create_order(customer_client, item, allowMissingItems=True, **CARD_PAYMENT)
    lines = [{"lineId": order["lines"][0]["id"], "acceptedQty": 1}]

    responses = await send_together(
        post_action(merchant_client, order, "accept", lines=lines) for _ in range(2)
    )

    assert [response.json()["lines"][0]["acceptedQty"] for response in responses] == [1, 1]
    assert await list_event_kinds(session, order) == ["submitted", "accepted"]
    assert await list_ledger(gateway) == [("captured", 450)]


async def test_two_customers_cannot_both_take_last_slot(
    create_client, live_server, factory, shop, item, send_together
):
    await factory.update(shop, max_open_orders=1)
    clients = [
        await create_client(await factory.create_user(), server=live_server) for _ in range(2)
    ]

    responses = await send_together(
        post_order(client, build_order_body((item, 1))) for client in clients
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
