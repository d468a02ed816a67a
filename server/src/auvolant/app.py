"""Assembles the application from settings and adapters that an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from auvolant.accounts.router import router as accounts_router
from auvolant.admin.operations_router import router as operations_router
from auvolant.admin.router import router as admin_router
from auvolant.auth.router import router as auth_router
from auvolant.catalogue.router import router as catalogue_router
from auvolant.config import Settings
from auvolant.context import Adapters, ServerContext, create_context
from auvolant.error_handlers import register_error_handlers
from auvolant.geocoding.router import router as geocoding_router
from auvolant.images.router import router as images_router
from auvolant.jobs import create_scheduler
from auvolant.notifications.delivery import deliver_pushes_on_order_changes
from auvolant.notifications.router import router as notifications_router
from auvolant.notifications.stream_router import router as stream_router
from auvolant.orders.router import router as orders_router
from auvolant.payments.router import router as payments_router
from auvolant.sales.router import router as sales_router
from auvolant.shops.router import router as shops_router
from auvolant.shops.update_router import router as shop_update_router
from auvolant.system.body_limit import BodyLimitMiddleware
from auvolant.system.request_monitoring import RequestMonitoringMiddleware
from auvolant.system.router import router as system_router

# Not `model`, which would document errors with the media type of a file or stream route.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}

ROUTERS = [
    orders_router,
    shops_router,
    catalogue_router,
    sales_router,
    auth_router,
    accounts_router,
    shop_update_router,
    admin_router,
    geocoding_router,
    operations_router,
    notifications_router,
    stream_router,
    images_router,
    payments_router,
    system_router,
]


@asynccontextmanager
async def _run_background_work(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    tasks = [
        asyncio.create_task(context.event_broker.listen_forever()),
        asyncio.create_task(deliver_pushes_on_order_changes(context)),
    ]
    scheduler = create_scheduler(context)
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)
    await context.database.close_connections()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Auvolant API",
        version=version("auvolant"),
        lifespan=_run_background_work,
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third-party host.
        docs=None,
        responses={
            "4XX": {"content": ERROR_CONTENT, "description": "The request is refused."},
            "5XX": {"content": ERROR_CONTENT, "description": "The server failed."},
        },
    )
    app.state.context = create_context(settings, adapters)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMonitoringMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
