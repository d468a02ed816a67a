from datetime import datetime
from uuid import UUID

from auvolant.auth.schemas import CurrentPassword, NewPassword
from auvolant.notifications.models import NotificationKind
from auvolant.orders.schemas import OrderResponse
from auvolant.schemas import ApiModel, Phone, RequestModel
from auvolant.users.models import Language
from auvolant.users.schemas import PersonName, UserResponse


class UpdateProfileRequest(RequestModel):
    """A field that is absent or null keeps its value."""

    last_name: PersonName | None = None
    first_name: PersonName | None = None
    phone: Phone | None = None
    language: Language | None = None


class ChangePasswordRequest(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword


class DeleteAccountRequest(RequestModel):
    password: CurrentPassword


class ExportedShop(ApiModel):
    id: UUID
    name: str


class ExportedNotification(ApiModel):
    kind: NotificationKind
    order_id: UUID | None
    created_at: datetime


class ExportedDevice(ApiModel):
    created_at: datetime
    last_used_at: datetime
    push_token: str | None
    push_platform: str | None


class DataExportResponse(ApiModel):
    exported_at: datetime
    user: UserResponse
    orders: list[OrderResponse]
    favourite_shops: list[ExportedShop]
    notifications: list[ExportedNotification]
    devices: list[ExportedDevice]
