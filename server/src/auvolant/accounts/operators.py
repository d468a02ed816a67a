"""Operator accounts, which only the command line creates."""

from auvolant.adapters.clock import SystemClock
from auvolant.auth.passwords import hash_password
from auvolant.auth.schemas import NewPassword
from auvolant.config import DEFAULT_PASSWORD_HASH_ROUNDS
from auvolant.database import Database
from auvolant.schemas import RequestModel
from auvolant.users.models import Language, Role, User
from auvolant.users.schemas import EmailAddress, PersonName
from auvolant.users.service import add_user


class OperatorDetails(RequestModel):
    email: EmailAddress
    first_name: PersonName
    last_name: PersonName
    password: NewPassword
    language: Language


async def create_operator(database_url: str, details: OperatorDetails) -> None:
    user = User(
        role=Role.OPERATOR,
        last_name=details.last_name,
        first_name=details.first_name,
        email=details.email,
        password_hash=await hash_password(details.password, DEFAULT_PASSWORD_HASH_ROUNDS),
        language=details.language,
        created_at=SystemClock().get_current_time(),
    )
    database = Database(database_url)
    try:
        async with database.create_session() as session:
            await add_user(session, user)
            await session.commit()
    finally:
        await database.close_connections()
