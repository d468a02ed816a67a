from datetime import datetime

import pytest

from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    create_order,
    get_field_errors,
    post_action,
    post_order,
)

TUESDAY_HOURS = [
    {"day": 2, "open": "07:00", "close": "13:00"},
    {"day": 2, "open": "15:30", "close": "19:30"},
]


@pytest.fixture(autouse=True)
async def open_shop_on_tuesday_morning(factory, shop, clock):
    clock.set_current_time(datetime.fromisoformat("2027-01-12T10:00+01:00"))
    await factory.update(shop, hours=TUESDAY_HOURS, preparation_minutes=10)


async def test_pickup_can_be_later_today_after_the_break(customer_client, item):
    order = await create_order(customer_client, item, pickupAt="2027-01-12T16:00:00+01:00")

    assert order["pickupAt"] == "2027-01-12T15:00:00Z"


@pytest.mark.parametrize(
    ("pickup_at", "code"),
    [
        ("2027-01-12T09:59:00+01:00", "pickup_in_past"),
        ("0001-01-01T00:00:00+01:00", "pickup_in_past"),
        ("2027-01-12T13:00:00+01:00", "pickup_outside_hours"),
        ("2027-01-19T10:00:00+01:00", "pickup_not_today"),
        ("9999-12-31T23:59:00-01:00", "pickup_not_today"),
        ("2027-01-12T11:00:00", "timezone_aware"),
    ],
)
async def test_invalid_pickup_time_is_refused(customer_client, item, pickup_at, code):
    response = await post_order(customer_client, build_order_body((item, 1), pickupAt=pickup_at))

    assert get_field_errors(response) == [("pickupAt", code)]


async def test_ready_time_follows_usual_preparation_time(create_order_in_status):
    order = await create_order_in_status("accepted")

    assert order["expectedReadyAt"] == "2027-01-12T09:10:00Z"


async def test_staff_adjust_preparation_time(create_order_in_status, merchant_client):
    order = await create_order_in_status("submitted")

    response = await post_action(merchant_client, order, "accept", preparationMinutes=25)

    assert response.json()["expectedReadyAt"] == "2027-01-12T09:25:00Z"


async def test_ready_time_is_not_before_chosen_pickup_time(create_order_in_status):
    order = await create_order_in_status("accepted", pickupAt="2027-01-12T16:00:00+01:00")

    assert order["expectedReadyAt"] == "2027-01-12T15:00:00Z"


async def test_tendered_note_gives_change_to_bring(customer_client, item):
    order = await create_order(customer_client, item, carPaymentMethod="cash", tenderedCents=2000)

    assert order["changeCents"] == 1100


async def test_card_at_car_has_no_change(customer_client, item):
    order = await create_order(customer_client, item, carPaymentMethod="card")

    assert (order["carPaymentMethod"], order["changeCents"]) == ("card", None)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"carPaymentMethod": "cash", "tenderedCents": 500}, ("tenderedCents", "below_total")),
        ({"carPaymentMethod": "card", "tenderedCents": 2000}, ("tenderedCents", "not_applicable")),
        ({"carPaymentMethod": "cash", **CARD_PAYMENT}, ("carPaymentMethod", "not_applicable")),
    ],
)
async def test_inconsistent_car_payment_is_refused(customer_client, item, fields, expected_error):
    response = await post_order(customer_client, build_order_body((item, 2), **fields))

    assert get_field_errors(response) == [expected_error]
