"""Creates and drops development and test databases on the server at DATABASE_URL."""

import asyncio
import os
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import asyncpg

from kushal.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///kushal_dev"


def _get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def _replace_database_name(database_url: str, name: str) -> str:
    return re.sub(r"/[^/?]*(?=\?|$)", f"/{name}", database_url, count=1)


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with `suffix` appended to its database name."""
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    return _replace_database_name(database_url, _get_database_name(database_url) + suffix)


@asynccontextmanager
async def _connect_to_maintenance_database(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(_replace_database_name(database_url, "postgres"), timeout=5)
        try:
            yield connection
        finally:
            await connection.close()
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL ({error}): start it and set DATABASE_URL to a role that has CREATEDB."
        ) from error


async def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    async with _connect_to_maintenance_database(database_url) as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(f'CREATE DATABASE "{name}"')


async def drop_database(database_url: str) -> None:
    async with _connect_to_maintenance_database(database_url) as connection:
        await connection.execute(f'DROP DATABASE IF EXISTS "{_get_database_name(database_url)}" WITH (FORCE)')


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    """Create the database if it is missing and migrate it. `should_reset` drops it first."""
    if should_reset:
        asyncio.run(drop_database(database_url))
    asyncio.run(create_database_if_missing(database_url))
    upgrade_database(database_url)
