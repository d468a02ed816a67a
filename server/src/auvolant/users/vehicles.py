from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.users.models import Vehicle
from auvolant.users.schemas import MAX_VEHICLE_COUNT, VehicleRequest

_LEAST_RECENTLY_USED_IDS = (
    select(Vehicle.id)
    .where(Vehicle.user_id == bindparam("owner_id"), Vehicle.plate != bindparam("used_plate"))
    .order_by(Vehicle.last_used_at.desc())
    .offset(MAX_VEHICLE_COUNT - 1)
)
_USED_VALUES = {
    "colour": bindparam("used_colour", type_=Vehicle.colour.type),
    "model": bindparam("used_model", type_=Vehicle.model.type),
    "last_used_at": bindparam("used_at", type_=Vehicle.last_used_at.type),
}
# One statement, because every order placement runs it.
_RECORD_USE_STATEMENT = (
    insert(Vehicle)
    .values(
        id=func.gen_random_uuid(),
        user_id=bindparam("owner_id"),
        plate=bindparam("used_plate"),
        **_USED_VALUES,
    )
    .on_conflict_do_update(index_elements=[Vehicle.user_id, Vehicle.plate], set_=_USED_VALUES)
    .add_cte(delete(Vehicle).where(Vehicle.id.in_(_LEAST_RECENTLY_USED_IDS)).cte("evicted"))
)


async def list_vehicles(session: AsyncSession, user_id: UUID) -> list[Vehicle]:
    """Return the vehicles of `user_id`, last used first."""
    vehicles = await session.scalars(
        select(Vehicle)
        .where(Vehicle.user_id == user_id)
        .order_by(Vehicle.last_used_at.desc(), Vehicle.plate)
        .limit(MAX_VEHICLE_COUNT)
    )
    return list(vehicles)


async def record_vehicle_use(
    session: AsyncSession, user_id: UUID, vehicle: VehicleRequest, current_time: datetime
) -> None:
    """Make `vehicle` the user's last used one, adding it if its plate is new. Does not commit.

    At `MAX_VEHICLE_COUNT`, a new plate replaces the least recently used one, so that an order is
    never refused for its vehicle.
    """
    connection = await session.connection()
    await connection.execute(
        _RECORD_USE_STATEMENT,
        {
            "owner_id": user_id,
            "used_plate": vehicle.plate,
            "used_colour": vehicle.colour,
            "used_model": vehicle.model or None,
            "used_at": current_time,
        },
    )
