import pytest

from tests.fakes.payment_gateway import GatewayFault
from tests.support.orders import (
    CARD_PAYMENT,
    get_order,
    list_ledger,
    post_action,
)


@pytest.fixture
async def card_order(create_order_in_status):
    return await create_order_in_status("submitted", **CARD_PAYMENT)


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
