"""Accepts an order. A card order becomes `accepted` only once its capture has succeeded."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError
from auvolant.orders.changes import (
    apply_transition,
    check_transition,
    publish_order_change,
    record_event,
)
from auvolant.orders.expiry import expire_order, is_overdue, reset_expiry_count
from auvolant.orders.locking import lock_order
from auvolant.orders.models import Order, OrderEventKind, PaymentStatus
from auvolant.orders.release import finish_release
from auvolant.orders.schemas import AcceptOrderRequest
from auvolant.orders.status import OrderStatus, has_reached_status
from auvolant.payments.errors import CaptureDeclinedError, CapturePendingError
from auvolant.payments.gateway_calls import (
    RETRY_DELAY,
    GatewayResult,
    capture_payment,
    check_card_amount,
)


class Acceptance(BaseModel):
    actor_id: UUID
    quantities_by_line_id: dict[UUID, int]
    total_cents: int
    preparation_minutes: int


def _build_acceptance(order: Order, caller: Caller, request: AcceptOrderRequest) -> Acceptance:
    ordered_quantities = {line.id: line.qty for line in order.lines}
    quantities = ordered_quantities.copy()
    for index, line in enumerate(request.lines or []):
        if line.line_id not in ordered_quantities:
            message = f"Order {order.number} has no line with id={line.line_id}"
            raise InvalidFieldError(f"lines.{index}.lineId", "unknown_line", message)
        if line.accepted_qty > ordered_quantities[line.line_id]:
            message = (
                f"acceptedQty={line.accepted_qty} exceeds qty={ordered_quantities[line.line_id]}"
            )
            raise InvalidFieldError(f"lines.{index}.acceptedQty", "above_ordered_qty", message)
        quantities[line.line_id] = line.accepted_qty

    if quantities != ordered_quantities and not order.allow_missing_items:
        message = f"Order {order.number} has allowMissingItems=false"
        raise InvalidFieldError("lines", "missing_items_not_allowed", message)
    if not any(quantities.values()):
        raise InvalidFieldError("lines", "nothing_accepted", "Every acceptedQty is 0")

    preparation_minutes = request.preparation_minutes
    if preparation_minutes is None:
        preparation_minutes = order.shop.preparation_minutes
    return Acceptance(
        actor_id=caller.user_id,
        quantities_by_line_id=quantities,
        total_cents=sum(line.unit_price_cents * quantities[line.id] for line in order.lines),
        preparation_minutes=preparation_minutes,
    )


async def _apply_acceptance(
    session: AsyncSession, order: Order, acceptance: Acceptance, current_time: datetime
) -> None:
    for line in order.lines:
        line.accepted_qty = acceptance.quantities_by_line_id[line.id]
    order.total_cents = acceptance.total_cents
    prepared_at = current_time + timedelta(minutes=acceptance.preparation_minutes)
    order.expected_ready_at = max(prepared_at, order.pickup_at or prepared_at)
    await apply_transition(session, order, OrderStatus.ACCEPTED, acceptance.actor_id, current_time)
    reset_expiry_count(order.shop)


async def accept_order(
    context: ServerContext,
    session: AsyncSession,
    caller: Caller,
    order_id: UUID,
    request: AcceptOrderRequest,
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if has_reached_status(order.status, OrderStatus.ACCEPTED):
        return order
    if is_overdue(order, current_time):
        await expire_order(session, order, current_time)
        await session.commit()
        await finish_release(context, session, order)
    check_transition(order, OrderStatus.ACCEPTED)

    acceptance = _build_acceptance(order, caller, request)
    if order.payment_ref is None:
        await _apply_acceptance(session, order, acceptance, current_time)
        await session.commit()
        return order

    # An open intent may already be captured, so its quantities and amount stay as they are.
    if order.pending_acceptance is None:
        check_card_amount(context, acceptance.total_cents, field="lines")
        order.pending_acceptance = acceptance.model_dump(mode="json")
        order.capture_decline_reason = None
        order.payment_retry_at = current_time + RETRY_DELAY
    await session.commit()

    result = await finish_capture(context, session, order, order.payment_ref)
    if has_reached_status(order.status, OrderStatus.ACCEPTED):
        return order
    check_transition(order, OrderStatus.ACCEPTED)
    if result.decline_reason:
        raise CaptureDeclinedError(result.decline_reason)
    raise CapturePendingError


async def finish_capture(
    context: ServerContext, session: AsyncSession, order: Order, payment_ref: str
) -> GatewayResult:
    """Carry out the committed capture intent of `order`, and refresh `order` with the outcome."""
    intent = order.pending_acceptance
    acceptance = Acceptance.model_validate(intent)
    result = await capture_payment(context, payment_ref, acceptance.total_cents)

    order = await lock_order(session, order.id)
    current_time = context.get_current_time()
    # A cancellation, refusal or expiry that came first has won, and releases the money itself.
    if order.status is OrderStatus.SUBMITTED:
        if result.is_successful:
            _close_capture_intent(order)
            order.capture_decline_reason = None
            order.payment_status = PaymentStatus.CAPTURED
            await _apply_acceptance(session, order, acceptance, current_time)
        elif result.decline_reason and order.pending_acceptance == intent:
            _close_capture_intent(order)
            order.capture_decline_reason = result.decline_reason
            await record_event(session, order, OrderEventKind.CAPTURE_DECLINED, None, current_time)
        else:
            await publish_order_change(session, order)
    await session.commit()
    return result


def _close_capture_intent(order: Order) -> None:
    order.pending_acceptance = None
    order.payment_retry_at = None
