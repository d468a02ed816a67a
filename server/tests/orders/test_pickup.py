from datetime import datetime, timedelta

import pytest

from tests.support.orders import get_field_errors, get_order, list_notifications, post_action


@pytest.mark.parametrize("status", ["accepted", "ready"])
async def test_staff_see_customer_eta(
    create_order_in_status, customer_client, merchant_client, clock, status
):
    order = await create_order_in_status(status)

    await post_action(customer_client, order, "eta", etaMinutes=10)

    eta_at = datetime.fromisoformat((await get_order(merchant_client, order))["etaAt"])
    assert eta_at == clock.get_current_time() + timedelta(minutes=10)


@pytest.mark.parametrize("status", ["submitted", "arrived", "handed_over"])
async def test_eta_in_other_status_is_conflict(create_order_in_status, customer_client, status):
    order = await create_order_in_status(status)

    response = await post_action(customer_client, order, "eta", etaMinutes=10)

    assert response.status_code == 409


async def test_eta_is_one_of_the_offered_values(create_order_in_status, customer_client):
    order = await create_order_in_status("ready")

    response = await post_action(customer_client, order, "eta", etaMinutes=7)

    assert get_field_errors(response) == [("etaMinutes", "literal_error")]


@pytest.mark.parametrize("wait_minutes", [0, 2, 5])
async def test_customer_sees_arrival_response(
    create_order_in_status, customer_client, merchant_client, wait_minutes
):
    order = await create_order_in_status("arrived")

    await post_action(merchant_client, order, "arrival-response", waitMinutes=wait_minutes)

    assert (await get_order(customer_client, order))["waitMinutes"] == wait_minutes


async def test_arrival_response_before_arrival_is_conflict(create_order_in_status, merchant_client):
    order = await create_order_in_status("ready")

    response = await post_action(merchant_client, order, "arrival-response", waitMinutes=0)

    assert response.status_code == 409


async def test_repeated_arrival_response_notifies_once(
    create_order_in_status, merchant_client, session, customer
):
    order = await create_order_in_status("arrived")

    await post_action(merchant_client, order, "arrival-response", waitMinutes=2)
    await post_action(merchant_client, order, "arrival-response", waitMinutes=2)

    assert len(await list_notifications(session, customer, "arrival_response")) == 1


async def test_staff_can_ask_for_two_more_minutes(create_order_in_status, merchant_client, clock):
    order = await create_order_in_status("arrived")
    await post_action(merchant_client, order, "arrival-response", waitMinutes=2)
    clock.advance(timedelta(minutes=2))

    response = await post_action(merchant_client, order, "arrival-response", waitMinutes=2)

    assert datetime.fromisoformat(response.json()["arrivalRespondedAt"]) == clock.get_current_time()


@pytest.mark.parametrize(("seconds", "reminder_count"), [(119, 0), (120, 1)])
async def test_unanswered_arrival_alerts_staff_after_two_minutes(
    create_order_in_status, advance_clock, session, merchant, seconds, reminder_count
):
    await create_order_in_status("arrived")

    await advance_clock(seconds=seconds)

    assert len(await list_notifications(session, merchant, "arrival_reminder")) == reminder_count


async def test_arrival_reminder_is_sent_once(
    create_order_in_status, advance_clock, session, merchant
):
    await create_order_in_status("arrived")

    await advance_clock(minutes=2)
    await advance_clock(minutes=2)

    assert len(await list_notifications(session, merchant, "arrival_reminder")) == 1


@pytest.mark.parametrize(
    ("action", "fields"),
    [("arrival-response", {"waitMinutes": 5}), ("handover", {"paymentCollected": True})],
)
async def test_answered_arrival_gets_no_reminder(
    create_order_in_status, merchant_client, advance_clock, session, merchant, action, fields
):
    order = await create_order_in_status("arrived")
    await post_action(merchant_client, order, action, **fields)

    await advance_clock(minutes=2)

    assert await list_notifications(session, merchant, "arrival_reminder") == []


async def test_staff_see_corrected_parking_note(
    create_order_in_status, customer_client, merchant_client
):
    order = await create_order_in_status("arrived")

    await customer_client.put(f"/orders/{order['id']}/parking-note", json={"parkingNote": "spot 5"})

    assert (await get_order(merchant_client, order))["parkingNote"] == "spot 5"


async def test_parking_note_after_handover_is_conflict(create_order_in_status, customer_client):
    order = await create_order_in_status("handed_over")

    response = await customer_client.put(
        f"/orders/{order['id']}/parking-note", json={"parkingNote": "spot 5"}
    )

    assert response.status_code == 409


async def test_packed_line_is_shared_between_devices(
    create_order_in_status, merchant_client, create_client, factory, shop
):
    colleague_client = await create_client(await factory.create_merchant(shop))
    order = await create_order_in_status("accepted")

    await merchant_client.patch(
        f"/orders/{order['id']}/lines/{order['lines'][0]['id']}", json={"packed": True}
    )

    assert (await get_order(colleague_client, order))["lines"][0]["packed"] is True


async def test_line_of_another_order_cannot_be_packed(create_order_in_status, merchant_client):
    order = await create_order_in_status("accepted")
    other_order = await create_order_in_status("accepted")

    response = await merchant_client.patch(
        f"/orders/{order['id']}/lines/{other_order['lines'][0]['id']}", json={"packed": True}
    )

    assert response.status_code == 404
