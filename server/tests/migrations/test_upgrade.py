import asyncio
from pathlib import Path

import asyncpg
import pytest
from alembic import command

from dev.databases import create_database_if_missing, drop_database, get_database_url
from kushal.migrations import build_alembic_config, upgrade_database

INITIAL_ROWS_SQL = Path(__file__).with_name("revision_0001.sql").read_text()


@pytest.fixture
async def initial_schema_url():
    database_url = get_database_url("_test_upgrade")
    await drop_database(database_url)
    await create_database_if_missing(database_url)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "0001")
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def connection(initial_schema_url):
    open_connection = await asyncpg.connect(initial_schema_url)
    await open_connection.execute(INITIAL_ROWS_SQL)
    yield open_connection
    await open_connection.close()


@pytest.mark.parametrize("table_name", ["dose_logs", "health_samples", "payments"])
async def test_row_of_the_initial_schema_survives_every_migration(initial_schema_url, connection, table_name):
    [expected_row] = await connection.fetch(f"SELECT * FROM {table_name}")

    await asyncio.to_thread(upgrade_database, initial_schema_url)

    assert await connection.fetch(f"SELECT * FROM {table_name}") == [expected_row]
