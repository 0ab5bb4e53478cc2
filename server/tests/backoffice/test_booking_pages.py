import pytest

from kushal.bookings.queues import BookingQueue
from tests.support.backoffice import read_page, sign_in_staff
from tests.support.bookings import create_booking, prepare_booking_request
from tests.support.files import PNG_CONTENT, upload_prescription
from tests.support.time import parse_ist

LIST_PATH = "/backoffice/bookings"


async def list_queues_with(staff_client, booking):
    return [queue for queue in BookingQueue if booking["code"] in await read_page(staff_client, LIST_PATH, queue=queue)]


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("awaiting_quote", ["needs_quote"]),
        ("pending_payment", []),
        ("confirmed", ["needs_collector"]),
        ("collector_assigned", ["to_collect"]),
        ("sample_collected", ["report_due"]),
        ("report_ready", []),
    ],
)
async def test_booking_is_in_the_queue_of_its_state(staff_client, driver, state, expected):
    assert await list_queues_with(staff_client, await driver.advance_to(state)) == expected


async def test_cancelled_paid_booking_is_in_the_refund_queue(staff_client, driver):
    booking = await driver.advance_to("confirmed")

    await driver.submit_action("cancellation")

    assert await list_queues_with(staff_client, booking) == ["refund_pending"]


async def test_queue_starts_with_the_earliest_slot(staff_client, driver, session, account):
    booking_request = await prepare_booking_request(session, account)
    slot_start = parse_ist("2027-01-12 06:00").isoformat()
    urgent_booking = await create_booking(account.client, booking_request, customTests=["ESR"], slotStart=slot_start)

    page_text = await read_page(staff_client, LIST_PATH)

    assert page_text.index(urgent_booking["code"]) < page_text.index(driver.booking["code"])


@pytest.mark.parametrize(("now", "expected"), [("2027-01-12 11:00", False), ("2027-01-12 11:01", True)])
async def test_queue_marks_a_slot_that_ended_without_a_collection(
    staff_client, staff, session, driver, clock, now, expected
):
    await driver.advance_to("collector_assigned")
    clock.now = parse_ist(now)
    await sign_in_staff(staff_client, session, staff=staff, now=clock.now)

    assert ("missed" in await read_page(staff_client, LIST_PATH, queue="to_collect")) == expected


async def test_booking_page_links_back_to_the_queue_that_opened_it(staff_client, driver):
    response = await staff_client.get(driver.path, params={"queue": "to_collect"})

    assert f'href="{LIST_PATH}?queue=to_collect"' in response.text


@pytest.mark.parametrize("query", ["K-{number}", " k {number}", "{number}", "98220 00010", "+91 98220-00010"])
async def test_search_finds_a_code_or_phone_as_people_type_it(staff_client, driver, query):
    number = driver.booking["code"].removeprefix("K-")

    assert "Asha Kulkarni" in await read_page(staff_client, LIST_PATH, q=query.format(number=number))


async def test_search_for_other_text_finds_nothing(staff_client, driver):
    assert "Nothing matches" in await read_page(staff_client, LIST_PATH, q="%")


@pytest.mark.parametrize(("is_attached", "expected_status"), [(True, 200), (False, 404)])
async def test_staff_can_open_only_an_attached_prescription(
    staff_client, session, account, is_attached, expected_status
):
    file_id = (await upload_prescription(account.client, PNG_CONTENT))["id"]
    booking_request = await prepare_booking_request(session, account)
    booking = await create_booking(account.client, booking_request, prescriptionFileId=file_id if is_attached else None)

    response = await staff_client.get(f"{LIST_PATH}/{booking['id']}/files/{file_id}")

    assert response.status_code == expected_status
