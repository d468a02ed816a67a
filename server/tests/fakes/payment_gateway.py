"""A card processor that keeps its ledger in PostgreSQL, so that it outlives server workers."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal

from sqlalchemy import Column, Identity, Integer, MetaData, Table, Text, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlalchemy.schema import CreateSchema

from auvolant.adapters.payment_gateway import DeclineReason, PaymentDeclinedError

APPROVE_TOKEN = "test_approve"
DECLINE_TOKEN = "test_decline"
TIMEOUT_TOKEN = "test_timeout"

HANG_SECONDS = 60

# A schema of its own keeps the ledger out of the comparison of models and migrations.
LEDGER_SCHEMA = "fake_gateway"

ledger = Table(
    "ledger",
    MetaData(schema=LEDGER_SCHEMA),
    Column("reference", Text, primary_key=True),
    Column("sequence_number", Integer, Identity()),
    Column("status", Text, nullable=False),
    # Null when the reference was released before any authorisation arrived.
    Column("authorised_cents", Integer),
    Column("captured_cents", Integer),
)

GatewayOperation = Literal["authorise", "capture", "release"]


class GatewayFault(StrEnum):
    DECLINE = "decline"
    # The call fails before the ledger changes.
    LOST_REQUEST = "lost_request"
    # The ledger changes, then the call fails.
    LOST_RESPONSE = "lost_response"
    # The ledger changes, then the call does not answer.
    HANG = "hang"


@dataclass(frozen=True)
class LedgerEntry:
    reference: str
    status: str
    amount_cents: int


class FakePaymentGateway:
    """An operation fails for as long as `faults` has an entry for it."""

    minimum_amount_cents = 50

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._has_ledger = False
        self.faults: dict[GatewayOperation, GatewayFault] = {}

    async def _create_ledger(self) -> None:
        async with self._engine.begin() as connection:
            # Workers start together, and concurrent CREATE ... IF NOT EXISTS statements conflict.
            await connection.execute(
                select(func.pg_advisory_xact_lock(func.hashtext(LEDGER_SCHEMA)))
            )
            await connection.execute(CreateSchema(LEDGER_SCHEMA, if_not_exists=True))
            await connection.run_sync(ledger.create, checkfirst=True)
        self._has_ledger = True

    @asynccontextmanager
    async def _open_ledger(self) -> AsyncIterator[AsyncConnection]:
        if not self._has_ledger:
            await self._create_ledger()
        async with self._engine.begin() as connection:
            yield connection

    async def list_entries(self) -> list[LedgerEntry]:
        amount_cents = func.coalesce(ledger.c.captured_cents, ledger.c.authorised_cents)
        async with self._open_ledger() as connection:
            rows = await connection.execute(
                select(ledger.c.reference, ledger.c.status, amount_cents)
                .where(ledger.c.authorised_cents.is_not(None))
                .order_by(ledger.c.sequence_number)
            )
        return [LedgerEntry(*row) for row in rows]

    async def authorise(self, reference: str, amount_cents: int, payment_token: str) -> None:
        if payment_token == DECLINE_TOKEN:
            raise PaymentDeclinedError(reference, DeclineReason.CARD_DECLINED)
        if payment_token not in (APPROVE_TOKEN, TIMEOUT_TOKEN):
            raise PaymentDeclinedError(reference, DeclineReason.INVALID_TOKEN)
        if amount_cents < self.minimum_amount_cents:
            raise PaymentDeclinedError(reference, DeclineReason.INVALID_AMOUNT)

        fault = GatewayFault.HANG if payment_token == TIMEOUT_TOKEN else self.get_fault("authorise")
        async with inject_fault(fault, reference), self._open_ledger() as connection:
            await connection.execute(
                insert(ledger)
                .values(reference=reference, status="authorised", authorised_cents=amount_cents)
                .on_conflict_do_nothing()
            )
            status = await connection.scalar(
                select(ledger.c.status).where(ledger.c.reference == reference)
            )
            if status == "released":
                raise PaymentDeclinedError(reference, DeclineReason.AUTHORISATION_UNAVAILABLE)

    async def capture(self, reference: str, amount_cents: int) -> None:
        fault = self.get_fault("capture")
        async with inject_fault(fault, reference), self._open_ledger() as connection:
            rows = await connection.execute(
                select(ledger).where(ledger.c.reference == reference).with_for_update()
            )
            entry = rows.one_or_none()
            if entry is None or entry.status == "released":
                raise PaymentDeclinedError(reference, DeclineReason.AUTHORISATION_UNAVAILABLE)
            is_within_hold = self.minimum_amount_cents <= amount_cents <= entry.authorised_cents
            if not is_within_hold or entry.captured_cents not in (None, amount_cents):
                raise PaymentDeclinedError(reference, DeclineReason.INVALID_AMOUNT)
            await connection.execute(
                update(ledger)
                .where(ledger.c.reference == reference)
                .values(status="captured", captured_cents=amount_cents)
            )

    async def release(self, reference: str) -> None:
        fault = self.get_fault("release")
        async with inject_fault(fault, reference), self._open_ledger() as connection:
            await connection.execute(
                insert(ledger)
                .values(reference=reference, status="released")
                .on_conflict_do_update(index_elements=["reference"], set_={"status": "released"})
            )

    def get_fault(self, operation: GatewayOperation) -> GatewayFault | None:
        return self.faults.get(operation)


@asynccontextmanager
async def inject_fault(fault: GatewayFault | None, reference: str) -> AsyncIterator[None]:
    if fault is GatewayFault.DECLINE:
        raise PaymentDeclinedError(reference, DeclineReason.CARD_DECLINED)
    if fault is GatewayFault.LOST_REQUEST:
        raise ConnectionError(f"request for reference={reference} was lost")
    yield
    if fault is GatewayFault.HANG:
        await asyncio.sleep(HANG_SECONDS)
    if fault is not None:
        raise ConnectionError(f"response for reference={reference} was lost")
