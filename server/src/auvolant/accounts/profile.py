from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.accounts.schemas import ChangePasswordRequest, UpdateProfileRequest
from auvolant.auth.password_reset import replace_password
from auvolant.auth.passwords import hash_password, verify_password_within_limit
from auvolant.auth.sessions import Caller
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError
from auvolant.users.models import User
from auvolant.users.schemas import UserResponse
from auvolant.users.service import get_user_response, lock_user


class WrongPasswordError(InvalidFieldError):
    """Not a 401, which tells the app that its token is no longer valid."""

    def __init__(self, field: str) -> None:
        super().__init__(field, "wrong_password", f"{field} is not the account's password")


async def update_profile(
    session: AsyncSession, user_id: UUID, request: UpdateProfileRequest
) -> UserResponse:
    user = await lock_user(session, user_id)
    for name, value in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    response = await get_user_response(session, user_id)
    await session.commit()
    return response


async def lock_user_with_password(
    session: AsyncSession, context: ServerContext, caller: Caller, password: str, field: str
) -> User:
    """Lock the caller's row if `password` is correct, or raise an error on `field`."""
    verified_hash = (await session.get_one(User, caller.user_id)).password_hash
    # Return the connection to the pool while bcrypt runs.
    await session.commit()
    rate_limit_key = f"current-password:{caller.session_id}"
    if not await verify_password_within_limit(context, password, verified_hash, rate_limit_key):
        raise WrongPasswordError(field)
    user = await lock_user(session, caller.user_id)
    # A reset during the check wins over a request that knows only the old password.
    if user.password_hash != verified_hash:
        raise WrongPasswordError(field)
    return user


async def change_password(
    session: AsyncSession, context: ServerContext, caller: Caller, request: ChangePasswordRequest
) -> None:
    password_hash = await hash_password(request.new_password, context.settings.password_hash_rounds)
    user = await lock_user_with_password(
        session, context, caller, request.current_password, "currentPassword"
    )
    await replace_password(session, user, password_hash, except_session_id=caller.session_id)
    await session.commit()
