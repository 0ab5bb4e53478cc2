"""The appointment state machine."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.errors import InvalidAppointmentTransitionError
from kushal.appointments.models import ACTIVE_STATES, Appointment, AppointmentState
from kushal.appointments.queries import build_upcoming_condition
from kushal.auth.models import User
from kushal.core.clock import IST
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_events
from kushal.core.sms_outbox import enqueue_sms

ALLOWED_TRANSITIONS: dict[AppointmentState, set[AppointmentState]] = {
    AppointmentState.REQUESTED: {AppointmentState.CONFIRMED, AppointmentState.CANCELLED},
    AppointmentState.CONFIRMED: {AppointmentState.DONE, AppointmentState.CANCELLED},
    AppointmentState.CANCELLED: set(),
    AppointmentState.DONE: set(),
}


async def _lock_appointments(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Appointment]:
    # A member's appointments overlap with a provider's, so both sets are locked in the same order.
    statement = select(Appointment).where(*conditions).order_by(Appointment.id).with_for_update()
    return (await session.scalars(statement)).all()


async def _lock_appointment(session: AsyncSession, *conditions: ColumnElement[bool]) -> Appointment:
    appointments = await _lock_appointments(session, *conditions)
    if not appointments:
        raise NotFoundError
    return appointments[0]


async def _transition_appointments(
    session: AsyncSession, *, appointments: Sequence[Appointment], target_state: AppointmentState
) -> None:
    for appointment in appointments:
        if target_state not in ALLOWED_TRANSITIONS[appointment.state]:
            raise InvalidAppointmentTransitionError
        appointment.state = target_state
    user_id_by_appointment_id = {appointment.id: appointment.user_id for appointment in appointments}
    await publish_events(session, topic=PushTopic.APPOINTMENTS, user_id_by_record_id=user_id_by_appointment_id)


async def _enqueue_state_sms(session: AsyncSession, *, appointments: Sequence[Appointment], now: datetime) -> None:
    """Queue an SMS with the state of each of `appointments` that has not started."""
    user_ids = [appointment.user_id for appointment in appointments]
    phone_by_user_id = {
        user.id: user.phone for user in await session.scalars(select(User).where(User.id.in_(user_ids)))
    }
    for appointment in appointments:
        if appointment.slot_start > now:
            start_text = f"{appointment.slot_start.astimezone(IST):%d %b at %I:%M %p}"
            text = f"Your Kushal appointment on {start_text} is {appointment.state}."
            enqueue_sms(session, phone=phone_by_user_id[appointment.user_id], text=text, now=now)


async def cancel_appointment_as_user(session: AsyncSession, *, user_id: UUID, appointment_id: UUID) -> None:
    """Cancel `appointment_id`. Repeating the request changes nothing."""
    appointment = await _lock_appointment(session, Appointment.id == appointment_id, Appointment.user_id == user_id)
    if appointment.state is not AppointmentState.CANCELLED:
        await _transition_appointments(session, appointments=[appointment], target_state=AppointmentState.CANCELLED)


async def transition_appointment_as_staff(
    session: AsyncSession, *, appointment_id: UUID, target_state: AppointmentState, now: datetime
) -> Appointment:
    """Move `appointment_id` to `target_state`, and send an SMS if a future appointment is confirmed or cancelled."""
    appointment = await _lock_appointment(session, Appointment.id == appointment_id)
    await _transition_appointments(session, appointments=[appointment], target_state=target_state)
    if target_state is not AppointmentState.DONE:
        await _enqueue_state_sms(session, appointments=[appointment], now=now)
    return appointment


async def cancel_member_appointments(session: AsyncSession, *, member_id: UUID) -> None:
    appointments = await _lock_appointments(
        session, Appointment.member_id == member_id, Appointment.state.in_(ACTIVE_STATES)
    )
    await _transition_appointments(session, appointments=appointments, target_state=AppointmentState.CANCELLED)


async def cancel_provider_appointments(session: AsyncSession, *, provider_id: UUID, now: datetime) -> None:
    appointments = await _lock_appointments(
        session, Appointment.provider_id == provider_id, build_upcoming_condition(now)
    )
    await _transition_appointments(session, appointments=appointments, target_state=AppointmentState.CANCELLED)
    await _enqueue_state_sms(session, appointments=appointments, now=now)
