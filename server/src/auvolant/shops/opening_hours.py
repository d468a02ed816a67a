"""Decides whether a shop takes orders at a given instant."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from auvolant.shops.models import Shop, ShopStatus

ONE_DAY = timedelta(days=1)
# The weekly hours repeat, so a period that lasts longer than this has no end worth showing.
LOOKAHEAD = timedelta(days=8)


class ClosedReason(StrEnum):
    SUSPENDED = "suspended"
    NOT_ACCEPTING = "not_accepting"
    PAUSED = "paused"
    HOLIDAY = "holiday"
    OUTSIDE_HOURS = "outside_hours"


@dataclass(frozen=True)
class OpeningPeriod:
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Availability:
    closed_reason: ClosedReason | None
    # When `is_open` next changes by itself, if it does.
    next_change_at: datetime | None

    @property
    def is_open(self) -> bool:
        return self.closed_reason is None


def get_local_date(shop: Shop, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(shop.time_zone)).date()


def _is_closure_day(shop: Shop, day: date) -> bool:
    return any(
        closure["startDate"] <= day.isoformat() <= closure["endDate"] for closure in shop.closures
    )


def _build_instant(shop: Shop, day: date, local_time: str) -> datetime:
    return datetime.combine(
        day, time.fromisoformat(local_time), ZoneInfo(shop.time_zone)
    ).astimezone(UTC)


def _iterate_intervals(shop: Shop, day: date) -> Iterator[OpeningPeriod]:
    """Yield the intervals from `day` onwards, in order. `shop.hours` must not be empty."""
    while True:
        if not _is_closure_day(shop, day):
            weekday = day.isoweekday() % 7
            intervals = [interval for interval in shop.hours if interval["day"] == weekday]
            for interval in sorted(intervals, key=lambda interval: interval["open"]):
                end_day = day if interval["close"] > interval["open"] else day + ONE_DAY
                yield OpeningPeriod(
                    _build_instant(shop, day, interval["open"]),
                    _build_instant(shop, end_day, interval["close"]),
                )
        day += ONE_DAY


def find_opening_period(shop: Shop, instant: datetime) -> OpeningPeriod | None:
    """Return the period that contains `instant`, or else the next one. Adjacent intervals merge."""
    if not shop.hours:
        return None
    intervals = _iterate_intervals(shop, get_local_date(shop, instant) - ONE_DAY)
    period = next(interval for interval in intervals if interval.end > instant)
    for interval in intervals:
        if interval.start > period.end or period.end > instant + LOOKAHEAD:
            break
        period = OpeningPeriod(period.start, max(period.end, interval.end))
    return period


def is_within_hours(shop: Shop, instant: datetime) -> bool:
    period = find_opening_period(shop, instant)
    return period is not None and period.start <= instant


def get_availability(shop: Shop, current_time: datetime) -> Availability:
    if shop.status == ShopStatus.SUSPENDED:
        return Availability(ClosedReason.SUSPENDED, None)
    if not shop.accepting_orders:
        return Availability(ClosedReason.NOT_ACCEPTING, None)

    resume_time = max(current_time, shop.paused_until or current_time)
    period = find_opening_period(shop, resume_time)
    if period is None:
        return Availability(ClosedReason.OUTSIDE_HOURS, None)
    if resume_time > current_time:
        return Availability(ClosedReason.PAUSED, max(resume_time, period.start))
    if period.start > current_time:
        is_holiday = _is_closure_day(shop, get_local_date(shop, current_time))
        return Availability(
            ClosedReason.HOLIDAY if is_holiday else ClosedReason.OUTSIDE_HOURS, period.start
        )
    return Availability(None, period.end if period.end <= current_time + LOOKAHEAD else None)
