"""Turns a notification row into text in its recipient's language."""

from auvolant.adapters.push_sender import PushPayload
from auvolant.emails.rendering import EmailContent
from auvolant.notifications.locales import LOCALES, Locale
from auvolant.notifications.models import Notification, NotificationKind
from auvolant.notifications.outbox import NotificationParameters
from auvolant.users.models import Language


def _format_money(amount_cents: int, locale: Locale) -> str:
    euros, cents = divmod(amount_cents, 100)
    return locale.money.format(amount=f"{euros}{locale.decimal_separator}{cents:02d}")


def _build_placeholder_values(
    parameters: NotificationParameters, locale: Locale
) -> dict[str, str | None]:
    total = _format_money(parameters.total_cents or 0, locale)
    wait_minutes = parameters.wait_minutes
    return {
        "shop": parameters.shop_name,
        "number": parameters.order_number,
        "customer": parameters.customer_first_name,
        "total": total,
        "reason": parameters.reason,
        "termination": locale.termination_sentences.get(parameters.reason or ""),
        "vehicle_details": " · ".join(filter(None, [parameters.plate, parameters.parking_note])),
        "missing_items": locale.missing_items.format(total=total)
        if parameters.has_missing_items
        else "",
        "arrival_response": locale.coming_later.format(minutes=wait_minutes)
        if wait_minutes
        else locale.coming_now,
    }


def build_push_payload(notification: Notification, language: Language) -> PushPayload:
    locale = LOCALES[language]
    values = _build_placeholder_values(NotificationParameters(**notification.parameters), locale)
    title, body = locale.messages[notification.kind]
    return PushPayload(
        notification_id=notification.id,
        order_id=notification.order_id,
        title=title.format_map(values),
        body=body.format_map(values).strip(),
    )


def build_email_content(notification: Notification, language: Language) -> EmailContent:
    locale = LOCALES[language]
    payload = build_push_payload(notification, language)
    if notification.kind != NotificationKind.ACCEPTED:
        return EmailContent(payload.title, [payload.body], footnote=locale.fallback_footnote)

    parameters = NotificationParameters(**notification.parameters)
    rows = [
        (f"{line.quantity} × {line.name}", _format_money(line.amount_cents, locale))
        for line in parameters.receipt_lines
    ]
    return EmailContent(
        subject=payload.title,
        paragraphs=[payload.body, locale.pickup_address.format(address=parameters.shop_address)],
        code=parameters.order_number,
        rows=[*rows, (locale.total, _format_money(parameters.total_cents or 0, locale))],
        footnote=locale.paid_by_card if parameters.is_paid_by_card else locale.pay_at_car,
    )
