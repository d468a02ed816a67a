import pytest

from auvolant.admin.partner_queries import PAGE_SIZE
from auvolant.shops.models import ShopStatus
from tests.support.databases import record_statements

NEW_SHOP = {"name": "Chez Louis", "category": "cheese", "address": "3 rue Mercière, 69002 Lyon"}


async def list_names(client, **params):
    response = await client.get("/admin/shops", params=params)
    return [partner["name"] for partner in response.json()["items"]]


async def test_created_shop_is_listed_for_customers_at_geocoded_position(
    operator_client, customer_client
):
    addresses = await operator_client.get("/addresses", params={"query": NEW_SHOP["address"]})
    match = addresses.json()["items"][0]

    response = await operator_client.post("/admin/shops", json=NEW_SHOP)

    assert response.status_code == 201
    [listed_shop] = (await customer_client.get("/shops")).json()["items"]
    assert (listed_shop["lat"], listed_shop["lng"]) == (match["lat"], match["lng"])


async def test_placed_pin_overrides_geocoding(operator_client):
    body = NEW_SHOP | {"lat": 45.7631, "lng": 4.8322}

    created_shop = (await operator_client.post("/admin/shops", json=body)).json()

    assert (created_shop["lat"], created_shop["lng"]) == (45.7631, 4.8322)


async def test_address_without_match_creates_no_shop(operator_client):
    response = await operator_client.post("/admin/shops", json=NEW_SHOP | {"address": "Xyzville"})

    assert response.json()["fields"][0]["code"] == "address_not_found"
    assert await list_names(operator_client) == []


async def test_shop_above_the_limit_is_refused(operator_client, shop, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_shop_count", 1)

    response = await operator_client.post("/admin/shops", json=NEW_SHOP)

    assert (response.status_code, response.json()["code"]) == (409, "shop_limit_reached")
    assert await list_names(operator_client) == [shop.name]


@pytest.mark.parametrize(
    ("address", "expected_zone"),
    [("20000 Ajaccio", "Europe/Paris"), ("97400 Saint-Denis", "Indian/Reunion")],
)
async def test_time_zone_follows_address(operator_client, address, expected_zone):
    response = await operator_client.post("/admin/shops", json=NEW_SHOP | {"address": address})

    assert response.json()["timeZone"] == expected_zone


async def test_suspension_hides_shop_from_customers(operator_client, customer_client, shop):
    await operator_client.post(f"/admin/shops/{shop.id}/suspend")

    assert (await customer_client.get("/shops")).json()["items"] == []


async def test_staff_see_suspension_reason(operator_client, merchant_client, shop):
    await operator_client.post(f"/admin/shops/{shop.id}/suspend", json={"reason": "Works"})

    assert (await merchant_client.get(f"/shops/{shop.id}")).json()["suspensionReason"] == "Works"


async def test_reactivation_clears_suspension(operator_client, factory, shop):
    await factory.update(shop, status=ShopStatus.SUSPENDED, suspension_reason="Works")

    updated_shop = (await operator_client.post(f"/admin/shops/{shop.id}/reactivate")).json()

    assert (updated_shop["status"], updated_shop["suspensionReason"]) == ("active", None)


@pytest.mark.parametrize("query", ["epicerie", "TRÔNE épi", "75012"])
async def test_search_matches_name_or_address_without_accents(
    operator_client, factory, shop, query
):
    await factory.create_shop(name="Épicerie du Trône", address="4 avenue du Trône, 75012 Paris")

    assert await list_names(operator_client, query=query) == ["Épicerie du Trône"]


async def test_search_treats_percent_sign_as_text(operator_client, shop):
    assert await list_names(operator_client, query="%") == []


async def test_status_filter_keeps_counts_of_both_statuses(operator_client, factory, shop):
    await factory.create_shop(name="Chez Louis", status=ShopStatus.SUSPENDED)

    page = (await operator_client.get("/admin/shops", params={"status": "suspended"})).json()

    assert [partner["name"] for partner in page["items"]] == ["Chez Louis"]
    assert (page["activeCount"], page["suspendedCount"]) == (1, 1)


async def test_cursor_continues_after_last_shop_of_page(operator_client, factory):
    for index in range(PAGE_SIZE + 1):
        await factory.create_shop(name=f"Shop {index:03}")
    cursor = (await operator_client.get("/admin/shops")).json()["nextCursor"]

    assert await list_names(operator_client, cursor=cursor) == [f"Shop {PAGE_SIZE:03}"]


async def test_list_shows_staff_count_and_whether_shop_has_items(operator_client, merchant, item):
    [partner] = (await operator_client.get("/admin/shops")).json()["items"]

    assert (partner["staffCount"], partner["hasItems"]) == (1, True)


async def test_list_query_count_does_not_grow_with_shops(operator_client, factory, database, shop):
    with record_statements(database) as statements_for_one_shop:
        await operator_client.get("/admin/shops")
    for _ in range(5):
        await factory.create_merchant(await factory.create_shop())

    with record_statements(database) as statements_for_six_shops:
        await operator_client.get("/admin/shops")

    assert len(statements_for_six_shops) == len(statements_for_one_shop)


async def test_removed_staff_member_is_signed_out_at_once(
    operator_client, merchant_client, merchant, shop
):
    await operator_client.delete(f"/admin/shops/{shop.id}/staff/{merchant.id}")

    assert (await merchant_client.get(f"/shops/{shop.id}")).status_code == 401


async def test_removed_staff_member_can_be_invited_again(operator_client, merchant, shop):
    await operator_client.delete(f"/admin/shops/{shop.id}/staff/{merchant.id}")

    response = await operator_client.post(
        f"/admin/shops/{shop.id}/invitations", json={"email": merchant.email}
    )

    assert response.status_code == 201


async def test_staff_removal_does_not_reach_customer(operator_client, factory, customer, shop):
    response = await operator_client.delete(f"/admin/shops/{shop.id}/staff/{customer.id}")

    assert response.status_code == 404
    assert (await factory.reload(customer)).email == customer.email
