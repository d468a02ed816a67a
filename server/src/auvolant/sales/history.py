"""Search in a shop's orders."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.orders.models import Order
from auvolant.orders.queries import list_orders
from auvolant.orders.schemas import OrderListResponse
from auvolant.sales.schemas import OrderHistoryQuery
from auvolant.users.models import User

IGNORED_CHARACTERS = " -"


def _normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Let "ab123" find "AB-123-CD", and "chloe" find "Chloé"."""
    return func.upper(func.translate(func.unaccent(text), IGNORED_CHARACTERS, ""))


def _build_search_condition(query: str) -> ColumnElement[bool]:
    # As a subquery it is computed once, not once per row.
    search_text = select(_normalize_text(literal(query))).scalar_subquery()
    # strpos, unlike LIKE, gives "%" and "_" no meaning.
    return or_(
        func.strpos(Order.number, search_text) > 0,
        func.strpos(_normalize_text(User.first_name), search_text) > 0,
        func.strpos(_normalize_text(Order.vehicle_snapshot["plate"].astext), search_text) > 0,
    )


async def search_orders(
    session: AsyncSession, caller: Caller, parameters: OrderHistoryQuery
) -> OrderListResponse:
    conditions = [_build_search_condition(parameters.query)] if parameters.query else []
    return await list_orders(session, caller, parameters, *conditions)
