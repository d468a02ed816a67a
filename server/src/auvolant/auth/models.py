from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its bearer token and its push token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class PasswordResetCode(Base):
    """A user has at most one code per client address that asked for it."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    requester_address_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    # Counted apart, so that a stranger's guesses do not use up the attempts of the requester.
    requester_attempt_count: Mapped[int]
    other_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # Keys hold email and IP addresses, so only their hash is stored.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
