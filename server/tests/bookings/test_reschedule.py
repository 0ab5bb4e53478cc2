from datetime import datetime

from sqlalchemy import update

from kushal.bookings.models import Booking, BookingState
from tests.support.bookings import create_booking
from tests.support.catalog import create_service_area
from tests.support.responses import get_refusal
from tests.support.time import parse_ist

NEW_SLOT_START = parse_ist("2027-01-14 08:00")


async def reschedule_booking(client, booking):
    return await client.post(f"/bookings/{booking['id']}/reschedule", json={"slotStart": NEW_SLOT_START.isoformat()})


async def test_paid_booking_can_be_moved_three_hours_before_its_slot(client, clock, confirmed_booking):
    clock.now = parse_ist("2027-01-12 07:00:00")

    response = await reschedule_booking(client, confirmed_booking)

    assert datetime.fromisoformat(response.json()["slotStart"]) == NEW_SLOT_START


async def test_paid_booking_cannot_be_moved_under_three_hours_before_its_slot(client, clock, confirmed_booking):
    clock.now = parse_ist("2027-01-12 07:00:01")

    response = await reschedule_booking(client, confirmed_booking)

    assert get_refusal(response) == (409, "reschedule_window_closed")


async def test_rescheduling_releases_the_collector(client, session, confirmed_booking):
    await session.execute(update(Booking).values(state=BookingState.COLLECTOR_ASSIGNED, collector_name="Ravi Pawar"))

    response = await reschedule_booking(client, confirmed_booking)

    assert (response.json()["state"], response.json()["collectorName"]) == ("confirmed", None)


async def test_rescheduling_into_a_full_slot_is_refused(client, session, booking_request, confirmed_booking):
    await create_service_area(session, slot_capacity=1)
    await create_booking(client, booking_request, slotStart=NEW_SLOT_START.isoformat())

    response = await reschedule_booking(client, confirmed_booking)

    assert get_refusal(response) == (409, "slot_at_capacity")
