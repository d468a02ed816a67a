from typing import Protocol
from uuid import UUID

from auvolant.schemas import ApiModel


class PushPayload(ApiModel):
    """One notification, with `title` and `body` in the recipient's language."""

    notification_id: UUID
    order_id: UUID | None
    title: str
    body: str


class PushSender(Protocol):
    async def send(self, user_id: UUID, kind: str, payload: PushPayload) -> None:
        """Deliver `payload` to the devices of `user_id`. Any exception schedules a retry."""
