from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from auvolant.schemas import ApiModel
from auvolant.shops.models import PauseReason, ShopStatus
from auvolant.shops.opening_hours import ClosedReason

LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningInterval(ApiModel):
    day: int = Field(ge=0, le=6, description="0 is Sunday.")
    open: LocalTime
    close: LocalTime = Field(description="Exclusive. At or before `open`, it is on the next day.")


class Closure(ApiModel):
    start_date: date
    end_date: date = Field(description="Inclusive.")


class ShopResponse(ApiModel):
    id: UUID
    name: str
    category: str
    address: str
    lat: float
    lng: float
    phone: str | None
    time_zone: str
    status: ShopStatus
    suspension_reason: str | None
    hours: list[OpeningInterval]
    closures: list[Closure]
    accepting_orders: bool
    paused_until: datetime | None
    pause_reason: PauseReason | None
    preparation_minutes: int
    max_open_orders: int | None
    pickup_instructions: str | None
    pickup_lat: float | None
    pickup_lng: float | None
    prices_updated_at: datetime | None
    created_at: datetime
    cover_photo_url: str | None = None
    pickup_photo_url: str | None = None
    is_open: bool = False
    closed_reason: ClosedReason | None = None
    next_change_at: datetime | None = Field(default=None, description="When `isOpen` next changes.")


class ShopListResponse(ApiModel):
    items: list[ShopResponse]


class FavouriteShopsResponse(ApiModel):
    shop_ids: list[UUID]
