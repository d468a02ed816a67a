"""The `auvolant` command."""

import asyncio
import os
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from auvolant.accounts.operators import OperatorDetails, create_operator
from auvolant.config import DatabaseSettings, ProductionSettings, load_settings
from auvolant.geocoding.commands import import_address_files
from auvolant.model_registry import register_all_models
from auvolant.system.logs import configure_json_logs
from auvolant.users.models import Language
from auvolant.users.service import EmailTakenError

GRACEFUL_SHUTDOWN_SECONDS = 15

# Local variables in a traceback would print passwords and the database address.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("import-addresses")(import_address_files)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    # Imported here, since every worker imports this module and Alembic takes 6 MB.
    from auvolant.migrations.runner import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@app.command("create-operator")
def create_operator_account(
    email: Annotated[str, typer.Option(prompt=True)],
    first_name: Annotated[str, typer.Option(prompt=True)],
    last_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[
        str,
        typer.Option(
            prompt=True, confirmation_prompt=True, hide_input=True, envvar="OPERATOR_PASSWORD"
        ),
    ],
    language: Language = Language.FRENCH,
) -> None:
    """Create an operator in the database at DATABASE_URL. Asks for each value that is missing."""
    database_url = load_settings(DatabaseSettings).database_url
    register_all_models()
    try:
        details = OperatorDetails(
            email=email,
            first_name=first_name,
            last_name=last_name,
            password=password,
            language=language,
        )
        asyncio.run(create_operator(database_url, details))
    except ValidationError as error:
        problems = "; ".join(f"{entry['loc'][0]}: {entry['msg']}" for entry in error.errors())
        raise SystemExit(f"Invalid operator. {problems}") from None
    except EmailTakenError:
        raise SystemExit(f"An account with email={email} already exists.") from None
    typer.echo(f"Created the operator {details.email}.")


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    # Fail here, in one line, instead of once in each worker.
    load_settings(ProductionSettings)
    configure_json_logs()
    with TemporaryDirectory(prefix="auvolant-metrics-") as metrics_directory:
        if workers > 1:
            os.environ["PROMETHEUS_MULTIPROC_DIR"] = metrics_directory
        uvicorn.run(
            "auvolant.main:create_production_app",
            factory=True,
            host=host,
            port=port,
            workers=workers,
            ws="none",
            access_log=False,
            log_config=None,
            timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        )
