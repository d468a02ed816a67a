from enum import StrEnum
from typing import Annotated

from pydantic import Field

from auvolant.schemas import ApiModel
from auvolant.spreadsheets.reader import MAX_COLUMN_COUNT


class ImportField(StrEnum):
    NAME = "name"
    PRICE = "price"
    CATEGORY = "category"
    REFERENCE = "reference"
    BARCODE = "barcode"
    VARIANT = "variant"
    DESCRIPTION = "description"
    AVAILABLE = "available"
    NET_QUANTITY = "netQuantity"
    ALLERGENS = "allergens"
    AGE_RESTRICTED = "ageRestricted"


# The index, from 0, of the column that holds each field.
ColumnMapping = dict[ImportField, Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]]


class ImportColumn(ApiModel):
    index: int
    title: str = Field(description="Empty when the file has no header row.")
    samples: list[str]
    excludes_tax: bool = Field(description="Such a column cannot be mapped to `price`.")
    field: ImportField | None = Field(description="The field that the title suggests.")


class ImportColumnsResponse(ApiModel):
    sheet_name: str | None
    row_count: int
    columns: list[ImportColumn]


class RejectionCause(StrEnum):
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    TOO_LONG = "too_long"
    AMBIGUOUS_PRICE = "ambiguous_price"
    PRICE_OUT_OF_RANGE = "price_out_of_range"
    EXTRA_CELLS = "extra_cells"
    TOTAL_ROW = "total_row"
    DUPLICATE = "duplicate"


class RejectedRow(ApiModel):
    row_number: int
    name: str
    cause: RejectionCause
    field: ImportField | None = None
    value: str = ""
    duplicate_row_number: int | None = Field(default=None, description="The row that is kept.")


class AcceptedRow(ApiModel):
    row_number: int
    name: str
    price_cents: int
    category_name: str


class ChangedRow(AcceptedRow):
    previous_price_cents: int
    changed_fields: list[ImportField]


class ImportReport(ApiModel):
    applied: bool = False
    new: list[AcceptedRow] = Field(default=[])
    changed: list[ChangedRow] = Field(default=[])
    unchanged: list[AcceptedRow] = Field(default=[])
    rejected: list[RejectedRow] = Field(default=[])
