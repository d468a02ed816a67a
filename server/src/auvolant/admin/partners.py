"""What only an operator does to a shop."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.admin.schemas import CreateShopRequest
from auvolant.auth.sessions import revoke_user_sessions
from auvolant.context import ServerContext
from auvolant.errors import ConflictError, NotFoundError
from auvolant.notifications.models import Notification
from auvolant.shops.location import move_shop, resolve_position
from auvolant.shops.models import Shop, ShopStatus
from auvolant.shops.updates import commit_shop_change, lock_shop
from auvolant.users.models import User
from auvolant.users.service import erase_identity


class ShopLimitReachedError(ConflictError):
    code = "shop_limit_reached"


async def create_shop(
    context: ServerContext, session: AsyncSession, request: CreateShopRequest
) -> Shop:
    max_shop_count = context.settings.max_shop_count
    shop_count = (await session.execute(select(func.count(Shop.id)))).scalar_one()
    if shop_count >= max_shop_count:
        raise ShopLimitReachedError(f"The server has reached MAX_SHOP_COUNT={max_shop_count}")
    shop = Shop(
        name=request.name,
        category=request.category,
        address=request.address,
        phone=request.phone,
        created_at=context.get_current_time(),
    )
    move_shop(shop, await resolve_position(session, request.address, request.lat, request.lng))
    session.add(shop)
    await session.commit()
    return shop


async def suspend_shop(session: AsyncSession, shop_id: UUID, reason: str | None) -> Shop:
    shop = await lock_shop(session, shop_id)
    shop.status = ShopStatus.SUSPENDED
    shop.suspension_reason = reason or None
    await commit_shop_change(session, shop)
    return shop


async def reactivate_shop(session: AsyncSession, shop_id: UUID) -> Shop:
    shop = await lock_shop(session, shop_id)
    shop.status = ShopStatus.ACTIVE
    shop.suspension_reason = None
    await commit_shop_change(session, shop)
    return shop


async def remove_staff_member(
    session: AsyncSession, shop_id: UUID, user_id: UUID, current_time: datetime
) -> None:
    """Close the account, which exists only for this shop. Its email can then be invited again."""
    user = await session.scalar(
        select(User).where(User.id == user_id, User.shop_id == shop_id).with_for_update()
    )
    if user is None:
        raise NotFoundError(f"No staff member of shop_id={shop_id} has id={user_id}")
    erase_identity(user, current_time)
    await revoke_user_sessions(session, user_id)
    await session.execute(delete(Notification).where(Notification.user_id == user_id))
    await session.commit()
