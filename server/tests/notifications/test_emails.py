import pytest

from tests.support.orders import create_order, post_action


@pytest.fixture
def list_emails(stand_ins):
    return lambda user: [email for email in stand_ins.email_sender.emails if email.to == user.email]


async def test_notification_is_not_emailed_before_30_seconds(
    merchant, order, advance_clock, list_emails
):
    await advance_clock(seconds=29)

    assert list_emails(merchant) == []


async def test_unacknowledged_notification_is_emailed_once(
    merchant, order, advance_clock, list_emails
):
    await advance_clock(seconds=30)
    await advance_clock(minutes=5)

    assert [email.subject for email in list_emails(merchant)] == [f"New order {order['number']}"]


async def test_acknowledged_notification_is_not_emailed(
    merchant, merchant_client, order, advance_clock, list_emails
):
    [notification] = (await merchant_client.get("/notifications")).json()["items"]
    await merchant_client.post(f"/notifications/{notification['id']}/acknowledge")

    await advance_clock(seconds=30)

    assert list_emails(merchant) == []


async def test_notification_is_not_emailed_once_order_has_moved_on(
    merchant, merchant_client, order, advance_clock, list_emails
):
    await post_action(merchant_client, order, "accept")

    await advance_clock(seconds=30)

    assert list_emails(merchant) == []


async def test_failed_email_is_retried(merchant, order, advance_clock, stand_ins, list_emails):
    stand_ins.email_sender.should_fail = True
    await advance_clock(seconds=30)
    stand_ins.email_sender.should_fail = False

    await advance_clock(seconds=60)

    assert len(list_emails(merchant)) == 1


async def test_acceptance_emails_confirmation_with_lines_and_total(
    customer, merchant_client, order, run_jobs, list_emails
):
    await post_action(merchant_client, order, "accept")
    await run_jobs()

    [email] = list_emails(customer)
    assert "2 × Pain de campagne  €9.00\nTotal  €9.00" in email.text


async def test_markup_in_refusal_reason_stays_text_in_email(
    customer, merchant_client, order, advance_clock, list_emails
):
    await post_action(merchant_client, order, "refuse", reason="<b>Closed</b>")

    await advance_clock(seconds=30)

    assert "&lt;b&gt;Closed&lt;/b&gt;" in list_emails(customer)[0].html


async def test_line_break_in_name_stays_out_of_subject(
    factory, shop, merchant, customer_client, item, advance_clock, list_emails
):
    await factory.update(shop, name="Maison\r\nBcc: other@example.com")
    for _ in range(3):
        await create_order(customer_client, item)
    await advance_clock(minutes=15)

    await advance_clock(seconds=30)

    assert [email.subject for email in list_emails(merchant)] == [
        "Maison Bcc: other@example.com is paused"
    ]
