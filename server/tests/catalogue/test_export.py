from io import BytesIO

import pytest
from openpyxl import load_workbook

from auvolant.catalogue.models import Allergen
from auvolant.users.models import Language
from tests.catalogue.helpers import get_items, import_file

ITEM_VALUES = [
    {"name": "=1+1", "price_cents": 435, "description": 'Ligne 1\nLigne "2"; <3'},
    {"name": "Bœuf séché", "price_cents": 123450, "reference": "007", "barcode": "0012345678905"},
    {"name": "Vin", "net_quantity": 0.75, "net_quantity_unit": "l", "age_restricted": True},
    {"name": "Plateau", "allergens": list(Allergen), "available": False},
    {"name": "Eau", "allergens": [], "price_cents": 95},
    {"name": "Eau", "allergens": None, "price_cents": 120},
]


@pytest.fixture
async def varied_items(factory, category):
    for sort, values in enumerate(ITEM_VALUES):
        await factory.create_item(category, sort=sort, **values)


async def export_catalogue(client, shop):
    return (await client.get(f"/shops/{shop.id}/catalogue/export")).content


async def test_item_named_as_a_formula_stays_text(merchant_client, factory, shop, category):
    await factory.create_item(category, name="=1+1")

    cell = load_workbook(BytesIO(await export_catalogue(merchant_client, shop))).active["A2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.usefixtures("varied_items")
@pytest.mark.parametrize("language", Language)
async def test_export_imports_back_unchanged(create_client, factory, shop, language):
    client = await create_client(await factory.create_merchant(shop, language=language))

    report = (await import_file(client, shop, await export_catalogue(client, shop))).json()

    assert len(report["unchanged"]) == len(ITEM_VALUES)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("values", ITEM_VALUES)
async def test_export_recreates_a_deleted_item(
    create_client, factory, shop, category, language, values
):
    client = await create_client(await factory.create_merchant(shop, language=language))
    item = await factory.create_item(category, **values)
    [original_item] = await get_items(client, shop)
    content = await export_catalogue(client, shop)
    await client.delete(f"/items/{item.id}")

    await import_file(client, shop, content)

    [recreated_item] = await get_items(client, shop)
    assert recreated_item == original_item | {"id": recreated_item["id"]}


async def test_export_of_a_sold_out_item_does_not_switch_it_off_later(
    merchant_client, advance_clock, shop, item
):
    await merchant_client.post(f"/items/{item.id}/sold-out-today")
    content = await export_catalogue(merchant_client, shop)
    await advance_clock(days=2)

    await import_file(merchant_client, shop, content)

    assert (await get_items(merchant_client, shop))[0]["available"] is True
