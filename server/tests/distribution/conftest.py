"""Installs the server outside the checkout and runs it with only the documented settings."""

import os
import subprocess
import sys
from dataclasses import dataclass

import httpx
import pytest
from aiosmtpd.controller import Controller

from dev.databases import create_temporary_database
from dev.ports import find_free_port
from tests.distribution.first_order import OPERATOR_EMAIL, EmailRecorder, complete_first_order
from tests.support.factories import PASSWORD
from tests.support.servers import SERVER_DIRECTORY, is_responding, wait_until

METRICS_TOKEN = "metrics-token-for-tests"


@dataclass(frozen=True)
class ProductionRun:
    order: dict
    secrets: list[str]
    log_lines: list[str]
    metrics: str


def build_wheel(output_directory):
    command = [
        sys.executable,
        "-m",
        "pip",
        "wheel",
        "--no-deps",
        "-w",
        output_directory,
        SERVER_DIRECTORY,
    ]
    subprocess.run(command, check=True)
    return next(output_directory.glob("auvolant-*.whl"))


@pytest.fixture(scope="session")
def wheel_path(tmp_path_factory):
    return build_wheel(tmp_path_factory.mktemp("wheel"))


@pytest.fixture(scope="session", params=["wheel", "git"])
def installed_command(request, wheel_path, tmp_path_factory):
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    environment_directory = tmp_path_factory.mktemp("environment")
    subprocess.run([sys.executable, "-m", "venv", environment_directory], check=True)
    source = wheel_path if request.param == "wheel" else git_url
    subprocess.run([environment_directory / "bin/pip", "install", "--quiet", source], check=True)
    return environment_directory / "bin/auvolant"


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(EmailRecorder(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def production_server(installed_command, smtp_server):
    """Yield the URL and the log file of two workers on a database that has only an operator."""
    working_directory = installed_command.parent
    port = find_free_port()
    log_path = working_directory / "server.log"
    with create_temporary_database() as database_url, log_path.open("w") as log_file:
        options = {
            "cwd": working_directory,
            "env": {
                "DATABASE_URL": database_url,
                "JWT_SECRET": os.urandom(32).hex(),
                "SMTP_HOST": smtp_server.hostname,
                "SMTP_PORT": str(smtp_server.port),
                "SMTP_SECURITY": "none",
                "EMAIL_FROM": "Auvolant <commandes@example.com>",
                "METRICS_TOKEN": METRICS_TOKEN,
                "OPERATOR_PASSWORD": PASSWORD,
            },
        }
        operator_arguments = [
            "--email",
            OPERATOR_EMAIL,
            "--first-name",
            "Alex",
            "--last-name",
            "Bernard",
        ]
        subprocess.run([installed_command, "migrate"], check=True, **options)
        subprocess.run(
            [installed_command, "create-operator", *operator_arguments], check=True, **options
        )
        serve_command = [installed_command, "serve", f"--port={port}", "--workers=2"]
        with subprocess.Popen(
            serve_command, stdout=log_file, stderr=log_file, **options
        ) as process:
            yield f"http://127.0.0.1:{port}", log_path
            process.terminate()


@pytest.fixture(scope="session")
async def production_run(production_server, smtp_server):
    url, log_path = production_server
    await wait_until(lambda: is_responding(f"{url}/ready"))
    order, secrets = await complete_first_order(url, smtp_server.handler)
    async with httpx.AsyncClient() as client:
        metrics = await client.get(
            f"{url}/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}
        )
    return ProductionRun(order, secrets, log_path.read_text().splitlines(), metrics.text)
