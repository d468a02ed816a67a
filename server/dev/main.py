"""The dev entry point: the production application, with stand-ins and the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from auvolant.adapters.clock import SystemClock
from auvolant.app import create_app
from auvolant.config import load_settings
from auvolant.database import Database
from dev.routes import create_dev_router
from dev.settings import DevSettings
from dev.stand_ins import create_stand_ins


def create_dev_app() -> FastAPI:
    settings = load_settings(DevSettings)
    stand_ins = create_stand_ins(Database(settings.database_url, pool_size=2), SystemClock())
    app = create_app(settings, stand_ins)
    app.include_router(create_dev_router(stand_ins))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Date", "ETag", "Retry-After"],
    )
    return app
