"""The start and the end of every transaction that changes a catalogue."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.events.messages import EventType, publish_event
from auvolant.shops.models import Shop


async def lock_catalogue(session: AsyncSession, shop_id: UUID) -> None:
    """Serialise the changes to one catalogue until the transaction ends.

    The lock is advisory because a lock on the shop's row would block its orders during an import.
    """
    lock_key = func.hashtextextended(f"catalogue:{shop_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def commit_catalogue_change(
    session: AsyncSession, shop_id: UUID, prices_updated_at: datetime | None = None
) -> None:
    """Commit with a new `catalogue_version`, which invalidates every worker's cached copy."""
    await session.execute(
        update(Shop)
        .where(Shop.id == shop_id)
        .values(
            catalogue_version=Shop.catalogue_version + 1,
            prices_updated_at=prices_updated_at or Shop.prices_updated_at,
        )
        .execution_options(synchronize_session=False)
    )
    await publish_event(session, EventType.SHOP_CHANGED, shop_id, [shop_id])
    await session.commit()
