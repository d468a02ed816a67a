"""Changes that staff and operators make to a shop."""

from datetime import datetime, timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.errors import InvalidFieldError
from auvolant.events.messages import EventType, publish_event
from auvolant.images.service import create_image, delete_image
from auvolant.shops.access import ShopNotFoundError, require_shop_staff
from auvolant.shops.location import move_shop, move_stopping_point, resolve_position
from auvolant.shops.models import PauseReason, Shop, StoredClosure
from auvolant.shops.opening_hours import get_local_date
from auvolant.shops.schemas import Closure
from auvolant.shops.update_schemas import ShopPhotoKind, UpdateShopRequest

PHOTO_MAX_SIDE_PIXELS = 1280
# The search for the next opening visits every closed day.
MAX_CLOSURE_HORIZON = timedelta(days=2 * 366)

_REQUIRED_COLUMNS = {"name", "category", "hours", "accepting_orders", "preparation_minutes"}
_NULLABLE_COLUMNS = {"phone", "max_open_orders", "pickup_instructions"}


async def lock_shop(session: AsyncSession, shop_id: UUID) -> Shop:
    # FOR NO KEY UPDATE, which does not block the insertion of rows that refer to the shop.
    shop = await session.get(Shop, shop_id, with_for_update={"key_share": True})
    if shop is None:
        raise ShopNotFoundError(shop_id)
    return shop


async def commit_shop_change(session: AsyncSession, shop: Shop) -> None:
    """Commit, and tell the shop's other devices to refetch it."""
    await publish_event(session, EventType.SHOP_CHANGED, shop.id, [shop.id])
    await session.commit()


async def update_shop(
    session: AsyncSession,
    caller: Caller,
    shop_id: UUID,
    request: UpdateShopRequest,
    current_time: datetime,
) -> Shop:
    require_shop_staff(caller, shop_id)
    shop = await lock_shop(session, shop_id)
    given_fields = request.model_fields_set

    address = request.address or shop.address
    if address != shop.address or request.lat is not None:
        move_shop(shop, await resolve_position(session, address, request.lat, request.lng))
        shop.address = address
    if given_fields & {"pickup_lat", "pickup_lng"}:
        move_stopping_point(shop, request.pickup_lat, request.pickup_lng)
    if request.closures is not None:
        shop.closures = _convert_closures(shop, request.closures, current_time)
    if request.accepting_orders is not None or "pause_minutes" in given_fields:
        _set_pause(shop, request.pause_minutes, current_time)

    values = request.model_dump(include=_REQUIRED_COLUMNS, exclude_none=True, by_alias=False)
    for column, value in values.items():
        setattr(shop, column, value)
    for column in _NULLABLE_COLUMNS & given_fields:
        setattr(shop, column, getattr(request, column) or None)
    await commit_shop_change(session, shop)
    return shop


def _set_pause(shop: Shop, pause_minutes: int | None, current_time: datetime) -> None:
    shop.paused_until = current_time + timedelta(minutes=pause_minutes) if pause_minutes else None
    shop.pause_reason = PauseReason.MANUAL if pause_minutes else None


def _convert_closures(
    shop: Shop, closures: list[Closure], current_time: datetime
) -> list[StoredClosure]:
    """Return the closures that have not ended, earliest first."""
    today = get_local_date(shop, current_time)
    latest_end_date = today + MAX_CLOSURE_HORIZON
    for index, closure in enumerate(closures):
        if closure.end_date > latest_end_date:
            raise InvalidFieldError(
                f"closures.{index}.endDate",
                "closure_too_late",
                f"endDate={closure.end_date} is after {latest_end_date}",
            )
    return [
        {"startDate": closure.start_date.isoformat(), "endDate": closure.end_date.isoformat()}
        for closure in sorted(closures, key=lambda closure: closure.start_date)
        if closure.end_date >= today
    ]


async def replace_shop_photo(
    session: AsyncSession, caller: Caller, shop_id: UUID, kind: ShopPhotoKind, file: BinaryIO | None
) -> Shop:
    """Store `file` as the photo of that kind, or remove the photo if `file` is None."""
    require_shop_staff(caller, shop_id)
    image = await create_image(file, PHOTO_MAX_SIDE_PIXELS) if file else None
    shop = await lock_shop(session, shop_id)
    if image:
        session.add(image)
        await session.flush()
    image_id = image.id if image else None
    if kind == ShopPhotoKind.COVER:
        previous_image_id, shop.cover_image_id = shop.cover_image_id, image_id
    else:
        previous_image_id, shop.pickup_image_id = shop.pickup_image_id, image_id
    await delete_image(session, previous_image_id)
    await commit_shop_change(session, shop)
    return shop
