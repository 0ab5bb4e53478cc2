"""Collection, report delivery and cancellation by staff. Each function takes a locked booking."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.models import Booking, BookingState, CancelReason
from kushal.bookings.notices import enqueue_booking_sms
from kushal.bookings.service import cancel_bookings
from kushal.bookings.slots import SLOT_DURATION
from kushal.bookings.states import publish_booking_change, transition_booking
from kushal.core.formatting import format_date_time, format_phone, format_time
from kushal.core.settings import Settings
from kushal.files.models import FileKind
from kushal.files.service import erase_file, store_file


async def assign_collector(session: AsyncSession, *, booking: Booking, name: str, phone: str, now: datetime) -> None:
    """Assign a collector, or replace the assigned one."""
    if booking.state is BookingState.COLLECTOR_ASSIGNED:
        await publish_booking_change(session, booking=booking)
    else:
        await transition_booking(session, booking=booking, target_state=BookingState.COLLECTOR_ASSIGNED, now=now)
    booking.collector_name = name
    booking.collector_phone = phone
    slot = f"{format_date_time(booking.slot_start)} to {format_time(booking.slot_start + SLOT_DURATION)}"
    text = f"{name} ({format_phone(phone)}) will collect the sample on {slot}."
    await enqueue_booking_sms(session, booking=booking, text=text, now=now)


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
