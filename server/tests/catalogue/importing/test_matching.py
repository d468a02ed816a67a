import asyncio

import pytest

from tests.catalogue.helpers import get_categories, get_items, get_prices, import_file

HEADER = "nom;prix;référence;ean;rayon\n"


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Jambon;3,20;J70", "Jambon blanc;3,40;J70"),
        ("Jambon;3,20;;0012345678905", "Jambon blanc;3,40;;12345678905"),
        ("Jambon;3,20", "Jambon;3,40;J70"),
        ("Éclair;3,20", "ECLAIR;3,40"),
        ("Jambon;3,20;;;Frais", "Jambon;3,40;;;Charcuterie"),
        ("Jambon;3,20;;3017620422003", "Jambon;3,40;;3,01762E+12"),
    ],
    ids=["reference", "barcode", "name", "name_without_accents", "moved", "rounded_barcode"],
)
async def test_second_import_updates_the_same_item(merchant_client, shop, first_line, second_line):
    await import_file(merchant_client, shop, HEADER + first_line)
    [first_item] = await get_items(merchant_client, shop)

    await import_file(merchant_client, shop, HEADER + second_line)

    [item] = await get_items(merchant_client, shop)
    assert (item["id"], item["priceCents"]) == (first_item["id"], 340)


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Savon;3,20;A", "Savon;3,40;B"),
        ("Savon;3,20;;1", "Savon;3,40;;2"),
        ("Pâte;3,20", "Pâté;3,40"),
    ],
    ids=["other_reference", "other_barcode", "other_accents"],
)
async def test_similar_product_is_a_new_item(merchant_client, shop, first_line, second_line):
    await import_file(merchant_client, shop, HEADER + first_line)

    await import_file(merchant_client, shop, HEADER + second_line)

    assert [price for _name, price in await get_prices(merchant_client, shop)] == [320, 340]


async def test_items_with_one_name_are_told_apart_by_category(merchant_client, shop):
    await import_file(merchant_client, shop, HEADER + "Nature;1;;;Yaourts\nNature;3;;;Crêpes")

    await import_file(merchant_client, shop, HEADER + "Nature;4;;;Crêpes\nNature;2;;;Yaourts")

    assert await get_prices(merchant_client, shop) == [("Nature", 200), ("Nature", 400)]


async def test_last_of_two_rows_for_one_product_wins(merchant_client, shop):
    content = HEADER + "Jambon;3,20;J70\nJambon;3,40;J70"

    [rejection] = (await import_file(merchant_client, shop, content)).json()["rejected"]

    assert (rejection["rowNumber"], rejection["duplicateRowNumber"]) == (2, 3)
    assert await get_prices(merchant_client, shop) == [("Jambon", 340)]


async def test_import_keeps_what_the_file_does_not_give(merchant_client, factory, shop, item):
    await factory.update(item, description="Au levain", allergens=["gluten"], available=False)
    [original_item] = await get_items(merchant_client, shop)

    await import_file(merchant_client, shop, "nom;prix;description\nPain de campagne;5;")

    assert await get_items(merchant_client, shop) == [original_item | {"priceCents": 500}]


async def test_new_item_without_category_goes_to_a_default_one(merchant_client, shop, item):
    await import_file(merchant_client, shop, "nom;prix\nMiche;4")

    categories = await get_categories(merchant_client, shop)
    assert [(entry["name"], len(entry["items"])) for entry in categories] == [
        ("Pains", 1),
        ("Divers", 1),
    ]


async def test_preview_sorts_rows_by_outcome(merchant_client, factory, shop, category, item):
    await factory.create_item(category, name="Baguette", price_cents=130)
    content = "nom;prix\nMiche;4\nPain de campagne;5\nBaguette;1,30\nFicelle;"

    report = (await import_file(merchant_client, shop, content, dry_run=True)).json()

    outcomes = ("new", "changed", "unchanged", "rejected")
    assert [[row["rowNumber"] for row in report[key]] for key in outcomes] == [[2], [3], [4], [5]]


async def test_preview_changes_nothing(merchant_client, shop, item):
    await import_file(merchant_client, shop, "nom;prix\nMiche;4\nPain de campagne;5", dry_run=True)

    assert await get_prices(merchant_client, shop) == [("Pain de campagne", 450)]


async def test_import_of_unchanged_prices_confirms_them(
    merchant_client, factory, clock, shop, item
):
    await import_file(merchant_client, shop, "nom;prix\nPain de campagne;4,50")

    assert (await factory.reload(shop)).prices_updated_at == clock.get_current_time()


async def test_simultaneous_imports_duplicate_nothing(merchant_client, shop):
    await asyncio.gather(
        *(import_file(merchant_client, shop, "nom;prix\nMiche;4") for _ in range(4))
    )

    assert await get_prices(merchant_client, shop) == [("Miche", 400)]
