from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from auvolant.auth.schemas import OneTimeCode, SignUpRequest
from auvolant.schemas import ApiModel, Latitude, Longitude, Phone, RequestModel
from auvolant.shops.schemas import ShopResponse
from auvolant.shops.update_schemas import (
    ShopAddress,
    ShopCategory,
    ShopName,
    require_both_or_neither,
)
from auvolant.users.schemas import EmailAddress


class CreateShopRequest(RequestModel):
    name: ShopName
    category: ShopCategory
    address: ShopAddress = Field(description="Geocoded, unless `lat` and `lng` are given.")
    lat: Latitude | None = None
    lng: Longitude | None = None
    phone: Phone | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        require_both_or_neither(self.lat, self.lng, "lat and lng")
        return self


class SuspendShopRequest(RequestModel):
    reason: str | None = Field(default=None, max_length=200, description="Shown to the staff.")


class CreateInvitationRequest(RequestModel):
    email: EmailAddress


class AcceptInvitationRequest(SignUpRequest):
    code: OneTimeCode


class PartnerResponse(ShopResponse):
    """A shop, with what the operator needs to see whether it is ready to sell."""

    staff_count: int
    has_items: bool


class PartnerListResponse(ApiModel):
    items: list[PartnerResponse]
    next_cursor: str | None
    active_count: int = Field(description="Of all the shops that match `query`.")
    suspended_count: int = Field(description="Of all the shops that match `query`.")


class StaffMemberResponse(ApiModel):
    id: UUID
    first_name: str
    last_name: str
    email: str
    phone: str | None


class InvitationResponse(ApiModel):
    id: UUID
    email: str
    sent_at: datetime
    expires_at: datetime


class PartnerDetailResponse(PartnerResponse):
    staff: list[StaffMemberResponse]
    invitations: list[InvitationResponse]
