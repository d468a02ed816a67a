"""Creates an order once per idempotency key, and never leaves a card hold without one.

The lock on the customer's row serializes placements with each other and with account deletion.
"""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC
from uuid import uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import ApiError, InvalidFieldError
from auvolant.orders.changes import record_event
from auvolant.orders.errors import IdempotencyConflictError
from auvolant.orders.expiry import ANSWER_TIMEOUT
from auvolant.orders.locking import lock_order
from auvolant.orders.models import Order, OrderEventKind, PaymentStatus
from auvolant.orders.numbers import find_unused_order_number
from auvolant.orders.placement_rules import check_car_payment, get_open_shop, price_lines
from auvolant.orders.schemas import PlaceOrderRequest
from auvolant.orders.status import OrderStatus
from auvolant.orders.vehicles import use_vehicle
from auvolant.payments.attempts import (
    abandon_attempt,
    authorise_attempt,
    consume_attempt,
    start_attempt,
)
from auvolant.payments.gateway_calls import check_card_amount
from auvolant.users.models import PaymentMethod
from auvolant.users.service import lock_user

_ORDER_ID_BY_KEY_QUERY = select(Order.id).where(
    Order.customer_id == bindparam("customer_id"),
    Order.idempotency_key == bindparam("idempotency_key"),
)


@dataclass(frozen=True)
class Placement:
    caller: Caller
    idempotency_key: str
    request: PlaceOrderRequest


async def place_order(context: ServerContext, session: AsyncSession, placement: Placement) -> Order:
    if placement.request.payment_method is PaymentMethod.CARD_IN_APP:
        return await _place_card_order(context, session, placement)
    return await _create_order(context, session, placement, payment_ref=None)


async def _place_card_order(
    context: ServerContext, session: AsyncSession, placement: Placement
) -> Order:
    request = placement.request
    customer = await lock_user(session, placement.caller.user_id)
    if repeated_order := await _find_repeated_order(session, placement):
        return repeated_order
    # The rules run before the authorisation too, so that a refused cart puts no hold on the card.
    check_car_payment(request)
    await get_open_shop(context, session, customer, request)
    await price_lines(session, request)
    check_card_amount(context, request.expected_total_cents, field="paymentMethod")
    if not request.payment_token:
        message = "paymentToken is required with paymentMethod=card_in_app"
        raise InvalidFieldError("paymentToken", "missing", message)

    payment_ref = await start_attempt(context, session, request.expected_total_cents)
    try:
        await authorise_attempt(
            context, payment_ref, request.expected_total_cents, request.payment_token
        )
        order = await _create_order(context, session, placement, payment_ref)
    except ApiError:
        await session.rollback()
        await abandon_attempt(context, session, payment_ref)
        # A concurrent request with the same key may have spent the token and created the order.
        if repeated_order := await _find_repeated_order(session, placement):
            return repeated_order
        raise
    if order.payment_ref != payment_ref:
        await abandon_attempt(context, session, payment_ref)
    return order


async def _find_repeated_order(session: AsyncSession, placement: Placement) -> Order | None:
    order_id = await session.scalar(
        _ORDER_ID_BY_KEY_QUERY,
        {"customer_id": placement.caller.user_id, "idempotency_key": placement.idempotency_key},
    )
    if order_id is None:
        return None
    order = await lock_order(session, order_id, placement.caller)
    stored_lines = Counter((line.item_id, line.qty, line.note) for line in order.lines)
    requested_lines = Counter(
        (line.item_id, line.qty, line.note or None) for line in placement.request.lines
    )
    if stored_lines != requested_lines:
        raise IdempotencyConflictError(order)
    return order


async def _create_order(
    context: ServerContext, session: AsyncSession, placement: Placement, payment_ref: str | None
) -> Order:
    request = placement.request
    customer = await lock_user(session, placement.caller.user_id)
    if repeated_order := await _find_repeated_order(session, placement):
        return repeated_order
    check_car_payment(request)
    shop = await get_open_shop(context, session, customer, request)
    lines = await price_lines(session, request)
    if payment_ref:
        await consume_attempt(session, payment_ref)

    current_time = context.get_current_time()
    order = Order(
        id=uuid4(),
        number=await find_unused_order_number(session),
        idempotency_key=placement.idempotency_key,
        customer_id=customer.id,
        customer=customer,
        shop_id=shop.id,
        shop=shop,
        lines=lines,
        status=OrderStatus.SUBMITTED,
        total_cents=request.expected_total_cents,
        allow_missing_items=bool(request.allow_missing_items),
        payment_method=request.payment_method,
        payment_status=PaymentStatus.AUTHORISED if payment_ref else PaymentStatus.NONE,
        payment_ref=payment_ref,
        car_payment_method=request.car_payment_method,
        tendered_cents=request.tendered_cents,
        pickup_at=request.pickup_at.astimezone(UTC) if request.pickup_at else None,
        submitted_at=current_time,
        expires_at=current_time + ANSWER_TIMEOUT,
    )
    if request.vehicle:
        order.vehicle_snapshot = await use_vehicle(
            session, customer.id, request.vehicle, current_time
        )
    customer.last_payment_method = request.payment_method
    session.add(order)
    await session.flush()
    await record_event(session, order, OrderEventKind.SUBMITTED, customer.id, current_time)
    await session.commit()
    return order
