"""Expires unanswered orders, and pauses a shop that keeps leaving them unanswered."""

from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.events.messages import EventType, publish_event
from auvolant.notifications.models import NotificationKind
from auvolant.notifications.outbox import (
    NotificationDraft,
    NotificationParameters,
    queue_notification,
)
from auvolant.orders.changes import apply_transition
from auvolant.orders.models import Order
from auvolant.orders.release import request_release
from auvolant.orders.status import OrderStatus
from auvolant.shops.models import PauseReason, Shop

ANSWER_TIMEOUT = timedelta(minutes=15)
EXPIRY_COUNT_BEFORE_PAUSE = 3


def is_overdue(order: Order, current_time: datetime) -> bool:
    return order.status is OrderStatus.SUBMITTED and order.expires_at <= current_time


async def expire_order(session: AsyncSession, order: Order, current_time: datetime) -> None:
    """Expire the locked `order`. Does not commit."""
    request_release(order, current_time)
    await apply_transition(session, order, OrderStatus.EXPIRED, None, current_time)
    expiry_count = await session.scalar(
        update(Shop)
        .where(Shop.id == order.shop_id, Shop.accepting_orders)
        .values(consecutive_expiry_count=Shop.consecutive_expiry_count + 1)
        .returning(Shop.consecutive_expiry_count)
    )
    if expiry_count == EXPIRY_COUNT_BEFORE_PAUSE:
        await _pause_shop(session, order.shop, current_time)


def reset_expiry_count(shop: Shop) -> None:
    """Record that staff answered an order. The row is written only if the count was not 0."""
    shop.consecutive_expiry_count = 0


async def _pause_shop(session: AsyncSession, shop: Shop, current_time: datetime) -> None:
    # The pause has no end time: nobody is known to be at the board until staff switch orders on.
    await session.execute(
        update(Shop)
        .where(Shop.id == shop.id)
        .values(
            accepting_orders=False,
            paused_until=None,
            pause_reason=PauseReason.EXPIRED_ORDERS,
            consecutive_expiry_count=0,
        )
    )
    draft = NotificationDraft(
        kind=NotificationKind.SHOP_PAUSED,
        audience_id=shop.id,
        parameters=NotificationParameters(shop_name=shop.name),
    )
    await queue_notification(session, draft, current_time)
    await publish_event(session, EventType.SHOP_CHANGED, shop.id, [shop.id])
