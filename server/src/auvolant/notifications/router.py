from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from auvolant.auth.dependencies import AnyCaller
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.notifications import inbox, push_tokens
from auvolant.notifications.schemas import NotificationListResponse, PushTokenRequest

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    caller: AnyCaller,
    session: ReadSession,
    context: Context,
    pending: Annotated[
        bool, Query(description="Only recent, unacknowledged and still current ones.")
    ] = False,
) -> NotificationListResponse:
    return NotificationListResponse(
        items=await inbox.list_notifications(
            session, caller, context.get_current_time(), pending_only=pending
        )
    )


@router.post("/notifications/{id}/acknowledge", status_code=204)
async def acknowledge_notification(
    id: UUID, caller: AnyCaller, session: WriteSession, context: Context
) -> None:
    await inbox.acknowledge_notification(session, caller, id, context.get_current_time())


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushTokenRequest, caller: AnyCaller, session: WriteSession
) -> None:
    await push_tokens.register_push_token(session, caller.session_id, body)


@router.delete("/me/push-token", status_code=204)
async def remove_push_token(caller: AnyCaller, session: WriteSession) -> None:
    await push_tokens.remove_push_token(session, caller.session_id)
