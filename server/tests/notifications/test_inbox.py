import pytest

from auvolant.notifications.locales import LOCALES
from auvolant.notifications.models import NotificationKind
from auvolant.users.models import Language
from tests.support.orders import post_action


async def list_kinds(client, **parameters):
    return [
        entry["kind"]
        for entry in (await client.get("/notifications", params=parameters)).json()["items"]
    ]


async def test_list_holds_only_notifications_of_caller(merchant_client, customer_client, order):
    await post_action(merchant_client, order, "accept")

    assert await list_kinds(customer_client) == ["accepted"]


async def test_pending_list_omits_acknowledged_notification(merchant_client, order):
    [notification] = (await merchant_client.get("/notifications?pending=true")).json()["items"]

    await merchant_client.post(f"/notifications/{notification['id']}/acknowledge")

    assert await list_kinds(merchant_client, pending=True) == []


async def test_pending_list_omits_notification_of_earlier_status(
    merchant_client, customer_client, order
):
    await post_action(merchant_client, order, "accept")
    await post_action(merchant_client, order, "ready")

    assert await list_kinds(customer_client, pending=True) == ["ready"]


async def test_notifications_are_deleted_after_30_days(
    merchant_client, customer_client, order, advance_clock
):
    await post_action(customer_client, order, "cancel")

    await advance_clock(days=31)

    assert await list_kinds(merchant_client) == []


@pytest.mark.parametrize("language", list(Language))
def test_each_kind_has_wording_in_each_language(language):
    assert set(LOCALES[language].messages) == set(NotificationKind)
