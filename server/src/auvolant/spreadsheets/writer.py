"""XLSX output.

XLSX is used in place of CSV because its cells are typed: the file needs no locale-specific
delimiter or decimal mark, barcodes keep their leading zeros and text is never run as a formula.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from xlsxwriter import Workbook

TEXT_FORMAT = "@"
NUMBER_FORMAT = "General"
EURO_FORMAT = '#,##0.00\\ "€"'
DATETIME_FORMAT = "dd/mm/yyyy\\ hh:mm"

WORKBOOK_OPTIONS = {
    "in_memory": True,
    "remove_timezone": True,
    "strings_to_formulas": False,
    "strings_to_urls": False,
}

CellValue = str | int | Decimal | datetime | None


@dataclass(frozen=True)
class SpreadsheetColumn:
    title: str
    number_format: str = TEXT_FORMAT
    width: int = 18


def convert_cents_to_euros(amount_cents: int) -> Decimal:
    return Decimal(amount_cents) / 100


def _remove_control_characters(value: CellValue) -> CellValue:
    return ILLEGAL_CHARACTERS_RE.sub("", value) if isinstance(value, str) else value


def write_spreadsheet(
    sheet_name: str, columns: Sequence[SpreadsheetColumn], rows: Iterable[Sequence[CellValue]]
) -> bytes:
    """Return a workbook of one sheet. CPU-bound: call it in a thread.

    A datetime is written as its wall-clock time, since XLSX has no time zones.
    """
    output = BytesIO()
    with Workbook(output, WORKBOOK_OPTIONS) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        sheet.freeze_panes(1, 0)
        for index, column in enumerate(columns):
            column_format = workbook.add_format({"num_format": column.number_format})
            sheet.set_column(index, index, column.width, column_format)

        titles = [column.title for column in columns]
        sheet.write_row(0, 0, titles, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, start=1):
            sheet.write_row(row_index, 0, map(_remove_control_characters, row))
    return output.getvalue()
