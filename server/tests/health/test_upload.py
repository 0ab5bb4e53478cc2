import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.health import (
    build_pressure_samples,
    build_sample,
    list_readings,
    post_samples,
    store_samples,
)
from tests.support.members import create_member
from tests.support.responses import get_refusal


def build_heart_rate_samples(sample_count):
    first_time = datetime.fromisoformat("2027-01-08 00:00")
    return [build_sample("heartRate", 70, str(first_time + timedelta(minutes=index))) for index in range(sample_count)]


@pytest.mark.parametrize(
    ("sample", "expected"),
    [
        (build_sample("glucose", 7.0, unit="mmol/L"), (126, "mg/dL")),
        (build_sample("spo2", 0.97, unit="fraction"), (97, "%")),
        (build_sample("weight", 154, unit="lb"), (69.9, "kg")),
    ],
)
async def test_sample_is_converted_to_the_stored_unit(account, sample, expected):
    await store_samples(account, [sample])

    [reading] = await list_readings(account)
    assert (reading["value"], reading["unit"]) == expected


@pytest.mark.parametrize("at", ["2027-01-11T08:00:00.000+0530", "2027-01-11T02:30:00.000000001Z"])
async def test_time_formats_of_healthkit_and_health_connect_are_accepted(account, at):
    await store_samples(account, [build_sample("weight", 60) | {"at": at}])

    assert [reading["at"] for reading in await list_readings(account)] == ["2027-01-11T02:30:00Z"]


async def test_2500_readings_in_three_batches_synced_twice_are_stored_once(account):
    samples = build_heart_rate_samples(2_500)

    for batch in [samples[:1_000], samples[1_000:2_000], samples[2_000:]] * 2:
        await store_samples(account, batch)

    assert len(await list_readings(account, limit=100)) == 2_500


async def test_duplicate_needs_the_same_metric_time_and_value(account):
    sample = build_sample("heartRate", 96)
    distinct_samples = [
        build_sample("heartRate", 97),
        build_sample("glucose", 96),
        build_sample("heartRate", 96, "2027-01-11 08:01"),
    ]

    result = await store_samples(account, [sample, sample, sample | {"source": "manual"}, *distinct_samples])

    assert result == {"storedCount": 4, "rejectedCount": 0}


async def test_concurrent_uploads_store_each_reading_once(account):
    samples = build_heart_rate_samples(50)

    results = await asyncio.gather(store_samples(account, samples), store_samples(account, samples[::-1]))

    assert sum(result["storedCount"] for result in results) == 50


async def test_oversized_batch_is_refused_with_the_limit(account):
    response = await post_samples(account, build_heart_rate_samples(2_001))

    assert (response.status_code, response.json()["message"]) == (413, "Send up to 2000 readings at a time.")


@pytest.mark.parametrize(
    "invalid_sample",
    [
        build_sample("heartRate", 0),
        build_sample("heartRate", None),
        build_sample("heartRate", 70, "2027-01-12 08:00"),
        build_sample("heartRate", 70, unit="kg"),
        build_sample("heartRate", 70) | {"at": "Invalid Date"},
        build_sample("glucose", 1e308, unit="mmol/L"),
        build_sample("bpSys", 120),
    ],
)
async def test_invalid_store_sample_does_not_fail_its_batch(account, invalid_sample):
    result = await store_samples(account, [invalid_sample, build_sample("weight", 61.5)])

    assert result == {"storedCount": 1, "rejectedCount": 1}


@pytest.mark.parametrize(
    ("samples", "expected_error_code"),
    [
        ([build_sample("spo2", 101)], "reading_out_of_range"),
        ([build_sample("steps", -5)], "reading_out_of_range"),
        ([build_sample("weight", 60, "2027-01-11 09:03")], "future_reading"),
        ([build_sample("weight", 60, unit="bpm")], "reading_unit_unsupported"),
        ([build_sample("weight", "sixty")], "invalid_input"),
        ([build_sample("bpDia", 80)], "pressure_pair_invalid"),
        (build_pressure_samples(80, 120), "pressure_pair_invalid"),
        (build_pressure_samples(120, 8), "pressure_pair_invalid"),
    ],
)
async def test_invalid_manual_reading_is_refused(account, samples, expected_error_code):
    response = await post_samples(account, [sample | {"source": "manual"} for sample in samples])

    assert get_refusal(response) == (422, expected_error_code)


async def test_reading_from_a_slightly_fast_clock_is_accepted(account):
    result = await store_samples(account, [build_sample("weight", 60, "2027-01-11 09:01", source="manual")])

    assert result["storedCount"] == 1


async def test_pressures_that_share_a_time_and_a_systolic_stay_paired(account):
    await store_samples(account, [*build_pressure_samples(120, 80), *build_pressure_samples(120, 76)])

    readings = await list_readings(account)

    assert sorted((reading["value"], reading["diastolic"]) for reading in readings) == [(120, 76), (120, 80)]


async def test_store_samples_of_another_member_are_refused(account):
    member = await create_member(account.client)

    response = await post_samples(account, [build_sample("weight", 60)], member["id"])

    assert get_refusal(response) == (409, "sync_requires_self")


async def test_member_of_another_account_is_not_found(account, other_account):
    response = await post_samples(account, [build_sample("weight", 60)], other_account.self_member_id)

    assert get_refusal(response) == (404, "not_found")
