"""Gives a card order's money back: the intent is written with the change, the call follows it."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.context import ServerContext
from auvolant.orders.changes import record_event
from auvolant.orders.locking import lock_order
from auvolant.orders.models import Order, OrderEventKind, PaymentStatus
from auvolant.payments.gateway_calls import RETRY_DELAY, release_payment


def request_release(order: Order, current_time: datetime) -> None:
    """Write the release intent of a card order. It replaces any capture intent."""
    if order.payment_ref:
        order.pending_acceptance = None
        order.is_release_pending = True
        order.payment_retry_at = current_time + RETRY_DELAY


async def finish_release(context: ServerContext, session: AsyncSession, order: Order) -> None:
    """Carry out the committed release intent of `order`, if any. The job retries a failure."""
    if not (order.is_release_pending and order.payment_ref):
        return
    result = await release_payment(context, order.payment_ref)
    if not result.is_successful:
        return
    order = await lock_order(session, order.id)
    if order.is_release_pending:
        order.is_release_pending = False
        order.payment_retry_at = None
        order.payment_status = PaymentStatus.RELEASED
        kind = OrderEventKind.PAYMENT_RELEASED
        await record_event(session, order, kind, None, context.get_current_time())
    await session.commit()
