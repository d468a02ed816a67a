from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.limits import check_category_count
from auvolant.catalogue.models import Category, Item
from auvolant.catalogue.ordering import apply_order, get_next_sort
from auvolant.catalogue.requests import CreateCategoryRequest, UpdateCategoryRequest
from auvolant.catalogue.transactions import (
    commit_catalogue_change,
    lock_catalogue,
)
from auvolant.errors import ConflictError, InvalidFieldError, NotFoundError
from auvolant.images.models import Image
from auvolant.shops.access import require_shop_staff


class CategoryNotEmptyError(ConflictError):
    code = "category_not_empty"


def is_in_category(category_id: UUID) -> ColumnElement[bool]:
    return (Item.category_id == category_id) & Item.deleted_at.is_(None)


async def require_shop_category(
    session: AsyncSession, shop_id: UUID, category_id: UUID, field: str
) -> None:
    """Refuse a `category_id`, given in `field`, that is not one of the shop's categories."""
    category = await session.get(Category, category_id)
    if category is None or category.shop_id != shop_id:
        raise InvalidFieldError(
            field, "unknown_category", f"The shop has no category with id={category_id}"
        )


async def _lock_category(session: AsyncSession, caller: Caller, category_id: UUID) -> Category:
    shop_id = await session.scalar(select(Category.shop_id).where(Category.id == category_id))
    if shop_id is not None and shop_id == caller.shop_id:
        await lock_catalogue(session, shop_id)
        # Loaded under the lock, since the previous holder may have deleted it.
        if category := await session.get(Category, category_id):
            return category
    raise NotFoundError(f"No category has id={category_id}")


async def create_category(
    session: AsyncSession, caller: Caller, shop_id: UUID, request: CreateCategoryRequest
) -> Category:
    require_shop_staff(caller, shop_id)
    await lock_catalogue(session, shop_id)
    is_in_shop = Category.shop_id == shop_id
    category_count = (await session.execute(select(func.count()).where(is_in_shop))).scalar_one()
    check_category_count(category_count + 1)
    sort = request.sort
    if sort is None:
        sort = await get_next_sort(session, Category, is_in_shop)
    category = Category(shop_id=shop_id, name=request.name, sort=sort)
    session.add(category)
    await commit_catalogue_change(session, shop_id)
    return category


async def update_category(
    session: AsyncSession, caller: Caller, category_id: UUID, request: UpdateCategoryRequest
) -> Category:
    category = await _lock_category(session, caller, category_id)
    for column_name, value in request.model_dump(by_alias=False).items():
        setattr(category, column_name, value)
    await commit_catalogue_change(session, category.shop_id)
    return category


async def reorder_categories(
    session: AsyncSession, caller: Caller, shop_id: UUID, category_ids: list[UUID]
) -> None:
    require_shop_staff(caller, shop_id)
    await lock_catalogue(session, shop_id)
    await apply_order(session, Category, Category.shop_id == shop_id, category_ids)
    await commit_catalogue_change(session, shop_id)


async def reorder_items(
    session: AsyncSession, caller: Caller, category_id: UUID, item_ids: list[UUID]
) -> None:
    category = await _lock_category(session, caller, category_id)
    await apply_order(session, Item, is_in_category(category_id), item_ids)
    await commit_catalogue_change(session, category.shop_id)


async def _move_items(session: AsyncSession, source: Category, target_id: UUID) -> None:
    if target_id == source.id:
        raise InvalidFieldError(
            "moveItemsTo", "same_category", "moveItemsTo is the category to delete"
        )
    await require_shop_category(session, source.shop_id, target_id, "moveItemsTo")
    first_sort = await get_next_sort(session, Item, is_in_category(target_id))
    await session.execute(
        update(Item)
        .where(is_in_category(source.id))
        .values(category_id=target_id, sort=Item.sort + first_sort)
    )


async def mark_items_deleted(
    session: AsyncSession, condition: ColumnElement[bool], current_time: datetime
) -> None:
    """Keep the rows, which past orders refer to, and delete their photos."""
    await session.execute(delete(Image).where(Image.id.in_(select(Item.image_id).where(condition))))
    await session.execute(
        update(Item)
        .where(condition)
        .values(deleted_at=current_time, available=False, sold_out_until=None)
    )


async def delete_category(
    session: AsyncSession,
    caller: Caller,
    category_id: UUID,
    current_time: datetime,
    *,
    move_items_to: UUID | None,
    delete_items: bool,
) -> None:
    category = await _lock_category(session, caller, category_id)
    if move_items_to is not None:
        await _move_items(session, category, move_items_to)
    elif delete_items:
        await mark_items_deleted(session, is_in_category(category_id), current_time)
    elif await session.scalar(select(exists().where(is_in_category(category_id)))):
        raise CategoryNotEmptyError(
            f"Category {category_id} has items: pass moveItemsTo or deleteItems=true"
        )
    await session.delete(category)
    await commit_catalogue_change(session, category.shop_id)
