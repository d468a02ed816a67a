from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class NotificationKind(StrEnum):
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REFUSED = "refused"
    READY = "ready"
    ARRIVED = "arrived"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    TERMINATED = "terminated"
    ARRIVAL_REMINDER = "arrival_reminder"
    ARRIVAL_RESPONSE = "arrival_response"
    SHOP_PAUSED = "shop_paused"


class Notification(Base):
    """An outbox row, written in the transaction of the change that it announces."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    # The order's status when the row was written. Retries stop once the status differs.
    order_status: Mapped[str | None]
    kind: Mapped[NotificationKind]
    # A serialized `NotificationParameters`.
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

    delivered: Mapped[bool] = mapped_column(server_default=text("false"))
    sent_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    # The due times are NULL when nothing is left to send on that channel.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(server_default=text("0"))
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(server_default=text("0"))
