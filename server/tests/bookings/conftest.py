import pytest

from tests.support.bookings import create_booking, pay_booking, prepare_booking_request


@pytest.fixture
async def booking_request(session, account):
    return await prepare_booking_request(session, account)


@pytest.fixture
async def pending_booking(client, booking_request):
    return await create_booking(client, booking_request)


@pytest.fixture
async def confirmed_booking(client, pending_booking):
    return await pay_booking(client, pending_booking)
