"""What the customer and staff tell each other between two status changes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import NotFoundError
from auvolant.orders.changes import publish_order_change, record_event, require_status
from auvolant.orders.locking import lock_order
from auvolant.orders.models import Order, OrderEventKind
from auvolant.orders.status import ACTIVE_STATUSES, OrderStatus

# The same arrival response within this time is a retry or a colleague's tap, not a new promise.
ARRIVAL_RESPONSE_REPEAT_WINDOW = timedelta(seconds=30)


async def share_eta(
    context: ServerContext, session: AsyncSession, caller: Caller, order_id: UUID, eta_minutes: int
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    require_status(order, OrderStatus.ACCEPTED, OrderStatus.READY)
    order.eta_minutes = eta_minutes
    order.eta_at = current_time + timedelta(minutes=eta_minutes)
    await record_event(session, order, OrderEventKind.ETA_SHARED, caller.user_id, current_time)
    await session.commit()
    return order


async def respond_to_arrival(
    context: ServerContext, session: AsyncSession, caller: Caller, order_id: UUID, wait_minutes: int
) -> Order:
    order = await lock_order(session, order_id, caller)
    current_time = context.get_current_time()
    require_status(order, OrderStatus.ARRIVED)
    is_repeat = (
        order.arrival_responded_at is not None
        and current_time - order.arrival_responded_at < ARRIVAL_RESPONSE_REPEAT_WINDOW
        and order.wait_minutes == wait_minutes
    )
    if not is_repeat:
        order.wait_minutes = wait_minutes
        order.arrival_responded_at = current_time
        kind = OrderEventKind.ARRIVAL_RESPONSE
        await record_event(session, order, kind, caller.user_id, current_time)
    await session.commit()
    return order


async def correct_parking_note(
    session: AsyncSession, caller: Caller, order_id: UUID, parking_note: str | None
) -> Order:
    order = await lock_order(session, order_id, caller)
    require_status(order, OrderStatus.ARRIVED)
    order.parking_note = parking_note or None
    await publish_order_change(session, order)
    await session.commit()
    return order


async def set_line_packed(
    session: AsyncSession, caller: Caller, order_id: UUID, line_id: UUID, is_packed: bool
) -> Order:
    order = await lock_order(session, order_id, caller)
    line = next((line for line in order.lines if line.id == line_id), None)
    if line is None:
        raise NotFoundError(f"Order {order.number} has no line with id={line_id}")
    require_status(order, *ACTIVE_STATUSES)
    line.packed = is_packed
    await publish_order_change(session, order)
    await session.commit()
    return order
