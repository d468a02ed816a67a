"""Puts orders through two workers while they are killed and their connections are cut."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from random import Random

import httpx
import psycopg
from sqlalchemy import exists, or_, select

from auvolant.adapters.clock import SystemClock
from auvolant.context import create_context
from auvolant.database import Database
from auvolant.notifications.models import Notification
from auvolant.orders.models import Order
from auvolant.payments.models import PaymentAttempt
from dev.ports import find_free_port
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins
from tests.fault_run.checks import find_notification_violations, find_order_violations
from tests.fault_run.traffic import Participants, Traffic
from tests.support.consistency import find_payment_violations
from tests.support.factories import Factory
from tests.support.servers import run_server, wait_until

FAULT_RATE = 0.1
SHOP_COUNT = 4
CUSTOMERS_PER_SHOP = 4
RECOVERY_CLOCK_OFFSET_SECONDS = 3600

# `current_database()` limits the cut to the run's own database.
CUT_CONNECTIONS_QUERY = (
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)
PENDING_WORK_QUERY = select(
    or_(
        exists().where(Order.status == "submitted"),
        exists().where(Order.payment_retry_at.is_not(None)),
        exists().where(PaymentAttempt.release_due_at.is_not(None)),
        exists().where(Notification.push_due_at.is_not(None)),
        exists().where(
            Order.closed_at.is_(None),
            Order.arrived_at.is_not(None),
            Order.arrival_reminded_at.is_(None),
        ),
    )
)


@dataclass(frozen=True)
class FaultRunReport:
    counts: Counter
    violations: list[str]


class FaultRun:
    """`database_url` must name a migrated, empty database that nothing else uses."""

    def __init__(
        self,
        database_url: str,
        output_directory: Path,
        seed: int,
        disruption_interval: tuple[int, int],
    ):
        self.database_url = database_url
        self.push_log_path = output_directory / "pushes.log"
        self.seed = seed
        # The least and the most orders between two disruptions of one worker.
        self.disruption_interval = disruption_interval
        self.random = Random(seed)
        self.start_time = datetime.now(UTC)
        self.counts = Counter()

    def run_worker(self, port, fault_rate, clock_offset_seconds=0):
        environment = {
            "FAULT_RATE": str(fault_rate),
            "FAULT_SEED": str(self.random.getrandbits(32)),
            "CLOCK_START": self.start_time.isoformat(),
            "CLOCK_OFFSET_SECONDS": str(clock_offset_seconds),
            "PUSH_LOG_PATH": str(self.push_log_path),
            "UVICORN_LOG_LEVEL": "warning",
        }
        app_factory = "tests.fault_run.worker:create_unreliable_app"
        return run_server(
            self.database_url, port=port, app_factory=app_factory, environment=environment
        )

    async def cut_connections(self):
        connection = await psycopg.AsyncConnection.connect(self.database_url, autocommit=True)
        async with connection:
            cursor = await connection.execute(CUT_CONNECTIONS_QUERY)
            self.counts["database connections cut"] += cursor.rowcount

    async def run_disrupted_worker(self, port, traffic):
        """Alternate connection cuts and kills. Orders pace them, so a slow machine keeps up."""
        while not traffic.is_finished:
            # Leaving the block sends SIGKILL.
            async with self.run_worker(port, FAULT_RATE):
                await traffic.wait_for_orders(self.random.randint(*self.disruption_interval))
                await self.cut_connections()
                await traffic.wait_for_orders(self.random.randint(*self.disruption_interval))
            self.counts["workers killed"] += 1

    async def send_traffic(self, order_count, all_participants):
        ports = [find_free_port(), find_free_port()]
        worker_urls = [f"http://127.0.0.1:{port}" for port in ports]
        async with httpx.AsyncClient(timeout=10) as client, asyncio.TaskGroup() as task_group:
            traffic = Traffic(client, worker_urls, self.seed, self.counts)
            for port in ports:
                task_group.create_task(self.run_disrupted_worker(port, traffic))
            await traffic.run_orders(order_count, all_participants)
        return traffic.responses_by_key

    async def wait_for_recovery(self, session):
        """Run one reliable worker, an hour later, until its jobs have nothing left to do."""

        async def is_work_finished():
            return not await session.scalar(PENDING_WORK_QUERY)

        async with self.run_worker(find_free_port(), 0, RECOVERY_CLOCK_OFFSET_SECONDS):
            await wait_until(is_work_finished)

    async def execute(self, order_count):
        settings = DevSettings(database_url=self.database_url, password_hash_rounds=4)
        ledger_database = Database(self.database_url)
        stand_ins = create_stand_ins(ledger_database, SystemClock())
        context = create_context(settings, stand_ins)
        all_participants = await create_participants(Factory(context))
        # The cuts would break pooled connections, so the pools start again for the checks.
        await context.database.close_connections()

        responses_by_key = await self.send_traffic(order_count, all_participants)

        async with context.database.create_read_session() as session:
            await self.wait_for_recovery(session)
            pushed_ids = set(self.push_log_path.read_text().split())
            violations = [
                *await find_order_violations(session, responses_by_key),
                *await find_payment_violations(session, stand_ins.payment_gateway),
                *await find_notification_violations(session, pushed_ids),
            ]
            statuses = await session.scalars(select(Order.status))
        self.counts.update(f"orders {status}" for status in statuses)
        self.counts["notifications pushed"] = len(pushed_ids)
        await context.database.close_connections()
        await ledger_database.close_connections()
        return FaultRunReport(self.counts, violations)


async def create_participants(factory):
    all_participants = []
    for _ in range(SHOP_COUNT):
        shop = await factory.create_shop()
        item = await factory.create_item(await factory.create_category(shop))
        merchant_token = await factory.create_token(await factory.create_merchant(shop))
        for _ in range(CUSTOMERS_PER_SHOP):
            customer_token = await factory.create_token(await factory.create_user())
            tokens_by_role = {"customer": customer_token, "merchant": merchant_token}
            all_participants.append(Participants(item, tokens_by_role))
    return all_participants
