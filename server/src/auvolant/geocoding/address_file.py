"""Reads a department file of the Base Adresse Nationale, one row at a time."""

import csv
import gzip
import io
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from typing import BinaryIO

from auvolant.geocoding.text import normalise_suffix

REQUIRED_COLUMNS = (
    "numero", "rep", "nom_voie", "code_postal", "code_insee", "nom_commune", "lat", "lon",
)  # fmt: skip
# The number that the files give to a locality without house numbers.
MAX_HOUSE_NUMBER = 99_999


class AddressFileError(Exception):
    pass


@dataclass(frozen=True, slots=True)
class AddressRow:
    town_code: str
    town_name: str
    postcode: str
    street_name: str
    number: int
    suffix: str
    lat: float
    lng: float


def read_address_rows(file: BinaryIO, *, is_gzipped: bool) -> Iterator[AddressRow | None]:
    """Yield each row, or None for one that lacks its street, postcode, number or position."""
    content = gzip.GzipFile(fileobj=file) if is_gzipped else file
    text = io.TextIOWrapper(content, encoding="utf-8-sig", newline="")
    reader = csv.DictReader(text, delimiter=";", restval="")
    try:
        missing_columns = [
            name for name in REQUIRED_COLUMNS if name not in (reader.fieldnames or [])
        ]
        if missing_columns:
            raise AddressFileError(
                f"line 1 lacks the columns {', '.join(missing_columns)}; expected the "
                "';'-separated header of a Base Adresse Nationale file"
            )
        for fields in reader:
            yield _parse_row(fields)
    except (UnicodeDecodeError, gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise AddressFileError(f"expected UTF-8 text, gzipped if named *.gz: {error}") from error
    except (ValueError, csv.Error) as error:
        raise AddressFileError(f"line {reader.line_num}: {error}") from error


def _parse_row(fields: dict[str, str]) -> AddressRow | None:
    values = {name: fields[name].strip() for name in REQUIRED_COLUMNS}
    if not all(value for name, value in values.items() if name != "rep"):
        return None
    return AddressRow(
        # A spreadsheet drops the leading zero of departments 01 to 09.
        town_code=values["code_insee"].zfill(5),
        town_name=values["nom_commune"],
        postcode=values["code_postal"].zfill(5),
        street_name=values["nom_voie"],
        number=int(_parse_number(values, "numero", 0, MAX_HOUSE_NUMBER)),
        suffix=normalise_suffix(values["rep"]),
        lat=_parse_number(values, "lat", -90, 90),
        lng=_parse_number(values, "lon", -180, 180),
    )


def _parse_number(values: dict[str, str], column: str, minimum: int, maximum: int) -> float:
    message = f"{column}={values[column]!r}, expected a number from {minimum} to {maximum}"
    try:
        number = float(values[column].replace(",", "."))
    except ValueError:
        raise ValueError(message) from None
    if not minimum <= number <= maximum:
        raise ValueError(message)
    return number
