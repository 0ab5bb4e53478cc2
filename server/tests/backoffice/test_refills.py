import pytest

from tests.support.backoffice import get_page_text, read_page, submit_form
from tests.support.refills import create_refill
from tests.support.responses import list_items

QUEUE_PATH = "/backoffice/refills"


@pytest.fixture
async def order(session, account):
    return await create_refill(session, account)


async def submit_action(staff_client, order, action):
    return await submit_form(staff_client, f"{QUEUE_PATH}/{order['id']}/{action}", page=QUEUE_PATH)


async def test_new_order_is_listed_with_its_medicine_and_patient(staff_client, order):
    assert "Telma 40 30 × tablet Asha Kulkarni" in await read_page(staff_client, QUEUE_PATH)


async def test_accepted_order_moves_to_its_own_queue(staff_client, order):
    await submit_action(staff_client, order, "accept")

    assert order["code"] not in await read_page(staff_client, QUEUE_PATH)
    assert order["code"] in await read_page(staff_client, QUEUE_PATH, queue="accepted")


async def test_customer_sees_the_order_as_ready(staff_client, client, order):
    await submit_action(staff_client, order, "accept")

    await submit_action(staff_client, order, "ready")

    assert (await list_items(client, "/refills"))[0]["state"] == "ready"


async def test_customer_sees_the_order_as_declined(staff_client, client, order):
    await submit_action(staff_client, order, "decline")

    [saved_order] = await list_items(client, "/refills")
    assert (saved_order["state"], saved_order["isDeclined"]) == ("cancelled", True)


async def test_declined_order_is_listed_as_closed(staff_client, order):
    await submit_action(staff_client, order, "decline")

    assert "Declined" in await read_page(staff_client, QUEUE_PATH, queue="closed")


async def test_order_cancelled_by_the_customer_cannot_be_accepted(staff_client, client, order):
    await client.post(f"/refills/{order['id']}/cancel")

    response = await submit_action(staff_client, order, "accept")

    assert "This refill order has changed" in get_page_text(response)


async def test_search_by_phone_covers_every_queue(staff_client, account, order):
    assert order["code"] in await read_page(staff_client, QUEUE_PATH, queue="closed", q=account.phone)


async def test_search_by_code_ignores_case(staff_client, order):
    assert "Telma 40" in await read_page(staff_client, QUEUE_PATH, q=order["code"].lower())


async def test_medicine_name_is_escaped(staff_client, session, account):
    await create_refill(session, account, name="<b>A & B</b>")

    assert "&lt;b&gt;A &amp; B" in (await staff_client.get(QUEUE_PATH)).text
