"""Sends the outbox's rows at least once.

A worker claims rows by moving their due time forward, sends with no lock held, and then records
the result. A row whose send fails, or whose worker dies, falls due again. Each step is one
statement, so it runs in autocommit mode.
"""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from auvolant.context import ServerContext
from auvolant.notifications.channels import (
    EMAIL_CHANNEL,
    PUSH_CHANNEL,
    Channel,
    OutgoingNotification,
)
from auvolant.notifications.models import Notification
from auvolant.notifications.statements import (
    build_claim_statement,
    build_drop_statement,
    build_sent_statement,
)

RETENTION_PERIOD = timedelta(days=30)
# Order changes that arrive within this window are sent as one batch.
BATCH_WINDOW_SECONDS = 0.1

logger = structlog.get_logger()


async def _drop_obsolete_notifications(context: ServerContext, channel: Channel) -> None:
    async with context.database.read_engine.connect() as connection:
        await connection.execute(
            build_drop_statement(channel), {"current_time": context.get_current_time()}
        )


async def _claim_due_notifications(
    context: ServerContext, channel: Channel
) -> list[OutgoingNotification]:
    async with context.database.create_read_session() as session:
        rows = await session.execute(
            build_claim_statement(channel), {"current_time": context.get_current_time()}
        )
        batch = [OutgoingNotification._make(row) for row in rows]
    return sorted(batch, key=lambda outgoing: outgoing.notification.created_at)


async def _attempt_send(
    context: ServerContext, channel: Channel, outgoing: OutgoingNotification
) -> UUID | None:
    """Return the notification's identifier if it was sent."""
    notification_id = outgoing.notification.id
    try:
        async with asyncio.timeout(channel.timeout.total_seconds()):
            await channel.send(context.adapters, outgoing)
    except Exception:
        logger.warning(
            "notification_send_failed",
            channel=channel.name,
            notification_id=str(notification_id),
            exc_info=True,
        )
        return None
    return notification_id


async def _send_due_notifications(context: ServerContext, channel: Channel) -> None:
    while batch := await _claim_due_notifications(context, channel):
        results = await asyncio.gather(
            *(_attempt_send(context, channel, outgoing) for outgoing in batch)
        )
        sent_ids = [notification_id for notification_id in results if notification_id]
        async with context.database.read_engine.connect() as connection:
            await connection.execute(
                build_sent_statement(channel),
                {"sent_ids": sent_ids, "current_time": context.get_current_time()},
            )
        if len(batch) < channel.batch_size:
            return


async def deliver_due_pushes(context: ServerContext) -> None:
    await _drop_obsolete_notifications(context, PUSH_CHANNEL)
    await _send_due_notifications(context, PUSH_CHANNEL)


async def deliver_due_emails(context: ServerContext) -> None:
    await _drop_obsolete_notifications(context, EMAIL_CHANNEL)
    await _send_due_notifications(context, EMAIL_CHANNEL)


async def deliver_pushes_on_order_changes(context: ServerContext) -> None:
    """Send pushes as soon as an order changes, instead of at the periodic job's next run."""
    while True:
        await context.event_broker.order_changed.wait()
        context.event_broker.order_changed.clear()
        try:
            await _send_due_notifications(context, PUSH_CHANNEL)
        except SQLAlchemyError:
            logger.warning("push_delivery_failed", exc_info=True)
        await asyncio.sleep(BATCH_WINDOW_SECONDS)


async def delete_old_notifications(context: ServerContext) -> None:
    oldest_time = context.get_current_time() - RETENTION_PERIOD
    async with context.database.read_engine.connect() as connection:
        await connection.execute(delete(Notification).where(Notification.created_at < oldest_time))
