from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class Invitation(Base):
    """A pending offer to join a shop's staff. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), index=True)
    # Unique, because an account belongs to one shop.
    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
