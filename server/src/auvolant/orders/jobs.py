"""The periodic work on orders. SKIP LOCKED lets every worker run it at once."""

import asyncio
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.context import ServerContext
from auvolant.orders.acceptance import finish_capture
from auvolant.orders.changes import record_event
from auvolant.orders.expiry import expire_order
from auvolant.orders.locking import lock_order
from auvolant.orders.models import Order, OrderEventKind
from auvolant.orders.release import finish_release
from auvolant.orders.status import OrderStatus
from auvolant.payments.gateway_calls import RETRY_BATCH_SIZE, RETRY_DELAY

ARRIVAL_REMINDER_DELAY = timedelta(minutes=2)


async def _lock_next_active_order(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Order | None:
    order_id = await session.scalar(
        select(Order.id)
        .where(Order.closed_at.is_(None), *conditions)
        .order_by(Order.submitted_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return await lock_order(session, order_id) if order_id else None


async def expire_overdue_orders(context: ServerContext) -> None:
    current_time = context.get_current_time()
    conditions = [Order.status == OrderStatus.SUBMITTED, Order.expires_at <= current_time]
    async with context.database.create_session() as session:
        while order := await _lock_next_active_order(session, *conditions):
            await expire_order(session, order, current_time)
            if order.is_release_pending:
                # Left to `finish_payment_intents`, so that a slow gateway delays no expiry.
                order.payment_retry_at = current_time
            await session.commit()


async def remind_staff_of_arrivals(context: ServerContext) -> None:
    current_time = context.get_current_time()
    conditions = [
        Order.arrived_at <= current_time - ARRIVAL_REMINDER_DELAY,
        Order.arrival_responded_at.is_(None),
        Order.arrival_reminded_at.is_(None),
    ]
    async with context.database.create_session() as session:
        while order := await _lock_next_active_order(session, *conditions):
            order.arrival_reminded_at = current_time
            await record_event(session, order, OrderEventKind.ARRIVAL_REMINDER, None, current_time)
            await session.commit()


async def _claim_due_intents(context: ServerContext, current_time: datetime) -> list[Order]:
    async with context.database.create_session() as session:
        due_orders = await session.scalars(
            select(Order)
            .where(Order.payment_retry_at <= current_time)
            # An overdue order is not captured: its expiry turns the intent into a release.
            .where(or_(Order.is_release_pending, Order.expires_at > current_time))
            .order_by(Order.payment_retry_at)
            .limit(RETRY_BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
        )
        orders = list(due_orders)
        for order in orders:
            order.payment_retry_at = context.get_current_time() + RETRY_DELAY
        await session.commit()
    return orders


async def _finish_intent(context: ServerContext, order: Order) -> None:
    async with context.database.create_session() as session:
        if order.pending_acceptance and order.payment_ref:
            await finish_capture(context, session, order, order.payment_ref)
        else:
            await finish_release(context, session, order)


async def finish_payment_intents(context: ServerContext) -> None:
    """Retry the captures and releases whose result is unknown."""
    current_time = context.get_current_time()
    while orders := await _claim_due_intents(context, current_time):
        await asyncio.gather(*(_finish_intent(context, order) for order in orders))
