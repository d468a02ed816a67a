"""XLSX output.

XLSX is used in place of CSV because its cells are typed: the file needs no locale-specific
delimiter or decimal mark, barcodes keep their leading zeros and text is never run as a formula.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING, Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

TEXT_FORMAT = "@"
NUMBER_FORMAT = "General"
EURO_FORMAT = '#,##0.00\\ "€"'
DATETIME_FORMAT = "dd/mm/yyyy\\ hh:mm"

CellValue = str | int | Decimal | datetime | None


@dataclass(frozen=True)
class SpreadsheetColumn:
    title: str
    number_format: str = TEXT_FORMAT
    width: int = 18


def convert_cents_to_euros(amount_cents: int) -> Decimal:
    return Decimal(amount_cents) / 100


def write_spreadsheet(
    sheet_name: str, columns: Sequence[SpreadsheetColumn], rows: Iterable[Sequence[CellValue]]
) -> bytes:
    """Return a workbook of one sheet. CPU-bound: call it in a thread.

    A datetime is written as its wall-clock time, since XLSX has no time zones.
    """
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(sheet_name)
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(columns, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = column.width

    def build_cell(value: CellValue, number_format: str) -> Cell:
        cell = WriteOnlyCell(sheet)
        cell.number_format = number_format
        if isinstance(value, str):
            cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
            # openpyxl infers the formula type from a leading "=".
            cell.data_type = TYPE_STRING
        elif isinstance(value, datetime):
            cell.value = value.replace(tzinfo=None)
        else:
            cell.value = value
        return cell

    header_cells = [build_cell(column.title, TEXT_FORMAT) for column in columns]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append(
            build_cell(value, column.number_format)
            for value, column in zip(row, columns, strict=True)
        )

    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
