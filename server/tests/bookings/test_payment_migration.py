import asyncio

import asyncpg
import pytest
from alembic import command

from dev.databases import create_database_if_missing, drop_database, get_database_url
from kushal.migrations import build_alembic_config, upgrade_database

INSERT_PENDING_PAYMENT = """
    INSERT INTO payments (id, booking_id, amount_paise, state, order_id, checkout_url, attempt_number, created_at,
                          next_verification_at)
    VALUES (gen_random_uuid(), gen_random_uuid(), 60000, 'pending', 'order-1', '', 1, now(), now())
    RETURNING *
"""


@pytest.fixture
async def initial_schema_url():
    database_url = get_database_url("_test_payment_migration")
    await drop_database(database_url)
    await create_database_if_missing(database_url)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "0001")
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def connection(initial_schema_url):
    connection = await asyncpg.connect(initial_schema_url)
    yield connection
    await connection.close()


async def test_pending_payment_survives_the_upgrade(initial_schema_url, connection):
    stored_payments = await connection.fetch(INSERT_PENDING_PAYMENT)

    await asyncio.to_thread(upgrade_database, initial_schema_url)

    assert await connection.fetch("SELECT * FROM payments") == stored_payments
