from datetime import timedelta

import pytest

from auvolant.orders.queries import MAX_BOARD_ORDER_COUNT
from tests.support.databases import record_statements
from tests.support.orders import create_order, get_order, list_orders, post_action


async def list_board_ids(merchant_client, shop):
    response = await merchant_client.get(f"/shops/{shop.id}/board")
    return [order["id"] for order in response.json()["items"]]


async def test_order_carries_stopping_point(create_order_in_status, factory, shop):
    await factory.update(
        shop, pickup_instructions="Devant le porche", pickup_lat=48.1, pickup_lng=2.2
    )

    order_shop = (await create_order_in_status("ready"))["shop"]

    assert order_shop["pickupInstructions"] == "Devant le porche"
    assert (order_shop["pickupLat"], order_shop["pickupLng"]) == (48.1, 2.2)


@pytest.mark.parametrize(("status", "phone"), [("arrived", "+33199001234"), ("handed_over", None)])
async def test_staff_see_phone_only_while_order_is_active(
    create_order_in_status, merchant_client, status, phone
):
    order = await get_order(merchant_client, await create_order_in_status(status))

    assert order["customer"] == {"firstName": "Camille", "phone": phone, "language": "en"}


async def test_operator_does_not_see_phone(create_order_in_status, operator_client):
    order = await get_order(operator_client, await create_order_in_status("submitted"))

    assert order["customer"]["phone"] is None


async def test_customer_lists_only_own_orders(customer_client, create_client, factory, item):
    order = await create_order(customer_client, item)
    await create_order(await create_client(await factory.create_user()), item)

    assert await list_orders(customer_client) == [order]


async def test_staff_list_only_their_shop_orders(customer_client, merchant_client, factory, item):
    other_item = await factory.create_item(
        await factory.create_category(await factory.create_shop())
    )
    order = await create_order(customer_client, item)
    await create_order(customer_client, other_item)

    assert [listed["id"] for listed in await list_orders(merchant_client)] == [order["id"]]


@pytest.mark.parametrize(("active", "status"), [(True, "ready"), (False, "handed_over")])
async def test_list_filters_active_or_past(create_order_in_status, customer_client, active, status):
    await create_order_in_status("ready")
    await create_order_in_status("handed_over")

    orders = await list_orders(customer_client, active=active)

    assert [order["status"] for order in orders] == [status]


async def test_list_starts_with_newest_order(customer_client, item, clock):
    older_order = await create_order(customer_client, item)
    clock.advance(timedelta(seconds=1))
    newer_order = await create_order(customer_client, item)

    assert await list_orders(customer_client) == [newer_order, older_order]


async def test_pages_cover_orders_placed_at_same_instant(customer_client, item):
    for _ in range(4):
        await create_order(customer_client, item)

    first_page = (await customer_client.get("/orders", params={"limit": 2})).json()
    second_page = (
        await customer_client.get(
            "/orders", params={"limit": 2, "cursor": first_page["nextCursor"]}
        )
    ).json()

    assert first_page["items"] + second_page["items"] == await list_orders(customer_client)
    assert second_page["nextCursor"] is None


async def test_board_lists_active_orders_oldest_first(
    create_order_in_status, merchant_client, shop, clock
):
    ready_order = await create_order_in_status("ready")
    clock.advance(timedelta(seconds=1))
    new_order = await create_order_in_status("submitted")
    await create_order_in_status("handed_over")

    assert await list_board_ids(merchant_client, shop) == [ready_order["id"], new_order["id"]]


async def test_full_board_shows_a_new_order(
    customer_client, merchant_client, shop, item, clock, settings, monkeypatch
):
    monkeypatch.setattr(settings, "max_open_orders_per_customer", MAX_BOARD_ORDER_COUNT + 1)
    for _ in range(MAX_BOARD_ORDER_COUNT):
        await create_order(customer_client, item)
    clock.advance(timedelta(seconds=1))

    new_order = await create_order(customer_client, item)

    assert new_order["id"] in await list_board_ids(merchant_client, shop)


@pytest.mark.parametrize(("status", "action"), [("submitted", "refuse"), ("ready", "terminate")])
async def test_closed_order_leaves_board(
    create_order_in_status, merchant_client, shop, status, action
):
    order = await create_order_in_status(status)

    await post_action(merchant_client, order, action, reason="no_show")

    assert await list_board_ids(merchant_client, shop) == []


@pytest.mark.parametrize(("seconds", "recorded_seconds"), [(59, 0), (60, 60)])
async def test_board_records_that_it_is_online_once_a_minute(
    merchant_client, factory, shop, clock, seconds, recorded_seconds
):
    start_time = clock.get_current_time()
    await list_board_ids(merchant_client, shop)
    clock.advance(timedelta(seconds=seconds))

    await list_board_ids(merchant_client, shop)

    seen_at = (await factory.reload(shop)).board_seen_at
    assert seen_at == start_time + timedelta(seconds=recorded_seconds)


async def test_order_read_takes_one_statement_after_authentication(customer_client, item, database):
    order = await create_order(customer_client, item)

    with record_statements(database) as statements:
        await get_order(customer_client, order)

    assert len(statements) == 2


@pytest.mark.parametrize("path", ["/orders", "/shops/{shop_id}/board"])
async def test_statement_count_does_not_grow_with_orders(
    customer_client, merchant_client, shop, item, database, path
):
    await create_order(customer_client, item)
    with record_statements(database) as one_order_statements:
        await merchant_client.get(path.format(shop_id=shop.id))
    for _ in range(5):
        await create_order(customer_client, item)

    with record_statements(database) as six_order_statements:
        await merchant_client.get(path.format(shop_id=shop.id))

    assert len(six_order_statements) == len(one_order_statements)
