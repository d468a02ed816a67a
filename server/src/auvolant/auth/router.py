from fastapi import APIRouter

from auvolant.auth import service
from auvolant.auth.dependencies import AnyCaller, RequestLanguage
from auvolant.auth.schemas import AuthResponse, SignInRequest, SignUpRequest
from auvolant.dependencies import Context, WriteSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(
    body: SignUpRequest, language: RequestLanguage, session: WriteSession, context: Context
) -> AuthResponse:
    return await service.sign_up_customer(session, context, body, language)


@router.post("/signin")
async def sign_in(body: SignInRequest, session: WriteSession, context: Context) -> AuthResponse:
    return await service.sign_in_user(session, context, body)


@router.post("/signout", status_code=204)
async def sign_out(caller: AnyCaller, session: WriteSession) -> None:
    await service.sign_out_caller(session, caller)
