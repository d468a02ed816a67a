"""Past orders: five weeks of sales for each shop, and a few for the test customer."""

from collections.abc import Iterator, Sequence
from datetime import datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.catalogue.models import Item
from auvolant.orders.expiry import ANSWER_TIMEOUT
from auvolant.orders.models import (
    Order,
    OrderEvent,
    OrderEventKind,
    OrderLine,
    PaymentStatus,
    StoredVehicle,
)
from auvolant.orders.numbers import ORDER_NUMBER_ALPHABET, ORDER_NUMBER_LENGTH
from auvolant.orders.status import OrderStatus
from auvolant.shops.models import Shop
from auvolant.shops.opening_hours import get_availability
from auvolant.users.models import Language, PaymentMethod, Role, User

RANDOM_SEED = 1
HISTORY_DAY_COUNT = 35
# Monday first: a bakery sells most at the weekend.
ORDER_COUNTS_BY_WEEKDAY = [6, 7, 9, 8, 11, 16, 14]
# The order count of each other shop, relative to that of the first.
OTHER_SHOP_ORDER_SHARE = 0.3
ORDER_WEIGHTS_BY_HOUR = {7: 4, 8: 5, 9: 2, 10: 2, 11: 5, 12: 6, 16: 2, 17: 4, 18: 5}
OUTCOME_WEIGHTS = {
    OrderStatus.HANDED_OVER: 94,
    OrderStatus.CANCELLED: 3,
    OrderStatus.REFUSED: 2,
    OrderStatus.EXPIRED: 1,
}
# Longer than any generated order lasts, so that no timestamp is in the future.
MAX_ORDER_DURATION = timedelta(minutes=45)

CUSTOMERS = [
    ("Léa", "Moreau", StoredVehicle(plate="FG-482-KT", colour="grey", model="208")),
    ("Karim", "Benali", StoredVehicle(plate="EZ-917-PM", colour="black", model="Mégane")),
    ("Hélène", "Rousseau", StoredVehicle(plate="GH-305-RD", colour="white", model="Zoé")),
    ("Thomas", "Nguyen", StoredVehicle(plate="DX-641-AW", colour="red", model="C3")),
    ("Inès", "Diallo", StoredVehicle(plate="GA-128-VN", colour="green", model="Yaris")),
    ("Bernard", "Lefèvre", StoredVehicle(plate="CT-753-JB", colour="silver", model="Scénic")),
    ("Manon", "Girard", StoredVehicle(plate="FR-260-XE", colour="blue", model="Twingo")),
]
TEST_CUSTOMER_VEHICLE = StoredVehicle(plate="AB-123-CD", colour="blue", model="Clio")
# (shop index, age in days, outcome)
TEST_CUSTOMER_ORDERS = [
    (0, 2, OrderStatus.HANDED_OVER),
    (1, 5, OrderStatus.HANDED_OVER),
    (2, 9, OrderStatus.HANDED_OVER),
    (0, 13, OrderStatus.REFUSED),
    (0, 16, OrderStatus.HANDED_OVER),
]


def _choose_time(random: Random, shop: Shop, instant: datetime) -> datetime:
    """Return a time of day on the shop's date of `instant`."""
    time_zone = ZoneInfo(shop.time_zone)
    [hour] = random.choices(list(ORDER_WEIGHTS_BY_HOUR), list(ORDER_WEIGHTS_BY_HOUR.values()))
    local_time = time(hour, random.randrange(60))
    return datetime.combine(instant.astimezone(time_zone).date(), local_time, time_zone)


def _iterate_history_times(
    random: Random, shop: Shop, current_time: datetime
) -> Iterator[datetime]:
    for age_days in range(HISTORY_DAY_COUNT):
        day = current_time - timedelta(days=age_days)
        for _ in range(ORDER_COUNTS_BY_WEEKDAY[day.weekday()] + random.randint(-2, 2)):
            submitted_at = _choose_time(random, shop, day)
            is_finished = submitted_at < current_time - MAX_ORDER_DURATION
            if is_finished and get_availability(shop, submitted_at).is_open:
                yield submitted_at


def _choose_lines(random: Random, items: Sequence[Item]) -> list[OrderLine]:
    # Cheap items sell most often, and in the largest quantities.
    weights = [1 / (item.price_cents + 50) for item in items]
    chosen_items = dict.fromkeys(random.choices(items, weights, k=random.randint(2, 4)))
    lines = []
    for position, item in enumerate(chosen_items):
        qty = random.randint(1, 4) if item.price_cents < 300 else 1
        lines.append(
            OrderLine(
                position=position,
                item_id=item.id,
                name_snapshot=item.name,
                unit_price_cents=item.price_cents,
                age_restricted=item.age_restricted,
                qty=qty,
                accepted_qty=qty,
            )
        )
    return lines


def _build_order(
    random: Random,
    customer: User,
    vehicle: StoredVehicle,
    items: Sequence[Item],
    submitted_at: datetime,
    status: OrderStatus,
) -> Order:
    is_card_order = random.random() < 0.6
    order = Order(
        id=uuid4(),
        number="".join(random.choices(ORDER_NUMBER_ALPHABET, k=ORDER_NUMBER_LENGTH)),
        idempotency_key=str(uuid4()),
        customer_id=customer.id,
        shop_id=items[0].shop_id,
        status=status,
        lines=_choose_lines(random, items),
        payment_method=PaymentMethod.CARD_IN_APP if is_card_order else PaymentMethod.PAY_AT_CAR,
        payment_ref=str(uuid4()) if is_card_order else None,
        vehicle_snapshot=vehicle,
        submitted_at=submitted_at,
        expires_at=submitted_at + ANSWER_TIMEOUT,
    )
    order.total_cents = sum(line.unit_price_cents * line.qty for line in order.lines)
    answered_at = submitted_at + timedelta(seconds=random.randint(20, 180))
    if status is OrderStatus.HANDED_OVER:
        order.payment_status = (
            PaymentStatus.CAPTURED if is_card_order else PaymentStatus.COLLECTED_AT_CAR
        )
        order.accepted_at = answered_at
        order.ready_at = answered_at + timedelta(minutes=random.randint(4, 12))
        order.arrived_at = order.ready_at + timedelta(minutes=random.randint(2, 20))
        order.handed_over_at = order.arrived_at + timedelta(seconds=random.randint(35, 170))
        order.closed_at = order.handed_over_at
    else:
        order.payment_status = PaymentStatus.RELEASED if is_card_order else PaymentStatus.NONE
        order.refuse_reason = "Rupture de stock" if status is OrderStatus.REFUSED else None
        order.closed_at = order.expires_at if status is OrderStatus.EXPIRED else answered_at
    return order


def _build_events(order: Order, merchant: User | None) -> list[OrderEvent]:
    times_by_kind = {
        OrderEventKind.SUBMITTED: order.submitted_at,
        OrderEventKind.ACCEPTED: order.accepted_at,
        OrderEventKind.READY: order.ready_at,
        OrderEventKind.ARRIVED: order.arrived_at,
        OrderEventKind(order.status): order.closed_at,
    }
    actor_ids = {
        OrderEventKind.SUBMITTED: order.customer_id,
        OrderEventKind.ARRIVED: order.customer_id,
        OrderEventKind.CANCELLED: order.customer_id,
        OrderEventKind.EXPIRED: None,
    }
    return [
        OrderEvent(
            order_id=order.id,
            kind=kind,
            actor_id=actor_ids.get(kind, merchant.id if merchant else None),
            created_at=created_at,
        )
        for kind, created_at in times_by_kind.items()
        if created_at
    ]


async def _list_items(session: AsyncSession, shop: Shop) -> Sequence[Item]:
    query = select(Item).where(Item.shop_id == shop.id, Item.available).order_by(Item.name)
    return (await session.scalars(query)).all()


async def _add_customers(
    session: AsyncSession, current_time: datetime
) -> list[tuple[User, StoredVehicle]]:
    """Add the shops' regular customers. They have no password, so nobody signs in as them."""
    customers = []
    for index, (first_name, last_name, vehicle) in enumerate(CUSTOMERS):
        customer = User(
            role=Role.CUSTOMER,
            first_name=first_name,
            last_name=last_name,
            phone=f"+3319900020{index}",
            email=f"habitue{index}@example.com",
            language=Language.FRENCH,
            created_at=current_time - timedelta(days=HISTORY_DAY_COUNT),
        )
        session.add(customer)
        customers.append((customer, vehicle))
    await session.flush()
    return customers


async def add_past_orders(session: AsyncSession, shops: list[Shop], current_time: datetime) -> None:
    """Run after the shops and the test logins are added. Does not commit."""
    random = Random(RANDOM_SEED)
    accounts = (await session.scalars(select(User))).all()
    test_customer = next(user for user in accounts if user.role == Role.CUSTOMER)
    merchants_by_shop_id = {user.shop_id: user for user in accounts if user.shop_id}
    customers = await _add_customers(session, current_time)

    orders = []
    for shop in shops:
        items = await _list_items(session, shop)
        for submitted_at in _iterate_history_times(random, shop, current_time):
            if shop is not shops[0] and random.random() > OTHER_SHOP_ORDER_SHARE:
                continue
            customer, vehicle = random.choice(customers)
            [status] = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
            orders.append(_build_order(random, customer, vehicle, items, submitted_at, status))
    for shop_index, age_days, status in TEST_CUSTOMER_ORDERS:
        shop = shops[shop_index]
        items = await _list_items(session, shop)
        submitted_at = _choose_time(random, shop, current_time - timedelta(days=age_days))
        orders.append(
            _build_order(random, test_customer, TEST_CUSTOMER_VEHICLE, items, submitted_at, status)
        )

    session.add_all(orders)
    await session.flush()
    for order in orders:
        session.add_all(_build_events(order, merchants_by_shop_id.get(order.shop_id)))
