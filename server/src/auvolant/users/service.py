from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.errors import ConflictError, FieldError, UnauthorizedError
from auvolant.users.models import User
from auvolant.users.schemas import UserResponse, VehicleResponse
from auvolant.users.vehicles import list_vehicles


class EmailTakenError(ConflictError):
    code = "email_taken"

    def __init__(self) -> None:
        message = "An account with this email already exists"
        super().__init__(
            message, fields=[FieldError(field="email", code=self.code, message=message)]
        )


async def add_user(session: AsyncSession, user: User) -> None:
    """Insert `user` without committing. The unique index decides between concurrent sign-ups."""
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error


def erase_identity(user: User, current_time: datetime) -> None:
    """Close the account and free its email. The row stays, because orders refer to it."""
    user.first_name = user.last_name = ""
    user.phone = user.email = user.password_hash = None
    user.shop_id = user.last_payment_method = None
    user.deleted_at = current_time


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


def _require_open_account(user: User) -> None:
    """The account can be deleted between the authentication of a request and its work."""
    if user.deleted_at is not None:
        raise UnauthorizedError(f"user_id={user.id} is deleted")


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's row, so that no write puts personal data back after an erasure."""
    user = await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    _require_open_account(user)
    return user


async def get_user_response(session: AsyncSession, user_id: UUID) -> UserResponse:
    user = await session.get_one(User, user_id)
    _require_open_account(user)
    response = UserResponse.model_validate(user)
    vehicles = await list_vehicles(session, user_id)
    response.vehicles = [VehicleResponse.model_validate(vehicle) for vehicle in vehicles]
    response.vehicle = response.vehicles[0] if vehicles else None
    return response
