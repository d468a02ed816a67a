"""The periodic jobs. Each is safe to run in every worker at once."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from auvolant.auth.password_reset import delete_expired_reset_codes
from auvolant.auth.rate_limits import delete_expired_counters
from auvolant.auth.sessions import delete_expired_sessions
from auvolant.catalogue.sold_out import restore_sold_out_items
from auvolant.context import ServerContext
from auvolant.notifications.delivery import (
    delete_old_notifications,
    deliver_due_emails,
    deliver_due_pushes,
)
from auvolant.orders.jobs import (
    expire_overdue_orders,
    finish_payment_intents,
    remind_staff_of_arrivals,
)
from auvolant.payments.attempts import release_abandoned_attempts


@dataclass(frozen=True)
class PeriodicJob:
    function: Callable[[ServerContext], Awaitable[None]]
    interval_seconds: int


# Jobs that queue notifications come before the jobs that send them.
PERIODIC_JOBS = [
    PeriodicJob(expire_overdue_orders, interval_seconds=2),
    PeriodicJob(finish_payment_intents, interval_seconds=2),
    PeriodicJob(release_abandoned_attempts, interval_seconds=5),
    PeriodicJob(remind_staff_of_arrivals, interval_seconds=5),
    PeriodicJob(restore_sold_out_items, interval_seconds=60),
    PeriodicJob(delete_expired_sessions, interval_seconds=3600),
    PeriodicJob(delete_expired_reset_codes, interval_seconds=3600),
    PeriodicJob(delete_expired_counters, interval_seconds=900),
    PeriodicJob(deliver_due_pushes, interval_seconds=2),
    PeriodicJob(deliver_due_emails, interval_seconds=2),
    PeriodicJob(delete_old_notifications, interval_seconds=3600),
]


def create_scheduler(context: ServerContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job in PERIODIC_JOBS:
        scheduler.add_job(
            job.function,
            "interval",
            args=[context],
            seconds=job.interval_seconds,
            # Run at start-up too, for the work that fell due while the server was down.
            next_run_time=datetime.now(UTC),
        )
    return scheduler


async def run_jobs_once(context: ServerContext) -> None:
    for job in PERIODIC_JOBS:
        await job.function(context)
