"""Deletes a member or an account. Foreign keys cascade to every table that holds their data."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.states import cancel_member_appointments
from kushal.auth.models import SignInCode
from kushal.auth.users import lock_user
from kushal.bookings.models import Booking, CancelReason
from kushal.bookings.service import cancel_booking
from kushal.bookings.states import UNPAID_STATES, USER_CANCELLABLE_STATES
from kushal.core.sms_outbox import QueuedSms
from kushal.files.service import erase_user_files
from kushal.members.errors import SelfMemberRequiredError
from kushal.members.service import get_member


async def _cancel_bookings(
    session: AsyncSession, *, condition: ColumnElement[bool], reason: CancelReason, now: datetime
) -> None:
    for booking in await session.scalars(select(Booking).where(condition).with_for_update()):
        await cancel_booking(session, booking=booking, reason=reason, now=now)


async def delete_member(session: AsyncSession, *, user_id: UUID, member_id: UUID, now: datetime) -> None:
    """Delete `member_id`, cancelling their unpaid bookings and their appointments. Paid bookings remain."""
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=member_id)
    if member.is_self:
        raise SelfMemberRequiredError
    is_unpaid = (Booking.member_id == member_id) & Booking.state.in_(UNPAID_STATES)
    await _cancel_bookings(session, condition=is_unpaid, reason=CancelReason.MEMBER_DELETED, now=now)
    await cancel_member_appointments(session, member_id=member_id)
    await session.delete(member)


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Refund the uncollected bookings of `user_id`, then delete everything except payments and refunds."""
    user = await lock_user(session, user_id=user_id)
    is_uncollected = (Booking.user_id == user_id) & Booking.state.in_(USER_CANCELLABLE_STATES)
    await _cancel_bookings(session, condition=is_uncollected, reason=CancelReason.USER_REQUEST, now=now)
    await erase_user_files(session, user_id=user_id, now=now)
    # These two tables are keyed by phone number, so no foreign key reaches them.
    await session.execute(delete(SignInCode).where(SignInCode.phone == user.phone))
    await session.execute(delete(QueuedSms).where(QueuedSms.phone == user.phone))
    await session.delete(user)
