from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, computed_field

from auvolant.adapters.payment_gateway import DeclineReason
from auvolant.images.models import build_image_url
from auvolant.orders.models import CarPaymentMethod, PaymentStatus, TerminationReason
from auvolant.orders.status import OrderStatus
from auvolant.schemas import ApiModel, RequestModel
from auvolant.users.models import Language, PaymentMethod
from auvolant.users.schemas import VehicleRequest

MAX_LINE_COUNT = 30
MAX_LINE_QUANTITY = 20
MAX_PREPARATION_MINUTES = 240

Note = Annotated[str, Field(max_length=140)]
AmountCents = Annotated[int, Field(ge=0, le=1_000_000_000)]


class OrderLineRequest(RequestModel):
    item_id: UUID
    qty: int = Field(ge=1, le=MAX_LINE_QUANTITY)
    note: Note | None = None


class PlaceOrderRequest(RequestModel):
    shop_id: UUID
    lines: list[OrderLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    expected_total_cents: AmountCents
    payment_method: PaymentMethod
    payment_token: str | None = Field(
        default=None, max_length=2000, description="Required with `card_in_app`."
    )
    car_payment_method: CarPaymentMethod | None = Field(
        default=None, description="Only with `pay_at_car`."
    )
    tendered_cents: AmountCents | None = Field(
        default=None, description="The cash that the customer hands over; at least the total."
    )
    vehicle: VehicleRequest | None = None
    allow_missing_items: bool | None = Field(
        default=None, description="Lets staff accept lower quantities."
    )
    pickup_at: AwareDatetime | None = Field(
        default=None, description="Later today, within the hours. Null is as soon as possible."
    )


class AcceptedLineRequest(RequestModel):
    line_id: UUID
    accepted_qty: int = Field(ge=0, le=MAX_LINE_QUANTITY)


class AcceptOrderRequest(RequestModel):
    lines: list[AcceptedLineRequest] | None = Field(
        default=None,
        max_length=MAX_LINE_COUNT,
        description="A line that is not listed is accepted in full.",
    )
    preparation_minutes: int | None = Field(
        default=None, ge=0, le=MAX_PREPARATION_MINUTES, description="Defaults to the shop's."
    )


class RefuseOrderRequest(RequestModel):
    reason: Note = Field(min_length=1)


class ArriveRequest(RequestModel):
    parking_note: Note | None = None
    vehicle: VehicleRequest | None = Field(
        default=None, description="Defaults to the order's, then to the last one used."
    )


class HandoverRequest(RequestModel):
    payment_collected: bool | None = Field(default=None, description="True for `pay_at_car`.")


class TerminateOrderRequest(RequestModel):
    reason: TerminationReason
    refund: bool | None = Field(default=None, description="Refunds a card order's `no_show`.")
    payment_collected: bool | None = Field(
        default=None, description="True for `collected_inside` with `pay_at_car`."
    )


class EtaRequest(RequestModel):
    eta_minutes: Literal[5, 10, 15]


class ArrivalResponseRequest(RequestModel):
    wait_minutes: Literal[0, 2, 5] = Field(description="0 is coming now.")


class ParkingNoteRequest(RequestModel):
    parking_note: Note | None


class PackLineRequest(RequestModel):
    packed: bool


class OrderListQuery(RequestModel):
    active: bool | None = Field(default=None, description="False lists past orders.")
    cursor: UUID | None = Field(default=None, description="The previous page's `nextCursor`.")
    limit: int = Field(default=30, ge=1, le=100)


class OrderShopResponse(ApiModel):
    id: UUID
    name: str
    category: str
    address: str
    phone: str | None
    lat: float
    lng: float
    time_zone: str
    preparation_minutes: int
    pickup_instructions: str | None
    pickup_lat: float | None = Field(description="The stopping point. Null is the shop's door.")
    pickup_lng: float | None
    pickup_image_id: UUID | None = Field(exclude=True)
    cover_image_id: UUID | None = Field(exclude=True)

    @computed_field
    def pickup_photo_url(self) -> str | None:
        return build_image_url(self.pickup_image_id)

    @computed_field
    def cover_photo_url(self) -> str | None:
        return build_image_url(self.cover_image_id)


class OrderCustomerResponse(ApiModel):
    first_name: str = Field(description="Empty after the account is deleted.")
    phone: str | None = Field(description="Only for the shop's staff, while the order is active.")
    language: Language = Field(description="The language in which to word a refusal.")


class OrderVehicleResponse(ApiModel):
    plate: str
    colour: str
    model: str | None


class OrderLineResponse(ApiModel):
    id: UUID
    order_id: UUID
    item_id: UUID
    name_snapshot: str
    unit_price_cents: int
    qty: int
    accepted_qty: int = Field(description="Equal to `qty` unless staff accepted less.")
    note: str | None
    age_restricted: bool
    packed: bool


class OrderResponse(ApiModel):
    id: UUID
    number: str
    customer_id: UUID
    shop_id: UUID
    shop: OrderShopResponse
    customer: OrderCustomerResponse
    lines: list[OrderLineResponse]
    status: OrderStatus
    total_cents: int = Field(description="The sum over `acceptedQty`.")
    allow_missing_items: bool
    refuse_reason: str | None
    termination_reason: TerminationReason | None

    payment_method: PaymentMethod
    payment_status: PaymentStatus
    payment_ref: str | None
    car_payment_method: CarPaymentMethod | None
    tendered_cents: int | None
    pending_acceptance: object = Field(exclude=True)
    capture_decline_reason: DeclineReason | None = Field(description="Why `accept` last failed.")
    is_release_pending: bool = Field(description="The release or refund is being retried.")

    vehicle_snapshot: OrderVehicleResponse | None
    parking_note: str | None
    pickup_at: datetime | None = Field(description="Null is as soon as possible.")
    expected_ready_at: datetime | None
    eta_minutes: int | None
    eta_at: datetime | None = Field(description="When the customer expects to arrive.")
    wait_minutes: int | None = Field(description="Counted from `arrivalRespondedAt`.")
    arrival_responded_at: datetime | None
    arrival_reminded_at: datetime | None = Field(description="When staff were alerted again.")

    submitted_at: datetime
    expires_at: datetime = Field(description="Applies while the status is `submitted`.")
    accepted_at: datetime | None
    ready_at: datetime | None
    arrived_at: datetime | None
    handed_over_at: datetime | None
    terminated_at: datetime | None
    closed_at: datetime | None = Field(description="When `isActive` became false.")

    @computed_field(description="False in a final status and after termination.")
    def is_active(self) -> bool:
        return self.closed_at is None

    @computed_field(description="Staff accepted; the capture is being retried.")
    def is_acceptance_pending(self) -> bool:
        return self.pending_acceptance is not None

    @computed_field(description="The sum over `qty`.")
    def ordered_total_cents(self) -> int:
        return sum(line.unit_price_cents * line.qty for line in self.lines)

    @computed_field(description="The change to bring for `tenderedCents`.")
    def change_cents(self) -> int | None:
        return None if self.tendered_cents is None else self.tendered_cents - self.total_cents


class OrderListResponse(ApiModel):
    items: list[OrderResponse] = Field(description="Newest first.")
    next_cursor: UUID | None


class BoardResponse(ApiModel):
    items: list[OrderResponse] = Field(description="The shop's active orders, oldest first.")
