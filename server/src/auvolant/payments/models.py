from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class AttemptStatus(StrEnum):
    PENDING = "pending"
    CONSUMED = "consumed"
    ABANDONED = "abandoned"


class PaymentAttempt(Base):
    """The intent to authorise a card, committed before the gateway is called."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(None, "release_due_at", postgresql_where=text("release_due_at IS NOT NULL")),
    )

    reference: Mapped[str] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
    status: Mapped[AttemptStatus]
    created_at: Mapped[datetime]
    # NULL once an order has consumed the attempt or the gateway has released it.
    release_due_at: Mapped[datetime | None]
