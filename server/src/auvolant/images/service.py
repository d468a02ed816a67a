import asyncio
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

import PIL.Image
import PIL.ImageOps
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.errors import InvalidFieldError, NotFoundError
from auvolant.images.models import Image

MAX_IMAGE_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
WEBP_QUALITY = 80


def _convert_image(file: BinaryIO, max_side_pixels: int) -> bytes:
    too_large_error = InvalidFieldError(
        "file", "image_too_large", f"The image has more than {MAX_PIXEL_COUNT} pixels"
    )
    output = BytesIO()
    try:
        with PIL.Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise too_large_error
            source.thumbnail((max_side_pixels, max_side_pixels))
            # save() writes no EXIF unless asked to, which removes the photo's position and date.
            PIL.ImageOps.exif_transpose(source).save(output, "WEBP", quality=WEBP_QUALITY)
    except PIL.Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidFieldError(
            "file", "invalid_image", f"The file is not one of {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    return output.getvalue()


async def create_image(file: BinaryIO, max_side_pixels: int) -> Image:
    """Resize an upload in a thread. The caller adds the result to its session."""
    return Image(id=uuid4(), content=await asyncio.to_thread(_convert_image, file, max_side_pixels))


async def delete_image(session: AsyncSession, image_id: UUID | None) -> None:
    """Delete without committing. Foreign keys that refer to the image become NULL."""
    await session.execute(delete(Image).where(Image.id == image_id))


async def get_image_content(session: AsyncSession, image_id: UUID) -> bytes:
    content = await session.scalar(select(Image.content).where(Image.id == image_id))
    if content is None:
        raise NotFoundError(f"No image has id={image_id}")
    return content
