import pytest

from auvolant.users.models import Language
from tests.support.orders import (
    CARD_PAYMENT,
    VEHICLE,
    advance_order,
    create_order,
    list_notifications,
    post_action,
)


@pytest.fixture
def list_pushes(stand_ins):
    def list_for_user(user, kind):
        messages = stand_ins.push_sender.messages
        return [
            message.payload
            for message in messages
            if (message.user_id, message.kind) == (user.id, kind)
        ]

    return list_for_user


async def test_new_order_is_pushed_to_each_staff_member_of_its_shop_only(
    factory, shop, merchant, customer_client, item, run_jobs, stand_ins
):
    colleague = await factory.create_merchant(shop)
    await factory.create_merchant(await factory.create_shop())

    await create_order(customer_client, item)
    await run_jobs()

    assert {message.user_id for message in stand_ins.push_sender.messages} == {
        merchant.id,
        colleague.id,
    }


async def test_refusal_push_gives_customer_the_reason(
    customer_client, merchant_client, customer, item, run_jobs, list_pushes
):
    order = await create_order(customer_client, item, **CARD_PAYMENT)

    await post_action(merchant_client, order, "refuse", reason="Out of stock")
    await run_jobs()

    assert [push.body for push in list_pushes(customer, "refused")] == [
        "Maison Garnier can’t take your order: Out of stock"
    ]


@pytest.mark.parametrize("status", ["accepted", "ready"])
async def test_progress_is_pushed_to_customer(
    customer_client, merchant_client, customer, order, run_jobs, list_pushes, status
):
    await advance_order(customer_client, merchant_client, order, status)
    await run_jobs()

    assert [str(push.order_id) for push in list_pushes(customer, status)] == [order["id"]]


async def test_arrival_push_gives_staff_plate_and_parking_note(
    customer_client, merchant_client, merchant, order, run_jobs, list_pushes
):
    await advance_order(customer_client, merchant_client, order, "ready")

    await post_action(customer_client, order, "arrive", vehicle=VEHICLE, parkingNote="spot 4")
    await run_jobs()

    assert [(push.title, push.body) for push in list_pushes(merchant, "arrived")] == [
        ("Camille is outside", f"AB-123-CD · spot 4 · Order {order['number']}")
    ]


async def test_cancellation_is_pushed_to_staff(
    customer_client, merchant, order, run_jobs, list_pushes
):
    await post_action(customer_client, order, "cancel")
    await run_jobs()

    assert len(list_pushes(merchant, "cancelled")) == 1


async def test_expiry_is_pushed_to_customer(customer, order, advance_clock, list_pushes):
    await advance_clock(minutes=15)

    assert len(list_pushes(customer, "expired")) == 1


async def test_push_is_in_language_of_its_recipient(
    factory, merchant, order, run_jobs, list_pushes
):
    await factory.update(merchant, language=Language.FRENCH)

    await run_jobs()

    assert (
        list_pushes(merchant, "submitted")[0].body
        == "Camille a commandé pour 9,00\u00a0€. Répondez sous 15 minutes."
    )


async def test_braces_in_refusal_reason_stay_text(
    merchant_client, customer, order, run_jobs, list_pushes
):
    await post_action(merchant_client, order, "refuse", reason="{shop.__class__}")
    await run_jobs()

    assert list_pushes(customer, "refused")[0].body.endswith(": {shop.__class__}")


async def test_sent_push_is_delivered_and_not_sent_again(
    merchant, order, run_jobs, advance_clock, session, list_pushes
):
    await run_jobs()
    await advance_clock(minutes=1)

    assert [row.delivered for row in await list_notifications(session, merchant, "submitted")] == [
        True
    ]
    assert len(list_pushes(merchant, "submitted")) == 1


async def test_failed_push_is_not_delivered(merchant, order, run_jobs, stand_ins, session):
    stand_ins.push_sender.should_fail = True

    await run_jobs()

    assert [row.delivered for row in await list_notifications(session, merchant, "submitted")] == [
        False
    ]


async def test_failed_push_is_retried(
    merchant, order, run_jobs, advance_clock, stand_ins, list_pushes
):
    stand_ins.push_sender.should_fail = True
    await run_jobs()
    stand_ins.push_sender.should_fail = False

    await advance_clock(seconds=10)

    assert len(list_pushes(merchant, "submitted")) == 1


async def test_retry_is_dropped_once_order_has_moved_on(
    merchant, merchant_client, order, run_jobs, advance_clock, stand_ins, list_pushes
):
    stand_ins.push_sender.should_fail = True
    await run_jobs()
    stand_ins.push_sender.should_fail = False
    await post_action(merchant_client, order, "accept")

    await advance_clock(seconds=10)

    assert list_pushes(merchant, "submitted") == []
