from datetime import timedelta

import pytest
from sqlalchemy import func, select

from auvolant.auth.models import AuthSession
from tests.support.auth import sign_in
from tests.support.factories import PASSWORD


@pytest.mark.parametrize("email", ["client@example.com", " Client@Example.com "])
async def test_sign_in_reaches_account_whatever_the_case_and_spaces(
    anonymous_client, factory, email
):
    user = await factory.create_user(email="client@example.com")

    response = await sign_in(anonymous_client, email)

    assert response.json()["user"]["id"] == str(user.id)


async def test_sign_in_answers_alike_for_wrong_password_and_unknown_email(
    anonymous_client, customer
):
    wrong_password_response = await sign_in(anonymous_client, customer.email, "wrong1password")
    unknown_email_response = await sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()


async def test_sign_in_compares_password_beyond_72_bytes(anonymous_client, customer_client):
    password_prefix = "a1" * 40
    await customer_client.post(
        "/me/password",
        json={"currentPassword": PASSWORD, "newPassword": f"{password_prefix}x"},
    )
    email = (await customer_client.get("/me")).json()["email"]

    assert (await sign_in(anonymous_client, email, f"{password_prefix}x")).status_code == 200
    assert (await sign_in(anonymous_client, email, f"{password_prefix}y")).status_code == 401


async def test_sign_in_with_language_updates_account(anonymous_client, customer, factory):
    body = {"email": customer.email, "password": PASSWORD, "language": "fr"}

    await anonymous_client.post("/auth/signin", json=body)

    assert (await factory.reload(customer)).language == "fr"


async def test_sign_out_revokes_that_token(customer_client):
    await customer_client.post("/auth/signout")

    assert (await customer_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(create_client, customer, customer_client):
    other_device = await create_client(customer)

    await customer_client.post("/auth/signout")

    assert (await other_device.get("/me")).status_code == 200


async def test_malformed_token_is_unauthorized(anonymous_client):
    response = await anonymous_client.get("/me", headers={"Authorization": "Bearer not.a.token"})

    assert response.status_code == 401


async def test_token_in_regular_use_never_expires(merchant_client, advance_clock):
    for _ in range(12):
        await advance_clock(days=89)

        assert (await merchant_client.get("/me")).status_code == 200


async def test_token_expires_after_90_idle_days(merchant_client, clock):
    clock.advance(timedelta(days=90, seconds=1))

    assert (await merchant_client.get("/me")).status_code == 401


@pytest.mark.usefixtures("customer_client")
async def test_job_deletes_expired_sessions(advance_clock, session):
    await advance_clock(days=91)

    assert await session.scalar(select(func.count(AuthSession.id))) == 0
