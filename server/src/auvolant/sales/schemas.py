from datetime import date
from uuid import UUID

from pydantic import Field

from auvolant.orders.schemas import OrderListQuery
from auvolant.sales.periods import SalesPeriod
from auvolant.schemas import ApiModel, QueryText, RequestModel


class SalesQuery(RequestModel):
    period: SalesPeriod = Field(default=SalesPeriod.DAY, description="A week starts on Monday.")
    periods_ago: int = Field(default=0, ge=0, le=3660, description="0 is the current period.")


class OrderHistoryQuery(OrderListQuery):
    query: QueryText = Field(
        default="", description="Part of an order number, a customer's first name or a plate."
    )


class SalesTotal(ApiModel):
    total_cents: int
    order_count: int


class DailySales(SalesTotal):
    date: date


class BestSeller(ApiModel):
    item_id: UUID
    name: str
    qty: int
    total_cents: int


class SalesResponse(SalesTotal):
    """Paid orders, dated by their placement in the shop's time zone."""

    start_date: date
    end_date: date = Field(description="Inclusive.")
    card_in_app: SalesTotal
    pay_at_car: SalesTotal
    median_wait_seconds: int | None = Field(description="From the arrival to the handover.")
    days: list[DailySales] = Field(description="For `period=day`, the 7 days that end on it.")
    best_sellers: list[BestSeller] = Field(description="Highest quantity first.")
