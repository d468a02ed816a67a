from datetime import timedelta

import pytest

from auvolant.shops.models import ShopStatus
from tests.support.databases import record_statements
from tests.support.orders import advance_order, create_order, get_field_errors, post_action


@pytest.fixture
def get_overview(operator_client):
    async def get(**parameters):
        response = await operator_client.get("/admin/overview", params=parameters)
        return response.raise_for_status().json()

    return get


@pytest.fixture
def get_shop_overview(get_overview, shop):
    async def get(**parameters):
        shops = (await get_overview(**parameters))["shops"]
        return next(entry for entry in shops if entry["id"] == str(shop.id))

    return get


@pytest.fixture
def complete_order(customer_client, merchant_client, item, clock):
    async def complete(wait_seconds=0):
        order = await create_order(customer_client, item)
        await advance_order(customer_client, merchant_client, order, "arrived")
        clock.advance(timedelta(seconds=wait_seconds))
        response = await post_action(merchant_client, order, "handover", paymentCollected=True)
        response.raise_for_status()

    return complete


@pytest.fixture
def expire_orders(customer_client, item, advance_clock):
    async def expire(order_count):
        for _ in range(order_count):
            await create_order(customer_client, item)
        await advance_clock(minutes=15)

    return expire


async def test_shop_without_orders_has_no_rate_and_no_wait(get_shop_overview):
    overview = await get_shop_overview()

    assert overview["orderCount"] == 0
    assert overview["expiryRate"] is None
    assert overview["medianWaitSeconds"] is None


async def test_expiry_rate_is_the_share_of_expired_orders(
    get_shop_overview, complete_order, expire_orders
):
    for _ in range(3):
        await complete_order()
    await expire_orders(1)

    overview = await get_shop_overview()

    assert (overview["orderCount"], overview["expiryRate"]) == (4, 0.25)


async def test_median_wait_runs_from_arrival_to_handover(get_shop_overview, complete_order):
    for wait_seconds in (30, 90, 600):
        await complete_order(wait_seconds)

    assert (await get_shop_overview())["medianWaitSeconds"] == 90


async def test_orders_before_the_period_are_left_out(get_shop_overview, complete_order, clock):
    await complete_order()
    clock.advance(timedelta(days=2))
    await complete_order()

    assert (await get_shop_overview(days=1))["orderCount"] == 1
    assert (await get_shop_overview(days=7))["orderCount"] == 2


async def test_totals_cover_every_shop(get_overview, factory, customer_client, expire_orders):
    other_item = await factory.create_item(
        await factory.create_category(await factory.create_shop())
    )
    await expire_orders(1)
    await create_order(customer_client, other_item)

    overview = await get_overview()

    assert (overview["orderCount"], overview["expiryRate"]) == (2, 0.5)


async def test_shop_whose_board_is_online_needs_no_attention(
    get_shop_overview, merchant_client, shop
):
    await merchant_client.get(f"/shops/{shop.id}/board")

    assert (await get_shop_overview())["attentionReasons"] == []


async def test_open_shop_needs_attention_ten_minutes_after_its_board_was_online(
    get_shop_overview, merchant_client, shop, clock
):
    await merchant_client.get(f"/shops/{shop.id}/board")
    clock.advance(timedelta(minutes=10))

    assert (await get_shop_overview())["attentionReasons"] == ["board_offline"]


async def test_closed_shop_may_have_its_board_offline(get_shop_overview, factory, shop):
    await factory.update(shop, hours=[])

    assert (await get_shop_overview())["attentionReasons"] == []


@pytest.mark.parametrize(("expired_count", "is_flagged"), [(1, False), (2, True)])
async def test_high_expiry_rate_needs_two_expired_orders(
    get_shop_overview, expire_orders, expired_count, is_flagged
):
    await expire_orders(expired_count)

    reasons = (await get_shop_overview())["attentionReasons"]

    assert ("high_expiry_rate" in reasons) is is_flagged


async def test_shop_that_paused_itself_needs_attention(get_shop_overview, expire_orders):
    await expire_orders(3)

    assert (await get_shop_overview())["attentionReasons"] == ["self_paused", "high_expiry_rate"]


@pytest.mark.parametrize(("wait_seconds", "is_flagged"), [(300, False), (301, True)])
async def test_median_wait_above_five_minutes_is_long(
    get_shop_overview, complete_order, wait_seconds, is_flagged
):
    await complete_order(wait_seconds)

    assert ("long_wait" in (await get_shop_overview())["attentionReasons"]) is is_flagged


async def test_order_left_open_for_a_day_is_named_even_in_a_suspended_shop(
    get_shop_overview, customer_client, merchant_client, factory, shop, item, clock
):
    order = await create_order(customer_client, item)
    await advance_order(customer_client, merchant_client, order, "ready")
    await factory.update(shop, status=ShopStatus.SUSPENDED)
    clock.advance(timedelta(days=1))

    overview = await get_shop_overview()

    assert overview["stuckOrderNumber"] == order["number"]
    assert overview["attentionReasons"] == ["stuck_order"]


async def test_shops_are_sorted_by_their_most_urgent_reason(get_overview, factory, expire_orders):
    await factory.create_shop(name="A closed shop", hours=[])
    await factory.create_shop(name="An offline board")
    await expire_orders(3)

    names = [shop["name"] for shop in (await get_overview())["shops"]]

    assert names == ["Maison Garnier", "An offline board", "A closed shop"]


async def test_period_above_thirty_days_is_refused(operator_client):
    response = await operator_client.get("/admin/overview", params={"days": 31})

    assert get_field_errors(response) == [("days", "less_than_equal")]


async def test_query_count_does_not_grow_with_the_shops(get_overview, factory, shop, database):
    with record_statements(database) as initial_statements:
        await get_overview()
    for _ in range(5):
        await factory.create_shop()

    with record_statements(database) as statements:
        await get_overview()

    assert len(statements) == len(initial_statements)
