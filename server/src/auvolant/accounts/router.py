from fastapi import APIRouter

from auvolant.auth.dependencies import AnyCaller
from auvolant.dependencies import ReadSession
from auvolant.users.schemas import UserResponse
from auvolant.users.service import get_user_response

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(caller: AnyCaller, session: ReadSession) -> UserResponse:
    return await get_user_response(session, caller.user_id)
