from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.adapters.email_sender import EmailDeliveryError
from auvolant.auth.codes import generate_code, hash_code, hash_with_secret, verify_code
from auvolant.auth.models import PasswordResetCode
from auvolant.auth.password_reset_email import build_password_reset_email
from auvolant.auth.passwords import hash_password
from auvolant.auth.rate_limits import RateLimit, count_attempt
from auvolant.auth.schemas import AuthResponse, ResetPasswordRequest
from auvolant.auth.service import build_auth_response
from auvolant.auth.sessions import revoke_user_sessions
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError
from auvolant.users.models import User

CODE_LIFETIME_MINUTES = 30
MAX_CODE_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


class InvalidResetCodeError(InvalidFieldError):
    """One answer for every cause, so that it does not reveal whether the account exists."""

    def __init__(self) -> None:
        super().__init__("code", "invalid_code", "code is incorrect, expired or already used")


async def _lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )


async def count_reset_request(context: ServerContext, email: str, client_address: str) -> None:
    key = f"reset-email:{client_address}:{email}"
    await count_attempt(context, RateLimit(key, context.settings.auth_attempts_per_account))


async def send_reset_code(context: ServerContext, email: str, client_address: str) -> None:
    """Email a code if `email` has an account. It replaces the last code of `client_address`."""
    code = generate_code()
    async with context.database.create_session() as session:
        user = await _lock_user_by_email(session, email)
        if user is None:
            return
        await session.merge(
            PasswordResetCode(
                user_id=user.id,
                requester_address_hash=hash_with_secret(client_address, context.settings),
                code_hash=hash_code(code, context.settings),
                requester_attempt_count=0,
                other_attempt_count=0,
                expires_at=context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
        await session.commit()
    try:
        await context.adapters.email_sender.send(
            build_password_reset_email(email, user.language, code, CODE_LIFETIME_MINUTES)
        )
    except EmailDeliveryError as error:
        logger.warning("reset_email_failed", user_id=str(user.id), error=str(error))


def _count_code_attempt(stored_code: PasswordResetCode, address_hash: str) -> int:
    if stored_code.requester_address_hash == address_hash:
        stored_code.requester_attempt_count += 1
        return stored_code.requester_attempt_count
    stored_code.other_attempt_count += 1
    return stored_code.other_attempt_count


async def _verify_reset_code(
    session: AsyncSession, context: ServerContext, user_id: UUID, code: str, client_address: str
) -> bool:
    """Try `code` against each unexpired code of the user, counting the attempt. Does not commit."""
    address_hash = hash_with_secret(client_address, context.settings)
    stored_codes = await session.scalars(
        select(PasswordResetCode).where(
            PasswordResetCode.user_id == user_id,
            PasswordResetCode.expires_at > context.get_current_time(),
        )
    )
    for stored_code in stored_codes:
        is_within_limit = _count_code_attempt(stored_code, address_hash) <= MAX_CODE_ATTEMPT_COUNT
        if is_within_limit and verify_code(code, stored_code.code_hash, context.settings):
            return True
    return False


async def replace_password(
    session: AsyncSession,
    user: User,
    password_hash: str | None,
    *,
    except_session_id: UUID | None = None,
) -> None:
    """Set the hash of a locked `user`, and revoke its tokens and reset codes. Does not commit."""
    user.password_hash = password_hash
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    await revoke_user_sessions(session, user.id, except_session_id=except_session_id)


async def reset_password(
    session: AsyncSession,
    context: ServerContext,
    request: ResetPasswordRequest,
    client_address: str,
) -> AuthResponse:
    # Hash first: bcrypt then runs with no lock held, and for known and unknown emails alike.
    password_hash = await hash_password(request.password, context.settings.password_hash_rounds)
    user = await _lock_user_by_email(session, request.email)
    if user is None:
        raise InvalidResetCodeError
    if not await _verify_reset_code(session, context, user.id, request.code, client_address):
        await session.commit()
        raise InvalidResetCodeError
    await replace_password(session, user, password_hash)
    response = await build_auth_response(session, context, user)
    await session.commit()
    return response


async def delete_expired_reset_codes(context: ServerContext) -> None:
    async with context.database.engine.begin() as connection:
        await connection.execute(
            delete(PasswordResetCode).where(
                PasswordResetCode.expires_at <= context.get_current_time()
            )
        )
