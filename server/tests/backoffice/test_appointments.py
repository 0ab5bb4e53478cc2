from datetime import timedelta

import pytest
from sqlalchemy import update

from kushal.appointments.models import Appointment
from tests.support.backoffice import get_page_text, read_page, submit_form
from tests.support.providers import create_appointment, create_provider

QUEUE_PATH = "/backoffice/appointments"


@pytest.fixture
async def appointment(session, account):
    return await create_appointment(account.client, account.self_member_id, await create_provider(session))


@pytest.fixture
def set_state(staff_client, appointment):
    async def submit_state(state):
        return await submit_form(
            staff_client, f"{QUEUE_PATH}/{appointment['id']}/state", {"state": state}, page=QUEUE_PATH
        )

    return submit_state


async def test_queue_lists_a_requested_appointment(staff_client, appointment):
    assert "Asha Kulkarni" in await read_page(staff_client, QUEUE_PATH)


async def test_request_whose_time_has_passed_offers_no_confirmation(staff_client, session, clock, appointment):
    await session.execute(update(Appointment).values(slot_start=clock.now - timedelta(hours=1)))

    response = await staff_client.get(QUEUE_PATH)

    assert ('value="cancelled"' in response.text, 'value="confirmed"' in response.text) == (True, False)


async def test_confirmation_is_sent_by_sms(set_state, run_jobs, sms_inbox, account):
    await set_state("confirmed")
    await run_jobs()

    [sms] = sms_inbox.list_messages(account.phone)
    assert sms.text == "Your Kushal appointment on 12 Jan 2027, 10:30 am is confirmed."


async def test_confirmed_appointment_can_be_marked_done(set_state, client, appointment):
    await set_state("confirmed")

    await set_state("done")

    assert (await client.get(f"/appointments/{appointment['id']}")).json()["state"] == "done"


async def test_appointment_that_the_user_cancelled_cannot_be_confirmed(set_state, client, appointment):
    await client.post(f"/appointments/{appointment['id']}/cancel")

    response = await set_state("confirmed")

    assert "This appointment has changed" in get_page_text(response)
