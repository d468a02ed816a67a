from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends
from sse_starlette import EventSourceResponse

from auvolant.auth.dependencies import AnyCaller
from auvolant.dependencies import Context
from auvolant.events.broker import Subscription
from auvolant.events.messages import EventType, LiveEvent
from auvolant.notifications.streams import open_subscription

SEND_TIMEOUT_SECONDS = 30

router = APIRouter(tags=["notifications"])


async def _subscribe_caller(caller: AnyCaller, context: Context) -> AsyncIterator[Subscription]:
    async with open_subscription(context, caller) as subscription:
        subscription.add_event(LiveEvent(type=EventType.CONNECTED, id=caller.user_id))
        yield subscription


@router.get(
    "/events",
    response_class=EventSourceResponse,
    responses={200: {"model": LiveEvent, "description": "Each message's data is one LiveEvent."}},
)
async def stream_events(
    subscription: Annotated[Subscription, Depends(_subscribe_caller)],
) -> EventSourceResponse:
    messages = ({"data": event.model_dump_json()} async for event in subscription)
    return EventSourceResponse(messages, send_timeout=SEND_TIMEOUT_SECONDS)
