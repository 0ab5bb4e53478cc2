import asyncio

import pytest

from kushal.refills import service
from tests.support.medicines import build_schedule, create_medicine, get_medicine, update_medicine
from tests.support.refills import create_chemist_id, post_refill
from tests.support.responses import get_refusal, list_items


async def test_new_order_is_sent(order):
    assert order["state"] == "sent"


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
