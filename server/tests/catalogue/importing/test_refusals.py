from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from auvolant.catalogue.importing.service import MAX_FILE_BYTES
from auvolant.catalogue.limits import MAX_CATEGORY_COUNT
from auvolant.spreadsheets.reader import MAX_EXPANDED_BYTES, MAX_ROW_COUNT
from tests.catalogue.helpers import (
    build_xlsx,
    get_categories,
    get_error_fields,
    get_prices,
    import_file,
)


def build_archive(member_content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", member_content)
    return output.getvalue()


def build_csv_with_categories(category_count):
    rows = (f"Pain;1;Rayon {index}" for index in range(category_count))
    return "\n".join(["nom;prix;rayon", *rows])


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        (lambda: b"", "empty_spreadsheet"),
        (lambda: "nom;prix\n", "empty_spreadsheet"),
        (lambda: "Chose;Combien\nPain;1,30", "missing_column"),
        (lambda: "Nom;Prix d'achat\nPain;0,40", "missing_column"),
        (lambda: "Nom;Prix HT\nPain;1,23", "price_excludes_tax"),
        (lambda: "Nom;Prix de vente H.T.\nPain;1,23", "price_excludes_tax"),
        (lambda: "Name *;Price tax excluded;Unit price\nPain;1.23;4.92", "price_excludes_tax"),
        (lambda: 'nom;prix\n"Pain;1,30\nMiche;4', "malformed_csv"),
        (lambda: bytes(range(32)) * 100, "unsupported_spreadsheet"),
        (lambda: build_xlsx([["nom", "prix"]])[:1000], "unsupported_spreadsheet"),
        (lambda: bytes(MAX_FILE_BYTES + 1), "payload_too_large"),
        (lambda: build_archive(bytes(MAX_EXPANDED_BYTES + 1)), "spreadsheet_too_large"),
        (lambda: "nom;prix\n" + "Pain;1\n" * (MAX_ROW_COUNT + 1), "too_many_rows"),
        (lambda: build_archive(b"<row></row>" * MAX_ROW_COUNT * 2), "too_many_rows"),
        (lambda: build_csv_with_categories(MAX_CATEGORY_COUNT + 1), "catalogue_full"),
    ],
)
async def test_refused_file_changes_nothing(merchant_client, shop, build_content, code):
    response = await import_file(merchant_client, shop, build_content())

    assert response.json()["code"] == code
    assert await get_categories(merchant_client, shop) == []


async def test_price_without_tax_cannot_be_mapped_by_hand(merchant_client, shop):
    response = await import_file(
        merchant_client, shop, "Nom;Prix HT\nPain;1,23", mapping={"name": 0, "price": 1}
    )

    assert response.json()["code"] == "price_excludes_tax"


async def test_negative_column_index_is_refused(merchant_client, shop):
    response = await import_file(merchant_client, shop, "nom;prix\nPain;1", mapping={"name": -1})

    assert get_error_fields(response) == ["mapping"]


@pytest.mark.parametrize(
    ("line", "cause", "field"),
    [
        (";1,30", "missing_value", "name"),
        ("Miche;", "missing_value", "price"),
        ("Miche;variable", "invalid_value", "price"),
        ("Miche;-2", "invalid_value", "price"),
        ("Miche;1,234", "ambiguous_price", "price"),
        ("Miche;0", "price_out_of_range", "price"),
        (f"{'x' * 121};4", "too_long", "name"),
        ("Miche;4;poivre", "invalid_value", "allergens"),
        ("Miche;4;;250", "invalid_value", "netQuantity"),
        ("Miche;4;;;50", "extra_cells", None),
        ("TOTAL;125,40", "total_row", None),
    ],
)
async def test_bad_row_is_reported_and_others_are_imported(
    merchant_client, shop, line, cause, field
):
    content = f"nom;prix;allergènes;contenance\n\nPain;1,30\n{line}"

    [rejection] = (await import_file(merchant_client, shop, content)).json()["rejected"]

    assert (rejection["rowNumber"], rejection["cause"], rejection["field"]) == (4, cause, field)
    assert await get_prices(merchant_client, shop) == [("Pain", 130)]
