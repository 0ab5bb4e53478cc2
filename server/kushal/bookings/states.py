"""The booking state machine."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.errors import InvalidBookingTransitionError
from kushal.bookings.models import Booking, BookingState
from kushal.core.events import PushTopic, publish_event

ALLOWED_TRANSITIONS: dict[BookingState, set[BookingState]] = {
    BookingState.AWAITING_QUOTE: {BookingState.PENDING_PAYMENT, BookingState.CANCELLED},
    BookingState.PENDING_PAYMENT: {BookingState.CONFIRMED, BookingState.CANCELLED},
    BookingState.CONFIRMED: {BookingState.COLLECTOR_ASSIGNED, BookingState.CANCELLED},
    # Rescheduling releases the collector, which returns the booking to CONFIRMED.
    BookingState.COLLECTOR_ASSIGNED: {BookingState.SAMPLE_COLLECTED, BookingState.CONFIRMED, BookingState.CANCELLED},
    BookingState.SAMPLE_COLLECTED: {BookingState.REPORT_READY, BookingState.CANCELLED},
    BookingState.REPORT_READY: set(),
    BookingState.CANCELLED: set(),
}

UNPAID_STATES = (BookingState.AWAITING_QUOTE, BookingState.PENDING_PAYMENT)
AWAITING_COLLECTION_STATES = (BookingState.CONFIRMED, BookingState.COLLECTOR_ASSIGNED)
UNCOLLECTED_STATES = (*UNPAID_STATES, *AWAITING_COLLECTION_STATES)
FINAL_STATES = (BookingState.REPORT_READY, BookingState.CANCELLED)


async def publish_booking_change(session: AsyncSession, *, booking: Booking) -> None:
    await publish_event(session, user_id=booking.user_id, topic=PushTopic.BOOKINGS, record_id=booking.id)


def apply_transition(booking: Booking, *, target_state: BookingState, now: datetime) -> None:
    """Move the locked `booking` to `target_state` and record the time."""
    if target_state not in ALLOWED_TRANSITIONS[booking.state]:
        raise InvalidBookingTransitionError
    booking.state = target_state
    match target_state:
        case BookingState.PENDING_PAYMENT:
            booking.quoted_at = now
        case BookingState.CONFIRMED:
            booking.confirmed_at = booking.confirmed_at or now
        case BookingState.COLLECTOR_ASSIGNED:
            booking.collector_assigned_at = now
        case BookingState.SAMPLE_COLLECTED:
            booking.sample_collected_at = now
        case BookingState.REPORT_READY:
            booking.report_ready_at = now
        case BookingState.CANCELLED:
            booking.cancelled_at = now


async def transition_booking(
    session: AsyncSession, *, booking: Booking, target_state: BookingState, now: datetime
) -> None:
    """Do as apply_transition, and notify the account's devices."""
    apply_transition(booking, target_state=target_state, now=now)
    await publish_booking_change(session, booking=booking)
