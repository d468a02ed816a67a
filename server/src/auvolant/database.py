"""The declarative base and the connection pools."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

# Long enough for one worker to work through a burst of 500 placements.
POOL_TIMEOUT_SECONDS = 20
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_MILLISECONDS = 5000


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # VARCHAR instead of a native enum, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """Two pools, so that a burst of transactions cannot starve reads.

    The read pool is in autocommit mode, which saves the BEGIN and ROLLBACK round trips.
    """

    def __init__(self, database_url: str, pool_size: int = 1) -> None:
        engine_options: dict[str, Any] = {
            "pool_size": pool_size,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            # Statement parameters hold personal data and must not reach exception logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_MILLISECONDS}",
            },
        }
        driver_url = build_driver_url(database_url)
        self.engine = create_async_engine(driver_url, **engine_options)
        self.read_engine = create_async_engine(
            driver_url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            **engine_options,
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_read_session = async_sessionmaker(self.read_engine, expire_on_commit=False)

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.read_engine.dispose()
