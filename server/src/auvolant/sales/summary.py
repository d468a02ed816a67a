"""The figures of the Sales screen."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Date, and_, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.models import Item
from auvolant.orders.models import Order, OrderLine, PaymentStatus
from auvolant.orders.queries import MEDIAN_WAIT
from auvolant.sales.periods import DateRange, SalesPeriod, build_range_condition, get_date_range
from auvolant.sales.schemas import BestSeller, DailySales, SalesQuery, SalesResponse, SalesTotal
from auvolant.shops.models import Shop
from auvolant.users.models import PaymentMethod

BEST_SELLER_COUNT = 5
# A chart of one bar says nothing, so a single day is shown after the days that precede it.
DAYS_BEFORE_SINGLE_DAY = timedelta(days=6)

# A sale is money that the shop has taken and keeps.
IS_SALE = and_(
    Order.payment_status.in_([PaymentStatus.CAPTURED, PaymentStatus.COLLECTED_AT_CAR]),
    ~Order.is_release_pending,
)


@dataclass(frozen=True)
class _Subtotal:
    day: date
    payment_method: PaymentMethod
    total_cents: int
    order_count: int


async def _list_subtotals(
    session: AsyncSession, shop: Shop, date_range: DateRange
) -> list[_Subtotal]:
    day = cast(func.timezone(shop.time_zone, Order.submitted_at), Date).label("day")
    rows = await session.execute(
        select(day, Order.payment_method, func.sum(Order.total_cents), func.count())
        .where(build_range_condition(shop, date_range), IS_SALE)
        .group_by(day, Order.payment_method)
    )
    return [_Subtotal(*row) for row in rows]


def _sum_subtotals(subtotals: Iterable[_Subtotal]) -> SalesTotal:
    total = SalesTotal(total_cents=0, order_count=0)
    for subtotal in subtotals:
        total.total_cents += subtotal.total_cents
        total.order_count += subtotal.order_count
    return total


async def _get_median_wait_seconds(
    session: AsyncSession, in_period: ColumnElement[bool]
) -> int | None:
    median_wait: timedelta | None = await session.scalar(select(MEDIAN_WAIT).where(in_period))
    return None if median_wait is None else round(median_wait.total_seconds())


async def _list_best_sellers(
    session: AsyncSession, in_period: ColumnElement[bool]
) -> list[BestSeller]:
    qty = func.sum(OrderLine.accepted_qty).label("qty")
    total_cents = func.sum(OrderLine.accepted_qty * OrderLine.unit_price_cents).label("total_cents")
    best_sellers = (
        select(OrderLine.item_id, qty, total_cents)
        .join(Order)
        .where(in_period, IS_SALE, OrderLine.accepted_qty > 0)
        .group_by(OrderLine.item_id)
        .order_by(qty.desc(), total_cents.desc(), OrderLine.item_id)
        .limit(BEST_SELLER_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(best_sellers, Item.name)
        .join(Item, Item.id == best_sellers.c.item_id)
        .order_by(best_sellers.c.qty.desc(), best_sellers.c.total_cents.desc(), Item.name)
    )
    return [BestSeller.model_validate(row) for row in rows]


async def summarize_sales(
    session: AsyncSession, shop: Shop, parameters: SalesQuery, current_time: datetime
) -> SalesResponse:
    date_range = get_date_range(shop, parameters.period, parameters.periods_ago, current_time)
    chart_range = date_range
    if parameters.period is SalesPeriod.DAY:
        chart_range = DateRange(date_range.start_date - DAYS_BEFORE_SINGLE_DAY, date_range.end_date)

    chart_subtotals = await _list_subtotals(session, shop, chart_range)
    subtotals = [subtotal for subtotal in chart_subtotals if subtotal.day in date_range]
    in_period = build_range_condition(shop, date_range)

    def sum_payment_method(method: PaymentMethod) -> SalesTotal:
        return _sum_subtotals(row for row in subtotals if row.payment_method is method)

    def sum_day(day: date) -> DailySales:
        total = _sum_subtotals(row for row in chart_subtotals if row.day == day)
        return DailySales(date=day, total_cents=total.total_cents, order_count=total.order_count)

    total = _sum_subtotals(subtotals)
    return SalesResponse(
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        total_cents=total.total_cents,
        order_count=total.order_count,
        card_in_app=sum_payment_method(PaymentMethod.CARD_IN_APP),
        pay_at_car=sum_payment_method(PaymentMethod.PAY_AT_CAR),
        median_wait_seconds=await _get_median_wait_seconds(session, in_period),
        days=[sum_day(day) for day in chart_range.list_dates()],
        best_sellers=await _list_best_sellers(session, in_period),
    )
