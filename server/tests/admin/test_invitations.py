import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from auvolant.admin.invitations import MAX_FAILED_ATTEMPT_COUNT, MAX_TEAM_SIZE
from auvolant.admin.models import Invitation
from auvolant.users.models import Language
from tests.support.factories import PASSWORD

EMAIL = "louise@example.com"


@pytest.fixture
def invite_staff(operator_client, shop):
    return lambda email=EMAIL, shop_id=shop.id: operator_client.post(
        f"/admin/shops/{shop_id}/invitations", json={"email": email}
    )


@pytest.fixture
def get_last_code(stand_ins):
    return lambda: re.search(r"\d{8}", stand_ins.email_sender.emails[-1].text)[0]


@pytest.fixture
def accept_invitation(anonymous_client):
    profile = {"firstName": "Louise", "lastName": "Morel", "phone": "0199001234"}
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/accept-invitation",
        json=profile | {"email": email, "code": code, "password": PASSWORD},
    )


@pytest.fixture
async def invitation(invite_staff):
    return (await invite_staff()).json()


def assert_code_is_refused(response):
    assert response.json()["fields"][0]["code"] == "invalid_code"


async def test_accepting_signs_in_merchant_of_shop(
    invitation, accept_invitation, get_last_code, shop
):
    user = (await accept_invitation(get_last_code(), " Louise@Example.com ")).json()["user"]

    assert (user["role"], user["shopId"], user["email"]) == ("merchant", str(shop.id), EMAIL)


async def test_accepting_moves_person_from_invitations_to_staff(
    invitation, accept_invitation, get_last_code, operator_client, shop
):
    await accept_invitation(get_last_code())

    partner = (await operator_client.get(f"/admin/shops/{shop.id}")).json()
    assert [member["email"] for member in partner["staff"]] == [EMAIL]
    assert partner["invitations"] == []


async def test_code_is_stored_hashed(invitation, get_last_code, session):
    assert get_last_code() not in await session.scalar(select(Invitation.code_hash))


async def test_concurrent_acceptances_create_one_account(
    invitation, accept_invitation, get_last_code
):
    responses = await asyncio.gather(*(accept_invitation(get_last_code()) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_is_refused_for_another_email(invitation, accept_invitation, get_last_code):
    assert_code_is_refused(await accept_invitation(get_last_code(), "other@example.com"))


async def test_code_expires_after_seven_days(invitation, accept_invitation, get_last_code, clock):
    clock.advance(timedelta(days=7))

    assert_code_is_refused(await accept_invitation(get_last_code()))


async def test_repeated_wrong_codes_expire_invitation(invitation, accept_invitation, get_last_code):
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        await accept_invitation("0")

    assert_code_is_refused(await accept_invitation(get_last_code()))


async def test_resending_replaces_code(
    invitation, accept_invitation, get_last_code, operator_client
):
    previous_code = get_last_code()

    await operator_client.post(f"/admin/invitations/{invitation['id']}/resend")

    assert_code_is_refused(await accept_invitation(previous_code))
    assert (await accept_invitation(get_last_code())).status_code == 200


async def test_revoked_invitation_is_refused(
    invitation, accept_invitation, get_last_code, operator_client
):
    await operator_client.delete(f"/admin/invitations/{invitation['id']}")

    assert_code_is_refused(await accept_invitation(get_last_code()))


async def test_failed_resend_keeps_previous_code(
    invitation, accept_invitation, get_last_code, operator_client, stand_ins
):
    stand_ins.email_sender.should_fail = True

    response = await operator_client.post(f"/admin/invitations/{invitation['id']}/resend")

    assert response.json()["code"] == "email_not_sent"
    assert (await accept_invitation(get_last_code())).status_code == 200


async def test_email_of_existing_account_is_refused(invite_staff, customer, stand_ins):
    assert (await invite_staff(customer.email)).json()["code"] == "email_taken"
    assert stand_ins.email_sender.emails == []


async def test_email_invited_to_another_shop_is_refused(invitation, invite_staff, factory):
    other_shop = await factory.create_shop()

    assert (await invite_staff(shop_id=other_shop.id)).json()["code"] == "already_invited"


async def test_invitation_beyond_team_limit_is_refused(invite_staff, merchant):
    for index in range(MAX_TEAM_SIZE - 1):
        (await invite_staff(f"staff{index}@example.com")).raise_for_status()

    assert (await invite_staff()).json()["code"] == "team_full"


async def test_email_is_in_operator_language(invite_staff, factory, operator, stand_ins):
    await factory.update(operator, language=Language.FRENCH)

    await invite_staff()

    assert stand_ins.email_sender.emails[0].subject == "Rejoignez Maison Garnier sur Auvolant"
