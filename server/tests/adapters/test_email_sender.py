"""The production sender, against a local SMTP server."""

import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP

from auvolant.adapters.email_sender import EmailDeliveryError, SmtpEmailSender
from auvolant.auth.password_reset_email import build_password_reset_email
from auvolant.config import SmtpSettings
from auvolant.users.models import Language

RECIPIENT = "client@example.com"
EMAIL = build_password_reset_email(RECIPIENT, Language.FRENCH, "12345678", 30)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.should_respond = True

    async def receive_data(self, _server, _session, envelope):
        if not self.should_respond:
            await asyncio.Event().wait()
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_server(handler):
    hooks = SimpleNamespace(handle_DATA=handler.receive_data)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(hooks, hostname="localhost"), "127.0.0.1", 0
    )
    yield server
    server.close()


def create_sender(smtp_server, **overrides):
    values = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.sockets[0].getsockname()[1],
        "smtp_security": "none",
        "email_from": "Auvolant <no-reply@example.com>",
    }
    return SmtpEmailSender(SmtpSettings(**values | overrides))


def parse_message(envelope):
    return message_from_bytes(envelope.content, policy=policy.default)


async def test_sender_delivers_to_recipient_only(smtp_server, handler):
    await create_sender(smtp_server).send(EMAIL)

    assert [(envelope.mail_from, envelope.rcpt_tos) for envelope in handler.envelopes] == [
        ("no-reply@example.com", [RECIPIENT])
    ]


async def test_subject_keeps_accents(smtp_server, handler):
    await create_sender(smtp_server).send(EMAIL)

    message = parse_message(handler.envelopes[0])
    assert message["Subject"] == "Réinitialisez votre mot de passe Auvolant"


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_text_and_html_parts_hold_code(smtp_server, handler, subtype):
    await create_sender(smtp_server).send(EMAIL)

    assert "12345678" in parse_message(handler.envelopes[0]).get_body([subtype]).get_content()


async def test_refusal_raises_without_recipient_address(smtp_server, handler):
    handler.reply = f"550 No mailbox for {RECIPIENT}"

    with pytest.raises(EmailDeliveryError, match="SMTPDataError") as error:
        await create_sender(smtp_server).send(EMAIL)

    assert RECIPIENT not in str(error.value)


async def test_unresponsive_server_raises_after_timeout(smtp_server, handler):
    handler.should_respond = False

    with pytest.raises(EmailDeliveryError, match="Timeout"):
        await create_sender(smtp_server, smtp_timeout_seconds=0.2).send(EMAIL)


async def test_starttls_setting_sends_nothing_in_clear_text(smtp_server, handler):
    with pytest.raises(EmailDeliveryError):
        await create_sender(smtp_server, smtp_security="starttls").send(EMAIL)

    assert handler.envelopes == []
