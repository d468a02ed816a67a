"""Account deletion. The user's row and orders stay, with nothing that identifies a person."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.accounts.profile import lock_user_with_password
from auvolant.auth.password_reset import replace_password
from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import ConflictError
from auvolant.notifications.models import Notification
from auvolant.orders.models import Order, OrderLine
from auvolant.shops.models import FavouriteShop
from auvolant.users.models import Role, User, Vehicle
from auvolant.users.service import erase_identity


class ActiveOrdersError(ConflictError):
    code = "active_orders"


class LastOperatorError(ConflictError):
    code = "last_operator"


async def _has_row(session: AsyncSession, *conditions: ColumnElement[bool]) -> bool:
    return bool(await session.scalar(select(exists().where(*conditions))))


async def _require_deletable(session: AsyncSession, user: User) -> None:
    is_active = Order.closed_at.is_(None)
    if user.role is Role.CUSTOMER:
        if await _has_row(session, Order.customer_id == user.id, is_active):
            raise ActiveOrdersError(f"user_id={user.id} has an active order")
        return
    has_colleague = await _has_row(
        session,
        User.role == user.role,
        User.shop_id == user.shop_id,
        User.id != user.id,
        User.deleted_at.is_(None),
    )
    if has_colleague:
        return
    if user.role is Role.OPERATOR:
        raise LastOperatorError(f"user_id={user.id} is the only operator")
    if await _has_row(session, Order.shop_id == user.shop_id, is_active):
        raise ActiveOrdersError(f"shop_id={user.shop_id} has an active order and no other staff")


async def _erase_related_rows(session: AsyncSession, user_id: UUID) -> None:
    order_ids = select(Order.id).where(Order.customer_id == user_id)
    await session.execute(
        update(Order)
        .where(Order.customer_id == user_id)
        # Staff write the refusal reason freely, so it can name the customer.
        .values(vehicle_snapshot=None, parking_note=None, refuse_reason=None)
    )
    await session.execute(
        update(OrderLine).where(OrderLine.order_id.in_(order_ids)).values(note=None)
    )
    await session.execute(delete(Notification).where(Notification.user_id == user_id))
    # The staff's notifications about these orders hold the first name, the plate and the note.
    await session.execute(delete(Notification).where(Notification.order_id.in_(order_ids)))
    await session.execute(delete(Vehicle).where(Vehicle.user_id == user_id))
    await session.execute(delete(FavouriteShop).where(FavouriteShop.user_id == user_id))


async def delete_account(
    session: AsyncSession, context: ServerContext, caller: Caller, password: str
) -> None:
    # Placing an order takes the same lock, so no order appears between the check and the commit.
    user = await lock_user_with_password(session, context, caller, password, "password")
    await _require_deletable(session, user)
    await _erase_related_rows(session, user.id)
    await replace_password(session, user, None)
    erase_identity(user, context.get_current_time())
    await session.commit()
