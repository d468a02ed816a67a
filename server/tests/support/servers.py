"""Real server processes, for tests that need sockets, several workers or a signal."""

import asyncio
import os
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.ports import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 60
# Shared, because loading the certificates at each poll takes the CPU from the starting server.
_SSL_CONTEXT = httpx.create_ssl_context()


@dataclass(frozen=True)
class RunningServer:
    url: str
    process: subprocess.Popen


async def wait_until(is_satisfied):
    """Poll the async function `is_satisfied`, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await is_satisfied():
                return result
            await asyncio.sleep(0.05)


async def is_responding(url):
    try:
        async with httpx.AsyncClient(verify=_SSL_CONTEXT) as client:
            return (await client.get(url)).is_success
    except httpx.TransportError:
        return False


@asynccontextmanager
async def run_server(
    database_url, *, port=None, app_factory="dev.main:create_dev_app", environment=None
):
    """Run one worker on a loopback port. It uses the system time, and runs the periodic jobs."""
    port = port or find_free_port()
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        "--factory",
        app_factory,
        "--port",
        str(port),
        "--no-access-log",
    ]
    process = await asyncio.to_thread(
        subprocess.Popen,
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url, **(environment or {})},
    )
    server = RunningServer(f"http://127.0.0.1:{port}", process)
    try:
        await wait_until(lambda: is_responding(f"{server.url}/health"))
        yield server
    finally:
        process.kill()
        process.wait()
