from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from auvolant.admin import invitations, partner_queries, partners
from auvolant.admin.schemas import (
    AcceptInvitationRequest,
    CreateInvitationRequest,
    CreateShopRequest,
    InvitationResponse,
    PartnerDetailResponse,
    PartnerListResponse,
    SuspendShopRequest,
)
from auvolant.auth.dependencies import OperatorCaller, RequestLanguage, limit_requests_per_address
from auvolant.auth.schemas import AuthResponse
from auvolant.dependencies import Context, ReadSession, WriteSession
from auvolant.schemas import QueryText
from auvolant.shops.models import ShopStatus
from auvolant.shops.queries import build_shop_response
from auvolant.shops.schemas import ShopResponse

router = APIRouter(tags=["admin"])


@router.get("/admin/shops")
async def list_partners(
    _caller: OperatorCaller,
    session: ReadSession,
    context: Context,
    query: Annotated[QueryText, Query()] = "",
    status: ShopStatus | None = None,
    cursor: UUID | None = None,
) -> PartnerListResponse:
    current_time = context.get_current_time()
    return await partner_queries.list_partners(session, query, status, cursor, current_time)


@router.post("/admin/shops", status_code=201)
async def create_shop(
    body: CreateShopRequest, _caller: OperatorCaller, session: WriteSession, context: Context
) -> ShopResponse:
    shop = await partners.create_shop(context, session, body)
    return build_shop_response(shop, context.get_current_time())


@router.get("/admin/shops/{id}")
async def get_partner(
    id: UUID, _caller: OperatorCaller, session: ReadSession, context: Context
) -> PartnerDetailResponse:
    return await partner_queries.get_partner_detail(session, id, context.get_current_time())


@router.post("/admin/shops/{id}/suspend")
async def suspend_shop(
    id: UUID,
    _caller: OperatorCaller,
    session: WriteSession,
    context: Context,
    body: SuspendShopRequest | None = None,
) -> ShopResponse:
    shop = await partners.suspend_shop(session, id, body.reason if body else None)
    return build_shop_response(shop, context.get_current_time())


@router.post("/admin/shops/{id}/reactivate")
async def reactivate_shop(
    id: UUID, _caller: OperatorCaller, session: WriteSession, context: Context
) -> ShopResponse:
    shop = await partners.reactivate_shop(session, id)
    return build_shop_response(shop, context.get_current_time())


@router.delete("/admin/shops/{id}/staff/{user_id}", status_code=204)
async def remove_staff_member(
    id: UUID, user_id: UUID, _caller: OperatorCaller, session: WriteSession, context: Context
) -> None:
    await partners.remove_staff_member(session, id, user_id, context.get_current_time())


@router.post("/admin/shops/{id}/invitations", status_code=201)
async def create_invitation(
    id: UUID,
    body: CreateInvitationRequest,
    caller: OperatorCaller,
    session: WriteSession,
    context: Context,
) -> InvitationResponse:
    invitation = await invitations.send_invitation(
        session, context, id, body.email, caller.language
    )
    return InvitationResponse.model_validate(invitation)


@router.post("/admin/invitations/{id}/resend")
async def resend_invitation(
    id: UUID, caller: OperatorCaller, session: WriteSession, context: Context
) -> InvitationResponse:
    invitation = await invitations.resend_invitation(session, context, id, caller.language)
    return InvitationResponse.model_validate(invitation)


@router.delete("/admin/invitations/{id}", status_code=204)
async def revoke_invitation(id: UUID, _caller: OperatorCaller, session: WriteSession) -> None:
    await invitations.revoke_invitation(session, id)


@router.post("/auth/accept-invitation", dependencies=[Depends(limit_requests_per_address)])
async def accept_invitation(
    body: AcceptInvitationRequest,
    language: RequestLanguage,
    session: WriteSession,
    context: Context,
) -> AuthResponse:
    return await invitations.accept_invitation(session, context, body, language)
