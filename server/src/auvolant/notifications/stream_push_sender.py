from uuid import UUID

from auvolant.adapters.push_sender import PushPayload
from auvolant.database import Database
from auvolant.events.messages import EventType, publish_event


class StreamPushSender:
    """The default `PushSender`: it tells the user's open apps to fetch the notification."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send(self, user_id: UUID, kind: str, payload: PushPayload) -> None:
        async with self._database.create_read_session() as session:
            await publish_event(
                session, EventType.NOTIFICATION_SENT, payload.notification_id, [user_id]
            )
