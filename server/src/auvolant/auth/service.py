from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.passwords import hash_password, verify_password_within_limit
from auvolant.auth.schemas import AuthResponse, SignInRequest, SignUpRequest
from auvolant.auth.sessions import Caller, issue_token, revoke_session
from auvolant.context import ServerContext
from auvolant.errors import UnauthorizedError
from auvolant.users.models import Language, Role, User
from auvolant.users.service import add_user, find_user_by_email, get_user_response


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


async def build_auth_response(
    session: AsyncSession, context: ServerContext, user: User
) -> AuthResponse:
    """Issue a token for `user`. Does not commit."""
    token = issue_token(session, user.id, context.settings, context.get_current_time())
    return AuthResponse(token=token, user=await get_user_response(session, user.id))


async def register_user(
    session: AsyncSession,
    context: ServerContext,
    request: SignUpRequest,
    language: Language,
    shop_id: UUID | None = None,
) -> AuthResponse:
    """Create a customer, or a member of the staff of `shop_id`, and sign them in."""
    user = User(
        role=Role.MERCHANT if shop_id else Role.CUSTOMER,
        shop_id=shop_id,
        last_name=request.last_name,
        first_name=request.first_name,
        phone=request.phone,
        email=request.email,
        password_hash=await hash_password(request.password, context.settings.password_hash_rounds),
        language=language,
        created_at=context.get_current_time(),
    )
    await add_user(session, user)
    response = await build_auth_response(session, context, user)
    await session.commit()
    return response


async def sign_in_user(
    session: AsyncSession, context: ServerContext, request: SignInRequest, client_address: str
) -> AuthResponse:
    invalid_credentials_error = InvalidCredentialsError("The email or the password is incorrect")
    user = await find_user_by_email(session, request.email)
    # Return the connection to the pool while bcrypt runs.
    await session.commit()
    verified_hash = user.password_hash if user else None
    # The key includes the address, so that a stranger's failures do not lock the owner out.
    is_correct = await verify_password_within_limit(
        context, request.password, verified_hash, f"sign-in:{client_address}:{request.email}"
    )
    if user is None or not is_correct:
        raise invalid_credentials_error
    # A password change or an erasure during the check must not leave a valid token behind.
    await session.refresh(user, with_for_update={"key_share": True})
    if user.password_hash != verified_hash:
        raise invalid_credentials_error
    user.language = request.language or user.language
    response = await build_auth_response(session, context, user)
    await session.commit()
    return response


async def sign_out_caller(session: AsyncSession, caller: Caller) -> None:
    await revoke_session(session, caller.session_id)
    await session.commit()
