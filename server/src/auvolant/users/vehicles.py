from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.users.models import Vehicle
from auvolant.users.schemas import VehicleRequest

MAX_VEHICLE_COUNT = 10


async def list_vehicles(session: AsyncSession, user_id: UUID) -> list[Vehicle]:
    """Return the vehicles of `user_id`, last used first."""
    vehicles = await session.scalars(
        select(Vehicle)
        .where(Vehicle.user_id == user_id)
        .order_by(Vehicle.last_used_at.desc())
        .limit(MAX_VEHICLE_COUNT)
    )
    return list(vehicles)


async def record_vehicle_use(
    session: AsyncSession, user_id: UUID, vehicle: VehicleRequest, current_time: datetime
) -> None:
    """Make `vehicle` the user's last used one, adding it if its plate is new. Does not commit."""
    values = {
        "colour": vehicle.colour,
        "model": vehicle.model or None,
        "last_used_at": current_time,
    }
    await session.execute(
        insert(Vehicle)
        .values(user_id=user_id, plate=vehicle.plate, **values)
        .on_conflict_do_update(index_elements=[Vehicle.user_id, Vehicle.plate], set_=values)
    )
