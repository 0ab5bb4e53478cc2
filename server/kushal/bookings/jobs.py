import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.checkout import verify_payment, verify_pending_payments
from kushal.bookings.models import Booking, BookingState, CancelReason
from kushal.bookings.notices import enqueue_booking_sms
from kushal.bookings.queues import build_delay_condition
from kushal.bookings.service import cancel_bookings
from kushal.bookings.states import publish_booking_change
from kushal.core.jobs import Job, process_due_ids, process_due_rows
from kushal.core.runtime import Runtime
from kushal.payments.errors import ProcessorUnavailableError
from kushal.payments.models import Payment
from kushal.payments.provider import PaymentProvider, PaymentState
from kushal.payments.service import compute_next_attempt_at

logger = logging.getLogger(__name__)

# A quote is still of use after its slot, because the user can pick another.
QUOTE_GRACE_PERIOD = timedelta(hours=24)


async def verify_due_payments(runtime: Runtime, *, provider: PaymentProvider) -> None:
    now = runtime.clock.get_now()

    async def verify_and_postpone(session: AsyncSession, payment: Payment) -> None:
        payment.next_verification_at = compute_next_attempt_at(first_attempt_at=payment.created_at, now=now)
        try:
            await verify_payment(session, provider=provider, payment=payment, now=now)
        except ProcessorUnavailableError:
            logger.warning("Processor unavailable for payment_id=%s", payment.id)

    is_due = (Payment.state == PaymentState.PENDING) & (Payment.next_verification_at <= now)
    await process_due_rows(runtime, model=Payment, is_due=is_due, process_row=verify_and_postpone)


async def expire_unpaid_bookings(runtime: Runtime, *, provider: PaymentProvider) -> None:
    """Cancel each booking past `payment_due_at`, once the processor has confirmed that it is unpaid."""
    now = runtime.clock.get_now()
    is_due = (Booking.state == BookingState.PENDING_PAYMENT) & (Booking.payment_due_at <= now)

    async def expire_booking(session: AsyncSession, booking_id: UUID) -> None:
        try:
            await verify_pending_payments(session, provider=provider, booking_id=booking_id, now=now)
        except ProcessorUnavailableError:
            logger.warning("Processor unavailable; expiry of booking_id=%s is postponed", booking_id)
            return
        booking = await session.scalar(
            select(Booking).where(Booking.id == booking_id, is_due).with_for_update(skip_locked=True)
        )
        if booking is not None:
            await cancel_bookings(session, bookings=[booking], reason=CancelReason.PAYMENT_EXPIRED, now=now)
            text = "It wasn't paid in time, so it is cancelled. You can book again in the app."
            await enqueue_booking_sms(session, booking=booking, text=text, now=now)

    # process_due_rows would lock the booking before its payment, against the lock order in checkout.py.
    await process_due_ids(runtime, model=Booking, is_due=is_due, process_id=expire_booking)


async def expire_unquoted_bookings(runtime: Runtime) -> None:
    """Cancel each booking that staff have not priced by QUOTE_GRACE_PERIOD after its slot."""
    now = runtime.clock.get_now()

    async def expire_booking(session: AsyncSession, booking: Booking) -> None:
        await cancel_bookings(session, bookings=[booking], reason=CancelReason.QUOTE_NOT_SENT, now=now)
        text = "Sorry, we couldn't price it in time, so it is cancelled. You can book again in the app."
        await enqueue_booking_sms(session, booking=booking, text=text, now=now)

    is_due = (Booking.state == BookingState.AWAITING_QUOTE) & (Booking.slot_start <= now - QUOTE_GRACE_PERIOD)
    await process_due_rows(runtime, model=Booking, is_due=is_due, process_row=expire_booking)


async def announce_delayed_reports(runtime: Runtime) -> None:
    """Notify open apps once when a report becomes overdue, since no request causes that change."""

    async def announce_delay(session: AsyncSession, booking: Booking) -> None:
        booking.is_delay_announced = True
        await publish_booking_change(session, booking=booking)

    is_due = build_delay_condition(runtime.clock.get_now()) & ~Booking.is_delay_announced
    await process_due_rows(runtime, model=Booking, is_due=is_due, process_row=announce_delay)


def list_booking_jobs(provider: PaymentProvider) -> list[Job]:
    return [
        Job(partial(verify_due_payments, provider=provider), interval_seconds=15),
        Job(partial(expire_unpaid_bookings, provider=provider), interval_seconds=15),
        Job(expire_unquoted_bookings, interval_seconds=60),
        Job(announce_delayed_reports, interval_seconds=15),
    ]
