"""Writes a change with its history entry, notification and live event, in one transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, insert
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.events.messages import NOTIFY_STATEMENT, EventType, encode_event, publish_event
from auvolant.notifications.models import NotificationKind
from auvolant.notifications.outbox import (
    INSERT_NOTIFICATIONS_STATEMENT,
    NotificationDraft,
    NotificationParameters,
    ReceiptLine,
    build_notification_values,
)
from auvolant.orders.errors import InvalidTransitionError
from auvolant.orders.models import Order, OrderEvent, OrderEventKind
from auvolant.orders.status import ACTIVE_STATUSES, PREVIOUS_STATUS, OrderStatus
from auvolant.users.models import PaymentMethod

CUSTOMER_NOTIFIED_EVENTS = {
    OrderEventKind.ACCEPTED,
    OrderEventKind.REFUSED,
    OrderEventKind.READY,
    OrderEventKind.EXPIRED,
    OrderEventKind.TERMINATED,
    OrderEventKind.ARRIVAL_RESPONSE,
}
STAFF_NOTIFIED_EVENTS = {
    OrderEventKind.SUBMITTED,
    OrderEventKind.CANCELLED,
    OrderEventKind.ARRIVED,
    OrderEventKind.ARRIVAL_REMINDER,
}

# The history entry, the notifications and the live event share one round trip.
_RECORD_EVENT_STATEMENT = NOTIFY_STATEMENT.add_cte(
    insert(OrderEvent)
    .values(
        order_id=bindparam("event_order_id"),
        kind=bindparam("event_kind"),
        actor_id=bindparam("event_actor_id"),
        created_at=bindparam("event_created_at"),
    )
    .cte("history")
)
_RECORD_NOTIFIED_EVENT_STATEMENT = _RECORD_EVENT_STATEMENT.add_cte(
    INSERT_NOTIFICATIONS_STATEMENT.cte("outbox")
)


def require_status(order: Order, *expected_statuses: OrderStatus) -> None:
    if order.terminated_at or order.status not in expected_statuses:
        raise InvalidTransitionError(order, expected_statuses)


def check_transition(order: Order, status: OrderStatus) -> None:
    require_status(order, PREVIOUS_STATUS[status])


async def apply_transition(
    session: AsyncSession,
    order: Order,
    status: OrderStatus,
    actor_id: UUID | None,
    current_time: datetime,
) -> None:
    """Move the locked `order` to `status`. Does not commit."""
    check_transition(order, status)
    order.status = status
    match status:
        case OrderStatus.ACCEPTED:
            order.accepted_at = current_time
        case OrderStatus.READY:
            order.ready_at = current_time
        case OrderStatus.ARRIVED:
            order.arrived_at = current_time
        case OrderStatus.HANDED_OVER:
            order.handed_over_at = current_time
    if status not in ACTIVE_STATUSES:
        order.closed_at = current_time
    await record_event(session, order, OrderEventKind(status), actor_id, current_time)


async def record_event(
    session: AsyncSession,
    order: Order,
    kind: OrderEventKind,
    actor_id: UUID | None,
    current_time: datetime,
) -> None:
    """Add `kind` to the history of `order` and tell both sides. Does not commit."""
    statement = _RECORD_EVENT_STATEMENT
    values: dict[str, object] = {
        "event_order_id": order.id,
        "event_kind": kind,
        "event_actor_id": actor_id,
        "event_created_at": current_time,
        "payload": encode_event(EventType.ORDER_CHANGED, order.id, _list_audience_ids(order)),
    }
    if kind in CUSTOMER_NOTIFIED_EVENTS or kind in STAFF_NOTIFIED_EVENTS:
        statement = _RECORD_NOTIFIED_EVENT_STATEMENT
        values |= build_notification_values(_build_notification(order, kind), current_time)
    connection = await session.connection()
    await connection.execute(statement, values)


def _list_audience_ids(order: Order) -> list[UUID]:
    return [order.customer_id, order.shop_id]


async def publish_order_change(session: AsyncSession, order: Order) -> None:
    await publish_event(session, EventType.ORDER_CHANGED, order.id, _list_audience_ids(order))


def _build_notification(order: Order, kind: OrderEventKind) -> NotificationDraft:
    parameters = NotificationParameters(
        shop_name=order.shop.name,
        order_number=order.number,
        customer_first_name=order.customer.first_name,
        total_cents=order.total_cents,
        is_paid_by_card=order.payment_method is PaymentMethod.CARD_IN_APP,
        reason=order.refuse_reason or order.termination_reason,
        wait_minutes=order.wait_minutes,
    )
    if order.status is OrderStatus.ARRIVED and order.vehicle_snapshot:
        parameters.plate = order.vehicle_snapshot["plate"]
        parameters.parking_note = order.parking_note
    if kind is OrderEventKind.ACCEPTED:
        parameters.shop_address = order.shop.address
        parameters.has_missing_items = any(line.accepted_qty < line.qty for line in order.lines)
        parameters.receipt_lines = [
            ReceiptLine(
                name=line.name_snapshot,
                quantity=line.accepted_qty,
                amount_cents=line.unit_price_cents * line.accepted_qty,
            )
            for line in order.lines
            if line.accepted_qty
        ]
    return NotificationDraft(
        kind=NotificationKind(kind),
        audience_id=order.shop_id if kind in STAFF_NOTIFIED_EVENTS else order.customer_id,
        parameters=parameters,
        order_id=order.id,
        order_status=order.status,
    )
