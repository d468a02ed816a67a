"""Copies a customer's vehicle into the form that an order keeps."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.orders.models import StoredVehicle
from auvolant.users.models import Vehicle
from auvolant.users.schemas import VehicleRequest
from auvolant.users.vehicles import list_vehicles, record_vehicle_use


def _build_snapshot(vehicle: Vehicle | VehicleRequest) -> StoredVehicle:
    return StoredVehicle(plate=vehicle.plate, colour=vehicle.colour, model=vehicle.model or None)


async def use_vehicle(
    session: AsyncSession, customer_id: UUID, vehicle: VehicleRequest, current_time: datetime
) -> StoredVehicle:
    """Remember `vehicle` as the customer's last one, and return its snapshot. Does not commit."""
    await record_vehicle_use(session, customer_id, vehicle, current_time)
    return _build_snapshot(vehicle)


async def find_last_vehicle(session: AsyncSession, customer_id: UUID) -> StoredVehicle | None:
    vehicles = await list_vehicles(session, customer_id)
    return _build_snapshot(vehicles[0]) if vehicles else None
