import asyncio

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import create_database_if_missing, drop_database, get_database_url
from kushal.core.database import create_database_engine
from kushal.migrations import build_alembic_config

INSERT_WEIGHT = text("""
    WITH new_user AS (
        INSERT INTO users (id, phone, created_at) VALUES (gen_random_uuid(), '+919822000010', now()) RETURNING id
    ), new_member AS (
        INSERT INTO members (id, user_id, name, dob, sex, relation, created_at)
        SELECT gen_random_uuid(), id, 'Asha', '1988-06-21', 'female', 'self', now() FROM new_user RETURNING id
    )
    INSERT INTO health_samples (member_id, metric, value, at, source, is_daily_total)
    SELECT id, 'weight', 61.5, now(), 'healthStore', false FROM new_member
""")


@pytest.fixture
async def empty_database_url():
    database_url = get_database_url("_tombstone_migration_test")
    await drop_database(database_url)
    await create_database_if_missing(database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def engine(empty_database_url):
    database_engine = create_database_engine(empty_database_url)
    yield database_engine
    await database_engine.dispose()


async def test_stored_reading_survives_the_migration(empty_database_url, engine):
    config = build_alembic_config(empty_database_url)
    await asyncio.to_thread(command.upgrade, config, "0001")
    async with engine.begin() as connection:
        await connection.execute(INSERT_WEIGHT)

    await asyncio.to_thread(command.upgrade, config, "0004")

    async with engine.connect() as connection:
        assert await connection.scalar(text("SELECT value FROM health_samples")) == 61.5
