import json
import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from auvolant.notifications.models import Notification
from tests.authorization.routes import EVERYONE, ROUTE_RULES
from tests.support.databases import dump_tables
from tests.support.orders import create_order

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
PROTECTED_RULES = [rule for rule in ROUTE_RULES if rule.roles]
OWNED_RULES = [rule for rule in ROUTE_RULES if rule.is_owned]


@pytest.fixture
def clients_by_role(customer_client, merchant_client, operator_client):
    return {"customer": customer_client, "merchant": merchant_client, "operator": operator_client}


@pytest.fixture
async def identifiers(factory, session, customer, customer_client, merchant, shop, category, item):
    """Resources of `customer` and of `merchant`'s shop."""
    order = await create_order(customer_client, item)
    return {
        "shop": shop.id,
        "category": category.id,
        "item": item.id,
        "merchant": merchant.id,
        "order": order["id"],
        "order_number": order["number"],
        "line": order["lines"][0]["id"],
        "vehicle": (await factory.create_vehicle(customer)).id,
        "notification": await session.scalar(select(Notification.id)),
        "photo_kind": "cover",
        "unknown_id": uuid4(),
    }


@pytest.fixture
def call_route(identifiers):
    def fill_placeholders(text):
        return PLACEHOLDER_PATTERN.sub(lambda match: str(identifiers[match[1]]), text)

    async def call(client, rule):
        body = json.loads(fill_placeholders(json.dumps(rule.body)))
        response = await client.request(
            rule.method, fill_placeholders(rule.path), json=body, files=rule.files
        )
        return response.status_code

    return call


def test_each_route_has_authorization_rule(app):
    routes = {
        (method, PLACEHOLDER_PATTERN.sub("{}", route.path))
        for route in iter_route_contexts(app.routes)
        for method in route.methods - {"HEAD"}
    }

    assert routes == {
        (rule.method, PLACEHOLDER_PATTERN.sub("{}", rule.path)) for rule in ROUTE_RULES
    }


async def test_protected_routes_refuse_anonymous_caller(anonymous_client, call_route):
    statuses = {str(rule): await call_route(anonymous_client, rule) for rule in PROTECTED_RULES}

    assert statuses == dict.fromkeys(statuses, 401)


@pytest.mark.parametrize("role", EVERYONE)
async def test_routes_of_other_roles_are_forbidden(clients_by_role, call_route, role):
    rules = [rule for rule in PROTECTED_RULES if role not in rule.roles]

    statuses = {str(rule): await call_route(clients_by_role[role], rule) for rule in rules}

    assert statuses == dict.fromkeys(statuses, 403)


@pytest.mark.parametrize("role", EVERYONE)
async def test_routes_of_own_role_are_not_forbidden(
    create_client, request, call_route, clients_by_role, role
):
    # Each call gets a new token, since signing out revokes one. The event stream needs a socket.
    user = request.getfixturevalue(role)
    rules = [rule for rule in PROTECTED_RULES if role in rule.roles and rule.path != "/events"]

    statuses = {str(rule): await call_route(await create_client(user), rule) for rule in rules}

    assert {
        rule: status for rule, status in statuses.items() if status in (401, 403) or status >= 500
    } == {}


@pytest.mark.parametrize("role", ["customer", "merchant"])
async def test_resources_of_another_owner_are_not_found_and_unchanged(
    factory, create_client, database, call_route, role
):
    other_shop = await factory.create_shop()
    other_user = await factory.create_user(
        role, shop_id=other_shop.id if role == "merchant" else None
    )
    client = await create_client(other_user)
    tables_before = await dump_tables(database)

    statuses = {
        str(rule): await call_route(client, rule) for rule in OWNED_RULES if role in rule.roles
    }

    assert statuses == dict.fromkeys(statuses, 404)
    assert await dump_tables(database) == tables_before


@pytest.mark.parametrize("rule", OWNED_RULES, ids=str)
async def test_own_resource_is_found(clients_by_role, call_route, rule):
    owner_role = "merchant" if "merchant" in rule.roles else "customer"

    assert await call_route(clients_by_role[owner_role], rule) != 404
