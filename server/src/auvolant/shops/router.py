from uuid import UUID

from fastapi import APIRouter, Request, Response

from auvolant.auth.dependencies import AnyCaller, CustomerCaller
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.http_caching import NOT_MODIFIED_RESPONSE, build_conditional_response
from auvolant.shops import favourites
from auvolant.shops.listing import ShopListCache
from auvolant.shops.queries import build_shop_response, get_visible_shop
from auvolant.shops.schemas import FavouriteShopsResponse, ShopListResponse, ShopResponse

router = APIRouter(tags=["shops"])
_shop_list_cache = ShopListCache()


@router.get("/shops", response_model=ShopListResponse, responses=NOT_MODIFIED_RESPONSE)
async def list_shops(request: Request, _caller: AnyCaller, context: Context) -> Response:
    return build_conditional_response(request, await _shop_list_cache.get_body(context))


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
