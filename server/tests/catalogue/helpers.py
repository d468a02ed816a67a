import json
from io import BytesIO

from openpyxl import Workbook


async def get_categories(client, shop):
    return (await client.get(f"/shops/{shop.id}/catalogue")).json()["categories"]


async def get_items(client, shop):
    return [item for category in await get_categories(client, shop) for item in category["items"]]


async def get_prices(client, shop):
    return [(item["name"], item["priceCents"]) for item in await get_items(client, shop)]


def get_error_fields(response):
    assert response.status_code == 422
    return [field["field"] for field in response.json()["fields"]]


def build_xlsx(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def import_file(client, shop, content, *, mapping=None, dry_run=False):
    """`content` is the file's bytes, or its text, which is sent as UTF-8."""
    return await client.post(
        f"/shops/{shop.id}/catalogue/import",
        params={"dryRun": dry_run} | ({"mapping": json.dumps(mapping)} if mapping else {}),
        files={"file": ("export", content)},
    )
