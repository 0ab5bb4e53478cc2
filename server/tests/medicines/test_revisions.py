from tests.support.medicines import build_schedule, create_medicine, get_medicine, log_dose, update_medicine
from tests.support.responses import list_items
from tests.support.time import parse_ist


async def test_renaming_keeps_the_schedules(client, medicine):
    assert (await update_medicine(client, medicine, name="Telma 80"))["schedules"] == medicine["schedules"]


async def test_dose_taken_early_stays_taken_after_an_edit(client, clock, run_jobs_at, get_statuses, medicine):
    clock.now = parse_ist("2027-01-11 19:40")
    await log_dose(client, medicine, "2027-01-11 20:00", at="2027-01-11 19:40")

    await update_medicine(client, medicine, schedules=[build_schedule(dose=2)])
    await run_jobs_at("2027-01-11 23:00")

    assert await get_statuses(medicine) == {"11 20:00": "taken"}


async def test_edit_leaves_past_days_unchanged(account, client, clock, run_jobs_at):
    medicine = await create_medicine(account, schedules=[build_schedule(dose=10, unit="unit")])
    for day in range(11, 16):
        clock.now = parse_ist(f"2027-01-{day} 20:00")
        await log_dose(client, medicine, f"2027-01-{day} 20:00")

    await update_medicine(client, medicine, schedules=[build_schedule(dose=12, unit="unit", times=["21:00"])])
    await run_jobs_at("2027-01-16 12:00")

    logs = (await get_medicine(client, medicine))["recentLogs"]
    assert [(log["status"], log["dose"]) for log in logs] == [("taken", 10)] * 5


async def test_old_dose_keeps_its_food_timing_after_an_edit(account, client, clock):
    medicine = await create_medicine(account, schedules=[build_schedule(foodTiming="after_food")])
    clock.advance(hours=11)
    await log_dose(client, medicine, "2027-01-11 20:00")
    await update_medicine(client, medicine, schedules=[build_schedule(foodTiming="before_food")])
    clock.advance(days=30)

    [log] = await list_items(client, "/dose-logs", memberId=account.self_member_id, date="2027-01-11")

    assert log["foodTiming"] == "after_food"


async def test_new_time_applies_today_before_any_dose_is_due(client, run_jobs_at, get_statuses, medicine):
    await update_medicine(client, medicine, schedules=[build_schedule(times=["21:00"])])

    await run_jobs_at("2027-01-11 23:30")

    assert list(await get_statuses(medicine)) == ["11 21:00"]


async def test_new_time_starts_tomorrow_once_a_dose_is_due(client, run_jobs_at, get_statuses, medicine):
    await run_jobs_at("2027-01-11 20:30")

    await update_medicine(client, medicine, schedules=[build_schedule(times=["21:00"])])
    await run_jobs_at("2027-01-12 23:30")

    assert list(await get_statuses(medicine)) == ["11 20:00", "12 21:00"]


async def test_second_edit_still_starts_tomorrow_once_a_dose_is_logged(client, run_jobs_at, get_statuses, medicine):
    await log_dose(client, medicine, "2027-01-11 20:00", at="2027-01-11 09:00")

    for dose in (1, 2):
        await update_medicine(client, medicine, schedules=[build_schedule(dose=dose, times=["21:00"])])
    await run_jobs_at("2027-01-11 23:30")

    assert await get_statuses(medicine) == {"11 20:00": "taken"}


async def test_new_dose_at_the_same_times_applies_today(account, client, run_jobs_at):
    times = ["10:00", "20:00"]
    medicine = await create_medicine(account, schedules=[build_schedule(times=times)])
    await run_jobs_at("2027-01-11 11:00")

    await update_medicine(client, medicine, schedules=[build_schedule(times=times, dose=2)])
    await run_jobs_at("2027-01-11 23:00")

    assert [log["dose"] for log in (await get_medicine(client, medicine))["recentLogs"]] == [1, 2]


async def test_log_is_accepted_for_a_closed_schedule(client, get_statuses, medicine):
    await update_medicine(client, medicine, schedules=[])

    await log_dose(client, medicine, "2027-01-11 20:00")

    assert await get_statuses(medicine) == {"11 20:00": "taken"}


async def test_paused_days_have_no_misses(client, run_jobs_at, get_statuses, medicine):
    await client.post(f"/medicines/{medicine['id']}/pause")
    await run_jobs_at("2027-01-13 09:00")

    await client.post(f"/medicines/{medicine['id']}/resume")
    await run_jobs_at("2027-01-13 23:00")

    assert list(await get_statuses(medicine)) == ["13 20:00"]


async def test_edit_keeps_a_paused_medicine_without_doses(client, run_jobs_at, get_statuses, medicine):
    await client.post(f"/medicines/{medicine['id']}/pause")

    await update_medicine(client, medicine, schedules=[build_schedule(dose=2)])
    await run_jobs_at("2027-01-13 09:00")

    assert await get_statuses(medicine) == {}


async def test_medicine_paused_for_a_month_still_lists_its_schedule(client, clock, medicine):
    await client.post(f"/medicines/{medicine['id']}/pause")

    clock.advance(days=30)

    assert len((await get_medicine(client, medicine))["schedules"]) == 1


async def test_revision_closed_a_month_ago_is_not_listed(client, clock, medicine):
    await update_medicine(client, medicine, schedules=[build_schedule(dose=2)])

    clock.advance(days=30)

    assert [schedule["dose"] for schedule in (await get_medicine(client, medicine))["schedules"]] == [2]
