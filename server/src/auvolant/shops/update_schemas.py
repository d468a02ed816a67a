from enum import StrEnum
from itertools import pairwise
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from auvolant.schemas import Latitude, Longitude, Phone, RequestModel
from auvolant.shops.schemas import Closure, OpeningInterval

MAX_INTERVAL_COUNT = 28
MAX_CLOSURE_COUNT = 20


class ShopPhotoKind(StrEnum):
    COVER = "cover"
    PICKUP = "pickup"


def _reject_overlapping_intervals(hours: list[OpeningInterval]) -> list[OpeningInterval]:
    sorted_hours = sorted(hours, key=lambda interval: (interval.day, interval.open))
    for first, second in pairwise(sorted_hours):
        ends_next_day = first.close <= first.open
        if first.day == second.day and (ends_next_day or first.close > second.open):
            raise PydanticCustomError(
                "hours_overlap", "Two intervals overlap on day={day}", {"day": first.day}
            )
    return sorted_hours


def _reject_reversed_closure(closure: Closure) -> Closure:
    if closure.end_date < closure.start_date:
        raise PydanticCustomError("closure_reversed", "endDate is before startDate")
    return closure


def require_both_or_neither(first: object, second: object, field_names: str) -> None:
    if (first is None) != (second is None):
        raise PydanticCustomError(
            "incomplete_position", "{fields} must be given together", {"fields": field_names}
        )


ShopName = Annotated[str, Field(min_length=1, max_length=80)]
ShopCategory = Annotated[str, Field(min_length=1, max_length=80)]
ShopAddress = Annotated[str, Field(min_length=1, max_length=200)]
WeeklyHours = Annotated[
    list[OpeningInterval],
    Field(max_length=MAX_INTERVAL_COUNT),
    AfterValidator(_reject_overlapping_intervals),
]
Closures = Annotated[
    list[Annotated[Closure, AfterValidator(_reject_reversed_closure)]],
    Field(max_length=MAX_CLOSURE_COUNT),
]


class UpdateShopRequest(RequestModel):
    """An omitted field keeps its value. Null clears an optional setting and keeps any other."""

    name: ShopName | None = None
    category: ShopCategory | None = None
    address: ShopAddress | None = Field(
        default=None, description="Geocoded when it changes, unless `lat` and `lng` are given."
    )
    lat: Latitude | None = None
    lng: Longitude | None = None
    phone: Phone | None = None
    hours: WeeklyHours | None = None
    closures: Closures | None = None
    accepting_orders: bool | None = Field(default=None, description="Also ends a pause.")
    pause_minutes: Literal[15, 30, 60] | None = Field(
        default=None, description="Pauses orders from now. Null ends the pause."
    )
    preparation_minutes: int | None = Field(default=None, ge=1, le=240)
    max_open_orders: int | None = Field(default=None, ge=1, le=200)
    pickup_instructions: str | None = Field(default=None, max_length=300)
    pickup_lat: Latitude | None = None
    pickup_lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_positions(self) -> Self:
        require_both_or_neither(self.lat, self.lng, "lat and lng")
        require_both_or_neither(self.pickup_lat, self.pickup_lng, "pickupLat and pickupLng")
        return self
