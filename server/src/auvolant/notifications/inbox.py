"""A user's own notifications."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.errors import NotFoundError
from auvolant.notifications.models import Notification
from auvolant.notifications.rendering import build_push_payload
from auvolant.notifications.schemas import NotificationResponse
from auvolant.notifications.staleness import IS_STALE
from auvolant.users.models import Language

MAX_LISTED_NOTIFICATIONS = 50
MAX_PENDING_AGE = timedelta(hours=1)


def _build_response(notification: Notification, language: Language) -> NotificationResponse:
    payload = build_push_payload(notification, language)
    return NotificationResponse(
        id=notification.id,
        user_id=notification.user_id,
        order_id=notification.order_id,
        kind=notification.kind,
        title=payload.title,
        body=payload.body,
        created_at=notification.created_at,
        sent_at=notification.sent_at,
        delivered=notification.delivered,
        acknowledged_at=notification.acknowledged_at,
    )


async def list_notifications(
    session: AsyncSession, caller: Caller, current_time: datetime, *, pending_only: bool
) -> list[NotificationResponse]:
    query = (
        select(Notification)
        .where(Notification.user_id == caller.user_id)
        .order_by(Notification.created_at.desc())
        .limit(MAX_LISTED_NOTIFICATIONS)
    )
    if pending_only:
        query = query.where(
            Notification.acknowledged_at.is_(None),
            Notification.created_at > current_time - MAX_PENDING_AGE,
            ~IS_STALE,
        )
    return [_build_response(row, caller.language) for row in await session.scalars(query)]


async def acknowledge_notification(
    session: AsyncSession, caller: Caller, notification_id: UUID, current_time: datetime
) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == caller.user_id)
        .values(acknowledged_at=func.coalesce(Notification.acknowledged_at, current_time))
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"No notification has id={notification_id}")
    await session.commit()
