"""Loads orders with everything that their response needs."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, or_, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, selectinload

from auvolant.auth.sessions import Caller
from auvolant.orders.errors import OrderNotFoundError
from auvolant.orders.models import Order, OrderLine
from auvolant.orders.schemas import (
    BoardResponse,
    OrderListQuery,
    OrderListResponse,
    OrderResponse,
)
from auvolant.shops.access import require_shop_staff
from auvolant.shops.models import Shop
from auvolant.users.models import Role, User

MAX_BOARD_ORDER_COUNT = 500
BOARD_SEEN_RESOLUTION = timedelta(minutes=1)

# The time that customers wait outside. Orders with no handover give NULL, which the median skips.
MEDIAN_WAIT = func.percentile_cont(0.5).within_group(Order.handed_over_at - Order.arrived_at)

_ORDERS_WITHOUT_LINES_QUERY = (
    select(Order)
    .join(Order.shop)
    .join(Order.customer)
    .options(
        contains_eager(Order.shop).load_only(
            Shop.name,
            Shop.category,
            Shop.address,
            Shop.phone,
            Shop.lat,
            Shop.lng,
            Shop.time_zone,
            Shop.preparation_minutes,
            Shop.pickup_instructions,
            Shop.pickup_lat,
            Shop.pickup_lng,
            Shop.pickup_image_id,
            Shop.cover_image_id,
            Shop.consecutive_expiry_count,
        ),
        contains_eager(Order.customer).load_only(User.first_name, User.phone),
    )
)
ORDERS_QUERY = _ORDERS_WITHOUT_LINES_QUERY.options(selectinload(Order.lines))
_ORDER_QUERY = (
    _ORDERS_WITHOUT_LINES_QUERY.join(Order.lines)
    .options(contains_eager(Order.lines))
    .where(Order.id == bindparam("order_id"))
    .order_by(OrderLine.position)
)
# After waiting for a lock, PostgreSQL rereads only the locked rows, so the lines are locked too.
_LOCKED_ORDER_QUERY = _ORDER_QUERY.with_for_update(
    of=[Order, OrderLine], key_share=True
).execution_options(populate_existing=True)

_BOARD_QUERY = (
    ORDERS_QUERY.where(Order.shop_id == bindparam("shop_id"), Order.closed_at.is_(None))
    .order_by(Order.submitted_at, Order.id)
    .limit(MAX_BOARD_ORDER_COUNT)
)
_SHOP_WITH_OLD_BOARD_TIME_QUERY = (
    select(Shop.id)
    .where(Shop.id == bindparam("shop_id"))
    .where(or_(Shop.board_seen_at.is_(None), Shop.board_seen_at <= bindparam("threshold_time")))
    # A catalogue import can hold the row for seconds, and the next poll records the time anyway.
    .with_for_update(key_share=True, skip_locked=True)
)
_RECORD_BOARD_TIME_STATEMENT = (
    update(Shop)
    .where(Shop.id == _SHOP_WITH_OLD_BOARD_TIME_QUERY.scalar_subquery())
    .values(board_seen_at=bindparam("current_time"))
    .execution_options(synchronize_session=False)
)


def build_order_response(order: Order, caller: Caller) -> OrderResponse:
    response = OrderResponse.model_validate(order)
    if not (caller.role is Role.MERCHANT and order.is_active):
        response.customer.phone = None
    return response


async def _load_order(
    session: AsyncSession, query: Select[Order], order_id: UUID, caller: Caller | None
) -> Order:
    order = (await session.scalars(query, {"order_id": order_id})).unique().one_or_none()
    if order is None or (caller and not _can_access_order(caller, order)):
        raise OrderNotFoundError(order_id)
    return order


def _can_access_order(caller: Caller, order: Order) -> bool:
    return (
        caller.role is Role.OPERATOR
        or caller.user_id == order.customer_id
        or caller.shop_id == order.shop_id
    )


async def get_order(session: AsyncSession, order_id: UUID, caller: Caller) -> Order:
    return await _load_order(session, _ORDER_QUERY, order_id, caller)


async def lock_order(session: AsyncSession, order_id: UUID, caller: Caller | None = None) -> Order:
    """Lock the order until the transaction ends. The server's own work passes no `caller`."""
    return await _load_order(session, _LOCKED_ORDER_QUERY, order_id, caller)


async def list_orders(
    session: AsyncSession,
    caller: Caller,
    parameters: OrderListQuery,
    *conditions: ColumnElement[bool],
) -> OrderListResponse:
    query = ORDERS_QUERY.where(*conditions).order_by(Order.submitted_at.desc(), Order.id.desc())
    if caller.role is Role.MERCHANT:
        query = query.where(Order.shop_id == caller.shop_id)
    else:
        query = query.where(Order.customer_id == caller.user_id)
    if parameters.active is not None:
        is_active = Order.closed_at.is_(None)
        query = query.where(is_active if parameters.active else ~is_active)
    if parameters.cursor:
        last_order = aliased(Order)
        last_time = select(last_order.submitted_at).where(last_order.id == parameters.cursor)
        last_key = tuple_(last_time.scalar_subquery(), parameters.cursor)
        query = query.where(tuple_(Order.submitted_at, Order.id) < last_key)

    orders = (await session.scalars(query.limit(parameters.limit + 1))).all()
    page = orders[: parameters.limit]
    return OrderListResponse(
        items=[build_order_response(order, caller) for order in page],
        next_cursor=page[-1].id if len(orders) > len(page) else None,
    )


async def load_board(
    session: AsyncSession, caller: Caller, shop_id: UUID, current_time: datetime
) -> BoardResponse:
    """Return the active orders, and record that the board is online. `session` autocommits."""
    require_shop_staff(caller, shop_id)
    await session.execute(
        _RECORD_BOARD_TIME_STATEMENT,
        {
            "shop_id": shop_id,
            "current_time": current_time,
            "threshold_time": current_time - BOARD_SEEN_RESOLUTION,
        },
    )
    orders = await session.scalars(_BOARD_QUERY, {"shop_id": shop_id})
    return BoardResponse(items=[build_order_response(order, caller) for order in orders])
