"""Exits with an error if the models differ from the schema that the migrations create."""

import asyncio

from alembic import command

from dev.databases import drop_database, get_database_url, prepare_database
from kushal.migrations import build_alembic_config

database_url = get_database_url("_check")
prepare_database(database_url, should_reset=True)
try:
    command.check(build_alembic_config(database_url))
finally:
    asyncio.run(drop_database(database_url))
