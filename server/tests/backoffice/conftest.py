import pytest

from tests.support.backoffice import create_staff, sign_in_staff
from tests.support.bookings import create_booking, prepare_booking_request
from tests.support.fulfillment import BookingDriver


@pytest.fixture
async def staff(session, clock):
    return await create_staff(session, now=clock.now)


@pytest.fixture
async def staff_client(create_client, session, staff, clock):
    """A signed-in client that follows redirects. Use it with tests.support.backoffice."""
    new_client = await create_client()
    await sign_in_staff(new_client, session, staff=staff, now=clock.now)
    return new_client


@pytest.fixture
async def driver(session, account, staff_client):
    """Drives a booking of a ₹600 package and one typed test, which starts in awaiting_quote."""
    booking_request = await prepare_booking_request(session, account)
    booking = await create_booking(account.client, booking_request, customTests=["Serum ferritin"])
    return BookingDriver(booking, client=account.client, staff_client=staff_client, session=session)
