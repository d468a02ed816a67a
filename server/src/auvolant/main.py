"""The production entry point, and the only module that builds the real adapters."""

import gc
from pkgutil import resolve_name

from fastapi import FastAPI

from auvolant.adapters.clock import SystemClock
from auvolant.adapters.email_sender import SmtpEmailSender
from auvolant.app import create_app
from auvolant.config import ProductionSettings, load_settings
from auvolant.context import Adapters
from auvolant.database import Database
from auvolant.notifications.stream_push_sender import StreamPushSender
from auvolant.system.logs import configure_json_logs

GARBAGE_COLLECTION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_json_logs()
    create_push_sender = (
        resolve_name(settings.push_sender) if settings.push_sender else StreamPushSender
    )
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        payment_gateway=resolve_name(settings.payment_gateway)()
        if settings.payment_gateway
        else None,
        push_sender=create_push_sender(Database(settings.database_url)),
    )
    app = create_app(settings, adapters)
    # Spare the collector the imported modules, and a run in the middle of every request.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    return app
