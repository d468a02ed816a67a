import asyncio
from uuid import UUID

from auvolant.adapters.push_sender import PushPayload
from auvolant.database import Database
from auvolant.events.messages import NOTIFY_MANY_STATEMENT, EventType, encode_event


class StreamPushSender:
    """The default `PushSender`: it tells the user's open apps to fetch the notification.

    Concurrent calls share one statement.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._pending_events: dict[UUID, str] = {}

    async def send(self, user_id: UUID, kind: str, payload: PushPayload) -> None:
        notification_id = payload.notification_id
        self._pending_events[notification_id] = encode_event(
            EventType.NOTIFICATION_SENT, notification_id, [user_id]
        )
        async with self._lock:
            # The previous holder of the lock may have published it.
            if notification_id in self._pending_events:
                await self._publish_pending_events()

    async def _publish_pending_events(self) -> None:
        events = self._pending_events.copy()
        async with self._database.read_engine.connect() as connection:
            await connection.execute(NOTIFY_MANY_STATEMENT, {"payloads": list(events.values())})
        # After a failure they stay pending, so that no waiting call reports a false success.
        for notification_id in events:
            del self._pending_events[notification_id]
