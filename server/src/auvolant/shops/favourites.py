from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.shops.models import FavouriteShop
from auvolant.shops.queries import get_visible_shop


async def list_favourite_shop_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    return list(
        await session.scalars(select(FavouriteShop.shop_id).where(FavouriteShop.user_id == user_id))
    )


async def add_favourite_shop(session: AsyncSession, caller: Caller, shop_id: UUID) -> None:
    shop = await get_visible_shop(session, caller, shop_id)
    await session.execute(
        insert(FavouriteShop)
        .values(user_id=caller.user_id, shop_id=shop.id)
        .on_conflict_do_nothing()
    )
    await session.commit()


async def remove_favourite_shop(session: AsyncSession, caller: Caller, shop_id: UUID) -> None:
    await session.execute(
        delete(FavouriteShop).where(
            FavouriteShop.user_id == caller.user_id, FavouriteShop.shop_id == shop_id
        )
    )
    await session.commit()
