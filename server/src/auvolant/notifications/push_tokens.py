"""Device tokens, stored for the `PushSender` that the PUSH_SENDER setting names."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.models import AuthSession
from auvolant.notifications.schemas import PushTokenRequest

_CLEAR_TOKEN = update(AuthSession).values(push_token=None, push_platform=None)


async def register_push_token(
    session: AsyncSession, session_id: UUID, request: PushTokenRequest
) -> None:
    # Serializes concurrent registrations of one token, which would violate its unique index.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(request.token))))
    # A device whose last sign-out was offline still has its token on the earlier account.
    await session.execute(_CLEAR_TOKEN.where(AuthSession.push_token == request.token))
    await session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(push_token=request.token, push_platform=request.platform)
    )
    await session.commit()


async def remove_push_token(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(_CLEAR_TOKEN.where(AuthSession.id == session_id))
    await session.commit()
