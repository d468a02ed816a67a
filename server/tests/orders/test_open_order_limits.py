from tests.support.orders import build_order_body, create_order, post_action, post_order


async def test_customer_cannot_exceed_open_order_limit(customer_client, item):
    for _ in range(10):
        await create_order(customer_client, item)

    response = await post_order(customer_client, build_order_body((item, 1)))

    assert (response.status_code, response.json()["code"]) == (409, "too_many_open_orders")
    assert response.json()["details"] == {"limit": 10}


async def test_past_order_does_not_count_towards_customer_limit(customer_client, item):
    orders = [await create_order(customer_client, item) for _ in range(10)]
    await post_action(customer_client, orders[0], "cancel")

    response = await post_order(customer_client, build_order_body((item, 1)))

    assert response.status_code == 201


async def test_shop_at_its_cap_takes_no_order(customer_client, factory, shop, item):
    await factory.update(shop, max_open_orders=1)
    await create_order(customer_client, item)

    response = await post_order(customer_client, build_order_body((item, 1)))

    assert (response.status_code, response.json()["code"]) == (409, "shop_busy")


async def test_handover_frees_a_slot_of_the_shop(
    create_order_in_status, customer_client, factory, shop, item
):
    await factory.update(shop, max_open_orders=1)
    await create_order_in_status("handed_over")

    response = await post_order(customer_client, build_order_body((item, 1)))

    assert response.status_code == 201
