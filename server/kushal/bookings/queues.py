"""The bookings that staff have to act on, and their search."""

import re
from datetime import datetime
from enum import StrEnum

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.slots import SLOT_DURATION
from kushal.bookings.states import UNCOLLECTED_STATES
from kushal.core.phone import normalize_phone
from kushal.payments.models import Payment, Refund, RefundState

CODE_PATTERN = re.compile(r"#?k?[\s–-]*(\d{6,9})", re.IGNORECASE)


class BookingQueue(StrEnum):
    NEEDS_QUOTE = "needs_quote"
    NEEDS_COLLECTOR = "needs_collector"
    TO_COLLECT = "to_collect"
    REPORT_DUE = "report_due"
    REFUND_PENDING = "refund_pending"


STATE_BY_QUEUE = {
    BookingQueue.NEEDS_QUOTE: BookingState.AWAITING_QUOTE,
    BookingQueue.NEEDS_COLLECTOR: BookingState.CONFIRMED,
    BookingQueue.TO_COLLECT: BookingState.COLLECTOR_ASSIGNED,
    BookingQueue.REPORT_DUE: BookingState.SAMPLE_COLLECTED,
}
IS_REFUND_PENDING = Refund.state == RefundState.INITIATED


def is_slot_missed(booking: Booking, *, now: datetime) -> bool:
    return booking.state in UNCOLLECTED_STATES and now > booking.slot_start + SLOT_DURATION


def build_delay_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return (Booking.state == BookingState.SAMPLE_COLLECTED) & (Booking.report_due_at < now)


SELECT_QUEUE_COUNTS = select(
    *(select(func.count()).where(Booking.state == state).label(queue.value) for queue, state in STATE_BY_QUEUE.items()),
    select(func.count()).where(IS_REFUND_PENDING).label(BookingQueue.REFUND_PENDING.value),
    select(func.count()).where(build_delay_condition(bindparam("now"))).label("delayed"),
)


async def count_queues(session: AsyncSession, *, now: datetime) -> dict[str, int]:
    """Return the length of each queue, and the number of overdue reports as `delayed`."""
    result = await session.execute(SELECT_QUEUE_COUNTS, {"now": now})
    return dict(result.mappings().one())


def select_queue(queue: BookingQueue) -> Select[Booking]:
    """Select the bookings of `queue`, the most urgent first."""
    if queue is BookingQueue.REFUND_PENDING:
        select_refunded = select(Booking).join(Booking.payments).join(Payment.refund)
        return select_refunded.where(IS_REFUND_PENDING).order_by(Refund.initiated_at, Refund.id)
    deadline = Booking.report_due_at if queue is BookingQueue.REPORT_DUE else Booking.slot_start
    return select(Booking).where(Booking.state == STATE_BY_QUEUE[queue]).order_by(deadline, Booking.number)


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
