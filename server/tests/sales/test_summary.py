from datetime import datetime, timedelta

import pytest

from tests.support.databases import record_statements
from tests.support.orders import CARD_PAYMENT, get_field_errors, post_action


@pytest.fixture
def get_sales(merchant_client, shop):
    async def get(**parameters):
        response = await merchant_client.get(f"/shops/{shop.id}/sales", params=parameters)
        return response.raise_for_status().json()

    return get


async def test_shop_without_orders_has_zero_sales(get_sales):
    sales = await get_sales()

    assert (sales["totalCents"], sales["orderCount"]) == (0, 0)
    assert sales["medianWaitSeconds"] is None
    assert sales["bestSellers"] == []


async def test_total_is_split_by_payment_method(create_sale, get_sales):
    await create_sale(qty=1, **CARD_PAYMENT)
    await create_sale(qty=2)
    await create_sale(qty=3)

    sales = await get_sales()

    assert (sales["totalCents"], sales["orderCount"]) == (2700, 3)
    assert sales["cardInApp"] == {"totalCents": 450, "orderCount": 1}
    assert sales["payAtCar"] == {"totalCents": 2250, "orderCount": 2}


@pytest.mark.parametrize("fields", [{"status": "arrived"}, {"status": "submitted", **CARD_PAYMENT}])
async def test_unpaid_order_is_not_a_sale(create_sale, get_sales, fields):
    await create_sale(**fields)

    assert (await get_sales())["totalCents"] == 0


async def test_refunded_order_is_not_a_sale(create_sale, get_sales, merchant_client):
    order = await create_sale(status="ready", **CARD_PAYMENT)

    await post_action(merchant_client, order, "terminate", reason="cannot_fulfil")

    assert (await get_sales())["totalCents"] == 0


async def test_sales_of_another_shop_are_not_counted(create_sale, factory, create_client):
    await create_sale()
    other_shop = await factory.create_shop()
    client = await create_client(await factory.create_merchant(other_shop))

    response = await client.get(f"/shops/{other_shop.id}/sales")

    assert response.json()["totalCents"] == 0


@pytest.mark.parametrize(
    ("period", "periods_ago", "expected_dates"),
    [
        ("day", 0, ("2027-01-13", "2027-01-13")),
        ("day", 1, ("2027-01-12", "2027-01-12")),
        ("week", 0, ("2027-01-11", "2027-01-17")),
        ("week", 2, ("2026-12-28", "2027-01-03")),
        ("month", 0, ("2027-01-01", "2027-01-31")),
        ("month", 1, ("2026-12-01", "2026-12-31")),
        ("month", 11, ("2026-02-01", "2026-02-28")),
    ],
)
async def test_period_follows_the_calendar(get_sales, period, periods_ago, expected_dates):
    sales = await get_sales(period=period, periodsAgo=periods_ago)

    assert (sales["startDate"], sales["endDate"]) == expected_dates


async def test_day_starts_at_midnight_in_the_shop_time_zone(create_sale, get_sales):
    await create_sale(qty=1, placed_at=datetime.fromisoformat("2027-01-12T23:59+01:00"))
    await create_sale(qty=2, placed_at=datetime.fromisoformat("2027-01-13T00:00+01:00"))

    assert (await get_sales())["totalCents"] == 900


async def test_shop_in_another_time_zone_has_its_own_midnight(
    create_sale, get_sales, factory, shop
):
    await factory.update(shop, time_zone="Indian/Reunion")
    await create_sale(placed_at=datetime.fromisoformat("2027-01-13T00:30+04:00"))

    assert (await get_sales())["totalCents"] == 900


async def test_week_lists_every_day_with_its_total(create_sale, get_sales):
    await create_sale(qty=1, placed_at=datetime.fromisoformat("2027-01-11T10:00+01:00"))
    await create_sale(qty=2)

    sales = await get_sales(period="week")

    assert [day["totalCents"] for day in sales["days"]] == [450, 0, 900, 0, 0, 0, 0]


async def test_single_day_is_charted_after_the_six_days_before_it(create_sale, get_sales):
    await create_sale(placed_at=datetime.fromisoformat("2027-01-07T10:00+01:00"))

    days = (await get_sales())["days"]

    assert days[0] == {"date": "2027-01-07", "totalCents": 900, "orderCount": 1}
    assert days[-1]["date"] == "2027-01-13"


async def test_best_sellers_are_ranked_by_quantity(create_sale, get_sales, factory, category):
    croissant = await factory.create_item(category, name="Croissant", price_cents=120)
    await create_sale(qty=3)
    await create_sale(sold_item=croissant, qty=2)
    await create_sale(sold_item=croissant, qty=2)

    best_sellers = (await get_sales())["bestSellers"]

    assert [(row["name"], row["qty"], row["totalCents"]) for row in best_sellers] == [
        ("Croissant", 4, 480),
        ("Pain de campagne", 3, 1350),
    ]


async def test_best_sellers_count_accepted_quantities(create_sale, get_sales, merchant_client):
    order = await create_sale(status="submitted", qty=5, allowMissingItems=True, **CARD_PAYMENT)
    lines = [{"lineId": order["lines"][0]["id"], "acceptedQty": 2}]
    await post_action(merchant_client, order, "accept", lines=lines)

    assert (await get_sales())["bestSellers"][0]["qty"] == 2


async def test_median_wait_runs_from_arrival_to_handover(
    create_sale, get_sales, merchant_client, clock
):
    for wait_seconds in (30, 80, 600):
        order = await create_sale(status="arrived")
        clock.advance(timedelta(seconds=wait_seconds))
        await post_action(merchant_client, order, "handover", paymentCollected=True)

    assert (await get_sales())["medianWaitSeconds"] == 80


async def test_statement_count_does_not_grow_with_sales(create_sale, get_sales, database):
    await create_sale()
    with record_statements(database) as statements_for_one_sale:
        await get_sales(period="month")
    for _ in range(3):
        await create_sale()

    with record_statements(database) as statements:
        await get_sales(period="month")

    assert len(statements) == len(statements_for_one_sale)


async def test_future_period_is_refused(merchant_client, shop):
    response = await merchant_client.get(f"/shops/{shop.id}/sales", params={"periodsAgo": -1})

    assert get_field_errors(response) == [("periodsAgo", "greater_than_equal")]


@pytest.mark.parametrize("path", ["sales", "sales/orders", "sales/export"])
async def test_staff_of_another_shop_get_404(merchant_client, factory, path):
    other_shop = await factory.create_shop()

    response = await merchant_client.get(f"/shops/{other_shop.id}/{path}")

    assert response.status_code == 404
