"""Loads an order in order to change it, with everything that its response needs."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from auvolant.auth.sessions import Caller
from auvolant.orders.access import can_access_order
from auvolant.orders.errors import OrderNotFoundError
from auvolant.orders.models import Order, OrderLine
from auvolant.orders.schemas import OrderShopResponse
from auvolant.shops.models import Shop
from auvolant.users.models import User

_SHOP_RESPONSE_COLUMNS = [getattr(Shop, name) for name in OrderShopResponse.model_fields]

_LOCK_ORDER_QUERY = (
    select(Order)
    .join(Order.shop)
    .join(Order.customer)
    .join(Order.lines)
    .options(
        contains_eager(Order.shop).load_only(
            *_SHOP_RESPONSE_COLUMNS, Shop.consecutive_expiry_count
        ),
        contains_eager(Order.customer).load_only(User.first_name, User.phone, User.language),
        contains_eager(Order.lines),
    )
    .where(Order.id == bindparam("order_id"))
    .order_by(OrderLine.position)
    # After waiting for a lock, PostgreSQL rereads only the locked rows, so lines are locked too.
    .with_for_update(of=[Order, OrderLine], key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_order(session: AsyncSession, order_id: UUID, caller: Caller | None = None) -> Order:
    """Lock the order until the transaction ends. The server's own work passes no `caller`."""
    orders = await session.scalars(_LOCK_ORDER_QUERY, {"order_id": order_id})
    order = orders.unique().one_or_none()
    if order is None or (caller and not can_access_order(caller, order)):
        raise OrderNotFoundError(order_id)
    return order
