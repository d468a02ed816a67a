from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.admin.operations_schemas import OrderEventResponse, OrderLookupResponse
from auvolant.auth.sessions import Caller
from auvolant.errors import NotFoundError
from auvolant.orders.models import Order, OrderEvent
from auvolant.orders.queries import ORDERS_QUERY, load_order_responses
from auvolant.users.models import User

MAX_EVENT_COUNT = 100

_LATEST_EVENTS_QUERY = (
    select(
        OrderEvent.id,
        OrderEvent.kind,
        OrderEvent.created_at,
        User.role.label("actor_role"),
        User.first_name.label("actor_first_name"),
    )
    .outerjoin(User, User.id == OrderEvent.actor_id)
    .order_by(OrderEvent.id.desc())
    .limit(MAX_EVENT_COUNT)
)


async def look_up_order(session: AsyncSession, caller: Caller, number: str) -> OrderLookupResponse:
    query = ORDERS_QUERY.where(Order.number == number.upper())
    orders = await load_order_responses(session, caller, query)
    if not orders:
        raise NotFoundError(f"No order has number={number}")
    [order] = orders
    events = await session.execute(_LATEST_EVENTS_QUERY.where(OrderEvent.order_id == order.id))
    return OrderLookupResponse(
        order=order,
        events=[OrderEventResponse.model_validate(event) for event in reversed(events.all())],
    )
