import pytest

from tests.support.auth import (
    NEW_PASSWORD,
    request_reset_code,
    reset_password,
    sign_in,
)
from tests.support.factories import PASSWORD
from tests.support.orders import get_field_errors


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/me/password", json=body)


async def test_update_changes_only_given_fields(customer_client):
    await customer_client.patch("/me", json={"firstName": " Zoé ", "phone": "06 12 34 56 78"})

    user = (await customer_client.get("/me")).json()
    assert (user["firstName"], user["lastName"], user["phone"]) == ("Zoé", "Martin", "+33612345678")


async def test_update_cannot_change_role_email_or_shop(customer_client, shop):
    user = (await customer_client.get("/me")).json()

    await customer_client.patch(
        "/me", json={"role": "merchant", "email": "other@example.com", "shopId": str(shop.id)}
    )

    assert (await customer_client.get("/me")).json() == user


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("firstName", " ", "string_too_short"),
        ("lastName", "x" * 51, "string_too_long"),
        ("phone", "12", "invalid_phone"),
        ("language", "de", "enum"),
    ],
)
async def test_update_names_invalid_field(customer_client, field, value, expected_code):
    response = await customer_client.patch("/me", json={field: value})

    assert get_field_errors(response) == [(field, expected_code)]


async def test_emails_follow_updated_language(
    merchant_client, anonymous_client, merchant, stand_ins
):
    await merchant_client.patch("/me", json={"language": "fr"})

    await anonymous_client.post("/auth/forgot", json={"email": merchant.email})

    assert stand_ins.email_sender.emails[0].subject == "Réinitialisez votre mot de passe Auvolant"


async def test_password_change_replaces_password(customer_client, anonymous_client, customer):
    await change_password(customer_client)

    assert (await sign_in(anonymous_client, customer.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client, customer.email)).status_code == 401


async def test_password_change_revokes_only_other_devices(customer_client, create_client, customer):
    other_device = await create_client(customer)

    await change_password(customer_client)

    assert (await other_device.get("/me")).status_code == 401
    assert (await customer_client.get("/me")).status_code == 200


async def test_password_change_revokes_reset_code(
    customer_client, anonymous_client, stand_ins, customer
):
    code = await request_reset_code(anonymous_client, stand_ins, customer.email)

    await change_password(customer_client)

    assert (await reset_password(anonymous_client, customer.email, code)).status_code == 422


async def test_wrong_current_password_is_field_error(customer_client, anonymous_client, customer):
    response = await change_password(customer_client, current_password="wrong1password")

    assert get_field_errors(response) == [("currentPassword", "wrong_password")]
    assert (await sign_in(anonymous_client, customer.email)).status_code == 200


async def test_password_change_refuses_weak_password(customer_client):
    response = await change_password(customer_client, new_password="lettersonly")

    assert get_field_errors(response) == [("newPassword", "weak_password")]


async def test_current_password_guesses_are_limited(customer_client):
    for _ in range(10):
        await change_password(customer_client, current_password="wrong1password")

    assert (await change_password(customer_client)).status_code == 429
