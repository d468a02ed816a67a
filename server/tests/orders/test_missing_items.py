import pytest

from tests.fakes.payment_gateway import GatewayFault
from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    get_field_errors,
    get_order,
    list_ledger,
    list_notifications,
    post_action,
    post_order,
)


@pytest.fixture
def create_two_line_order(customer_client, factory, category, item):
    """Returns an order of 2 × 120 and 1 × 450 cents that allows missing items."""

    async def create(first_price_cents=120, **fields):
        baguette = await factory.create_item(
            category, name="Baguette", price_cents=first_price_cents
        )
        body = build_order_body((baguette, 2), (item, 1), allowMissingItems=True) | fields
        return (await post_order(customer_client, body)).json()

    return create


@pytest.fixture
def accept_quantities(merchant_client):
    async def accept(order, *quantities):
        lines = [
            {"lineId": line["id"], "acceptedQty": quantity}
            for line, quantity in zip(order["lines"], quantities, strict=True)
        ]
        return await post_action(merchant_client, order, "accept", lines=lines)

    return accept


async def test_total_follows_accepted_quantities(
    create_two_line_order, accept_quantities, customer_client
):
    order = await create_two_line_order()

    await accept_quantities(order, 2, 0)

    order = await get_order(customer_client, order)
    assert [(line["qty"], line["acceptedQty"]) for line in order["lines"]] == [(2, 2), (1, 0)]
    assert (order["totalCents"], order["orderedTotalCents"]) == (240, 690)


async def test_only_accepted_items_are_charged(create_two_line_order, accept_quantities, gateway):
    order = await create_two_line_order(**CARD_PAYMENT)

    await accept_quantities(order, 2, 0)

    assert await list_ledger(gateway) == [("captured", 240)]


async def test_customer_is_told_about_missing_items(
    create_two_line_order, accept_quantities, session, customer
):
    order = await create_two_line_order()

    await accept_quantities(order, 2, 0)

    [notification] = await list_notifications(session, customer, "accepted")
    assert notification.parameters["has_missing_items"] is True
    assert notification.parameters["receipt_lines"] == [
        {"name": "Baguette", "quantity": 2, "amount_cents": 240}
    ]


async def test_change_follows_accepted_total(create_two_line_order, accept_quantities):
    order = await create_two_line_order(carPaymentMethod="cash", tenderedCents=1000)

    response = await accept_quantities(order, 2, 0)

    assert response.json()["changeCents"] == 760


async def test_missing_items_need_customer_consent(create_two_line_order, accept_quantities):
    order = await create_two_line_order(allowMissingItems=False)

    response = await accept_quantities(order, 2, 0)

    assert get_field_errors(response) == [("lines", "missing_items_not_allowed")]


@pytest.mark.parametrize(
    ("quantities", "expected_error"),
    [
        ((0, 0), ("lines", "nothing_accepted")),
        ((2, 2), ("lines.1.acceptedQty", "above_ordered_qty")),
    ],
)
async def test_invalid_quantities_change_nothing(
    create_two_line_order, accept_quantities, customer_client, quantities, expected_error
):
    order = await create_two_line_order()

    response = await accept_quantities(order, *quantities)

    assert get_field_errors(response) == [expected_error]
    assert await get_order(customer_client, order) == order


async def test_line_of_another_order_is_refused(create_two_line_order, merchant_client):
    order = await create_two_line_order()
    other_line = (await create_two_line_order())["lines"][0]

    response = await post_action(
        merchant_client, order, "accept", lines=[{"lineId": other_line["id"], "acceptedQty": 1}]
    )

    assert get_field_errors(response) == [("lines.0.lineId", "unknown_line")]


async def test_card_total_under_gateway_minimum_is_refused(
    create_two_line_order, accept_quantities, gateway
):
    order = await create_two_line_order(first_price_cents=20, **CARD_PAYMENT)

    response = await accept_quantities(order, 2, 0)

    assert get_field_errors(response) == [("lines", "below_minimum_amount")]
    assert await list_ledger(gateway) == [("authorised", 490)]


async def test_retried_acceptance_keeps_quantities_of_open_capture(
    create_two_line_order, accept_quantities, gateway
):
    order = await create_two_line_order(**CARD_PAYMENT)
    gateway.faults["capture"] = GatewayFault.LOST_RESPONSE
    await accept_quantities(order, 2, 0)
    gateway.faults.clear()

    response = await accept_quantities(order, 2, 1)

    assert response.json()["totalCents"] == 240
    assert await list_ledger(gateway) == [("captured", 240)]
