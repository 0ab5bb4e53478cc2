from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.models import Appointment
from kushal.auth.models import User
from kushal.core.formatting import format_date_time
from kushal.core.sms_outbox import enqueue_sms


async def enqueue_state_sms(session: AsyncSession, *, appointments: Sequence[Appointment], now: datetime) -> None:
    """Queue an SMS with the state of each of `appointments` that has not started."""
    user_ids = [appointment.user_id for appointment in appointments]
    phone_by_user_id = {
        user.id: user.phone for user in await session.scalars(select(User).where(User.id.in_(user_ids)))
    }
    for appointment in appointments:
        if appointment.slot_start > now:
            text = f"Your Kushal appointment on {format_date_time(appointment.slot_start)} is {appointment.state}."
            enqueue_sms(session, phone=phone_by_user_id[appointment.user_id], text=text, now=now)
