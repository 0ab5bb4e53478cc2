import asyncio

import pytest

from kushal.medicines.jobs import record_missed_doses
from tests.support.medicines import build_schedule, create_medicine, log_dose

DUE_AT = "2027-01-11 20:00"


@pytest.mark.parametrize(("now", "expected"), [("21:59:59", {}), ("22:00:00", {"11 20:00": "missed"})])
async def test_dose_is_missed_2_hours_after_it_is_due(run_jobs_at, get_statuses, medicine, now, expected):
    await run_jobs_at(f"2027-01-11 {now}")

    assert await get_statuses(medicine) == expected


async def test_doses_before_creation_are_not_missed(account, run_jobs_at, get_statuses):
    medicine = await create_medicine(account, schedules=[build_schedule(times=["08:00"], startDate="2027-01-08")])

    await run_jobs_at("2027-01-11 23:00")

    assert await get_statuses(medicine) == {}


async def test_job_keeps_a_logged_dose(client, run_jobs_at, get_statuses, medicine):
    await log_dose(client, medicine, DUE_AT, "skipped")

    await run_jobs_at("2027-01-11 23:00")

    assert await get_statuses(medicine) == {"11 20:00": "skipped"}


async def test_late_delivery_replaces_a_miss(client, run_jobs_at, get_statuses, medicine):
    await run_jobs_at("2027-01-11 23:00")

    await log_dose(client, medicine, DUE_AT)

    assert await get_statuses(medicine) == {"11 20:00": "taken"}


@pytest.mark.parametrize("undo_time", ["2027-01-11 20:05", "2027-01-11 22:30"])
async def test_undone_dose_becomes_missed(client, run_jobs_at, get_statuses, medicine, undo_time):
    await log_dose(client, medicine, DUE_AT)
    await run_jobs_at(undo_time)

    await log_dose(client, medicine, DUE_AT, "undone", at=undo_time)
    await run_jobs_at("2027-01-11 23:00")

    assert await get_statuses(medicine) == {"11 20:00": "missed"}


async def test_concurrent_jobs_record_every_miss_since_the_last_run(runtime, clock, get_statuses, medicine):
    clock.advance(days=3)

    await asyncio.gather(*(record_missed_doses(runtime) for _ in range(3)))

    assert await get_statuses(medicine) == dict.fromkeys(["11 20:00", "12 20:00", "13 20:00"], "missed")
