from uuid import UUID

from fastapi import APIRouter, Response

from auvolant.dependencies import ReadSession
from auvolant.images.service import get_image_content

router = APIRouter(tags=["images"])


class WebpResponse(Response):
    media_type = "image/webp"


@router.get("/images/{id}", response_class=WebpResponse)
async def get_image(id: UUID, session: ReadSession) -> WebpResponse:
    content = await get_image_content(session, id)
    return WebpResponse(content, headers={"Cache-Control": "public, max-age=31536000, immutable"})
