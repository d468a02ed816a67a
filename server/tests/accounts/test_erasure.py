import asyncio

import pytest
from sqlalchemy import text

from auvolant.users.models import Role
from auvolant.users.service import lock_user
from tests.support.auth import sign_in
from tests.support.factories import PASSWORD
from tests.support.orders import (
    advance_order,
    build_order_body,
    create_order,
    get_field_errors,
    get_order,
    post_action,
    post_order,
)
from tests.support.servers import wait_until

PERSONAL_VALUES = {
    "first_name": "Philomène",
    "last_name": "Quenneville",
    "phone": "612349876",
    "email": "philomene@example.com",
    "plate": "QZ-987-XW",
    "model": "Berlingo",
    "line_note": "Sans gluten pour Anatole",
    "parking_note": "Devant chez moi",
    "push_token": "device-push-token",
}


@pytest.fixture
async def customer(factory):
    return await factory.create_user(
        first_name=PERSONAL_VALUES["first_name"],
        last_name=PERSONAL_VALUES["last_name"],
        phone=f"+33{PERSONAL_VALUES['phone']}",
        email=PERSONAL_VALUES["email"],
    )


@pytest.fixture
async def past_order(customer_client, merchant_client, item):
    vehicle = {"plate": PERSONAL_VALUES["plate"], "colour": "red", "model": "Berlingo"}
    lines = [{"itemId": str(item.id), "qty": 2, "note": PERSONAL_VALUES["line_note"]}]
    order = await create_order(customer_client, item, lines=lines, vehicle=vehicle)
    await advance_order(customer_client, merchant_client, order, "ready")
    await post_action(customer_client, order, "arrive", parkingNote=PERSONAL_VALUES["parking_note"])
    return (await post_action(merchant_client, order, "handover", paymentCollected=True)).json()


async def delete_account(client, password=PASSWORD):
    return await client.request("DELETE", "/me", json={"password": password})


async def find_personal_values(session):
    """Return the keys of `PERSONAL_VALUES` whose value is in any row of any table."""
    table_names = await session.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    )
    rows = []
    for table_name in table_names.all():
        rows += await session.scalars(text(f'SELECT entry::text FROM "{table_name}" entry'))
    content = " ".join(rows).lower()
    return {key for key, value in PERSONAL_VALUES.items() if value.lower() in content}


@pytest.mark.usefixtures("past_order")
async def test_no_table_holds_personal_data_after_deletion(
    customer_client, merchant_client, anonymous_client, customer, item, session
):
    refused_order = await create_order(customer_client, item)
    await post_action(merchant_client, refused_order, "refuse", reason="Désolé Mme Quenneville")
    await anonymous_client.post("/auth/forgot", json={"email": customer.email})
    await sign_in(anonymous_client, customer.email, "wrong1password")
    await customer_client.put("/me/push-token", json={"token": PERSONAL_VALUES["push_token"]})
    assert await find_personal_values(session) == set(PERSONAL_VALUES)

    await delete_account(customer_client)

    assert await find_personal_values(session) == set()


async def test_shop_keeps_anonymised_order(customer_client, merchant_client, past_order):
    await delete_account(customer_client)

    order = await get_order(merchant_client, past_order)
    assert (order["status"], order["totalCents"], order["customer"]) == (
        "handed_over",
        900,
        {"firstName": "", "phone": None, "language": "en"},
    )


async def test_deletion_leaves_orders_of_other_customers_intact(
    customer_client, create_client, factory, item
):
    other_client = await create_client(await factory.create_user())
    lines = [{"itemId": str(item.id), "qty": 2, "note": "Bien cuit"}]
    vehicle = {"plate": "AB-123-CD", "colour": "blue"}
    order = await create_order(other_client, item, lines=lines, vehicle=vehicle)

    await delete_account(customer_client)

    assert await get_order(other_client, order) == order


async def test_deletion_revokes_every_device(customer_client, create_client, customer):
    other_device = await create_client(customer)

    await delete_account(customer_client)

    assert (await customer_client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 401


async def test_email_can_sign_up_again(customer_client, anonymous_client, customer):
    await delete_account(customer_client)

    response = await anonymous_client.post(
        "/auth/signup",
        json={
            "lastName": "Martin",
            "firstName": "Camille",
            "phone": "0612345678",
            "email": customer.email,
            "password": PASSWORD,
        },
    )

    assert response.status_code == 201


async def test_wrong_password_deletes_nothing(customer_client):
    response = await delete_account(customer_client, "wrong1password")

    assert get_field_errors(response) == [("password", "wrong_password")]
    assert (await customer_client.get("/me")).status_code == 200


@pytest.mark.parametrize("status", ["submitted", "accepted", "ready", "arrived"])
async def test_active_order_blocks_deletion(customer_client, merchant_client, item, status):
    order = await create_order(customer_client, item)
    await advance_order(customer_client, merchant_client, order, status)

    response = await delete_account(customer_client)

    assert (response.status_code, response.json()["code"]) == (409, "active_orders")
    assert (await customer_client.get("/me")).status_code == 200


async def test_terminated_order_does_not_block_deletion(customer_client, merchant_client, item):
    order = await create_order(customer_client, item)
    await advance_order(customer_client, merchant_client, order, "ready")
    await post_action(merchant_client, order, "terminate", reason="cannot_fulfil")

    assert (await delete_account(customer_client)).status_code == 204


async def run_in_lock_order(database, session, user, *requests):
    """Queue `requests` on the row lock of `user`, then release it. Return their status codes."""
    waiter_count_query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    tasks = []

    async def is_every_task_waiting():
        return await session.scalar(waiter_count_query) == len(tasks)

    async with database.create_session() as locking_session:
        await lock_user(locking_session, user.id)
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until(is_every_task_waiting)
    return [response.status_code for response in await asyncio.gather(*tasks)]


async def test_concurrent_placement_that_locks_first_blocks_deletion(
    customer_client, customer, item, database, session
):
    placement = post_order(customer_client, build_order_body((item, 1)))
    deletion = delete_account(customer_client)

    assert await run_in_lock_order(database, session, customer, placement, deletion) == [201, 409]


async def test_concurrent_deletion_that_locks_first_refuses_placement(
    customer_client, customer, item, database, session
):
    deletion = delete_account(customer_client)
    placement = post_order(customer_client, build_order_body((item, 1)))

    assert await run_in_lock_order(database, session, customer, deletion, placement) == [204, 401]


async def test_concurrent_profile_edit_restores_nothing(
    customer_client, customer, database, session
):
    edit = customer_client.patch("/me", json={"firstName": PERSONAL_VALUES["first_name"]})

    await run_in_lock_order(database, session, customer, delete_account(customer_client), edit)

    assert await find_personal_values(session) == set()


async def test_staff_member_with_colleague_can_leave_during_order(
    customer_client, merchant_client, factory, shop, item
):
    await factory.create_merchant(shop)
    await create_order(customer_client, item)

    assert (await delete_account(merchant_client)).status_code == 204


async def test_active_order_blocks_deletion_of_last_staff_member(
    customer_client, merchant_client, item
):
    await create_order(customer_client, item)

    assert (await delete_account(merchant_client)).json()["code"] == "active_orders"


async def test_last_operator_cannot_be_deleted(operator_client):
    assert (await delete_account(operator_client)).json()["code"] == "last_operator"


async def test_operator_with_colleague_can_be_deleted(operator_client, factory):
    await factory.create_user(Role.OPERATOR)

    assert (await delete_account(operator_client)).status_code == 204
