import pytest

from tests.support.community import get_total_points
from tests.support.health import (
    build_pressure_samples,
    build_sample,
    delete_only_reading,
    get_daily_values,
    list_readings,
    store_samples,
    store_steps,
)
from tests.support.responses import get_refusal


@pytest.mark.parametrize("source", ["healthStore", "manual"])
async def test_deleting_a_blood_pressure_removes_both_numbers(account, source):
    await store_samples(account, build_pressure_samples(120, 80, source=source))

    await delete_only_reading(account)

    assert await list_readings(account) == []


@pytest.mark.parametrize(
    "samples",
    [[build_sample("weight", 354, unit="lb")], build_pressure_samples(220, 80), [build_sample("steps", 90_000)]],
)
async def test_sync_does_not_restore_a_deleted_reading(account, samples):
    await store_samples(account, samples)
    await delete_only_reading(account)

    await store_samples(account, samples)

    assert await list_readings(account) == []


@pytest.mark.parametrize(
    "other_sample",
    [
        build_sample("weight", 60),
        build_sample("weight", 160, "2027-01-11 08:01"),
        build_sample("weight", 160, source="manual"),
        build_sample("glucose", 160),
    ],
    ids=["value", "time", "source", "metric"],
)
async def test_reading_that_differs_from_a_deleted_one_is_stored(account, other_sample):
    await store_samples(account, [build_sample("weight", 160)])
    await delete_only_reading(account)

    result = await store_samples(account, [other_sample])

    assert result["storedCount"] == 1


async def test_deletion_does_not_affect_the_sync_of_another_account(account, other_account):
    await store_samples(account, [build_sample("weight", 160)])
    await delete_only_reading(account)

    result = await store_samples(other_account, [build_sample("weight", 160)])

    assert result["storedCount"] == 1


async def test_deleted_daily_total_earns_nothing_as_it_grows(account):
    await store_steps(account, 7_000)
    await delete_only_reading(account)

    await store_steps(account, 8_500)

    assert await get_total_points(account) == 0


async def test_deleted_daily_total_is_replaced_by_a_corrected_one(account):
    await store_steps(account, 90_000)
    await delete_only_reading(account)

    await store_steps(account, 6_000)

    assert await get_daily_values(account, "steps") == {"2027-01-11": 6_000}


async def test_reading_that_a_later_sync_omits_is_kept(account):
    await store_samples(account, [build_sample("weight", 60)])

    await store_samples(account, [])

    assert await get_daily_values(account, "weight") == {"2027-01-11": 60}


async def test_reading_of_another_account_cannot_be_deleted(client, other_account):
    await store_samples(other_account, [build_sample("weight", 60)])
    [reading] = await list_readings(other_account)

    assert get_refusal(await client.delete(f"/health-samples/{reading['id']}")) == (404, "not_found")
