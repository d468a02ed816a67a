"""Who may see an order, and how much of it."""

from collections.abc import Mapping

from auvolant.auth.sessions import Caller
from auvolant.orders.models import Order
from auvolant.orders.schemas import OrderResponse
from auvolant.users.models import Role


def can_access_order(caller: Caller, order: Order | OrderResponse) -> bool:
    return (
        caller.role is Role.OPERATOR
        or caller.user_id == order.customer_id
        or caller.shop_id == order.shop_id
    )


def build_order_response(order: Order | Mapping[str, object], caller: Caller) -> OrderResponse:
    response = OrderResponse.model_validate(order)
    if caller.role is not Role.MERCHANT or response.closed_at:
        response.customer.phone = None
    return response
