import pytest

from tests.support.orders import CARD_PAYMENT, get_order, post_action


@pytest.fixture
def receive_pushes(stand_ins, run_jobs):
    """Runs the jobs, and returns the text of each push of `kind` that `user` has received."""

    async def receive(user, kind):
        await run_jobs()
        return [
            f"{message.payload.title} {message.payload.body}"
            for message in stand_ins.push_sender.messages
            if message.user_id == user.id and message.kind == kind
        ]

    return receive


async def test_new_order_notifies_staff(create_order_in_status, receive_pushes, merchant):
    order = await create_order_in_status("submitted")

    [text] = await receive_pushes(merchant, "submitted")

    assert order["number"] in text


@pytest.mark.parametrize("status", ["accepted", "ready"])
async def test_progress_notifies_customer(create_order_in_status, receive_pushes, customer, status):
    await create_order_in_status(status)

    assert len(await receive_pushes(customer, status)) == 1


async def test_refusal_sends_reason_and_releases_card(
    create_order_in_status, merchant_client, receive_pushes, customer
):
    order = await create_order_in_status("submitted", **CARD_PAYMENT)

    response = await post_action(merchant_client, order, "refuse", reason="Out of stock")

    [text] = await receive_pushes(customer, "refused")
    assert "Out of stock" in text
    assert response.json()["paymentStatus"] == "released"


async def test_arrival_gives_staff_plate_and_note(
    create_order_in_status,
    customer_client,
    merchant_client,
    receive_pushes,
    factory,
    customer,
    merchant,
):
    await factory.create_vehicle(customer, plate="AB-123-CD")
    order = await create_order_in_status("ready")

    await post_action(customer_client, order, "arrive", parkingNote="spot 4")

    order = await get_order(merchant_client, order)
    assert (order["vehicleSnapshot"]["plate"], order["parkingNote"]) == ("AB-123-CD", "spot 4")
    [text] = await receive_pushes(merchant, "arrived")
    assert "AB-123-CD" in text
    assert "spot 4" in text


async def test_expiry_notifies_customer(
    create_order_in_status, advance_clock, receive_pushes, customer
):
    await create_order_in_status("submitted")

    await advance_clock(minutes=15)

    assert len(await receive_pushes(customer, "expired")) == 1


async def test_acceptance_sends_confirmation_email(
    create_order_in_status, run_jobs, stand_ins, customer
):
    order = await create_order_in_status("accepted")

    await run_jobs()

    [email] = stand_ins.email_sender.emails
    assert email.to == customer.email
    assert order["number"] in email.text
    assert "Pain de campagne" in email.text
