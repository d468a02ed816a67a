from uuid import UUID

from fastapi import APIRouter, Request, Response

from auvolant.auth.dependencies import AnyCaller
from auvolant.catalogue.queries import get_catalogue_body
from auvolant.catalogue.schemas import CatalogueResponse
from auvolant.dependencies import ReadSession
from auvolant.http_caching import NOT_MODIFIED_RESPONSE, build_conditional_response

router = APIRouter(tags=["catalogue"])


@router.get(
    "/shops/{id}/catalogue", response_model=CatalogueResponse, responses=NOT_MODIFIED_RESPONSE
)
async def get_catalogue(
    id: UUID, request: Request, caller: AnyCaller, session: ReadSession
) -> Response:
    return build_conditional_response(request, await get_catalogue_body(session, caller, id))
