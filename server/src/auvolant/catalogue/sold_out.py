"""Items that are sold out today: unavailable until the shop's next midnight."""

from datetime import UTC, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.items import lock_item
from auvolant.catalogue.models import Item
from auvolant.catalogue.transactions import commit_catalogue_change, lock_catalogue
from auvolant.context import ServerContext
from auvolant.shops.models import Shop
from auvolant.shops.opening_hours import ONE_DAY, get_local_date


async def mark_sold_out_today(
    session: AsyncSession, caller: Caller, item_id: UUID, current_time: datetime
) -> Item:
    item = await lock_item(session, caller, item_id)
    shop = await session.get_one(Shop, item.shop_id)
    tomorrow = get_local_date(shop, current_time) + ONE_DAY
    midnight = datetime.combine(tomorrow, time.min, ZoneInfo(shop.time_zone))
    item.available = False
    item.sold_out_until = midnight.astimezone(UTC)
    await commit_catalogue_change(session, shop.id)
    return item


async def restore_sold_out_items(context: ServerContext) -> None:
    is_due = Item.sold_out_until <= context.get_current_time()
    async with context.database.create_session() as session:
        shop_ids = (await session.scalars(select(Item.shop_id).where(is_due).distinct())).all()
        for shop_id in shop_ids:
            await lock_catalogue(session, shop_id)
            await session.execute(
                update(Item)
                .where(Item.shop_id == shop_id, is_due)
                .values(available=True, sold_out_until=None)
            )
            await commit_catalogue_change(session, shop_id)
