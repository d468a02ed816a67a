from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from auvolant.auth.dependencies import MerchantCaller, RequestLanguage
from auvolant.dependencies import Context, ReadSession
from auvolant.orders.schemas import OrderListResponse
from auvolant.sales import export, history, summary
from auvolant.sales.periods import get_date_range
from auvolant.sales.schemas import OrderHistoryQuery, SalesQuery, SalesResponse
from auvolant.shops.access import require_shop_staff
from auvolant.shops.queries import get_visible_shop
from auvolant.spreadsheets.responses import SpreadsheetResponse

router = APIRouter(tags=["sales"])


@router.get("/shops/{id}/sales")
async def get_sales(
    id: UUID,
    parameters: Annotated[SalesQuery, Query()],
    caller: MerchantCaller,
    session: ReadSession,
    context: Context,
) -> SalesResponse:
    require_shop_staff(caller, id)
    shop = await get_visible_shop(session, caller, id)
    return await summary.summarize_sales(session, shop, parameters, context.get_current_time())


@router.get("/shops/{id}/sales/orders")
async def search_order_history(
    id: UUID,
    parameters: Annotated[OrderHistoryQuery, Query()],
    caller: MerchantCaller,
    session: ReadSession,
) -> OrderListResponse:
    require_shop_staff(caller, id)
    return await history.search_orders(session, caller, parameters)


@router.get("/shops/{id}/sales/export", response_class=SpreadsheetResponse)
async def export_sales(
    id: UUID,
    parameters: Annotated[SalesQuery, Query()],
    caller: MerchantCaller,
    language: RequestLanguage,
    session: ReadSession,
    context: Context,
) -> SpreadsheetResponse:
    require_shop_staff(caller, id)
    shop = await get_visible_shop(session, caller, id)
    date_range = get_date_range(
        shop, parameters.period, parameters.periods_ago, context.get_current_time()
    )
    content = await export.export_sales(session, shop, date_range, language)
    return SpreadsheetResponse(content, f"sales-{date_range.start_date}-{date_range.end_date}.xlsx")
