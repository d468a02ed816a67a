"""Reads orders as responses, in one statement however many there are."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, or_, select, tuple_, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from auvolant.auth.sessions import Caller
from auvolant.database import Base, Database
from auvolant.orders.access import build_order_response, can_access_order
from auvolant.orders.errors import OrderNotFoundError
from auvolant.orders.models import Order, OrderLine
from auvolant.orders.schemas import BoardResponse, OrderListQuery, OrderListResponse, OrderResponse
from auvolant.shops.access import require_shop_staff
from auvolant.shops.models import Shop
from auvolant.users.models import Role, User

MAX_BOARD_ORDER_COUNT = 500
BOARD_SEEN_RESOLUTION = timedelta(minutes=1)

# The time that customers wait outside. Orders with no handover give NULL, which the median skips.
MEDIAN_WAIT = func.percentile_cont(0.5).within_group(Order.handed_over_at - Order.arrived_at)


def _build_row_reference(model: type[Base]) -> ColumnElement[Any]:
    return Base.metadata.tables[model.__tablename__].table_valued()


_LINES_QUERY = select(
    func.json_agg(aggregate_order_by(_build_row_reference(OrderLine), OrderLine.position))
).where(OrderLine.order_id == Order.id)
# Whole rows as JSON: the driver and the ORM spend time on each column, and an order has about 70.
ORDERS_QUERY = (
    select(
        func.to_json(_build_row_reference(Order)).label("order"),
        func.to_json(_build_row_reference(Shop)).label("shop"),
        _LINES_QUERY.scalar_subquery().label("lines"),
        User.first_name,
        User.phone,
        User.language,
    )
    .join_from(Order, Shop)
    .join(User, User.id == Order.customer_id)
)
_ORDER_QUERY = ORDERS_QUERY.where(Order.id == bindparam("order_id"))

_BOARD_QUERY = (
    ORDERS_QUERY.where(Order.shop_id == bindparam("shop_id"), Order.closed_at.is_(None))
    # The limit drops the oldest, so that orders that nobody closed cannot hide a new one.
    .order_by(Order.submitted_at.desc(), Order.id.desc())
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


def _convert_row(row: Row[*tuple[Any, ...]], caller: Caller) -> OrderResponse:
    customer = {"first_name": row.first_name, "phone": row.phone, "language": row.language}
    values = row.order | {"shop": row.shop, "lines": row.lines, "customer": customer}
    return build_order_response(values, caller)


async def load_order_responses(
    session: AsyncSession, caller: Caller, query: Select[*tuple[Any, ...]]
) -> list[OrderResponse]:
    """Run `query`, which narrows `ORDERS_QUERY` to orders that `caller` may see."""
    return [_convert_row(row, caller) for row in await session.execute(query)]


async def get_order(database: Database, order_id: UUID, caller: Caller) -> OrderResponse:
    # The most frequent request takes a plain connection, which costs less than a session.
    async with database.read_engine.connect() as connection:
        row = (await connection.execute(_ORDER_QUERY, {"order_id": order_id})).first()
    order = _convert_row(row, caller) if row else None
    if order is None or not can_access_order(caller, order):
        raise OrderNotFoundError(order_id)
    return order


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

    orders = await load_order_responses(session, caller, query.limit(parameters.limit + 1))
    page = orders[: parameters.limit]
    return OrderListResponse(
        items=page,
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
    rows = (await session.execute(_BOARD_QUERY, {"shop_id": shop_id})).all()
    return BoardResponse(items=[_convert_row(row, caller) for row in reversed(rows)])
