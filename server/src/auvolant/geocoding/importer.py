"""Loads address rows into the streets and house_numbers tables."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from psycopg import AsyncConnection

from auvolant.geocoding.address_file import AddressRow
from auvolant.geocoding.text import parse_street_name
from auvolant.geocoding.towns import load_town_index

_CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE imported_addresses (
        town_code text, town_name text, town_population integer, postcode text, name text,
        name_key text, number integer, suffix text, lat float8, lng float8
    ) ON COMMIT DROP
"""
# Nothing is deleted, because a department may come in several files that split a town.
_UPSERT_STREETS = """
    INSERT INTO streets (town_code, town_name, town_population, postcode, name, name_key)
    SELECT DISTINCT ON (town_code, postcode, name)
        town_code, town_name, town_population, postcode, name, name_key
    FROM imported_addresses
    ON CONFLICT (town_code, postcode, name) DO UPDATE SET
        town_name = excluded.town_name,
        town_population = excluded.town_population,
        name_key = excluded.name_key
"""
# An address may have several rows, one for each entrance. The order makes the choice repeatable.
_UPSERT_HOUSE_NUMBERS = """
    INSERT INTO house_numbers (street_id, number, suffix, lat, lng)
    SELECT DISTINCT ON (streets.id, number, suffix) streets.id, number, suffix, lat, lng
    FROM imported_addresses JOIN streets USING (town_code, postcode, name)
    ORDER BY streets.id, number, suffix, lat, lng
    ON CONFLICT (street_id, number, suffix) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
    WHERE (house_numbers.lat, house_numbers.lng) <> (excluded.lat, excluded.lng)
"""


@dataclass
class ImportSummary:
    imported_row_count: int = 0
    skipped_row_count: int = 0


async def import_addresses(
    connection: AsyncConnection, rows: Iterable[AddressRow | None]
) -> ImportSummary:
    """Add or update rows in one transaction. Takes a psycopg connection, since it uses COPY."""
    summary = ImportSummary()
    async with connection.transaction(), connection.cursor() as cursor:
        await cursor.execute(_CREATE_STAGING_TABLE)
        async with cursor.copy("COPY imported_addresses FROM STDIN") as copy:
            for row in rows:
                if row is None:
                    summary.skipped_row_count += 1
                else:
                    await copy.write_row(_build_staging_row(row))
                    summary.imported_row_count += 1
        await cursor.execute("ANALYZE imported_addresses")
        await cursor.execute(_UPSERT_STREETS)
        await cursor.execute("ANALYZE streets")
        await cursor.execute(_UPSERT_HOUSE_NUMBERS)
        await cursor.execute("ANALYZE house_numbers")
    return summary


def _build_staging_row(row: AddressRow) -> tuple[str | int | float, ...]:
    # The bundled town replaces a district, so "Paris 1er Arrondissement" is stored as Paris.
    town = load_town_index().find_by_code(row.town_code)
    town_columns = (
        (town.code, town.name, town.population) if town else (row.town_code, row.town_name, 0)
    )
    street_columns = (row.postcode, row.street_name, _build_name_key(row.street_name))
    return *town_columns, *street_columns, row.number, row.suffix, row.lat, row.lng


@lru_cache(maxsize=1024)
def _build_name_key(street_name: str) -> str:
    return parse_street_name(street_name).key
