from datetime import UTC, datetime

import pytest

from tests.support.orders import advance_order, create_order

# Wednesday, 12:00 in Paris.
CURRENT_TIME = datetime(2027, 1, 13, 11, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_current_time(clock):
    clock.set_current_time(CURRENT_TIME)


@pytest.fixture
def create_sale(customer_client, merchant_client, item, clock):
    """`await create_sale()` places an order of 2 × 450 cents and hands it over."""

    async def create(*, sold_item=item, status="handed_over", placed_at=CURRENT_TIME, **fields):
        clock.set_current_time(placed_at)
        order = await create_order(customer_client, sold_item, **fields)
        order = await advance_order(customer_client, merchant_client, order, status)
        clock.set_current_time(CURRENT_TIME)
        return order

    return create
