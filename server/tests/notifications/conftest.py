import pytest

from tests.support.orders import create_order


@pytest.fixture
async def order(customer_client, item):
    return await create_order(customer_client, item)
