import asyncio

import pytest
from typer.testing import CliRunner

from kushal.cli import cli
from kushal.staff.accounts import PASSWORD_CONTEXT, find_staff_account
from tests.support.catalog import create_lab
from tests.support.responses import list_items

EMAIL = "imran@kushal.test"


@pytest.fixture
def run_command(database_url):
    def invoke_cli(*arguments, stdin):
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, input=stdin, env={"DATABASE_URL": database_url})

    return invoke_cli


@pytest.fixture
async def import_packages(run_command, session):
    await create_lab(session, name="Sahyog")
    return lambda content, *options: run_command(
        "import", "packages", "-", "--default", "lab=Sahyog", *options, stdin=content
    )


async def test_create_staff_stores_a_hash_of_the_password(run_command, session):
    await run_command("create-staff", EMAIL, "--name", "Imran", stdin="a-long-password\n" * 2)

    staff = await find_staff_account(session, email=EMAIL)
    assert PASSWORD_CONTEXT.verify("a-long-password", staff.password_hash)


async def test_create_staff_refuses_a_short_password(run_command):
    result = await run_command("create-staff", EMAIL, "--name", "Imran", stdin="short\n" * 2)

    assert result.exit_code == 1
    assert "at least 12 characters" in result.output


async def test_import_saves_the_rows(import_packages, client):
    await import_packages("Name,Price\nTSH,300")

    assert [package["name"] for package in await list_items(client, "/packages")] == ["TSH"]


async def test_dry_run_saves_nothing(import_packages, client):
    result = await import_packages("Name,Price\nTSH,300", "--dry-run")

    assert "1 added" in result.output
    assert await list_items(client, "/packages") == []


async def test_import_fails_with_the_row_and_column_of_an_error(import_packages):
    result = await import_packages("Name,Price\nTSH,ask")

    assert result.exit_code == 1
    assert "Row 2, Price “ask”" in result.output
