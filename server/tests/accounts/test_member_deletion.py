import pytest

from tests.support.bookings import create_booking, get_booking, pay_booking, prepare_booking_request
from tests.support.members import create_member
from tests.support.providers import create_appointment, create_provider
from tests.support.responses import get_refusal, list_items


@pytest.fixture
async def member(client):
    return await create_member(client)


@pytest.fixture
async def member_booking(session, account, member):
    return await create_booking(account.client, await prepare_booking_request(session, account), memberId=member["id"])


async def test_self_member_cannot_be_deleted(client, account):
    response = await client.delete(f"/members/{account.self_member_id}")

    assert get_refusal(response) == (409, "self_member_required")


async def test_unpaid_booking_is_cancelled(client, member, member_booking):
    await client.delete(f"/members/{member['id']}")

    assert (await get_booking(client, member_booking))["cancelReason"] == "member_deleted"


async def test_paid_booking_stays_in_the_list(client, member, member_booking):
    await pay_booking(client, member_booking)

    await client.delete(f"/members/{member['id']}")

    [booking] = await list_items(client, "/bookings")
    assert (booking["state"], booking["patientName"], booking["memberId"]) == ("confirmed", member["name"], None)


async def test_appointment_is_cancelled(client, session, member):
    await create_appointment(client, member["id"], await create_provider(session))

    await client.delete(f"/members/{member['id']}")

    assert [appointment["state"] for appointment in await list_items(client, "/appointments")] == ["cancelled"]
