"""Search in a shop's orders."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, literal_column, or_
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.orders.models import Order
from auvolant.orders.queries import list_orders
from auvolant.orders.schemas import OrderListResponse
from auvolant.sales.schemas import OrderHistoryQuery
from auvolant.users.models import User

# Combining accents, spaces and hyphens, so that "ab123" finds "AB-123-CD" and "chloe" "Chloé".
IGNORED_CHARACTERS_PATTERN = r"[\u0300-\u036f\s-]"


def _normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    decomposed_text = func.normalize(text, literal_column("NFD"))
    return func.upper(func.regexp_replace(decomposed_text, IGNORED_CHARACTERS_PATTERN, "", "g"))


def _build_search_condition(query: str) -> ColumnElement[bool]:
    # strpos, unlike LIKE, gives "%" and "_" no meaning.
    search_text = _normalize_text(literal(query))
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
