from datetime import timedelta

import pytest

from tests.fakes.payment_gateway import GatewayFault
from tests.support.orders import (
    CARD_PAYMENT,
    get_order,
    list_ledger,
    list_notifications,
    post_action,
)


@pytest.fixture
def expire_orders(create_order_in_status, advance_clock):
    async def expire(order_count):
        for _ in range(order_count):
            await create_order_in_status("submitted")
        await advance_clock(minutes=15)

    return expire


@pytest.mark.parametrize(("seconds", "status"), [(899, "submitted"), (900, "expired")])
async def test_unanswered_order_expires_after_15_minutes(
    create_order_in_status, advance_clock, customer_client, seconds, status
):
    order = await create_order_in_status("submitted")

    await advance_clock(seconds=seconds)

    assert (await get_order(customer_client, order))["status"] == status


async def test_expiry_releases_card_hold(
    create_order_in_status, advance_clock, customer_client, gateway
):
    order = await create_order_in_status("submitted", **CARD_PAYMENT)

    await advance_clock(minutes=15)

    assert (await get_order(customer_client, order))["paymentStatus"] == "released"
    assert await list_ledger(gateway) == [("released", 900)]


async def test_orders_that_fell_due_during_downtime_expire(
    create_order_in_status, advance_clock, customer_client
):
    orders = [await create_order_in_status("submitted") for _ in range(2)]

    await advance_clock(days=2)

    assert [(await get_order(customer_client, order))["status"] for order in orders] == [
        "expired"
    ] * 2


async def test_accepted_order_does_not_expire(
    create_order_in_status, advance_clock, customer_client
):
    order = await create_order_in_status("accepted")

    await advance_clock(minutes=15)

    assert (await get_order(customer_client, order))["status"] == "accepted"


async def test_late_acceptance_fails_before_job_has_run(
    create_order_in_status, clock, merchant_client, gateway
):
    order = await create_order_in_status("submitted", **CARD_PAYMENT)
    clock.advance(timedelta(minutes=15))

    response = await post_action(merchant_client, order, "accept")

    assert (response.status_code, response.json()["details"]["status"]) == (409, "expired")
    assert await list_ledger(gateway) == [("released", 900)]


async def test_expiry_refunds_capture_with_unknown_result(
    create_order_in_status, advance_clock, merchant_client, gateway
):
    order = await create_order_in_status("submitted", **CARD_PAYMENT)
    gateway.faults["capture"] = GatewayFault.LOST_RESPONSE
    await post_action(merchant_client, order, "accept")
    gateway.faults.clear()

    await advance_clock(minutes=15)

    assert (await get_order(merchant_client, order))["status"] == "expired"
    assert await list_ledger(gateway) == [("released", 900)]


@pytest.mark.parametrize(("expiry_count", "is_open"), [(2, True), (3, False)])
async def test_shop_pauses_after_three_expiries_in_a_row(
    expire_orders, merchant_client, shop, expiry_count, is_open
):
    await expire_orders(expiry_count)

    assert (await merchant_client.get(f"/shops/{shop.id}")).json()["isOpen"] is is_open


async def test_staff_are_told_once_that_shop_paused(
    expire_orders, factory, shop, session, merchant
):
    await expire_orders(6)

    assert (await factory.reload(shop)).pause_reason == "expired_orders"
    assert len(await list_notifications(session, merchant, "shop_paused")) == 1


@pytest.mark.parametrize(("action", "fields"), [("accept", {}), ("refuse", {"reason": "Closed"})])
async def test_answered_order_restarts_expiry_count(
    expire_orders, create_order_in_status, merchant_client, factory, shop, action, fields
):
    await expire_orders(2)
    await post_action(merchant_client, await create_order_in_status("submitted"), action, **fields)

    await expire_orders(2)

    assert (await factory.reload(shop)).accepting_orders is True


async def test_reopened_shop_starts_a_new_expiry_count(expire_orders, factory, shop):
    await expire_orders(3)
    await factory.update(await factory.reload(shop), accepting_orders=True)

    await expire_orders(2)

    assert (await factory.reload(shop)).accepting_orders is True
