from tests.support.databases import record_statements
from tests.support.orders import VEHICLE, advance_order, create_order


async def get_export(client):
    return (await client.get("/me/export")).raise_for_status().json()


async def test_export_holds_profile_with_vehicles(customer_client, factory, customer):
    await factory.create_vehicle(customer)

    export = await get_export(customer_client)

    assert export["user"] == (await customer_client.get("/me")).json()


async def test_export_holds_own_orders_only(customer_client, create_client, factory, item):
    order = await create_order(customer_client, item, vehicle=VEHICLE)
    await create_order(await create_client(await factory.create_user()), item)

    assert (await get_export(customer_client))["orders"] == [order]


async def test_export_holds_favourite_shops(customer_client, shop):
    await customer_client.put(f"/me/favourite-shops/{shop.id}")

    export = await get_export(customer_client)

    assert export["favouriteShops"] == [{"id": str(shop.id), "name": "Maison Garnier"}]


async def test_export_holds_notifications(customer_client, merchant_client, item):
    order = await create_order(customer_client, item)
    await advance_order(customer_client, merchant_client, order, "accepted")

    notifications = (await get_export(customer_client))["notifications"]

    assert [(entry["kind"], entry["orderId"]) for entry in notifications] == [
        ("accepted", order["id"])
    ]


async def test_export_holds_devices(customer_client):
    await customer_client.put("/me/push-token", json={"token": "device-1", "platform": "ios"})

    devices = (await get_export(customer_client))["devices"]

    assert [device["pushToken"] for device in devices] == ["device-1"]


async def test_export_of_staff_member_holds_no_customer_data(
    customer_client, merchant_client, customer, item
):
    order = await create_order(customer_client, item)
    await advance_order(customer_client, merchant_client, order, "arrived")

    export_text = (await merchant_client.get("/me/export")).raise_for_status().text

    assert customer.first_name not in export_text
    assert VEHICLE["plate"] not in export_text


async def test_export_query_count_is_constant(customer_client, item, database):
    await create_order(customer_client, item)
    with record_statements(database) as statements_for_one_order:
        await get_export(customer_client)
    for _ in range(4):
        await create_order(customer_client, item)

    with record_statements(database) as statements_for_five_orders:
        await get_export(customer_client)

    assert len(statements_for_five_orders) == len(statements_for_one_order)
