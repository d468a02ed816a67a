"""The interface to the card processor. docs/payments.md explains how to implement it."""

from enum import StrEnum
from typing import Protocol


class DeclineReason(StrEnum):
    CARD_DECLINED = "card_declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    EXPIRED_CARD = "expired_card"
    INVALID_TOKEN = "invalid_token"
    INVALID_AMOUNT = "invalid_amount"
    AUTHORISATION_UNAVAILABLE = "authorisation_unavailable"


class PaymentDeclinedError(Exception):
    """The processor answered and moved no money. Any other exception is an unknown result."""

    def __init__(self, reference: str, reason: DeclineReason) -> None:
        super().__init__(f"payment reference={reference} was declined with reason={reason}")
        self.reason = reason


class PaymentGateway(Protocol):
    """Each call is idempotent by `reference`, which the server creates for each attempt."""

    @property
    def minimum_amount_cents(self) -> int:
        """The smallest amount that the processor authorises or captures."""

    async def authorise(self, reference: str, amount_cents: int, payment_token: str) -> None:
        """Hold `amount_cents` on the card behind `payment_token`, or raise PaymentDeclinedError."""

    async def capture(self, reference: str, amount_cents: int) -> None:
        """Take `amount_cents`, at most the held amount, or raise PaymentDeclinedError."""

    async def release(self, reference: str) -> None:
        """Void the hold or refund the capture, and block later calls with `reference`.

        It succeeds in any state, also for a reference that the processor has not seen yet.
        """
