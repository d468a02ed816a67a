"""Writes an import plan with one statement for each list, whatever its length.

The rows travel as one JSON parameter, because binding thousands of rows value by value would
occupy the event loop.
"""

from pydantic_core import to_json
from sqlalchemy import (
    TableValuedAlias,
    Text,
    cast,
    func,
    insert,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.importing.plan import ColumnValues, ImportPlan
from auvolant.catalogue.models import Category, Item


def _build_row_source(
    model: type[Category] | type[Item], rows: list[ColumnValues]
) -> TableValuedAlias:
    """Return `rows` as a table whose columns have the types of `model`'s table."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    json_rows = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_populate_recordset(row_type, json_rows).table_valued(*rows[0])


async def _insert_rows(
    session: AsyncSession, model: type[Category] | type[Item], rows: list[ColumnValues]
) -> None:
    source = _build_row_source(model, rows)
    await session.execute(insert(model).from_select(list(rows[0]), select(source)))


async def _update_items(session: AsyncSession, rows: list[ColumnValues]) -> None:
    source = _build_row_source(Item, rows)
    await session.execute(
        update(Item)
        .where(Item.id == source.c.id)
        .values({name: source.c[name] for name in rows[0] if name != "id"})
        .execution_options(synchronize_session=False)
    )


async def write_plan(session: AsyncSession, plan: ImportPlan) -> None:
    if plan.new_categories:
        await _insert_rows(session, Category, plan.new_categories)
    if plan.new_items:
        await _insert_rows(session, Item, plan.new_items)
    if plan.changed_items:
        await _update_items(session, plan.changed_items)
