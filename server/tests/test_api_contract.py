"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import asyncio
import subprocess
import sys

import pytest

from tests.support.orders import create_order
from tests.support.servers import SERVER_DIRECTORY

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# The stream never ends, and signing out would revoke the token of the remaining requests.
EXCLUDED_PATHS = "^/(events|auth/signout)$"
RESOURCE_PATTERNS = {
    "shop": "/shops/",
    "order": "^/orders/",
    "item": "^/items/",
    "category": "^/categories/",
}


def build_configuration(resource_ids):
    """Point `{id}` at stored rows, so that requests get past the 404."""
    return "".join(
        f'[[operations]]\ninclude-path-regex = "{RESOURCE_PATTERNS[name]}"\n'
        f'parameters = {{ "path.id" = "{resource_id}" }}\n'
        for name, resource_id in resource_ids.items()
    )


@pytest.mark.parametrize("role", ["customer", "merchant", "operator"])
async def test_responses_match_openapi_file(
    live_server,
    factory,
    customer,
    merchant,
    operator,
    customer_client,
    shop,
    category,
    item,
    tmp_path,
    role,
):
    user = {"customer": customer, "merchant": merchant, "operator": operator}[role]
    order = await create_order(customer_client, item)
    resource_ids = {"shop": shop.id, "order": order["id"], "item": item.id, "category": category.id}
    (tmp_path / "schemathesis.toml").write_text(build_configuration(resource_ids))
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", str(SERVER_DIRECTORY / "openapi.json")),
        f"--url={live_server.url}",
        f"--header=Authorization: Bearer {await factory.create_token(user)}",
        f"--checks={','.join(CHECKS)}",
        f"--exclude-path-regex={EXCLUDED_PATHS}",
        *("--phases=coverage,fuzzing", "--max-examples=10", "--seed=1", "--request-timeout=60"),
        "--suppress-health-check=all",
    ]

    result = await asyncio.to_thread(
        subprocess.run, command, cwd=tmp_path, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stdout + result.stderr
