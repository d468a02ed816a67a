"""Fills an empty database with the test logins, and the shops of `town/` with their staff."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.passwords import hash_password
from auvolant.catalogue.models import Category, Item
from auvolant.database import Database
from auvolant.shops.models import Shop
from auvolant.users.models import Language, Role, User, Vehicle
from dev.seed_orders import HISTORY_DAY_COUNT, add_past_orders
from dev.settings import DevSettings

DEV_DIRECTORY = Path(__file__).parent
NAMES_BY_ROLE = {
    Role.CUSTOMER: ("Camille", "Martin"),
    Role.OPERATOR: ("Alex", "Bernard"),
}
# One for each shop, in the order of `town/`.
MERCHANT_NAMES = [
    ("Dominique", "Garnier"),
    ("Samira", "Haddad"),
    ("Claire", "Fontaine"),
    ("Julien", "Morel"),
    ("Antoine", "Perrin"),
    ("Lucie", "Marchand"),
    ("Yann", "Guillou"),
    ("Nadia", "Costa"),
]


class DevAccount(BaseModel):
    role: Role
    email: str
    password: str


def load_accounts(settings: DevSettings) -> list[DevAccount]:
    accounts = TypeAdapter(list[DevAccount]).validate_json(
        (DEV_DIRECTORY / "accounts.json").read_bytes()
    )
    if settings.dev_seed == "operator":
        return [account for account in accounts if account.role == Role.OPERATOR]
    return accounts


def _load_town() -> list[dict[str, Any]]:
    return [json.loads(path.read_bytes()) for path in sorted(DEV_DIRECTORY.glob("town/*.json"))]


def _convert_keys(values: dict[str, Any]) -> dict[str, Any]:
    return {to_snake(key): value for key, value in values.items()}


async def _add_shop(
    session: AsyncSession, shop_values: dict[str, Any], current_time: datetime
) -> Shop:
    categories = shop_values.pop("categories")
    shop = Shop(
        **_convert_keys(shop_values),
        created_at=current_time - timedelta(days=HISTORY_DAY_COUNT),
        prices_updated_at=current_time,
        board_seen_at=current_time,
    )
    session.add(shop)
    await session.flush()
    for category_index, category_values in enumerate(categories):
        category = Category(
            id=uuid4(), shop_id=shop.id, name=category_values["name"], sort=category_index
        )
        session.add(category)
        await session.flush()
        session.add_all(
            Item(
                **_convert_keys(item_values),
                shop_id=shop.id,
                category_id=category.id,
                sort=item_index,
            )
            for item_index, item_values in enumerate(category_values["items"])
        )
    return shop


async def _add_accounts(
    session: AsyncSession, settings: DevSettings, shops: list[Shop], current_time: datetime
) -> None:
    """Add the test logins, and a merchant with no password to each shop that has no login.

    The nth merchant login works in the nth shop.
    """
    unstaffed_shops = zip(shops, MERCHANT_NAMES, strict=False)
    for account in load_accounts(settings):
        if account.role == Role.MERCHANT:
            shop, (first_name, last_name) = next(unstaffed_shops)
            shop_id = shop.id
        else:
            first_name, last_name = NAMES_BY_ROLE[account.role]
            shop_id = None
        user = User(
            role=account.role,
            first_name=first_name,
            last_name=last_name,
            phone="+33199000123",
            email=account.email,
            password_hash=await hash_password(account.password, settings.password_hash_rounds),
            language=Language.ENGLISH,
            shop_id=shop_id,
            created_at=current_time,
        )
        session.add(user)
        await session.flush()
        if account.role == Role.CUSTOMER:
            session.add(
                Vehicle(
                    user_id=user.id,
                    plate="AB-123-CD",
                    colour="blue",
                    model="Clio",
                    last_used_at=current_time,
                )
            )
    session.add_all(
        User(
            role=Role.MERCHANT,
            first_name=first_name,
            last_name=last_name,
            phone=shop.phone,
            email=f"{first_name}.{last_name}@example.com".lower(),
            language=Language.FRENCH,
            shop_id=shop.id,
            created_at=shop.created_at,
        )
        for shop, (first_name, last_name) in unstaffed_shops
    )
    await session.flush()


async def seed_empty_database(settings: DevSettings) -> None:
    database = Database(settings.database_url)
    current_time = datetime.now(UTC)
    town = _load_town() if settings.dev_seed == "town" else []
    async with database.create_session() as session:
        if not await session.scalar(select(exists(User))):
            shops = [await _add_shop(session, shop_values, current_time) for shop_values in town]
            await _add_accounts(session, settings, shops, current_time)
            if shops:
                await add_past_orders(session, shops, current_time)
            await session.commit()
    await database.close_connections()
