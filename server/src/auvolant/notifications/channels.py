"""What differs between sending a notification as a push and as an email."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, DateTime, bindparam
from sqlalchemy.orm import InstrumentedAttribute

from auvolant.context import Adapters
from auvolant.emails.rendering import render_email
from auvolant.notifications.models import Notification, NotificationKind
from auvolant.notifications.rendering import build_email_content, build_push_payload
from auvolant.notifications.staleness import IS_STALE
from auvolant.users.models import Language


class OutgoingNotification(NamedTuple):
    notification: Notification
    language: Language
    email: str


CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))


# eq=False makes a channel hashable by identity, as the key of its cached statements.
@dataclass(frozen=True, eq=False)
class Channel:
    name: str
    due_at: InstrumentedAttribute[datetime | None]
    attempt_count: InstrumentedAttribute[int]
    # True for a due row that is dropped instead of sent.
    is_obsolete: ColumnElement[bool]
    batch_size: int
    timeout: timedelta
    send: Callable[[Adapters, OutgoingNotification], Awaitable[None]]
    # The columns to set once a row is sent.
    sent_values: dict[str, Any]


async def _send_push(adapters: Adapters, outgoing: OutgoingNotification) -> None:
    notification = outgoing.notification
    payload = build_push_payload(notification, outgoing.language)
    await adapters.push_sender.send(notification.user_id, notification.kind, payload)


async def _send_email(adapters: Adapters, outgoing: OutgoingNotification) -> None:
    content = build_email_content(outgoing.notification, outgoing.language)
    await adapters.email_sender.send(render_email(outgoing.email, outgoing.language, content))


PUSH_CHANNEL = Channel(
    name="push",
    due_at=Notification.push_due_at,
    attempt_count=Notification.push_attempt_count,
    is_obsolete=(Notification.push_attempt_count > 0) & IS_STALE,
    batch_size=100,
    timeout=timedelta(seconds=5),
    send=_send_push,
    sent_values={"push_due_at": None, "delivered": True, "sent_at": CURRENT_TIME},
)

EMAIL_CHANNEL = Channel(
    name="email",
    due_at=Notification.email_due_at,
    attempt_count=Notification.email_attempt_count,
    # The `accepted` email is the order's confirmation, so it is always sent.
    is_obsolete=(Notification.kind != NotificationKind.ACCEPTED)
    & (Notification.acknowledged_at.is_not(None) | IS_STALE),
    # Building a message takes milliseconds, and a batch is built without yielding to requests.
    batch_size=4,
    timeout=timedelta(seconds=30),
    send=_send_email,
    sent_values={"email_due_at": None},
)
