from uuid import UUID

from fastapi import APIRouter

from auvolant.accounts import erasure, export, profile, saved_vehicles
from auvolant.accounts.schemas import (
    ChangePasswordRequest,
    DataExportResponse,
    DeleteAccountRequest,
    UpdateProfileRequest,
)
from auvolant.auth.dependencies import AnyCaller, CustomerCaller
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.users.schemas import UserResponse, VehicleRequest
from auvolant.users.service import get_user_response

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(caller: AnyCaller, session: ReadSession) -> UserResponse:
    return await get_user_response(session, caller.user_id)


@router.patch("")
async def update_profile(
    body: UpdateProfileRequest, caller: AnyCaller, session: WriteSession
) -> UserResponse:
    return await profile.update_profile(session, caller.user_id, body)


@router.delete("", status_code=204)
async def delete_account(
    body: DeleteAccountRequest, caller: AnyCaller, session: WriteSession, context: Context
) -> None:
    """Erase every personal field. An active order is a 409."""
    await erasure.delete_account(session, context, caller, body.password)


@router.get("/export")
async def export_user_data(
    caller: AnyCaller, session: ReadSession, context: Context
) -> DataExportResponse:
    return await export.export_user_data(session, caller, context.get_current_time())


@router.post("/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, caller: AnyCaller, session: WriteSession, context: Context
) -> None:
    """Set a new password, and revoke the tokens of the account's other devices."""
    await profile.change_password(session, context, caller, body)


@router.put("/vehicle")
async def save_last_used_vehicle(
    body: VehicleRequest, caller: CustomerCaller, session: WriteSession, context: Context
) -> UserResponse:
    """Add or update the vehicle with this plate, and make it the preselected one.

    When the list is full, a new plate replaces the least recently used vehicle.
    """
    return await saved_vehicles.save_last_used_vehicle(
        session, caller.user_id, body, context.get_current_time()
    )


@router.post("/vehicles", status_code=201)
async def add_vehicle(
    body: VehicleRequest, caller: CustomerCaller, session: WriteSession, context: Context
) -> UserResponse:
    """Add a vehicle and make it the preselected one. A full list is a 409."""
    return await saved_vehicles.add_vehicle(
        session, caller.user_id, body, context.get_current_time()
    )


@router.put("/vehicles/{id}")
async def update_vehicle(
    id: UUID, body: VehicleRequest, caller: CustomerCaller, session: WriteSession
) -> UserResponse:
    return await saved_vehicles.update_vehicle(session, caller.user_id, id, body)


@router.delete("/vehicles/{id}")
async def delete_vehicle(id: UUID, caller: CustomerCaller, session: WriteSession) -> UserResponse:
    return await saved_vehicles.delete_vehicle(session, caller.user_id, id)
