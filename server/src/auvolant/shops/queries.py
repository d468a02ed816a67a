from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.images.models import build_image_url
from auvolant.shops.access import ShopNotFoundError, require_visible_shop
from auvolant.shops.models import Shop
from auvolant.shops.opening_hours import get_availability
from auvolant.shops.schemas import ShopResponse


def build_shop_response(shop: Shop, current_time: datetime) -> ShopResponse:
    availability = get_availability(shop, current_time)
    response = ShopResponse.model_validate(shop)
    response.cover_photo_url = build_image_url(shop.cover_image_id)
    response.pickup_photo_url = build_image_url(shop.pickup_image_id)
    response.is_open = availability.is_open
    response.closed_reason = availability.closed_reason
    response.next_change_at = availability.next_change_at
    return response


async def get_visible_shop(session: AsyncSession, caller: Caller, shop_id: UUID) -> Shop:
    shop = await session.get(Shop, shop_id)
    if shop is None:
        raise ShopNotFoundError(shop_id)
    require_visible_shop(caller, shop.id, shop.status)
    return shop
