from sqlalchemy import column, exists, table

from auvolant.notifications.models import Notification, NotificationKind

# The orders package imports this one, so the columns are named here instead of imported.
_orders = table("orders", column("id"), column("status"), column("terminated_at"))

# True for a notification whose order has moved on since it was written.
IS_STALE = exists().where(
    _orders.c.id == Notification.order_id,
    (_orders.c.status != Notification.order_status)
    | (_orders.c.terminated_at.is_not(None) & (Notification.kind != NotificationKind.TERMINATED)),
)
