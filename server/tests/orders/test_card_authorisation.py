from dataclasses import replace
from datetime import datetime

import pytest
from sqlalchemy import event

from tests.fakes.payment_gateway import DECLINE_TOKEN, TIMEOUT_TOKEN, GatewayFault
from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    get_field_errors,
    list_ledger,
    list_orders,
    post_order,
)


@pytest.fixture
def card_body(item):
    return build_order_body((item, 2), **CARD_PAYMENT)


async def test_declined_card_creates_no_order(customer_client, card_body):
    response = await post_order(customer_client, card_body | {"paymentToken": DECLINE_TOKEN})

    assert (response.status_code, response.json()["code"]) == (402, "payment_declined")
    assert response.json()["details"] == {"reason": "card_declined"}
    assert await list_orders(customer_client) == []


async def test_card_order_requires_token(customer_client, card_body):
    response = await post_order(customer_client, card_body | {"paymentToken": None})

    assert get_field_errors(response) == [("paymentToken", "missing")]


async def test_card_total_under_minimum_is_refused(customer_client, factory, category):
    sweet = await factory.create_item(category, price_cents=49)

    response = await post_order(customer_client, build_order_body((sweet, 1), **CARD_PAYMENT))

    assert get_field_errors(response) == [("paymentMethod", "below_minimum_amount")]


async def test_card_order_is_refused_without_gateway(customer_client, app, context, card_body):
    app.state.context = replace(context, adapters=replace(context.adapters, payment_gateway=None))

    response = await post_order(customer_client, card_body)

    assert get_field_errors(response) == [("paymentMethod", "card_unavailable")]


async def test_hold_is_released_after_gateway_timeout(
    customer_client, app, context, card_body, gateway
):
    settings = context.settings.model_copy(update={"payment_timeout_seconds": 1})
    app.state.context = replace(context, settings=settings)

    response = await post_order(customer_client, card_body | {"paymentToken": TIMEOUT_TOKEN})

    assert (response.status_code, response.json()["code"]) == (402, "payment_timeout")
    assert await list_orders(customer_client) == []
    assert await list_ledger(gateway) == [("released", 900)]


async def test_failed_release_of_abandoned_hold_is_retried(
    customer_client, card_body, gateway, advance_clock
):
    gateway.faults = {"authorise": GatewayFault.LOST_RESPONSE, "release": GatewayFault.LOST_REQUEST}
    await post_order(customer_client, card_body)
    await advance_clock(seconds=10)
    gateway.faults.clear()

    await advance_clock(seconds=10)

    assert await list_ledger(gateway) == [("released", 900)]


async def test_hold_is_released_after_order_commit_fails(
    customer_client, card_body, gateway, database, advance_clock, run_after_gateway_call
):
    def cut_connection(connection):
        connection.exec_driver_sql("SELECT pg_terminate_backend(pg_backend_pid())")

    async def break_next_commit():
        event.listen(database.engine.sync_engine, "commit", cut_connection, once=True)

    run_after_gateway_call("authorise", break_next_commit)
    response = await post_order(customer_client, card_body)

    await advance_clock(seconds=60)

    assert response.status_code == 503
    assert await list_orders(customer_client) == []
    assert await list_ledger(gateway) == [("released", 900)]


async def test_attempt_abandoned_by_job_creates_no_order(
    customer_client, card_body, gateway, advance_clock, run_after_gateway_call
):
    run_after_gateway_call("authorise", lambda: advance_clock(seconds=60))

    response = await post_order(customer_client, card_body)

    assert (response.status_code, response.json()["code"]) == (402, "payment_timeout")
    assert await list_ledger(gateway) == [("released", 900)]


async def test_card_entry_that_ends_after_closing_makes_no_hold(
    customer_client, card_body, gateway, factory, shop, clock
):
    await factory.update(shop, hours=[{"day": 2, "open": "07:00", "close": "19:30"}])
    clock.set_current_time(datetime.fromisoformat("2027-01-12T19:31+01:00"))

    response = await post_order(customer_client, card_body)

    assert (response.status_code, response.json()["code"]) == (409, "shop_closed")
    assert await list_ledger(gateway) == []


async def test_shop_that_closes_during_authorisation_leaves_no_hold(
    customer_client, card_body, gateway, factory, shop, run_after_gateway_call
):
    run_after_gateway_call("authorise", lambda: factory.update(shop, accepting_orders=False))

    response = await post_order(customer_client, card_body)

    assert (response.status_code, response.json()["code"]) == (409, "shop_closed")
    assert await list_ledger(gateway) == [("released", 900)]
