from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.categories import (
    is_in_category,
    mark_items_deleted,
    require_shop_category,
)
from auvolant.catalogue.limits import check_item_count
from auvolant.catalogue.models import Item
from auvolant.catalogue.ordering import get_next_sort
from auvolant.catalogue.requests import CreateItemRequest, UpdateItemRequest
from auvolant.catalogue.transactions import (
    commit_catalogue_change,
    lock_catalogue,
)
from auvolant.errors import InvalidFieldError, NotFoundError
from auvolant.images.service import create_image, delete_image
from auvolant.shops.access import require_shop_staff

PHOTO_MAX_SIDE_PIXELS = 800


async def lock_item(session: AsyncSession, caller: Caller, item_id: UUID) -> Item:
    shop_id = await session.scalar(select(Item.shop_id).where(Item.id == item_id))
    if shop_id is not None and shop_id == caller.shop_id:
        await lock_catalogue(session, shop_id)
        # Loaded under the lock, since the previous holder may have changed it.
        item = await session.get_one(Item, item_id)
        if item.deleted_at is None:
            return item
    raise NotFoundError(f"No item has id={item_id}")


def _check_net_quantity(item: Item) -> None:
    if (item.net_quantity is None) != (item.net_quantity_unit is None):
        raise InvalidFieldError(
            "netQuantity" if item.net_quantity is None else "netQuantityUnit",
            "missing",
            "netQuantity and netQuantityUnit must be both set or both null",
        )


async def _get_next_item_sort(session: AsyncSession, shop_id: UUID, category_id: UUID) -> int:
    await require_shop_category(session, shop_id, category_id, "categoryId")
    return await get_next_sort(session, Item, is_in_category(category_id))


async def create_item(
    session: AsyncSession,
    caller: Caller,
    shop_id: UUID,
    request: CreateItemRequest,
    current_time: datetime,
) -> Item:
    require_shop_staff(caller, shop_id)
    await lock_catalogue(session, shop_id)
    count_query = select(func.count()).where(Item.shop_id == shop_id, Item.deleted_at.is_(None))
    check_item_count((await session.execute(count_query)).scalar_one() + 1)
    sort = await _get_next_item_sort(session, shop_id, request.category_id)
    item = Item(**request.model_dump(by_alias=False), shop_id=shop_id, sort=sort)
    _check_net_quantity(item)
    session.add(item)
    await commit_catalogue_change(session, shop_id, prices_updated_at=current_time)
    return item


async def update_item(
    session: AsyncSession,
    caller: Caller,
    item_id: UUID,
    request: UpdateItemRequest,
    current_time: datetime,
) -> Item:
    item = await lock_item(session, caller, item_id)
    previous_price_cents = item.price_cents
    values = request.model_dump(by_alias=False)
    if values.get("category_id", item.category_id) != item.category_id:
        values["sort"] = await _get_next_item_sort(session, item.shop_id, values["category_id"])
    if "available" in values:
        values["sold_out_until"] = None
    for column_name, value in values.items():
        setattr(item, column_name, value)
    _check_net_quantity(item)
    prices_updated_at = current_time if item.price_cents != previous_price_cents else None
    await commit_catalogue_change(session, item.shop_id, prices_updated_at)
    return item


async def delete_item(
    session: AsyncSession, caller: Caller, item_id: UUID, current_time: datetime
) -> None:
    item = await lock_item(session, caller, item_id)
    await mark_items_deleted(session, Item.id == item_id, current_time)
    await commit_catalogue_change(session, item.shop_id)


async def set_item_photo(
    session: AsyncSession, caller: Caller, item_id: UUID, file: BinaryIO
) -> Item:
    # Converted first, so that no connection or lock is held meanwhile.
    image = await create_image(file, PHOTO_MAX_SIDE_PIXELS)
    item = await lock_item(session, caller, item_id)
    session.add(image)
    await delete_image(session, item.image_id)
    item.image_id = image.id
    await commit_catalogue_change(session, item.shop_id)
    return item


async def remove_item_photo(session: AsyncSession, caller: Caller, item_id: UUID) -> Item:
    item = await lock_item(session, caller, item_id)
    await delete_image(session, item.image_id)
    item.image_id = None
    await commit_catalogue_change(session, item.shop_id)
    return item
