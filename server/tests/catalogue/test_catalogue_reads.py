async def test_catalogue_groups_items_by_category_in_sort_order(
    customer_client, factory, shop, item
):
    await factory.create_category(shop, name="Viennoiseries", sort=-1)

    categories = (await customer_client.get(f"/shops/{shop.id}/catalogue")).json()["categories"]

    assert [(entry["name"], [row["name"] for row in entry["items"]]) for entry in categories] == [
        ("Viennoiseries", []),
        ("Pains", ["Pain de campagne"]),
    ]


async def test_catalogue_omits_deleted_item(customer_client, factory, shop, item, clock):
    await factory.update(item, deleted_at=clock.get_current_time())

    categories = (await customer_client.get(f"/shops/{shop.id}/catalogue")).json()["categories"]

    assert categories[0]["items"] == []
