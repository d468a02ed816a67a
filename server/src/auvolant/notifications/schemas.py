from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from auvolant.notifications.models import NotificationKind
from auvolant.schemas import ApiModel, RequestModel


class NotificationResponse(ApiModel):
    id: UUID
    user_id: UUID
    order_id: UUID | None
    kind: NotificationKind
    title: str
    body: str
    created_at: datetime
    sent_at: datetime | None
    delivered: bool
    acknowledged_at: datetime | None


class NotificationListResponse(ApiModel):
    items: list[NotificationResponse] = Field(description="The 50 newest, newest first.")


class PushTokenRequest(RequestModel):
    token: str = Field(min_length=1, max_length=512, pattern=r"^[!-~]+$")
    platform: Literal["ios", "android"] | None = None
