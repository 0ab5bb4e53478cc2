"""The bookings that staff have to act on, and their search."""

import re
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, Select, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.bookings.models import Booking, BookingState
from kushal.core.phone import normalize_phone
from kushal.payments.models import Payment, Refund, RefundState

CODE_PATTERN = re.compile(r"#?k?[\s–-]*(\d{6,9})", re.IGNORECASE)


class BookingQueue(StrEnum):
    NEEDS_QUOTE = "needs_quote"
    NEEDS_COLLECTOR = "needs_collector"
    TO_COLLECT = "to_collect"
    REPORT_DUE = "report_due"
    REFUND_PENDING = "refund_pending"


QUEUE_CONDITIONS: dict[BookingQueue, ColumnElement[bool]] = {
    BookingQueue.NEEDS_QUOTE: Booking.state == BookingState.AWAITING_QUOTE,
    BookingQueue.NEEDS_COLLECTOR: Booking.state == BookingState.CONFIRMED,
    BookingQueue.TO_COLLECT: Booking.state == BookingState.COLLECTOR_ASSIGNED,
    BookingQueue.REPORT_DUE: Booking.state == BookingState.SAMPLE_COLLECTED,
    BookingQueue.REFUND_PENDING: Booking.id.in_(
        select(Payment.booking_id).join(Refund).where(Refund.state == RefundState.INITIATED)
    ),
}


def build_delay_condition(now: datetime) -> ColumnElement[bool]:
    return QUEUE_CONDITIONS[BookingQueue.REPORT_DUE] & (Booking.report_due_at < now)


async def count_bookings(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(condition))).scalar_one()


def select_queue(queue: BookingQueue) -> Select[Booking]:
    """Select the bookings of `queue`, the most urgent first."""
    deadline = Booking.report_due_at if queue is BookingQueue.REPORT_DUE else Booking.slot_start
    return select(Booking).where(QUEUE_CONDITIONS[queue]).order_by(deadline, Booking.number)


def _build_search_condition(query: str) -> ColumnElement[bool]:
    if code_match := CODE_PATTERN.fullmatch(query):
        return Booking.number == int(code_match[1])
    try:
        phone = normalize_phone(query)
    except ValueError:
        return false()
    user_id = select(User.id).where(User.phone == phone).scalar_subquery()
    return (Booking.user_id == user_id) | (Booking.contact_phone == phone)


def select_search_results(query: str) -> Select[Booking]:
    """Select the bookings whose code, account phone or contact phone is `query`, the latest first."""
    return select(Booking).where(_build_search_condition(query)).order_by(Booking.number.desc())
