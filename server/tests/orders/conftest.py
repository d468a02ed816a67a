import pytest

from tests.support.orders import advance_order, create_order


@pytest.fixture
def create_order_in_status(customer_client, merchant_client, item):
    """`await create_order_in_status("ready", **fields)` returns an order of 2 × 450 cents."""

    async def create(status, **fields):
        order = await create_order(customer_client, item, **fields)
        return await advance_order(customer_client, merchant_client, order, status)

    return create


@pytest.fixture
def run_after_gateway_call(gateway, monkeypatch):
    """Runs `callback` after the gateway has done `operation`, before the server has the answer."""

    def register(operation, callback):
        original_call = getattr(gateway, operation)

        async def call_then_run_callback(*arguments):
            await original_call(*arguments)
            await callback()

        monkeypatch.setattr(gateway, operation, call_then_run_callback)

    return register
