"""Payment of a booking. To avoid deadlocks, a transaction that locks both locks the payment before the booking."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.errors import InvalidBookingTransitionError, NewSlotRequiredError, PaymentWindowExpiredError
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.service import needs_new_slot
from kushal.bookings.states import publish_booking_change, transition_booking
from kushal.payments.models import Payment
from kushal.payments.provider import PaymentProvider, PaymentState
from kushal.payments.service import call_processor, create_refunds, get_or_create_pending_payment, lock_pending_payments


async def start_payment(
    session: AsyncSession, *, provider: PaymentProvider, booking: Booking, return_url: str, now: datetime
) -> Payment:
    if booking.state is not BookingState.PENDING_PAYMENT or booking.amount_paise is None:
        raise InvalidBookingTransitionError
    if booking.payment_due_at is not None and now >= booking.payment_due_at:
        raise PaymentWindowExpiredError
    if needs_new_slot(booking, now=now):
        raise NewSlotRequiredError
    return await get_or_create_pending_payment(
        session,
        provider=provider,
        booking_id=booking.id,
        user_id=booking.user_id,
        amount_paise=booking.amount_paise,
        return_url=return_url,
        now=now,
    )


def _can_confirm(booking: Booking, *, payment: Payment) -> bool:
    # The amounts differ if staff corrected the quote after the checkout was created.
    return booking.state is BookingState.PENDING_PAYMENT and booking.amount_paise == payment.amount_paise


async def verify_payment(session: AsyncSession, *, provider: PaymentProvider, payment: Payment, now: datetime) -> None:
    """Store the processor's state of the locked `payment`. A capture either confirms its booking or is refunded."""
    payment.state = await call_processor(provider.verify(order_id=payment.order_id))
    if payment.state is not PaymentState.CAPTURED:
        return
    booking = await session.get(Booking, payment.booking_id, with_for_update=True, populate_existing=True)
    if booking is not None and _can_confirm(booking, payment=payment):
        await transition_booking(session, booking=booking, target_state=BookingState.CONFIRMED, now=now)
        return
    await create_refunds(session, payments=[payment], now=now)
    if booking is not None:
        await publish_booking_change(session, booking=booking)


async def verify_pending_payments(
    session: AsyncSession, *, provider: PaymentProvider, booking_id: UUID, now: datetime
) -> None:
    for payment in await lock_pending_payments(session, booking_id=booking_id):
        await verify_payment(session, provider=provider, payment=payment, now=now)
