import asyncio
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

import typer
from psycopg import AsyncConnection, DataError
from psycopg.errors import UndefinedTable

from auvolant.config import DatabaseSettings, load_settings
from auvolant.geocoding.address_file import AddressFileError, AddressRow, read_address_rows
from auvolant.geocoding.importer import ImportSummary, import_addresses

PROGRESS_ROW_COUNT = 1000


def import_address_files(
    paths: Annotated[list[Path], typer.Argument(metavar="FILE...", exists=True, dir_okay=False)],
) -> None:
    """Import department files of the Base Adresse Nationale (adresses-NN.csv or .csv.gz)."""
    database_url = load_settings(DatabaseSettings).database_url
    for path in paths:
        try:
            summary = asyncio.run(import_address_file(database_url, path))
        except (AddressFileError, DataError) as error:
            raise SystemExit(f"{path} was not imported: {error}") from None
        except UndefinedTable:
            raise SystemExit(
                "The database has no address tables. Run `auvolant migrate`."
            ) from None
        typer.echo(
            f"{path.name}: {summary.imported_row_count} rows imported, "
            f"{summary.skipped_row_count} skipped for lack of a street, postcode or position"
        )


async def import_address_file(database_url: str, path: Path) -> ImportSummary:
    async with await AsyncConnection.connect(database_url) as connection:
        return await import_addresses(connection, _read_rows_with_progress(path))


def _read_rows_with_progress(path: Path) -> Iterator[AddressRow | None]:
    with (
        path.open("rb") as file,
        typer.progressbar(length=path.stat().st_size, label=path.name, file=sys.stderr) as progress,
    ):
        rows = read_address_rows(file, is_gzipped=path.suffix.lower() == ".gz")
        for index, row in enumerate(rows):
            if index % PROGRESS_ROW_COUNT == 0:
                progress.update(file.tell() - progress.pos)
            yield row
        progress.update(path.stat().st_size - progress.pos)
