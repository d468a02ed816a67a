from tests.catalogue.helpers import get_items, import_file
from tests.support.databases import record_statements


async def count_import_statements(client, database, shop, row_count):
    rows = (
        f"Article {row_count}-{index};1;{index % 2 or ''};Rayon {row_count}-{index % 5}"
        for index in range(row_count)
    )
    with record_statements(database) as statements:
        await import_file(client, shop, "\n".join(["nom;prix;description;rayon", *rows]))
        await get_items(client, shop)
    return len(statements)


async def test_statement_count_of_an_import_and_a_read_is_constant(merchant_client, database, shop):
    small_count = await count_import_statements(merchant_client, database, shop, row_count=2)

    large_count = await count_import_statements(merchant_client, database, shop, row_count=500)

    assert large_count == small_count
