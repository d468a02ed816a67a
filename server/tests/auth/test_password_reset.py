import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import func, select, text

from auvolant.auth.models import PasswordResetCode
from auvolant.auth.password_reset import MAX_CODE_ATTEMPT_COUNT
from auvolant.users.models import Language
from tests.support.auth import (
    NEW_PASSWORD,
    create_client_at,
    request_reset_code,
    reset_password,
    sign_in,
)
from tests.support.databases import record_statements
from tests.support.orders import get_field_errors

INVALID_CODE_ERRORS = [("code", "invalid_code")]


@pytest.fixture
async def code(anonymous_client, stand_ins, customer):
    return await request_reset_code(anonymous_client, stand_ins, customer.email)


async def submit_wrong_codes(client, email, attempt_count):
    for _ in range(attempt_count):
        await reset_password(client, email, "wrong")


async def test_reset_replaces_password(anonymous_client, customer, code):
    await reset_password(anonymous_client, customer.email, code)

    assert (await sign_in(anonymous_client, customer.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client, customer.email)).status_code == 401


async def test_reset_signs_this_device_in(anonymous_client, customer, code):
    token = (await reset_password(anonymous_client, customer.email, code)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(customer.id)


async def test_reset_revokes_other_tokens(anonymous_client, customer_client, customer, code):
    await reset_password(anonymous_client, customer.email, code)

    assert (await customer_client.get("/me")).status_code == 401


async def test_reset_reaches_account_whatever_the_case_and_spaces(
    anonymous_client, stand_ins, factory
):
    await factory.create_user(email="client@example.com")
    code = await request_reset_code(anonymous_client, stand_ins, " Client@Example.com ")

    response = await reset_password(anonymous_client, " Client@Example.com ", code)

    assert response.status_code == 200


async def test_reset_ignores_spaces_in_code(anonymous_client, customer, code):
    response = await reset_password(anonymous_client, customer.email, f"{code[:4]} {code[4:]}")

    assert response.status_code == 200


async def test_code_works_once_under_concurrent_use(anonymous_client, customer, code):
    responses = await asyncio.gather(
        *(reset_password(anonymous_client, customer.email, code) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_30_minutes(anonymous_client, customer, code, clock):
    clock.advance(timedelta(minutes=30))

    response = await reset_password(anonymous_client, customer.email, code)

    assert get_field_errors(response) == INVALID_CODE_ERRORS


async def test_code_of_another_account_is_refused(anonymous_client, factory, code):
    other_customer = await factory.create_user()

    response = await reset_password(anonymous_client, other_customer.email, code)

    assert get_field_errors(response) == INVALID_CODE_ERRORS


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_CODE_ATTEMPT_COUNT - 1, 200), (MAX_CODE_ATTEMPT_COUNT, 422)],
)
async def test_code_allows_five_attempts(
    anonymous_client, customer, code, failure_count, expected_status
):
    await submit_wrong_codes(anonymous_client, customer.email, failure_count)

    response = await reset_password(anonymous_client, customer.email, code)

    assert response.status_code == expected_status


async def test_new_code_replaces_previous_code(anonymous_client, stand_ins, customer, code):
    await request_reset_code(anonymous_client, stand_ins, customer.email)

    response = await reset_password(anonymous_client, customer.email, code)

    assert get_field_errors(response) == INVALID_CODE_ERRORS


async def test_weak_password_does_not_consume_code(anonymous_client, customer, code):
    await reset_password(anonymous_client, customer.email, code, "weak")

    assert (await reset_password(anonymous_client, customer.email, code)).status_code == 200


async def test_code_works_after_change_of_network(app, customer, code):
    response = await reset_password(create_client_at(app, "192.0.2.1"), customer.email, code)

    assert response.status_code == 200


async def test_other_addresses_share_five_attempts(app, customer, code):
    for index in range(MAX_CODE_ATTEMPT_COUNT):
        await reset_password(create_client_at(app, f"192.0.2.{index}"), customer.email, "wrong")

    response = await reset_password(create_client_at(app, "192.0.2.99"), customer.email, code)

    assert get_field_errors(response) == INVALID_CODE_ERRORS


async def test_stranger_cannot_invalidate_code(app, anonymous_client, stand_ins, customer, code):
    stranger_client = create_client_at(app, "192.0.2.1")
    await request_reset_code(stranger_client, stand_ins, customer.email)
    await submit_wrong_codes(stranger_client, customer.email, MAX_CODE_ATTEMPT_COUNT + 1)

    assert (await reset_password(anonymous_client, customer.email, code)).status_code == 200


async def test_code_is_stored_hashed(session, code):
    stored_row = await session.scalar(text("SELECT codes::text FROM password_reset_codes codes"))

    assert code not in stored_row


@pytest.mark.usefixtures("code")
async def test_job_deletes_expired_codes(advance_clock, session):
    await advance_clock(minutes=30)

    assert await session.scalar(select(func.count()).select_from(PasswordResetCode)) == 0


@pytest.mark.usefixtures("code")
async def test_reset_answers_alike_for_wrong_code_and_unknown_email(anonymous_client, customer):
    wrong_code_response = await reset_password(anonymous_client, customer.email, "wrong")
    unknown_email_response = await reset_password(anonymous_client, "nobody@example.com", "wrong")

    assert wrong_code_response.json() == unknown_email_response.json()


async def test_forgot_for_unknown_email_succeeds_and_sends_nothing(anonymous_client, stand_ins):
    response = await anonymous_client.post("/auth/forgot", json={"email": "nobody@example.com"})

    assert (response.status_code, stand_ins.email_sender.emails) == (204, [])


async def test_forgot_succeeds_when_email_delivery_fails(anonymous_client, stand_ins, customer):
    stand_ins.email_sender.should_fail = True

    response = await anonymous_client.post("/auth/forgot", json={"email": customer.email})

    assert response.status_code == 204


async def test_forgot_responds_before_looking_up_account(app, database, customer):
    statements_before_response = []

    async def call_app(scope, receive, send):
        async def send_message(message):
            statements_before_response[:] = statements
            await send(message)

        await app(scope, receive, send_message)

    client = httpx.AsyncClient(transport=httpx.ASGITransport(call_app), base_url="http://test")
    with record_statements(database) as statements:
        await client.post("/auth/forgot", json={"email": customer.email})

    assert "FROM users" in " ".join(statements)
    assert "FROM users" not in " ".join(statements_before_response)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Reset your Auvolant password"),
        (Language.FRENCH, "Réinitialisez votre mot de passe Auvolant"),
    ],
)
async def test_reset_email_is_in_language_of_user(
    anonymous_client, stand_ins, factory, language, expected_subject
):
    user = await factory.create_user(language=language)

    await anonymous_client.post("/auth/forgot", json={"email": user.email})

    assert [email.subject for email in stand_ins.email_sender.emails] == [expected_subject]
