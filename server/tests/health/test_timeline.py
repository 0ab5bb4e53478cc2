import pytest

from tests.support.health import build_pressure_samples, build_sample, list_readings, store_samples
from tests.support.responses import get_refusal


async def delete_only_reading(client, owner):
    [reading] = await list_readings(owner)
    return await client.delete(f"/health-samples/{reading['id']}")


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


async def test_deleting_a_blood_pressure_removes_both_numbers(account):
    await store_samples(account, build_pressure_samples(120, 80, source="manual"))

    await delete_only_reading(account.client, account)

    assert await list_readings(account) == []


async def test_synced_reading_cannot_be_deleted(account):
    await store_samples(account, [build_sample("weight", 60)])

    response = await delete_only_reading(account.client, account)

    assert get_refusal(response) == (409, "synced_reading_not_deletable")


async def test_reading_of_another_account_cannot_be_deleted(client, other_account):
    await store_samples(other_account, [build_sample("weight", 60, source="manual")])

    assert get_refusal(await delete_only_reading(client, other_account)) == (404, "not_found")


async def test_timeline_of_another_account_is_not_found(client, other_account):
    response = await client.get("/health-samples", params={"memberId": other_account.self_member_id})

    assert get_refusal(response) == (404, "not_found")
