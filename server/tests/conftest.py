"""Each test gets the real application on a migrated, emptied database, and a frozen clock.

The in-process application runs no background work: tests call `run_jobs` or `advance_clock`.
"""

from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from sqlalchemy import text

from auvolant.app import create_app
from auvolant.context import ServerContext
from auvolant.database import Base, Database
from auvolant.events.broker import EventBroker
from auvolant.jobs import run_jobs_once
from auvolant.migrations.runner import upgrade_database
from auvolant.users.models import Role
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins
from tests.fakes.payment_gateway import LEDGER_SCHEMA
from tests.support.factories import Factory
from tests.support.servers import run_server


class FrozenClock:
    def __init__(self):
        self._current_time = datetime.now(UTC).replace(microsecond=0)

    def get_current_time(self):
        return self._current_time


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return DevSettings(database_url=database_url, password_hash_rounds=4)


@pytest.fixture(scope="session")
async def shared_database(database_url):
    database = Database(database_url, pool_size=4)
    yield database
    await database.close_connections()


@pytest.fixture(scope="session")
def shared_app(settings, shared_database):
    return create_app(settings, create_stand_ins(shared_database, FrozenClock()))


@pytest.fixture
async def database(shared_database):
    async with shared_database.engine.begin() as connection:
        # DELETE is faster than TRUNCATE on tables of a few rows.
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(text(f'DELETE FROM "{table.name}"'))
        await connection.execute(text(f"DROP SCHEMA IF EXISTS {LEDGER_SCHEMA} CASCADE"))
    return shared_database


@pytest.fixture
def stand_ins(database):
    return create_stand_ins(database, FrozenClock())


@pytest.fixture
def clock(stand_ins):
    return stand_ins.clock


@pytest.fixture
def gateway(stand_ins):
    return stand_ins.payment_gateway


@pytest.fixture
def context(settings, stand_ins, database):
    return ServerContext(settings, stand_ins, database, EventBroker(settings.database_url))


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
async def session(database):
    """An autocommit session for assertions on stored rows."""
    async with database.create_read_session() as read_session:
        yield read_session


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def run_jobs(context):
    return lambda: run_jobs_once(context)


@pytest.fixture
def advance_clock(clock, run_jobs):
    """`await advance_clock(minutes=15)` moves the clock, then runs each periodic job once."""

    async def advance(**duration):
        clock.advance(timedelta(**duration))
        await run_jobs()

    return advance


@pytest.fixture
async def live_server(database, database_url):
    """A worker process on the test's database. Pass it to `create_client` as `server`."""
    async with run_server(database_url) as server:
        yield server


@pytest.fixture
async def create_client(app, factory):
    """`await create_client(user)` returns an HTTP client that is signed in as `user`."""
    async with AsyncExitStack() as exit_stack:

        async def create(user=None, *, server=None):
            client = httpx.AsyncClient(
                transport=None if server else httpx.ASGITransport(app),
                base_url=server.url if server else "http://test",
                headers={"Authorization": f"Bearer {await factory.create_token(user)}"}
                if user
                else {},
                timeout=60,
            )
            return await exit_stack.enter_async_context(client)

        yield create


@pytest.fixture
async def shop(factory):
    return await factory.create_shop()


@pytest.fixture
async def category(factory, shop):
    return await factory.create_category(shop)


@pytest.fixture
async def item(factory, category):
    return await factory.create_item(category)


@pytest.fixture
async def customer(factory):
    return await factory.create_user()


@pytest.fixture
async def merchant(factory, shop):
    return await factory.create_merchant(shop)


@pytest.fixture
async def operator(factory):
    return await factory.create_user(Role.OPERATOR)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def customer_client(create_client, customer):
    return await create_client(customer)


@pytest.fixture
async def merchant_client(create_client, merchant):
    return await create_client(merchant)


@pytest.fixture
async def operator_client(create_client, operator):
    return await create_client(operator)
