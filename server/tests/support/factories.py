from uuid import uuid4

from auvolant.auth.passwords import hash_password
from auvolant.auth.sessions import issue_token
from auvolant.catalogue.models import Category, Item
from auvolant.shops.models import Shop
from auvolant.users.models import Language, Role, User, Vehicle

PASSWORD = "correct1horse"
ALWAYS_OPEN_HOURS = [{"day": day, "open": "00:00", "close": "00:00"} for day in range(7)]


class Factory:
    """Commits rows with valid defaults. Keyword arguments override columns."""

    def __init__(self, context):
        self._context = context

    async def save(self, row):
        async with self._context.database.create_session() as session:
            session.add(row)
            await session.commit()
        return row

    async def update(self, row, **values):
        for name, value in values.items():
            setattr(row, name, value)
        return await self.save(row)

    async def reload(self, row):
        async with self._context.database.create_read_session() as session:
            return await session.get(type(row), row.id)

    async def create_shop(self, **values):
        defaults = {
            "name": "Maison Garnier",
            "category": "bakery",
            "address": "12 rue de la Roquette, 75011 Paris",
            "lat": 48.8541,
            "lng": 2.3709,
            "hours": ALWAYS_OPEN_HOURS,
            "created_at": self._context.get_current_time(),
        }
        return await self.save(Shop(**defaults | values))

    async def create_category(self, shop, **values):
        return await self.save(
            Category(**{"shop_id": shop.id, "name": "Pains", "sort": 0} | values)
        )

    async def create_item(self, category, **values):
        defaults = {
            "shop_id": category.shop_id,
            "category_id": category.id,
            "name": "Pain de campagne",
            "price_cents": 450,
        }
        return await self.save(Item(**defaults | values))

    async def create_user(self, role=Role.CUSTOMER, **values):
        defaults = {
            "role": role,
            "first_name": "Camille",
            "last_name": "Martin",
            "phone": "+33199001234",
            "email": f"{role}-{uuid4().hex[:8]}@example.com",
            "password_hash": await hash_password(
                PASSWORD, self._context.settings.password_hash_rounds
            ),
            "language": Language.ENGLISH,
            "created_at": self._context.get_current_time(),
        }
        return await self.save(User(**defaults | values))

    async def create_merchant(self, shop, **values):
        return await self.create_user(
            Role.MERCHANT, **{"shop_id": shop.id, "first_name": "Louis"} | values
        )

    async def create_vehicle(self, user, **values):
        defaults = {
            "user_id": user.id,
            "plate": "AB-123-CD",
            "colour": "blue",
            "last_used_at": self._context.get_current_time(),
        }
        return await self.save(Vehicle(**defaults | values))

    async def create_token(self, user):
        async with self._context.database.create_session() as session:
            token = issue_token(
                session, user.id, self._context.settings, self._context.get_current_time()
            )
            await session.commit()
        return token
