"""Request bodies, and the field rules that they share with the import."""

from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from auvolant.catalogue.limits import MAX_CATEGORY_COUNT, MAX_ITEM_COUNT
from auvolant.catalogue.models import Allergen, QuantityUnit
from auvolant.schemas import RequestModel

MAX_CATEGORY_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 500


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _sort_allergens(allergens: list[Allergen]) -> list[Allergen]:
    return [allergen for allergen in Allergen if allergen in allergens]


CategoryName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_CATEGORY_NAME_LENGTH),
    AfterValidator(collapse_whitespace),
]
ItemName = Annotated[str, Field(min_length=1, max_length=120), AfterValidator(collapse_whitespace)]
Description = Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH)]
PriceCents = Annotated[int, Field(ge=1, le=1_000_000, strict=True)]
Reference = Annotated[str, Field(min_length=1, max_length=64)]
Barcode = Annotated[str, Field(min_length=1, max_length=32)]
NetQuantity = Annotated[float, Field(ge=0.001, le=100_000)]
Allergens = Annotated[
    list[Allergen], Field(max_length=len(Allergen)), AfterValidator(_sort_allergens)
]
SortIndex = Annotated[int, Field(ge=0, le=1_000_000)]


class CreateCategoryRequest(RequestModel):
    name: CategoryName
    sort: SortIndex | None = Field(default=None, description="By default, after the others.")


class UpdateCategoryRequest(RequestModel):
    name: CategoryName | MISSING = MISSING
    sort: SortIndex | MISSING = MISSING


class CategoryOrderRequest(RequestModel):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class ItemOrderRequest(RequestModel):
    item_ids: list[UUID] = Field(max_length=MAX_ITEM_COUNT)


class CreateItemRequest(RequestModel):
    category_id: UUID
    name: ItemName
    price_cents: PriceCents
    description: Description = ""
    available: bool = True
    reference: Reference | None = None
    barcode: Barcode | None = None
    net_quantity: NetQuantity | None = None
    net_quantity_unit: QuantityUnit | None = None
    allergens: Allergens | None = Field(
        default=None, description="null is not provided; [] is none."
    )
    age_restricted: bool = False


class UpdateItemRequest(RequestModel):
    """An absent field keeps its value; null clears it."""

    category_id: UUID | MISSING = MISSING
    name: ItemName | MISSING = MISSING
    price_cents: PriceCents | MISSING = MISSING
    description: Description | MISSING = MISSING
    available: bool | MISSING = MISSING
    reference: Reference | MISSING | None = MISSING
    barcode: Barcode | MISSING | None = MISSING
    net_quantity: NetQuantity | MISSING | None = MISSING
    net_quantity_unit: QuantityUnit | MISSING | None = MISSING
    allergens: Allergens | MISSING | None = MISSING
    age_restricted: bool | MISSING = MISSING
