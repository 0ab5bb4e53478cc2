import asyncio
import json
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.imports.headers import match_columns
from kushal.backoffice.imports.importer import Importer, ImportRow
from kushal.backoffice.imports.plan import apply_import_plan, build_import_plan
from kushal.backoffice.imports.preview import format_plan
from kushal.backoffice.imports.registry import IMPORTERS, get_importer
from kushal.backoffice.validation import describe_error
from kushal.core.clock import SystemClock
from kushal.core.database import create_database_engine
from kushal.core.settings import DatabaseSettings
from kushal.files.service import MAX_FILE_BYTES
from kushal.migrations import upgrade_database
from kushal.staff.accounts import disable_staff_account, save_staff_account
from kushal.staff.audit import add_audit_entry
from kushal.staff.errors import StaffActionError
from kushal.staff.schemas import StaffAccountInput

cli = typer.Typer(help="Administer a Kushal server.", no_args_is_help=True, pretty_exceptions_enable=False)


def _run_in_transaction(operation: Callable[[AsyncSession], Awaitable[object]]) -> None:
    """Run `operation` on the database at DATABASE_URL. A refusal rolls back and exits with its message."""

    async def run_operation() -> None:
        engine = create_database_engine(DatabaseSettings().database_url)
        try:
            async with AsyncSession(engine) as session, session.begin():
                await operation(session)
        finally:
            await engine.dispose()

    try:
        asyncio.run(run_operation())
    except StaffActionError as error:
        raise SystemExit(error.message) from error


def _parse_defaults(importer: Importer[ImportRow], assignments: list[str]) -> dict[str, str]:
    """Return the values of COLUMN=VALUE `assignments` by field name."""
    pairs = [assignment.partition("=") for assignment in assignments]
    indexes = match_columns(importer.columns, [column_name for column_name, _, _ in pairs])
    if len(indexes) < len(pairs):
        labels = ", ".join(column.label for column in importer.columns)
        raise StaffActionError(f"--default takes COLUMN=VALUE, where COLUMN is one of: {labels}.")
    return {field_name: pairs[index][2] for field_name, index in indexes.items()}


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to the current schema."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command("create-staff")
def create_staff(email: str, name: Annotated[str, typer.Option(prompt=True)]) -> None:
    """Create a back-office account, or set a new password for an existing one."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        account_input = StaffAccountInput(email=email, name=name, password=password)
    except ValidationError as error:
        raise SystemExit("\n".join(f"{item['loc'][0]}: {describe_error(item)}" for item in error.errors())) from None
    now = SystemClock().get_now()
    _run_in_transaction(lambda session: save_staff_account(session, account_input=account_input, now=now))
    typer.echo(f"{account_input.email} can now sign in at /backoffice.")


@cli.command("disable-staff")
def disable_staff(email: str) -> None:
    """Sign a back-office account out everywhere and stop it from signing in."""
    _run_in_transaction(lambda session: disable_staff_account(session, email=email))
    typer.echo(f"{email} is disabled.")


@cli.command("import")
def import_file(
    kind: Annotated[str, typer.Argument(help=", ".join(importer.name for importer in IMPORTERS))],
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="A CSV or XLSX file.")],
    assignments: Annotated[
        list[str] | None, typer.Option("--default", metavar="COLUMN=VALUE", help="A value for rows that give none.")
    ] = None,
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Show the changes without saving them.")] = False,
) -> None:
    """Import every row of a file, or none if any has an error."""

    async def import_rows(session: AsyncSession) -> None:
        importer = get_importer(kind)
        defaults = _parse_defaults(importer, assignments or [])
        content = file.read(MAX_FILE_BYTES + 1)
        plan = await build_import_plan(session, importer=importer, content=content, defaults=defaults)
        typer.echo(format_plan(plan), err=bool(plan.errors))
        await apply_import_plan(session, plan=plan)
        summary = plan.format_summary()
        add_audit_entry(
            session, staff_id=None, subject=f"{importer.title} import", action=summary, now=SystemClock().get_now()
        )
        if is_dry_run:
            await session.rollback()
        typer.echo(f"{summary} (dry run: nothing was saved)" if is_dry_run else summary)

    _run_in_transaction(import_rows)


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Imported here, because building every route would slow the start of the other commands.
    from kushal.main import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))
