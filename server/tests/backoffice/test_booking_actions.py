from itertools import product

import pytest

from kushal.bookings.models import BookingState
from tests.support.backoffice import get_input_value
from tests.support.files import PDF_CONTENT, PNG_CONTENT, is_in_storage
from tests.support.responses import list_items
from tests.support.time import parse_ist

ALLOWED_STATES = {
    "quote": ["awaiting_quote", "pending_payment"],
    "collector": ["confirmed", "collector_assigned"],
    "collection": ["collector_assigned"],
    "report": ["sample_collected", "report_ready"],
    "cancellation": ["awaiting_quote", "pending_payment", "confirmed", "collector_assigned", "sample_collected"],
}


@pytest.mark.parametrize(
    ("action", "state"),
    [(action, state) for action, state in product(ALLOWED_STATES, BookingState) if state not in ALLOWED_STATES[action]],
)
async def test_action_in_the_wrong_state_is_refused_and_changes_nothing(driver, action, state):
    booking = await driver.advance_to(state)

    assert "This booking has moved on" in await driver.submit_action(action)
    assert await driver.fetch_booking() == booking


async def test_action_on_a_page_opened_before_a_reschedule_is_refused(driver, staff_client, client):
    booking = await driver.advance_to("confirmed")
    revision = get_input_value(await staff_client.get(driver.path), "revision")
    new_slot = {"slotStart": parse_ist("2027-01-14 08:00").isoformat()}
    await client.post(f"/bookings/{booking['id']}/reschedule", json=new_slot)

    assert "changed after you opened it" in await driver.submit_action("collector", revision=revision)
    assert (await driver.fetch_booking())["collectorName"] is None


async def test_cancellation_needs_a_reason(driver):
    assert "Reason Fill this in" in await driver.submit_action("cancellation", note=" ")


async def test_cancellation_after_collection_is_refunded(driver):
    await driver.advance_to("sample_collected")

    await driver.submit_action("cancellation")

    assert (await driver.fetch_booking())["refund"]["amountPaise"] == 105_000


async def test_collector_can_be_reassigned(driver):
    await driver.advance_to("collector_assigned")

    await driver.submit_action("collector", name="Meena Gaikwad", phone="098220-66666")

    booking = await driver.fetch_booking()
    assert (booking["collectorName"], booking["collectorPhone"]) == ("Meena Gaikwad", "+919822066666")


async def test_invalid_collector_phone_is_explained(driver):
    await driver.advance_to("confirmed")

    assert "Enter a 10-digit Indian number" in await driver.submit_action("collector", phone="12345")


@pytest.mark.parametrize(("seconds_past_due", "expected"), [(0, False), (1, True)])
async def test_report_is_delayed_only_after_its_due_time(driver, clock, seconds_past_due, expected):
    await driver.advance_to("sample_collected")

    clock.advance(hours=48, seconds=seconds_past_due)

    assert (await driver.fetch_booking())["isDelayed"] == expected


async def test_uploaded_report_can_be_downloaded_by_its_owner(driver, client):
    await driver.advance_to("report_ready")

    [booking] = await list_items(client, "/bookings", scope="reports")
    assert (await client.get(f"/files/{booking['reportFileId']}")).content == PDF_CONTENT


async def test_replaced_report_is_unreadable_at_once(driver, client):
    replaced_file_id = (await driver.advance_to("report_ready"))["reportFileId"]

    await driver.submit_action("report")

    assert (await client.get(f"/files/{replaced_file_id}")).status_code == 404


async def test_replaced_report_is_deleted_from_storage(driver, runtime, run_jobs):
    replaced_file_id = (await driver.advance_to("report_ready"))["reportFileId"]

    await driver.submit_action("report")
    await run_jobs()

    assert not is_in_storage(runtime, replaced_file_id)


async def test_replacement_that_is_not_a_pdf_keeps_the_earlier_report(driver, client):
    file_id = (await driver.advance_to("report_ready"))["reportFileId"]

    assert "That file isn't a PDF" in await driver.submit_action("report", content=PNG_CONTENT)
    assert (await client.get(f"/files/{file_id}")).content == PDF_CONTENT


@pytest.fixture
def collect_sms_text(account, run_jobs, sms_inbox):
    async def collect_text():
        await run_jobs()
        return " ".join(sms.text for sms in sms_inbox.list_messages(account.phone))

    return collect_text


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("pending_payment", "Your price is ready"),
        (
            "collector_assigned",
            "Ravi Pawar (+91 98220 55555) will collect the sample on 12 Jan 2027, 10:00 am to 11:00 am",
        ),
        ("report_ready", "Your report is ready"),
        ("cancelled", "we had to cancel it"),
    ],
)
async def test_change_is_sent_by_sms(driver, collect_sms_text, state, expected):
    await driver.advance_to(state)

    assert expected in await collect_sms_text()


@pytest.mark.parametrize("final_state", ["report_ready", "cancelled"])
async def test_no_sms_names_a_test_patient_or_cancellation_reason(driver, collect_sms_text, final_state):
    await driver.advance_to(final_state)

    sms_text = await collect_sms_text()

    assert [word for word in ("ferritin", "Full Body", "Asha", "spoiled") if word in sms_text] == []
