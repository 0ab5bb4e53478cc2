"""Deletes a member or an account. Foreign keys cascade to every table that holds their data."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.states import cancel_member_appointments
from kushal.auth.models import SignInCode
from kushal.auth.tokens import revoke_all_tokens
from kushal.auth.users import lock_user
from kushal.bookings.models import Booking, CancelReason
from kushal.bookings.service import cancel_bookings
from kushal.bookings.states import UNCOLLECTED_STATES, UNPAID_STATES
from kushal.core.sms_outbox import QueuedSms
from kushal.files.service import erase_user_files
from kushal.members.errors import SelfMemberRequiredError
from kushal.members.service import get_member, publish_member_change
from kushal.payments.service import lock_user_payments


async def _lock_bookings(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Booking]:
    """Lock every booking that the cascade will reach.

    A transaction that holds a booking may go on to reference its user or member, so deleting those first can deadlock.
    """
    return (await session.scalars(select(Booking).where(condition).with_for_update())).all()


async def delete_member(session: AsyncSession, *, user_id: UUID, member_id: UUID, now: datetime) -> None:
    """Delete `member_id`, cancelling their unpaid bookings and their appointments. Paid bookings remain."""
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=member_id)
    if member.is_self:
        raise SelfMemberRequiredError
    bookings = await _lock_bookings(session, Booking.member_id == member_id)
    unpaid_bookings = [booking for booking in bookings if booking.state in UNPAID_STATES]
    await cancel_bookings(session, bookings=unpaid_bookings, reason=CancelReason.MEMBER_DELETED, now=now)
    await cancel_member_appointments(session, member_id=member_id)
    await session.delete(member)
    await publish_member_change(session, member=member)


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Refund the uncollected bookings of `user_id`, then delete everything except payments and refunds."""
    user = await lock_user(session, user_id=user_id)
    # Deleting the user updates their payments, which checkout.py requires to be locked before their bookings.
    await lock_user_payments(session, user_id=user_id)
    bookings = await _lock_bookings(session, Booking.user_id == user_id)
    uncollected_bookings = [booking for booking in bookings if booking.state in UNCOLLECTED_STATES]
    await cancel_bookings(session, bookings=uncollected_bookings, reason=CancelReason.USER_REQUEST, now=now)
    await erase_user_files(session, user_id=user_id, now=now)
    # These two tables are keyed by phone number, so no foreign key reaches them.
    await session.execute(delete(SignInCode).where(SignInCode.phone == user.phone))
    await session.execute(delete(QueuedSms).where(QueuedSms.phone == user.phone))
    await revoke_all_tokens(session, user_id=user_id)
    await session.delete(user)
