"""Fans the events of one LISTEN connection out to this worker's open streams."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from psycopg import sql

from auvolant.database import CONNECT_TIMEOUT_SECONDS
from auvolant.events.messages import CHANNEL_NAME, EventEnvelope, EventType, LiveEvent

MAX_QUEUED_EVENTS = 500
RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_IDLE_SECONDS = 10

logger = structlog.get_logger()


class Subscription:
    """The events of one stream. After `close`, the stream ends and the app reconnects."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[LiveEvent | None] = asyncio.Queue()
        self._is_closed = False

    async def get_event(self) -> LiveEvent | None:
        """Wait for the next event. None means that the subscription is closed."""
        return await self._queue.get()

    def add_event(self, event: LiveEvent) -> None:
        if event.type == EventType.SESSION_REVOKED or self._queue.qsize() >= MAX_QUEUED_EVENTS:
            self.close()
        elif not self._is_closed:
            self._queue.put_nowait(event)

    def close(self) -> None:
        if not self._is_closed:
            self._is_closed = True
            self._queue.put_nowait(None)


class EventBroker:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self.listening = asyncio.Event()
        # Wakes the notification dispatcher, since an order change usually queues notifications.
        self.order_changed = asyncio.Event()

    def count_subscriptions(self, audience_id: UUID) -> int:
        return len(self._subscriptions.get(audience_id, ()))

    @contextmanager
    def subscribe(self, audience_ids: list[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        for audience_id in audience_ids:
            self._subscriptions[audience_id].add(subscription)
        try:
            yield subscription
        finally:
            for audience_id in audience_ids:
                self._subscriptions[audience_id].discard(subscription)
                if not self._subscriptions[audience_id]:
                    del self._subscriptions[audience_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("event_listener_disconnected", error=str(error))
            self.listening.clear()
            # PostgreSQL does not replay missed events. A closed stream makes its app refetch.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL_NAME)))
            self.listening.set()
            async for notification in connection.notifies():
                self._dispatch_event(EventEnvelope.model_validate_json(notification.payload))

    def _dispatch_event(self, envelope: EventEnvelope) -> None:
        if envelope.event.type == EventType.ORDER_CHANGED:
            self.order_changed.set()
        for audience_id in envelope.audience_ids:
            for subscription in self._subscriptions.get(audience_id, ()):
                subscription.add_event(envelope.event)
