import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends
from sse_starlette import EventSourceResponse

from auvolant.auth.dependencies import AnyCaller
from auvolant.dependencies import Context
from auvolant.events.broker import Subscription
from auvolant.events.messages import EventType, LiveEvent
from auvolant.notifications.streams import open_subscription

PING_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30

router = APIRouter(tags=["notifications"])


async def _subscribe_caller(caller: AnyCaller, context: Context) -> AsyncIterator[Subscription]:
    async with open_subscription(context, caller) as subscription:
        subscription.add_event(LiveEvent(type=EventType.CONNECTED, id=caller.user_id))
        yield subscription


async def _iterate_messages(subscription: Subscription) -> AsyncIterator[dict[str, str]]:
    while True:
        try:
            async with asyncio.timeout(PING_INTERVAL_SECONDS):
                event = await subscription.get_event()
        except TimeoutError:
            yield {"comment": "ping"}
            continue
        if event is None:
            return
        yield {"data": event.model_dump_json()}


@router.get(
    "/events",
    response_class=EventSourceResponse,
    responses={200: {"model": LiveEvent, "description": "Each message's data is one LiveEvent."}},
)
async def stream_events(
    subscription: Annotated[Subscription, Depends(_subscribe_caller)],
) -> EventSourceResponse:
    # The library's own ping would add a task, and about 8 KB, to each stream.
    return EventSourceResponse(
        _iterate_messages(subscription), ping=0, send_timeout=SEND_TIMEOUT_SECONDS
    )
