"""The appointment state machine."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.errors import InvalidAppointmentTransitionError
from kushal.appointments.models import ACTIVE_STATES, Appointment, AppointmentState
from kushal.appointments.queries import build_upcoming_condition
from kushal.auth.models import User
from kushal.core.clock import IST
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_event
from kushal.core.sms_outbox import enqueue_sms

ALLOWED_TRANSITIONS: dict[AppointmentState, set[AppointmentState]] = {
    AppointmentState.REQUESTED: {AppointmentState.CONFIRMED, AppointmentState.CANCELLED},
    AppointmentState.CONFIRMED: {AppointmentState.DONE, AppointmentState.CANCELLED},
    AppointmentState.CANCELLED: set(),
    AppointmentState.DONE: set(),
}


async def _lock_appointment(session: AsyncSession, *, appointment_id: UUID) -> Appointment:
    appointment = await session.get(Appointment, appointment_id, with_for_update=True)
    if appointment is None:
        raise NotFoundError
    return appointment


async def _transition_appointment(
    session: AsyncSession, *, appointment: Appointment, target_state: AppointmentState
) -> None:
    if target_state not in ALLOWED_TRANSITIONS[appointment.state]:
        raise InvalidAppointmentTransitionError
    appointment.state = target_state
    await publish_event(session, user_id=appointment.user_id, topic=PushTopic.APPOINTMENTS, record_id=appointment.id)


async def cancel_appointment_as_user(session: AsyncSession, *, user_id: UUID, appointment_id: UUID) -> None:
    """Cancel `appointment_id`. Repeating the request changes nothing."""
    appointment = await _lock_appointment(session, appointment_id=appointment_id)
    if appointment.user_id != user_id:
        raise NotFoundError
    if appointment.state is not AppointmentState.CANCELLED:
        await _transition_appointment(session, appointment=appointment, target_state=AppointmentState.CANCELLED)


async def transition_appointment_as_staff(
    session: AsyncSession, *, appointment_id: UUID, target_state: AppointmentState, now: datetime
) -> Appointment:
    """Move `appointment_id` to `target_state`, and send an SMS if a future appointment is confirmed or cancelled."""
    appointment = await _lock_appointment(session, appointment_id=appointment_id)
    await _transition_appointment(session, appointment=appointment, target_state=target_state)
    if target_state is not AppointmentState.DONE and appointment.slot_start > now:
        user = await session.get_one(User, appointment.user_id)
        text = (
            f"Your Kushal appointment on {appointment.slot_start.astimezone(IST):%d %b at %I:%M %p} is {target_state}."
        )
        enqueue_sms(session, phone=user.phone, text=text, now=now)
    return appointment


async def cancel_member_appointments(session: AsyncSession, *, member_id: UUID) -> None:
    appointments = await session.scalars(
        select(Appointment)
        .where(Appointment.member_id == member_id, Appointment.state.in_(ACTIVE_STATES))
        .with_for_update()
    )
    for appointment in appointments:
        await _transition_appointment(session, appointment=appointment, target_state=AppointmentState.CANCELLED)


async def cancel_provider_appointments(session: AsyncSession, *, provider_id: UUID, now: datetime) -> None:
    appointment_ids = await session.scalars(
        select(Appointment.id)
        .where(Appointment.provider_id == provider_id, build_upcoming_condition(now))
        .with_for_update()
    )
    for appointment_id in appointment_ids:
        await transition_appointment_as_staff(
            session, appointment_id=appointment_id, target_state=AppointmentState.CANCELLED, now=now
        )
