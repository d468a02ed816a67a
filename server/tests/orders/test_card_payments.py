from dataclasses import replace
from datetime import datetime

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.fakes.payment_gateway import DECLINE_TOKEN, TIMEOUT_TOKEN, GatewayFault
from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    get_field_errors,
    get_order,
    list_ledger,
    list_orders,
    post_action,
    post_order,
)


@pytest.fixture
def card_body(item):
    return build_order_body((item, 2), **CARD_PAYMENT)


@pytest.fixture
async def card_order(create_order_in_status):
    return await create_order_in_status("submitted", **CARD_PAYMENT)


@pytest.fixture
def run_after_gateway_call(gateway, monkeypatch):
    """Runs `callback` after the gateway has done `operation`, before the server has the answer."""

    def register(operation, callback):
        original_call = getattr(gateway, operation)

        async def call_then_run_callback(*arguments):
            await original_call(*arguments)
            await callback()

        monkeypatch.setattr(gateway, operation, call_then_run_callback)

    return register


async def test_placement_authorises_total(card_order, gateway):
    assert card_order["paymentStatus"] == "authorised"
    assert await list_ledger(gateway) == [("authorised", 900)]


async def test_acceptance_captures_total(card_order, merchant_client, gateway):
    response = await post_action(merchant_client, card_order, "accept")

    assert response.json()["paymentStatus"] == "captured"
    assert await list_ledger(gateway) == [("captured", 900)]


async def test_cancellation_releases_hold(card_order, customer_client, gateway):
    response = await post_action(customer_client, card_order, "cancel")

    assert response.json()["paymentStatus"] == "released"
    assert await list_ledger(gateway) == [("released", 900)]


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
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, ConnectionError("connection lost"))

    async def break_next_commit():
        event.listen(database.engine.sync_engine, "commit", fail_commit, once=True)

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


async def test_accepting_cancelled_order_captures_nothing(
    card_order, customer_client, merchant_client, gateway
):
    await post_action(customer_client, card_order, "cancel")

    response = await post_action(merchant_client, card_order, "accept")

    assert (response.status_code, response.json()["details"]["status"]) == (409, "cancelled")
    assert await list_ledger(gateway) == [("released", 900)]


async def test_cancellation_during_capture_wins_and_refunds(
    card_order, customer_client, merchant_client, gateway, run_after_gateway_call
):
    run_after_gateway_call("capture", lambda: post_action(customer_client, card_order, "cancel"))

    response = await post_action(merchant_client, card_order, "accept")

    assert (response.status_code, response.json()["details"]["status"]) == (409, "cancelled")
    assert await list_ledger(gateway) == [("released", 900)]


async def test_declined_capture_keeps_order_submitted_with_reason(
    card_order, merchant_client, gateway
):
    gateway.faults["capture"] = GatewayFault.DECLINE

    response = await post_action(merchant_client, card_order, "accept")

    order = await get_order(merchant_client, card_order)
    assert (response.status_code, response.json()["code"]) == (402, "capture_declined")
    assert (order["status"], order["captureDeclineReason"]) == ("submitted", "card_declined")


async def test_capture_with_unknown_result_keeps_order_submitted(
    card_order, merchant_client, gateway
):
    gateway.faults["capture"] = GatewayFault.LOST_RESPONSE

    response = await post_action(merchant_client, card_order, "accept")

    order = await get_order(merchant_client, card_order)
    assert (response.status_code, response.json()["code"]) == (503, "capture_pending")
    assert (order["status"], order["isAcceptancePending"]) == ("submitted", True)


@pytest.mark.parametrize("fault", [GatewayFault.LOST_REQUEST, GatewayFault.LOST_RESPONSE])
async def test_job_finishes_capture_with_unknown_result(
    card_order, merchant_client, gateway, advance_clock, fault
):
    gateway.faults["capture"] = fault
    await post_action(merchant_client, card_order, "accept")
    gateway.faults.clear()

    await advance_clock(seconds=10)

    order = await get_order(merchant_client, card_order)
    assert (order["status"], order["paymentStatus"]) == ("accepted", "captured")
    assert await list_ledger(gateway) == [("captured", 900)]


async def test_payment_is_not_released_before_gateway_confirms(
    card_order, customer_client, gateway
):
    gateway.faults["release"] = GatewayFault.LOST_REQUEST

    order = (await post_action(customer_client, card_order, "cancel")).json()

    assert (order["status"], order["paymentStatus"]) == ("cancelled", "authorised")
    assert order["isReleasePending"] is True


async def test_release_is_retried_until_it_succeeds(
    card_order, customer_client, gateway, advance_clock
):
    gateway.faults["release"] = GatewayFault.LOST_REQUEST
    await post_action(customer_client, card_order, "cancel")
    await advance_clock(hours=1)
    gateway.faults.clear()

    await advance_clock(seconds=10)

    assert (await get_order(customer_client, card_order))["paymentStatus"] == "released"
    assert await list_ledger(gateway) == [("released", 900)]


async def test_no_connection_is_held_during_gateway_calls(
    create_order_in_status, merchant_client, database, run_after_gateway_call
):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(database.engine.pool.checkedout())

    for operation in ("authorise", "capture", "release"):
        run_after_gateway_call(operation, record_connection_count)

    order = await create_order_in_status("accepted", **CARD_PAYMENT)
    await post_action(merchant_client, order, "terminate", reason="cannot_fulfil")

    assert connection_counts == [0, 0, 0]
