import asyncio
from datetime import timedelta

from auvolant.shops.models import ShopStatus
from tests.support.databases import record_statements


async def test_shop_list_is_empty_before_operator_adds_shop(customer_client):
    assert (await customer_client.get("/shops")).json() == {"items": []}


async def test_shop_list_omits_suspended_shop(customer_client, factory, shop):
    await factory.create_shop(status=ShopStatus.SUSPENDED)

    response = await customer_client.get("/shops")

    assert [entry["id"] for entry in response.json()["items"]] == [str(shop.id)]


async def test_suspended_shop_is_not_found_for_customer(customer_client, factory, shop):
    await factory.update(shop, status=ShopStatus.SUSPENDED)

    assert (await customer_client.get(f"/shops/{shop.id}")).status_code == 404


async def test_suspended_shop_is_visible_to_its_staff(merchant_client, factory, shop):
    await factory.update(shop, status=ShopStatus.SUSPENDED)

    assert (await merchant_client.get(f"/shops/{shop.id}")).json()["closedReason"] == "suspended"


async def test_unchanged_shop_list_answers_not_modified(customer_client, shop):
    etag = (await customer_client.get("/shops")).headers["ETag"]

    response = await customer_client.get("/shops", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_adding_favourite_shop_twice_lists_it_once(customer_client, shop):
    await customer_client.put(f"/me/favourite-shops/{shop.id}")
    await customer_client.put(f"/me/favourite-shops/{shop.id}")

    assert (await customer_client.get("/me/favourite-shops")).json() == {"shopIds": [str(shop.id)]}


async def test_removed_favourite_shop_is_not_listed(customer_client, shop):
    await customer_client.put(f"/me/favourite-shops/{shop.id}")

    await customer_client.delete(f"/me/favourite-shops/{shop.id}")

    assert (await customer_client.get("/me/favourite-shops")).json() == {"shopIds": []}


async def test_shop_list_shows_edit_at_once(customer_client, merchant_client, shop):
    await customer_client.get("/shops")

    await merchant_client.patch(f"/shops/{shop.id}", json={"acceptingOrders": False})

    assert (await customer_client.get("/shops")).json()["items"][0]["isOpen"] is False


async def test_shop_list_shows_end_of_pause_at_once(customer_client, factory, shop, clock):
    await factory.update(shop, paused_until=clock.get_current_time() + timedelta(seconds=5))
    await customer_client.get("/shops")

    clock.advance(timedelta(seconds=5))

    assert (await customer_client.get("/shops")).json()["items"][0]["isOpen"] is True


async def test_simultaneous_shop_lists_load_shops_once(customer_client, shop, database):
    with record_statements(database) as statements:
        await asyncio.gather(*(customer_client.get("/shops") for _ in range(5)))

    assert sum("ORDER BY shops.name" in statement for statement in statements) == 1
