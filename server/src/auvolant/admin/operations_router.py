from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from auvolant.admin import order_lookup, overview
from auvolant.admin.operations_schemas import OrderLookupResponse, OverviewResponse
from auvolant.auth.dependencies import OperatorCaller
from auvolant.dependencies import Context, ReadSession
from auvolant.http_caching import NOT_MODIFIED_RESPONSE, build_conditional_response, encode_body
from auvolant.orders.numbers import ORDER_NUMBER_LENGTH

PeriodDays = Annotated[int, Query(ge=1, le=30, description="The period, which ends now.")]
OrderNumber = Annotated[str, Path(pattern=f"^[A-Za-z0-9]{{{ORDER_NUMBER_LENGTH}}}$")]

router = APIRouter(tags=["admin"])


@router.get("/admin/overview", response_model=OverviewResponse, responses=NOT_MODIFIED_RESPONSE)
async def get_overview(
    request: Request,
    _caller: OperatorCaller,
    session: ReadSession,
    context: Context,
    days: PeriodDays = 7,
) -> Response:
    body = await overview.get_overview(session, timedelta(days=days), context.get_current_time())
    return build_conditional_response(request, encode_body(body.model_dump_json().encode()))


@router.get("/admin/orders/{number}")
async def look_up_order(
    number: OrderNumber, caller: OperatorCaller, session: ReadSession
) -> OrderLookupResponse:
    return await order_lookup.look_up_order(session, caller, number)
