"""The status changes other than acceptance and expiry. A repeated call changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError
from auvolant.orders.changes import (
    apply_transition,
    check_transition,
    record_event,
    require_status,
)
from auvolant.orders.expiry import reset_expiry_count
from auvolant.orders.locking import lock_order
from auvolant.orders.models import (
    Order,
    OrderEventKind,
    PaymentStatus,
    TerminationReason,
)
from auvolant.orders.release import finish_release, request_release
from auvolant.orders.schemas import ArriveRequest, HandoverRequest, TerminateOrderRequest
from auvolant.orders.status import OrderStatus, has_reached_status
from auvolant.orders.vehicles import find_last_vehicle, use_vehicle
from auvolant.users.models import PaymentMethod


async def refuse_order(
    context: ServerContext, session: AsyncSession, caller: Caller, order_id: UUID, reason: str
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if not has_reached_status(order.status, OrderStatus.REFUSED):
        order.refuse_reason = reason
        request_release(order, current_time)
        await apply_transition(session, order, OrderStatus.REFUSED, caller.user_id, current_time)
        reset_expiry_count(order.shop)
    await session.commit()
    await finish_release(context, session, order)
    return order


async def cancel_order(
    context: ServerContext, session: AsyncSession, caller: Caller, order_id: UUID
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if not has_reached_status(order.status, OrderStatus.CANCELLED):
        request_release(order, current_time)
        await apply_transition(session, order, OrderStatus.CANCELLED, caller.user_id, current_time)
    await session.commit()
    await finish_release(context, session, order)
    return order


async def mark_order_ready(
    context: ServerContext, session: AsyncSession, caller: Caller, order_id: UUID
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if not has_reached_status(order.status, OrderStatus.READY):
        await apply_transition(session, order, OrderStatus.READY, caller.user_id, current_time)
    await session.commit()
    return order


async def announce_arrival(
    context: ServerContext,
    session: AsyncSession,
    caller: Caller,
    order_id: UUID,
    request: ArriveRequest,
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if not has_reached_status(order.status, OrderStatus.ARRIVED):
        check_transition(order, OrderStatus.ARRIVED)
        vehicle = order.vehicle_snapshot
        if request.vehicle:
            vehicle = await use_vehicle(session, caller.user_id, request.vehicle, current_time)
        elif vehicle is None:
            vehicle = await find_last_vehicle(session, caller.user_id)
        if vehicle is None:
            message = "vehicle is required when neither the order nor the customer has one"
            raise InvalidFieldError("vehicle", "missing", message)
        order.vehicle_snapshot = vehicle
        order.parking_note = request.parking_note or None
        await apply_transition(session, order, OrderStatus.ARRIVED, caller.user_id, current_time)
    await session.commit()
    return order


def _record_payment_at_car(order: Order, is_payment_collected: bool | None) -> None:
    if order.payment_method is not PaymentMethod.PAY_AT_CAR:
        return
    if not is_payment_collected:
        message = (
            f"Order {order.number} has paymentMethod=pay_at_car, expected paymentCollected=true"
        )
        raise InvalidFieldError("paymentCollected", "payment_not_collected", message)
    order.payment_status = PaymentStatus.COLLECTED_AT_CAR


async def hand_over_order(
    context: ServerContext,
    session: AsyncSession,
    caller: Caller,
    order_id: UUID,
    request: HandoverRequest,
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if not has_reached_status(order.status, OrderStatus.HANDED_OVER):
        check_transition(order, OrderStatus.HANDED_OVER)
        _record_payment_at_car(order, request.payment_collected)
        await apply_transition(
            session, order, OrderStatus.HANDED_OVER, caller.user_id, current_time
        )
    await session.commit()
    return order


async def terminate_order(
    context: ServerContext,
    session: AsyncSession,
    caller: Caller,
    order_id: UUID,
    request: TerminateOrderRequest,
) -> Order:
    """Close a stuck order and keep its status."""
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    if order.termination_reason is not request.reason:
        require_status(order, OrderStatus.ACCEPTED, OrderStatus.READY, OrderStatus.ARRIVED)
        if request.reason is TerminationReason.COLLECTED_INSIDE:
            if request.refund:
                message = "refund=true is not allowed with reason=collected_inside"
                raise InvalidFieldError("refund", "refund_not_allowed", message)
            _record_payment_at_car(order, request.payment_collected)
        elif request.reason is TerminationReason.CANNOT_FULFIL or request.refund:
            request_release(order, current_time)
        order.termination_reason = request.reason
        order.terminated_at = order.closed_at = current_time
        await record_event(session, order, OrderEventKind.TERMINATED, caller.user_id, current_time)
    await session.commit()
    await finish_release(context, session, order)
    return order
