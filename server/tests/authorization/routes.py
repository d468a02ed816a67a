"""Who may call each route. A route that is missing here fails `test_routes.py`."""

from dataclasses import dataclass

from tests.support.orders import VEHICLE
from tests.support.photos import build_photo

PUBLIC = ()
CUSTOMER = ("customer",)
MERCHANT = ("merchant",)
OPERATOR = ("operator",)
STAFF = MERCHANT + OPERATOR
EVERYONE = CUSTOMER + STAFF

CSV_UPLOAD = {"file": ("items.csv", b"nom;prix\nBaguette;1,30\n")}
PHOTO_UPLOAD = {"file": ("photo.jpg", build_photo(size=(8, 8)))}


@dataclass(frozen=True)
class RouteRule:
    method: str
    # Placeholders are keys of the `identifiers` fixture.
    path: str
    roles: tuple[str, ...]
    # Whether the resource in `path` belongs to one customer or to one shop.
    is_owned: bool = False
    body: dict | None = None
    files: dict | None = None

    def __str__(self):
        return f"{self.method} {self.path}"


def build_owned_rule(method, path, roles, body=None, **options):
    return RouteRule(method, path, roles, is_owned=True, body=body, **options)


ROUTE_RULES = [
    RouteRule("GET", "/health", PUBLIC),
    RouteRule("GET", "/ready", PUBLIC),
    # It has a token of its own; see tests/system/test_monitoring.py.
    RouteRule("GET", "/metrics", PUBLIC),
    RouteRule("GET", "/openapi.json", PUBLIC),
    RouteRule("GET", "/config", PUBLIC),
    RouteRule("GET", "/images/{unknown_id}", PUBLIC),
    RouteRule("POST", "/auth/signup", PUBLIC),
    RouteRule("POST", "/auth/signin", PUBLIC),
    RouteRule("POST", "/auth/forgot", PUBLIC),
    RouteRule("POST", "/auth/reset", PUBLIC),
    RouteRule("POST", "/auth/accept-invitation", PUBLIC),
    RouteRule("POST", "/auth/signout", EVERYONE),
    RouteRule("GET", "/me", EVERYONE),
    RouteRule("PATCH", "/me", EVERYONE),
    RouteRule("DELETE", "/me", EVERYONE),
    RouteRule("GET", "/me/export", EVERYONE),
    RouteRule("POST", "/me/password", EVERYONE),
    RouteRule("PUT", "/me/vehicle", CUSTOMER),
    RouteRule("POST", "/me/vehicles", CUSTOMER),
    build_owned_rule("PUT", "/me/vehicles/{vehicle}", CUSTOMER, VEHICLE),
    build_owned_rule("DELETE", "/me/vehicles/{vehicle}", CUSTOMER),
    RouteRule("GET", "/me/favourite-shops", CUSTOMER),
    RouteRule("PUT", "/me/favourite-shops/{shop}", CUSTOMER),
    RouteRule("DELETE", "/me/favourite-shops/{shop}", CUSTOMER),
    RouteRule("PUT", "/me/push-token", EVERYONE),
    RouteRule("DELETE", "/me/push-token", EVERYONE),
    RouteRule("GET", "/events", EVERYONE),
    RouteRule("GET", "/notifications", EVERYONE),
    build_owned_rule("POST", "/notifications/{notification}/acknowledge", EVERYONE),
    RouteRule("GET", "/addresses", STAFF),
    RouteRule("GET", "/shops", EVERYONE),
    RouteRule("GET", "/shops/{shop}", EVERYONE),
    build_owned_rule("PATCH", "/shops/{shop}", STAFF, {"acceptingOrders": False}),
    build_owned_rule("PUT", "/shops/{shop}/photos/{photo_kind}", STAFF, files=PHOTO_UPLOAD),
    build_owned_rule("DELETE", "/shops/{shop}/photos/{photo_kind}", STAFF),
    RouteRule("GET", "/shops/{shop}/catalogue", EVERYONE),
    build_owned_rule("GET", "/shops/{shop}/catalogue/export", MERCHANT),
    build_owned_rule("POST", "/shops/{shop}/catalogue/import", MERCHANT, files=CSV_UPLOAD),
    build_owned_rule("POST", "/shops/{shop}/catalogue/import/columns", MERCHANT, files=CSV_UPLOAD),
    build_owned_rule("POST", "/shops/{shop}/categories", MERCHANT, {"name": "Tartes"}),
    build_owned_rule(
        "PUT", "/shops/{shop}/category-order", MERCHANT, {"categoryIds": ["{category}"]}
    ),
    build_owned_rule("PATCH", "/categories/{category}", MERCHANT, {"name": "Tartes"}),
    build_owned_rule("DELETE", "/categories/{category}", MERCHANT),
    build_owned_rule("PUT", "/categories/{category}/item-order", MERCHANT, {"itemIds": ["{item}"]}),
    build_owned_rule(
        "POST",
        "/shops/{shop}/items",
        MERCHANT,
        {"categoryId": "{category}", "name": "Flan", "priceCents": 300},
    ),
    build_owned_rule("PATCH", "/items/{item}", MERCHANT, {"priceCents": 1}),
    build_owned_rule("DELETE", "/items/{item}", MERCHANT),
    build_owned_rule("POST", "/items/{item}/sold-out-today", MERCHANT),
    build_owned_rule("PUT", "/items/{item}/photo", MERCHANT, files=PHOTO_UPLOAD),
    build_owned_rule("DELETE", "/items/{item}/photo", MERCHANT),
    build_owned_rule("GET", "/shops/{shop}/board", MERCHANT),
    build_owned_rule("GET", "/shops/{shop}/sales", MERCHANT),
    build_owned_rule("GET", "/shops/{shop}/sales/orders", MERCHANT),
    build_owned_rule("GET", "/shops/{shop}/sales/export", MERCHANT),
    RouteRule("GET", "/orders", CUSTOMER + MERCHANT),
    RouteRule("POST", "/orders", CUSTOMER),
    build_owned_rule("GET", "/orders/{order}", EVERYONE),
    build_owned_rule("POST", "/orders/{order}/accept", MERCHANT),
    build_owned_rule("POST", "/orders/{order}/refuse", MERCHANT, {"reason": "Out of stock"}),
    build_owned_rule("POST", "/orders/{order}/ready", MERCHANT),
    build_owned_rule("POST", "/orders/{order}/handover", MERCHANT, {"paymentCollected": True}),
    build_owned_rule("POST", "/orders/{order}/arrival-response", MERCHANT, {"waitMinutes": 2}),
    build_owned_rule("PATCH", "/orders/{order}/lines/{line}", MERCHANT, {"packed": True}),
    build_owned_rule("POST", "/orders/{order}/terminate", STAFF, {"reason": "cannot_fulfil"}),
    build_owned_rule("POST", "/orders/{order}/cancel", CUSTOMER),
    build_owned_rule("POST", "/orders/{order}/arrive", CUSTOMER, {"vehicle": VEHICLE}),
    build_owned_rule("POST", "/orders/{order}/eta", CUSTOMER, {"etaMinutes": 5}),
    build_owned_rule("PUT", "/orders/{order}/parking-note", CUSTOMER, {"parkingNote": "spot 4"}),
    RouteRule("GET", "/admin/overview", OPERATOR),
    RouteRule("GET", "/admin/orders/{order_number}", OPERATOR),
    RouteRule("GET", "/admin/shops", OPERATOR),
    RouteRule("POST", "/admin/shops", OPERATOR),
    RouteRule("GET", "/admin/shops/{shop}", OPERATOR),
    RouteRule("POST", "/admin/shops/{shop}/suspend", OPERATOR),
    RouteRule("POST", "/admin/shops/{shop}/reactivate", OPERATOR),
    RouteRule("POST", "/admin/shops/{shop}/invitations", OPERATOR),
    RouteRule("DELETE", "/admin/shops/{shop}/staff/{merchant}", OPERATOR),
    RouteRule("POST", "/admin/invitations/{unknown_id}/resend", OPERATOR),
    RouteRule("DELETE", "/admin/invitations/{unknown_id}", OPERATOR),
]
