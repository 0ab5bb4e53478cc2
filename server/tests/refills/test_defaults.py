import pytest
from sqlalchemy import update

from kushal.providers.models import Provider
from tests.support.medicines import build_schedule, create_medicine, update_medicine
from tests.support.refills import create_refill, post_refill
from tests.support.responses import list_items


@pytest.mark.parametrize(
    ("schedules", "expected_qty"),
    [
        pytest.param([build_schedule(dose=0.5)], 15, id="half daily"),
        pytest.param([build_schedule(dose=14, times=["08:00"]), build_schedule(dose=10)], 720, id="two doses"),
        pytest.param([build_schedule(weekdays=[7])], 5, id="weekly"),
        pytest.param([], 10, id="when needed"),
    ],
)
async def test_first_order_is_30_days_of_supply(session, account, schedules, expected_qty):
    assert (await create_refill(session, account, schedules=schedules))["qty"] == expected_qty


async def test_next_order_repeats_the_last_quantity(account, client, member_pharmacy_id):
    medicine = await create_medicine(account)
    first_order = (await post_refill(client, medicine, qty=45)).json()
    await client.post(f"/refills/{first_order['id']}/cancel")

    assert (await post_refill(client, medicine)).json()["qty"] == 45


@pytest.mark.parametrize(
    ("schedule_overrides", "expected_qty"),
    [
        pytest.param({"endDate": "2027-01-22"}, 7, id="12 days left"),
        pytest.param({"startDate": "2027-01-01", "endDate": "2027-01-22"}, 7, id="started earlier"),
        pytest.param({"startDate": "2027-01-15", "endDate": "2027-01-22"}, 3, id="starts later"),
        pytest.param({"dose": 2, "weekdays": [1, 2], "endDate": "2027-01-19"}, 3, id="two weekdays"),
        pytest.param({"endDate": "2027-12-31"}, 30, id="longer than 30 days"),
    ],
)
async def test_order_is_capped_at_what_the_course_needs_beyond_5_in_stock(
    session, account, schedule_overrides, expected_qty
):
    order = await create_refill(session, account, schedules=[build_schedule(**schedule_overrides)])

    assert order["qty"] == expected_qty


async def test_order_is_the_rest_of_the_course_if_stock_covers_it(session, account):
    order = await create_refill(session, account, schedules=[build_schedule(endDate="2027-01-13")])

    assert order["qty"] == 3


async def test_last_quantity_is_capped_by_the_course(account, client, member_pharmacy_id):
    medicine = await create_medicine(account, schedules=[build_schedule(endDate="2027-01-20")])
    await post_refill(client, medicine, qty=45)

    [default] = await list_items(client, "/refill-defaults")

    assert default["qty"] == 10


async def test_capped_quantity_is_not_repeated_after_the_course_is_extended(session, account, client):
    order = await create_refill(session, account, schedules=[build_schedule(endDate="2027-01-22")])
    await update_medicine(client, {"id": order["medicineId"]}, schedules=[build_schedule(endDate=None)])

    [default] = await list_items(client, "/refill-defaults")

    assert default["qty"] == 30


async def test_pharmacy_of_the_medicine_precedes_that_of_the_member(member_pharmacy_id, order, medicine):
    assert order["pharmacyId"] == medicine["pharmacyId"]


async def test_unverified_pharmacy_falls_back_to_that_of_the_member(session, client, member_pharmacy_id, medicine):
    await session.execute(update(Provider).where(Provider.id == medicine["pharmacyId"]).values(is_verified=False))

    [default] = await list_items(client, "/refill-defaults")

    assert default["pharmacy"]["id"] == member_pharmacy_id
