import pytest

from tests.support.orders import (
    CARD_PAYMENT,
    get_field_errors,
    get_order,
    list_ledger,
    list_notifications,
    post_action,
)


@pytest.mark.parametrize("status", ["accepted", "ready", "arrived"])
async def test_termination_closes_order_and_keeps_status(
    create_order_in_status, merchant_client, status
):
    order = await create_order_in_status(status)

    order = (await post_action(merchant_client, order, "terminate", reason="no_show")).json()

    assert (order["status"], order["isActive"]) == (status, False)
    assert order["terminationReason"] == "no_show"
    assert order["terminatedAt"] is not None


@pytest.mark.parametrize("status", ["submitted", "handed_over"])
async def test_termination_in_other_status_is_conflict(
    create_order_in_status, merchant_client, status
):
    order = await create_order_in_status(status)

    response = await post_action(merchant_client, order, "terminate", reason="no_show")

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("fields", "payment_status"),
    [
        ({"reason": "cannot_fulfil"}, "released"),
        ({"reason": "no_show"}, "captured"),
        ({"reason": "no_show", "refund": True}, "released"),
        ({"reason": "collected_inside"}, "captured"),
    ],
)
async def test_card_payment_follows_termination_reason(
    create_order_in_status, merchant_client, gateway, fields, payment_status
):
    order = await create_order_in_status("ready", **CARD_PAYMENT)

    response = await post_action(merchant_client, order, "terminate", **fields)

    assert response.json()["paymentStatus"] == payment_status
    assert await list_ledger(gateway) == [(payment_status, 900)]


@pytest.mark.parametrize(
    ("fields", "payment_status"),
    [
        ({"reason": "cannot_fulfil"}, "none"),
        ({"reason": "no_show", "refund": True}, "none"),
        ({"reason": "collected_inside", "paymentCollected": True}, "collected_at_car"),
    ],
)
async def test_payment_at_car_follows_termination_reason(
    create_order_in_status, merchant_client, fields, payment_status
):
    order = await create_order_in_status("ready")

    response = await post_action(merchant_client, order, "terminate", **fields)

    assert response.json()["paymentStatus"] == payment_status


async def test_collection_inside_requires_payment_confirmation(
    create_order_in_status, merchant_client
):
    order = await create_order_in_status("ready")

    response = await post_action(merchant_client, order, "terminate", reason="collected_inside")

    assert get_field_errors(response) == [("paymentCollected", "payment_not_collected")]
    assert (await get_order(merchant_client, order))["isActive"] is True


async def test_order_collected_inside_is_not_refunded(create_order_in_status, merchant_client):
    order = await create_order_in_status("ready", **CARD_PAYMENT)

    response = await post_action(
        merchant_client, order, "terminate", reason="collected_inside", refund=True
    )

    assert get_field_errors(response) == [("refund", "refund_not_allowed")]


async def test_operator_terminates_with_refund(create_order_in_status, operator_client, gateway):
    order = await create_order_in_status("accepted", **CARD_PAYMENT)

    await post_action(operator_client, order, "terminate", reason="cannot_fulfil")

    assert await list_ledger(gateway) == [("released", 900)]


async def test_transition_after_termination_is_conflict(create_order_in_status, merchant_client):
    order = await create_order_in_status("accepted")
    await post_action(merchant_client, order, "terminate", reason="cannot_fulfil")

    response = await post_action(merchant_client, order, "ready")

    assert response.status_code == 409
    assert response.json()["details"] == {"status": "accepted", "isTerminated": True}


async def test_repeated_termination_tells_customer_once(
    create_order_in_status, merchant_client, session, customer
):
    order = await create_order_in_status("ready")
    await post_action(merchant_client, order, "terminate", reason="no_show")

    response = await post_action(merchant_client, order, "terminate", reason="no_show")

    assert response.status_code == 200
    assert len(await list_notifications(session, customer, "terminated")) == 1


async def test_termination_with_second_reason_is_conflict(create_order_in_status, merchant_client):
    order = await create_order_in_status("ready")
    await post_action(merchant_client, order, "terminate", reason="no_show")

    response = await post_action(merchant_client, order, "terminate", reason="cannot_fulfil")

    assert response.status_code == 409
