import asyncio
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.importing.layout import (
    ProductTable,
    describe_columns,
    read_product_table,
    resolve_mapping,
)
from auvolant.catalogue.importing.plan import build_plan
from auvolant.catalogue.importing.rows import parse_rows
from auvolant.catalogue.importing.schemas import ColumnMapping, ImportColumnsResponse, ImportReport
from auvolant.catalogue.importing.storage import write_plan
from auvolant.catalogue.queries import load_catalogue
from auvolant.catalogue.transactions import commit_catalogue_change, lock_catalogue
from auvolant.errors import PayloadTooLargeError
from auvolant.shops.access import require_shop_staff

MAX_FILE_BYTES = 10 * 1024 * 1024


def _read_table(file: BinaryIO) -> ProductTable:
    content = file.read()
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"The file has {len(content)} bytes, over {MAX_FILE_BYTES}")
    return read_product_table(content)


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
    )
    if not dry_run and valid_rows:
        await write_plan(session, plan)
        # An import that changes no price still confirms that the prices are current.
        await commit_catalogue_change(session, shop_id, prices_updated_at=current_time)
        plan.report.applied = True
    return plan.report
