from datetime import datetime
from enum import StrEnum
from typing import Any, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from auvolant.adapters.payment_gateway import DeclineReason
from auvolant.database import Base
from auvolant.orders.status import OrderStatus
from auvolant.shops.models import Shop
from auvolant.users.models import PaymentMethod, User


class PaymentStatus(StrEnum):
    NONE = "none"
    AUTHORISED = "authorised"
    CAPTURED = "captured"
    RELEASED = "released"
    COLLECTED_AT_CAR = "collected_at_car"


class CarPaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"


class TerminationReason(StrEnum):
    CANNOT_FULFIL = "cannot_fulfil"
    NO_SHOW = "no_show"
    COLLECTED_INSIDE = "collected_inside"


class OrderEventKind(StrEnum):
    """Every `OrderStatus`, then the changes that keep the status."""

    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REFUSED = "refused"
    READY = "ready"
    ARRIVED = "arrived"
    HANDED_OVER = "handed_over"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    TERMINATED = "terminated"
    ETA_SHARED = "eta_shared"
    ARRIVAL_RESPONSE = "arrival_response"
    ARRIVAL_REMINDER = "arrival_reminder"
    CAPTURE_DECLINED = "capture_declined"
    PAYMENT_RELEASED = "payment_released"


class StoredVehicle(TypedDict):
    plate: str
    colour: str
    model: str | None


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("customer_id", "idempotency_key"),
        Index(None, "customer_id", "submitted_at", "id"),
        Index(None, "shop_id", "submitted_at", "id"),
        # Active orders are few, so the jobs scan these two and need no index on their deadlines.
        Index(
            "ix_orders_active_customer", "customer_id", postgresql_where=text("closed_at IS NULL")
        ),
        Index("ix_orders_active_shop", "shop_id", postgresql_where=text("closed_at IS NULL")),
        Index(None, "payment_retry_at", postgresql_where=text("payment_retry_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    number: Mapped[str] = mapped_column(unique=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    idempotency_key: Mapped[str]
    status: Mapped[OrderStatus]
    # The sum over the accepted quantities.
    total_cents: Mapped[int]
    allow_missing_items: Mapped[bool] = mapped_column(default=False)
    refuse_reason: Mapped[str | None]
    termination_reason: Mapped[TerminationReason | None]

    payment_method: Mapped[PaymentMethod]
    payment_status: Mapped[PaymentStatus]
    payment_ref: Mapped[str | None]
    car_payment_method: Mapped[CarPaymentMethod | None]
    tendered_cents: Mapped[int | None]
    # The capture intent: a serialized `Acceptance`, which every retry reuses.
    pending_acceptance: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    capture_decline_reason: Mapped[DeclineReason | None]
    # The release intent.
    is_release_pending: Mapped[bool] = mapped_column(default=False)
    # Set while either intent is open.
    payment_retry_at: Mapped[datetime | None]

    vehicle_snapshot: Mapped[StoredVehicle | None] = mapped_column(JSONB(none_as_null=True))
    parking_note: Mapped[str | None]
    pickup_at: Mapped[datetime | None]
    expected_ready_at: Mapped[datetime | None]
    eta_minutes: Mapped[int | None]
    eta_at: Mapped[datetime | None]
    wait_minutes: Mapped[int | None]
    arrival_responded_at: Mapped[datetime | None]
    arrival_reminded_at: Mapped[datetime | None]

    submitted_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ready_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    handed_over_at: Mapped[datetime | None]
    terminated_at: Mapped[datetime | None]
    # When the order reached a final status or was terminated. NULL means that it is active.
    closed_at: Mapped[datetime | None]

    lines: Mapped[list["OrderLine"]] = relationship(lazy="raise", order_by="OrderLine.position")
    shop: Mapped[Shop] = relationship(lazy="raise", viewonly=True)
    customer: Mapped[User] = relationship(lazy="raise", viewonly=True)


class OrderLine(Base):
    __tablename__ = "order_lines"
    __table_args__ = (
        UniqueConstraint("order_id", "position"),
        CheckConstraint("accepted_qty BETWEEN 0 AND qty", name="accepted_qty_within_qty"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    position: Mapped[int]
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    name_snapshot: Mapped[str]
    unit_price_cents: Mapped[int]
    age_restricted: Mapped[bool] = mapped_column(default=False)
    qty: Mapped[int]
    # Equal to `qty` unless staff accepted less.
    accepted_qty: Mapped[int]
    note: Mapped[str | None]
    packed: Mapped[bool] = mapped_column(default=False)


class OrderEvent(Base):
    """One entry of an order's history. It holds no personal text, so erasure leaves it alone."""

    __tablename__ = "order_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[OrderEventKind]
    # NULL when the server acted by itself.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
