from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class Allergen(StrEnum):
    """Annex II of Regulation (EU) No 1169/2011."""

    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    PEANUTS = "peanuts"
    SOYBEANS = "soybeans"
    MILK = "milk"
    NUTS = "nuts"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITES = "sulphites"
    LUPIN = "lupin"
    MOLLUSCS = "molluscs"


class QuantityUnit(StrEnum):
    GRAM = "g"
    KILOGRAM = "kg"
    MILLILITRE = "ml"
    CENTILITRE = "cl"
    LITRE = "l"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), index=True)
    name: Mapped[str]
    sort: Mapped[int]


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        CheckConstraint("category_id IS NOT NULL OR deleted_at IS NOT NULL", name="has_category"),
        Index(None, "sold_out_until", postgresql_where=text("sold_out_until IS NOT NULL")),
        Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"), index=True)
    # NULL only for a deleted item whose category was deleted too.
    category_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("categories.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price_cents: Mapped[int]
    sort: Mapped[int] = mapped_column(default=0)
    available: Mapped[bool] = mapped_column(default=True)
    # "Sold out today": a periodic job sets `available` again at this instant.
    sold_out_until: Mapped[datetime | None]
    reference: Mapped[str | None]
    barcode: Mapped[str | None]
    net_quantity: Mapped[float | None]
    net_quantity_unit: Mapped[QuantityUnit | None]
    # `Allergen` values. NULL is "not provided"; an empty array is "none".
    allergens: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    age_restricted: Mapped[bool] = mapped_column(default=False)
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    deleted_at: Mapped[datetime | None]
