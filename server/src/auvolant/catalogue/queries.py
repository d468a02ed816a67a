"""Reads a shop's catalogue, from a per-worker cache that `Shop.catalogue_version` keys."""

import asyncio
from collections.abc import Iterable
from uuid import UUID
from weakref import WeakValueDictionary

from cachetools import LRUCache
from sqlalchemy import RowMapping, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.catalogue.models import Category, Item
from auvolant.catalogue.schemas import CatalogueResponse, CategoryResponse, ItemResponse
from auvolant.database import Database
from auvolant.http_caching import EncodedBody, encode_body
from auvolant.shops.access import ShopNotFoundError, require_visible_shop
from auvolant.shops.models import Shop

CACHE_SIZE_BYTES = 48 * 1024 * 1024

_SHOP_QUERY = select(Shop.status, Shop.catalogue_version).where(Shop.id == bindparam("shop_id"))

_catalogue_cache: LRUCache[tuple[UUID, int], EncodedBody] = LRUCache(
    CACHE_SIZE_BYTES, getsizeof=lambda body: len(body.content) + len(body.gzip_content)
)
# Simultaneous requests for one shop wait for one load instead of each making their own.
_loading_locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


def _build_catalogue(rows: Iterable[RowMapping]) -> CatalogueResponse:
    categories: dict[UUID, CategoryResponse] = {}
    for row in rows:
        category_id = row["group_id"]
        if category_id not in categories:
            categories[category_id] = CategoryResponse(
                id=category_id, name=row["group_name"], sort=row["group_sort"]
            )
        if row["id"] is not None:
            categories[category_id].items.append(ItemResponse.model_validate(dict(row)))
    return CatalogueResponse(categories=list(categories.values()))


async def load_catalogue(session: AsyncSession, shop_id: UUID) -> CatalogueResponse:
    # One statement, so that categories and items come from one snapshot.
    result = await session.execute(
        select(
            Category.id.label("group_id"),
            Category.name.label("group_name"),
            Category.sort.label("group_sort"),
            *Item.__table__.columns,
        )
        .outerjoin(Item, (Item.category_id == Category.id) & Item.deleted_at.is_(None))
        .where(Category.shop_id == shop_id)
        .order_by(Category.sort, Category.name, Item.sort, Item.name)
    )
    return await asyncio.to_thread(_build_catalogue, result.mappings().all())


def _encode_catalogue(catalogue: CatalogueResponse) -> EncodedBody:
    return encode_body(catalogue.model_dump_json().encode())


async def _fill_cache(database: Database, cache_key: tuple[UUID, int]) -> EncodedBody:
    shop_id, _ = cache_key
    async with _loading_locks.setdefault(shop_id, asyncio.Lock()):
        if cache_key not in _catalogue_cache:
            async with database.create_read_session() as session:
                catalogue = await load_catalogue(session, shop_id)
            _catalogue_cache[cache_key] = await asyncio.to_thread(_encode_catalogue, catalogue)
        return _catalogue_cache[cache_key]


async def get_catalogue_body(database: Database, caller: Caller, shop_id: UUID) -> EncodedBody:
    async with database.read_engine.connect() as connection:
        shop = (await connection.execute(_SHOP_QUERY, {"shop_id": shop_id})).first()
    if shop is None:
        raise ShopNotFoundError(shop_id)
    require_visible_shop(caller, shop_id, shop.status)
    # The version is read first, so a cached body is never older than its key.
    cache_key = (shop_id, shop.catalogue_version)
    return _catalogue_cache.get(cache_key) or await _fill_cache(database, cache_key)
