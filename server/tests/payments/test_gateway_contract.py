"""What every `PaymentGateway` must do. Add a release adapter to `CONTRACT_SUBJECTS`."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import uuid4

import pytest

from auvolant.adapters.payment_gateway import PaymentDeclinedError, PaymentGateway
from tests.fakes.payment_gateway import APPROVE_TOKEN, DECLINE_TOKEN, FakePaymentGateway


@dataclass(frozen=True)
class ContractSubject:
    gateway: PaymentGateway
    approved_token: str
    declined_token: str
    # Returns the (held, taken) cents of a reference, as the processor reports them.
    get_balance: Callable[[str], Awaitable[tuple[int, int]]]


def create_fake_subject(database):
    gateway = FakePaymentGateway(database.engine)

    async def get_balance(reference):
        entries = [entry for entry in await gateway.list_entries() if entry.reference == reference]
        return (
            sum(entry.amount_cents for entry in entries if entry.status == "authorised"),
            sum(entry.amount_cents for entry in entries if entry.status == "captured"),
        )

    return ContractSubject(gateway, APPROVE_TOKEN, DECLINE_TOKEN, get_balance)


CONTRACT_SUBJECTS = [create_fake_subject]


@pytest.fixture(params=CONTRACT_SUBJECTS)
def subject(request, database):
    return request.param(database)


@pytest.fixture
def reference():
    return str(uuid4())


@pytest.fixture
async def held_reference(subject, reference):
    await subject.gateway.authorise(reference, 900, subject.approved_token)
    return reference


async def test_authorise_holds_amount(subject, held_reference):
    assert await subject.get_balance(held_reference) == (900, 0)


async def test_repeated_authorise_holds_once(subject, held_reference):
    await subject.gateway.authorise(held_reference, 900, subject.approved_token)

    assert await subject.get_balance(held_reference) == (900, 0)


async def test_declined_card_holds_nothing(subject, reference):
    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.authorise(reference, 900, subject.declined_token)

    assert await subject.get_balance(reference) == (0, 0)


async def test_unknown_token_is_declined(subject, reference):
    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.authorise(reference, 900, "unknown")


async def test_authorise_under_minimum_is_declined(subject, reference):
    amount_cents = subject.gateway.minimum_amount_cents - 1

    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.authorise(reference, amount_cents, subject.approved_token)


@pytest.mark.parametrize("amount_cents", [900, 240])
async def test_capture_takes_amount_and_ends_hold(subject, held_reference, amount_cents):
    await subject.gateway.capture(held_reference, amount_cents)

    assert await subject.get_balance(held_reference) == (0, amount_cents)


async def test_concurrent_captures_take_amount_once(subject, held_reference):
    await asyncio.gather(*(subject.gateway.capture(held_reference, 240) for _ in range(3)))

    assert await subject.get_balance(held_reference) == (0, 240)


async def test_second_capture_with_other_amount_is_declined(subject, held_reference):
    await subject.gateway.capture(held_reference, 240)

    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.capture(held_reference, 450)

    assert await subject.get_balance(held_reference) == (0, 240)


async def test_capture_above_hold_is_declined(subject, held_reference):
    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.capture(held_reference, 901)

    assert await subject.get_balance(held_reference) == (900, 0)


async def test_capture_under_minimum_is_declined(subject, held_reference):
    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.capture(held_reference, subject.gateway.minimum_amount_cents - 1)


async def test_capture_without_hold_is_declined(subject, reference):
    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.capture(reference, 900)


async def test_release_voids_hold(subject, held_reference):
    await subject.gateway.release(held_reference)

    assert await subject.get_balance(held_reference) == (0, 0)


async def test_release_refunds_capture(subject, held_reference):
    await subject.gateway.capture(held_reference, 900)

    await subject.gateway.release(held_reference)

    assert await subject.get_balance(held_reference) == (0, 0)


async def test_repeated_release_succeeds(subject, held_reference):
    await subject.gateway.release(held_reference)

    await subject.gateway.release(held_reference)

    assert await subject.get_balance(held_reference) == (0, 0)


async def test_release_blocks_late_capture(subject, held_reference):
    await subject.gateway.release(held_reference)

    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.capture(held_reference, 900)

    assert await subject.get_balance(held_reference) == (0, 0)


async def test_release_blocks_late_authorise(subject, reference):
    await subject.gateway.release(reference)

    with pytest.raises(PaymentDeclinedError):
        await subject.gateway.authorise(reference, 900, subject.approved_token)

    assert await subject.get_balance(reference) == (0, 0)
