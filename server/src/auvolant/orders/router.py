from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Query

from auvolant.auth.dependencies import (
    AnyCaller,
    CustomerCaller,
    MerchantCaller,
    MerchantOrOperatorCaller,
    require_role,
)
from auvolant.auth.sessions import Caller
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.orders import acceptance, pickup, placement, queries, transitions
from auvolant.orders.access import build_order_response
from auvolant.orders.errors import OrderErrorResponse
from auvolant.orders.schemas import (
    AcceptOrderRequest,
    ArrivalResponseRequest,
    ArriveRequest,
    BoardResponse,
    EtaRequest,
    HandoverRequest,
    OrderListQuery,
    OrderListResponse,
    OrderResponse,
    PackLineRequest,
    ParkingNoteRequest,
    PlaceOrderRequest,
    RefuseOrderRequest,
    TerminateOrderRequest,
)
from auvolant.users.models import Role

CustomerOrMerchantCaller = Annotated[Caller, Depends(require_role(Role.CUSTOMER, Role.MERCHANT))]
IdempotencyKey = Annotated[
    str, Header(alias="Idempotency-Key", min_length=1, max_length=200, pattern=r"^[ -~]+$")
]

CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {
    409: {"model": OrderErrorResponse, "description": "The current state does not allow it."}
}
PAYMENT_RESPONSES: dict[int | str, dict[str, Any]] = {
    402: {"model": OrderErrorResponse, "description": "The card payment failed."},
    **CONFLICT_RESPONSE,
}

router = APIRouter(tags=["orders"])


@router.get("/orders/{id}")
async def get_order(id: UUID, caller: AnyCaller, context: Context) -> OrderResponse:
    return await queries.get_order(context.database, id, caller)


@router.get("/orders")
async def list_orders(
    parameters: Annotated[OrderListQuery, Query()],
    caller: CustomerOrMerchantCaller,
    session: ReadSession,
) -> OrderListResponse:
    return await queries.list_orders(session, caller, parameters)


@router.get("/shops/{id}/board")
async def get_board(
    id: UUID, caller: MerchantCaller, session: ReadSession, context: Context
) -> BoardResponse:
    return await queries.load_board(session, caller, id, context.get_current_time())


@router.post("/orders", status_code=201, responses=PAYMENT_RESPONSES)
async def place_order(
    body: PlaceOrderRequest,
    idempotency_key: IdempotencyKey,
    caller: CustomerCaller,
    session: WriteSession,
    context: Context,
) -> OrderResponse:
    order = await placement.place_order(
        context, session, placement.Placement(caller, idempotency_key, body)
    )
    return build_order_response(order, caller)


@router.post("/orders/{id}/accept", responses=PAYMENT_RESPONSES)
async def accept_order(
    id: UUID,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
    body: AcceptOrderRequest | None = None,
) -> OrderResponse:
    order = await acceptance.accept_order(
        context, session, caller, id, body or AcceptOrderRequest()
    )
    return build_order_response(order, caller)


@router.post("/orders/{id}/ready", responses=CONFLICT_RESPONSE)
async def mark_order_ready(
    id: UUID, caller: MerchantCaller, session: WriteSession, context: Context
) -> OrderResponse:
    order = await transitions.mark_order_ready(context, session, caller, id)
    return build_order_response(order, caller)


@router.post("/orders/{id}/arrive", responses=CONFLICT_RESPONSE)
async def announce_arrival(
    id: UUID,
    caller: CustomerCaller,
    session: WriteSession,
    context: Context,
    body: ArriveRequest | None = None,
) -> OrderResponse:
    order = await transitions.announce_arrival(
        context, session, caller, id, body or ArriveRequest()
    )
    return build_order_response(order, caller)


@router.post("/orders/{id}/handover", responses=CONFLICT_RESPONSE)
async def hand_over_order(
    id: UUID,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
    body: HandoverRequest | None = None,
) -> OrderResponse:
    order = await transitions.hand_over_order(
        context, session, caller, id, body or HandoverRequest()
    )
    return build_order_response(order, caller)


@router.post("/orders/{id}/refuse", responses=CONFLICT_RESPONSE)
async def refuse_order(
    id: UUID,
    body: RefuseOrderRequest,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
) -> OrderResponse:
    order = await transitions.refuse_order(context, session, caller, id, body.reason)
    return build_order_response(order, caller)


@router.post("/orders/{id}/cancel", responses=CONFLICT_RESPONSE)
async def cancel_order(
    id: UUID, caller: CustomerCaller, session: WriteSession, context: Context
) -> OrderResponse:
    order = await transitions.cancel_order(context, session, caller, id)
    return build_order_response(order, caller)


@router.post("/orders/{id}/terminate", responses=CONFLICT_RESPONSE)
async def terminate_order(
    id: UUID,
    body: TerminateOrderRequest,
    caller: MerchantOrOperatorCaller,
    session: WriteSession,
    context: Context,
) -> OrderResponse:
    order = await transitions.terminate_order(context, session, caller, id, body)
    return build_order_response(order, caller)


@router.post("/orders/{id}/eta", responses=CONFLICT_RESPONSE)
async def share_eta(
    id: UUID, body: EtaRequest, caller: CustomerCaller, session: WriteSession, context: Context
) -> OrderResponse:
    order = await pickup.share_eta(context, session, caller, id, body.eta_minutes)
    return build_order_response(order, caller)


@router.post("/orders/{id}/arrival-response", responses=CONFLICT_RESPONSE)
async def respond_to_arrival(
    id: UUID,
    body: ArrivalResponseRequest,
    caller: MerchantCaller,
    session: WriteSession,
    context: Context,
) -> OrderResponse:
    order = await pickup.respond_to_arrival(context, session, caller, id, body.wait_minutes)
    return build_order_response(order, caller)


@router.put("/orders/{id}/parking-note", responses=CONFLICT_RESPONSE)
async def correct_parking_note(
    id: UUID, body: ParkingNoteRequest, caller: CustomerCaller, session: WriteSession
) -> OrderResponse:
    order = await pickup.correct_parking_note(session, caller, id, body.parking_note)
    return build_order_response(order, caller)


@router.patch("/orders/{id}/lines/{lineId}", responses=CONFLICT_RESPONSE)
async def set_line_packed(
    id: UUID,
    line_id: Annotated[UUID, Path(alias="lineId")],
    body: PackLineRequest,
    caller: MerchantCaller,
    session: WriteSession,
) -> OrderResponse:
    order = await pickup.set_line_packed(session, caller, id, line_id, body.packed)
    return build_order_response(order, caller)
