import json
from pathlib import Path

import psycopg
from alembic import command
from alembic.script import ScriptDirectory

from auvolant.database import Database
from auvolant.migrations.runner import build_alembic_config, upgrade_database
from dev.databases import create_temporary_database
from tests.support.databases import dump_tables

# Each file holds rows in the schema of the revision that it is named after.
ROW_FILES = sorted((Path(__file__).parent / "rows").glob("*.sql"))


async def read_rows(database_url):
    database = Database(database_url)
    tables = await dump_tables(database)
    await database.close_connections()
    del tables["alembic_version"]
    return {name: [json.loads(row) for row in rows] for name, rows in tables.items()}


def test_models_match_migrations(database_url):
    # command.check raises when autogenerate finds a difference.
    assert command.check(build_alembic_config(database_url)) is None


def test_migrations_have_one_head(database_url):
    assert len(ScriptDirectory.from_config(build_alembic_config(database_url)).get_heads()) == 1


async def test_upgrade_from_first_revision_keeps_each_stored_value():
    snapshots = []
    with create_temporary_database() as database_url:
        for row_file in ROW_FILES:
            upgrade_database(database_url, row_file.stem)
            with psycopg.connect(database_url) as connection:
                connection.execute(row_file.read_bytes())
            snapshots.append(await read_rows(database_url))

        upgrade_database(database_url)

        upgraded_tables = await read_rows(database_url)
    lost_rows = [
        row
        for snapshot in snapshots
        for name, rows in snapshot.items()
        for row in rows
        if not any(row.items() <= upgraded_row.items() for upgraded_row in upgraded_tables[name])
    ]
    assert lost_rows == []
    assert upgraded_tables["order_lines"][0]["name_snapshot"] == "Bœuf séché"
