"""Reads a department file of the Base Adresse Nationale, one row at a time."""

import csv
import gzip
import io
import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from typing import BinaryIO

from auvolant.geocoding.text import normalise_suffix

REQUIRED_COLUMNS = (
    "numero", "rep", "nom_voie", "code_postal", "code_insee", "nom_commune", "lat", "lon",
)  # fmt: skip
# A spreadsheet drops the leading zero of departments 01 to 09. Corsica's are 2A and 2B.
_CODE_PATTERN = re.compile(r"[0-9]{4,5}|2[AB][0-9]{3}")
_HOUSE_NUMBER_PATTERN = re.compile(r"[0-9]{1,5}")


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
        reader.fieldnames = [name.strip().lower() for name in reader.fieldnames or []]
        missing_columns = [name for name in REQUIRED_COLUMNS if name not in reader.fieldnames]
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
    values = {name: " ".join(fields[name].split()) for name in REQUIRED_COLUMNS}
    if not all(value for name, value in values.items() if name != "rep"):
        return None
    return AddressRow(
        town_code=_read_digits(values, "code_insee", _CODE_PATTERN).zfill(5),
        town_name=values["nom_commune"],
        postcode=_read_digits(values, "code_postal", _CODE_PATTERN).zfill(5),
        street_name=values["nom_voie"],
        number=int(_read_digits(values, "numero", _HOUSE_NUMBER_PATTERN)),
        suffix=normalise_suffix(values["rep"]),
        lat=_parse_degrees(values, "lat", 90),
        lng=_parse_degrees(values, "lon", 180),
    )


def _read_digits(values: dict[str, str], column: str, pattern: re.Pattern[str]) -> str:
    if not pattern.fullmatch(values[column]):
        raise ValueError(f"{column}={values[column]!r}, expected up to 5 digits with no separator")
    return values[column]


def _parse_degrees(values: dict[str, str], column: str, limit: int) -> float:
    message = f"{column}={values[column]!r}, expected degrees from -{limit} to {limit}"
    try:
        degrees = float(values[column].replace(",", "."))
    except ValueError:
        raise ValueError(message) from None
    if not -limit <= degrees <= limit:
        raise ValueError(message)
    return degrees
