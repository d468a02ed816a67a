"""Calls every route on a small and on a larger database, and counts the statements of each."""

import asyncio
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn

from auvolant.adapters.clock import SystemClock
from auvolant.app import create_app
from auvolant.database import Database
from auvolant.migrations.runner import upgrade_database
from benchmarks.dataset import DatasetSize, fill_database
from benchmarks.tour import visit_every_route
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins
from tests.support.databases import record_statements

SMALL_SIZE = DatasetSize(shop_count=3, order_count=6, customer_count=3)
LARGE_SIZE = DatasetSize(shop_count=10, order_count=4000, customer_count=10)


class QueryCountingMiddleware:
    def __init__(self, app):
        self._app = app
        # A response's background task must end before the next request is counted.
        self._lock = asyncio.Lock()
        self.counts_by_route = {}

    async def __call__(self, scope, receive, send):
        async with self._lock:
            with record_statements(self._app.state.context.database) as statements:
                await self._app(scope, receive, send)
        route = f"{scope['method']} {scope['route'].path}"
        self.counts_by_route.setdefault(route, []).append(len(statements))


@asynccontextmanager
async def serve_without_jobs(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", ws="none", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await serving


async def count_queries_by_route(size, shop_index):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        settings = DevSettings(database_url=database_url, password_hash_rounds=4)
        await fill_database(settings, size)
        app = create_app(settings, create_stand_ins(Database(database_url), SystemClock()))
        counting_app = QueryCountingMiddleware(app)
        async with serve_without_jobs(counting_app) as port:
            await asyncio.to_thread(visit_every_route, port, settings, shop_index)
        await app.state.context.database.close_connections()
    return counting_app.counts_by_route


@pytest.fixture(scope="module")
async def small_database_counts():
    return await count_queries_by_route(SMALL_SIZE, shop_index=1)


def test_every_route_but_the_event_stream_is_counted(small_database_counts, shared_app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in shared_app.openapi()["paths"].items()
        for method in operations
    }

    assert routes - small_database_counts.keys() == {"GET /events"}


async def test_query_counts_do_not_grow_with_shops_and_orders(small_database_counts):
    # Another shop, so that the process's catalogue cache does not answer for it.
    large_database_counts = await count_queries_by_route(LARGE_SIZE, shop_index=2)

    assert large_database_counts == small_database_counts
