from fastapi import APIRouter, BackgroundTasks, Depends

from auvolant.auth import password_reset, service
from auvolant.auth.dependencies import (
    AnyCaller,
    ClientAddress,
    RequestLanguage,
    limit_requests_per_address,
)
from auvolant.auth.schemas import (
    AuthResponse,
    ForgotPasswordRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignUpRequest,
)
from auvolant.dependencies import Context, WriteSession
from auvolant.errors import ErrorResponse

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[Depends(limit_requests_per_address)])
async def sign_up(
    body: SignUpRequest, language: RequestLanguage, session: WriteSession, context: Context
) -> AuthResponse:
    return await service.register_user(session, context, body, language)


@router.post(
    "/signin",
    responses={401: {"model": ErrorResponse, "description": "The credentials are incorrect."}},
    dependencies=[Depends(limit_requests_per_address)],
)
async def sign_in(
    body: SignInRequest, client_address: ClientAddress, session: WriteSession, context: Context
) -> AuthResponse:
    return await service.sign_in_user(session, context, body, client_address)


@router.post("/signout", status_code=204)
async def sign_out(caller: AnyCaller, session: WriteSession) -> None:
    await service.sign_out_caller(session, caller)


@router.post("/forgot", status_code=204, dependencies=[Depends(limit_requests_per_address)])
async def request_password_reset(
    body: ForgotPasswordRequest,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    context: Context,
) -> None:
    """Email a reset code. The answer is the same whether or not the account exists."""
    await password_reset.count_reset_request(context, body.email, client_address)
    # The lookup and the SMTP exchange follow the response, so that its timing reveals nothing.
    background_tasks.add_task(password_reset.send_reset_code, context, body.email, client_address)


@router.post("/reset", dependencies=[Depends(limit_requests_per_address)])
async def reset_password(
    body: ResetPasswordRequest,
    client_address: ClientAddress,
    session: WriteSession,
    context: Context,
) -> AuthResponse:
    """Set a new password, revoke every token of the account, and sign this device in."""
    return await password_reset.reset_password(session, context, body, client_address)
