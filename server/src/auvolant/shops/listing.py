"""The list of active shops, which each worker keeps until a shop or its availability changes."""

import asyncio
import time
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, Row, Text, cast, func, select

from auvolant.context import ServerContext
from auvolant.http_caching import EncodedBody, encode_body
from auvolant.shops.models import Shop, ShopStatus
from auvolant.shops.queries import build_shop_response
from auvolant.shops.schemas import ShopListResponse, ShopResponse

# Bounds the age of `closedReason`, which can change at midnight while `isOpen` does not.
MAX_AGE = timedelta(minutes=1)

_IS_ACTIVE = Shop.status == ShopStatus.ACTIVE
_LISTED_COLUMNS = [
    *(column for column in Shop.__table__.columns if column.key in ShopResponse.model_fields),
    Shop.cover_image_id,
    Shop.pickup_image_id,
]
# Any change to a listed value changes the checksum, so writers have no cache to invalidate.
_ROW_HASH = func.hashtextextended(cast(func.row(*_LISTED_COLUMNS), Text), 0, type_=BigInteger)
_CHECKSUM_QUERY = select(func.coalesce(func.sum(_ROW_HASH), 0)).where(_IS_ACTIVE)
_SHOPS_QUERY = select(Shop, _ROW_HASH).where(_IS_ACTIVE).order_by(Shop.name, Shop.id)


@dataclass(frozen=True)
class _Listing:
    body: EncodedBody
    checksum: int
    valid_from: datetime
    valid_until: datetime

    def is_current(self, checksum: int, current_time: datetime) -> bool:
        return checksum == self.checksum and self.valid_from <= current_time < self.valid_until


def _build_listing(rows: Sequence[Row[Shop, int]], current_time: datetime) -> _Listing:
    items = [build_shop_response(shop, current_time) for shop, _ in rows]
    change_times = [
        change_time
        for item in items
        for change_time in (item.next_change_at, item.paused_until)
        if change_time and change_time > current_time
    ]
    return _Listing(
        body=encode_body(ShopListResponse(items=items).model_dump_json().encode()),
        checksum=sum(row_hash for _, row_hash in rows),
        valid_from=current_time,
        valid_until=min([current_time + MAX_AGE, *change_times]),
    )


class ShopListCache:
    def __init__(self) -> None:
        self._listing: _Listing | None = None
        self._check_start_time = 0.0
        # A burst takes one connection, and leaves the rest of the pool to other requests.
        self._check_lock = asyncio.Lock()

    async def get_body(self, context: ServerContext) -> EncodedBody:
        request_time = time.monotonic()
        async with self._check_lock:
            # A check that started after this request has seen every change that preceded it.
            if self._listing is None or self._check_start_time <= request_time:
                start_time = time.monotonic()
                self._listing = await self._load_current_listing(context)
                self._check_start_time = start_time
            return self._listing.body

    async def _load_current_listing(self, context: ServerContext) -> _Listing:
        async with context.database.read_engine.connect() as connection:
            checksum = (await connection.execute(_CHECKSUM_QUERY)).scalar_one()
        current_time = context.get_current_time()
        if self._listing and self._listing.is_current(checksum, current_time):
            return self._listing
        async with context.database.create_read_session() as session:
            rows = (await session.execute(_SHOPS_QUERY)).all()
        return await asyncio.to_thread(_build_listing, rows, current_time)
