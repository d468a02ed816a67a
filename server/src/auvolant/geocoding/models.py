from sqlalchemy import ForeignKey, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class Street(Base):
    """The part of a street that lies in one postcode. It has at least one house number."""

    __tablename__ = "streets"
    __table_args__ = (
        UniqueConstraint("town_code", "postcode", "name"),
        Index("ix_streets_name_key", "name_key", text("town_population DESC")),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    town_code: Mapped[str]
    town_name: Mapped[str]
    town_population: Mapped[int]
    postcode: Mapped[str]
    name: Mapped[str]
    # Byte order makes a prefix search a range of the index in every database locale.
    name_key: Mapped[str] = mapped_column(Text(collation="C"))


class HouseNumber(Base):
    __tablename__ = "house_numbers"

    street_id: Mapped[int] = mapped_column(ForeignKey("streets.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    suffix: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
