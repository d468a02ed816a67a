import pytest

from tests.support.orders import (
    CARD_PAYMENT,
    advance_order,
    create_order,
    get_field_errors,
    post_action,
)


@pytest.fixture
async def order(customer_client, item):
    return await create_order(customer_client, item, **CARD_PAYMENT)


async def look_up_order(client, number):
    return (await client.get(f"/admin/orders/{number}")).raise_for_status().json()


def list_events(lookup):
    return [
        (event["kind"], event["actorRole"], event["actorFirstName"]) for event in lookup["events"]
    ]


async def test_number_matches_in_lower_case(operator_client, order):
    lookup = await look_up_order(operator_client, order["number"].lower())

    assert lookup["order"]["id"] == order["id"]


async def test_history_names_who_did_what_in_order(
    operator_client, customer_client, merchant_client, order
):
    await advance_order(customer_client, merchant_client, order, "ready")

    assert list_events(await look_up_order(operator_client, order["number"])) == [
        ("submitted", "customer", "Camille"),
        ("accepted", "merchant", "Louis"),
        ("ready", "merchant", "Louis"),
    ]


async def test_expiry_has_no_actor(operator_client, order, advance_clock):
    await advance_clock(minutes=15)

    events = list_events(await look_up_order(operator_client, order["number"]))

    assert ("expired", None, None) in events


async def test_operator_terminates_with_a_refund(
    operator_client, customer_client, merchant_client, order
):
    await advance_order(customer_client, merchant_client, order, "ready")

    await post_action(operator_client, order, "terminate", reason="no_show", refund=True)

    lookup = await look_up_order(operator_client, order["number"])
    assert lookup["order"]["paymentStatus"] == "released"
    assert [(kind, role) for kind, role, _ in list_events(lookup)[-2:]] == [
        ("terminated", "operator"),
        ("payment_released", None),
    ]


async def test_customer_phone_is_hidden_from_the_operator(operator_client, order):
    lookup = await look_up_order(operator_client, order["number"])

    assert lookup["order"]["customer"]["phone"] is None


async def test_unknown_number_is_not_found(operator_client):
    assert (await operator_client.get("/admin/orders/K7M2P9")).status_code == 404


async def test_malformed_number_is_refused(operator_client):
    response = await operator_client.get("/admin/orders/K7M2")

    assert get_field_errors(response) == [("number", "string_pattern_mismatch")]
