from datetime import datetime

import pytest

from kushal.core.clock import IST
from tests.support.medicines import create_medicine, get_medicine
from tests.support.time import parse_ist


@pytest.fixture
async def medicine(account):
    """One tablet at 20:00 daily, with 20 in stock."""
    return await create_medicine(account, pillsLeft=20)


@pytest.fixture
def run_jobs_at(clock, run_jobs):
    async def run(ist_time):
        clock.now = parse_ist(ist_time)
        await run_jobs()

    return run


@pytest.fixture
def get_statuses(client):
    """Return a function that maps a medicine's logged due times, as IST "DD HH:mm", to their status."""

    async def get(medicine):
        logs = (await get_medicine(client, medicine))["recentLogs"]
        return {f"{datetime.fromisoformat(log['dueAt']).astimezone(IST):%d %H:%M}": log["status"] for log in logs}

    return get
