import pytest

from kushal.medicines import dose_logs
from tests.support.medicines import create_medicine, log_unscheduled_dose, put_unscheduled_dose_log
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist

UNDO = {"status": "undone", "at": "2027-01-11 08:45"}


@pytest.fixture
async def medicine(account):
    return await create_medicine(account, pillsLeft=20, unit="tablet", schedules=[])


async def test_dose_is_listed_on_its_day(account, client, medicine):
    await log_unscheduled_dose(client, medicine, dose=1.5)

    logs = await list_items(client, "/dose-logs", memberId=account.self_member_id)

    assert [(log["status"], log["dose"], log["unit"]) for log in logs] == [("taken", 1.5, "tablet")]


async def test_dose_is_subtracted_from_stock(client, medicine):
    assert (await log_unscheduled_dose(client, medicine, dose=1.5))["pillsLeft"] == 18.5


async def test_undo_restores_stock(client, medicine):
    await log_unscheduled_dose(client, medicine, dose=2)

    assert (await log_unscheduled_dose(client, medicine, **UNDO))["pillsLeft"] == 20


async def test_replay_after_an_undo_changes_nothing(client, medicine):
    await log_unscheduled_dose(client, medicine)
    await log_unscheduled_dose(client, medicine, **UNDO)

    assert (await log_unscheduled_dose(client, medicine))["pillsLeft"] == 20


async def test_later_log_for_the_same_time_replaces_the_quantity(client, medicine):
    await log_unscheduled_dose(client, medicine, dose=1)

    assert (await log_unscheduled_dose(client, medicine, dose=2, at="2027-01-11 08:45"))["pillsLeft"] == 18


async def test_dose_undone_hours_later_is_not_missed(account, client, clock, medicine):
    await log_unscheduled_dose(client, medicine)
    clock.now = parse_ist("2027-01-11 20:00")

    await log_unscheduled_dose(client, medicine, status="undone", at="2027-01-11 20:00")

    assert await list_items(client, "/dose-logs", memberId=account.self_member_id) == []


async def test_dose_is_not_counted_in_adherence(account, client, medicine):
    await log_unscheduled_dose(client, medicine)

    response = await client.get("/adherence", params={"memberId": account.self_member_id, "days": 7})

    assert response.json()["takenCount"] == 0


async def test_dose_older_than_7_days_is_refused(client, medicine):
    response = await put_unscheduled_dose_log(client, medicine, "2027-01-03 23:59", at="2027-01-11 09:00")

    assert get_refusal(response) == (422, "dose_outside_log_window")


@pytest.mark.parametrize("overrides", [{"dose": 0}, {"dose": 5001}, {"status": "skipped"}], ids=str)
async def test_invalid_log_is_refused(client, medicine, overrides):
    assert get_refusal(await put_unscheduled_dose_log(client, medicine, **overrides)) == (422, "invalid_input")


async def test_logs_are_rate_limited(client, medicine, monkeypatch):
    monkeypatch.setattr(dose_logs, "MAX_UNSCHEDULED_LOGS_PER_HOUR", 1)
    await log_unscheduled_dose(client, medicine)

    response = await put_unscheduled_dose_log(client, medicine, "2027-01-11 08:45")

    assert get_refusal(response) == (429, "rate_limit_exceeded")
