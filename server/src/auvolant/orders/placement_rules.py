"""Decides whether a cart can become an order, and prices it."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.models import Item
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError
from auvolant.orders.errors import (
    CartChangedDetails,
    CartChangedError,
    ItemPrice,
    ShopBusyError,
    ShopClosedError,
    TooManyOpenOrdersError,
)
from auvolant.orders.models import CarPaymentMethod, Order, OrderLine
from auvolant.orders.schemas import PlaceOrderRequest
from auvolant.shops.access import ShopNotFoundError
from auvolant.shops.models import Shop
from auvolant.shops.opening_hours import get_availability, get_local_date, is_within_hours
from auvolant.users.models import PaymentMethod, User

_ACTIVE_ORDER_COUNT_QUERY = select(func.count()).select_from(Order).where(Order.closed_at.is_(None))
_SHOP_ORDER_COUNT_QUERY = _ACTIVE_ORDER_COUNT_QUERY.where(Order.shop_id == bindparam("shop_id"))
_CUSTOMER_ORDER_COUNT_QUERY = _ACTIVE_ORDER_COUNT_QUERY.where(
    Order.customer_id == bindparam("customer_id")
)
_SHOP_QUERY = (
    select(Shop, _CUSTOMER_ORDER_COUNT_QUERY.scalar_subquery())
    .where(Shop.id == bindparam("shop_id"))
    .execution_options(populate_existing=True)
)
_LOCK_SHOP_QUERY = (
    select(Shop.id).where(Shop.id == bindparam("shop_id")).with_for_update(key_share=True)
)
_AVAILABLE_ITEMS_QUERY = select(Item.id, Item.name, Item.price_cents, Item.age_restricted).where(
    Item.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    Item.shop_id == bindparam("shop_id"),
    Item.available,
    Item.deleted_at.is_(None),
)


async def get_open_shop(
    context: ServerContext, session: AsyncSession, customer: User, request: PlaceOrderRequest
) -> Shop:
    """Return the shop if it takes one more order from the locked `customer` now."""
    parameters = {"shop_id": request.shop_id, "customer_id": customer.id}
    row = (await session.execute(_SHOP_QUERY, parameters)).first()
    if row is None:
        raise ShopNotFoundError(request.shop_id)
    shop, customer_order_count = row

    current_time = context.get_current_time()
    availability = get_availability(shop, current_time)
    if not availability.is_open:
        raise ShopClosedError(availability)
    if request.pickup_at:
        _check_pickup_time(shop, request.pickup_at, current_time)
    if customer_order_count >= context.settings.max_open_orders_per_customer:
        raise TooManyOpenOrdersError(context.settings.max_open_orders_per_customer)
    if shop.max_open_orders is not None:
        # The lock stops two customers from taking the last slot; the count must come after it.
        await session.execute(_LOCK_SHOP_QUERY, parameters)
        if (
            await session.scalars(_SHOP_ORDER_COUNT_QUERY, parameters)
        ).one() >= shop.max_open_orders:
            raise ShopBusyError(shop.max_open_orders)
    return shop


def _check_pickup_time(shop: Shop, pickup_at: datetime, current_time: datetime) -> None:
    if pickup_at <= current_time:
        raise InvalidFieldError("pickupAt", "pickup_in_past", f"pickupAt={pickup_at} has passed")
    # The first test keeps the time zone conversion from overflowing in the year 9999.
    is_today = pickup_at < current_time + timedelta(days=2) and (
        get_local_date(shop, pickup_at) == get_local_date(shop, current_time)
    )
    if not is_today:
        message = f"pickupAt={pickup_at} is not today in timeZone={shop.time_zone}"
        raise InvalidFieldError("pickupAt", "pickup_not_today", message)
    if not is_within_hours(shop, pickup_at):
        message = f"pickupAt={pickup_at} is outside the shop's hours"
        raise InvalidFieldError("pickupAt", "pickup_outside_hours", message)


async def price_lines(session: AsyncSession, request: PlaceOrderRequest) -> list[OrderLine]:
    """Return the lines at current prices, if their total is the one that the customer saw."""
    item_ids = list(dict.fromkeys(line.item_id for line in request.lines))
    rows = await session.execute(
        _AVAILABLE_ITEMS_QUERY, {"item_ids": item_ids, "shop_id": request.shop_id}
    )
    items = {item.id: item for item in rows}
    lines = [
        OrderLine(
            id=uuid4(),
            position=position,
            item_id=item.id,
            name_snapshot=item.name,
            unit_price_cents=item.price_cents,
            age_restricted=item.age_restricted,
            qty=line.qty,
            accepted_qty=line.qty,
            note=line.note or None,
        )
        for position, line in enumerate(request.lines)
        if (item := items.get(line.item_id))
    ]
    total_cents = sum(line.unit_price_cents * line.qty for line in lines)
    if len(lines) < len(request.lines) or total_cents != request.expected_total_cents:
        details = CartChangedDetails(
            unavailable_item_ids=[item_id for item_id in item_ids if item_id not in items],
            prices=[
                ItemPrice(item_id=item.id, price_cents=item.price_cents) for item in items.values()
            ],
            total_cents=total_cents,
        )
        raise CartChangedError(details, request.expected_total_cents)
    return lines


def check_car_payment(request: PlaceOrderRequest) -> None:
    if request.car_payment_method and request.payment_method is not PaymentMethod.PAY_AT_CAR:
        message = "carPaymentMethod requires paymentMethod=pay_at_car"
        raise InvalidFieldError("carPaymentMethod", "not_applicable", message)
    if request.tendered_cents is None:
        return
    if request.car_payment_method is not CarPaymentMethod.CASH:
        message = "tenderedCents requires carPaymentMethod=cash"
        raise InvalidFieldError("tenderedCents", "not_applicable", message)
    if request.tendered_cents < request.expected_total_cents:
        message = (
            f"tenderedCents={request.tendered_cents} is below "
            f"expectedTotalCents={request.expected_total_cents}"
        )
        raise InvalidFieldError("tenderedCents", "below_total", message)
