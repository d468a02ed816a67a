"""The order status table and the enumerations around it."""

from enum import StrEnum


class OrderStatus(StrEnum):
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REFUSED = "refused"
    READY = "ready"
    ARRIVED = "arrived"
    HANDED_OVER = "handed_over"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


# The only status from which each status can be entered.
PREVIOUS_STATUS = {
    OrderStatus.ACCEPTED: OrderStatus.SUBMITTED,
    OrderStatus.REFUSED: OrderStatus.SUBMITTED,
    OrderStatus.CANCELLED: OrderStatus.SUBMITTED,
    OrderStatus.EXPIRED: OrderStatus.SUBMITTED,
    OrderStatus.READY: OrderStatus.ACCEPTED,
    OrderStatus.ARRIVED: OrderStatus.READY,
    OrderStatus.HANDED_OVER: OrderStatus.ARRIVED,
}

ACTIVE_STATUSES = [status for status in OrderStatus if status in PREVIOUS_STATUS.values()]


def has_reached_status(current_status: OrderStatus, status: OrderStatus) -> bool:
    """Return whether an order in `current_status` is in `status` or has passed through it."""
    if current_status is status:
        return True
    previous_status = PREVIOUS_STATUS.get(current_status)
    return previous_status is not None and has_reached_status(previous_status, status)
