import secrets

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.orders.models import Order

# Without 0, 1, I, L and O, which are misread, and without B, S and Z, which look like 8, 5 and 2.
ORDER_NUMBER_ALPHABET = "23456789ACDEFGHJKMNPQRTUVWXY"
ORDER_NUMBER_LENGTH = 6

_ORDER_ID_QUERY = select(Order.id).where(Order.number == bindparam("number"))


def generate_order_number() -> str:
    return "".join(secrets.choice(ORDER_NUMBER_ALPHABET) for _ in range(ORDER_NUMBER_LENGTH))


async def find_unused_order_number(session: AsyncSession) -> str:
    while True:
        number = generate_order_number()
        if await session.scalar(_ORDER_ID_QUERY, {"number": number}) is None:
            return number
