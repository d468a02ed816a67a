import asyncio
from collections.abc import Iterator
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.importing.layout import (
    ProductTable,
    describe_columns,
    read_product_table,
    resolve_mapping,
)
from auvolant.catalogue.importing.plan import ColumnValues, ImportPlan, build_plan
from auvolant.catalogue.importing.rows import parse_rows
from auvolant.catalogue.importing.schemas import ColumnMapping, ImportColumnsResponse, ImportReport
from auvolant.catalogue.models import Category, Item
from auvolant.catalogue.queries import load_catalogue
from auvolant.catalogue.transactions import commit_catalogue_change, lock_catalogue
from auvolant.catalogue.vocabulary import DEFAULT_CATEGORY_LABEL
from auvolant.errors import PayloadTooLargeError
from auvolant.shops.access import require_shop_staff

MAX_FILE_BYTES = 10 * 1024 * 1024
# A batch's parameters are prepared on the event loop, which other requests get back in between.
BATCH_SIZE = 250


def _read_table(file: BinaryIO) -> ProductTable:
    content = file.read()
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"The file has {len(content)} bytes, over {MAX_FILE_BYTES}")
    return read_product_table(content)


def _iterate_batches(rows: list[ColumnValues]) -> Iterator[list[ColumnValues]]:
    for start_index in range(0, len(rows), BATCH_SIZE):
        yield rows[start_index : start_index + BATCH_SIZE]


async def _write_plan(session: AsyncSession, plan: ImportPlan) -> None:
    for batch in _iterate_batches(plan.new_categories):
        await session.execute(insert(Category), batch)
    for batch in _iterate_batches(plan.new_items):
        # Without render_nulls, SQLAlchemy splits a batch wherever the NULL columns differ.
        await session.execute(insert(Item).execution_options(render_nulls=True), batch)
    for batch in _iterate_batches(plan.changed_items):
        await session.execute(update(Item), batch)


async def read_import_columns(
    caller: Caller, shop_id: UUID, file: BinaryIO
) -> ImportColumnsResponse:
    require_shop_staff(caller, shop_id)
    return await asyncio.to_thread(lambda: describe_columns(_read_table(file)))


async def import_catalogue_file(
    session: AsyncSession,
    caller: Caller,
    shop_id: UUID,
    file: BinaryIO,
    current_time: datetime,
    *,
    mapping: ColumnMapping | None,
    dry_run: bool,
) -> ImportReport:
    require_shop_staff(caller, shop_id)
    # Parsed first, so that no connection or lock is held meanwhile.
    table = await asyncio.to_thread(_read_table, file)
    valid_rows, rejected_rows = await asyncio.to_thread(
        parse_rows, table, resolve_mapping(table, mapping)
    )
    if not dry_run:
        await lock_catalogue(session, shop_id)
    plan = await asyncio.to_thread(
        build_plan,
        shop_id,
        await load_catalogue(session, shop_id),
        valid_rows,
        rejected_rows,
        DEFAULT_CATEGORY_LABEL.translate(caller.language),
    )
    if not dry_run and valid_rows:
        await _write_plan(session, plan)
        # An import that changes no price still confirms that the prices are current.
        await commit_catalogue_change(session, shop_id, prices_updated_at=current_time)
        plan.report.applied = True
    return plan.report
