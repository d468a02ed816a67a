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
