"""Calendar periods in a shop's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_

from auvolant.orders.models import Order
from auvolant.shops.models import Shop
from auvolant.shops.opening_hours import ONE_DAY, get_local_date

MONTHS_PER_YEAR = 12


class SalesPeriod(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class DateRange:
    """Both dates are inclusive."""

    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    def list_dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=index) for index in range(day_count)]


def _get_month_start(day: date, month_offset: int) -> date:
    year, month_index = divmod(day.month - 1 + month_offset, MONTHS_PER_YEAR)
    return date(day.year + year, month_index + 1, 1)


def get_date_range(
    shop: Shop, period: SalesPeriod, periods_ago: int, current_time: datetime
) -> DateRange:
    today = get_local_date(shop, current_time)
    match period:
        case SalesPeriod.DAY:
            day = today - timedelta(days=periods_ago)
            return DateRange(day, day)
        case SalesPeriod.WEEK:
            monday = today - timedelta(days=today.weekday(), weeks=periods_ago)
            return DateRange(monday, monday + timedelta(days=6))
        case SalesPeriod.MONTH:
            next_month_start = _get_month_start(today, 1 - periods_ago)
            return DateRange(_get_month_start(today, -periods_ago), next_month_start - ONE_DAY)


def build_range_condition(shop: Shop, date_range: DateRange) -> ColumnElement[bool]:
    """Match the shop's orders placed in `date_range`, as one range of its `submitted_at` index."""
    midnight = time(tzinfo=ZoneInfo(shop.time_zone))
    return and_(
        Order.shop_id == shop.id,
        Order.submitted_at >= datetime.combine(date_range.start_date, midnight),
        Order.submitted_at < datetime.combine(date_range.end_date + ONE_DAY, midnight),
    )
