"""Sends the outbox's rows at least once.

A worker claims rows by moving their due time forward, sends with no lock held, and then records
the result. A row whose send fails, or whose worker dies, falls due again. Each step is one
statement, so it runs in autocommit mode.
"""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, literal, select, update
from sqlalchemy.exc import SQLAlchemyError

from auvolant.context import ServerContext
from auvolant.notifications.channels import (
    EMAIL_CHANNEL,
    PUSH_CHANNEL,
    Channel,
    OutgoingNotification,
)
from auvolant.notifications.models import Notification
from auvolant.users.models import User

MAX_ATTEMPT_COUNT = 30
RETENTION_PERIOD = timedelta(days=30)
# Order changes that arrive within this window are sent as one batch.
BATCH_WINDOW_SECONDS = 0.1

logger = structlog.get_logger()

_UPDATE_NOTIFICATIONS = update(Notification).execution_options(synchronize_session=False)


async def _drop_obsolete_notifications(context: ServerContext, channel: Channel) -> None:
    obsolete_ids = (
        select(Notification.id)
        .where(
            channel.due_at <= context.get_current_time(),
            channel.is_obsolete | (channel.attempt_count >= MAX_ATTEMPT_COUNT),
        )
        .with_for_update(skip_locked=True)
    )
    async with context.database.read_engine.connect() as connection:
        await connection.execute(
            _UPDATE_NOTIFICATIONS.where(Notification.id.in_(obsolete_ids)).values(
                {channel.due_at: None}
            )
        )


async def _claim_due_notifications(
    context: ServerContext, channel: Channel
) -> list[OutgoingNotification]:
    current_time = context.get_current_time()
    due_rows = (
        select(Notification.id)
        .where(channel.due_at <= current_time, ~channel.is_obsolete)
        .order_by(channel.due_at)
        .limit(channel.batch_size)
        .with_for_update(skip_locked=True)
        .cte()
    )
    # The delay grows with each attempt, and always outlasts the send's timeout.
    retry_time = (channel.attempt_count + 2) * literal(channel.timeout) + current_time
    async with context.database.create_read_session() as session:
        rows = await session.execute(
            _UPDATE_NOTIFICATIONS.where(
                Notification.id == due_rows.c.id, Notification.user_id == User.id
            )
            .values({channel.due_at: retry_time, channel.attempt_count: channel.attempt_count + 1})
            .returning(Notification, User.language, User.email)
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
                _UPDATE_NOTIFICATIONS.where(Notification.id.in_(sent_ids)).values(
                    channel.build_sent_values(context.get_current_time())
                )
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
