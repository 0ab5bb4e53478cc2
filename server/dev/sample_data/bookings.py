from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.family import SampleFamily
from kushal.bookings.creation import create_booking
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.schemas import BookingInput
from kushal.bookings.service import cancel_booking_as_user
from kushal.bookings.states import transition_booking
from kushal.catalog.models import Package
from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.settings import Settings
from kushal.members.models import Address, Member
from kushal.payments.models import Payment
from kushal.payments.provider import PaymentState


async def _create_paid_booking(
    session: AsyncSession, *, member: Member, address: Address, package_name: str, booked_at: datetime
) -> Booking:
    """Create a confirmed booking for 7 am, two days after `booked_at`."""
    package_id = (await session.scalars(select(Package.id).where(Package.name == package_name))).one()
    booking_input = BookingInput(
        member_id=member.id,
        address_id=address.id,
        slot_start=combine_ist(get_ist_date(booked_at) + timedelta(days=2), time(7)),
        package_ids=[package_id],
    )
    booking = await create_booking(
        session, user_id=member.user_id, booking_input=booking_input, idempotency_key=None, now=booked_at
    )
    session.add(
        Payment(
            booking_id=booking.id,
            amount_paise=booking.amount_paise,
            state=PaymentState.CAPTURED,
            order_id=uuid4().hex,
            checkout_url="",
            attempt_number=1,
            created_at=booked_at,
            next_verification_at=booked_at,
        )
    )
    await transition_booking(session, booking=booking, target_state=BookingState.CONFIRMED, now=booked_at)
    return booking


async def seed_bookings(session: AsyncSession, *, settings: Settings, family: SampleFamily, now: datetime) -> None:
    cancelled_booking = await _create_paid_booking(
        session,
        member=family.parent,
        address=family.parent_address,
        package_name="Diabetes Care",
        booked_at=now - timedelta(days=20),
    )
    await cancel_booking_as_user(session, booking=cancelled_booking, now=now - timedelta(days=19))
    await _create_paid_booking(
        session,
        member=family.self_member,
        address=family.home_address,
        package_name="Full Body Checkup",
        booked_at=now - timedelta(days=1),
    )
