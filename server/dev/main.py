"""The dev entry point: the production application, with stand-ins and the /dev routes."""

import logging
from email.utils import format_datetime

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from auvolant.adapters.clock import Clock, SystemClock
from auvolant.app import create_app
from auvolant.config import load_settings
from auvolant.database import Database
from dev.routes import create_dev_router
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins


class ClockDateMiddleware:
    """Sends the dev clock's time as the Date header, from which the app takes the server time."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_date(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Date"] = format_datetime(
                    self._clock.get_current_time(), usegmt=True
                )
            await send(message)

        await self._app(scope, receive, send_with_date)


def create_dev_app() -> FastAPI:
    # Warnings only: a line for each request would bury the test logins and the emails.
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
    )
    settings = load_settings(DevSettings)
    stand_ins = create_stand_ins(Database(settings.database_url, pool_size=2), SystemClock())
    app = create_app(settings, stand_ins)
    app.include_router(create_dev_router(stand_ins))
    app.add_middleware(ClockDateMiddleware, clock=stand_ins.clock)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Date", "ETag", "Retry-After"],
    )
    return app
