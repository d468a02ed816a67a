import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from auvolant.auth.models import RateLimitCounter
from tests.support.auth import create_client_at, sign_in
from tests.support.servers import run_server

ATTEMPTS_PER_ACCOUNT = 10
REQUESTS_PER_ADDRESS = 3


@pytest.fixture
def low_address_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "auth_requests_per_address", REQUESTS_PER_ADDRESS)


async def exhaust_sign_in_attempts(client, email):
    for _ in range(ATTEMPTS_PER_ACCOUNT):
        assert (await sign_in(client, email, "wrong1password")).status_code == 401


async def exhaust_address_limit(client, path):
    for _ in range(REQUESTS_PER_ADDRESS):
        assert (await client.post(path, json={})).status_code == 422


async def test_sign_in_is_refused_after_ten_failures(anonymous_client, customer):
    await exhaust_sign_in_attempts(anonymous_client, customer.email)

    response = await sign_in(anonymous_client, customer.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_unknown_email_is_limited_like_an_account(anonymous_client):
    await exhaust_sign_in_attempts(anonymous_client, "nobody@example.com")

    assert (await sign_in(anonymous_client, "nobody@example.com")).status_code == 429


async def test_sign_in_works_again_after_15_minutes(anonymous_client, customer, clock):
    await exhaust_sign_in_attempts(anonymous_client, customer.email)

    clock.advance(timedelta(minutes=15))

    assert (await sign_in(anonymous_client, customer.email)).status_code == 200


async def test_stranger_cannot_lock_shop_out(app, anonymous_client, merchant):
    await exhaust_sign_in_attempts(create_client_at(app, "192.0.2.1"), merchant.email)

    assert (await sign_in(anonymous_client, merchant.email)).status_code == 200


async def test_failures_do_not_affect_signed_in_device(anonymous_client, merchant_client, merchant):
    await exhaust_sign_in_attempts(anonymous_client, merchant.email)

    assert (await merchant_client.get("/me")).status_code == 200


async def test_concurrent_successful_sign_ins_are_not_limited(anonymous_client, merchant):
    responses = await asyncio.gather(
        *(sign_in(anonymous_client, merchant.email) for _ in range(2 * ATTEMPTS_PER_ACCOUNT))
    )

    assert {response.status_code for response in responses} == {200}


async def test_workers_share_one_count(live_server, database_url, create_client, customer):
    async with run_server(database_url) as second_server:
        clients = [await create_client(server=server) for server in (live_server, second_server)]

        responses = await asyncio.gather(
            *(sign_in(client, customer.email, "wrong1password") for client in clients * 8)
        )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 6}


async def test_forgot_sends_at_most_ten_emails(anonymous_client, stand_ins, customer):
    for _ in range(ATTEMPTS_PER_ACCOUNT + 1):
        response = await anonymous_client.post("/auth/forgot", json={"email": customer.email})

    assert (response.status_code, len(stand_ins.email_sender.emails)) == (429, 10)


@pytest.mark.usefixtures("low_address_limit")
@pytest.mark.parametrize(
    "path",
    ["/auth/signup", "/auth/signin", "/auth/forgot", "/auth/reset", "/auth/accept-invitation"],
)
async def test_route_is_limited_per_address(anonymous_client, path):
    await exhaust_address_limit(anonymous_client, path)

    response = await anonymous_client.post(path, json={})

    assert (response.status_code, response.json()["code"]) == (429, "too_many_requests")


@pytest.mark.usefixtures("low_address_limit")
async def test_new_window_starts_from_zero(anonymous_client, clock):
    await exhaust_address_limit(anonymous_client, "/auth/signup")
    clock.advance(timedelta(minutes=15))
    await exhaust_address_limit(anonymous_client, "/auth/signup")

    assert (await anonymous_client.post("/auth/signup", json={})).status_code == 429


@pytest.mark.usefixtures("low_address_limit")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 422),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 422),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 422),
    ],
)
async def test_limit_applies_to_one_subscriber(app, first_address, second_address, expected_status):
    await exhaust_address_limit(create_client_at(app, first_address), "/auth/signup")

    response = await create_client_at(app, second_address).post("/auth/signup", json={})

    assert response.status_code == expected_status


async def test_job_deletes_expired_counters(anonymous_client, advance_clock, session):
    await sign_in(anonymous_client, "nobody@example.com")

    await advance_clock(minutes=15)

    assert await session.scalar(select(func.count(RateLimitCounter.key_hash))) == 0
