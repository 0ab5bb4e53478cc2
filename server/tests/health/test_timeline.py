import pytest

from tests.support.health import build_pressure_samples, build_sample, list_readings, store_samples
from tests.support.responses import get_refusal


async def test_all_metrics_share_one_timeline_latest_first(account):
    await store_samples(account, [build_sample("weight", 60, "2027-01-09 07:00"), *build_pressure_samples(120, 80)])
    await store_samples(account, [build_sample("glucose", 96, "2027-01-10 07:00", source="manual")])

    readings = await list_readings(account)

    assert [reading["metric"] for reading in readings] == ["bloodPressure", "glucose", "weight"]


async def test_paging_returns_simultaneous_readings_once_each(account):
    await store_samples(account, [build_sample("heartRate", value) for value in range(60, 65)])

    readings = await list_readings(account, limit=2)

    assert sorted(reading["value"] for reading in readings) == [60, 61, 62, 63, 64]


@pytest.mark.parametrize("params", [{"metric": "glucose"}, {"source": "manual"}])
async def test_timeline_is_filtered(account, params):
    await store_samples(account, [build_sample("heartRate", 70), build_sample("glucose", 96, source="manual")])

    assert [reading["value"] for reading in await list_readings(account, **params)] == [96]


async def test_day_filter_runs_from_ist_midnight_to_midnight(account):
    times = ["2027-01-08 23:59", "2027-01-09 00:00", "2027-01-09 23:59", "2027-01-10 00:00"]
    await store_samples(account, [build_sample("glucose", 90 + index, at) for index, at in enumerate(times)])

    assert [reading["value"] for reading in await list_readings(account, day="2027-01-09")] == [92, 91]


async def test_timeline_of_another_account_is_not_found(client, other_account):
    response = await client.get("/health-samples", params={"memberId": other_account.self_member_id})

    assert get_refusal(response) == (404, "not_found")
