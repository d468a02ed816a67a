"""Authorisation attempts. Each one ends as an order's payment or as a released hold."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.context import ServerContext
from auvolant.payments.errors import AuthorisationDeclinedError, AuthorisationTimeoutError
from auvolant.payments.gateway_calls import (
    RETRY_BATCH_SIZE,
    RETRY_DELAY,
    authorise_payment,
    release_payment,
)
from auvolant.payments.models import AttemptStatus, PaymentAttempt

PENDING_ATTEMPT_TIMEOUT = timedelta(seconds=60)
# The authorisation may have used 5 of the 10 seconds after which the app stops waiting.
IMMEDIATE_RELEASE_TIMEOUT_SECONDS = 2


async def start_attempt(context: ServerContext, session: AsyncSession, amount_cents: int) -> str:
    """Commit a pending attempt, so that a crash leaves a row for the job. Return its reference."""
    current_time = context.get_current_time()
    attempt = PaymentAttempt(
        reference=str(uuid4()),
        amount_cents=amount_cents,
        status=AttemptStatus.PENDING,
        created_at=current_time,
        release_due_at=current_time + PENDING_ATTEMPT_TIMEOUT,
    )
    session.add(attempt)
    await session.commit()
    return attempt.reference


async def authorise_attempt(
    context: ServerContext, reference: str, amount_cents: int, payment_token: str
) -> None:
    result = await authorise_payment(context, reference, amount_cents, payment_token)
    if result.decline_reason:
        raise AuthorisationDeclinedError(result.decline_reason)
    if not result.is_successful:
        raise AuthorisationTimeoutError


async def _leave_pending_status(session: AsyncSession, reference: str, **values: object) -> bool:
    updated_reference = await session.scalar(
        update(PaymentAttempt)
        .where(PaymentAttempt.reference == reference)
        .where(PaymentAttempt.status == AttemptStatus.PENDING)
        .values(**values)
        .returning(PaymentAttempt.reference)
    )
    return updated_reference is not None


async def consume_attempt(session: AsyncSession, reference: str) -> None:
    """Give the hold to the order that the same transaction creates. Does not commit."""
    is_consumed = await _leave_pending_status(
        session, reference, status=AttemptStatus.CONSUMED, release_due_at=None
    )
    if not is_consumed:
        raise AuthorisationTimeoutError


async def abandon_attempt(context: ServerContext, session: AsyncSession, reference: str) -> None:
    """Release the hold of an attempt that no order has consumed."""
    is_abandoned = await _leave_pending_status(
        session,
        reference,
        status=AttemptStatus.ABANDONED,
        release_due_at=context.get_current_time() + RETRY_DELAY,
    )
    await session.commit()
    if not is_abandoned:
        return
    # After a timeout the attempt is still due, and the job releases it.
    with suppress(TimeoutError):
        result = await asyncio.wait_for(
            release_payment(context, reference), IMMEDIATE_RELEASE_TIMEOUT_SECONDS
        )
        if result.is_successful:
            await _record_releases(session, [reference])


async def _record_releases(session: AsyncSession, references: Sequence[str]) -> None:
    await session.execute(
        update(PaymentAttempt)
        .where(PaymentAttempt.reference.in_(references))
        .values(release_due_at=None)
    )
    await session.commit()


async def _claim_due_attempts(context: ServerContext, session: AsyncSession) -> list[str]:
    current_time = context.get_current_time()
    attempts = await session.scalars(
        select(PaymentAttempt)
        .where(PaymentAttempt.release_due_at <= current_time)
        .order_by(PaymentAttempt.release_due_at)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    references = []
    for attempt in attempts:
        attempt.status = AttemptStatus.ABANDONED
        attempt.release_due_at = current_time + RETRY_DELAY
        references.append(attempt.reference)
    await session.commit()
    return references


async def release_abandoned_attempts(context: ServerContext) -> None:
    """Release the attempts that stayed pending too long, and retry the releases that failed."""
    async with context.database.create_session() as session:
        while references := await _claim_due_attempts(context, session):
            results = await asyncio.gather(
                *(release_payment(context, reference) for reference in references)
            )
            released_references = [
                reference
                for reference, result in zip(references, results, strict=True)
                if result.is_successful
            ]
            await _record_releases(session, released_references)
