"""The wording of notifications and their emails, by language."""

from dataclasses import dataclass

from auvolant.notifications.models import NotificationKind
from auvolant.users.models import Language


@dataclass(frozen=True)
class Locale:
    # (title, body) format strings.
    messages: dict[NotificationKind, tuple[str, str]]
    termination_sentences: dict[str, str]
    missing_items: str
    coming_now: str
    coming_later: str
    total: str
    paid_by_card: str
    pay_at_car: str
    pickup_address: str
    fallback_footnote: str
    money: str
    decimal_separator: str


_ENGLISH = Locale(
    messages={
        NotificationKind.SUBMITTED: (
            "New order {number}",
            "{customer} ordered for {total}. Answer within 15 minutes.",
        ),
        NotificationKind.ACCEPTED: (
            "Order {number} accepted",
            "{shop} is preparing your order. {missing_items}",
        ),
        NotificationKind.REFUSED: (
            "Order {number} refused",
            "{shop} can’t take your order: {reason}",
        ),
        NotificationKind.READY: (
            "Your order is ready",
            "Park at {shop} and tap “I’m outside”. Order {number}.",
        ),
        NotificationKind.ARRIVED: ("{customer} is outside", "{vehicle_details} · Order {number}"),
        NotificationKind.CANCELLED: ("Order {number} cancelled", "{customer} cancelled the order."),
        NotificationKind.EXPIRED: (
            "Order {number} expired",
            "{shop} didn’t answer in time. You won’t be charged.",
        ),
        NotificationKind.TERMINATED: ("Order {number} closed", "{shop}: {termination}"),
        NotificationKind.ARRIVAL_REMINDER: (
            "{customer} is still waiting",
            "{vehicle_details} · Order {number}",
        ),
        NotificationKind.ARRIVAL_RESPONSE: ("{shop} knows you’re here", "{arrival_response}"),
        NotificationKind.SHOP_PAUSED: (
            "{shop} is paused",
            "Three orders in a row went unanswered. Open Auvolant to take orders again.",
        ),
    },
    termination_sentences={
        "cannot_fulfil": "your order can’t be completed after all. You won’t pay for it.",
        "no_show": "your order wasn’t collected.",
        "collected_inside": "you collected your order in the shop.",
    },
    missing_items="Some items ran out, so your total is now {total}.",
    coming_now="Your order is coming out now.",
    coming_later="Your order will be out in {minutes} min.",
    total="Total",
    paid_by_card="Paid by card.",
    pay_at_car="To pay at the car.",
    pickup_address="Pickup at {address}.",
    fallback_footnote="We’re emailing you because the Auvolant app wasn’t open.",
    money="€{amount}",
    decimal_separator=".",
)

_FRENCH = Locale(
    messages={
        NotificationKind.SUBMITTED: (
            "Nouvelle commande {number}",
            "{customer} a commandé pour {total}. Répondez sous 15 minutes.",
        ),
        NotificationKind.ACCEPTED: (
            "Commande {number} acceptée",
            "{shop} prépare votre commande. {missing_items}",
        ),
        NotificationKind.REFUSED: (
            "Commande {number} refusée",
            "{shop} ne peut pas prendre votre commande\u00a0: {reason}",
        ),
        NotificationKind.READY: (
            "Votre commande est prête",
            "{shop} vous attend. Garez-vous et signalez votre arrivée. Commande {number}.",
        ),
        NotificationKind.ARRIVED: (
            "{customer} attend devant la boutique",
            "{vehicle_details} · Commande {number}",
        ),
        NotificationKind.CANCELLED: (
            "Commande {number} annulée",
            "{customer} a annulé sa commande.",
        ),
        NotificationKind.EXPIRED: (
            "Commande {number} expirée",
            "{shop} n’a pas répondu à temps. Vous n’avez rien à payer.",
        ),
        NotificationKind.TERMINATED: ("Commande {number} clôturée", "{shop}\u00a0: {termination}"),
        NotificationKind.ARRIVAL_REMINDER: (
            "{customer} attend toujours",
            "{vehicle_details} · Commande {number}",
        ),
        NotificationKind.ARRIVAL_RESPONSE: ("{shop} sait que vous êtes là", "{arrival_response}"),
        NotificationKind.SHOP_PAUSED: (
            "{shop} est en pause",
            "Trois commandes de suite sont restées sans réponse. Ouvrez Auvolant pour reprendre.",
        ),
    },
    termination_sentences={
        "cannot_fulfil": "votre commande ne peut pas être honorée. Elle ne vous coûtera rien.",
        "no_show": "votre commande n’a pas été retirée.",
        "collected_inside": "vous avez retiré votre commande en boutique.",
    },
    missing_items="Certains articles sont épuisés\u00a0: votre total passe à {total}.",
    coming_now="On vous apporte votre commande tout de suite.",
    coming_later="On vous apporte votre commande dans {minutes} min.",
    total="Total",
    paid_by_card="Payée par carte.",
    pay_at_car="À régler à la voiture.",
    pickup_address="Retrait\u00a0: {address}.",
    fallback_footnote="Vous recevez cet e-mail car l’application Auvolant n’était pas ouverte.",
    money="{amount}\u00a0€",
    decimal_separator=",",
)

LOCALES = {Language.ENGLISH: _ENGLISH, Language.FRENCH: _FRENCH}
