import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from kushal.core.database import Base, create_database_engine
from kushal.core.settings import DatabaseSettings

# Importing the application registers every model on Base.metadata.
import_module("kushal.main")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
