"""Finds the product table in a file: its sheet, its header row and its columns."""

from dataclasses import dataclass
from itertools import islice

from auvolant.catalogue.importing.prices import is_price
from auvolant.catalogue.importing.schemas import (
    ColumnMapping,
    ImportColumn,
    ImportColumnsResponse,
    ImportField,
)
from auvolant.catalogue.importing.titles import (
    count_known_titles,
    excludes_tax,
    is_tax_excluded_price,
    suggest_mapping,
)
from auvolant.errors import InvalidInputError
from auvolant.spreadsheets.reader import (
    MAX_HEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    Sheet,
    SheetRow,
    TooManyRowsError,
    read_spreadsheet,
)

MAX_TITLE_LENGTH = 100
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 40


class EmptySpreadsheetError(InvalidInputError):
    code = "empty_spreadsheet"


class PriceExcludesTaxError(InvalidInputError):
    code = "price_excludes_tax"

    def __init__(self, title: str) -> None:
        super().__init__(
            f"Column {title!r} holds prices without tax; the import needs prices including tax"
        )


class MissingColumnError(InvalidInputError):
    code = "missing_column"


@dataclass(frozen=True)
class ProductTable:
    sheet_name: str | None
    header: SheetRow | None
    rows: list[SheetRow]
    # The columns that hold at least one value.
    titles_by_index: dict[int, str]


def _list_titles(row: SheetRow) -> list[str]:
    return [cell[:MAX_TITLE_LENGTH] for cell in row.cells if cell]


def _find_header(sheet: Sheet) -> SheetRow | None:
    # A title row fills one cell, and a product row has a price.
    wide_rows = [row for row in sheet.rows[:MAX_HEADING_ROW_COUNT] if len(_list_titles(row)) > 1]
    text_rows = [row for row in wide_rows if not any(map(is_price, _list_titles(row)))]
    best_row = max(text_rows, key=lambda row: count_known_titles(_list_titles(row)), default=None)
    if best_row and (count_known_titles(_list_titles(best_row)) or best_row is wide_rows[0]):
        return best_row
    return None


def _count_sheet_titles(sheet: Sheet) -> int:
    header = _find_header(sheet)
    return count_known_titles(_list_titles(header)) if header else 0


def read_product_table(content: bytes) -> ProductTable:
    sheets = read_spreadsheet(content)
    sheet = max(
        (sheet for sheet in sheets if sheet.rows),
        key=_count_sheet_titles,
        default=Sheet(name=None, rows=[]),
    )
    header = _find_header(sheet)
    rows = sheet.rows
    if header:
        # A report that was laid out for printing repeats its header on each page.
        rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if not rows:
        raise EmptySpreadsheetError("The file has no product row")
    if len(rows) > MAX_ROW_COUNT:
        raise TooManyRowsError
    filled_indexes = {index for row in rows for index, cell in enumerate(row.cells) if cell}
    titles_by_index = {
        index: header.get_cell(index)[:MAX_TITLE_LENGTH] if header else ""
        for index in sorted(filled_indexes)
    }
    return ProductTable(sheet.name, header, rows, titles_by_index)


def describe_columns(table: ProductTable) -> ImportColumnsResponse:
    fields_by_index = {
        index: field for field, index in suggest_mapping(table.titles_by_index).items()
    }
    columns = []
    for index, title in table.titles_by_index.items():
        values = filter(None, (row.get_cell(index) for row in table.rows))
        columns.append(
            ImportColumn(
                index=index,
                title=title,
                samples=[value[:MAX_SAMPLE_LENGTH] for value in islice(values, SAMPLE_COUNT)],
                excludes_tax=excludes_tax(title),
                field=fields_by_index.get(index),
            )
        )
    return ImportColumnsResponse(
        sheet_name=table.sheet_name, row_count=len(table.rows), columns=columns
    )


def resolve_mapping(table: ProductTable, requested_mapping: ColumnMapping | None) -> ColumnMapping:
    """Return the mapping to import with, which has a name and a price that includes tax."""
    titles = table.titles_by_index
    mapping = suggest_mapping(titles) if requested_mapping is None else requested_mapping
    if ImportField.PRICE in mapping:
        price_title = titles.get(mapping[ImportField.PRICE], "")
        if excludes_tax(price_title):
            raise PriceExcludesTaxError(price_title)
    elif tax_excluded_title := next(filter(is_tax_excluded_price, titles.values()), None):
        raise PriceExcludesTaxError(tax_excluded_title)
    for field in (ImportField.NAME, ImportField.PRICE):
        if mapping.get(field) not in titles:
            raise MissingColumnError(
                f"No column with values is mapped to {field}; "
                f"pass `mapping` with one of the columns {titles}"
            )
    return mapping
