import pytest

from tests.support.orders import (
    CARD_PAYMENT,
    VEHICLE,
    get_field_errors,
    get_order,
    list_event_kinds,
    list_notifications,
    post_action,
)

ACTION_FIELDS = {
    "accept": {},
    "refuse": {"reason": "Out of stock"},
    "ready": {},
    "handover": {"paymentCollected": True},
    "cancel": {},
    "arrive": {"vehicle": VEHICLE},
}


@pytest.fixture
def send_action(customer_client, merchant_client):
    async def send(order, action):
        client = customer_client if action in ("cancel", "arrive") else merchant_client
        return await post_action(client, order, action, **ACTION_FIELDS[action])

    return send


async def test_order_records_each_step_in_its_history(create_order_in_status, session):
    order = await create_order_in_status("handed_over")

    assert await list_event_kinds(session, order) == [
        "submitted",
        "accepted",
        "ready",
        "arrived",
        "handed_over",
    ]


@pytest.mark.parametrize(
    ("status", "field"),
    [
        ("accepted", "acceptedAt"),
        ("ready", "readyAt"),
        ("arrived", "arrivedAt"),
        ("handed_over", "handedOverAt"),
    ],
)
async def test_transition_sets_its_timestamp(create_order_in_status, status, field):
    order = await create_order_in_status(status)

    assert order[field] == order["submittedAt"]


async def test_arrival_on_accepted_order_is_conflict(create_order_in_status, customer_client):
    order = await create_order_in_status("accepted")

    response = await post_action(customer_client, order, "arrive")

    assert response.status_code == 409
    assert response.json()["code"] == "invalid_transition"
    assert response.json()["details"] == {"status": "accepted", "isTerminated": False}
    assert (await get_order(customer_client, order))["status"] == "accepted"


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("submitted", "ready"),
        ("submitted", "arrive"),
        ("submitted", "handover"),
        ("accepted", "refuse"),
        ("accepted", "cancel"),
        ("accepted", "handover"),
        ("ready", "refuse"),
        ("ready", "cancel"),
        ("ready", "handover"),
        ("arrived", "refuse"),
        ("arrived", "cancel"),
        ("handed_over", "refuse"),
        ("handed_over", "cancel"),
    ],
)
async def test_invalid_transition_changes_nothing(
    create_order_in_status, send_action, merchant_client, status, action
):
    order = await create_order_in_status(status, **CARD_PAYMENT)
    order_before = await get_order(merchant_client, order)

    response = await send_action(order, action)

    assert response.status_code == 409
    assert await get_order(merchant_client, order) == order_before


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [("cancel", "accept"), ("cancel", "refuse"), ("refuse", "accept"), ("refuse", "cancel")],
)
async def test_final_status_allows_no_other_answer(
    create_order_in_status, send_action, first_action, second_action
):
    order = await create_order_in_status("submitted")
    await send_action(order, first_action)

    assert (await send_action(order, second_action)).status_code == 409


@pytest.mark.parametrize("action", ["accept", "ready", "arrive", "handover"])
async def test_repeated_call_returns_current_order_after_it_moved_on(
    create_order_in_status, send_action, session, action
):
    order = await create_order_in_status("handed_over")
    event_kinds = await list_event_kinds(session, order)

    response = await send_action(order, action)

    assert (response.status_code, response.json()["status"]) == (200, "handed_over")
    assert await list_event_kinds(session, order) == event_kinds


@pytest.mark.parametrize("action", ["cancel", "refuse"])
async def test_repeated_final_answer_returns_same_order(
    create_order_in_status, send_action, action
):
    order = await create_order_in_status("submitted")
    first_response = await send_action(order, action)

    second_response = await send_action(order, action)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


@pytest.mark.parametrize("reason", ["", "   ", "x" * 141])
async def test_refusal_requires_valid_reason(create_order_in_status, merchant_client, reason):
    order = await create_order_in_status("submitted")

    response = await post_action(merchant_client, order, "refuse", reason=reason)

    assert [field for field, _ in get_field_errors(response)] == ["reason"]


async def test_arrival_without_any_vehicle_asks_for_one(create_order_in_status, customer_client):
    order = await create_order_in_status("ready")

    response = await post_action(customer_client, order, "arrive", parkingNote="spot 4")

    assert get_field_errors(response) == [("vehicle", "missing")]
    assert (await get_order(customer_client, order))["status"] == "ready"


async def test_arrival_uses_vehicle_given_at_placement(create_order_in_status, customer_client):
    order = await create_order_in_status("ready", vehicle={"plate": "zz999zz", "colour": "red"})

    response = await post_action(customer_client, order, "arrive")

    assert response.json()["vehicleSnapshot"]["plate"] == "ZZ-999-ZZ"


async def test_vehicle_given_at_arrival_replaces_earlier_one(
    create_order_in_status, customer_client
):
    order = await create_order_in_status("ready", vehicle={"plate": "ZZ-999-ZZ", "colour": "red"})

    response = await post_action(customer_client, order, "arrive", vehicle=VEHICLE)

    assert response.json()["vehicleSnapshot"] == VEHICLE | {"model": None}


async def test_confirmed_handover_collects_payment_at_car(create_order_in_status, merchant_client):
    order = await create_order_in_status("arrived")

    response = await post_action(merchant_client, order, "handover", paymentCollected=True)

    assert response.json()["status"] == "handed_over"
    assert response.json()["paymentStatus"] == "collected_at_car"


async def test_pay_at_car_handover_requires_confirmation(create_order_in_status, merchant_client):
    order = await create_order_in_status("arrived")

    response = await post_action(merchant_client, order, "handover", paymentCollected=False)

    assert get_field_errors(response) == [("paymentCollected", "payment_not_collected")]
    assert (await get_order(merchant_client, order))["status"] == "arrived"


async def test_card_handover_needs_no_confirmation(create_order_in_status, merchant_client):
    order = await create_order_in_status("arrived", **CARD_PAYMENT)

    response = await post_action(merchant_client, order, "handover")

    assert response.json()["status"] == "handed_over"
    assert response.json()["paymentStatus"] == "captured"


async def test_open_order_of_suspended_shop_can_be_completed(
    create_order_in_status, send_action, factory, shop
):
    order = await create_order_in_status("submitted")
    await factory.update(shop, status="suspended")

    for action in ("accept", "ready", "arrive"):
        await send_action(order, action)
    response = await send_action(order, "handover")

    assert response.json()["status"] == "handed_over"


async def test_cancellation_notifies_each_staff_member(
    create_order_in_status, send_action, factory, shop, merchant, session
):
    colleague = await factory.create_merchant(shop)
    order = await create_order_in_status("submitted")

    await send_action(order, "cancel")

    assert len(await list_notifications(session, merchant, "cancelled")) == 1
    assert len(await list_notifications(session, colleague, "cancelled")) == 1
