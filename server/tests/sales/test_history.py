from datetime import datetime

import pytest

from tests.support.orders import create_order


@pytest.fixture
def search_orders(merchant_client, shop):
    async def search(**parameters):
        response = await merchant_client.get(f"/shops/{shop.id}/sales/orders", params=parameters)
        return response.raise_for_status().json()

    return search


def list_ids(page):
    return [order["id"] for order in page["items"]]


async def test_search_finds_an_order_number_typed_in_lower_case(create_sale, search_orders):
    order = await create_sale()
    await create_sale()

    assert list_ids(await search_orders(query=order["number"].lower())) == [order["id"]]


async def test_search_finds_a_first_name_without_its_accent(
    create_sale, search_orders, factory, create_client, item
):
    await create_sale()
    client = await create_client(await factory.create_user(first_name="Chloé"))
    order = await create_order(client, item)

    assert list_ids(await search_orders(query="chloe")) == [order["id"]]


async def test_search_finds_a_plate_typed_without_hyphens(create_sale, search_orders):
    order = await create_sale()

    assert list_ids(await search_orders(query="ab 123cd")) == [order["id"]]


async def test_search_treats_wildcards_as_text(create_sale, search_orders):
    await create_sale()

    assert list_ids(await search_orders(query="%")) == []


async def test_cursor_continues_a_search_with_older_orders(create_sale, search_orders):
    older_order = await create_sale(placed_at=datetime.fromisoformat("2027-01-12T10:00+01:00"))
    newer_order = await create_sale()

    first_page = await search_orders(query="camille", limit=1)
    last_page = await search_orders(query="camille", limit=1, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(last_page) == [newer_order["id"], older_order["id"]]
    assert last_page["nextCursor"] is None
