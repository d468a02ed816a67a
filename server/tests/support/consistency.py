"""Compares the orders with the gateway's ledger, once no payment intent is open."""

from sqlalchemy import select

from auvolant.orders.models import Order


def get_allowed_payment_statuses(order):
    if order.payment_method == "pay_at_car":
        is_paid = order.status == "handed_over" or order.termination_reason == "collected_inside"
        return {"collected_at_car"} if is_paid else {"none"}
    if order.status == "submitted":
        return {"authorised"}
    if order.status in ("refused", "cancelled", "expired"):
        return {"released"}
    if order.termination_reason == "cannot_fulfil":
        return {"released"}
    if order.termination_reason == "no_show":
        return {"captured", "released"}
    return {"captured"}


async def find_payment_violations(session, gateway):
    """Return one message for each disagreement between status, payment status and ledger."""
    orders = await session.scalars(select(Order).execution_options(populate_existing=True))
    entries = {entry.reference: entry for entry in await gateway.list_entries()}
    violations = []
    for order in orders:
        description = (
            f"order {order.number} has status={order.status}, "
            f"payment_status={order.payment_status}, total_cents={order.total_cents}"
        )
        if order.payment_status not in get_allowed_payment_statuses(order):
            violations.append(description)
        if order.payment_method == "card_in_app":
            entry = entries.pop(order.payment_ref, None)
            if entry is None or entry.status != order.payment_status:
                violations.append(f"{description}, but the ledger has {entry}")
            elif entry.status != "released" and entry.amount_cents != order.total_cents:
                violations.append(f"{description}, but the ledger's amount differs: {entry}")
    orphans = [entry for entry in entries.values() if entry.status != "released"]
    return violations + [f"no order has {entry}" for entry in orphans]
