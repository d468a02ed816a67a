from sqlalchemy import select

from auvolant.auth.models import AuthSession

TOKEN_BODY = {"token": "device-token", "platform": "android"}


async def list_token_owner_ids(session):
    return list(
        await session.scalars(
            select(AuthSession.user_id).where(AuthSession.push_token.is_not(None))
        )
    )


async def test_registered_push_token_is_stored_for_its_user(customer_client, customer, session):
    await customer_client.put("/me/push-token", json=TOKEN_BODY)

    assert await list_token_owner_ids(session) == [customer.id]


async def test_push_token_moves_to_account_that_registers_it_last(
    customer_client, merchant_client, merchant, session
):
    await customer_client.put("/me/push-token", json=TOKEN_BODY)

    await merchant_client.put("/me/push-token", json=TOKEN_BODY)

    assert await list_token_owner_ids(session) == [merchant.id]


async def test_removed_push_token_is_not_stored(customer_client, session):
    await customer_client.put("/me/push-token", json=TOKEN_BODY)

    await customer_client.delete("/me/push-token")

    assert await list_token_owner_ids(session) == []


async def test_sign_out_removes_push_token(customer_client, session):
    await customer_client.put("/me/push-token", json=TOKEN_BODY)

    await customer_client.post("/auth/signout")

    assert await list_token_owner_ids(session) == []
