import asyncio

from auvolant.shops.listing import ShopListCache
from tests.support.databases import record_statements


async def test_requests_that_wait_for_the_first_share_one_check(context, database, shop):
    cache = ShopListCache()
    await cache.get_body(context)

    with record_statements(database) as statements:
        await asyncio.gather(*(cache.get_body(context) for _ in range(10)))

    assert len(statements) == 2


async def test_request_after_a_change_sees_it(context, factory, shop):
    cache = ShopListCache()
    await cache.get_body(context)

    await factory.update(shop, name="Fournil Neuf")

    assert b"Fournil Neuf" in (await cache.get_body(context)).content
