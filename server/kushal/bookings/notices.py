from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.models import User
from kushal.bookings.models import Booking
from kushal.core.sms_outbox import enqueue_sms


async def enqueue_booking_sms(session: AsyncSession, *, booking: Booking, text: str, now: datetime) -> None:
    """Queue `text` for the account holder. Anyone near the phone can read it, so it must name no test or patient."""
    user = await session.get_one(User, booking.user_id)
    enqueue_sms(session, phone=user.phone, text=f"Kushal booking {booking.code}: {text}", now=now)
