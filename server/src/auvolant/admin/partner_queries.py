from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from auvolant.admin.models import Invitation
from auvolant.admin.schemas import (
    InvitationResponse,
    PartnerDetailResponse,
    PartnerListResponse,
    PartnerResponse,
    StaffMemberResponse,
)
from auvolant.catalogue.models import Item
from auvolant.shops.access import ShopNotFoundError
from auvolant.shops.models import Shop, ShopStatus
from auvolant.shops.queries import build_shop_response
from auvolant.users.models import User

PAGE_SIZE = 50

_PARTNER_QUERY = select(
    Shop,
    select(func.count()).where(User.shop_id == Shop.id).scalar_subquery(),
    exists().where(Item.shop_id == Shop.id, Item.deleted_at.is_(None)),
)


def _fold_text(text: object) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))


def _build_search_conditions(query: str) -> list[ColumnElement[bool]]:
    """Every word must be in the name or the address, whatever its case and accents."""
    searched_text = _fold_text(Shop.name + " " + Shop.address)
    return [func.strpos(searched_text, _fold_text(word)) > 0 for word in query.split()]


def _build_cursor_condition(cursor: UUID | None) -> ColumnElement[bool]:
    """The cursor is the id of the previous page's last shop."""
    if cursor is None:
        return true()
    last_shop = aliased(Shop)
    last_name = select(_fold_text(last_shop.name)).where(last_shop.id == cursor).scalar_subquery()
    return tuple_(_fold_text(Shop.name), Shop.id) > tuple_(last_name, literal(cursor))


def _build_partner_response(
    shop: Shop, staff_count: int, has_items: bool, current_time: datetime
) -> PartnerResponse:
    shop_fields = dict(build_shop_response(shop, current_time))
    return PartnerResponse(**shop_fields, staff_count=staff_count, has_items=has_items)


async def list_partners(
    session: AsyncSession,
    query: str,
    status: ShopStatus | None,
    cursor: UUID | None,
    current_time: datetime,
) -> PartnerListResponse:
    search_conditions = _build_search_conditions(query)
    status_rows = await session.execute(
        select(Shop.status, func.count()).where(*search_conditions).group_by(Shop.status)
    )
    counts = dict(status_rows.all())
    rows = await session.execute(
        _PARTNER_QUERY.where(*search_conditions, _build_cursor_condition(cursor))
        .where(Shop.status == status if status else true())
        .order_by(_fold_text(Shop.name), Shop.id)
        .limit(PAGE_SIZE + 1)
    )
    partners = [_build_partner_response(*row, current_time) for row in rows]
    return PartnerListResponse(
        items=partners[:PAGE_SIZE],
        next_cursor=str(partners[PAGE_SIZE - 1].id) if len(partners) > PAGE_SIZE else None,
        active_count=counts.get(ShopStatus.ACTIVE, 0),
        suspended_count=counts.get(ShopStatus.SUSPENDED, 0),
    )


async def get_partner_detail(
    session: AsyncSession, shop_id: UUID, current_time: datetime
) -> PartnerDetailResponse:
    row = (await session.execute(_PARTNER_QUERY.where(Shop.id == shop_id))).first()
    if row is None:
        raise ShopNotFoundError(shop_id)
    staff = await session.scalars(
        select(User).where(User.shop_id == shop_id).order_by(User.created_at, User.id)
    )
    invitations = await session.scalars(
        select(Invitation).where(Invitation.shop_id == shop_id).order_by(Invitation.email)
    )
    return PartnerDetailResponse(
        **dict(_build_partner_response(*row, current_time)),
        staff=[StaffMemberResponse.model_validate(user) for user in staff],
        invitations=[InvitationResponse.model_validate(invitation) for invitation in invitations],
    )
