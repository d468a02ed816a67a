from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class Role(StrEnum):
    CUSTOMER = "customer"
    MERCHANT = "merchant"
    OPERATOR = "operator"


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"


class PaymentMethod(StrEnum):
    CARD_IN_APP = "card_in_app"
    PAY_AT_CAR = "pay_at_car"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role]
    last_name: Mapped[str]
    first_name: Mapped[str]
    phone: Mapped[str | None]
    # Lower case. NULL after erasure, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    language: Mapped[Language]
    shop_id: Mapped[UUID | None] = mapped_column(ForeignKey("shops.id"), index=True)
    last_payment_method: Mapped[PaymentMethod | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (UniqueConstraint("user_id", "plate"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    plate: Mapped[str]
    colour: Mapped[str]
    model: Mapped[str | None]
    last_used_at: Mapped[datetime]
