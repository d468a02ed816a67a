from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from auvolant.database import Base


class Image(Base):
    """An immutable WebP file. It is stored in PostgreSQL so that workers hold no state."""

    __tablename__ = "images"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    content: Mapped[bytes]


def build_image_url(image_id: UUID | None) -> str | None:
    """Return the path of the image, relative to the API's base URL."""
    return f"/images/{image_id}" if image_id else None
