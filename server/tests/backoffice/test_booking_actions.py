from itertools import product

import pytest

from kushal.bookings.models import BookingState
from tests.support.backoffice import get_input_value
from tests.support.files import PDF_CONTENT, PNG_CONTENT, is_in_storage
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist

LEGAL_STATES = {
    "quote": ["awaiting_quote"],
    "collector": ["confirmed", "collector_assigned"],
    "collection": ["collector_assigned"],
    "report": ["sample_collected", "report_ready"],
    "cancellation": ["awaiting_quote", "pending_payment", "confirmed", "collector_assigned", "sample_collected"],
}


@pytest.mark.parametrize(
    ("action", "state"),
    [(action, state) for action, state in product(LEGAL_STATES, BookingState) if state not in LEGAL_STATES[action]],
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


async def test_quote_adds_its_lines_to_the_packages(driver):
    await driver.submit_action("quote", name_3="Vitamin K", price_3="Rs. 1,299/-")

    booking = await driver.fetch_booking()
    assert [item["name"] for item in booking["items"]] == ["Full Body Checkup", "Serum ferritin", "Vitamin K"]
    assert booking["amountPaise"] == 60_000 + 45_000 + 129_900


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [({"name_2": "Vitamin K"}, "Price 2 Fill this in"), ({"name_1": "", "price_1": ""}, "Test 1 Fill this in")],
)
async def test_incomplete_quote_marks_the_field(driver, overrides, expected):
    assert expected in await driver.submit_action("quote", **overrides)


@pytest.mark.parametrize(("minutes", "expected"), [(24 * 60 - 1, "pending_payment"), (24 * 60, "cancelled")])
async def test_quote_expires_after_24_hours(driver, clock, run_jobs, minutes, expected):
    await driver.submit_action("quote")

    clock.advance(minutes=minutes)
    await run_jobs()

    assert (await driver.fetch_booking())["state"] == expected


async def test_slot_inside_the_quoted_fasting_time_cannot_be_paid_for(driver, client, clock):
    await driver.submit_action("quote", fasting_hours="12")
    clock.now = parse_ist("2027-01-11 22:01")

    response = await client.post(f"/bookings/{driver.booking['id']}/payment")

    assert get_refusal(response) == (409, "new_slot_required")


async def test_slots_offered_for_a_quote_start_after_its_fasting_time(driver, client, clock):
    await driver.submit_action("quote", fasting_hours="12")
    clock.now = parse_ist("2027-01-11 22:01")
    min_lead_hours = (await driver.fetch_booking())["minLeadHours"]

    slots = await list_items(client, "/slots", pincode="411038", date="2027-01-12", minLeadHours=min_lead_hours)

    assert [slot["availability"] for slot in slots] == ["below_min_lead_time"] * 5 + ["available"]


async def test_declined_booking_carries_the_reason(driver):
    await driver.submit_action("cancellation", note="The photo is blurred")

    booking = await driver.fetch_booking()
    assert (booking["cancelReason"], booking["cancelNote"]) == ("quote_declined", "The photo is blurred")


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


async def test_replaced_report_is_erased(driver, client, runtime, run_jobs):
    wrong_file_id = (await driver.advance_to("report_ready"))["reportFileId"]

    await driver.submit_action("report")

    assert (await client.get(f"/files/{wrong_file_id}")).status_code == 404
    await run_jobs()
    assert not is_in_storage(runtime, wrong_file_id)


async def test_replacement_that_is_not_a_pdf_keeps_the_earlier_report(driver, client):
    file_id = (await driver.advance_to("report_ready"))["reportFileId"]

    assert "That file isn't a PDF" in await driver.submit_action("report", content=PNG_CONTENT)
    assert (await client.get(f"/files/{file_id}")).content == PDF_CONTENT


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("pending_payment", "Your price is ready"),
        ("collector_assigned", "Ravi Pawar (+919822055555)"),
        ("report_ready", "Your report is ready"),
        ("cancelled", "we had to cancel it"),
    ],
)
async def test_sms_announces_the_change_without_naming_a_test(driver, account, run_jobs, sms_inbox, state, expected):
    await driver.advance_to(state)

    await run_jobs()

    texts = " ".join(sms.text for sms in sms_inbox.list_messages(account.phone))
    assert expected in texts
    assert [word for word in ("ferritin", "Full Body", "spoiled") if word in texts] == []
