import pytest

from auvolant.catalogue.limits import MAX_CATEGORY_COUNT
from auvolant.catalogue.models import Category
from tests.catalogue.helpers import get_categories, get_error_fields
from tests.support.orders import create_order, get_order


@pytest.fixture
async def second_category(factory, shop):
    return await factory.create_category(shop, name="Gâteaux", sort=1)


async def get_outline(client, shop):
    return [
        (category["name"], [item["name"] for item in category["items"]])
        for category in await get_categories(client, shop)
    ]


async def test_new_category_is_last(merchant_client, shop, category):
    response = await merchant_client.post(f"/shops/{shop.id}/categories", json={"name": "Boissons"})

    assert response.status_code == 201
    assert await get_outline(merchant_client, shop) == [("Pains", []), ("Boissons", [])]


async def test_category_beyond_the_limit_is_refused(merchant_client, session, shop):
    session.add_all(
        Category(shop_id=shop.id, name=f"Rayon {index}", sort=index)
        for index in range(MAX_CATEGORY_COUNT)
    )
    await session.flush()

    response = await merchant_client.post(f"/shops/{shop.id}/categories", json={"name": "Boissons"})

    assert response.json()["code"] == "catalogue_full"


async def test_renamed_category_keeps_its_items(merchant_client, shop, category, item):
    await merchant_client.patch(f"/categories/{category.id}", json={"name": "Au levain"})

    assert await get_outline(merchant_client, shop) == [("Au levain", ["Pain de campagne"])]


async def test_categories_follow_the_given_order(merchant_client, shop, category, second_category):
    await merchant_client.put(
        f"/shops/{shop.id}/category-order",
        json={"categoryIds": [str(second_category.id), str(category.id)]},
    )

    assert await get_outline(merchant_client, shop) == [("Gâteaux", []), ("Pains", [])]


async def test_items_follow_the_given_order(merchant_client, factory, shop, category, item):
    second_item = await factory.create_item(category, name="Tourte", sort=1)

    await merchant_client.put(
        f"/categories/{category.id}/item-order",
        json={"itemIds": [str(second_item.id), str(item.id)]},
    )

    assert await get_outline(merchant_client, shop) == [("Pains", ["Tourte", "Pain de campagne"])]


async def test_order_that_omits_a_category_is_refused(
    merchant_client, shop, category, second_category
):
    response = await merchant_client.put(
        f"/shops/{shop.id}/category-order", json={"categoryIds": [str(second_category.id)]}
    )

    assert response.json()["code"] == "catalogue_changed"
    assert await get_outline(merchant_client, shop) == [("Pains", []), ("Gâteaux", [])]


async def test_empty_category_is_deleted_without_options(merchant_client, shop, category):
    await merchant_client.delete(f"/categories/{category.id}")

    assert await get_outline(merchant_client, shop) == []


async def test_category_with_items_is_not_deleted_without_options(
    merchant_client, shop, category, item
):
    response = await merchant_client.delete(f"/categories/{category.id}")

    assert response.json()["code"] == "category_not_empty"
    assert await get_outline(merchant_client, shop) == [("Pains", ["Pain de campagne"])]


async def test_items_of_deleted_category_move_to_the_end_of_another(
    merchant_client, factory, shop, category, second_category, item
):
    await factory.create_item(second_category, name="Tarte")

    await merchant_client.delete(
        f"/categories/{category.id}", params={"moveItemsTo": str(second_category.id)}
    )

    assert await get_outline(merchant_client, shop) == [("Gâteaux", ["Tarte", "Pain de campagne"])]


async def test_items_cannot_move_to_the_deleted_category(merchant_client, category, item):
    response = await merchant_client.delete(
        f"/categories/{category.id}", params={"moveItemsTo": str(category.id)}
    )

    assert get_error_fields(response) == ["moveItemsTo"]


async def test_items_deleted_with_their_category_keep_their_rows(
    merchant_client, factory, clock, shop, category, item
):
    await merchant_client.delete(f"/categories/{category.id}", params={"deleteItems": True})

    assert await get_outline(merchant_client, shop) == []
    assert (await factory.reload(item)).deleted_at == clock.get_current_time()


async def test_deleting_a_category_and_its_items_keeps_past_orders(
    merchant_client, customer_client, category, item
):
    order = await create_order(customer_client, item)

    await merchant_client.delete(f"/categories/{category.id}", params={"deleteItems": True})

    assert await get_order(customer_client, order) == order
