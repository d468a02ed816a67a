"""Everything stored about one user, for the right of access and to portability."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.accounts.schemas import (
    DataExportResponse,
    ExportedDevice,
    ExportedNotification,
    ExportedShop,
)
from auvolant.auth.models import AuthSession
from auvolant.auth.sessions import Caller
from auvolant.notifications.models import Notification
from auvolant.orders.models import Order
from auvolant.orders.queries import ORDERS_QUERY, load_order_responses
from auvolant.shops.models import FavouriteShop, Shop
from auvolant.users.service import get_user_response


async def _list_favourite_shops(session: AsyncSession, user_id: UUID) -> list[ExportedShop]:
    rows = await session.execute(
        select(Shop.id, Shop.name)
        .join(FavouriteShop)
        .where(FavouriteShop.user_id == user_id)
        .order_by(Shop.name)
    )
    return [ExportedShop.model_validate(row) for row in rows]


async def _list_notifications(session: AsyncSession, user_id: UUID) -> list[ExportedNotification]:
    # Without the text, since a staff member's notifications describe customers.
    rows = await session.execute(
        select(Notification.kind, Notification.order_id, Notification.created_at)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at)
    )
    return [ExportedNotification.model_validate(row) for row in rows]


async def _list_devices(session: AsyncSession, user_id: UUID) -> list[ExportedDevice]:
    auth_sessions = await session.scalars(
        select(AuthSession).where(AuthSession.user_id == user_id).order_by(AuthSession.created_at)
    )
    return [ExportedDevice.model_validate(auth_session) for auth_session in auth_sessions]


async def export_user_data(
    session: AsyncSession, caller: Caller, current_time: datetime
) -> DataExportResponse:
    user = await get_user_response(session, caller.user_id)
    orders_query = ORDERS_QUERY.where(Order.customer_id == caller.user_id).order_by(
        Order.submitted_at
    )
    return DataExportResponse(
        exported_at=current_time,
        user=user,
        orders=await load_order_responses(session, caller, orders_query),
        favourite_shops=await _list_favourite_shops(session, caller.user_id),
        notifications=await _list_notifications(session, caller.user_id),
        devices=await _list_devices(session, caller.user_id),
    )
