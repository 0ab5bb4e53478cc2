"""The prices that staff give to typed tests and prescriptions."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.models import Booking, BookingState
from kushal.bookings.notices import enqueue_booking_sms
from kushal.bookings.schemas import BookingItem
from kushal.bookings.states import publish_booking_change, transition_booking
from kushal.catalog.models import Package, PackageCategory

QUOTE_PAYMENT_HOURS = 24


class QuoteLine(NamedTuple):
    name: str
    price_paise: int


def _list_package_items(booking: Booking) -> list[BookingItem]:
    return [item for item in map(BookingItem.model_validate, booking.items) if item.package_id is not None]


def _build_quoted_item(line: QuoteLine) -> BookingItem:
    return BookingItem(
        package_id=None,
        name=line.name,
        category=PackageCategory.OTHER,
        list_price_paise=line.price_paise,
        offer_price_paise=line.price_paise,
    )


async def _get_package_fasting_hours(session: AsyncSession, *, booking: Booking) -> int:
    """Return the longest fasting time of the packages in `booking`, which a quote cannot shorten."""
    package_ids = [item.package_id for item in _list_package_items(booking)]
    return await session.scalar(select(func.max(Package.fasting_hours)).where(Package.id.in_(package_ids))) or 0


async def quote_booking(
    session: AsyncSession, *, booking: Booking, lines: Sequence[QuoteLine], fasting_hours: int, now: datetime
) -> None:
    """Add the non-empty `lines` to the packages of the locked `booking`, replacing any unpaid quote."""
    items = [*_list_package_items(booking), *map(_build_quoted_item, lines)]
    booking.fasting_hours = max(fasting_hours, await _get_package_fasting_hours(session, booking=booking))
    booking.items = [item.model_dump(mode="json") for item in items]
    booking.amount_paise = sum(item.offer_price_paise for item in items)
    booking.payment_due_at = now + timedelta(hours=QUOTE_PAYMENT_HOURS)
    if booking.has_unpaid_quote:
        booking.quoted_at = now
        await publish_booking_change(session, booking=booking)
        summary = "We have corrected your tests or price."
    else:
        await transition_booking(session, booking=booking, target_state=BookingState.PENDING_PAYMENT, now=now)
        summary = "Your price is ready."
    text = f"{summary} Pay in the app within {QUOTE_PAYMENT_HOURS} hours to confirm."
    await enqueue_booking_sms(session, booking=booking, text=text, now=now)
