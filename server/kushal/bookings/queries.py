"""Reads bookings as API responses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.bookings.models import Booking, BookingState
from kushal.bookings.schemas import BookingDefaultResponse, BookingResponse, BookingScope, StoredBookingFields
from kushal.bookings.service import can_reschedule, get_min_lead_hours, needs_new_slot
from kushal.bookings.states import FINAL_STATES, UNCOLLECTED_STATES
from kushal.core.errors import NotFoundError
from kushal.core.pagination import Page, paginate_by_time, split_page
from kushal.payments.models import Payment

SELECT_BOOKINGS = select(Booking).options(joinedload(Booking.payments).joinedload(Payment.refund))

SCOPE_CONDITIONS: dict[BookingScope, ColumnElement[bool]] = {
    BookingScope.ALL: true(),
    BookingScope.UPCOMING: Booking.state.not_in(FINAL_STATES),
    BookingScope.PAST: Booking.state.in_(FINAL_STATES),
    BookingScope.REPORTS: Booking.state == BookingState.REPORT_READY,
}


def _build_response(booking: Booking, *, now: datetime) -> BookingResponse:
    stored_fields = StoredBookingFields.model_validate(booking)
    payments = booking.payments[::-1]
    latest_payment = next((payment for payment in payments if payment.amount_paise == booking.amount_paise), None)
    return BookingResponse(
        **dict(stored_fields),
        package_ids=[item.package_id for item in stored_fields.items if item.package_id is not None],
        payment_state=latest_payment.state if latest_payment else None,
        payment_ref=latest_payment.order_id if latest_payment else None,
        refund=next((payment.refund for payment in payments if payment.refund is not None), None),
        is_delayed=booking.is_report_delayed(now),
        can_cancel=booking.state in UNCOLLECTED_STATES,
        can_reschedule=can_reschedule(booking, now=now),
        needs_new_slot=needs_new_slot(booking, now=now),
        min_lead_hours=get_min_lead_hours(booking),
    )


async def get_booking(session: AsyncSession, *, user_id: UUID, booking_id: UUID, now: datetime) -> BookingResponse:
    bookings = await session.scalars(
        SELECT_BOOKINGS.where(Booking.id == booking_id, Booking.user_id == user_id),
        execution_options={"populate_existing": True},
    )
    booking = bookings.unique().one_or_none()
    if booking is None:
        raise NotFoundError
    return _build_response(booking, now=now)


async def list_bookings(
    session: AsyncSession,
    *,
    user_id: UUID,
    member_id: UUID | None,
    scope: BookingScope,
    limit: int,
    cursor: str | None,
    now: datetime,
) -> Page[BookingResponse]:
    """Return upcoming bookings soonest first, and those of any other `scope` latest first."""
    statement = SELECT_BOOKINGS.where(Booking.user_id == user_id, SCOPE_CONDITIONS[scope])
    if member_id is not None:
        statement = statement.where(Booking.member_id == member_id)
    result = await session.scalars(
        paginate_by_time(
            statement,
            sort_columns=(Booking.slot_start, Booking.id),
            is_ascending=scope is BookingScope.UPCOMING,
            limit=limit,
            cursor=cursor,
        )
    )
    bookings, next_cursor = split_page(
        result.unique().all(), limit=limit, get_sort_key=lambda booking: (booking.slot_start, booking.id)
    )
    return Page(items=[_build_response(booking, now=now) for booking in bookings], next_cursor=next_cursor)


async def list_booking_defaults(session: AsyncSession, *, user_id: UUID) -> list[BookingDefaultResponse]:
    """Return each booked member with the address last used for them, the most recently booked member first."""
    latest_bookings = (
        select(Booking.member_id, Booking.address_id, Booking.number)
        .where(Booking.user_id == user_id, Booking.member_id.is_not(None))
        .ext(distinct_on(Booking.member_id))
        .order_by(Booking.member_id, Booking.number.desc())
        .subquery()
    )
    rows = await session.execute(select(latest_bookings).order_by(latest_bookings.c.number.desc()))
    return [BookingDefaultResponse.model_validate(row) for row in rows]
