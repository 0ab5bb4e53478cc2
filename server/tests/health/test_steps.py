import pytest

from tests.support.health import build_sample, get_daily_values, list_readings, store_samples, store_steps


@pytest.mark.parametrize(("later_total", "expected_total"), [(6_000, 6_000), (3_000, 4_000)])
async def test_daily_total_is_replaced_only_by_a_greater_one(account, later_total, expected_total):
    await store_steps(account, 4_000, at="2027-01-11 07:00")

    await store_steps(account, later_total, at="2027-01-11 08:00")

    assert [reading["value"] for reading in await list_readings(account)] == [expected_total]


async def test_batch_with_two_totals_for_one_day_keeps_the_greater(account):
    await store_samples(account, [build_sample("steps", 6_000), build_sample("steps", 4_000)])

    assert await get_daily_values(account, "steps") == {"2027-01-11": 6_000}


@pytest.mark.parametrize(("store_total", "expected_steps"), [(4_000, 5_000), (7_000, 7_000)])
async def test_day_has_the_greater_of_the_store_total_and_the_manual_sum(account, store_total, expected_steps):
    await store_steps(account, 2_000, source="manual")
    await store_steps(account, 3_000, source="manual")

    await store_steps(account, store_total)

    assert await get_daily_values(account, "steps") == {"2027-01-11": expected_steps}


async def test_manual_steps_at_midnight_do_not_block_an_equal_daily_total(account):
    await store_steps(account, 4_000, at="2027-01-11 00:00", source="manual")

    await store_steps(account, 4_000)

    assert {reading["source"] for reading in await list_readings(account)} == {"manual", "healthStore"}


@pytest.mark.parametrize("source", ["healthStore", "manual"])
async def test_steps_at_23_30_utc_on_sunday_belong_to_monday(account, source):
    await store_samples(account, [build_sample("steps", 900, source=source) | {"at": "2027-01-10T23:30:00Z"}])

    assert await get_daily_values(account, "steps") == {"2027-01-11": 900}
