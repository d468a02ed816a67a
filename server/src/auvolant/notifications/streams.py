"""Admits a caller to the live events of their account and their shop."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from auvolant.auth.models import AuthSession
from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import ServiceUnavailableError, TooManyRequestsError, UnauthorizedError
from auvolant.events.broker import Subscription

MAX_STREAMS_PER_USER = 20
LISTENER_TIMEOUT_SECONDS = 3


class TooManyStreamsError(TooManyRequestsError):
    code = "too_many_streams"


async def _require_auth_session(context: ServerContext, caller: Caller) -> None:
    async with context.database.create_read_session() as session:
        if await session.get(AuthSession, caller.session_id) is None:
            raise UnauthorizedError("The bearer token is revoked")


@asynccontextmanager
async def open_subscription(context: ServerContext, caller: Caller) -> AsyncIterator[Subscription]:
    broker = context.event_broker
    try:
        await asyncio.wait_for(broker.listening.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError:
        raise ServiceUnavailableError("The event listener has no database connection") from None
    if broker.count_subscriptions(caller.user_id) >= MAX_STREAMS_PER_USER:
        raise TooManyStreamsError(
            f"A user can open at most {MAX_STREAMS_PER_USER} streams on a worker"
        )

    audience_ids = [
        caller.user_id,
        caller.session_id,
        *([caller.shop_id] if caller.shop_id else []),
    ]
    with broker.subscribe(audience_ids) as subscription:
        # A revocation between authentication and subscription sent its event to no stream.
        await _require_auth_session(context, caller)
        yield subscription
