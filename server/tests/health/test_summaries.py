from tests.support.health import (
    build_pressure_samples,
    build_sample,
    get_daily_values,
    get_metric_summary,
    store_samples,
    store_steps,
)
from tests.support.members import create_member
from tests.support.responses import get_refusal


async def test_days_split_at_ist_midnight_and_gaps_stay_gaps(account):
    times = ["2027-01-07 23:59:59", "2027-01-08 00:00", "2027-01-11 08:00"]
    await store_samples(account, [build_sample("glucose", 90 + index, at) for index, at in enumerate(times)])

    assert await get_daily_values(account, "glucose") == {"2027-01-07": 90, "2027-01-08": 91, "2027-01-11": 92}


async def test_7_day_period_starts_6_days_before_today(account):
    await store_samples(account, [build_sample("weight", 60, at) for at in ("2027-01-04 23:59", "2027-01-05 00:00")])

    assert await get_daily_values(account, "weight") == {"2027-01-05": 60}


async def test_statistics_cover_readings_not_daily_means(account):
    value_by_time = {"2027-01-10 08:00": 60, "2027-01-11 06:00": 120, "2027-01-11 07:00": 90}
    await store_samples(account, [build_sample("heartRate", value, at) for at, value in value_by_time.items()])

    summary = await get_metric_summary(account, "heartRate")

    assert summary["statistics"] == {"latest": 90, "mean": 90, "min": 60, "max": 120}


async def test_step_statistics_cover_only_days_with_steps(account):
    await store_steps(account, 9_000, at="2027-01-08 12:00")
    await store_steps(account, 3_000)

    summary = await get_metric_summary(account, "steps")

    assert summary["statistics"] == {"latest": 3_000, "mean": 6_000, "min": 3_000, "max": 9_000}


async def test_blood_pressure_has_diastolic_statistics(account):
    await store_samples(account, build_pressure_samples(130, 78, at="2027-01-10 08:00"))
    await store_samples(account, build_pressure_samples(120, 82))

    summary = await get_metric_summary(account, "bloodPressure")

    assert summary["diastolicStatistics"] == {"latest": 82, "mean": 80, "min": 78, "max": 82}


async def test_summary_lists_only_the_metrics_that_the_member_has(account):
    member = await create_member(account.client)
    await store_samples(account, [build_sample("glucose", 96, source="manual")], member["id"])
    await store_samples(account, [build_sample("weight", 60), build_sample("steps", 900)])

    response = await account.client.get("/health-summary", params={"memberId": account.self_member_id})

    assert [summary["metric"] for summary in response.json()["metrics"]] == ["steps", "weight"]


async def test_summary_of_another_account_is_not_found(client, other_account):
    response = await client.get("/health-summary", params={"memberId": other_account.self_member_id})

    assert get_refusal(response) == (404, "not_found")
