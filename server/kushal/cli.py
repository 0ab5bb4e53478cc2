import json

import typer

from kushal.core.settings import DatabaseSettings
from kushal.main import create_api
from kushal.migrations import upgrade_database

cli = typer.Typer(help="Administer a Kushal server.", no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to the current schema."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
