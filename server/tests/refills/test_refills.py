import asyncio

import pytest
from sqlalchemy import update

from kushal.providers.models import Provider
from kushal.refills import service
from kushal.refills.models import RefillOrder, RefillState
from tests.support.medicines import build_schedule, create_medicine, get_medicine, update_medicine
from tests.support.refills import create_chemist_id, create_refill, post_refill
from tests.support.responses import get_refusal, list_items


@pytest.fixture
async def order(session, account):
    return await create_refill(session, account)


@pytest.fixture
async def medicine(client, order):
    return await get_medicine(client, {"id": order["medicineId"]})


@pytest.fixture
async def ready_order(session, order):
    await session.execute(update(RefillOrder).values(state=RefillState.READY))
    return order


@pytest.fixture
async def member_pharmacy_id(session, account):
    pharmacy_id = await create_chemist_id(session)
    await account.client.put(f"/members/{account.self_member_id}/pharmacy", json={"pharmacyId": pharmacy_id})
    return pharmacy_id


async def test_new_order_is_sent(order):
    assert order["state"] == "sent"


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


async def test_pharmacy_of_the_medicine_precedes_that_of_the_member(member_pharmacy_id, order, medicine):
    assert order["pharmacyId"] == medicine["pharmacyId"]


async def test_unverified_pharmacy_falls_back_to_that_of_the_member(session, client, member_pharmacy_id, medicine):
    await session.execute(update(Provider).where(Provider.id == medicine["pharmacyId"]).values(is_verified=False))

    [default] = await list_items(client, "/refill-defaults")

    assert default["pharmacy"]["id"] == member_pharmacy_id


async def test_order_without_any_pharmacy_is_refused(account, client):
    assert get_refusal(await post_refill(client, await create_medicine(account))) == (422, "pharmacy_required")


async def test_order_from_an_unverified_chemist_is_refused(session, account, client):
    pharmacy_id = await create_chemist_id(session, is_verified=False)

    response = await post_refill(client, await create_medicine(account), pharmacyId=pharmacy_id)

    assert get_refusal(response) == (409, "pharmacy_unavailable")


async def test_chosen_pharmacy_is_saved_on_the_medicine(session, account, client):
    medicine = await create_medicine(account)
    pharmacy_id = await create_chemist_id(session)

    await post_refill(client, medicine, pharmacyId=pharmacy_id)

    assert (await get_medicine(client, medicine))["pharmacyId"] == pharmacy_id


async def test_concurrent_requests_create_one_order(account, client, member_pharmacy_id):
    medicine = await create_medicine(account)

    responses = await asyncio.gather(*(post_refill(client, medicine) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_orders_are_rate_limited(client, order, medicine, monkeypatch):
    monkeypatch.setattr(service, "MAX_ORDERS_PER_HOUR", 1)
    await client.post(f"/refills/{order['id']}/cancel")

    assert get_refusal(await post_refill(client, medicine)) == (429, "rate_limit_exceeded")


async def test_only_the_latest_order_of_a_medicine_is_listed(client, order, medicine):
    await client.post(f"/refills/{order['id']}/cancel")

    await post_refill(client, medicine)

    assert [item["state"] for item in await list_items(client, "/refills")] == ["sent"]


async def test_ready_order_is_added_to_stock_once(client, ready_order, medicine):
    await asyncio.gather(*(client.post(f"/refills/{ready_order['id']}/add-to-stock") for _ in range(5)))

    assert (await get_medicine(client, medicine))["pillsLeft"] == 35


async def test_sent_order_cannot_be_added_to_stock(client, order):
    assert get_refusal(await client.post(f"/refills/{order['id']}/add-to-stock")) == (409, "invalid_refill_transition")


async def test_order_in_another_unit_is_not_added_to_stock(client, ready_order, medicine):
    await update_medicine(client, medicine, schedules=[build_schedule(unit="ml")])

    assert get_refusal(await client.post(f"/refills/{ready_order['id']}/add-to-stock")) == (409, "refill_unit_changed")


async def test_order_in_stock_cannot_be_cancelled(client, ready_order):
    await client.post(f"/refills/{ready_order['id']}/add-to-stock")

    assert get_refusal(await client.post(f"/refills/{ready_order['id']}/cancel")) == (409, "invalid_refill_transition")


@pytest.mark.parametrize("action", ["cancel", "add-to-stock"])
async def test_order_of_another_account_is_not_found(other_account, ready_order, action):
    assert (await other_account.client.post(f"/refills/{ready_order['id']}/{action}")).status_code == 404


async def test_medicine_of_another_account_cannot_be_ordered(other_account, medicine):
    assert (await post_refill(other_account.client, medicine)).status_code == 404
