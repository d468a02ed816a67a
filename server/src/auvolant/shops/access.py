"""Who may see and who may manage a shop. A refusal is 404, so that it reveals nothing."""

from uuid import UUID

from auvolant.auth.sessions import Caller
from auvolant.errors import NotFoundError
from auvolant.shops.models import ShopStatus
from auvolant.users.models import Role


class ShopNotFoundError(NotFoundError):
    def __init__(self, shop_id: UUID) -> None:
        super().__init__(f"No shop has id={shop_id}")


def require_shop_staff(caller: Caller, shop_id: UUID) -> None:
    """Accept the shop's own staff and operators."""
    if caller.role != Role.OPERATOR and caller.shop_id != shop_id:
        raise ShopNotFoundError(shop_id)


def require_visible_shop(caller: Caller, shop_id: UUID, status: ShopStatus) -> None:
    if status == ShopStatus.SUSPENDED:
        require_shop_staff(caller, shop_id)
