import pytest

from tests.support.orders import advance_order, create_order


@pytest.fixture
def create_order_in_status(customer_client, merchant_client, item):
    """`await create_order_in_status("ready", **fields)` returns an order of 2 × 450 cents."""

    async def create(status, **fields):
        order = await create_order(customer_client, item, **fields)
        return await advance_order(customer_client, merchant_client, order, status)

    return create
