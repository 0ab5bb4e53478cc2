import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.medicines import build_schedule, create_medicine, log_dose, put_dose_log
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist

DUE_AT = "2027-01-11 20:00"


async def test_dose_taken_after_midnight_is_logged_for_its_due_day(account, client, clock):
    medicine = await create_medicine(account, schedules=[build_schedule(times=["23:30"])])
    clock.now = parse_ist("2027-01-12 00:15")

    await log_dose(client, medicine, "2027-01-11 23:30", at="2027-01-12 00:15")

    logs = await list_items(client, "/dose-logs", memberId=account.self_member_id, date="2027-01-11")
    assert [log["status"] for log in logs] == ["taken"]


async def test_time_without_a_dose_is_refused(client, medicine):
    assert get_refusal(await put_dose_log(client, medicine, "2027-01-11 20:01")) == (422, "dose_not_scheduled")


async def test_dose_more_than_a_day_ahead_is_refused(client, medicine):
    assert get_refusal(await put_dose_log(client, medicine, "2027-01-12 20:00")) == (422, "dose_outside_log_window")


@pytest.mark.parametrize(("at", "expected_status"), [("2027-01-18 23:59", 200), ("2027-01-19 00:00", 422)])
async def test_dose_can_be_corrected_for_7_days(client, clock, medicine, at, expected_status):
    clock.now = parse_ist(at)

    assert (await put_dose_log(client, medicine, DUE_AT, at=at)).status_code == expected_status


async def test_timely_action_is_accepted_after_20_days_offline(client, clock, medicine):
    clock.advance(days=20)

    assert (await log_dose(client, medicine, DUE_AT))["pillsLeft"] == 19


async def test_schedule_of_another_account_is_not_found(other_account, medicine):
    assert (await put_dose_log(other_account.client, medicine, DUE_AT)).status_code == 404


async def test_adherence_counts_the_requested_days(account, client, run_jobs_at, medicine):
    await run_jobs_at("2027-01-14 23:00")
    await log_dose(client, medicine, "2027-01-13 20:00", "skipped")
    await log_dose(client, medicine, "2027-01-14 20:00")

    response = await client.get("/adherence", params={"memberId": account.self_member_id, "days": 3})

    assert response.json() == {"takenCount": 1, "skippedCount": 1, "missedCount": 1}


@st.composite
def draw_deliveries(draw):
    """Draw (at, due time, status) actions with distinct `at`, some repeated, in any order."""
    pairs = st.tuples(st.sampled_from(["10:00", "11:00", "12:00"]), st.sampled_from(["taken", "skipped", "undone"]))
    drawn_pairs = draw(st.lists(pairs, min_size=1, max_size=8))
    actions = [(f"2027-01-11 08:0{index}", *pair) for index, pair in enumerate(drawn_pairs)]
    return draw(st.permutations(actions + draw(st.lists(st.sampled_from(actions), max_size=4))))


@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(deliveries=draw_deliveries())
async def test_any_delivery_order_leaves_logs_and_stock_consistent(account, client, get_statuses, deliveries):
    schedule = build_schedule(dose=1.5, times=["10:00", "11:00", "12:00"])
    medicine = await create_medicine(account, pillsLeft=20, schedules=[schedule])

    for at, due_time, status in deliveries:
        medicine = await log_dose(client, medicine, f"2027-01-11 {due_time}", status, at=at)

    expected_statuses = {f"11 {due_time}": status for _, due_time, status in sorted(deliveries)}
    assert await get_statuses(medicine) == expected_statuses
    assert medicine["pillsLeft"] == 20 - 1.5 * list(expected_statuses.values()).count("taken")
