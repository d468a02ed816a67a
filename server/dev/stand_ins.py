"""The adapters that the dev entry point and the tests hand to `create_app`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from auvolant.adapters.clock import Clock
from auvolant.adapters.email_sender import Email, EmailDeliveryError
from auvolant.adapters.push_sender import PushPayload, PushSender
from auvolant.context import Adapters
from auvolant.database import Database
from auvolant.notifications.stream_push_sender import StreamPushSender
from auvolant.schemas import ApiModel
from tests.fakes.payment_gateway import FakePaymentGateway


@dataclass
class AdjustableClock:
    """Follows `base_clock`, plus the total of the calls to `advance`."""

    base_clock: Clock
    offset: timedelta = timedelta()

    def get_current_time(self) -> datetime:
        return self.base_clock.get_current_time() + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration

    def set_current_time(self, instant: datetime) -> None:
        self.advance(instant - self.get_current_time())


class RecordingEmailSender:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.should_fail = False

    async def send(self, email: Email) -> None:
        if self.should_fail:
            raise EmailDeliveryError("RecordingEmailSender has should_fail=True")
        self.emails.append(email)
        print(f"Email to {email.to}: {email.subject}\n{email.text}", flush=True)


class PushMessage(ApiModel):
    user_id: UUID
    kind: str
    payload: PushPayload


class RecordingPushSender:
    """Records each message, and forwards it to `next_sender`."""

    def __init__(self, next_sender: PushSender) -> None:
        self._next_sender = next_sender
        self.messages: list[PushMessage] = []
        self.should_fail = False

    async def send(self, user_id: UUID, kind: str, payload: PushPayload) -> None:
        if self.should_fail:
            raise ConnectionError("RecordingPushSender has should_fail=True")
        await self._next_sender.send(user_id, kind, payload)
        self.messages.append(PushMessage(user_id=user_id, kind=kind, payload=payload))


@dataclass(frozen=True)
class StandIns(Adapters):
    clock: AdjustableClock
    email_sender: RecordingEmailSender
    push_sender: RecordingPushSender
    payment_gateway: FakePaymentGateway


def create_stand_ins(database: Database, base_clock: Clock) -> StandIns:
    return StandIns(
        clock=AdjustableClock(base_clock),
        email_sender=RecordingEmailSender(),
        payment_gateway=FakePaymentGateway(database.engine),
        push_sender=RecordingPushSender(StreamPushSender(database)),
    )
