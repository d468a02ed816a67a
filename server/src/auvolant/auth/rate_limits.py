"""Fixed-window counters in PostgreSQL, so that every worker enforces the same limits."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from auvolant.auth.codes import hash_with_secret
from auvolant.auth.models import RateLimitCounter
from auvolant.context import ServerContext
from auvolant.errors import TooManyRequestsError

WINDOW_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int


class RateLimitExceededError(TooManyRequestsError):
    def __init__(self, limit: RateLimit, remaining_time: timedelta) -> None:
        retry_seconds = math.ceil(remaining_time.total_seconds())
        super().__init__(
            f"The limit of {limit.max_attempt_count} attempts resets in {retry_seconds} seconds",
            headers={"Retry-After": str(retry_seconds)},
        )


async def count_attempt(context: ServerContext, limit: RateLimit) -> None:
    """Count one attempt, and raise if it exceeds `limit`. No rollback of the caller undoes it."""
    current_time = context.get_current_time()
    new_expiry = current_time + WINDOW_DURATION
    has_expired = RateLimitCounter.expires_at <= current_time
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=hash_with_secret(limit.key, context.settings),
            attempt_count=1,
            expires_at=new_expiry,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((has_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    async with context.database.engine.begin() as connection:
        counter = (await connection.execute(statement)).one()
    if counter.attempt_count > limit.max_attempt_count:
        raise RateLimitExceededError(limit, counter.expires_at - current_time)


async def require_remaining_attempt(context: ServerContext, limit: RateLimit) -> None:
    """Raise if `limit` is used up, without counting an attempt."""
    current_time = context.get_current_time()
    async with context.database.read_engine.connect() as connection:
        expires_at = await connection.scalar(
            select(RateLimitCounter.expires_at).where(
                RateLimitCounter.key_hash == hash_with_secret(limit.key, context.settings),
                RateLimitCounter.attempt_count >= limit.max_attempt_count,
                RateLimitCounter.expires_at > current_time,
            )
        )
    if expires_at is not None:
        raise RateLimitExceededError(limit, expires_at - current_time)


async def delete_expired_counters(context: ServerContext) -> None:
    async with context.database.engine.begin() as connection:
        await connection.execute(
            delete(RateLimitCounter).where(
                RateLimitCounter.expires_at <= context.get_current_time()
            )
        )
