import pytest

from tests.catalogue.helpers import build_xlsx, get_categories, get_items, get_prices, import_file

CLEAN_CSV = "nom;prix\r\nBœuf séché;6,90\r\n"
CLEAN_ROWS = [["nom", "prix"], ["Bœuf séché", 6.9]]

EQUIVALENT_FILES = {
    "excel_csv": CLEAN_CSV.encode("cp1252"),
    "excel_csv_utf8": CLEAN_CSV.encode("utf-8-sig"),
    "excel_unicode_text": CLEAN_CSV.replace(";", "\t").encode("utf-16"),
    "comma_separated": 'name,price\nBœuf séché,"6,90"\n',
    "decomposed_accents": "nom;prix\nBœuf se\u0301che\u0301;6,90",
    "control_characters": "nom;prix\r\nBœuf séché\x00;6,90\r\n\x1a",
    "separator_hint": f"sep=;\r\n{CLEAN_CSV}",
    "title_and_empty_rows": "Tarifs, janvier 2027\n\nPRIX TTC;Désignation\n;\n6,90;Bœuf séché\n\n",
    "title_of_two_cells": f"Boucherie Morel;Janvier\r\n{CLEAN_CSV}",
    "repeated_header": f"{CLEAN_CSV}nom;prix\r\n",
    "both_prices": "Libellé;Prix HT;Prix d'achat;Prix T.T.C. (€)\nBœuf séché;6,54;3;6,90",
    "xlsx": build_xlsx(CLEAN_ROWS),
    "xlsx_float_error": build_xlsx([["nom", "prix"], ["Bœuf séché", 2.3 * 3]]),
    "xlsx_with_margins": build_xlsx([["Tarifs"], [], *([None, *row] for row in CLEAN_ROWS)]),
    "xlsx_with_cover_sheet": build_xlsx([["Export de la caisse"]], CLEAN_ROWS),
}


@pytest.mark.parametrize("file_name", EQUIVALENT_FILES)
async def test_file_gives_the_same_item_as_the_clean_file(merchant_client, shop, file_name):
    report = (await import_file(merchant_client, shop, EQUIVALENT_FILES[file_name])).json()

    assert report["rejected"] == []
    assert await get_prices(merchant_client, shop) == [("Bœuf séché", 690)]


@pytest.mark.parametrize(
    "content",
    [
        "ID,Type,SKU,Name,Sale price,Regular price,Categories\n7,simple,B1,Brie,,6.5,Fromages",
        "Item Name,Variation Name,SKU,Description,Categories,Price\nBrie,Regular,B1,,Fromages,6.50",
        "Item name,Price,SKU,Barcode,Category\nBrie,6.50,B1,,Fromages",
        "Title,Type,Option1 Value,Variant SKU,Variant Price\nBrie,Fromages,Default Title,B1,6.50",
        "Réf.;Nom de l'article;Rayon;Prix de vente en euros\nB1;Brie;Fromages;6,50",
    ],
    ids=["woocommerce", "square", "sumup", "shopify", "french_till"],
)
async def test_known_export_needs_no_mapping(merchant_client, shop, content):
    await import_file(merchant_client, shop, content)

    [category] = await get_categories(merchant_client, shop)
    [item] = category["items"]
    assert category["name"] == "Fromages"
    assert (item["name"], item["reference"], item["priceCents"]) == ("Brie", "B1", 650)


async def test_variant_rows_take_the_name_of_their_product(merchant_client, shop):
    content = "Title,Option1 Value,Variant Price\nMiel,250 g,8.90\n,500 g,15.90\n"

    await import_file(merchant_client, shop, content)

    assert await get_prices(merchant_client, shop) == [
        ("Miel – 250 g", 890),
        ("Miel – 500 g", 1590),
    ]


async def test_html_description_becomes_text(merchant_client, shop):
    content = "Title,Body (HTML),Variant Price\nMiel,<p>Doux &amp; floral</p>,8.90"

    await import_file(merchant_client, shop, content)

    assert (await get_items(merchant_client, shop))[0]["description"] == "Doux & floral"


async def test_prices_padded_to_three_decimals_are_exact(merchant_client, shop):
    await import_file(merchant_client, shop, "product_name,price_eur\nThé,3.000\nVin,7.890")

    assert await get_prices(merchant_client, shop) == [("Thé", 300), ("Vin", 789)]


async def test_file_without_header_imports_with_a_mapping(merchant_client, shop):
    await import_file(merchant_client, shop, "Pain;1,30\nMiche;4", mapping={"name": 0, "price": 1})

    assert await get_prices(merchant_client, shop) == [("Pain", 130), ("Miche", 400)]


async def test_mapping_replaces_the_suggested_column(merchant_client, shop):
    content = "nom;prix;sur place\nCafé;1,50;2,20"

    await import_file(merchant_client, shop, content, mapping={"name": 0, "price": 2})

    assert await get_prices(merchant_client, shop) == [("Café", 220)]


async def test_columns_come_with_samples_and_suggested_fields(merchant_client, shop):
    response = await merchant_client.post(
        f"/shops/{shop.id}/catalogue/import/columns",
        files={"file": ("export", "Nom;Vide;Prix HT\nPain;;1,23\nMiche;;3,79")},
    )

    assert [list(column.values()) for column in response.json()["columns"]] == [
        [0, "Nom", ["Pain", "Miche"], False, "name"],
        [2, "Prix HT", ["1,23", "3,79"], True, None],
    ]
