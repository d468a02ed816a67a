"""The `auvolant` command."""

import typer
import uvicorn

from auvolant.config import DatabaseSettings, ProductionSettings, load_settings
from auvolant.migrations.runner import upgrade_database

GRACEFUL_SHUTDOWN_SECONDS = 15

# Local variables in a traceback would print passwords and the database address.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    # Fail here, in one line, instead of once in each worker.
    load_settings(ProductionSettings)
    uvicorn.run(
        "auvolant.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )
