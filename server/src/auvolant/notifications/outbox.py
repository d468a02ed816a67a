"""Writes notification rows inside the caller's transaction. `delivery` sends them afterwards."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.notifications.models import Notification, NotificationKind
from auvolant.users.models import User

EMAIL_FALLBACK_DELAY = timedelta(seconds=30)


class ReceiptLine(BaseModel):
    name: str
    quantity: int
    amount_cents: int


class NotificationParameters(BaseModel):
    """The values that the texts of `NotificationKind` mention. Each kind uses a subset."""

    shop_name: str
    order_number: str | None = None
    customer_first_name: str | None = None
    total_cents: int | None = None
    # The refusal reason as staff wrote it, or the termination reason's code.
    reason: str | None = None
    plate: str | None = None
    parking_note: str | None = None
    wait_minutes: int | None = None
    # For the confirmation email of `accepted`.
    has_missing_items: bool = False
    is_paid_by_card: bool = False
    shop_address: str | None = None
    receipt_lines: list[ReceiptLine] = []


@dataclass(frozen=True)
class NotificationDraft:
    kind: NotificationKind
    # A user's identifier, or a shop's to notify each member of its staff.
    audience_id: UUID
    parameters: NotificationParameters
    order_id: UUID | None = None
    order_status: str | None = None


_DRAFT_COLUMNS = [
    Notification.kind,
    Notification.order_id,
    Notification.order_status,
    Notification.parameters,
    Notification.created_at,
    Notification.push_due_at,
    Notification.email_due_at,
]
INSERT_NOTIFICATIONS_STATEMENT = insert(Notification).from_select(
    [Notification.user_id, *_DRAFT_COLUMNS],
    select(
        User.id,
        *(bindparam(f"notification_{column.key}", type_=column.type) for column in _DRAFT_COLUMNS),
    ).where(
        or_(User.id == bindparam("audience_id"), User.shop_id == bindparam("audience_id")),
        User.deleted_at.is_(None),
    ),
)


def build_notification_values(
    draft: NotificationDraft, current_time: datetime
) -> dict[str, object]:
    """Return the parameters of `INSERT_NOTIFICATIONS_STATEMENT`."""
    # The `accepted` email is the order's confirmation, not a fallback, so it does not wait.
    email_delay = timedelta() if draft.kind == NotificationKind.ACCEPTED else EMAIL_FALLBACK_DELAY
    return {
        "audience_id": draft.audience_id,
        "notification_kind": draft.kind,
        "notification_order_id": draft.order_id,
        "notification_order_status": draft.order_status,
        "notification_parameters": draft.parameters.model_dump(exclude_defaults=True),
        "notification_created_at": current_time,
        "notification_push_due_at": current_time,
        "notification_email_due_at": current_time + email_delay,
    }


async def queue_notification(
    session: AsyncSession, draft: NotificationDraft, current_time: datetime
) -> None:
    """Insert one row per recipient without committing."""
    connection = await session.connection()
    await connection.execute(
        INSERT_NOTIFICATIONS_STATEMENT, build_notification_values(draft, current_time)
    )
