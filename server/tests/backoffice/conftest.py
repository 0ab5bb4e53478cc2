import pytest

from tests.support.bookings import create_booking, prepare_booking_request
from tests.support.fulfillment import BookingDriver


@pytest.fixture
async def driver(session, account, staff_client):
    """Drives a booking of a ₹600 package and one typed test, which starts in awaiting_quote."""
    booking_request = await prepare_booking_request(session, account)
    booking = await create_booking(account.client, booking_request, customTests=["Serum ferritin"])
    return BookingDriver(booking, client=account.client, staff_client=staff_client, session=session)
