import asyncio

import pytest

from tests.support.medicines import build_schedule, create_medicine, get_medicine, log_dose, update_medicine

DUE_AT = "2027-01-11 20:00"


async def test_taking_half_a_tablet_subtracts_half(account, client):
    medicine = await create_medicine(account, pillsLeft=20, schedules=[build_schedule(dose=0.5)])

    assert (await log_dose(client, medicine, DUE_AT))["pillsLeft"] == 19.5


async def test_dose_is_logged_at_zero_stock(account, client, get_statuses):
    medicine = await create_medicine(account, pillsLeft=0)

    await log_dose(client, medicine, DUE_AT)

    assert await get_statuses(medicine) == {"11 20:00": "taken"}


async def test_stock_never_falls_below_zero(account, client):
    medicine = await create_medicine(account, pillsLeft=0.5)

    assert (await log_dose(client, medicine, DUE_AT))["pillsLeft"] == 0


async def test_undo_restores_only_the_subtracted_stock(account, client):
    medicine = await create_medicine(account, pillsLeft=0.5)
    await log_dose(client, medicine, DUE_AT)

    assert (await log_dose(client, medicine, DUE_AT, "undone", at="2027-01-11 20:01"))["pillsLeft"] == 0.5


async def test_concurrent_replays_subtract_stock_once(client, medicine):
    await asyncio.gather(*(log_dose(client, medicine, DUE_AT) for _ in range(10)))

    assert (await get_medicine(client, medicine))["pillsLeft"] == 19


@pytest.mark.parametrize(("overrides", "expected"), [({}, 20), ({"pillsLeft": 7.5}, 7.5), ({"pillsLeft": None}, None)])
async def test_edit_changes_stock_only_if_it_sends_it(client, medicine, overrides, expected):
    assert (await update_medicine(client, medicine, **overrides))["pillsLeft"] == expected


@pytest.mark.parametrize("stock", ["0e-70000", "0e999999"])
async def test_zero_stock_with_an_extreme_exponent_is_stored(account, stock):
    assert (await create_medicine(account, pillsLeft=stock))["pillsLeft"] == 0


@pytest.mark.parametrize(
    ("schedules", "expected"),
    [
        pytest.param([build_schedule(dose=0.5)], 5, id="at least 5"),
        pytest.param([], 5, id="when needed"),
        pytest.param([build_schedule(dose=3)], 15, id="5 days of supply"),
        pytest.param([build_schedule(dose=3, endDate="2027-01-15")], 5, id="course ends in 5 days"),
        pytest.param([build_schedule(dose=3, endDate="2027-01-16")], 15, id="course ends in 6 days"),
        pytest.param([build_schedule(startDate="2027-01-01", endDate="2027-01-10")], None, id="finished course"),
    ],
)
async def test_refill_threshold_follows_the_schedules(account, schedules, expected):
    assert (await create_medicine(account, schedules=schedules))["refillThreshold"] == expected


async def test_paused_medicine_has_no_refill_threshold(client, medicine):
    response = await client.post(f"/medicines/{medicine['id']}/pause")

    assert response.json()["refillThreshold"] is None
