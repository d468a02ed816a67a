"""`python -m dev`: prepares the database, prints the test logins and serves the dev app."""

import asyncio

import uvicorn

from auvolant.config import load_settings
from auvolant.migrations.runner import upgrade_database
from dev.databases import create_database_if_missing
from dev.ports import require_free_port
from dev.seed import load_accounts, seed_empty_database
from dev.settings import DevSettings


def run_dev_server() -> None:
    settings = load_settings(DevSettings)
    require_free_port(settings.dev_host, settings.port)
    create_database_if_missing(settings.database_url)
    upgrade_database(settings.database_url)
    asyncio.run(seed_empty_database(settings))

    print(f"API: http://localhost:{settings.port}\nTest logins:")
    for account in load_accounts(settings):
        print(f"  {account.role:<9} {account.email:<25} {account.password}", flush=True)
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=settings.dev_host,
        port=settings.port,
        access_log=False,
        date_header=False,
        timeout_graceful_shutdown=2,
    )


run_dev_server()
