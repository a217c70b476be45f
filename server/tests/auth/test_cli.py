import asyncio
import socket

import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from floorturn.cli import cli
from tests.support.api_user import read_json
from tests.support.databases import list_differences_from_models

CREATE_ORGANIZATION = [
    "create-organization",
    "--name=Harbor",
    "--admin-subject=Avery@Example.com",
    "--admin-name=Avery",
]
COMMANDS = [["migrate"], CREATE_ORGANIZATION, ["reset-password", "--subject=maria"]]


@pytest.fixture(autouse=True)
def directory_without_env_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)


async def run_command(arguments, database_url):
    """In a thread, because a command starts its own event loop."""
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})


def get_error_line(result):
    assert result.exit_code != 0
    [line] = result.output.splitlines()
    return line


async def test_migrate_creates_the_schema_of_the_models(empty_database_url):
    await run_command(["migrate"], empty_database_url)

    assert list_differences_from_models(empty_database_url) == []


async def test_migrate_on_a_current_database_succeeds(database_url):
    assert (await run_command(["migrate"], database_url)).output == "The database is up to date.\n"


async def test_create_organization_prints_the_admins_temporary_password_last(database_url, device):
    result = await run_command(CREATE_ORGANIZATION, database_url)

    user = read_json(await device.sign_in("avery@example.com", result.stdout.splitlines()[-1]))["user"]
    assert (user["role"], user["email"], user["must_change_password"]) == ("corporate", "avery@example.com", True)


async def test_create_organization_refuses_a_login_in_use(database_url, maria):
    result = await run_command([*CREATE_ORGANIZATION, "--admin-subject=MARIA"], database_url)

    assert "maria is already in use" in result.stderr


async def test_create_organization_refuses_a_blank_name(database_url):
    result = await run_command([*CREATE_ORGANIZATION, "--name= "], database_url)

    assert (result.exit_code, result.stdout) == (2, "")


async def test_create_organization_before_migrate_says_to_migrate(empty_database_url):
    result = await run_command(CREATE_ORGANIZATION, empty_database_url)

    assert get_error_line(result) == "The database in DATABASE_URL lacks tables. Run: floorturn migrate"


async def test_reset_password_admits_a_throttled_user(database_url, maria, device):
    for _ in range(10):
        await device.sign_in(password="a wrong password")

    result = await run_command(["reset-password", "--subject=Maria"], database_url)

    session = read_json(await device.sign_in(password=result.stdout.splitlines()[-1]))
    assert session["user"]["must_change_password"] is True


async def test_reset_password_ends_the_users_sessions(database_url, signed_in_device):
    await run_command(["reset-password", "--subject=maria"], database_url)

    assert (await signed_in_device.get_current_user()).status_code == 401


async def test_reset_password_names_an_unknown_login(database_url):
    result = await run_command(["reset-password", "--subject=nobody"], database_url)

    assert "No enabled account has the login nobody" in result.stderr


@pytest.mark.parametrize("arguments", COMMANDS, ids=lambda arguments: arguments[0])
class TestDatabaseErrors:
    async def test_unset_database_url_gets_one_line(self, arguments):
        assert get_error_line(await run_command(arguments, None)) == "Invalid settings: DATABASE_URL is not set."

    async def test_missing_database_gets_one_line(self, arguments, database_url):
        result = await run_command(arguments, replace_database_name(database_url, "floorturn_test_missing"))

        assert get_error_line(result).endswith('database "floorturn_test_missing" does not exist')

    async def test_unreachable_server_gets_one_line_without_the_password(self, arguments):
        with socket.socket() as unconnectable_socket:
            unconnectable_socket.bind(("127.0.0.1", 0))
            port = unconnectable_socket.getsockname()[1]

            line = get_error_line(await run_command(arguments, f"postgresql://app:hunter2@127.0.0.1:{port}/floorturn"))

        assert line.startswith("Cannot use the database in DATABASE_URL: connection failed")
        assert "hunter2" not in line
