import pytest

from tests.support.bookings import create_booking
from tests.support.files import is_in_storage, upload_prescription
from tests.support.responses import get_refusal


@pytest.fixture
async def file_id(client):
    return (await upload_prescription(client))["id"]


async def test_prescription_alone_awaits_a_quote(client, booking_request, file_id):
    booking = await create_booking(client, booking_request, packageIds=[], prescriptionFileId=file_id)

    assert (booking["state"], booking["amountPaise"]) == ("awaiting_quote", None)


async def test_prescription_with_a_package_can_be_paid_at_once(client, booking_request, file_id):
    booking = await create_booking(client, booking_request, prescriptionFileId=file_id)

    assert (booking["state"], booking["prescriptionFileId"]) == ("pending_payment", file_id)


async def test_attached_prescription_is_not_deleted(client, booking_request, file_id, clock, runtime, run_jobs):
    await create_booking(client, booking_request, prescriptionFileId=file_id)

    clock.advance(days=2)
    await run_jobs()

    assert is_in_storage(runtime, file_id)


async def test_prescription_of_another_account_is_not_found(client, booking_request, other_account):
    other_file = await upload_prescription(other_account.client)

    response = await client.post("/bookings", json=booking_request | {"prescriptionFileId": other_file["id"]})

    assert get_refusal(response) == (404, "prescription_not_found")
