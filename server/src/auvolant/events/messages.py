"""Live events. They carry identifiers only: the app refetches what they name."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.schemas import ApiModel

CHANNEL_NAME = "auvolant_events"


class EventType(StrEnum):
    CONNECTED = "connected"
    ORDER_CHANGED = "order_changed"
    SHOP_CHANGED = "shop_changed"
    NOTIFICATION_SENT = "notification_sent"
    SESSION_REVOKED = "session_revoked"


class LiveEvent(ApiModel):
    type: EventType
    # The order, shop, notification or sign-in session that `type` refers to.
    id: UUID


class EventEnvelope(ApiModel):
    # User, shop and sign-in session identifiers. A stream subscribes to one of each.
    audience_ids: list[UUID]
    event: LiveEvent


NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL_NAME, bindparam("payload")))
NOTIFY_MANY_STATEMENT = select(
    func.pg_notify(CHANNEL_NAME, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


def encode_event(event_type: EventType, resource_id: UUID, audience_ids: list[UUID]) -> str:
    """Return a payload for `NOTIFY_STATEMENT` or `NOTIFY_MANY_STATEMENT`."""
    event = LiveEvent(type=event_type, id=resource_id)
    return EventEnvelope(audience_ids=audience_ids, event=event).model_dump_json()


async def publish_event(
    session: AsyncSession, event_type: EventType, resource_id: UUID, audience_ids: list[UUID]
) -> None:
    """Queue an event that PostgreSQL delivers to every worker when `session` commits."""
    await session.execute(
        NOTIFY_STATEMENT, {"payload": encode_event(event_type, resource_id, audience_ids)}
    )
