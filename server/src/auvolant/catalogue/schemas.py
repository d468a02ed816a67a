from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from auvolant.catalogue.models import Allergen, QuantityUnit
from auvolant.images.models import build_image_url
from auvolant.schemas import ApiModel


class ItemResponse(ApiModel):
    id: UUID
    shop_id: UUID
    category_id: UUID
    name: str
    description: str
    price_cents: int
    sort: int
    available: bool
    sold_out_until: datetime | None
    reference: str | None
    barcode: str | None
    net_quantity: float | None
    net_quantity_unit: QuantityUnit | None
    allergens: list[Allergen] | None = Field(description="null is not provided; [] is none.")
    age_restricted: bool
    image_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return build_image_url(self.image_id)


class CategorySummaryResponse(ApiModel):
    id: UUID
    name: str
    sort: int


class CategoryResponse(CategorySummaryResponse):
    items: list[ItemResponse] = Field(default=[])


class CatalogueResponse(ApiModel):
    categories: list[CategoryResponse]
