from itertools import product

import pytest

from kushal.bookings.errors import InvalidBookingTransitionError
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.states import transition_booking

ALLOWED_TARGETS = {
    "awaiting_quote": ["pending_payment", "cancelled"],
    "pending_payment": ["confirmed", "cancelled"],
    "confirmed": ["collector_assigned", "cancelled"],
    "collector_assigned": ["confirmed", "sample_collected", "cancelled"],
    "sample_collected": ["report_ready", "cancelled"],
}


@pytest.mark.parametrize(
    ("state", "target_state"),
    [
        (state, target)
        for state, target in product(BookingState, repeat=2)
        if target not in ALLOWED_TARGETS.get(state, [])
    ],
)
async def test_invalid_transition_is_refused(session, clock, state, target_state):
    with pytest.raises(InvalidBookingTransitionError):
        await transition_booking(session, booking=Booking(state=state), target_state=target_state, now=clock.now)
