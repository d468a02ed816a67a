"""Turns a CSV or XLSX file into rows of text. CPU-bound: call it in a thread."""

import csv
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO, StringIO
from zipfile import ZipFile

import chardet
from clevercsv import Detector
from openpyxl import load_workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE

from auvolant.errors import ApiError, InvalidInputError
from auvolant.schemas import ApiModel

MAX_EXPANDED_BYTES = 50 * 1024 * 1024
MAX_COLUMN_COUNT = 200
MAX_ROW_COUNT = 20_000
# Titles and the header, which come on top of MAX_ROW_COUNT.
MAX_HEADING_ROW_COUNT = 30
# Excel's own limit. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576
# What Excel writes in Western Europe: CSV UTF-8, Unicode text, CSV, CSV (Macintosh), CSV (MS-DOS).
CSV_ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "cp1252", "mac-roman", "cp850")
CSV_DELIMITERS = [";", ",", "\t", "|"]
DELIMITER_SAMPLE_LENGTH = 8000

_ZIP_SIGNATURE = b"PK\x03\x04"
_DECIMAL_COMMA_PATTERN = re.compile(r"(?<=\d),(?=\d)")
_ROW_END_TAG_PATTERN = re.compile(rb"</(?:\w+:)?row>")


@dataclass(frozen=True)
class SheetRow:
    # As a spreadsheet program shows it: from 1, empty rows included.
    number: int
    cells: list[str]

    def get_cell(self, column_index: int | None) -> str:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    rows: list[SheetRow]


class MalformedCsvDetails(ApiModel):
    row_number: int


class MalformedCsvError(InvalidInputError):
    code = "malformed_csv"


class UnsupportedSpreadsheetError(InvalidInputError):
    code = "unsupported_spreadsheet"

    def __init__(self) -> None:
        super().__init__("The file is not a readable CSV or XLSX file")


class SpreadsheetTooLargeError(InvalidInputError):
    code = "spreadsheet_too_large"


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"

    def __init__(self) -> None:
        super().__init__(f"The file has more than {MAX_ROW_COUNT} rows")


def _collect_rows(records: Iterable[list[str]]) -> list[SheetRow]:
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [cell.strip() for cell in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(SheetRow(number, cells))
        if len(rows) > MAX_ROW_COUNT + MAX_HEADING_ROW_COUNT or number > MAX_ROW_NUMBER:
            raise TooManyRowsError
    return rows


def _detect_delimiter(text: str) -> str:
    # In a short file, the comma of "Pain;1,30" would score as well as the semicolon.
    sample = _DECIMAL_COMMA_PATTERN.sub(".", text[:DELIMITER_SAMPLE_LENGTH])
    dialect = Detector().detect(sample, delimiters=CSV_DELIMITERS)
    return dialect.delimiter if dialect and dialect.delimiter else CSV_DELIMITERS[0]


def _iterate_csv_records(text: str) -> Iterator[list[str]]:
    # Without strict=True, an unclosed quote swallows the rows that follow it.
    records = csv.reader(
        StringIO(text, newline=""),
        delimiter=_detect_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for record in records:
            yield record
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(
            f"Row {row_number} is not valid CSV: {error}",
            details=MalformedCsvDetails(row_number=row_number),
        ) from error


def _read_csv(content: bytes) -> list[Sheet]:
    encoding = chardet.detect(content, include_encodings=CSV_ENCODINGS, max_bytes=len(content) + 1)[
        "encoding"
    ]
    if encoding is None:
        raise UnsupportedSpreadsheetError
    # Old tills pad fields with NUL and end files with Ctrl-Z.
    text = ILLEGAL_CHARACTERS_RE.sub("", content.decode(encoding, errors="replace"))
    return [Sheet(None, _collect_rows(_iterate_csv_records(text)))]


def _check_archive_limits(archive: ZipFile) -> None:
    """Refuse an oversized workbook without the cost of parsing its XML."""
    if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
        raise SpreadsheetTooLargeError(f"The file expands to more than {MAX_EXPANDED_BYTES} bytes")
    for member in archive.infolist():
        with archive.open(member) as member_file:
            # With a size argument, decompression stops at the size that the archive declares.
            xml = member_file.read(member.file_size)
        if len(_ROW_END_TAG_PATTERN.findall(xml)) > MAX_ROW_COUNT + MAX_HEADING_ROW_COUNT:
            raise TooManyRowsError


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        # Excel keeps 15 significant digits: 1.1 * 3 is 3.3, not 3.3000000000000003.
        return f"{value:.15g}"
    return "" if value is None else str(value)


def _read_xlsx(content: bytes) -> list[Sheet]:
    with ZipFile(BytesIO(content)) as archive:
        _check_archive_limits(archive)
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    sheets = []
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some tills declare a wrong extent, to which openpyxl would cut the rows.
        worksheet.reset_dimensions()
        records = (
            [_format_cell(value) for value in values[:MAX_COLUMN_COUNT]]
            for values in worksheet.iter_rows(values_only=True)
        )
        rows = _collect_rows(records)
        # XLSX omits a row's trailing empty cells, which Excel's CSV output keeps.
        column_count = max((len(row.cells) for row in rows), default=0)
        for row in rows:
            row.cells.extend([""] * (column_count - len(row.cells)))
        sheets.append(Sheet(worksheet.title, rows))
    return sheets


def read_spreadsheet(content: bytes) -> list[Sheet]:
    """Return the visible sheets with their non-empty rows. The content decides the format."""
    if not content.startswith(_ZIP_SIGNATURE):
        return _read_csv(content)
    try:
        return _read_xlsx(content)
    except ApiError:
        raise
    except Exception as error:
        # zipfile, the XML parser and openpyxl share no exception class for a damaged file.
        raise UnsupportedSpreadsheetError from error
