"""Calls the gateway with a timeout. Callers hold no lock and no database connection."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog

from auvolant.adapters.payment_gateway import DeclineReason, PaymentDeclinedError, PaymentGateway
from auvolant.context import ServerContext
from auvolant.errors import InvalidFieldError

# Longer than the gateway timeout, so that a retry does not overlap the call that it repeats.
RETRY_DELAY = timedelta(seconds=10)
RETRY_BATCH_SIZE = 50

logger = structlog.get_logger()


@dataclass(frozen=True)
class GatewayResult:
    """A result that is neither a success nor a decline is unknown: money may have moved."""

    is_successful: bool
    decline_reason: DeclineReason | None = None


def check_card_amount(context: ServerContext, amount_cents: int, field: str) -> None:
    """Raise an error on `field` unless the gateway can take `amount_cents`."""
    gateway = context.adapters.payment_gateway
    if gateway is None:
        raise InvalidFieldError(field, "card_unavailable", "No payment gateway is configured")
    if amount_cents < gateway.minimum_amount_cents:
        raise InvalidFieldError(
            field,
            "below_minimum_amount",
            f"The card total is {amount_cents} cents, "
            f"expected at least {gateway.minimum_amount_cents}",
        )


async def _call_gateway(
    context: ServerContext,
    operation: str,
    reference: str,
    call: Callable[[PaymentGateway], Awaitable[None]],
) -> GatewayResult:
    gateway = context.adapters.payment_gateway
    if gateway is None:
        logger.error("payment_gateway_missing", operation=operation, reference=reference)
        return GatewayResult(is_successful=False)
    try:
        await asyncio.wait_for(call(gateway), context.settings.payment_timeout_seconds)
    except PaymentDeclinedError as error:
        logger.info(
            "payment_declined", operation=operation, reference=reference, reason=error.reason
        )
        return GatewayResult(is_successful=False, decline_reason=error.reason)
    except Exception as error:
        # The text of an adapter's exception can hold the payment token, so only its type is logged.
        logger.warning(
            "payment_result_unknown",
            operation=operation,
            reference=reference,
            error_type=type(error).__name__,
        )
        return GatewayResult(is_successful=False)
    return GatewayResult(is_successful=True)


async def authorise_payment(
    context: ServerContext, reference: str, amount_cents: int, payment_token: str
) -> GatewayResult:
    return await _call_gateway(
        context,
        "authorise",
        reference,
        lambda gateway: gateway.authorise(reference, amount_cents, payment_token),
    )


async def capture_payment(
    context: ServerContext, reference: str, amount_cents: int
) -> GatewayResult:
    return await _call_gateway(
        context, "capture", reference, lambda gateway: gateway.capture(reference, amount_cents)
    )


async def release_payment(context: ServerContext, reference: str) -> GatewayResult:
    return await _call_gateway(
        context, "release", reference, lambda gateway: gateway.release(reference)
    )
