"""Edits of a customer's vehicles. Each returns the user with the resulting list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.errors import ConflictError, InvalidFieldError, NotFoundError
from auvolant.users.models import Vehicle
from auvolant.users.schemas import MAX_VEHICLE_COUNT, UserResponse, VehicleRequest
from auvolant.users.service import get_user_response, lock_user
from auvolant.users.vehicles import list_vehicles, record_vehicle_use


class VehicleLimitError(ConflictError):
    code = "vehicle_limit_reached"


async def _lock_vehicles(session: AsyncSession, user_id: UUID) -> list[Vehicle]:
    await lock_user(session, user_id)
    return await list_vehicles(session, user_id)


def _get_vehicle(vehicles: list[Vehicle], vehicle_id: UUID) -> Vehicle:
    for vehicle in vehicles:
        if vehicle.id == vehicle_id:
            return vehicle
    raise NotFoundError(f"The caller has no vehicle with id={vehicle_id}")


def _require_unused_plate(vehicles: list[Vehicle], plate: str) -> None:
    if any(vehicle.plate == plate for vehicle in vehicles):
        raise InvalidFieldError("plate", "plate_taken", "Another saved vehicle has this plate")


async def save_last_used_vehicle(
    session: AsyncSession, user_id: UUID, request: VehicleRequest, current_time: datetime
) -> UserResponse:
    await lock_user(session, user_id)
    await record_vehicle_use(session, user_id, request, current_time)
    response = await get_user_response(session, user_id)
    await session.commit()
    return response


async def add_vehicle(
    session: AsyncSession, user_id: UUID, request: VehicleRequest, current_time: datetime
) -> UserResponse:
    vehicles = await _lock_vehicles(session, user_id)
    _require_unused_plate(vehicles, request.plate)
    if len(vehicles) >= MAX_VEHICLE_COUNT:
        raise VehicleLimitError(f"An account holds at most {MAX_VEHICLE_COUNT} vehicles")
    return await save_last_used_vehicle(session, user_id, request, current_time)


async def update_vehicle(
    session: AsyncSession, user_id: UUID, vehicle_id: UUID, request: VehicleRequest
) -> UserResponse:
    vehicles = await _lock_vehicles(session, user_id)
    vehicle = _get_vehicle(vehicles, vehicle_id)
    if request.plate != vehicle.plate:
        _require_unused_plate(vehicles, request.plate)
    vehicle.plate = request.plate
    vehicle.colour = request.colour
    vehicle.model = request.model or None
    response = await get_user_response(session, user_id)
    await session.commit()
    return response


async def delete_vehicle(session: AsyncSession, user_id: UUID, vehicle_id: UUID) -> UserResponse:
    await session.delete(_get_vehicle(await _lock_vehicles(session, user_id), vehicle_id))
    response = await get_user_response(session, user_id)
    await session.commit()
    return response
