from uuid import UUID

from fastapi import APIRouter, Request, Response

from auvolant.auth.dependencies import AnyCaller, CustomerCaller
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.http_caching import NOT_MODIFIED_RESPONSE, build_conditional_response, encode_body
from auvolant.shops import favourites
from auvolant.shops.queries import build_shop_response, get_visible_shop, list_active_shops
from auvolant.shops.schemas import FavouriteShopsResponse, ShopListResponse, ShopResponse

router = APIRouter(tags=["shops"])


@router.get("/shops", response_model=ShopListResponse, responses=NOT_MODIFIED_RESPONSE)
async def list_shops(
    request: Request, _caller: AnyCaller, session: ReadSession, context: Context
) -> Response:
    shops = await list_active_shops(session, context.get_current_time())
    return build_conditional_response(request, encode_body(shops.model_dump_json().encode()))


@router.get("/shops/{id}")
async def get_shop(
    id: UUID, caller: AnyCaller, session: ReadSession, context: Context
) -> ShopResponse:
    return build_shop_response(
        await get_visible_shop(session, caller, id), context.get_current_time()
    )


@router.get("/me/favourite-shops")
async def list_favourite_shops(
    caller: CustomerCaller, session: ReadSession
) -> FavouriteShopsResponse:
    return FavouriteShopsResponse(
        shop_ids=await favourites.list_favourite_shop_ids(session, caller.user_id)
    )


@router.put("/me/favourite-shops/{id}", status_code=204)
async def add_favourite_shop(id: UUID, caller: CustomerCaller, session: WriteSession) -> None:
    await favourites.add_favourite_shop(session, caller, id)


@router.delete("/me/favourite-shops/{id}", status_code=204)
async def remove_favourite_shop(id: UUID, caller: CustomerCaller, session: WriteSession) -> None:
    await favourites.remove_favourite_shop(session, caller, id)
