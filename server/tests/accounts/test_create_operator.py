import asyncio

import pytest
from typer.testing import CliRunner

from auvolant.cli import app as cli_app
from tests.support.auth import sign_in
from tests.support.factories import PASSWORD

EMAIL = "operator@example.com"


@pytest.fixture
def run_command(database, database_url):
    """Runs `auvolant create-operator` in a thread, since it starts an event loop of its own."""

    def run(*, prompt_input=None, **environment):
        arguments = ["--email", EMAIL, "--first-name", "Odile", "--last-name", "Roux"]
        return asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            ["create-operator", *arguments],
            input=prompt_input,
            env={"DATABASE_URL": database_url, **environment},
        )

    return run


async def test_created_operator_can_sign_in(run_command, anonymous_client):
    await run_command(OPERATOR_PASSWORD=PASSWORD)

    assert (await sign_in(anonymous_client, EMAIL)).json()["user"]["role"] == "operator"


async def test_command_prompts_for_password_without_echo(run_command):
    result = await run_command(prompt_input=f"{PASSWORD}\n{PASSWORD}\n")

    assert result.exit_code == 0
    assert PASSWORD not in result.output


async def test_command_refuses_weak_password(run_command):
    result = await run_command(OPERATOR_PASSWORD="lettersonly")

    assert (result.exit_code, result.output) == (
        1,
        "Invalid operator. password: Password must include a letter and a digit\n",
    )


async def test_command_does_not_promote_existing_account(run_command, factory):
    user = await factory.create_user(email=EMAIL)

    result = await run_command(OPERATOR_PASSWORD=PASSWORD)

    assert (result.exit_code, (await factory.reload(user)).role) == (1, "customer")
