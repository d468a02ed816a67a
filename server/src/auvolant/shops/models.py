from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base

DEFAULT_TIME_ZONE = "Europe/Paris"
DEFAULT_PREPARATION_MINUTES = 15


class ShopStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class PauseReason(StrEnum):
    MANUAL = "manual"
    EXPIRED_ORDERS = "expired_orders"


class StoredInterval(TypedDict):
    """`day` 0 is Sunday. Times are "HH:MM"; `close <= open` ends on the next day."""

    day: int
    open: str
    close: str


class StoredClosure(TypedDict):
    """ISO dates in the shop's time zone, both inclusive."""

    startDate: str
    endDate: str


class Shop(Base):
    __tablename__ = "shops"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    category: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    status: Mapped[ShopStatus] = mapped_column(default=ShopStatus.ACTIVE)
    suspension_reason: Mapped[str | None]
    cover_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL")
    )

    hours: Mapped[list[StoredInterval]] = mapped_column(JSONB, default=list)
    closures: Mapped[list[StoredClosure]] = mapped_column(JSONB, default=list)
    accepting_orders: Mapped[bool] = mapped_column(default=True)
    paused_until: Mapped[datetime | None]
    pause_reason: Mapped[PauseReason | None]
    preparation_minutes: Mapped[int] = mapped_column(default=DEFAULT_PREPARATION_MINUTES)
    max_open_orders: Mapped[int | None]
    # Orders that expired since staff last answered one.
    consecutive_expiry_count: Mapped[int] = mapped_column(default=0, server_default="0")

    # The stopping point. NULL coordinates mean the shop's door.
    pickup_instructions: Mapped[str | None]
    pickup_lat: Mapped[float | None]
    pickup_lng: Mapped[float | None]
    pickup_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL")
    )

    # Incremented by every catalogue change; it keys the workers' catalogue caches.
    catalogue_version: Mapped[int] = mapped_column(default=0)
    prices_updated_at: Mapped[datetime | None]
    board_seen_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class FavouriteShop(Base):
    __tablename__ = "favourite_shops"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), primary_key=True)
