from tests.fakes.payment_gateway import DECLINE_TOKEN
from tests.support.orders import (
    CARD_PAYMENT,
    build_order_body,
    get_field_errors,
    list_ledger,
    list_orders,
    post_order,
)


async def test_placement_requires_idempotency_key(customer_client, item):
    response = await customer_client.post("/orders", json=build_order_body((item, 1)))

    assert get_field_errors(response) == [("Idempotency-Key", "missing")]


async def test_retry_after_lost_response_makes_one_order_and_one_hold(
    customer_client, item, gateway
):
    body = build_order_body((item, 2), **CARD_PAYMENT)
    first_response = await post_order(customer_client, body, "key-1")

    second_response = await post_order(customer_client, body, "key-1")

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert len(await list_orders(customer_client)) == 1
    assert await list_ledger(gateway) == [("authorised", 900)]


async def test_retry_with_new_payment_token_returns_same_order(customer_client, item):
    body = build_order_body((item, 2), **CARD_PAYMENT)
    order = (await post_order(customer_client, body, "key-1")).json()

    response = await post_order(customer_client, body | {"paymentToken": DECLINE_TOKEN}, "key-1")

    assert response.json()["id"] == order["id"]


async def test_retry_returns_order_after_shop_closed_and_price_changed(
    customer_client, factory, shop, item
):
    body = build_order_body((item, 2))
    order = (await post_order(customer_client, body, "key-1")).json()
    await factory.update(shop, accepting_orders=False)
    await factory.update(item, price_cents=500)

    response = await post_order(customer_client, body, "key-1")

    assert response.json()["id"] == order["id"]


async def test_retry_with_other_lines_names_existing_order(customer_client, item):
    order = (await post_order(customer_client, build_order_body((item, 2)), "key-1")).json()

    response = await post_order(customer_client, build_order_body((item, 3)), "key-1")

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_conflict")
    assert response.json()["details"] == {"orderId": order["id"]}


async def test_key_is_scoped_to_customer(customer_client, create_client, factory, item):
    other_client = await create_client(await factory.create_user())
    order = (await post_order(customer_client, build_order_body((item, 2)), "key-1")).json()

    response = await post_order(other_client, build_order_body((item, 2)), "key-1")

    assert response.status_code == 201
    assert response.json()["id"] != order["id"]


async def test_key_of_declined_attempt_can_be_used_again(customer_client, item):
    body = build_order_body((item, 2), **CARD_PAYMENT)
    await post_order(customer_client, body | {"paymentToken": DECLINE_TOKEN}, "key-1")

    response = await post_order(customer_client, body, "key-1")

    assert response.status_code == 201
