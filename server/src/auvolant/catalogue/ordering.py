"""The display order of categories, and of the items in a category."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.models import Category, Item
from auvolant.errors import ConflictError

SortedModel = type[Category] | type[Item]


class CatalogueChangedError(ConflictError):
    code = "catalogue_changed"


async def get_next_sort(
    session: AsyncSession, model: SortedModel, condition: ColumnElement[bool]
) -> int:
    """Return the `sort` that follows all the rows that match `condition`."""
    last_sort = await session.scalar(select(func.max(model.sort)).where(condition))
    return 0 if last_sort is None else last_sort + 1


async def apply_order(
    session: AsyncSession,
    model: SortedModel,
    condition: ColumnElement[bool],
    ordered_ids: list[UUID],
) -> None:
    """Number the rows that match `condition` from 0. `ordered_ids` must list each of them once."""
    stored_ids = (await session.scalars(select(model.id).where(condition))).all()
    if sorted(stored_ids) != sorted(ordered_ids):
        raise CatalogueChangedError(
            f"The list must hold each of the {len(stored_ids)} current ids exactly once"
        )
    positions = (
        func.unnest(literal(ordered_ids, ARRAY(Uuid)))
        .table_valued("id", with_ordinality="position")
        .render_derived()
    )
    await session.execute(
        update(model)
        .where(model.id == positions.c.id)
        .values(sort=positions.c.position - 1)
        .execution_options(synchronize_session=False)
    )
