from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from auvolant.shops.models import Shop, ShopStatus
from auvolant.shops.opening_hours import Availability, ClosedReason, get_availability
from tests.support.factories import ALWAYS_OPEN_HOURS

TUESDAY_WITH_MIDDAY_BREAK = [
    {"day": 2, "open": "15:30", "close": "19:30"},
    {"day": 2, "open": "07:00", "close": "13:00"},
]
FRIDAY_NIGHT = [{"day": 5, "open": "18:00", "close": "02:00"}]
DAILY_FROM_SEVEN = [{"day": day, "open": "07:00", "close": "19:00"} for day in range(7)]


def build_shop(hours, **values):
    defaults = {
        "time_zone": "Europe/Paris",
        "status": ShopStatus.ACTIVE,
        "accepting_orders": True,
        "closures": [],
    }
    return Shop(hours=hours, **defaults | values)


def parse_paris_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Europe/Paris"))


@pytest.mark.parametrize(
    ("local_time", "expected_is_open", "expected_next_change"),
    [
        ("2027-01-12 12:59", True, "2027-01-12 13:00"),
        ("2027-01-12 13:00", False, "2027-01-12 15:30"),
        ("2027-01-12 15:30", True, "2027-01-12 19:30"),
        ("2027-01-12 19:30", False, "2027-01-19 07:00"),
    ],
)
def test_midday_break_closes_shop(local_time, expected_is_open, expected_next_change):
    availability = get_availability(
        build_shop(TUESDAY_WITH_MIDDAY_BREAK), parse_paris_time(local_time)
    )

    assert availability.is_open is expected_is_open
    assert availability.next_change_at == parse_paris_time(expected_next_change)


@pytest.mark.parametrize(
    ("local_time", "expected_is_open"), [("2027-01-16 01:00", True), ("2027-01-15 01:00", False)]
)
def test_overnight_interval_ends_on_next_day(local_time, expected_is_open):
    assert (
        get_availability(build_shop(FRIDAY_NIGHT), parse_paris_time(local_time)).is_open
        is expected_is_open
    )


@pytest.mark.parametrize(("day", "expected_is_open"), [(27, False), (28, True)])
def test_hours_follow_daylight_saving_time(day, expected_is_open):
    request_time = datetime(2027, 3, day, 5, 30, tzinfo=UTC)

    assert get_availability(build_shop(DAILY_FROM_SEVEN), request_time).is_open is expected_is_open


def test_shop_open_at_all_hours_has_no_next_change():
    availability = get_availability(
        build_shop(ALWAYS_OPEN_HOURS), parse_paris_time("2027-01-12 03:00")
    )

    assert availability == Availability(None, None)


def test_shop_without_hours_is_closed():
    availability = get_availability(build_shop([]), parse_paris_time("2027-01-12 10:00"))

    assert availability == Availability(ClosedReason.OUTSIDE_HOURS, None)


def test_shop_not_accepting_orders_is_closed_within_hours():
    shop = build_shop(ALWAYS_OPEN_HOURS, accepting_orders=False)

    assert get_availability(shop, parse_paris_time("2027-01-12 10:00")) == Availability(
        ClosedReason.NOT_ACCEPTING, None
    )


def test_pause_that_ends_after_closing_time_reopens_next_morning():
    shop = build_shop(DAILY_FROM_SEVEN, paused_until=parse_paris_time("2027-01-12 19:20"))

    availability = get_availability(shop, parse_paris_time("2027-01-12 18:50"))

    assert availability == Availability(ClosedReason.PAUSED, parse_paris_time("2027-01-13 07:00"))


def test_holiday_closure_reopens_after_its_last_day():
    shop = build_shop(
        DAILY_FROM_SEVEN, closures=[{"startDate": "2027-08-01", "endDate": "2027-08-22"}]
    )

    availability = get_availability(shop, parse_paris_time("2027-08-02 10:00"))

    assert availability == Availability(ClosedReason.HOLIDAY, parse_paris_time("2027-08-23 07:00"))
