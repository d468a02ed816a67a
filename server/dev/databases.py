"""Creates and drops databases on the PostgreSQL server that a database URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from auvolant.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import DevSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)}: {cause}"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT FROM pg_database WHERE datname = %s", [database_name]
        ).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    database_url = replace_database_name(DevSettings().database_url, f"auvolant_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
