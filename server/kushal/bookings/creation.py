from collections.abc import Sequence
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.bookings.errors import (
    BookingAlreadyCreatedError,
    BookingEmptyError,
    PackageUnavailableError,
    UnpaidBookingLimitError,
)
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.schemas import BookingInput, BookingItem
from kushal.bookings.slots import reserve_slot
from kushal.bookings.states import UNPAID_STATES
from kushal.catalog.schemas import PackageResponse
from kushal.catalog.service import find_listed_packages
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.files.service import attach_prescription
from kushal.members.addresses import get_address
from kushal.members.service import get_member

PAYMENT_WINDOW = timedelta(minutes=30)
MAX_UNPAID_BOOKINGS = 8
MAX_BOOKINGS_PER_HOUR = 40
CUSTOM_TEST_TURNAROUND_HOURS = 48


async def _get_packages(session: AsyncSession, *, package_ids: Sequence[UUID]) -> list[PackageResponse]:
    packages = await find_listed_packages(session, package_ids=package_ids)
    for package_id in package_ids:
        if package_id not in packages:
            raise PackageUnavailableError(packageId=str(package_id))
    return [packages[package_id] for package_id in dict.fromkeys(package_ids)]


async def _enforce_unpaid_limit(session: AsyncSession, *, user_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(Booking.user_id == user_id, Booking.state.in_(UNPAID_STATES))
    )
    if result.scalar_one() >= MAX_UNPAID_BOOKINGS:
        raise UnpaidBookingLimitError(limit=MAX_UNPAID_BOOKINGS)


def _apply_packages(booking: Booking, *, packages: Sequence[PackageResponse], needs_quote: bool) -> None:
    booking.items = [
        BookingItem(package_id=package.id, **package.model_dump()).model_dump(mode="json") for package in packages
    ]
    booking.fasting_hours = max((package.fasting_hours for package in packages), default=0)
    if needs_quote:
        booking.state = BookingState.AWAITING_QUOTE
        booking.turnaround_hours = CUSTOM_TEST_TURNAROUND_HOURS
    else:
        booking.state = BookingState.PENDING_PAYMENT
        booking.turnaround_hours = max(package.turnaround_hours for package in packages)
        booking.amount_paise = sum(package.offer_price_paise for package in packages)
        booking.payment_due_at = booking.created_at + PAYMENT_WINDOW


async def create_booking(
    session: AsyncSession, *, user_id: UUID, booking_input: BookingInput, idempotency_key: str | None, now: datetime
) -> Booking:
    """Create a booking, or return the one that an identical request with `idempotency_key` created."""
    await lock_user(session, user_id=user_id)
    request_digest = sha256(booking_input.model_dump_json().encode()).hexdigest()
    if idempotency_key is not None:
        saved_booking = await session.scalar(
            select(Booking).where(Booking.user_id == user_id, Booking.idempotency_key == idempotency_key)
        )
        if saved_booking is not None:
            if saved_booking.request_digest != request_digest:
                raise BookingAlreadyCreatedError(bookingId=str(saved_booking.id))
            return saved_booking

    member = await get_member(session, user_id=user_id, member_id=booking_input.member_id)
    address = await get_address(session, user_id=user_id, address_id=booking_input.address_id)
    packages = await _get_packages(session, package_ids=booking_input.package_ids)
    if booking_input.prescription_file_id is not None:
        await attach_prescription(session, user_id=user_id, file_id=booking_input.prescription_file_id)
    elif not packages and not booking_input.custom_tests:
        raise BookingEmptyError
    await _enforce_unpaid_limit(session, user_id=user_id)
    await enforce_account_rate_limit(
        session, user_id=user_id, action="booking", max_requests=MAX_BOOKINGS_PER_HOUR, now=now
    )
    await reserve_slot(session, pincode=address.pincode, slot_start=booking_input.slot_start, now=now)

    booking = Booking(
        user_id=user_id,
        idempotency_key=idempotency_key,
        request_digest=request_digest,
        member_id=member.id,
        patient_name=member.name,
        patient_dob=member.dob,
        patient_sex=member.sex,
        address_id=address.id,
        address_label=address.label,
        address_line=address.line,
        pincode=address.pincode,
        contact_phone=address.contact_phone,
        custom_tests=booking_input.custom_tests,
        prescription_file_id=booking_input.prescription_file_id,
        slot_start=booking_input.slot_start,
        created_at=now,
    )
    _apply_packages(booking, packages=packages, needs_quote=bool(booking_input.custom_tests) or not packages)
    session.add(booking)
    await session.flush()
    return booking
