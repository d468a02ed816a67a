import socket
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from auvolant.config import SmtpSettings


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str


class EmailDeliveryError(Exception):
    pass


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Deliver `email`, or raise `EmailDeliveryError`."""


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # aiosmtplib would load the certificates and look the host name up for every message.
        self._tls_context = ssl.create_default_context()
        self._local_hostname = socket.getfqdn()

    async def send(self, email: Email) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(email),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value()
                if settings.smtp_password
                else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                tls_context=self._tls_context,
                local_hostname=self._local_hostname,
                timeout=settings.smtp_timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of an SMTP error can hold the recipient's address, so only its type is kept.
            raise EmailDeliveryError(
                f"smtp_host={settings.smtp_host} failed with {type(error).__name__}"
            ) from None

    def _build_message(self, email: Email) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.email_from)
        message = EmailMessage()
        message["From"] = self._settings.email_from
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        return message
