"""Bearer tokens. Each names an `AuthSession` row, so revocation takes effect at once."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.auth.models import AuthSession
from auvolant.config import Settings
from auvolant.context import ServerContext
from auvolant.errors import UnauthorizedError
from auvolant.events.messages import EventType, publish_event
from auvolant.users.models import Language, Role, User

JWT_ALGORITHM = "HS256"
# Counted from the last use, so that a device in regular use stays signed in.
IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(days=1)

_CALLER_QUERY = (
    select(User.id, User.role, User.shop_id, User.language, AuthSession.last_used_at)
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True, slots=True)
class Caller:
    """The authenticated user of a request."""

    user_id: UUID
    session_id: UUID
    role: Role
    shop_id: UUID | None
    language: Language


def _load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), JWT_ALGORITHM)


def issue_token(
    session: AsyncSession, user_id: UUID, settings: Settings, current_time: datetime
) -> str:
    """Add a sign-in session without committing, and return its bearer token."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user_id, created_at=current_time, last_used_at=current_time
    )
    session.add(auth_session)
    return jwt.encode(
        {"sid": str(auth_session.id)}, _load_signing_key(settings.jwt_secret), JWT_ALGORITHM
    )


# A token's signature never changes. Its revocation is checked in the database on every request.
@lru_cache(maxsize=10_000)
def _decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, _load_signing_key(secret), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["sid"])


async def authenticate_token(context: ServerContext, token: str) -> Caller:
    session_id = _decode_session_id(token, context.settings.jwt_secret)
    current_time = context.get_current_time()
    async with context.database.read_engine.connect() as connection:
        row = (await connection.execute(_CALLER_QUERY, {"session_id": session_id})).first()
        if row is None or current_time - row.last_used_at > IDLE_TIMEOUT:
            raise UnauthorizedError("The bearer token is revoked or expired")
        if current_time - row.last_used_at > LAST_USE_RESOLUTION:
            await connection.execute(
                update(AuthSession)
                .where(AuthSession.id == session_id)
                .values(last_used_at=current_time)
            )
    return Caller(row.id, session_id, row.role, row.shop_id, row.language)


async def _revoke_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    session_ids = await session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    for session_id in session_ids.all():
        await publish_event(session, EventType.SESSION_REVOKED, session_id, [session_id])


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    """Revoke one token and end its event streams. Does not commit."""
    await _revoke_sessions(session, AuthSession.id == session_id)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    """Revoke the tokens of `user_id` and end their event streams. Does not commit."""
    await _revoke_sessions(
        session, AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(except_session_id)
    )


async def delete_expired_sessions(context: ServerContext) -> None:
    async with context.database.create_session() as session:
        await _revoke_sessions(
            session, AuthSession.last_used_at < context.get_current_time() - IDLE_TIMEOUT
        )
        await session.commit()
