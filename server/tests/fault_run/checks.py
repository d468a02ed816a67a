"""What must hold after the fault run. Each function returns one message for each violation."""

from collections import Counter

from sqlalchemy import select

from auvolant.notifications.models import Notification
from auvolant.orders.models import Order, OrderEvent
from auvolant.orders.status import OrderStatus, has_reached_status
from auvolant.users.models import User

CUSTOMER_KINDS = {"accepted", "refused", "ready", "expired", "terminated"}
STAFF_KINDS = {"submitted", "cancelled", "arrived", "arrival_reminder"}


async def find_order_violations(session, responses_by_key):
    """Each key has one order, and the order has every change that a response confirmed."""
    orders = (await session.scalars(select(Order))).all()
    violations = []
    if len(orders) != len(responses_by_key):
        violations.append(f"found {len(orders)} orders, expected {len(responses_by_key)}")
    orders_by_key = {order.idempotency_key: order for order in orders}
    for key, responses in responses_by_key.items():
        order = orders_by_key.get(key)
        for response in responses:
            if order is None or str(order.id) != response["id"]:
                violations.append(f"order {response['number']} of key={key} is lost")
            elif not has_reached_status(order.status, OrderStatus(response["status"])):
                violations.append(f"order {order.number} lost status={response['status']}")
            elif response["terminatedAt"] and not order.terminated_at:
                violations.append(f"order {order.number} lost its termination")
    return violations


async def find_notification_violations(session, pushed_ids):
    """Each event has one notification, which was pushed unless the order moved on first."""
    orders = {order.id: order for order in await session.scalars(select(Order))}
    merchants = await session.scalars(select(User).where(User.shop_id.is_not(None)))
    merchant_ids = {merchant.shop_id: merchant.id for merchant in merchants}
    expected_keys = []
    for event in await session.scalars(select(OrderEvent)):
        order = orders[event.order_id]
        if event.kind in CUSTOMER_KINDS:
            expected_keys.append((order.number, event.kind.value, order.customer_id))
        if event.kind in STAFF_KINDS:
            expected_keys.append((order.number, event.kind.value, merchant_ids[order.shop_id]))

    violations = []
    stored_counts = Counter()
    query = select(Notification).where(Notification.order_id.is_not(None))
    for notification in await session.scalars(query):
        order = orders[notification.order_id]
        key = (order.number, notification.kind.value, notification.user_id)
        stored_counts[key] += 1
        is_superseded = order.status != notification.order_status or (
            order.terminated_at and notification.kind != "terminated"
        )
        if str(notification.id) not in pushed_ids and (notification.delivered or not is_superseded):
            violations.append(f"notification {key} was never pushed")
    return violations + [
        f"notification {key} has {stored_counts[key]} rows, expected 1"
        for key in expected_keys
        if stored_counts[key] != 1
    ]
