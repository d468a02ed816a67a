"""What one worker shares between its requests and its jobs."""

from dataclasses import dataclass
from datetime import datetime

from auvolant.adapters.clock import Clock
from auvolant.adapters.email_sender import EmailSender
from auvolant.adapters.payment_gateway import PaymentGateway
from auvolant.adapters.push_sender import PushSender
from auvolant.config import Settings
from auvolant.database import Database
from auvolant.events.broker import EventBroker


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    push_sender: PushSender
    # None when no card processor is configured.
    payment_gateway: PaymentGateway | None


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    adapters: Adapters
    database: Database
    event_broker: EventBroker

    def get_current_time(self) -> datetime:
        return self.adapters.clock.get_current_time()


def create_context(settings: Settings, adapters: Adapters) -> ServerContext:
    return ServerContext(
        settings=settings,
        adapters=adapters,
        database=Database(settings.database_url, settings.database_pool_size),
        event_broker=EventBroker(settings.database_url),
    )
