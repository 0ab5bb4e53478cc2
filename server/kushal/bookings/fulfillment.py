"""The changes that staff make. Each function takes a locked booking."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.models import Booking, BookingState, CancelReason
from kushal.bookings.notices import enqueue_booking_sms
from kushal.bookings.schemas import BookingItem
from kushal.bookings.service import cancel_bookings
from kushal.bookings.states import publish_booking_change, transition_booking
from kushal.catalog.models import PackageCategory
from kushal.core.settings import Settings
from kushal.files.models import FileKind
from kushal.files.service import erase_file, store_file

QUOTE_PAYMENT_HOURS = 24


class QuoteLine(NamedTuple):
    name: str
    price_paise: int


async def quote_booking(
    session: AsyncSession, *, booking: Booking, lines: Sequence[QuoteLine], fasting_hours: int, now: datetime
) -> None:
    """Add the non-empty `lines` to the packages of `booking`, and ask for payment."""
    items = [BookingItem.model_validate(item) for item in booking.items] + [
        BookingItem(
            package_id=None,
            name=line.name,
            category=PackageCategory.OTHER,
            list_price_paise=line.price_paise,
            offer_price_paise=line.price_paise,
        )
        for line in lines
    ]
    booking.items = [item.model_dump(mode="json") for item in items]
    booking.amount_paise = sum(item.offer_price_paise for item in items)
    booking.fasting_hours = max(booking.fasting_hours, fasting_hours)
    booking.payment_due_at = now + timedelta(hours=QUOTE_PAYMENT_HOURS)
    await transition_booking(session, booking=booking, target_state=BookingState.PENDING_PAYMENT, now=now)
    text = f"Your price is ready. Pay in the app within {QUOTE_PAYMENT_HOURS} hours to confirm."
    await enqueue_booking_sms(session, booking=booking, text=text, now=now)


async def assign_collector(session: AsyncSession, *, booking: Booking, name: str, phone: str, now: datetime) -> None:
    """Assign a collector, or replace the assigned one."""
    if booking.state is BookingState.COLLECTOR_ASSIGNED:
        await publish_booking_change(session, booking=booking)
    else:
        await transition_booking(session, booking=booking, target_state=BookingState.COLLECTOR_ASSIGNED, now=now)
    booking.collector_name = name
    booking.collector_phone = phone
    await enqueue_booking_sms(session, booking=booking, text=f"{name} ({phone}) will collect the sample.", now=now)


async def mark_sample_collected(session: AsyncSession, *, booking: Booking, now: datetime) -> None:
    await transition_booking(session, booking=booking, target_state=BookingState.SAMPLE_COLLECTED, now=now)
    booking.report_due_at = now + timedelta(hours=booking.turnaround_hours)


async def attach_report(
    session: AsyncSession, *, settings: Settings, booking: Booking, content: bytes, now: datetime
) -> None:
    """Deliver the PDF `content` as the report, erasing any earlier one."""
    if booking.report_file_id is None:
        await transition_booking(session, booking=booking, target_state=BookingState.REPORT_READY, now=now)
        text = "Your report is ready in the app."
    else:
        await erase_file(session, file_id=booking.report_file_id, now=now)
        await publish_booking_change(session, booking=booking)
        text = "We have replaced your report. Please use the one now in the app."
    report = await store_file(
        session, settings=settings, user_id=booking.user_id, kind=FileKind.REPORT, content=content, now=now
    )
    booking.report_file_id = report.id
    await enqueue_booking_sms(session, booking=booking, text=text, now=now)


async def cancel_booking_as_staff(session: AsyncSession, *, booking: Booking, note: str, now: datetime) -> None:
    """Cancel `booking`, or decline it if it awaits a quote. The user sees `note` in the app."""
    is_unpriced = booking.state is BookingState.AWAITING_QUOTE
    reason = CancelReason.QUOTE_DECLINED if is_unpriced else CancelReason.STAFF_REQUEST
    booking.cancel_note = note
    await cancel_bookings(session, bookings=[booking], reason=reason, now=now)
    refund_text = " Your payment will be refunded." if booking.confirmed_at else ""
    text = f"Sorry, we had to cancel it. The reason is in the app.{refund_text}"
    await enqueue_booking_sms(session, booking=booking, text=text, now=now)
