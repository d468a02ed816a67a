from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from auvolant.orders.models import OrderEventKind
from auvolant.orders.schemas import OrderResponse
from auvolant.schemas import ApiModel
from auvolant.shops.models import ShopStatus
from auvolant.users.models import Role


class AttentionReason(StrEnum):
    """Most urgent first."""

    SELF_PAUSED = "self_paused"
    STUCK_ORDER = "stuck_order"
    HIGH_EXPIRY_RATE = "high_expiry_rate"
    BOARD_OFFLINE = "board_offline"
    LONG_WAIT = "long_wait"


class ShopOverviewResponse(ApiModel):
    id: UUID
    name: str
    category: str
    address: str
    phone: str | None
    status: ShopStatus
    order_count: int
    expired_count: int
    expiry_rate: float | None = Field(description="From 0 to 1. Null without orders.")
    median_wait_seconds: int | None = Field(description="From the arrival to the handover.")
    board_seen_at: datetime | None
    stuck_order_number: str | None = Field(description="The oldest order left open for a day.")
    attention_reasons: list[AttentionReason] = Field(description="Most urgent first.")


class OverviewResponse(ApiModel):
    order_count: int
    expiry_rate: float | None = Field(description="From 0 to 1. Null without orders.")
    shops: list[ShopOverviewResponse] = Field(description="Shops that need attention come first.")


class OrderEventResponse(ApiModel):
    id: int
    kind: OrderEventKind
    created_at: datetime
    actor_role: Role | None = Field(description="Null when the server acted by itself.")
    actor_first_name: str | None = Field(description="Empty after the account is deleted.")


class OrderLookupResponse(ApiModel):
    order: OrderResponse
    events: list[OrderEventResponse] = Field(description="Oldest first.")
