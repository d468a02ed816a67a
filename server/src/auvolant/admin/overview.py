"""How well each shop serves its orders, and which shops the operator should call."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.admin.operations_schemas import (
    AttentionReason,
    OverviewResponse,
    ShopOverviewResponse,
)
from auvolant.orders.models import Order
from auvolant.orders.queries import MEDIAN_WAIT
from auvolant.orders.status import OrderStatus
from auvolant.shops.models import PauseReason, Shop, ShopStatus
from auvolant.shops.opening_hours import get_availability

STUCK_ORDER_AGE = timedelta(days=1)
BOARD_OFFLINE_DELAY = timedelta(minutes=10)
LONG_MEDIAN_WAIT = timedelta(minutes=5)
HIGH_EXPIRY_RATE = 0.1
# One expiry would give a shop with few orders a high rate.
MIN_EXPIRED_COUNT = 2

_URGENCY_RANKS = {reason: rank for rank, reason in enumerate(AttentionReason)}

# A lateral join reads one range of the (shop_id, submitted_at) index for each shop, so the cost
# follows the period and not the size of the table.
_PERIOD_FIGURES = (
    select(
        func.count().label("order_count"),
        func.count().filter(Order.status == OrderStatus.EXPIRED).label("expired_count"),
        MEDIAN_WAIT.label("median_wait"),
    )
    .where(Order.shop_id == Shop.id, Order.submitted_at >= bindparam("period_start"))
    .lateral()
)
_STUCK_ORDERS = (
    select(Order.shop_id, Order.number)
    .ext(distinct_on(Order.shop_id))
    .where(Order.closed_at.is_(None), Order.submitted_at <= bindparam("stuck_time"))
    .order_by(Order.shop_id, Order.submitted_at)
    .subquery()
)
_SHOP_FIGURES_QUERY = (
    select(Shop, _PERIOD_FIGURES, _STUCK_ORDERS.c.number)
    .select_from(Shop)
    .join(_PERIOD_FIGURES, true())
    .outerjoin(_STUCK_ORDERS, _STUCK_ORDERS.c.shop_id == Shop.id)
)


@dataclass(frozen=True)
class _ShopFigures:
    shop: Shop
    order_count: int
    expired_count: int
    median_wait: timedelta | None
    stuck_order_number: str | None


def _get_expiry_rate(expired_count: int, order_count: int) -> float | None:
    return expired_count / order_count if order_count else None


def _is_open_without_board(shop: Shop, current_time: datetime) -> bool:
    if shop.board_seen_at and current_time - shop.board_seen_at < BOARD_OFFLINE_DELAY:
        return False
    return get_availability(shop, current_time).is_open


def _list_attention_reasons(figures: _ShopFigures, current_time: datetime) -> list[AttentionReason]:
    shop = figures.shop
    if shop.status is ShopStatus.SUSPENDED:
        # The operator has already acted on the shop, but its open orders still need an end.
        return [AttentionReason.STUCK_ORDER] if figures.stuck_order_number else []

    expired_count_threshold = max(MIN_EXPIRED_COUNT, HIGH_EXPIRY_RATE * figures.order_count)
    conditions = {
        AttentionReason.SELF_PAUSED: shop.pause_reason is PauseReason.EXPIRED_ORDERS,
        AttentionReason.STUCK_ORDER: figures.stuck_order_number is not None,
        AttentionReason.HIGH_EXPIRY_RATE: figures.expired_count >= expired_count_threshold,
        AttentionReason.BOARD_OFFLINE: _is_open_without_board(shop, current_time),
        AttentionReason.LONG_WAIT: (figures.median_wait or timedelta()) > LONG_MEDIAN_WAIT,
    }
    return [reason for reason in AttentionReason if conditions[reason]]


def _build_shop_overview(figures: _ShopFigures, current_time: datetime) -> ShopOverviewResponse:
    shop, median_wait = figures.shop, figures.median_wait
    return ShopOverviewResponse(
        id=shop.id,
        name=shop.name,
        category=shop.category,
        address=shop.address,
        phone=shop.phone,
        status=shop.status,
        order_count=figures.order_count,
        expired_count=figures.expired_count,
        expiry_rate=_get_expiry_rate(figures.expired_count, figures.order_count),
        median_wait_seconds=None if median_wait is None else round(median_wait.total_seconds()),
        board_seen_at=shop.board_seen_at,
        stuck_order_number=figures.stuck_order_number,
        attention_reasons=_list_attention_reasons(figures, current_time),
    )


def _get_sort_key(shop: ShopOverviewResponse) -> tuple[int, int, str]:
    """Order shops by their most urgent reason, then the busiest first."""
    ranks = (_URGENCY_RANKS[reason] for reason in shop.attention_reasons)
    return min(ranks, default=len(_URGENCY_RANKS)), -shop.order_count, shop.name


def _build_overview(
    all_figures: Sequence[_ShopFigures], current_time: datetime
) -> OverviewResponse:
    shops = [_build_shop_overview(figures, current_time) for figures in all_figures]
    order_count = sum(shop.order_count for shop in shops)
    return OverviewResponse(
        order_count=order_count,
        expiry_rate=_get_expiry_rate(sum(shop.expired_count for shop in shops), order_count),
        shops=sorted(shops, key=_get_sort_key),
    )


async def get_overview(
    session: AsyncSession, period: timedelta, current_time: datetime
) -> OverviewResponse:
    """Return every shop's figures for the orders placed in the last `period`."""
    rows = await session.execute(
        _SHOP_FIGURES_QUERY,
        {"period_start": current_time - period, "stuck_time": current_time - STUCK_ORDER_AGE},
    )
    all_figures = [_ShopFigures(*row) for row in rows]
    # Evaluating the hours of thousands of shops would stall the worker's other requests.
    return await asyncio.to_thread(_build_overview, all_figures, current_time)
