from io import BytesIO

import pytest
from openpyxl import load_workbook

from auvolant.sales import export


@pytest.fixture
def export_sheet(merchant_client, shop):
    async def get(language="en"):
        response = await merchant_client.get(
            f"/shops/{shop.id}/sales/export", headers={"Accept-Language": language}
        )
        return load_workbook(BytesIO(response.raise_for_status().content)).active

    return get


async def test_row_holds_the_line_at_the_shop_local_time(create_sale, export_sheet):
    order = await create_sale()

    _, (placed_at, *values) = (await export_sheet()).values

    assert placed_at.isoformat() == "2027-01-13T12:00:00"
    assert values == [order["number"], "At the car", None, "Pain de campagne", 2, 4.5, 9]


async def test_unpaid_order_is_not_exported(create_sale, export_sheet):
    await create_sale(status="ready")

    assert (await export_sheet()).max_row == 1


async def test_titles_follow_the_request_language(export_sheet):
    sheet = await export_sheet("fr")

    assert [cell.value for cell in sheet[1]][:3] == ["Date", "Commande", "Paiement"]


async def test_item_named_like_a_formula_stays_text(create_sale, export_sheet, factory, category):
    await create_sale(sold_item=await factory.create_item(category, name="=1+1"))

    cell = (await export_sheet())["E2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


async def test_file_is_named_after_the_period(merchant_client, shop):
    response = await merchant_client.get(
        f"/shops/{shop.id}/sales/export", params={"period": "month"}
    )

    assert "sales-2027-01-01-2027-01-31.xlsx" in response.headers["Content-Disposition"]


async def test_period_above_the_row_limit_is_refused(
    create_sale, merchant_client, shop, monkeypatch
):
    monkeypatch.setattr(export, "MAX_ROW_COUNT", 1)
    await create_sale()
    await create_sale()

    response = await merchant_client.get(f"/shops/{shop.id}/sales/export")

    assert (response.status_code, response.json()["code"]) == (422, "export_too_large")
