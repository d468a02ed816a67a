"""The refusals of the order routes, and the `details` that each one carries."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from auvolant.errors import ConflictError, FieldError, NotFoundError
from auvolant.orders.models import Order
from auvolant.orders.status import OrderStatus
from auvolant.payments.schemas import PaymentDeclinedDetails
from auvolant.schemas import ApiModel
from auvolant.shops.opening_hours import Availability, ClosedReason


class InvalidTransitionDetails(ApiModel):
    """The `details` of `invalid_transition`."""

    status: OrderStatus
    is_terminated: bool


class IdempotencyConflictDetails(ApiModel):
    """The `details` of `idempotency_conflict`."""

    order_id: UUID


class ShopClosedDetails(ApiModel):
    """The `details` of `shop_closed`."""

    closed_reason: ClosedReason
    next_change_at: datetime | None


class ItemPrice(ApiModel):
    item_id: UUID
    price_cents: int


class CartChangedDetails(ApiModel):
    """The `details` of `cart_changed`."""

    unavailable_item_ids: list[UUID]
    prices: list[ItemPrice] = Field(description="The current price of every other item.")
    total_cents: int = Field(description="At current prices, without the unavailable items.")


class OpenOrderLimitDetails(ApiModel):
    """The `details` of `too_many_open_orders` and `shop_busy`."""

    limit: int


class OrderErrorResponse(ApiModel):
    """An `ErrorResponse` whose `code` decides the type of `details`."""

    code: str
    message: str
    fields: list[FieldError] | None
    details: (
        InvalidTransitionDetails
        | IdempotencyConflictDetails
        | ShopClosedDetails
        | CartChangedDetails
        | OpenOrderLimitDetails
        | PaymentDeclinedDetails
        | None
    )


class OrderNotFoundError(NotFoundError):
    def __init__(self, order_id: UUID) -> None:
        super().__init__(f"No order has id={order_id}")


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"

    def __init__(self, order: Order, expected_statuses: tuple[OrderStatus, ...]) -> None:
        is_terminated = order.terminated_at is not None
        state = "is terminated" if is_terminated else f"has status={order.status}"
        super().__init__(
            f"Order {order.number} {state}, expected status={' or '.join(expected_statuses)}",
            details=InvalidTransitionDetails(status=order.status, is_terminated=is_terminated),
        )


class IdempotencyConflictError(ConflictError):
    code = "idempotency_conflict"

    def __init__(self, order: Order) -> None:
        super().__init__(
            f"The Idempotency-Key already created order {order.number} with other lines",
            details=IdempotencyConflictDetails(order_id=order.id),
        )


class ShopClosedError(ConflictError):
    code = "shop_closed"

    def __init__(self, availability: Availability) -> None:
        super().__init__(
            f"The shop is closed with reason={availability.closed_reason}",
            details=ShopClosedDetails.model_validate(availability),
        )


class ShopBusyError(ConflictError):
    code = "shop_busy"

    def __init__(self, limit: int) -> None:
        super().__init__(
            f"The shop has reached maxOpenOrders={limit}",
            details=OpenOrderLimitDetails(limit=limit),
        )


class TooManyOpenOrdersError(ConflictError):
    code = "too_many_open_orders"

    def __init__(self, limit: int) -> None:
        super().__init__(
            f"The customer has reached the limit of {limit} active orders",
            details=OpenOrderLimitDetails(limit=limit),
        )


class CartChangedError(ConflictError):
    code = "cart_changed"

    def __init__(self, details: CartChangedDetails, expected_total_cents: int) -> None:
        super().__init__(
            f"The cart has totalCents={details.total_cents} and "
            f"{len(details.unavailable_item_ids)} unavailable items, "
            f"expected totalCents={expected_total_cents} and none",
            details=details,
        )
