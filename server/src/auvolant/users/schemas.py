import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from auvolant.schemas import ApiModel, RequestModel
from auvolant.users.models import Language, PaymentMethod, Role

MAX_VEHICLE_COUNT = 10

_FRENCH_PLATE_PATTERN = re.compile(r"([A-Z]{2})[ -]*(\d{3})[ -]*([A-Z]{2})")
_PLATE_PATTERN = re.compile(r"[A-Z0-9ÄÖÜ][A-Z0-9ÄÖÜ -]{0,11}")


def normalize_plate(value: str) -> str:
    """Upper-case `value`, and write a current French plate as AB-123-CD."""
    plate = " ".join(value.upper().split())
    if french_plate := _FRENCH_PLATE_PATTERN.fullmatch(plate):
        return "-".join(french_plate.groups())
    if not _PLATE_PATTERN.fullmatch(plate):
        raise PydanticCustomError(
            "invalid_plate", "Plate may hold only letters, digits, spaces and hyphens"
        )
    return plate


PersonName = Annotated[str, Field(min_length=1, max_length=50)]
EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]


class VehicleRequest(RequestModel):
    plate: Annotated[str, Field(min_length=1, max_length=12), AfterValidator(normalize_plate)]
    colour: str = Field(min_length=1, max_length=30)
    model: str | None = Field(default=None, max_length=40)


class VehicleResponse(ApiModel):
    id: UUID
    plate: str
    colour: str
    model: str | None


class UserResponse(ApiModel):
    id: UUID
    role: Role
    last_name: str
    first_name: str
    phone: str | None
    email: str
    language: Language
    shop_id: UUID | None
    last_payment_method: PaymentMethod | None
    created_at: datetime
    vehicle: VehicleResponse | None = Field(default=None, description="The last vehicle used.")
    vehicles: list[VehicleResponse] = Field(
        default=[], max_length=MAX_VEHICLE_COUNT, description="Last used first."
    )
