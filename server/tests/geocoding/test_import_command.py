import asyncio
import gzip

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from auvolant.cli import app as cli_app
from auvolant.geocoding.models import HouseNumber, Street
from tests.support.addresses import ROWS, write_address_file


@pytest.fixture
def run_import(database, database_url):
    def invoke(paths):
        arguments = ["import-addresses", *map(str, paths)]
        return CliRunner().invoke(cli_app, arguments, env={"DATABASE_URL": database_url})

    return lambda *paths: asyncio.to_thread(invoke, paths)


@pytest.fixture
def path(tmp_path):
    return tmp_path / "adresses.csv"


async def list_latitudes(session):
    return list(await session.scalars(select(HouseNumber.lat).order_by(HouseNumber.lat)))


async def test_imports_gzipped_file(run_import, path, session):
    gzipped_path = path.with_suffix(".csv.gz")
    gzipped_path.write_bytes(gzip.compress(write_address_file(path).read_bytes()))

    result = await run_import(gzipped_path)

    assert f"{len(ROWS)} rows imported" in result.output
    assert len(await list_latitudes(session)) == len(ROWS)


async def test_second_import_updates_position_without_duplicate(run_import, path, session):
    await run_import(write_address_file(path, ["a;1;;Rue Haute;75011;75111;Paris;2.37;48.85"]))

    await run_import(write_address_file(path, ["a;1;;Rue Haute;75011;75111;Paris;2.37;48.86"]))

    assert await list_latitudes(session) == [48.86]


async def test_street_split_between_two_files_keeps_all_numbers(run_import, tmp_path, session):
    await run_import(
        write_address_file(tmp_path / "part1.csv", ROWS[:1]),
        write_address_file(tmp_path / "part2.csv", ROWS[1:2]),
    )

    assert await list_latitudes(session) == [48.8531, 48.8532]


async def test_address_listed_twice_is_stored_once(run_import, path, session):
    await run_import(write_address_file(path, [ROWS[0], ROWS[0]]))

    assert await list_latitudes(session) == [48.8531]


async def test_row_without_position_is_skipped_and_counted(run_import, path):
    result = await run_import(write_address_file(path, ["a;1;;Rue Haute;75011;75111;Paris;;"]))

    assert "0 rows imported, 1 skipped" in result.output


async def test_leading_zeros_dropped_by_spreadsheet_are_restored(run_import, path, session):
    await run_import(write_address_file(path, ["a;1;;Grande Rue;1400;1093;Châtillon;4,95;46,11"]))

    street = await session.scalar(select(Street))
    assert (street.postcode, street.town_code) == ("01400", "01093")


async def test_invalid_row_names_its_line_and_imports_nothing(run_import, path, session):
    rows = [ROWS[0], "a;1;;Rue Haute;75011;75111;Paris;2.37;6862571"]

    result = await run_import(write_address_file(path, rows))

    assert result.exit_code == 1
    assert "line 3: lat='6862571'" in result.output
    assert await list_latitudes(session) == []


async def test_postcode_with_thousands_separator_is_refused(run_import, path):
    rows = ["a;1;;Rue Haute;75 011;75111;Paris;2.37;48.85"]

    assert "code_postal='75 011'" in (await run_import(write_address_file(path, rows))).output


async def test_file_of_another_format_names_missing_columns(run_import, path):
    path.write_text("name,address\nMaison Garnier,12 rue de la Roquette\n")

    assert "lacks the columns numero, rep" in (await run_import(path)).output


async def test_truncated_download_imports_nothing(run_import, path, session):
    gzipped_path = path.with_suffix(".csv.gz")
    gzipped_path.write_bytes(gzip.compress(write_address_file(path).read_bytes())[:-20])

    result = await run_import(gzipped_path)

    assert "was not imported" in result.output
    assert await list_latitudes(session) == []
