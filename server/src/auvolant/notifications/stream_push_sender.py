from uuid import UUID

from auvolant.adapters.push_sender import PushPayload
from auvolant.database import Database
from auvolant.events.messages import NOTIFY_STATEMENT, EventType, build_notify_values


class StreamPushSender:
    """The default `PushSender`: it tells the user's open apps to fetch the notification."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send(self, user_id: UUID, kind: str, payload: PushPayload) -> None:
        values = build_notify_values(
            EventType.NOTIFICATION_SENT, payload.notification_id, [user_id]
        )
        async with self._database.read_engine.connect() as connection:
            await connection.execute(NOTIFY_STATEMENT, values)
