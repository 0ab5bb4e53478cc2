import asyncio
from uuid import uuid4

import asyncpg
import pytest
from alembic import command

from dev.databases import create_database_if_missing, drop_database, get_database_url
from kushal.migrations import build_alembic_config

# Every row has the same id, which is then also each foreign key.
INSERT_0001_DOSE_LOG = """
    WITH new_user AS (
        INSERT INTO users (id, phone, created_at) VALUES ($1, '+919822000010', now())
    ), new_member AS (
        INSERT INTO members (id, user_id, name, dob, sex, relation, created_at)
        VALUES ($1, $1, 'Asha', '1984-03-14', 'female', 'self', now())
    ), new_medicine AS (
        INSERT INTO medicines (id, user_id, member_id, name, form, unit, active, revision, created_at)
        VALUES ($1, $1, $1, 'Telma 40', 'tablet', 'tablet', true, 1, now())
    ), new_schedule AS (
        INSERT INTO schedules
            (id, medicine_id, revision, dose, unit, times, weekdays, start_date, food_timing, effective_from)
        VALUES ($1, $1, 1, 1, 'tablet', '{20:00}', '{1}', '2027-01-11', 'any', now())
    )
    INSERT INTO dose_logs (id, medicine_id, schedule_id, due_at, dose, unit, food_timing, status, subtracted_stock)
    VALUES ($1, $1, $1, now(), 1, 'tablet', 'any', 'taken', 1)
    RETURNING *
"""


@pytest.fixture
async def empty_database_url():
    database_url = get_database_url("_test_dose_log_migration")
    await drop_database(database_url)
    await create_database_if_missing(database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def connection(empty_database_url):
    open_connection = await asyncpg.connect(empty_database_url)
    yield open_connection
    await open_connection.close()


async def upgrade_to_revision(database_url, revision):
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)


async def test_dose_log_stored_under_0001_survives_0002(empty_database_url, connection):
    await upgrade_to_revision(empty_database_url, "0001")
    expected_logs = await connection.fetch(INSERT_0001_DOSE_LOG, uuid4())

    await upgrade_to_revision(empty_database_url, "0002")

    assert await connection.fetch("SELECT * FROM dose_logs") == expected_logs
