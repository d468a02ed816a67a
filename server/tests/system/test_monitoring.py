from dataclasses import replace

import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from auvolant.system.logs import format_exception_without_message

METRICS_TOKEN = "metrics-token-for-tests"


@pytest.fixture
def enable_metrics(app, context):
    settings = context.settings.model_copy(update={"metrics_token": SecretStr(METRICS_TOKEN)})
    app.state.context = replace(context, settings=settings)


async def test_metrics_are_not_found_without_configured_token(anonymous_client):
    assert (await anonymous_client.get("/metrics")).status_code == 404


@pytest.mark.usefixtures("enable_metrics")
async def test_metrics_are_not_found_with_user_token(operator_client):
    assert (await operator_client.get("/metrics")).status_code == 404


@pytest.mark.usefixtures("enable_metrics")
async def test_metrics_count_requests_by_route_template(anonymous_client, customer_client, shop):
    await customer_client.get(f"/shops/{shop.id}")

    response = await anonymous_client.get(
        "/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}
    )

    assert (
        'auvolant_request_duration_seconds_count{method="GET",route="/shops/{id}",status="200"}'
        in response.text
    )


async def test_request_log_holds_route_template_instead_of_url(customer_client, shop):
    with capture_logs() as entries:
        await customer_client.get(f"/shops/{shop.id}?plate=AB-123-CD")

    assert [(entry["route"], entry["status"]) for entry in entries] == [("/shops/{id}", 200)]
    assert "AB-123-CD" not in str(entries)


def test_logged_exception_omits_its_message():
    plate = "AB-123-CD"
    with pytest.raises(ValueError, match=plate) as caught:
        int(plate)

    text = format_exception_without_message((caught.type, caught.value, caught.tb))

    assert text.endswith("builtins.ValueError")
    assert plate not in text


async def test_body_over_limit_is_refused_in_error_shape(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json={"email": "x" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unknown_route_is_refused_in_error_shape(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
