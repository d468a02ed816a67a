"""Validates the rows of a product table against the rules of an item."""

import unicodedata
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from typing import TypeVar

from pydantic import ConfigDict, ValidationError

from auvolant.catalogue.importing import cells
from auvolant.catalogue.importing.layout import ProductTable
from auvolant.catalogue.importing.prices import (
    AmbiguousPriceError,
    has_three_decimals,
    parse_price_cents,
)
from auvolant.catalogue.importing.schemas import (
    ColumnMapping,
    ImportField,
    RejectedRow,
    RejectionCause,
)
from auvolant.catalogue.models import QuantityUnit
from auvolant.catalogue.requests import (
    Allergens,
    Barcode,
    CategoryName,
    Description,
    ItemName,
    NetQuantity,
    PriceCents,
    Reference,
)
from auvolant.catalogue.vocabulary import normalize_words
from auvolant.schemas import RequestModel
from auvolant.spreadsheets.reader import SheetRow

MAX_REPORTED_TEXT_LENGTH = 120
_TOTAL_ROW_NAMES = {"total", "totaux", "total general", "total ttc", "sous total", "subtotal"}
# Shopify and SumUp write these on a product's first row only, not on those of its variants.
_PRODUCT_FIELDS = (ImportField.NAME, ImportField.CATEGORY, ImportField.DESCRIPTION)

Value = TypeVar("Value")
Record = dict[ImportField, str]


class ItemValues(RequestModel):
    """One valid row. None stands for an empty cell, which keeps the item's current value."""

    model_config = ConfigDict(loc_by_alias=False)

    name: ItemName
    price_cents: PriceCents
    category_name: CategoryName | None
    reference: Reference | None
    barcode: Barcode | None
    description: Description | None
    available: bool | None
    net_quantity: NetQuantity | None
    net_quantity_unit: QuantityUnit | None
    allergens: Allergens | None
    age_restricted: bool | None


FIELDS_BY_ATTRIBUTE = {
    "name": ImportField.NAME,
    "price_cents": ImportField.PRICE,
    "category_name": ImportField.CATEGORY,
    "reference": ImportField.REFERENCE,
    "barcode": ImportField.BARCODE,
    "description": ImportField.DESCRIPTION,
    "available": ImportField.AVAILABLE,
    "net_quantity": ImportField.NET_QUANTITY,
    "net_quantity_unit": ImportField.NET_QUANTITY,
    "allergens": ImportField.ALLERGENS,
    "age_restricted": ImportField.AGE_RESTRICTED,
}


@dataclass(frozen=True)
class ValidRow:
    number: int
    values: ItemValues


@dataclass
class RowError(Exception):
    cause: RejectionCause
    field: ImportField | None = None


def _iterate_records(
    table: ProductTable, mapping: ColumnMapping
) -> Iterator[tuple[SheetRow, Record]]:
    """Yield the non-empty mapped cells of each row that has any."""
    product_record: Record = {}
    for row in table.rows:
        record = {
            field: unicodedata.normalize("NFC", cell)
            for field, column_index in mapping.items()
            if (cell := row.get_cell(column_index))
        }
        if ImportField.NAME in record:
            product_record = {field: record[field] for field in _PRODUCT_FIELDS if field in record}
        elif ImportField.VARIANT in record:
            record = product_record | record
        if record:
            yield row, record


def _check_row_structure(table: ProductTable, row: SheetRow, record: Record) -> None:
    # An unquoted "Pain,1,30" in a comma-separated file would be read as 1 euro.
    if table.header and any(row.cells[len(table.header.cells) :]):
        raise RowError(RejectionCause.EXTRA_CELLS)
    for field in (ImportField.NAME, ImportField.PRICE):
        if field not in record:
            raise RowError(RejectionCause.MISSING_VALUE, field)
    if normalize_words(record[ImportField.NAME]) in _TOTAL_ROW_NAMES:
        raise RowError(RejectionCause.TOTAL_ROW)


def _convert_validation_error(error: ValidationError) -> RowError:
    entry = error.errors()[0]
    field = FIELDS_BY_ATTRIBUTE[str(entry["loc"][0])]
    if field == ImportField.PRICE:
        return RowError(RejectionCause.PRICE_OUT_OF_RANGE, field)
    is_too_long = entry["type"] == "string_too_long"
    return RowError(RejectionCause.TOO_LONG if is_too_long else RejectionCause.INVALID_VALUE, field)


def _parse_record(record: Record, parse_price: Callable[[str], int]) -> ItemValues:
    def parse_cell(field: ImportField, parse: Callable[[str], Value]) -> Value | None:
        try:
            return parse(record[field]) if field in record else None
        except AmbiguousPriceError as error:
            raise RowError(RejectionCause.AMBIGUOUS_PRICE, field) from error
        except ValueError as error:
            raise RowError(RejectionCause.INVALID_VALUE, field) from error

    name = record[ImportField.NAME]
    variant = parse_cell(ImportField.VARIANT, cells.parse_variant)
    quantity, unit = parse_cell(ImportField.NET_QUANTITY, cells.parse_net_quantity) or (None, None)
    values = {
        "name": f"{name} – {variant}" if variant else name,
        "price_cents": parse_cell(ImportField.PRICE, parse_price),
        "category_name": parse_cell(ImportField.CATEGORY, cells.parse_category_name),
        "reference": parse_cell(ImportField.REFERENCE, cells.parse_identifier),
        "barcode": parse_cell(ImportField.BARCODE, cells.parse_identifier),
        "description": parse_cell(ImportField.DESCRIPTION, cells.parse_description),
        "available": parse_cell(ImportField.AVAILABLE, cells.parse_boolean),
        "net_quantity": quantity,
        "net_quantity_unit": unit,
        "allergens": parse_cell(ImportField.ALLERGENS, cells.parse_allergens),
        "age_restricted": parse_cell(ImportField.AGE_RESTRICTED, cells.parse_boolean),
    }
    try:
        return ItemValues.model_validate(values)
    except ValidationError as error:
        raise _convert_validation_error(error) from error


def _build_rejection(row: SheetRow, record: Record, error: RowError) -> RejectedRow:
    value = record.get(error.field, "") if error.field else ""
    return RejectedRow(
        row_number=row.number,
        name=record.get(ImportField.NAME, "")[:MAX_REPORTED_TEXT_LENGTH],
        cause=error.cause,
        field=error.field,
        value=value[:MAX_REPORTED_TEXT_LENGTH],
    )


def parse_rows(
    table: ProductTable, mapping: ColumnMapping
) -> tuple[list[ValidRow], list[RejectedRow]]:
    price_cells = (row.get_cell(mapping[ImportField.PRICE]) for row in table.rows)
    parse_price = partial(
        parse_price_cents, is_three_decimal_column=has_three_decimals(price_cells)
    )
    valid_rows = []
    rejected_rows = []
    for row, record in _iterate_records(table, mapping):
        try:
            _check_row_structure(table, row, record)
            valid_rows.append(ValidRow(row.number, _parse_record(record, parse_price)))
        except RowError as error:
            rejected_rows.append(_build_rejection(row, record, error))
    return valid_rows, rejected_rows
