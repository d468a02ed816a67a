"""The application that the fault run's workers serve: unreliable adapters and a fast clock."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random

import structlog

from auvolant.app import create_app
from auvolant.context import Adapters
from auvolant.database import Database
from dev.settings import DevSettings
from tests.fakes.payment_gateway import HANG_SECONDS, FakePaymentGateway, GatewayFault

# An order expires after 45 real seconds, so expiries happen while the faults do.
CLOCK_SPEED = 20


class WorkerSettings(DevSettings):
    payment_timeout_seconds: float = 1
    max_open_orders_per_customer: int = 10_000
    database_pool_size: int = 5
    fault_rate: float
    fault_seed: int
    clock_start: datetime
    clock_offset_seconds: int
    push_log_path: Path


@dataclass(frozen=True)
class FastClock:
    """Every worker with the same `start` reads the same time."""

    start: datetime
    offset: timedelta

    def get_current_time(self):
        return self.start + (datetime.now(UTC) - self.start) * CLOCK_SPEED + self.offset


class UnreliablePaymentGateway(FakePaymentGateway):
    def __init__(self, engine, random, fault_rate):
        super().__init__(engine)
        self._random = random
        self._fault_rate = fault_rate

    def get_fault(self, operation):
        is_faulty = self._random.random() < self._fault_rate
        return self._random.choice(list(GatewayFault)) if is_faulty else None


@dataclass(frozen=True)
class UnreliablePushSender:
    """Appends each delivered notification's identifier to a file, which outlives the worker."""

    log_path: Path
    random: Random
    fault_rate: float

    async def send(self, user_id, kind, payload):
        if self.random.random() < self.fault_rate:
            await asyncio.sleep(self.random.choice([0, HANG_SECONDS]))
            raise ConnectionError(f"push of kind={kind} to user_id={user_id} was lost")
        with self.log_path.open("a") as log_file:
            log_file.write(f"{payload.notification_id}\n")


class DiscardingEmailSender:
    async def send(self, email):
        """The run checks pushes only."""


def create_unreliable_app():
    # The injected faults would fill the output with expected warnings and failed jobs.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.ERROR))
    logging.getLogger("apscheduler").setLevel(logging.CRITICAL)
    settings = WorkerSettings()
    random = Random(settings.fault_seed)
    ledger_engine = Database(settings.database_url, pool_size=3).engine
    adapters = Adapters(
        clock=FastClock(settings.clock_start, timedelta(seconds=settings.clock_offset_seconds)),
        email_sender=DiscardingEmailSender(),
        push_sender=UnreliablePushSender(settings.push_log_path, random, settings.fault_rate),
        payment_gateway=UnreliablePaymentGateway(ledger_engine, random, settings.fault_rate),
    )
    return create_app(settings, adapters)
