from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.adapters.email_sender import EmailDeliveryError
from auvolant.admin.invitation_email import build_invitation_email
from auvolant.admin.models import Invitation
from auvolant.admin.schemas import AcceptInvitationRequest
from auvolant.auth.codes import generate_code, hash_code, verify_code
from auvolant.auth.schemas import AuthResponse
from auvolant.auth.service import register_user
from auvolant.context import ServerContext
from auvolant.errors import ConflictError, InvalidFieldError, NotFoundError, ServiceUnavailableError
from auvolant.shops.access import ShopNotFoundError
from auvolant.shops.models import Shop
from auvolant.users.models import Language, User
from auvolant.users.service import EmailTakenError, find_user_by_email

INVITATION_LIFETIME = timedelta(days=7)
MAX_FAILED_ATTEMPT_COUNT = 5
# Staff and pending invitations together.
MAX_TEAM_SIZE = 50


class AlreadyInvitedError(ConflictError):
    code = "already_invited"


class TeamFullError(ConflictError):
    code = "team_full"


class EmailNotSentError(ServiceUnavailableError):
    code = "email_not_sent"


class InvalidInvitationError(InvalidFieldError):
    """One answer for every cause, so that it does not reveal who was invited."""

    def __init__(self) -> None:
        super().__init__("code", "invalid_code", "code is incorrect, expired or already used")


async def send_invitation(
    session: AsyncSession, context: ServerContext, shop_id: UUID, email: str, language: Language
) -> Invitation:
    """Email a new code, which replaces any earlier code of that address."""
    shop = await session.get(Shop, shop_id)
    if shop is None:
        raise ShopNotFoundError(shop_id)
    await _require_invitable_email(session, context, shop_id, email)
    # Return the connection to the pool during the SMTP exchange.
    await session.commit()

    # The email goes first, so that a failed delivery changes nothing.
    code = generate_code()
    message = build_invitation_email(email, language, shop.name, code, INVITATION_LIFETIME.days)
    try:
        await context.adapters.email_sender.send(message)
    except EmailDeliveryError as error:
        raise EmailNotSentError("The invitation email could not be sent") from error

    current_time = context.get_current_time()
    values = {
        "shop_id": shop_id,
        "code_hash": hash_code(code, context.settings),
        "failed_attempt_count": 0,
        "sent_at": current_time,
        "expires_at": current_time + INVITATION_LIFETIME,
    }
    invitations = await session.scalars(
        insert(Invitation)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[Invitation.email], set_=values)
        .returning(Invitation)
    )
    await session.commit()
    return invitations.one()


async def _require_invitable_email(
    session: AsyncSession, context: ServerContext, shop_id: UUID, email: str
) -> None:
    if await find_user_by_email(session, email):
        raise EmailTakenError
    other_shop_id = await session.scalar(
        select(Invitation.shop_id).where(
            Invitation.email == email,
            Invitation.shop_id != shop_id,
            Invitation.expires_at > context.get_current_time(),
        )
    )
    if other_shop_id:
        raise AlreadyInvitedError(f"email has a pending invitation to shop_id={other_shop_id}")
    staff_count = select(func.count()).where(User.shop_id == shop_id).scalar_subquery()
    team_sizes = await session.scalars(
        select(staff_count + func.count()).where(
            Invitation.shop_id == shop_id, Invitation.email != email
        )
    )
    if team_sizes.one() >= MAX_TEAM_SIZE:
        raise TeamFullError(f"shop_id={shop_id} has {MAX_TEAM_SIZE} staff members and invitations")


async def resend_invitation(
    session: AsyncSession, context: ServerContext, invitation_id: UUID, language: Language
) -> Invitation:
    rows = await session.execute(
        select(Invitation.shop_id, Invitation.email).where(Invitation.id == invitation_id)
    )
    row = rows.first()
    if row is None:
        raise NotFoundError(f"No invitation has id={invitation_id}")
    return await send_invitation(session, context, row.shop_id, row.email, language)


async def revoke_invitation(session: AsyncSession, invitation_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Invitation).where(Invitation.id == invitation_id).returning(Invitation.id)
    )
    # The operator must learn that an invitation was accepted before it could be revoked.
    if deleted_id is None:
        raise NotFoundError(f"No invitation has id={invitation_id}")
    await session.commit()


async def accept_invitation(
    session: AsyncSession,
    context: ServerContext,
    request: AcceptInvitationRequest,
    language: Language,
) -> AuthResponse:
    current_time = context.get_current_time()
    # The lock makes concurrent guesses count one by one, and the code work once.
    invitation = await session.scalar(
        select(Invitation)
        .where(Invitation.email == request.email, Invitation.expires_at > current_time)
        .with_for_update()
    )
    if invitation is None:
        raise InvalidInvitationError
    if not verify_code(request.code, invitation.code_hash, context.settings):
        invitation.failed_attempt_count += 1
        if invitation.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
            invitation.expires_at = current_time
        await session.commit()
        raise InvalidInvitationError

    await session.delete(invitation)
    return await register_user(session, context, request, language, invitation.shop_id)
