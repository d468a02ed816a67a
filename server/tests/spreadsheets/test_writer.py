from datetime import datetime
from io import BytesIO
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from auvolant.spreadsheets.writer import (
    DATETIME_FORMAT,
    EURO_FORMAT,
    TEXT_FORMAT,
    SpreadsheetColumn,
    convert_cents_to_euros,
    write_spreadsheet,
)


def write_and_read_cell(value, number_format=TEXT_FORMAT):
    content = write_spreadsheet("Sheet", [SpreadsheetColumn("Title", number_format)], [[value]])
    return load_workbook(BytesIO(content)).active["A2"]


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "+33",
        "-2",
        "@SUM(A1)",
        "#N/A",
        "0012345678905",
        "{=1+1}",
        "https://example.com",
        "<r>a & b</r>",
        "a_x0041_b",
        "a\nb",
    ],
)
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.value, cell.data_type) == (text, "s")


def test_control_characters_are_removed_from_text():
    assert write_and_read_cell("Pain\x07 bis").value == "Pain bis"


def test_amount_is_a_number_formatted_in_euros():
    cell = write_and_read_cell(convert_cents_to_euros(435), EURO_FORMAT)

    assert (cell.value, cell.number_format) == (4.35, EURO_FORMAT)


def test_datetime_keeps_its_wall_clock_time():
    paris_time = datetime(2027, 1, 12, 11, 30, tzinfo=ZoneInfo("Europe/Paris"))

    cell = write_and_read_cell(paris_time, DATETIME_FORMAT)

    assert cell.value.isoformat() == "2027-01-12T11:30:00"
