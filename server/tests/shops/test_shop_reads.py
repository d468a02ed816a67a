from auvolant.shops.models import ShopStatus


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
