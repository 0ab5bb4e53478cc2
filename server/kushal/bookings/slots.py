"""Collection slots and their capacity."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.bookings.errors import (
    PincodeNotServedError,
    SlotAtCapacityError,
    SlotBelowMinLeadTimeError,
    SlotInvalidError,
)
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.schemas import SlotAvailability, SlotResponse
from kushal.catalog.models import ServiceArea
from kushal.core.clock import combine_ist, get_ist_date

SLOT_START_HOURS = range(6, 12)
SLOT_DURATION = timedelta(hours=1)
MIN_LEAD_HOURS = 3
MAX_DAYS_AHEAD = 14


def list_slot_starts(now: datetime) -> list[datetime]:
    """Return every slot start from today to MAX_DAYS_AHEAD days ahead, including today's past slots."""
    days = [get_ist_date(now) + timedelta(days=offset) for offset in range(MAX_DAYS_AHEAD + 1)]
    return [combine_ist(day, time(hour)) for day in days for hour in SLOT_START_HOURS]


def has_lead_time(slot_start: datetime, *, now: datetime, min_lead_hours: int = MIN_LEAD_HOURS) -> bool:
    return slot_start - now >= timedelta(hours=min_lead_hours)


async def _find_full_slots(
    session: AsyncSession, *, area: ServiceArea, slot_starts: Sequence[datetime]
) -> set[datetime]:
    full_slots = await session.scalars(
        select(Booking.slot_start)
        .where(
            Booking.pincode == area.pincode,
            Booking.slot_start.between(slot_starts[0], slot_starts[-1]),
            Booking.state != BookingState.CANCELLED,
        )
        .group_by(Booking.slot_start)
        .having(func.count() >= area.slot_capacity)
    )
    return set(full_slots)


async def list_slots(
    session: AsyncSession, *, pincode: str, day: date | None, min_lead_hours: int, now: datetime
) -> list[SlotResponse]:
    """Return the slots of `day`, or of the whole booking period if `day` is None."""
    area = await session.get(ServiceArea, pincode)
    if area is None:
        raise PincodeNotServedError
    slot_starts = [start for start in list_slot_starts(now) if day is None or get_ist_date(start) == day]
    if not slot_starts:
        raise SlotInvalidError(days=MAX_DAYS_AHEAD)
    full_slots = await _find_full_slots(session, area=area, slot_starts=slot_starts)

    def get_availability(slot_start: datetime) -> SlotAvailability:
        if not has_lead_time(slot_start, now=now, min_lead_hours=min_lead_hours):
            return SlotAvailability.BELOW_MIN_LEAD_TIME
        return SlotAvailability.AT_CAPACITY if slot_start in full_slots else SlotAvailability.AVAILABLE

    return [SlotResponse(slot_start=start, availability=get_availability(start)) for start in slot_starts]


async def reserve_slot(
    session: AsyncSession, *, pincode: str, slot_start: datetime, now: datetime, min_lead_hours: int = MIN_LEAD_HOURS
) -> None:
    """Raise unless `slot_start` can take one more booking. The area stays locked until the transaction ends."""
    area = await session.get(ServiceArea, pincode, with_for_update=True)
    if area is None:
        raise PincodeNotServedError
    if not has_lead_time(slot_start, now=now, min_lead_hours=min_lead_hours):
        raise SlotBelowMinLeadTimeError(hours=min_lead_hours)
    if slot_start not in list_slot_starts(now):
        raise SlotInvalidError(days=MAX_DAYS_AHEAD)
    if await _find_full_slots(session, area=area, slot_starts=[slot_start]):
        raise SlotAtCapacityError
