from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.models import Appointment, AppointmentState
from kushal.appointments.schemas import AppointmentSlotResponse
from kushal.core.clock import combine_ist, get_ist_date
from kushal.providers.models import Provider, ProviderType

SLOT_DURATION = timedelta(minutes=30)
# Staff need time to confirm a request with the provider.
MIN_LEAD_TIME = timedelta(hours=1)
MAX_DAYS_AHEAD = 14


def _list_day_slot_starts(provider: Provider, day: date) -> list[datetime]:
    if day.isoweekday() not in provider.open_weekdays:
        return []
    opens_at = combine_ist(day, provider.opens_at)
    slot_count = (combine_ist(day, provider.closes_at) - opens_at) // SLOT_DURATION
    return [opens_at + index * SLOT_DURATION for index in range(slot_count)]


def list_slot_starts(provider: Provider, *, now: datetime) -> list[datetime]:
    if provider.type is ProviderType.CHEMIST:
        return []
    days = [get_ist_date(now) + timedelta(days=offset) for offset in range(MAX_DAYS_AHEAD + 1)]
    earliest_start = now + MIN_LEAD_TIME
    return [start for day in days for start in _list_day_slot_starts(provider, day) if start >= earliest_start]


async def list_slots(session: AsyncSession, *, provider: Provider, now: datetime) -> list[AppointmentSlotResponse]:
    reserved_starts = set(
        await session.scalars(
            select(Appointment.slot_start).where(
                Appointment.provider_id == provider.id,
                Appointment.slot_start > now,
                Appointment.state != AppointmentState.CANCELLED,
            )
        )
    )
    return [
        AppointmentSlotResponse(slot_start=start, is_available=start not in reserved_starts)
        for start in list_slot_starts(provider, now=now)
    ]
